import { memo, ReactElement, ReactNode, useEffect, useState } from 'react';
import { View } from 'react-native';
import { Kind } from '../../state/math/dimension';
import { LENGTH_UNITS } from '../../state/math/units';
import { PadKey } from '../../state/panels/padKeys';
import { KeyButton } from '../KeyButton';
import { KEYPAD_PADDING, useKeyWidth } from '../Keypad';
import { themed, TOUCH } from '../theme';

export type FormPadKey = PadKey | 'remove' | 'solve';

const ROW_HEIGHT = TOUCH + 2;

const DOUBLE_TAP_MS = 400;

const UNIT_ROWS: Partial<Record<Kind, readonly FormPadKey[]>> = {
  length: LENGTH_UNITS,
  area: LENGTH_UNITS,
  angle: ['dms'],
};

interface Props {
  /** What the field being typed holds. */
  readonly kind: Kind;
  /** Clear takes a reading out of its list. */
  readonly removes: boolean;
  readonly onKey: (key: FormPadKey) => void;
}

/** Unit keys come and go above the digits, so the digits never move. */
export const FormPad = memo((props: Props): ReactElement => {
  const styles = useStyles();
  const width = useKeyWidth();
  const key = (name: FormPadKey): ReactElement => (
    <KeyButton
      key={name}
      name={name}
      testID={
        name === 'solve' ? name : `pad-${name === 'remove' ? 'clear' : name}`
      }
      width={name === '0' || name === 'dms' ? 2 * width : width}
      onRelease={name === 'solve'}
      onKey={props.onKey}
    />
  );
  const row = (names: readonly FormPadKey[]): ReactElement => (
    <View style={styles.row}>{names.map(key)}</View>
  );
  const units = UNIT_ROWS[props.kind];
  return (
    <View testID="pad" style={styles.pad}>
      {units && row(units)}
      {row([props.removes ? 'remove' : 'clear', '7', '8', '9', 'back'])}
      {row(['recall', '4', '5', '6', 'next'])}
      <View style={styles.bottom}>
        <View style={styles.digits}>
          {row(['/', '1', '2', '3'])}
          {row(['neg', '0', '.'])}
        </View>
        <View style={styles.solve}>{key('solve')}</View>
      </View>
    </View>
  );
});

/** Covers the place of Solve for a moment after the keypad goes, so that a double tap hits nothing. */
export function SecondTapGuard(): ReactNode {
  const styles = useStyles();
  const [guarding, setGuarding] = useState(true);
  useEffect(() => {
    const timer = setTimeout(() => setGuarding(false), DOUBLE_TAP_MS);
    return () => clearTimeout(timer);
  }, []);
  return guarding && <View collapsable={false} style={styles.guard} />;
}

const useStyles = themed(theme => ({
  pad: { padding: KEYPAD_PADDING, borderTopWidth: 1, borderColor: theme.line },
  row: { flexDirection: 'row', height: ROW_HEIGHT },
  bottom: { flexDirection: 'row' },
  guard: {
    position: 'absolute',
    right: 0,
    bottom: 0,
    width: '22%',
    height: 2 * ROW_HEIGHT + KEYPAD_PADDING,
  },
  digits: { flex: 4 },
  solve: { flex: 1, flexDirection: 'row' },
}));
