import { ReactElement, useCallback } from 'react';
import { View } from 'react-native';
import { MessageCard } from '../../components/form/MessageCard';
import { PlaceLine } from '../../components/form/PlaceLine';
import { KeyName } from '../../components/keypad/keyLooks';
import { Keypad } from '../../components/keypad/Keypad';
import { formLayout } from '../../components/keypad/layouts';
import { themed } from '../../components/theme';
import { Key } from '../../state/calculator/keys';
import { isEntryKey } from '../../state/entry/entryKeys';
import { PadKey } from '../../state/forms/edit/pad';
import { Message } from '../../state/forms/present/messages';
import { FormView } from '../../state/forms/present/view';
import { pressPadKey, solveForm } from '../../state/stores/forms';
import { PanelId } from '../../state/strings/catalogue';
import { useKeyboard } from '../useKeyboard';

const FROM_KEYBOARD: Partial<Record<Key, KeyName>> = {
  '=': 'solve',
  '+': 'next',
  '-': 'neg',
  div: '/',
  back: 'back',
  clear: 'clear',
};

interface Props {
  readonly panel: PanelId;
  readonly view: FormView;
  readonly message: Message | undefined;
}

/** The keypad, and above it what must be read before typing on, where scrolling can't hide it. */
export function FormDock({ panel, view, message }: Props): ReactElement {
  const styles = useStyles();
  const { form, focus } = view;
  const onKey = useCallback(
    (key: KeyName) =>
      key === 'solve'
        ? solveForm(panel, form)
        : pressPadKey(form, key as PadKey),
    [panel, form],
  );
  useKeyboard(
    useCallback(
      key => {
        const padKey = isEntryKey(key) ? key : FROM_KEYBOARD[key];
        if (padKey) {
          onKey(padKey);
        }
      },
      [onKey],
    ),
    '+',
  );
  return (
    <View style={styles.dock}>
      {message && (
        <View style={styles.message}>
          <MessageCard message={message} />
        </View>
      )}
      {focus?.place.index !== undefined && (
        <PlaceLine view={view} field={focus.field} index={focus.place.index} />
      )}
      <Keypad
        layout={formLayout(focus?.field.measure.kind ?? 'none')}
        prefix="pad"
        onKey={onKey}
      />
    </View>
  );
}

const useStyles = themed(theme => ({
  dock: { gap: 2, paddingTop: 3, borderTopWidth: 1, borderColor: theme.line },
  message: { paddingHorizontal: 6 },
}));
