/** Solve, for values that may have been typed over another problem. Where there are two readings, it asks. */
import { Settings } from '../../settings';
import { Form } from '../define/form';
import { changedIn, fieldIn, variantOf } from '../define/layout';
import { BLANK_EDITOR, Editor, isSolved } from '../edit/editor';
import { goalsIn, submit } from '../edit/submit';
import {
  cellsOf,
  EMPTY_SHEET,
  filledColumns,
  filledFields,
  isEmpty,
  isFilled,
  isOverridden,
  mapValues,
  Sheet,
  withoutChoices,
  withText,
} from '../sheet';
import { Failure } from '../solve/failure';
import { frameOf, isSurplus, reach } from '../solve/reach';
import { outcomeOf, solutionOf } from '../solve/solve';
import { BLANK_JOB, editorIn, Job, withEditor } from './job';

export interface Question {
  /** Whether kept values are still to be used, or which of them gives way. */
  readonly asks: 'stillUse' | 'whichGivesWay';
  readonly ids: readonly string[];
}

export type Solving =
  | { readonly question: Question; readonly job: Job }
  /** `ended` is the job as it was before the typing over, where another has begun. */
  | { readonly question?: undefined; readonly job: Job; readonly ended?: Job };

/** A pill that stands for a value is left from the last problem just as a typed value is. */
const keptPresets = (form: Form, { sheet, lastProblem }: Editor): string[] =>
  changedIn(form.layout, variantOf(form, sheet.choices).choices).flatMap(
    choice =>
      choice.presets &&
      !isOverridden(choice, sheet) &&
      sheet.choices[choice.id] === lastProblem?.choices[choice.id]
        ? choice.id
        : [],
  );

/** Null unless this may be another problem. Otherwise the kept values, by whether the new ones determine them. */
function leftovers(
  form: Form,
  editor: Editor,
  settings: Settings,
): { determined: string[]; remaining: string[] } | null {
  const { sheet, lastProblem, isSameJob } = editor;
  if (!lastProblem || isSameJob || isSolved(editor)) {
    return null;
  }
  const frame = frameOf(form, sheet, settings);
  const isTyped = (id: string): boolean =>
    fieldIn(frame.variant, id).role === 'input';
  const fields = filledFields(frame.variant, sheet).filter(isTyped);
  const columns = filledColumns(frame.variant, sheet).filter(isTyped);
  const count = (id: string, kept: boolean): number =>
    cellsOf(sheet, id).filter(cell => isFilled(cell) && cell.kept === kept)
      .length;
  const solvedIn = (id: string): number =>
    cellsOf(lastProblem, id).filter(isFilled).length;
  const retyped = columns.filter(
    id => 2 * count(id, true) < solvedIn(id) && count(id, false) > 0,
  );
  const fresh = [...fields.filter(id => !sheet.values[id]?.kept), ...retyped];
  const answered = goalsIn(form, lastProblem, settings);
  const lastSolution = solutionOf(form, lastProblem, settings);
  const lead = form.lead.find(id => lastSolution?.steps.has(id));
  const given = reach(frame, fresh, false);
  const mayBeAnother =
    retyped.some(
      id =>
        fieldIn(frame.variant, id).measured &&
        2 * count(id, false) > Math.max(2, solvedIn(id)),
    ) ||
    (fresh.length > 1 &&
      [...answered, ...(lead && !fresh.includes(lead) ? [[lead]] : [])].some(
        goal => goal.every(id => given.has(id)),
      ));
  if (!mayBeAnother) {
    return null;
  }
  const kept = fields.filter(id => !fresh.includes(id));
  const determined = kept.filter(id => isSurplus(frame, fresh, id));
  const inFormOrder = [...frame.variant.fields.keys()];
  return {
    determined,
    remaining: [
      ...inFormOrder.filter(id =>
        columns.includes(id)
          ? count(id, true) > 0
          : kept.includes(id) && !determined.includes(id),
      ),
      ...keptPresets(form, editor),
    ],
  };
}

/** Whether the form has been typed over with what may be another problem, and not yet solved. */
export const mayBeAnotherProblem = (
  form: Form,
  editor: Editor,
  settings: Settings,
): boolean => leftovers(form, editor, settings) !== null;

const withoutKept = (sheet: Sheet, ids?: readonly string[]): Sheet =>
  mapValues(sheet, (value, id) =>
    value.kept && (ids?.includes(id) ?? true) ? null : value,
  );

/** The names that were given since the last problem. */
const textsNotIn = (last: Sheet, { texts }: Sheet): Sheet['texts'] =>
  Object.entries(texts).reduce(
    (sheet, [id, names]) =>
      names.reduce(
        (next, name, row) =>
          name === last.texts[id]?.[row] ? next : withText(next, id, row, name),
        sheet,
      ),
    EMPTY_SHEET,
  ).texts;

/** Solves the new values as a job of their own, with the same choices. */
export function solveAsAnother(
  job: Job,
  form: Form,
  settings: Settings,
): Solving {
  const editor = editorIn(job, form);
  const left = editor.lastProblem ?? EMPTY_SHEET;
  const sheet = {
    ...withoutChoices(withoutKept(editor.sheet), keptPresets(form, editor)),
    texts: textsNotIn(left, editor.sheet),
    defaultsFor: null,
  };
  const started = { ...BLANK_EDITOR, sheet, openFolds: editor.openFolds };
  return {
    job: withEditor(BLANK_JOB, form, submit(form, started, settings)),
    ended: withEditor(job, form, {
      ...editor,
      sheet: left,
      solve: { submitted: left, left },
    }),
  };
}

/** Solves in the same job, without these kept values. */
export function solveWithout(
  job: Job,
  form: Form,
  leftOut: readonly string[],
  settings: Settings,
): Solving {
  const editor = editorIn(job, form);
  const { determined = [] } = leftovers(form, editor, settings) ?? {};
  const sheet = withoutChoices(
    withoutKept(editor.sheet, [...leftOut, ...determined]),
    leftOut,
  );
  return solveJob(
    withEditor(job, form, { ...editor, sheet, isSameJob: true }),
    form,
    settings,
  );
}

/** Leaving out all that was left from the last problem makes this another. */
export const answerQuestion = (
  job: Job,
  form: Form,
  { asks, ids }: Question,
  leftOut: readonly string[],
  settings: Settings,
): Solving =>
  asks === 'stillUse' &&
  leftOut.length > 0 &&
  ids.every(id => leftOut.includes(id))
    ? solveAsAnother(job, form, settings)
    : solveWithout(job, form, leftOut, settings);

const holdsMoreThan = ({ before, editors }: Job, form: Form): boolean =>
  before !== null ||
  Object.entries(editors).some(
    ([id, { sheet }]) => id !== form.id && !isEmpty(sheet),
  );

export function solveJob(job: Job, form: Form, settings: Settings): Solving {
  const editor = editorIn(job, form);
  const ids = leftovers(form, editor, settings)?.remaining;
  if (ids) {
    return ids.length > 0 || holdsMoreThan(job, form)
      ? { job, question: { asks: 'stillUse', ids } }
      : solveAsAnother(job, form, settings);
  }
  const outcome = outcomeOf(form, editor.sheet, settings);
  if (outcome instanceof Failure && outcome.fault.reason === 'oneTooMany') {
    const able = form.fields.filter(({ id }) =>
      outcome.more.others?.includes(id),
    );
    return {
      job,
      question: { asks: 'whichGivesWay', ids: able.map(({ id }) => id) },
    };
  }
  return { job: withEditor(job, form, submit(form, editor, settings)) };
}
