/** From one round of a fan's measurements to the next: what is blanked, and what is kept. */
import { Form } from '../../../forms/define/form';
import {
  BLANK_EDITOR,
  Editor,
  foldsHolding,
  goTo,
} from '../../../forms/edit/editor';
import { Input } from '../../../forms/input';
import {
  editorIn,
  Job,
  sheetIn,
  sheetsOf,
  withEditor,
} from '../../../forms/job/job';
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
import { Settings } from '../../../settings';
import { NEW_AIR, PLANNED } from '../fanLaws/fields';
import { fanLaws } from '../fanLaws/form';
import { outlets } from '../outlets/form';
import { keepFirstPass } from '../outlets/passes';
import { traverse } from '../traverse/form';
import { unit } from '../unit/form';
import { DriveSetting } from './driveSetting';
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

/** The fan laws as they stand, with no change planned. */
export const asMeasured = (sheet: Sheet): Sheet =>
  without(sheet, [...PLANNED, ...NEW_AIR]);

export const hasPlannedChange = (job: Job): boolean =>
  PLANNED.some(id => isFilled(sheetIn(job, fanLaws).values[id]));

export const isMeasured = (sheet: Sheet, form: Form): boolean =>
  (READ_AT_SPEED.get(form) ?? []).some(
    id =>
      cellsOf(sheet, id).some(isFilled) ||
      (isFilled(sheet.values[id]) && !sheet.values[id].from),
  );

export const hasMeasurements = (job: Job): boolean =>
  FAN_JOB.forms.some(form => isMeasured(sheetIn(job, form), form));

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
