/** From one round of a fan's measurements to the next: what is blanked, and what is kept. */
import { Form } from '../../../forms/define/form';
import { fieldIn, variantOf } from '../../../forms/define/layout';
import {
  BLANK_EDITOR,
  Editor,
  foldsHolding,
  goTo,
} from '../../../forms/edit/editor';
import { recalledInput } from '../../../forms/edit/typing';
import { hasValue, Input, inputText } from '../../../forms/input';
import {
  editorIn,
  Job,
  sheetIn,
  sheetsOf,
  withEditor,
} from '../../../forms/job/job';
import { answersOf } from '../../../forms/present/answers';
import {
  allKept,
  cellsOf,
  inputAt,
  isFilled,
  mapValues,
  Sheet,
  withColumn,
  without,
  withValue,
} from '../../../forms/sheet';
import { solutionOf } from '../../../forms/solve/solve';
import { Settings } from '../../../settings';
import { WHOLE_AIRFLOW } from '../../airMeasures';
import { changesFan, onEcm, onVfd } from '../fanLaws/fields';
import { fanLaws } from '../fanLaws/form';
import { outlets } from '../outlets/form';
import { traverse } from '../traverse/form';
import { unit } from '../unit/form';
import { FAN_JOB, NO_INPUT } from './link';

/** What is read at one fan speed, and is no longer true at another. */
const READ_AT_SPEED = new Map<Form, readonly string[]>([
  [
    fanLaws,
    [
      'cfm1',
      'rpm1',
      'sp1',
      'bhp1',
      'amps1',
      'ampsB',
      'ampsC',
      'volts',
      'voltsB',
      'voltsC',
    ],
  ],
  [traverse, ['readings', 'ductStatic']],
  [outlets, ['readings', 'keyAgain']],
  [
    unit,
    [
      'inlet',
      'afterFilter',
      'fanInlet',
      'fanOutlet',
      'afterCoil',
      'returnTemp',
      'mixedTemp',
      'outsideTemp',
      'cfm',
    ],
  ],
]);

const BELT_DRIVE = ['sheave1', 'sheave2', 'fanSheave1', 'fanSheave2'];

export const PLANNED = [
  'cfm2',
  'rpm2',
  'sp2',
  'bhp2',
  'amps2',
  'sheave2',
  'fanSheave2',
  'hz2',
];

/** The fan laws as they stand, with no change planned. */
export const asMeasured = (sheet: Sheet): Sheet =>
  without(sheet, [...PLANNED, 'altitude2', 'temp2']);

export const hasPlannedChange = (job: Job): boolean =>
  PLANNED.some(id => isFilled(sheetIn(job, fanLaws).values[id]));

export interface DriveSetting {
  /** The Now field of the sheave or frequency that is changed. */
  readonly id: string;
  /** What it was to be set to, and what it was. */
  readonly options: readonly {
    readonly is: 'planned' | 'unchanged';
    readonly input: Input;
    readonly text: string;
  }[];
}

/** Null for an ECM, whose setting is not predicted, and for a drive that the job knows nothing of. */
export function driveSettingOf(
  job: Job,
  settings: Settings,
): DriveSetting | null {
  const { sheet } = editorIn(job, fanLaws);
  const variant = variantOf(fanLaws, sheet.choices);
  const { choices } = variant;
  if (
    onEcm(choices) ||
    !(onVfd(choices) || BELT_DRIVE.some(id => sheet.values[id]))
  ) {
    return null;
  }
  const row = onVfd(choices)
    ? 'hz'
    : changesFan(choices)
      ? 'fanSheave'
      : 'sheave';
  const { measure } = fieldIn(variant, `${row}1`);
  const solution = solutionOf(fanLaws, sheet, settings);
  const worked = solution && answersOf(solution).results.get(`${row}2`);
  const inputs = [
    [
      'planned',
      worked
        ? recalledInput(worked.quantity, { measure, settings })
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

export const isMeasured = (sheet: Sheet, form: Form): boolean =>
  (READ_AT_SPEED.get(form) ?? []).some(
    id =>
      cellsOf(sheet, id).some(isFilled) ||
      (isFilled(sheet.values[id]) && !sheet.values[id].from),
  );

export const hasMeasurements = (job: Job): boolean =>
  FAN_JOB.forms.some(form => isMeasured(sheetIn(job, form), form));

/** Keeps the airflows of `pass` for the report, if it is whole and the first to be. */
export function withFirstPass(
  sheet: Sheet,
  pass: Sheet,
  settings: Settings,
): Sheet {
  const solution = solutionOf(outlets, pass, settings);
  const flows = solution?.values.has('total') && solution.columns.get('flows');
  if (!solution || !flows || cellsOf(sheet, 'firstFlows').length > 0) {
    return sheet;
  }
  const cells = flows.map((flow, row) => {
    const input = inputAt(pass, { id: 'factors', row })
      ? flow && {
          recalled: WHOLE_AIRFLOW.quantity(flow, solution.context),
          si: false,
        }
      : inputAt(pass, { id: 'readings', row });
    return input ? { input, kept: true } : null;
  });
  return withColumn(sheet, 'firstFlows', cells);
}

/** The form with these fields blank, ready for the same job's next readings. A value that follows another goes on following it. */
function nextRound(form: Form, sheet: Sheet, ids: readonly string[]): Editor {
  const blanked = mapValues(allKept(sheet), (value, id) => {
    const goesOn = value.from && [traverse.id, outlets.id].includes(value.from);
    const isStatic = id === 'sp1' && value.from;
    return ids.includes(id)
      ? goesOn || isStatic
        ? { ...value, input: NO_INPUT }
        : null
      : value;
  });
  const editor = { ...BLANK_EDITOR, sheet: blanked, isSameJob: true };
  return cellsOf(sheet, 'readings').length > 0
    ? goTo(form, editor, { id: 'readings' })
    : editor;
}

export const clearReadings = (job: Job, form: Form): Job =>
  withEditor(
    job,
    form,
    nextRound(form, sheetIn(job, form), ['readings', 'keyAgain']),
  );

export function keepFirstPass(job: Job, settings: Settings): Job {
  const editor = editorIn(job, outlets);
  const sheet = withFirstPass(editor.sheet, editor.sheet, settings);
  return withEditor(job, outlets, { ...editor, sheet });
}

export const readAgain = (job: Job, settings: Settings): Job =>
  clearReadings(keepFirstPass(job, settings), outlets);

/** A reading that was typed as a velocity stays one, and waits for its own Ak in place of the last fan's. */
export function withFactorsWanted(job: Job): Job {
  const editor = editorIn(job, outlets);
  const readings = cellsOf(editor.sheet, 'readings');
  const factors = cellsOf(editor.sheet, 'factors').map((factor, row) =>
    factor?.kept && readings[row]?.kept === false
      ? { input: { ...NO_INPUT, keys: '0' }, kept: false }
      : factor,
  );
  return withEditor(job, outlets, {
    ...editor,
    sheet: withColumn(editor.sheet, 'factors', factors),
  });
}

/** Keeps the first round as Before, and blanks every reading. On `ask`, the keypad waits for the drive's setting. */
export function measureAgain(
  job: Job,
  setting: DriveSetting | null,
  set: Input | null | 'ask',
  settings: Settings,
): Job {
  const blanked = FAN_JOB.forms.reduce(
    (next, form) =>
      withEditor(
        next,
        form,
        nextRound(form, sheetIn(next, form), READ_AT_SPEED.get(form) ?? []),
      ),
    keepFirstPass(job, settings),
  );
  const editor = editorIn(blanked, fanLaws);
  const isUnchanged =
    setting && set === inputAt(sheetIn(job, fanLaws), { id: setting.id });
  // Another sheave moves the motor, and the centers would give a belt that is not the one fitted.
  const unplanned = without(
    editor.sheet,
    isUnchanged ? PLANNED : [...PLANNED, 'centers'],
  );
  const sheet = setting
    ? withValue(
        unplanned,
        { id: setting.id },
        set && set !== 'ask' ? { input: set, kept: true } : null,
      )
    : unplanned;
  const laws = { ...editor, sheet, openFolds: foldsHolding(fanLaws, 'amps1') };
  return {
    ...withEditor(
      blanked,
      fanLaws,
      setting && set === 'ask' ? goTo(fanLaws, laws, { id: setting.id }) : laws,
    ),
    before: job.before ?? sheetsOf(job),
  };
}
