import { memo, ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { Key, SHIFTED } from '../state/calculator/keys';
import { Calculator } from '../state/calculator/reducer';
import { useStrings } from '../state/stores/data';
import { KeyButton } from './KeyButton';
import { faceOf, LIT_LOOK, SHIFTED_LOOK } from './keyLooks';
import { TOUCH, usePageWidth } from './theme';

import { Words } from './Words';

const ROWS: readonly (readonly Key[])[] = [
  ['help', 'store', 'recall', 'clear', 'back'],
  ['fn', 'sq', 'sqrt', '(', ')'],
  ['conv', 'ft', 'in', '/', 'div'],
  ['m', '7', '8', '9', '*'],
  ['cm', '4', '5', '6', '-'],
  ['mm', '1', '2', '3', '+'],
  ['neg', '0', '.', '='],
];

export const KEYPAD_PADDING = 4;

/** The width of one of a keypad's five columns. */
export const useKeyWidth = (): number =>
  Math.floor((usePageWidth() - 2 * KEYPAD_PADDING) / 5);

function Corner(props: {
  readonly name: Key;
  readonly left: number;
}): ReactElement {
  const strings = useStrings();
  return (
    <View aria-hidden style={[styles.corner, { left: props.left }]}>
      <Words bold size={11} tone="amber" allowFontScaling={false}>
        {faceOf(props.name, strings)}
      </Words>
    </View>
  );
}

interface Props extends Pick<Calculator, 'shifted' | 'awaiting'> {
  readonly onKey: (key: Key) => void;
}

export const Keypad = memo(
  ({ shifted, awaiting, onKey }: Props): ReactElement => {
    const width = useKeyWidth();
    const waiting: Partial<Record<Key, boolean>> = {
      fn: shifted,
      conv: awaiting === 'conv',
      help: awaiting === 'help',
    };
    return (
      <View style={styles.keypad}>
        {ROWS.map(row => (
          <View key={row[0]} style={styles.row}>
            {row.map(key => {
              const second = shifted ? SHIFTED[key] : undefined;
              return (
                <KeyButton
                  key={key}
                  name={second ?? key}
                  testID={`key-${second ?? key}`}
                  corner={shifted ? undefined : SHIFTED[key]}
                  look={waiting[key] ? LIT_LOOK : second && SHIFTED_LOOK}
                  lit={waiting[key]}
                  width={key === '=' ? 2 * width : width}
                  onRelease={awaiting === 'help'}
                  onKey={onKey}
                />
              );
            })}
            {!shifted &&
              row.map(
                (key, column) =>
                  SHIFTED[key] && (
                    <Corner
                      key={`${key} corner`}
                      name={SHIFTED[key]}
                      left={column * width}
                    />
                  ),
              )}
          </View>
        ))}
      </View>
    );
  },
);

const styles = StyleSheet.create({
  keypad: {
    flex: 5,
    minHeight: ROWS.length * TOUCH + KEYPAD_PADDING,
    paddingHorizontal: KEYPAD_PADDING,
    paddingBottom: KEYPAD_PADDING,
  },
  corner: {
    position: 'absolute',
    top: 3,
    marginLeft: 7,
    pointerEvents: 'none',
  },
  row: { flex: 1, flexDirection: 'row' },
});
