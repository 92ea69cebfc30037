/** What the user does to the fan job as a whole. */
import { Form } from '../forms/define/form';
import { submit } from '../forms/edit/submit';
import { Input } from '../forms/input';
import {
  BLANK_JOB,
  editorIn,
  Job,
  sheetIn,
  withEditor,
} from '../forms/job/job';
import { solveAsAnother, solveWithout, Solving } from '../forms/job/solveJob';
import { isFilled, typedOnly } from '../forms/sheet';
import { fanLaws } from '../panels/fan/fanLaws/form';
import { DriveSetting } from '../panels/fan/job/driveSetting';
import { Source, sourceOf } from '../panels/fan/job/link';
import {
  clearReadings,
  isMeasured,
  measureAgain,
  readAgain,
  withFactorsWanted,
} from '../panels/fan/job/rounds';
import { formInDoubt, formInError, take } from '../panels/fan/job/steps';
import { outlets } from '../panels/fan/outlets/form';
import { hasSameOutlets, withFirstPass } from '../panels/fan/outlets/passes';
import { traverse } from '../panels/fan/traverse/form';
import { Settings } from '../settings';
import { currentSettings } from './data';
import { keptInHistory } from './jobHistory';
import {
  changeJob,
  edit,
  jobOf,
  linked,
  replaceJob,
  setJob,
  showTab,
} from './jobs';
import { notify } from './notices';

export const fanJob = (): Job => jobOf(fanLaws);

/** For another fan, nothing is kept but what was typed in the source. */
export function takeIntoFanLaws(source: Source, isSameFan = true): void {
  const job = fanJob();
  const editor = editorIn(job, source.form);
  const sheet = typedOnly(editor.sheet);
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
  const held = sheetIn(job, fanLaws).values[source.to];
  if (!isSameFan) {
    replaceJob(fanLaws, 'newFan', next);
  } else if (isFilled(held) && held.from !== source.form.id) {
    changeJob(fanLaws, 'valueReplaced', next);
  } else {
    setJob(fanLaws, next);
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
    form === outlets && lastProblem && hasSameOutlets(sheet, lastProblem)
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

/** Goes to a form that has an error, or may hold another fan's values, and says whether there was one. */
export function showAnyUnsettled(): boolean {
  const doubted = formInDoubt(fanJob(), currentSettings());
  if (doubted) {
    showTab('fan', doubted.id);
    notify('solveFirst');
    return true;
  }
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

/** The pass is in History from its Solve. */
export function startReadingAgain(): void {
  changeJob(outlets, 'readingAgain', readAgain(fanJob(), currentSettings()));
}

export function clearReadingsOf(form: Form): void {
  setJob(form, keptInHistory(fanJob()));
  changeJob(form, 'readingsCleared', clearReadings(fanJob(), form));
}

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
