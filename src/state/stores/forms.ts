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
import { answersOf } from '../forms/present/answers';
import { Figure, typedFigures } from '../forms/present/names';
import { isFilled, signatureOf } from '../forms/sheet';
import { Failure } from '../forms/solve/failure';
import { Solution } from '../forms/solve/solve';
import { panelOf } from '../panels';
import { DEFAULT_SETTINGS } from '../settings';
import { PanelId } from '../strings/catalogue';
import { displayValue } from './calculator';
import { currentSettings, database } from './data';
import { edit, editorOf, jobOf, replaceJob, showTab } from './jobs';
import { notify } from './notices';
import { packInputs } from './storedJob';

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

function record(panel: PanelId, solution: Solution): void {
  const { form, sheet, context, notes } = solution;
  const stored = (
    figures: readonly Figure[],
  ): { field: string; text: string }[] =>
    figures.map(({ id, text }) => ({ field: id, text }));
  const results = [...answersOf(solution).results.values()].map(
    ({ nameId, text }) => ({ id: nameId, text }),
  );
  database.addHistory({
    kind: 'solve',
    ...packInputs(panel, form.id, jobOf(form)),
    typed: stored(typedFigures(form, sheet, context.settings)),
    results: stored(results),
    notes: notes.flatMap(({ id, tone }) =>
      tone !== 'good' && form.words.en.notes?.[id] ? { note: id, tone } : [],
    ),
  });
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
      record(panel, outcome);
    }
  }
}

export function clearForm(form: Form): void {
  const next = withEditor(jobOf(form), form, BLANK_EDITOR);
  replaceJob(form, 'formCleared', isBlankJob(next) ? BLANK_JOB : next);
}

/** Gives the panel to show. */
export function loadExample(form: Form, from?: PanelId): PanelId {
  const panel = panelOf(form, from);
  const sheet = fill(form, form.example.inputs, DEFAULT_SETTINGS);
  showTab(panel, form.id);
  replaceJob(
    form,
    'exampleLoaded',
    withEditor(BLANK_JOB, form, editorFor(form, sheet, currentSettings())),
  );
  return panel;
}
