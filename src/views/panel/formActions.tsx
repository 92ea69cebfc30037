import { StackActions } from '@react-navigation/native';
import { ResultDialog } from '../../components/dialogs/ResultDialog';
import { TextsDialog } from '../../components/dialogs/TextsDialog';
import { FormActions } from '../../components/form/actions';
import { Table } from '../../state/forms/define/field';
import { Form } from '../../state/forms/define/form';
import { focusOn, goTo, toggleFold } from '../../state/forms/edit/editor';
import { rowsIn } from '../../state/forms/edit/next';
import { undoReplaced } from '../../state/forms/edit/submit';
import { nameOf, rowName } from '../../state/forms/present/names';
import { FormView, viewOf } from '../../state/forms/present/view';
import { Quantity } from '../../state/math/quantity';
import { MAX_NAME } from '../../state/naming';
import { sendToCalculator } from '../../state/stores/calculator';
import { currentSettings } from '../../state/stores/data';
import { chooseOption } from '../../state/stores/forms';
import { edit, editorOf } from '../../state/stores/jobs';
import { moveRow, nameRow } from '../../state/stores/rows';
import { resultToSave } from '../../state/stores/saving';
import type { Strings } from '../../state/strings/types';
import { closeDialog, showDialog } from '../DialogScreen';
import { stack } from '../routes';
import { askToSave } from '../saving/askToSave';

function send(value: Quantity): void {
  sendToCalculator(value);
  stack.dispatch(StackActions.popTo('Calculator'));
}

function openRow(
  form: Form,
  table: Table,
  row: number,
  strings: Strings,
): void {
  const { sheet } = editorOf(form);
  const { rowTag, insertRow, removeRow } = strings.form;
  const id =
    form.fields.find(field => field.table === table && field.role === 'text')
      ?.id ?? '';
  const moves = [
    {
      testID: 'insert-row',
      label: insertRow,
      onPress: () => moveRow(form, table, row, 'insert'),
    },
    {
      testID: 'remove-row',
      label: removeRow,
      onPress: () => moveRow(form, table, row, 'remove'),
    },
  ];
  showDialog(
    <TextsDialog
      testID="row"
      title={rowName(form, sheet, table, row, strings)}
      questions={[{ id: 'name', label: rowTag, most: MAX_NAME }]}
      texts={{ name: sheet.texts[id]?.[row] ?? '' }}
      options={row < rowsIn(form, sheet, table) ? moves : []}
      onSave={({ name }) => nameRow(form, id, row, name)}
      onClose={closeDialog}
    />,
  );
}

/** Each reads the form as it stands, so that none changes from key to key. */
export function formActions(form: Form, strings: Strings): FormActions {
  const current = (): FormView =>
    viewOf(form, editorOf(form), currentSettings());
  return {
    form,
    focus: place => edit(form, editor => focusOn(editor, place)),
    choose: (id, option) => chooseOption(form, id, option),
    toggleFold: id => edit(form, editor => toggleFold(form, editor, id)),
    undoReplaced: () =>
      edit(form, editor => undoReplaced(form, editor, currentSettings())),
    openRow: (table, row) => openRow(form, table, row, strings),
    openResult(id) {
      const { answers, variant } = current();
      const result = answers?.results.get(id);
      const typeOver = (): void =>
        edit(form, editor => goTo(form, editor, { id }));
      if (result) {
        showDialog(
          <ResultDialog
            name={nameOf(form, result.nameId, strings)}
            result={result}
            onSend={() => send(result.quantity)}
            onTypeOver={
              variant.fields.get(id)?.role === 'input' ? typeOver : undefined
            }
            onClose={closeDialog}
          />,
        );
      }
    },
    saveResult(id) {
      const result = current().answers?.results.get(id);
      askToSave(
        result
          ? resultToSave(result.quantity, result.text, {
              form: form.id,
              field: result.nameId,
            })
          : null,
      );
    },
  };
}
