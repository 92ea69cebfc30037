import { memo, ReactElement } from 'react';
import {
  GestureResponderEvent,
  Pressable,
  StyleSheet,
  View,
  ViewStyle,
} from 'react-native';
import { useStrings } from '../../state/stores/data';
import { labelFor, PRESSED } from '../Button';
import { Fitted, grown } from '../Fitted';
import { Icon } from '../Icon';
import { FLAT, RADIUS, useTheme } from '../theme';
import { faceOf, KeyLook, KeyName, spokenName } from './keyLooks';

/** Half the gap between keys. It is part of the key, so no tap falls between two. */
const MARGIN = 2;
/** A face this size already fills its key, and does not grow with the system's text. */
const LARGE = 20;

interface Props {
  readonly name: KeyName;
  readonly testID: string;
  readonly onPress: (name: KeyName, event: GestureResponderEvent) => void;
  readonly frame: ViewStyle;
  /** In dp. */
  readonly width: number;
  /** Its second function, which the keypad prints over it. */
  readonly corner?: KeyName;
  readonly look: KeyLook;
  readonly lit?: boolean;
}

export const KeyButton = memo(
  ({ name, width, corner, look, ...props }: Props): ReactElement => {
    const strings = useStrings();
    const theme = useTheme();
    const face = faceOf(name, strings);
    return (
      <Pressable
        role="button"
        testID={props.testID}
        aria-label={labelFor(
          spokenName(name, strings),
          /[a-z³]/i.test(face) && name !== 'back' ? face : undefined,
        )}
        accessibilityHint={corner && `Fn: ${spokenName(corner, strings)}`}
        aria-expanded={props.lit}
        android_disableSound
        onPress={event => props.onPress(name, event)}
        style={({ pressed }) => [styles.key, props.frame, pressed && PRESSED]}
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
      </Pressable>
    );
  },
);

const styles = StyleSheet.create({
  // Square, because a browser finds nothing under a rounded corner.
  key: { ...FLAT, position: 'absolute', padding: MARGIN },
  face: {
    ...FLAT,
    flex: 1,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: RADIUS,
    pointerEvents: 'none',
  },
  underCorner: { marginTop: 6 },
});
