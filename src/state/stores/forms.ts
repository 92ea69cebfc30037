/** What the user does to a form. */
import { Form } from '../forms/define/form';
import { variantOf } from '../forms/define/layout';
import { choose } from '../forms/edit/choose';
import {
  BLANK_EDITOR,
  editorFor,
  shownOutcome,
  submit,
} from '../forms/edit/editor';
import { PadKey, pressPad } from '../forms/edit/pad';
import { fill } from '../forms/edit/script';
import { BLANK_JOB, isBlankJob, withEditor } from '../forms/job';
import { isFilled, signatureOf } from '../forms/sheet';
import { Failure } from '../forms/solve/failure';
import { panelOf } from '../panels';
import { DEFAULT_SETTINGS } from '../settings';
import { PanelId } from '../strings/catalogue';
import { displayValue } from './calculator';
import { currentSettings } from './data';
import { keepUnsolved, recordSolve } from './jobHistory';
import { edit, editorOf, jobOf, replaceJob, showTab } from './jobs';
import { notify } from './notices';

export function pressPadKey(form: Form, key: PadKey): void {
  const editor = editorOf(form);
  const next = pressPad(
    form,
    editor,
    key,
    currentSettings(),
    key === 'recall' ? displayValue() : null,
  );
  if (typeof next === 'string') {
    notify(next);
  } else if (key === 'clear' && next.sheet.items !== editor.sheet.items) {
    replaceJob(form, 'itemCleared', withEditor(jobOf(form), form, next));
  } else {
    edit(form, () => next);
  }
}

export function chooseOption(form: Form, id: string, option: string): void {
  const editor = editorOf(form);
  const next = choose(form, editor, id, option, currentSettings());
  if (
    next.sheet.items !== editor.sheet.items &&
    editor.sheet.items.some(isFilled)
  ) {
    replaceJob(form, 'itemsRelabelled', withEditor(jobOf(form), form, next));
  } else {
    edit(form, () => next);
  }
}

/** A Solve that asks what the last one asked adds nothing to History. */
export function solveForm(panel: PanelId, form: Form): void {
  const settings = currentSettings();
  const last = editorOf(form).solve?.sheet;
  edit(form, editor => submit(form, editor, settings));
  const outcome = shownOutcome(form, editorOf(form), settings);
  if (outcome && !(outcome instanceof Failure)) {
    const isRepeat =
      last &&
      signatureOf(variantOf(form, last.choices), last) ===
        signatureOf(outcome.variant, outcome.sheet);
    if (!isRepeat) {
      recordSolve(panel, jobOf(form), outcome);
    }
  }
}

export function clearForm(form: Form): void {
  const next = withEditor(jobOf(form), form, BLANK_EDITOR);
  // What is typed next may be another job, so it must not pass for the saved one.
  replaceJob(
    form,
    'formCleared',
    isBlankJob(next) ? BLANK_JOB : { ...next, saved: null },
  );
}

/** Gives the panel to show. */
export function loadExample(form: Form, from?: PanelId): PanelId {
  const panel = panelOf(form, from);
  const sheet = fill(form, form.example.inputs, DEFAULT_SETTINGS);
  showTab(panel, form.id);
  keepUnsolved(jobOf(form));
  replaceJob(
    form,
    'exampleLoaded',
    withEditor(BLANK_JOB, form, editorFor(form, sheet, currentSettings())),
  );
  return panel;
}
