/** What the user does to a whole row of a table. */
import { Table } from '../forms/define/field';
import { Form } from '../forms/define/form';
import { columnsOf, variantOf } from '../forms/define/layout';
import {
  focusOf,
  focusOn,
  isSolved,
  placeOf,
  reselect,
} from '../forms/edit/editor';
import { rowsIn } from '../forms/edit/next';
import { MOST_ROWS, withRowMoved, withText } from '../forms/sheet';
import { currentSettings } from './data';
import { editWithUndo } from './forms';
import { edit, editorOf } from './jobs';
import { notify } from './notices';

/** A name changes no answer, so a solved form stays solved. */
export const nameRow = (
  form: Form,
  id: string,
  row: number,
  name: string,
): void =>
  edit(form, editor => {
    const sheet = withText(editor.sheet, id, row, name);
    const solve =
      editor.solve && isSolved(editor)
        ? {
            submitted: withText(editor.solve.submitted, id, row, name),
            left: sheet,
          }
        : null;
    const lastProblem =
      editor.lastProblem === editor.sheet ? sheet : editor.lastProblem;
    return reselect({ ...editor, sheet, solve, lastProblem });
  });

/** The keypad goes to the new row, or to the first blank cell once one is removed. */
export function moveRow(
  form: Form,
  table: Table,
  row: number,
  change: 'insert' | 'remove',
): void {
  const editor = editorOf(form);
  const columns = columnsOf(variantOf(form, editor.sheet.choices), table);
  if (change === 'insert' && rowsIn(form, editor.sheet, table) >= MOST_ROWS) {
    notify('tableFull');
    return;
  }
  const sheet = withRowMoved(
    editor.sheet,
    columns.map(({ id }) => id),
    row,
    change,
  );
  const first = columns.find(({ role }) => role === 'input');
  const focus = focusOf(form, editor, currentSettings());
  const field =
    typeof focus !== 'string' && focus.field.table ? focus.field : first;
  if (change === 'insert' && first) {
    edit(form, () => focusOn({ ...editor, sheet }, { id: first.id, row }));
  } else if (field) {
    editWithUndo(
      form,
      'rowRemoved',
      focusOn({ ...editor, sheet }, placeOf(field, sheet)),
    );
  }
}
