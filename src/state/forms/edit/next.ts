import { Settings } from '../../settings';
import { Field, Table } from '../define/field';
import { Form } from '../define/form';
import { columnsOf, variantOf } from '../define/layout';
import {
  cellsOf,
  filledFields,
  inputAt,
  isFilled,
  MOST_ROWS,
  Place,
  rowCount,
  Sheet,
  withInput,
} from '../sheet';
import { frameOf, isSurplus } from '../solve/reach';
import { solutionWithoutTables } from '../solve/solve';
import { Editor, Focus, focusOn, reachable } from './editor';

/** How many rows the form's other values call for. Zero where they don't say. */
function rowsExpected(
  form: Form,
  sheet: Sheet,
  { rowCount: id }: Table,
  settings: Settings,
): number {
  const count =
    id && solutionWithoutTables(form, sheet, settings)?.values.get(id);
  return count ? Number(count.round()) : 0;
}

export const rowsIn = (form: Form, sheet: Sheet, table: Table): number =>
  rowCount(
    sheet,
    columnsOf(variantOf(form, sheet.choices), table).map(({ id }) => id),
  );

/** A column is typed over from its first cell that is not new. One that is full of new cells is not added to. */
export function entryTo(
  form: Form,
  sheet: Sheet,
  { id, table }: Field,
  settings: Settings,
): Place | 'end' {
  if (!table) {
    return { id };
  }
  const cells = cellsOf(sheet, id);
  const open = cells.findIndex(cell => !isFilled(cell) || cell.kept);
  const row = open < 0 ? cells.length : open;
  const expected = rowsExpected(form, sheet, table, settings);
  return expected > 0 && row >= expected ? 'end' : { id, row };
}

/** The next field that the new values don't determine. It wraps round only to a blank one that the form can't do without. */
function nextField(
  form: Form,
  editor: Editor,
  field: Field,
  settings: Settings,
): Editor {
  const { sheet } = editor;
  const frame = frameOf(form, sheet, settings);
  const fields = reachable(form, editor);
  const typed = filledFields(frame.variant, sheet);
  // What the job has just proposed gives way to typing, but is not left from another problem.
  const fresh = typed.filter(
    id =>
      !sheet.values[id]?.kept || (editor.isSameJob && sheet.values[id].from),
  );
  const isWorthTyping = ({ id }: Field): boolean =>
    fresh.includes(id) || !isSurplus(frame, fresh, id);
  const isWanted = ({ id, optional, table }: Field): boolean =>
    id !== field.id &&
    !optional &&
    !(table && cellsOf(sheet, id).length > 0) &&
    !frame.defaults.has(id) &&
    !typed.includes(id) &&
    !isSurplus(frame, typed, id);
  const following =
    fields.slice(fields.indexOf(field) + 1).find(isWorthTyping) ??
    fields.find(isWanted);
  return focusOn(
    editor,
    following ? entryTo(form, sheet, following, settings) : 'end',
  );
}

/** Down a column. The table grows by the column that every row needs, or by any while that is blank. */
export function next(
  form: Form,
  editor: Editor,
  { field, place }: Focus,
  settings: Settings,
): Editor | 'tableFull' {
  const { id, table, inEveryRow } = field;
  const { row = 0 } = place;
  if (!table) {
    return nextField(form, editor, field, settings);
  }
  const isBlank = !isFilled(cellsOf(editor.sheet, id)[row]);
  const offered =
    inEveryRow && isBlank && inputAt(editor.sheet, { id, row: row - 1 });
  if (offered && row >= MOST_ROWS) {
    return 'tableFull';
  }
  const sheet = offered
    ? withInput(editor.sheet, place, offered)
    : editor.sheet;
  const rows = Math.max(
    rowsIn(form, sheet, table),
    rowsExpected(form, sheet, table, settings),
  );
  const isFixed = columnsOf(variantOf(form, sheet.choices), table).some(
    other =>
      other.inEveryRow &&
      other !== field &&
      cellsOf(sheet, other.id).length > 0,
  );
  if (row + 1 < rows || (!isFixed && (offered || !isBlank))) {
    return focusOn({ ...editor, sheet }, { id, row: row + 1 });
  }
  return isFixed
    ? nextField(form, editor, field, settings)
    : focusOn(editor, place);
}
