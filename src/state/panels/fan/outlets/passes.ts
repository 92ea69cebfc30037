/** The outlets' first pass, which the report keeps beside their last. */
import { editorIn, Job, withEditor } from '../../../forms/job/job';
import { cellsOf, inputAt, Sheet, withColumn } from '../../../forms/sheet';
import { solutionOf } from '../../../forms/solve/solve';
import { Settings } from '../../../settings';
import { WHOLE_AIRFLOW } from '../../airMeasures';
import { outlets } from './form';

/** Whether each outlet of `pass` is still in its row. Inserting or removing one leaves a row without its kept design. */
export const hasSameOutlets = (sheet: Sheet, pass: Sheet): boolean =>
  cellsOf(pass, 'designs').every(
    (_, row) => cellsOf(sheet, 'designs')[row]?.kept,
  );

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

export function keepFirstPass(job: Job, settings: Settings): Job {
  const editor = editorIn(job, outlets);
  const sheet = withFirstPass(editor.sheet, editor.sheet, settings);
  return withEditor(job, outlets, { ...editor, sheet });
}
