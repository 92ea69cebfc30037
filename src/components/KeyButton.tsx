import { memo, ReactElement, useRef } from 'react';
import { GestureResponderEvent, StyleSheet, View } from 'react-native';
import { useKeyClick, useStrings } from '../state/stores/data';
import { Tappable } from './Button';
import { Fitted, grown } from './Fitted';
import { Icon } from './Icon';
import { faceOf, KeyLook, KeyName, lookOf, spokenName } from './keyLooks';
import { playKeyClick } from './platform/keyClick';
import { RADIUS, useTheme } from './theme';

/** A press this soon after a touch is that same touch. */
const SAME_TOUCH_MS = 500;
/** Half the gap between keys. It is part of the key, so no tap falls between two. */
const MARGIN = 2;

/** A face this size already fills its key, and does not grow with the system's text. */
const LARGE = 20;

interface Props<Name> {
  readonly name: Name;
  readonly testID: string;
  readonly onKey: (name: Name) => void;
  /** In dp. */
  readonly width: number;
  /** Its second function, which the keypad prints over it. */
  readonly corner?: KeyName;
  readonly look?: KeyLook;
  readonly lit?: boolean;
  /** For a key that changes the screen, which must not happen under the finger. */
  readonly onRelease?: boolean;
}

/**
 * A key acts as the finger lands. A press needs the finger to lift in place
 * with no other finger down, and so would drop fast or sliding taps.
 */
function Key<Name extends KeyName>(props: Props<Name>): ReactElement {
  const { name, width, corner, look = lookOf(name) } = props;
  const strings = useStrings();
  const face = faceOf(name, strings);
  const theme = useTheme();
  const clicks = useKeyClick();
  const liftedAt = useRef(-Infinity);

  function act(): void {
    if (clicks) {
      playKeyClick();
    }
    props.onKey(name);
  }

  function land(): void {
    liftedAt.current = props.onRelease ? -Infinity : Infinity;
    if (!props.onRelease) {
      act();
    }
  }

  function lift(event: GestureResponderEvent): void {
    // A browser would follow with a click, which a wide finger can send to the next key.
    if (liftedAt.current === Infinity && event.cancelable) {
      event.preventDefault();
    }
    liftedAt.current = Math.min(liftedAt.current, event.timeStamp);
  }

  // A mouse, a keyboard or a screen reader presses with no touch.
  function press({ timeStamp }: GestureResponderEvent): void {
    if (!(timeStamp - liftedAt.current < SAME_TOUCH_MS)) {
      act();
    }
  }

  return (
    <Tappable
      testID={props.testID}
      label={spokenName(name, strings)}
      printed={/[a-z³]/i.test(face) && name !== 'back' ? face : undefined}
      accessibilityHint={corner && `Fn: ${spokenName(corner, strings)}`}
      aria-expanded={props.lit}
      android_disableSound={!clicks}
      onTouchStart={land}
      onTouchEnd={lift}
      onTouchCancel={lift}
      onPress={press}
      style={[styles.key, { width }]}
    >
      <View style={[styles.face, { backgroundColor: theme[look.fill] }]}>
        {name === 'back' ? (
          <Icon name="backspace-outline" />
        ) : (
          <Fitted
            size={look.size >= LARGE ? look.size / grown(1) : look.size}
            width={width - 4 * MARGIN}
            tone={look.ink}
            bold={look.bold}
            style={corner && styles.underCorner}
          >
            {face}
          </Fitted>
        )}
      </View>
    </Tappable>
  );
}

export const KeyButton = memo(Key) as typeof Key;

const styles = StyleSheet.create({
  // Square, because a browser finds nothing under a rounded corner.
  key: { flexGrow: 1, padding: MARGIN },
  face: {
    flex: 1,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: RADIUS,
  },
  underCorner: { marginTop: 6 },
});
