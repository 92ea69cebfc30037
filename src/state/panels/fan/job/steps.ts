/** The steps from one form of the fan job to the next, and what may stand in their way. */
import { Form } from '../../../forms/define/form';
import { goTo } from '../../../forms/edit/editor';
import { editorIn, Job, sheetIn, withEditor } from '../../../forms/job/job';
import { mayBeAnotherProblem } from '../../../forms/job/solveJob';
import { Figure, typedFigures } from '../../../forms/present/names';
import { isFilled, typedOnly, withValue } from '../../../forms/sheet';
import { Failure } from '../../../forms/solve/failure';
import { outcomeOf } from '../../../forms/solve/solve';
import { Settings } from '../../../settings';
import { PLANNED } from '../fanLaws/fields';
import { fanLaws } from '../fanLaws/form';
import {
  DESIGN,
  designOf,
  FAN_JOB,
  isDoubtful,
  NO_INPUT,
  Source,
  sourceOf,
} from './link';

/** What the user typed in Fan laws, while nothing yet ties it to the airflow of this job. */
export function untiedValues(job: Job, settings: Settings): Figure[] {
  const { sheet, isSameJob } = editorIn(job, fanLaws);
  const own = typedOnly(sheet);
  return isSameJob || sourceOf(job, 'cfm1')
    ? []
    : typedFigures(fanLaws, own, settings);
}

/** Makes a Now value follow a source. In the first round, with no New value typed, it proposes the design airflow. */
export function take(job: Job, { form, to }: Source, settings: Settings): Job {
  const editor = editorIn(job, fanLaws);
  const following = withValue(
    editor.sheet,
    { id: to },
    { input: NO_INPUT, kept: false, from: form.id },
  );
  const proposes =
    to === 'cfm1' &&
    !job.before &&
    designOf(job, settings) &&
    !PLANNED.some(id => isFilled(following.values[id]));
  const sheet = proposes
    ? withValue(
        following,
        { id: 'cfm2' },
        { input: NO_INPUT, kept: true, from: DESIGN },
      )
    : following;
  return withEditor(
    job,
    fanLaws,
    goTo(fanLaws, { ...editor, sheet, isSameJob: true }, { id: 'rpm1' }),
  );
}

export function troubleWith(
  job: Job,
  { form, to }: Source,
  settings: Settings,
): 'sourceIsBlank' | 'sourceIsDoubtful' | 'densityNotCarried' | undefined {
  const { values } = sheetIn(job, fanLaws);
  const sheet = sheetIn(job, form);
  if (!isFilled(values[to])) {
    return 'sourceIsBlank';
  }
  if (isDoubtful(job, form, settings)) {
    return 'sourceIsDoubtful';
  }
  return sheet.values.density && !values.temp1
    ? 'densityNotCarried'
    : undefined;
}

/** A form that has an error, which would be kept as Before for good. */
export const formInError = (job: Job, settings: Settings): Form | undefined =>
  FAN_JOB.forms.find(form => {
    const outcome = outcomeOf(form, sheetIn(job, form), settings);
    return outcome instanceof Failure && outcome.fault.reason !== 'blank';
  });

/** A form that was typed over, and left before Solve could ask whether this is the same fan. */
export const formInDoubt = (job: Job, settings: Settings): Form | undefined =>
  FAN_JOB.forms.find(form =>
    mayBeAnotherProblem(form, editorIn(job, form), settings),
  );

/** What was typed in the job's other forms, by form. */
export const typedElsewhere = (
  job: Job,
  form: Form,
  settings: Settings,
): (readonly [Form, Figure[]])[] =>
  FAN_JOB.forms
    .filter(other => other !== form)
    .map(other => [
      other,
      typedFigures(other, typedOnly(sheetIn(job, other)), settings),
    ]);
