import { useFocusEffect } from '@react-navigation/native';
import { useCallback } from 'react';
import { listenToKeyboard } from '../components/platform/keyboard';
import { Key } from '../state/calculator/keys';
import { notify } from '../state/stores/notices';

/** Takes a computer keyboard's keys while the screen is in front. Tab straight after typing is `tabKey`. */
export function useKeyboard(onKey: (key: Key) => void, tabKey?: Key): void {
  useFocusEffect(
    useCallback(
      () =>
        listenToKeyboard(
          key => (key === ',' ? notify('noComma') : onKey(key)),
          tabKey,
        ),
      [onKey, tabKey],
    ),
  );
}
