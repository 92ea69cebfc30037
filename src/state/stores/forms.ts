/** What the user does to a form. */
import { measureAt } from '../forms/cells';
import { Form } from '../forms/define/form';
import { choicesIn, variantOf } from '../forms/define/layout';
import { choose } from '../forms/edit/choose';
import { Editor } from '../forms/edit/editor';
import { PadKey, pressPad } from '../forms/edit/pad';
import { fill } from '../forms/edit/script';
import { editorFor } from '../forms/edit/submit';
import { BLANK_JOB, Job, withEditor } from '../forms/job/job';
import { Question, solveJob, Solving } from '../forms/job/solveJob';
import { isFilled, isOverridden, valueAt } from '../forms/sheet';
import { panelOf } from '../panels';
import { DEFAULT_SETTINGS, Settings } from '../settings';
import { PanelId } from '../strings/catalogue';
import type { Notice } from '../strings/types';
import { displayValue } from './calculator';
import { currentSettings } from './data';
import { stampFirm } from './firm';
import { keptInHistory, withSolveRecorded } from './jobHistory';
import {
  changeJob,
  edit,
  editorOf,
  jobOf,
  linked,
  replaceJob,
  setJob,
  showTab,
} from './jobs';
import { notify, revertible, withdrawUndo } from './notices';

export const editWithUndo = (
  form: Form,
  notice: Notice,
  editor: Editor,
): void => changeJob(form, notice, withEditor(jobOf(form), form, editor));

/** Whether a key in one cell has given another in its row a different unit. */
function changesUnitInRow(
  form: Form,
  before: Editor,
  { sheet, focus }: Editor,
): boolean {
  const variant = variantOf(form, sheet.choices);
  return (
    typeof focus !== 'string' &&
    focus.row !== undefined &&
    variant.inputs.some(
      field =>
        field.measureBy &&
        isFilled(valueAt(sheet, { id: field.id, row: focus.row })) &&
        measureAt(variant, sheet, field, focus.row) !==
          measureAt(variant, before.sheet, field, focus.row),
    )
  );
}

/** Gives the way to make it as if the key had never been touched. */
export function pressPadKey(form: Form, key: PadKey): () => void {
  const [job, before] = [jobOf(form), editorOf(form)];
  const revert = revertible(() => setJob(form, job));
  const { editor, refusal } = pressPad(form, before, key, {
    settings: currentSettings(),
    display: key === 'recall' ? displayValue() : null,
    now: new Date().toISOString(),
  });
  const clearsCell =
    key === 'clear' &&
    editor.sheet !== before.sheet &&
    typeof editor.focus !== 'string' &&
    editor.focus.row !== undefined;
  if (clearsCell) {
    editWithUndo(
      form,
      changesUnitInRow(form, before, editor) ? 'rowRelabelled' : 'cellCleared',
      editor,
    );
  } else {
    edit(form, () => editor);
  }
  if (refusal) {
    notify(refusal);
  } else if (!clearsCell && changesUnitInRow(form, before, editor)) {
    notify('rowRelabelled');
  } else if (
    key !== 'back' &&
    editor.sheet.measuredAt !== before.sheet.measuredAt
  ) {
    stampFirm(form);
  }
  return revert;
}

export function chooseOption(form: Form, id: string, option: string): void {
  const editor = editorOf(form);
  const next = choose(form, editor, id, option, currentSettings());
  const isRelabelled = Object.entries(editor.sheet.columns).some(
    ([column, cells]) => next.sheet.columns[column] !== cells,
  );
  if (isRelabelled) {
    editWithUndo(form, 'columnRelabelled', next);
  } else if (
    choicesIn(form.layout).some(
      choice => choice.id === id && isOverridden(choice, editor.sheet),
    )
  ) {
    editWithUndo(form, 'valueReplaced', next);
  } else {
    edit(form, () => next);
  }
}

export type Solver = (job: Job, form: Form, settings: Settings) => Solving;

/** Solves, by default with nothing yet answered. Gives what must be asked first, or the job that this one has ended. */
export function solveForm(
  panel: PanelId,
  form: Form,
  solve: Solver = solveJob,
): { question?: Question; ended?: Job } {
  const was = jobOf(form);
  const solving = solve(was, form, currentSettings());
  withdrawUndo();
  if (solving.question) {
    setJob(form, linked(form, solving.job, was, form));
    return { question: solving.question };
  }
  const { job } = solving;
  const ended =
    solving.ended && keptInHistory(linked(form, solving.ended, was));
  setJob(
    form,
    withSolveRecorded(
      linked(form, job, ended ? BLANK_JOB : was, form),
      form,
      panel,
    ),
  );
  if (ended) {
    stampFirm(form);
  }
  return { ended };
}

export const startNewJob = (form: Form): void =>
  replaceJob(form, 'newJob', BLANK_JOB);

/** Gives the panel to show. */
export function loadExample(form: Form, from?: PanelId): PanelId {
  const panel = panelOf(form, from);
  const sheet = fill(form, form.example.inputs, DEFAULT_SETTINGS);
  const job = withEditor(
    BLANK_JOB,
    form,
    editorFor(form, sheet, currentSettings()),
  );
  showTab(panel, form.id);
  replaceJob(form, 'exampleLoaded', linked(form, job, BLANK_JOB));
  return panel;
}
