/** One fan is one job. Each fact is typed once for it, and the Now airflow and static follow their source. */
import { Form } from '../../../forms/define/form';
import { BLANK_EDITOR, isSolved } from '../../../forms/edit/editor';
import { Input, inputKey } from '../../../forms/input';
import {
  BLANK_JOB,
  editorIn,
  Job,
  JobKind,
  sheetIn,
  Sheets,
  sheetsOf,
  withEditor,
} from '../../../forms/job/job';
import { mayBeAnotherProblem } from '../../../forms/job/solveJob';
import { answersOf } from '../../../forms/present/answers';
import {
  filledFields,
  isEmpty,
  isFilled,
  Sheet,
  TypedValue,
  withValue,
} from '../../../forms/sheet';
import { frameOf, isSurplus } from '../../../forms/solve/reach';
import { solutionOf } from '../../../forms/solve/solve';
import { Settings } from '../../../settings';
import { fanLaws } from '../fanLaws/form';
import { outlets } from '../outlets/form';
import { traverse } from '../traverse/form';
import { unit } from '../unit/form';

type Spot = readonly [form: Form, id: string];

const NOW_AIRFLOW: readonly [Spot, Spot] = [
  [fanLaws, 'cfm1'],
  [unit, 'cfm'],
];

/** The two fields of each pair are one fact. */
const FACTS: readonly (readonly [Spot, Spot])[] = [
  [
    [traverse, 'designCfm'],
    [fanLaws, 'designCfm'],
  ],
  [
    [traverse, 'altitude'],
    [fanLaws, 'altitude1'],
  ],
  [
    [traverse, 'temp'],
    [fanLaws, 'temp1'],
  ],
  [
    [traverse, 'tolerance'],
    [outlets, 'tolerance'],
  ],
  NOW_AIRFLOW,
];

/** The answer that each form can give Fan laws, and the field that takes it. */
export const SOURCES = [
  { form: traverse, answer: 'cfm', to: 'cfm1' },
  { form: outlets, answer: 'total', to: 'cfm1' },
  { form: unit, answer: 'fanStatic', to: 'sp1' },
] as const;

export type Source = (typeof SOURCES)[number];

/** What a New airflow that was only proposed follows. */
export const DESIGN = 'design';

export const NO_INPUT: Input = { keys: '', defaultDenominator: 16, si: false };

const valueIn = (job: Job, [form, id]: Spot): TypedValue | undefined =>
  sheetIn(job, form).values[id];

const keyOf = (value: TypedValue | undefined): string =>
  value ? `${inputKey(value.input)} ${value.from}` : '';

/** A form that was solved stays solved, with the value as it now is. */
function put(
  job: Job,
  spot: Spot,
  value: TypedValue | undefined,
  typingIn?: Form,
): Job {
  if (keyOf(value) === keyOf(valueIn(job, spot))) {
    return job;
  }
  const [form, id] = spot;
  const editor = editorIn(job, form);
  const changed = (own: Sheet): Sheet => withValue(own, { id }, value ?? null);
  const sheet = changed(editor.sheet);
  const { lastProblem } = editor;
  return withEditor(job, form, {
    ...editor,
    sheet,
    lastProblem:
      lastProblem === editor.sheet
        ? sheet
        : lastProblem && changed(lastProblem),
    solve: isSolved(editor) ? { submitted: sheet, left: sheet } : editor.solve,
    undo: form === typingIn ? editor.undo : [],
  });
}

/** Copies whichever of the two has changed, or else the one that is there. */
function share(
  job: Job,
  was: Job,
  pair: readonly [Spot, Spot],
  settings: Settings,
): Job {
  const from =
    pair.find(
      spot => keyOf(valueIn(job, spot)) !== keyOf(valueIn(was, spot)),
    ) ??
    (pair.every(spot => valueIn(job, spot))
      ? undefined
      : pair.find(spot => valueIn(job, spot)));
  if (!from) {
    return job;
  }
  const to = from === pair[0] ? pair[1] : pair[0];
  const value = valueIn(job, from);
  const sheet = sheetIn(job, to[0]);
  const frame = frameOf(to[0], sheet, settings);
  // A traverse's typed density stands in for its altitude and temperature.
  const isCovered =
    value &&
    to[0] === traverse &&
    !valueIn(job, to) &&
    isSurplus(frame, filledFields(frame.variant, sheet), to[1]);
  // Backspace can bring back a copy, whose original is then put back too.
  const origin =
    value?.from === to[0].id ? undefined : (value?.from ?? from[0].id);
  return isCovered
    ? job
    : put(job, to, value && { ...value, kept: true, from: origin });
}

/** A form has no answer while it is being typed in, or holds what may be another fan's readings. */
function answerOf(
  job: Job,
  [form, id]: Spot,
  settings: Settings,
  typingIn?: Form,
): Input | undefined {
  const editor = editorIn(job, form);
  const solution =
    !isEmpty(editor.sheet) &&
    (form !== typingIn || isSolved(editor)) &&
    !mayBeAnotherProblem(form, editor, settings) &&
    solutionOf(form, editor.sheet, settings);
  const result = solution ? answersOf(solution).results.get(id) : undefined;
  return result && { recalled: result.quantity, si: false };
}

/** These leave the airflow itself in doubt. */
const DOUBTS = [
  'incompleteTraverse',
  'oddReading',
  'reverseFlow',
  'deadOutlet',
];

export const isDoubtful = (job: Job, form: Form, settings: Settings): boolean =>
  solutionOf(form, sheetIn(job, form), settings)?.notes.some(({ id }) =>
    DOUBTS.includes(id),
  ) ?? false;

/** What the outlets' total is checked against. A traverse that was left with a doubt, before Solve could show it, is no check. */
function traversed(
  job: Job,
  settings: Settings,
  typingIn?: Form,
): Input | undefined {
  const input = answerOf(job, [traverse, 'cfm'], settings, typingIn);
  return input &&
    (isSolved(editorIn(job, traverse)) || !isDoubtful(job, traverse, settings))
    ? input
    : undefined;
}

/** The design airflow that was typed, or else that of the outlets. */
export function designOf(
  job: Job,
  settings: Settings,
  typingIn?: Form,
): Input | undefined {
  const typed = valueIn(job, [fanLaws, 'designCfm']);
  return isFilled(typed)
    ? typed.input
    : answerOf(job, [outlets, 'totalDesign'], settings, typingIn);
}

export const sourceOf = (job: Job, id: string): Source | undefined =>
  SOURCES.find(
    ({ form, to }) =>
      to === id && form.id === valueIn(job, [fanLaws, id])?.from,
  );

function follow(job: Job, was: Job, settings: Settings, typingIn?: Form): Job {
  const refreshed = (
    next: Job,
    id: string,
    input = NO_INPUT,
    from?: string,
  ): Job =>
    put(
      next,
      [fanLaws, id],
      { kept: true, from, ...valueIn(next, [fanLaws, id]), input },
      typingIn,
    );
  const followed = SOURCES.reduce((next, source) => {
    const { form, answer, to } = source;
    const editor = editorIn(next, form);
    // With nothing in Fan laws, the first airflow to be solved can be no other fan's.
    const isFirst =
      to === 'cfm1' &&
      isSolved(editor) &&
      editor.solve !== editorIn(was, form).solve &&
      !valueIn(next, [fanLaws, to]) &&
      isEmpty(sheetIn(next, fanLaws));
    const input =
      (isFirst || sourceOf(next, to) === source) &&
      answerOf(next, [form, answer], settings, typingIn);
    return input === false || (isFirst && !input)
      ? next
      : refreshed(next, to, input, form.id);
  }, job);
  return valueIn(followed, [fanLaws, 'cfm2'])?.from === DESIGN
    ? refreshed(followed, 'cfm2', designOf(followed, settings, typingIn))
    : followed;
}

function link(job: Job, was: Job, settings: Settings, typingIn?: Form): Job {
  const shared = FACTS.reduce(
    (next, pair) => share(next, was, pair, settings),
    job,
  );
  const followed = share(
    follow(shared, was, settings, typingIn),
    shared,
    NOW_AIRFLOW,
    settings,
  );
  const input =
    !isEmpty(sheetIn(job, outlets)) && traversed(followed, settings, typingIn);
  const compared = put(
    followed,
    [outlets, 'traversed'],
    input ? { input, kept: true, from: traverse.id } : undefined,
    typingIn,
  );
  const { columns } = sheetIn(job, outlets);
  const hasNewReading =
    typingIn === outlets &&
    !isSolved(editorIn(job, outlets)) &&
    columns !== sheetIn(was, outlets).columns;
  return hasNewReading
    ? put(compared, [outlets, 'keyAgain'], undefined, typingIn)
    : compared;
}

/** A round's sheets, brought into line with what has changed since they `were`. */
export function relinked(
  sheets: Sheets,
  were: Sheets,
  settings: Settings,
): Sheets {
  const jobOf = (own: Sheets): Job => ({
    ...BLANK_JOB,
    editors: Object.fromEntries(
      Object.entries(own).map(([id, sheet]) => [
        id,
        { ...BLANK_EDITOR, sheet },
      ]),
    ),
  });
  return sheetsOf(link(jobOf(sheets), jobOf(were), settings));
}

export const FAN_JOB: JobKind = {
  id: 'fan',
  forms: [fanLaws, traverse, outlets, unit],
  link,
};
