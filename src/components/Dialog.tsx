import { ReactElement, ReactNode, useEffect, useEffectEvent } from 'react';
import { KeyboardAvoidingView, Modal, ScrollView, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useStrings } from '../state/stores/data';
import { TextButton } from './Button';
import { onCloseRequest } from './platform/closeRequest';
import { MAX_WIDTH, RADIUS, themed } from './theme';
import { Words } from './Words';

interface Props {
  readonly title: string;
  readonly children: ReactNode;
  /** The button beside Cancel. */
  readonly action?: ReactNode;
  /** A dialog with text fields sits at the top, clear of the phone's keyboard. */
  readonly typing?: boolean;
  readonly onCancel: () => void;
}

export function Dialog(props: Props): ReactElement {
  const styles = useStyles();
  const { common } = useStrings();
  const { top, bottom } = useSafeAreaInsets();
  const cancel = useEffectEvent(props.onCancel);
  useEffect(() => onCloseRequest(() => cancel()), []);
  return (
    <Modal
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      aria-label={props.title}
      onRequestClose={props.onCancel}
    >
      <KeyboardAvoidingView behavior="padding" style={styles.scrim}>
        <ScrollView
          keyboardShouldPersistTaps="handled"
          style={{ marginTop: top, marginBottom: bottom }}
          contentContainerStyle={[
            styles.around,
            !props.typing && styles.middle,
          ]}
        >
          <View style={styles.card}>
            <Words role="heading" bold size={19}>
              {props.title}
            </Words>
            {props.children}
            <View style={styles.buttons}>
              <TextButton
                testID="cancel"
                label={common.cancel}
                onPress={props.onCancel}
              />
              {props.action}
            </View>
          </View>
        </ScrollView>
      </KeyboardAvoidingView>
    </Modal>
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
    props.onConfirm();
    props.onClose();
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
  around: { flexGrow: 1, alignItems: 'center', padding: 14 },
  middle: { justifyContent: 'center' },
  card: {
    width: '100%',
    maxWidth: MAX_WIDTH - 60,
    gap: 10,
    padding: 16,
    paddingBottom: 12,
    borderRadius: RADIUS + 4,
    backgroundColor: theme.surface,
  },
  buttons: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'flex-end',
    gap: 8,
  },
}));
