/** A job, to and from what storage keeps of it. */
import { BLANK_EDITOR, Editor, isSolved } from '../forms/edit/editor';
import { editorFor } from '../forms/edit/submit';
import { BLANK_JOB, Job, Sheets } from '../forms/job/job';
import { allKept, isEmpty, Sheet, valueAt, withValue } from '../forms/sheet';
import { formById } from '../panels';
import { Settings } from '../settings';
import { StoredJob } from '../storage/rows';
import {
  packSheet,
  packValue,
  StoredSheet,
  unpackSheet,
  unpackValue,
} from '../storage/storedSheet';
import { StoredEditor, WorkOf } from '../storage/work';

const packAll = (sheets: Sheets | null): StoredSheet[] =>
  Object.entries(sheets ?? {}).map(([form, sheet]) => packSheet(form, sheet));

export const unpackAll = (sheets: readonly StoredSheet[]): Sheets | null =>
  sheets.length > 0
    ? Object.fromEntries(sheets.map(sheet => [sheet.form, unpackSheet(sheet)]))
    : null;

function packEditor(form: string, editor: Editor): StoredEditor {
  const { sheet, focus, solve, lastProblem, undo } = editor;
  const place = typeof focus === 'string' ? null : focus;
  const solved = isSolved(editor);
  return {
    sheet: packSheet(form, sheet),
    solved,
    solve:
      solve && (solved || undo.some(isSolved))
        ? {
            submitted: packSheet(form, solve.submitted),
            left: solved ? undefined : packSheet(form, solve.left),
          }
        : undefined,
    lastProblem:
      lastProblem && lastProblem !== sheet
        ? packSheet(form, lastProblem)
        : lastProblem !== null,
    isSameJob: editor.isSameJob,
    focus: place && { field: place.id, row: place.row ?? null },
    folds: [...editor.openFolds],
    undo: undo.map(earlier => {
      const value = place && valueAt(earlier.sheet, place);
      return {
        value: value && packValue(value),
        measuredAt: earlier.sheet.measuredAt,
        selected: earlier.selected,
        signed: earlier.signed,
        solved: isSolved(earlier),
      };
    }),
  };
}

/** The focused value comes back selected, so that a digit never joins a number from before. */
function unpackEditor(stored: StoredEditor): Editor {
  const { solved, focus, lastProblem } = stored;
  const sheet = unpackSheet(stored.sheet);
  const orOwn = (other?: StoredSheet): Sheet =>
    other ? unpackSheet(other) : sheet;
  const solve =
    solved || stored.solve
      ? {
          submitted: orOwn(stored.solve?.submitted),
          left: orOwn(stored.solve?.left),
        }
      : null;
  const place = focus && { id: focus.field, row: focus.row ?? undefined };
  const editor: Editor = {
    ...BLANK_EDITOR,
    sheet,
    focus: place ?? (solved ? 'away' : isEmpty(sheet) ? 'start' : 'end'),
    openFolds: stored.folds,
    solve,
    lastProblem:
      typeof lastProblem === 'object'
        ? unpackSheet(lastProblem)
        : lastProblem
          ? sheet
          : null,
    isSameJob: stored.isSameJob,
  };
  return {
    ...editor,
    undo: stored.undo.flatMap(
      ({ value, measuredAt, selected, signed, ...earlier }) =>
        place
          ? {
              ...editor,
              selected,
              signed,
              sheet:
                earlier.solved && solve
                  ? solve.left
                  : {
                      ...withValue(sheet, place, value && unpackValue(value)),
                      measuredAt,
                    },
            }
          : [],
    ),
  };
}

export const packWork = ({ editors, before, ...rest }: Job): WorkOf<'job'> => ({
  ...rest,
  kind: 'job',
  forms: Object.entries(editors).map(([form, editor]) =>
    packEditor(form, editor),
  ),
  before: packAll(before),
});

export const unpackWork = ({
  forms,
  before,
  details,
  name,
  note,
  saved,
  inHistory,
}: WorkOf<'job'>): Job => ({
  editors: Object.fromEntries(
    forms.map(stored => [stored.sheet.form, unpackEditor(stored)]),
  ),
  before: unpackAll(before),
  details,
  name,
  note,
  saved,
  inHistory,
});

/** Values are new in a row only where they were typed over a problem, and may be another's. */
export const packJob = (
  panel: string,
  form: string,
  { editors, before, details }: Job,
): StoredJob => ({
  panel,
  form,
  sheets: Object.entries(editors).flatMap(([id, { sheet, lastProblem }]) =>
    isEmpty(sheet) && Object.keys(sheet.values).length === 0
      ? []
      : packSheet(id, lastProblem ? sheet : allKept(sheet)),
  ),
  before: packAll(before),
  details,
});

/** Each form is solved, if it solves. */
export const unpackJob = (
  { sheets, before, details }: StoredJob,
  settings: Settings,
): Job => ({
  ...BLANK_JOB,
  editors: Object.fromEntries(
    sheets.flatMap(sheet => {
      const form = formById(sheet.form);
      return form
        ? [[form.id, editorFor(form, unpackSheet(sheet), settings)]]
        : [];
    }),
  ),
  before: unpackAll(before),
  details,
});
