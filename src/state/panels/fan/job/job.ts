/** One fan is one job: its Traverse and its Fan laws. These are the steps between them. */
import { variantOf } from '../../../forms/define/layout';
import { Field } from '../../../forms/define/field';
import { Form } from '../../../forms/define/form';
import { BLANK_EDITOR, foldsHolding, goTo } from '../../../forms/edit/editor';
import { recalledInput } from '../../../forms/edit/typing';
import { hasValue, Input, inputText } from '../../../forms/input';
import { BLANK_JOB, editorIn, Job, withEditor } from '../../../forms/job';
import { answersOf } from '../../../forms/present/answers';
import { Figure, typedFigures } from '../../../forms/present/names';
import {
  inputAt,
  isFilled,
  Sheet,
  Typed,
  typedIn,
  withInput,
  without,
} from '../../../forms/sheet';
import { Failure } from '../../../forms/solve/failure';
import { outcomeOf, solutionOf } from '../../../forms/solve/solve';
import { Settings } from '../../../settings';
import { changesFan, onVfd } from '../fanLaws/fields';
import { fanLaws } from '../fanLaws/form';
import { AIRFLOW } from '../measures';
import { traverse } from '../traverse/form';

const CARRIED = {
  cfm2: 'designCfm',
  designCfm: 'designCfm',
  altitude1: 'altitude',
  temp1: 'temp',
};

const MEASURED = ['cfm1', 'rpm1', 'sp1', 'bhp1', 'amps1', 'volts'];
const PREDICTED = [
  'cfm2',
  'rpm2',
  'sp2',
  'bhp2',
  'amps2',
  'sheave2',
  'fanSheave2',
  'hz2',
];

const withoutCarried = (sheet: Sheet): Sheet => ({
  ...sheet,
  typed: sheet.typed.filter(({ age }) => age !== 'carried'),
});

/** What the user typed in Fan laws, which may belong to another fan. */
export const ownValues = (job: Job, settings: Settings): Figure[] =>
  typedFigures(fanLaws, withoutCarried(editorIn(job, fanLaws).sheet), settings);

/** What the traverse has for each field of the fan laws. Nothing, until it gives an airflow. */
function offered(job: Job, settings: Settings): [string, Input | null][] {
  const { sheet } = editorIn(job, traverse);
  const solution = solutionOf(traverse, sheet, settings);
  const airflow = solution && answersOf(solution).results.get('cfm');
  if (!airflow) {
    return [];
  }
  const typed = typedIn(solution.variant, solution.sheet);
  return [
    ['cfm1', recalledInput(airflow.quantity, AIRFLOW, settings)],
    ...Object.entries(CARRIED).map(([to, from]): [string, Input | null] => [
      to,
      typed.find(({ id }) => id === from)?.input ?? null,
    ]),
  ];
}

/** Takes the traverse to the fan laws. For another fan, nothing else of the job is kept. */
export function carry(job: Job, isSameFan: boolean, settings: Settings): Job {
  const carried = offered(job, settings);
  if (carried.length === 0) {
    return job;
  }
  const start = isSameFan
    ? job
    : withEditor(BLANK_JOB, traverse, editorIn(job, traverse));
  const editor = editorIn(start, fanLaws);
  const sheet = carried.reduce(
    (next, [id, input]) =>
      input ? withInput(next, { id }, input, 'carried') : next,
    withoutCarried(editor.sheet),
  );
  return withEditor(
    start,
    fanLaws,
    goTo(fanLaws, { ...editor, sheet }, { id: 'rpm1' }),
  );
}

/** Where the fan laws, though their airflow came from the traverse, don't have all that it now says. */
export function carryTrouble(
  job: Job,
  settings: Settings,
): 'traverseChanged' | 'densityNotCarried' | null {
  const { sheet } = editorIn(job, fanLaws);
  const heldAt = (id: string): Typed | undefined =>
    sheet.typed.find(held => held.id === id);
  if (heldAt('cfm1')?.age !== 'carried') {
    return null;
  }
  const { fields } = variantOf(fanLaws, sheet.choices);
  const isStale = ([id, input]: [string, Input | null]): boolean => {
    const held = heldAt(id);
    const [was, is] = [held?.input, input].map(
      one => one && inputText(one, (fields.get(id) as Field).measure, settings),
    );
    // The New airflow makes way for any other New value.
    return held ? held.age === 'carried' && was !== is : id !== 'cfm2' && !!is;
  };
  if (offered(job, settings).some(isStale)) {
    return 'traverseChanged';
  }
  const density = inputAt(editorIn(job, traverse).sheet, { id: 'density' });
  return density && !heldAt('temp1') ? 'densityNotCarried' : null;
}

/** A form that has an error, which would be kept as Before for good. */
export const formInError = (job: Job, settings: Settings): Form | undefined =>
  [traverse, fanLaws].find(form => {
    const outcome = outcomeOf(form, editorIn(job, form).sheet, settings);
    return outcome instanceof Failure && outcome.fault.reason !== 'blank';
  });

/** The fan laws as they stand, with no change planned. */
export const asMeasured = (sheet: Sheet): Sheet =>
  without(sheet, [...PREDICTED, 'altitude2', 'temp2']);

export interface Setting {
  /** The Now field of the sheave or frequency that is changed. */
  readonly id: string;
  /** What it was to be set to, and what it was. */
  readonly options: readonly {
    readonly is: 'planned' | 'unchanged';
    readonly input: Input;
    readonly text: string;
  }[];
}

export function settingOf(job: Job, settings: Settings): Setting {
  const { sheet } = editorIn(job, fanLaws);
  const { choices, fields } = variantOf(fanLaws, sheet.choices);
  const row = onVfd(choices)
    ? 'hz'
    : changesFan(choices)
      ? 'fanSheave'
      : 'sheave';
  const { measure } = fields.get(`${row}1`) as Field;
  const solution = solutionOf(fanLaws, sheet, settings);
  const worked = solution && answersOf(solution).results.get(`${row}2`);
  const inputs = [
    [
      'planned',
      worked
        ? recalledInput(worked.quantity, measure, settings)
        : inputAt(sheet, { id: `${row}2` }),
    ],
    ['unchanged', inputAt(sheet, { id: `${row}1` })],
  ] as const;
  const options = inputs.flatMap(([is, input]) =>
    input && hasValue(input)
      ? { is, input, text: inputText(input, measure, settings) }
      : [],
  );
  const [planned, unchanged] = options;
  return {
    id: `${row}1`,
    options: options.slice(planned?.text === unchanged?.text ? 1 : 0),
  };
}

export const hasMeasurements = (job: Job): boolean =>
  editorIn(job, traverse).sheet.items.some(isFilled) ||
  editorIn(job, fanLaws).sheet.typed.some(
    held => MEASURED.includes(held.id) && isFilled(held),
  );

/** Keeps the first measurements as Before. On `ask`, the keypad waits for the setting. */
export function measureAgain(
  job: Job,
  settingId: string,
  set: Input | null | 'ask',
): Job {
  const [measured, laws] = [
    editorIn(job, traverse).sheet,
    editorIn(job, fanLaws).sheet,
  ];
  const sheet = withInput(
    without(laws, [...MEASURED, ...PREDICTED]),
    { id: settingId },
    set === 'ask' ? null : set,
    'old',
  );
  const openFolds = foldsHolding(fanLaws, ['amps1']);
  const editor = { ...BLANK_EDITOR, sheet, openFolds };
  return {
    ...job,
    before: job.before ?? { [traverse.id]: measured, [fanLaws.id]: laws },
    editors: {
      [traverse.id]: goTo(
        traverse,
        { ...BLANK_EDITOR, sheet: { ...measured, items: [] } },
        { id: 'readings' },
      ),
      [fanLaws.id]:
        set === 'ask' ? goTo(fanLaws, editor, { id: settingId }) : editor,
    },
  };
}
