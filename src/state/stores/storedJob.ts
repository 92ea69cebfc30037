/** A job, to and from what storage keeps of it. */
import {
  BLANK_EDITOR,
  Editor,
  editorFor,
  isSolved,
} from '../forms/edit/editor';
import { Job } from '../forms/job';
import { isEmpty, Sheet } from '../forms/sheet';
import { formById } from '../panels';
import { Settings } from '../settings';
import { StoredInputs } from '../storage/rows';
import { packSheet, StoredSheet, unpackSheet } from '../storage/storedSheet';
import { WorkOf } from '../storage/work';

const packAll = (
  sheets: Readonly<Record<string, Sheet>> | null,
): StoredSheet[] =>
  Object.entries(sheets ?? {}).map(([form, sheet]) => packSheet(form, sheet));

export const unpackAll = (
  sheets: readonly StoredSheet[],
): Record<string, Sheet> | null =>
  sheets.length > 0
    ? Object.fromEntries(sheets.map(sheet => [sheet.form, unpackSheet(sheet)]))
    : null;

export const packWork = ({ editors, before, saved }: Job): WorkOf<'job'> => ({
  kind: 'job',
  forms: Object.entries(editors).map(([form, editor]) => {
    const { focus } = editor;
    return {
      sheet: packSheet(form, editor.sheet),
      solved: isSolved(editor),
      focus:
        typeof focus === 'string'
          ? null
          : { field: focus.id, index: focus.index ?? null },
      folds: [...editor.openFolds],
    };
  }),
  before: packAll(before),
  saved,
});

export const unpackWork = ({ forms, before, saved }: WorkOf<'job'>): Job => ({
  editors: Object.fromEntries(
    forms.map(({ sheet: stored, solved, focus, folds }): [string, Editor] => {
      const sheet = unpackSheet(stored);
      return [
        stored.form,
        {
          ...BLANK_EDITOR,
          sheet,
          focus: focus
            ? { id: focus.field, index: focus.index ?? undefined }
            : solved
              ? 'away'
              : isEmpty(sheet)
                ? 'start'
                : 'end',
          openFolds: folds,
          solve: solved ? { sheet, before: sheet, replaced: [] } : null,
        },
      ];
    }),
  ),
  before: unpackAll(before),
  saved,
});

export const packInputs = (
  panel: string,
  form: string,
  { editors, before }: Job,
): StoredInputs => ({
  panel,
  form,
  sheets: Object.entries(editors).flatMap(([id, { sheet }]) =>
    isEmpty(sheet) ? [] : packSheet(id, sheet),
  ),
  before: packAll(before),
});

/** Each form is solved, if it solves. */
export const unpackInputs = (
  { sheets, before }: StoredInputs,
  settings: Settings,
): Job => ({
  editors: Object.fromEntries(
    sheets.flatMap(sheet => {
      const form = formById(sheet.form);
      return form
        ? [[form.id, editorFor(form, unpackSheet(sheet), settings)]]
        : [];
    }),
  ),
  before: unpackAll(before),
  saved: null,
});
