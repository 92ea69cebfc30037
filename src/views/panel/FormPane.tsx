import { memo, ReactElement, ReactNode, useEffect, useMemo } from 'react';
import { StyleSheet, View } from 'react-native';
import { TextButton } from '../../components/Button';
import { Action, ButtonRow } from '../../components/ButtonRow';
import { Dialog } from '../../components/dialogs/Dialog';
import { FormBody } from '../../components/form/FormBody';
import { RevealingScroll } from '../../components/form/RevealingScroll';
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
  messagesOf,
} from '../../state/forms/present/messages';
import { viewOf } from '../../state/forms/present/view';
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

/** One tab of a panel: the form above its keypad, or its answers above what to do next. */
export function FormPane({
  panel,
  form,
  warning,
  next,
  restart,
}: Props): ReactElement {
  const strings = useStrings();
  const settings = useSettings();
  const editor = useEditor(form);
  const view = viewOf(form, editor, settings);
  const { answers, failure, answered, focus, variant } = view;
  const actions = useMemo(() => formActions(form, strings), [form, strings]);
  // Coming back to a form, a digit starts a new number and never joins an old one.
  useEffect(
    () => () => edit(form, left => (left.selected ? left : reselect(left))),
    [form],
  );

  const messages = failure
    ? [failureMessage(form, editor.sheet, failure, settings, strings)]
    : answers
      ? messagesOf(answers, editor, strings)
      : [];
  const docked = answered
    ? undefined
    : messages.find(({ id }) => id === 'error' || id === 'needsMore');
  useAnnouncement(inSpeech(messages, answers, strings), editor.solve);

  const sketchHeight = Math.min(
    96,
    usePageHeight() - WITHOUT_SKETCH - (docked ? MESSAGE_HEIGHT : 0),
  );
  const isPlain = form.layout.every(({ type }) => type !== 'fold');
  const showWorking = (): void =>
    showDialog(
      <Dialog informs title={strings.form.working} onCancel={closeDialog}>
        <Working lines={answers ? workingOf(answers, strings) : []} />
      </Dialog>,
    );
  const changeInputs = {
    testID: 'change-inputs',
    label: strings.form.changeInputs,
    onPress: () => edit(form, current => focusOn(current, 'start')),
  };
  return (
    <>
      {isPlain && !answered && sketchHeight >= 44 && (
        <FieldSketch
          form={form}
          choices={variant.choices}
          id={focus?.field.id ?? ''}
          height={sketchHeight}
        />
      )}
      <RevealingScroll toTop={answered && editor.solve}>
        {warning}
        <FormBody
          view={view}
          actions={actions}
          messages={messages.filter(message => message !== docked)}
        />
        <ClearButtons form={form} restart={restart} />
      </RevealingScroll>
      <Notices />
      {answered ? (
        <ButtonRow
          actions={[
            {
              testID: 'working',
              label: strings.form.working,
              onPress: showWorking,
            },
            next ?? changeInputs,
          ]}
        />
      ) : (
        <FormDock panel={panel} view={view} message={docked} />
      )}
    </>
  );
}

const ClearButtons = memo(
  ({ form, restart }: Pick<Props, 'form' | 'restart'>): ReactElement => (
    <View style={styles.clear}>
      <TextButton
        testID="clear-form"
        washed
        label={useStrings().form.clearForm}
        onPress={() => clearForm(form)}
      />
      {restart && <TextButton {...restart} washed />}
    </View>
  ),
);

const styles = StyleSheet.create({
  sketch: { paddingHorizontal: GUTTER, paddingTop: 4 },
  clear: { flexDirection: 'row', flexWrap: 'wrap', gap: 6, paddingTop: 4 },
});
