import { memo, ReactElement, ReactNode, useEffect, useMemo } from 'react';
import { StyleSheet, View } from 'react-native';
import { TextButton } from '../../components/Button';
import { Action, ButtonRow } from '../../components/ButtonRow';
import { Dialog } from '../../components/dialogs/Dialog';
import { FormBody } from '../../components/form/FormBody';
import {
  RevealingScroll,
  useScrollToTop,
} from '../../components/form/RevealingScroll';
import { Sketch } from '../../components/form/Sketch';
import { Working } from '../../components/form/Working';
import { GUTTER, usePageHeight, usePageWidth } from '../../components/theme';
import { useAnnouncement } from '../../components/useAnnouncement';
import { Choices } from '../../state/forms/define/choice';
import { Form } from '../../state/forms/define/form';
import { focusOn, reselect } from '../../state/forms/edit/editor';
import {
  failureMessage,
  inSpeech,
  Message,
  messagesOf,
} from '../../state/forms/present/messages';
import { FormView, viewOf } from '../../state/forms/present/view';
import { workingOf } from '../../state/forms/present/working';
import { fieldSketch } from '../../state/forms/sketch/sketches';
import { useSettings, useStrings } from '../../state/stores/data';
import { clearForm } from '../../state/stores/forms';
import { edit, useEditor } from '../../state/stores/jobs';
import { PanelId } from '../../state/strings/catalogue';
import { closeDialog, showDialog } from '../DialogScreen';
import { Notices } from '../Page';
import { formActions } from './formActions';
import { FormDock } from './FormDock';

/** The height of the header, the tabs, the keypad and two fields. The small sketch has what is left. */
const WITHOUT_SKETCH = 450;
const MESSAGE_HEIGHT = 80;

const FieldSketch = memo(
  (props: {
    readonly form: Form;
    readonly choices: Choices;
    readonly id: string;
    readonly height: number;
  }): ReactElement | null => {
    const sketch = fieldSketch(
      props.form,
      props.choices,
      props.id,
      usePageWidth() - 2 * GUTTER,
      props.height,
      useStrings(),
    );
    return (
      sketch && (
        <View style={styles.sketch}>
          <Sketch sketch={sketch} />
        </View>
      )
    );
  },
);

interface Props {
  readonly panel: PanelId;
  readonly form: Form;
  /** About the job as a whole, above the form. */
  readonly warning?: ReactNode;
  /** What follows once it is solved, in place of Change inputs. */
  readonly next?: Action;
  /** Beside Clear form. */
  readonly restart?: Action;
}

function useFormView(form: Form): {
  view: FormView;
  messages: Message[];
  docked: Message | undefined;
} {
  const strings = useStrings();
  const settings = useSettings();
  const editor = useEditor(form);
  const view = viewOf(form, editor, settings);
  const { answers, failure, answered } = view;
  const messages = failure
    ? [failureMessage(form, editor.sheet, failure, settings, strings)]
    : answers
      ? messagesOf(answers, editor, strings)
      : [];
  const docked = answered
    ? undefined
    : messages.find(({ id }) => id === 'error' || id === 'needsMore');
  return { view, messages, docked };
}

function LiveSketch({ form }: Pick<Props, 'form'>): ReactNode {
  const { view, docked } = useFormView(form);
  const height = Math.min(
    96,
    usePageHeight() - WITHOUT_SKETCH - (docked ? MESSAGE_HEIGHT : 0),
  );
  return (
    !view.answered &&
    height >= 44 && (
      <FieldSketch
        form={form}
        choices={view.variant.choices}
        id={view.focus?.field.id ?? ''}
        height={height}
      />
    )
  );
}

function LiveBody({ form }: Pick<Props, 'form'>): ReactElement {
  const strings = useStrings();
  const { view, messages, docked } = useFormView(form);
  const actions = useMemo(() => formActions(form, strings), [form, strings]);
  useAnnouncement(inSpeech(messages, view.answers, strings), view.editor.solve);
  useScrollToTop(view.answered && view.editor.solve);
  return (
    <FormBody
      view={view}
      actions={actions}
      messages={messages.filter(message => message !== docked)}
    />
  );
}

function LiveFoot({ panel, form, next }: Props): ReactElement {
  const strings = useStrings();
  const { view, docked } = useFormView(form);
  const { answers, answered } = view;
  if (!answered || !answers) {
    return <FormDock panel={panel} view={view} message={docked} />;
  }
  const working = {
    testID: 'working',
    label: strings.form.working,
    onPress: () =>
      showDialog(
        <Dialog informs title={strings.form.working} onCancel={closeDialog}>
          <Working lines={workingOf(answers, strings)} />
        </Dialog>,
      ),
  };
  const changeInputs = {
    testID: 'change-inputs',
    label: strings.form.changeInputs,
    onPress: () => edit(form, current => focusOn(current, 'start')),
  };
  return <ButtonRow actions={[working, next ?? changeInputs]} />;
}

/** One tab of a panel: the form above its keypad, or its answers above what to do next. A key redraws only the live parts. */
export function FormPane(props: Props): ReactElement {
  const { form, warning, restart } = props;
  // Coming back to a form, a digit starts a new number and never joins an old one.
  useEffect(
    () => () => edit(form, left => (left.selected ? left : reselect(left))),
    [form],
  );
  return (
    <>
      {form.layout.every(({ type }) => type !== 'fold') && (
        <LiveSketch form={form} />
      )}
      <RevealingScroll>
        {warning}
        <LiveBody form={form} />
        <View style={styles.clear}>
          <TextButton
            testID="clear-form"
            washed
            label={useStrings().form.clearForm}
            onPress={() => clearForm(form)}
          />
          {restart && <TextButton {...restart} washed />}
        </View>
      </RevealingScroll>
      <Notices />
      <LiveFoot {...props} />
    </>
  );
}

const styles = StyleSheet.create({
  sketch: { paddingHorizontal: GUTTER, paddingTop: 4 },
  clear: { flexDirection: 'row', flexWrap: 'wrap', gap: 6, paddingTop: 4 },
});
