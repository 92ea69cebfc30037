import {
  ReactElement,
  ReactNode,
  use,
  useImperativeHandle,
  useState,
} from 'react';
import { KeyboardAvoidingView, ScrollView, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useStrings } from '../../state/stores/data';
import { TextButton } from '../Button';
import { Overlay } from '../platform/Overlay';
import { MAX_WIDTH, RADIUS, themed, usePageWidth } from '../theme';
import { useAnnouncement } from '../useAnnouncement';
import { Words } from '../Words';
import { BackContext, OnBack } from './BackContext';

interface Props {
  readonly title: string;
  readonly children: ReactNode;
  /** The button beside Cancel. */
  readonly action?: ReactNode;
  /** A dialog with text fields sits at the top, clear of the phone's keyboard. */
  readonly typing?: boolean;
  /** With nothing to decide, Cancel reads Close. */
  readonly informs?: boolean;
  /** It holds typed text that is not saved, so Back and Esc ask first. */
  readonly isEdited?: boolean;
  readonly onCancel: () => void;
}

const MARGIN = 14;
const PADDING = 16;
const WIDEST = MAX_WIDTH - 60;

/** The room inside a dialog. */
export const useDialogWidth = (): number =>
  Math.min(usePageWidth() - 2 * MARGIN, WIDEST) - 2 * PADDING;

export function Dialog(props: Props): ReactElement {
  const styles = useStyles();
  const { common } = useStrings();
  const { top, bottom } = useSafeAreaInsets();
  const [triedToLeave, setTriedToLeave] = useState(false);
  const ask = props.isEdited ? () => setTriedToLeave(true) : null;
  const question = ask && triedToLeave ? common.saveTyped : '';
  useImperativeHandle<OnBack, OnBack>(use(BackContext), () => ask);
  useAnnouncement(question, null);
  return (
    <Overlay label={props.title} onEscape={ask ?? props.onCancel}>
      <KeyboardAvoidingView behavior="padding" style={styles.scrim}>
        <View
          style={[
            styles.around,
            !props.typing && styles.middle,
            { marginTop: top, marginBottom: bottom },
          ]}
        >
          <View style={styles.card}>
            <ScrollView
              keyboardShouldPersistTaps="handled"
              tabIndex={props.informs ? 0 : undefined}
              style={styles.scroll}
              contentContainerStyle={styles.body}
            >
              <Words role="heading" bold size={19}>
                {props.title}
              </Words>
              {props.children}
            </ScrollView>
            {question !== '' && (
              <Words
                testID="save-typed"
                bold
                tone="amber"
                style={styles.question}
              >
                {question}
              </Words>
            )}
            <View style={styles.buttons}>
              <TextButton
                testID="cancel"
                label={
                  question
                    ? common.discard
                    : props.informs
                      ? common.close
                      : common.cancel
                }
                onPress={props.onCancel}
              />
              {props.action}
            </View>
          </View>
        </View>
      </KeyboardAvoidingView>
    </Overlay>
  );
}

interface ConfirmProps {
  readonly question: string;
  readonly warning: string;
  readonly verb: string;
  readonly onConfirm: () => void;
  readonly onClose: () => void;
}

export function ConfirmDialog(props: ConfirmProps): ReactElement {
  const confirm = (): void => {
    props.onClose();
    props.onConfirm();
  };
  return (
    <Dialog
      title={props.question}
      onCancel={props.onClose}
      action={
        <TextButton
          testID="confirm"
          tone="red"
          label={props.verb}
          onPress={confirm}
        />
      }
    >
      <Words tone="muted">{props.warning}</Words>
    </Dialog>
  );
}

const useStyles = themed(theme => ({
  scrim: { flex: 1, backgroundColor: theme.scrim },
  around: { flex: 1, alignItems: 'center', padding: MARGIN },
  middle: { justifyContent: 'center' },
  card: {
    width: '100%',
    maxWidth: WIDEST,
    flexShrink: 1,
    borderRadius: RADIUS + 4,
    backgroundColor: theme.surface,
  },
  scroll: { flexGrow: 0 },
  body: { gap: 10, padding: PADDING, paddingBottom: 4 },
  question: { paddingHorizontal: PADDING, paddingTop: 6 },
  buttons: {
    paddingHorizontal: 12,
    paddingTop: 4,
    paddingBottom: 10,
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'flex-end',
    gap: 8,
  },
}));
