import { Form } from '../../state/forms/define/form';
import {
  failureMessage,
  Message,
  messagesOf,
} from '../../state/forms/present/messages';
import {
  FormView,
  isSameOutsideTables,
  viewOf,
} from '../../state/forms/present/view';
import { useSettings, useStrings } from '../../state/stores/data';
import { useEditor } from '../../state/stores/jobs';

/** The form as it stands. Unless it `followsCells`, a key in a table draws nothing again. */
export function useFormView(
  form: Form,
  followsCells = false,
): {
  view: FormView;
  messages: Message[];
  /** The one that goes above the keypad. */
  docked: Message | undefined;
} {
  const strings = useStrings();
  const settings = useSettings();
  const editor = useEditor(
    form,
    followsCells ? undefined : isSameOutsideTables,
  );
  const view = viewOf(form, editor, settings);
  const { answers, failure, answered } = view;
  const submitted = editor.solve?.submitted ?? editor.sheet;
  const messages = failure
    ? [failureMessage(form, submitted, failure, settings, strings)]
    : answers
      ? messagesOf(answers, submitted, strings)
      : [];
  const docked = answered
    ? undefined
    : messages.find(({ id, wants }) => id === 'error' || wants);
  return { view, messages, docked };
}
