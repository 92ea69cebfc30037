import { ReactElement, ReactNode, useCallback } from 'react';
import { View } from 'react-native';
import { MessageCard } from '../../components/form/MessageCard';
import { Revert } from '../../components/keypad/fingers';
import { KeyName } from '../../components/keypad/keyLooks';
import { Keypad } from '../../components/keypad/Keypad';
import { Layout } from '../../components/keypad/layouts';
import { themed } from '../../components/theme';
import { Key } from '../../state/calculator/keys';
import { isEntryKey } from '../../state/entry/entryKeys';
import { Message } from '../../state/forms/present/messages';
import { useKeyboard } from '../useKeyboard';

const FROM_KEYBOARD: Partial<Record<Key, KeyName>> = {
  '=': 'solve',
  '+': 'next',
  '*': 'next',
  '-': 'neg',
  div: '/',
  back: 'back',
  clear: 'clear',
};

interface Props {
  readonly layout: Layout;
  readonly message?: Message;
  /** Must stay the same function, or every key is drawn again. */
  readonly onKey: (key: KeyName) => Revert;
  readonly children?: ReactNode;
}

/** The keypad, and above it what must be read before typing on, where scrolling can't hide it. */
export function FormDock({
  layout,
  message,
  onKey,
  children,
}: Props): ReactElement {
  const styles = useStyles();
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
      {children}
      <Keypad layout={layout} prefix="pad" onKey={onKey} />
    </View>
  );
}

const useStyles = themed(theme => ({
  dock: { gap: 2, paddingTop: 3, borderTopWidth: 1, borderColor: theme.line },
  message: { paddingHorizontal: 6 },
}));
