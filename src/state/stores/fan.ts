/** What the user does to the fan job as a whole. */
import { Form } from '../forms/define/form';
import { focusOn } from '../forms/edit/editor';
import { submit } from '../forms/edit/submit';
import { Input, inputKey } from '../forms/input';
import {
  BLANK_JOB,
  editorIn,
  Job,
  sheetIn,
  withEditor,
} from '../forms/job/job';
import { solveAsAnother, Solving, solveWithout } from '../forms/job/solveJob';
import { cellsOf, isFilled, mapValues } from '../forms/sheet';
import { solutionOf } from '../forms/solve/solve';
import { fanLaws } from '../panels/fan/fanLaws/form';
import { Source, sourceOf } from '../panels/fan/job/link';
import {
  clearReadings,
  DriveSetting,
  formInError,
  isMeasured,
  keepFirstPass,
  measureAgain,
  readAgain,
  take,
  withFactorsWanted,
  withFirstPass,
} from '../panels/fan/job/steps';
import { outlets } from '../panels/fan/outlets/form';
import { stepsOf } from '../panels/fan/outlets/walk';
import { traverse } from '../panels/fan/traverse/form';
import { Settings } from '../settings';
import { currentSettings } from './data';
import { keptInHistory } from './jobHistory';
import {
  changeJob,
  edit,
  editorOf,
  jobOf,
  linked,
  replaceJob,
  setJob,
  setTab,
  showTab,
  tabOf,
} from './jobs';
import { notify } from './notices';

/** Where Balance keeps its step. */
export const BALANCE = 'balance';
/** The readings that the step is for. */
const BALANCED = 'balanced';

export const fanJob = (): Job => jobOf(fanLaws);

/** For another fan, nothing is kept but what was typed in the source. */
export function takeIntoFanLaws(source: Source, isSameFan = true): void {
  const job = fanJob();
  const editor = editorIn(job, source.form);
  const sheet = mapValues(editor.sheet, value => (value.from ? null : value));
  const start = isSameFan
    ? job
    : linked(
        fanLaws,
        withEditor(
          BLANK_JOB,
          source.form,
          submit(source.form, { ...editor, sheet }, currentSettings()),
        ),
      );
  const next = linked(fanLaws, take(start, source, currentSettings()), start);
  showTab('fan', fanLaws.id);
  if (isSameFan) {
    setJob(fanLaws, next);
  } else {
    replaceJob(fanLaws, 'newFan', next);
  }
}

/** Outlets that were read again by typing over them keep their first pass too. */
export function solveAsSameFan(
  job: Job,
  form: Form,
  settings: Settings,
): Solving {
  const editor = editorIn(job, form);
  const { sheet, lastProblem } = editor;
  const next =
    form === outlets && lastProblem
      ? withEditor(job, form, {
          ...editor,
          sheet: withFirstPass(sheet, lastProblem, settings),
        })
      : job;
  return solveWithout(next, form, [], settings);
}

export const solveAsAnotherFan = (
  job: Job,
  form: Form,
  settings: Settings,
): Solving =>
  solveAsAnother(
    form === outlets ? withFactorsWanted(job) : job,
    form,
    settings,
  );

/** Goes to the form that has an error, and says whether there was one. */
export function showAnyError(): boolean {
  const form = formInError(fanJob(), currentSettings());
  if (form) {
    showTab('fan', form.id);
    edit(form, editor => submit(form, editor, currentSettings()));
  }
  return form !== undefined;
}

/** Goes to the table that gives the airflow, or else the first that had readings, unless it is told which, or the setting is still to be typed. */
export function startMeasuringAgain(
  setting: DriveSetting | null,
  set: Input | null | 'ask',
  startAt = sourceOf(fanJob(), 'cfm1')?.form ??
    [traverse, outlets].find(form => isMeasured(sheetIn(fanJob(), form), form)),
): void {
  showTab('fan', (set !== 'ask' && startAt ? startAt : fanLaws).id);
  setJob(fanLaws, keptInHistory(fanJob()));
  changeJob(
    fanLaws,
    'measuringAgain',
    measureAgain(fanJob(), setting, set, currentSettings()),
  );
}

export function startReadingAgain(): void {
  setJob(outlets, keptInHistory(fanJob()));
  changeJob(outlets, 'readingAgain', readAgain(fanJob(), currentSettings()));
}

export function clearReadingsOf(form: Form): void {
  setJob(form, keptInHistory(fanJob()));
  changeJob(form, 'readingsCleared', clearReadings(fanJob(), form));
}

/** Balance is on for as long as the keypad is on the key's reading. */
export function goToBalanceStep(step: number): void {
  setTab(BALANCE, String(step));
  edit(outlets, editor =>
    focusOn({ ...editor, isSameJob: true }, { id: 'keyAgain' }),
  );
}

/** Goes on from where it stopped, unless a reading has changed since. Dampers are about to move, so the first pass is kept. */
export function startBalancing(): void {
  const readings = cellsOf(editorOf(outlets).sheet, 'readings')
    .map(cell => cell && inputKey(cell.input))
    .join();
  const solution = solutionOf(
    outlets,
    editorOf(outlets).sheet,
    currentSettings(),
  );
  const at = Number(tabOf(BALANCE) ?? 0);
  const goesOn =
    tabOf(BALANCED) === readings &&
    solution &&
    stepsOf(solution)[at]?.does === 'set';
  setTab(BALANCED, readings);
  setJob(outlets, keepFirstPass(fanJob(), currentSettings()));
  goToBalanceStep(goesOn ? at : 0);
}

/** A reading that is being typed is taken first, so that the target it gives is seen before the next damper. */
export function advanceBalance(): void {
  const { sheet, selected } = editorOf(outlets);
  const solution = solutionOf(outlets, sheet, currentSettings());
  const at = Number(tabOf(BALANCE) ?? 0);
  const does = solution && stepsOf(solution)[at]?.does;
  // Every target rests on what the key reads once it has been opened.
  const needsKey = does === 'openKey' && !isFilled(sheet.values.keyAgain);
  const staysHere = !solution || needsKey || (!selected && does === 'set');
  if (needsKey) {
    notify('readKeyFirst');
  }
  goToBalanceStep(staysHere ? at : at + 1);
}

export const stopBalancing = (): void =>
  edit(outlets, editor => ({
    ...submit(outlets, editor, currentSettings()),
    isSameJob: true,
  }));

/** The next fan starts where this one did. */
export function startNewFan(): void {
  const job = fanJob();
  const sheets = job.before ?? {};
  const first = [traverse, outlets].find(form =>
    isMeasured(sheets[form.id] ?? sheetIn(job, form), form),
  );
  showTab('fan', (first ?? fanLaws).id);
  replaceJob(fanLaws, 'newFan', BLANK_JOB);
}
