/** The table that a form's list sits in, known as soon as the fields that fix it are typed. */
import { Settings } from '../../settings';
import { Form } from '../define/form';
import { variantOf } from '../define/layout';
import { Sheet } from '../sheet';
import { Solution, solutionOf } from './solve';

export interface Grid {
  /** The form solved without its list. */
  readonly solution: Solution;
  readonly rows: number;
  readonly columns: number;
  readonly points: number;
  readonly rowMarks: string;
  readonly columnMarks: string;
}

let latest: { of: readonly unknown[]; grid: Grid | null } | undefined;

function build(form: Form, sheet: Sheet, settings: Settings): Grid | null {
  const solution = solutionOf(form, { ...sheet, items: [] }, settings);
  const table = solution && form.listing?.grid(solution.solved);
  const columns = table && solution.lists.get(table.columnMarks)?.length;
  return columns
    ? { ...table, solution, columns, points: table.rows * columns }
    : null;
}

/** Typing in the list leaves it as it is. */
export function gridOf(
  form: Form,
  sheet: Sheet,
  settings: Settings,
): Grid | null {
  if (!variantOf(form, sheet.choices).list) {
    return null;
  }
  const of = [form, sheet.typed, sheet.choices, settings];
  if (!latest?.of.every((part, index) => part === of[index])) {
    latest = { of, grid: build(form, sheet, settings) };
  }
  return latest.grid;
}
