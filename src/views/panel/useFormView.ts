import { Form } from '../../state/forms/define/form';
import {
  failureMessage,
  Message,
  messagesOf,
} from '../../state/forms/present/messages';
import { differOnlyInTyping } from '../../state/forms/present/redraw';
import { FormView, viewOf } from '../../state/forms/present/view';
import { useSettings, useStrings } from '../../state/stores/data';
import { useEditor } from '../../state/stores/jobs';

/** The form as it stands. A digit draws nothing again: the place in hand follows the keys by itself. */
export function useFormView(form: Form): {
  view: FormView;
  messages: Message[];
  /** The one that goes above the keypad. */
  docked: Message | undefined;
} {
  const strings = useStrings();
  const settings = useSettings();
  const editor = useEditor(form, differOnlyInTyping);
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
