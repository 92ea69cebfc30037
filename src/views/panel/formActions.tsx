import { StackActions } from '@react-navigation/native';
import { ResultDialog } from '../../components/dialogs/ResultDialog';
import { FormActions } from '../../components/form/actions';
import { Form } from '../../state/forms/define/form';
import {
  focusOn,
  goTo,
  toggleFold,
  undoReplaced,
} from '../../state/forms/edit/editor';
import { nameOf } from '../../state/forms/present/names';
import { FormView, viewOf } from '../../state/forms/present/view';
import { Quantity } from '../../state/math/quantity';
import { sendToCalculator } from '../../state/stores/calculator';
import { currentSettings } from '../../state/stores/data';
import { chooseOption } from '../../state/stores/forms';
import { edit, editorOf } from '../../state/stores/jobs';
import { resultToSave } from '../../state/stores/saving';
import type { Strings } from '../../state/strings/types';
import { askToSave } from '../askToSave';
import { closeDialog, showDialog } from '../DialogScreen';
import { stack } from '../routes';
import { sendText } from '../sharing';

function send(value: Quantity): void {
  sendToCalculator(value);
  stack.dispatch(StackActions.popTo('Calculator'));
}

/** Each reads the form as it stands, so that none changes from key to key. */
export function formActions(form: Form, strings: Strings): FormActions {
  const current = (): FormView =>
    viewOf(form, editorOf(form), currentSettings());
  return {
    focus: place => edit(form, editor => focusOn(editor, place)),
    choose: (id, option) => chooseOption(form, id, option),
    toggleFold: id => edit(form, editor => toggleFold(form, editor, id)),
    undoReplaced: () => edit(form, editor => undoReplaced(form, editor)),
    share: sendText,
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
      askToSave(result ? resultToSave(result.quantity, result.text) : null);
    },
  };
}
