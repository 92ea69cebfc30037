import { useFocusEffect } from '@react-navigation/native';
import { useCallback } from 'react';
import { listenToKeyboard } from '../components/platform/keyboard';
import { Key } from '../state/calculator/keys';
import { notify } from '../state/stores/notices';

/** Takes a computer keyboard's keys while the screen is in front. */
export function useKeyboard(onKey: (key: Key) => void): void {
  useFocusEffect(
    useCallback(
      () =>
        listenToKeyboard(key => (key === ',' ? notify('noComma') : onKey(key))),
      [onKey],
    ),
  );
}
