import { ReactElement, ReactNode, useRef } from 'react';
import { Pressable, PressableProps, StyleProp, ViewStyle } from 'react-native';
import { Icon, IconName } from './Icon';
import { acceptPress, timeOf } from './secondTap';
import { RADIUS, themed, Tone, TOUCH } from './theme';
import { Words } from './Words';

export interface TappableProps extends Omit<PressableProps, 'style'> {
  /** What a screen reader says. */
  readonly label: string;
  /** What is printed on it, if the label says it another way. Voice control goes by this. */
  readonly printed?: string;
  readonly style?: StyleProp<ViewStyle>;
  /** For one that may have nothing of its own to fade. */
  readonly pressedStyle?: ViewStyle;
  readonly children: ReactNode;
}

export const labelFor = (label: string, printed?: string): string =>
  printed && printed !== label ? `${label} (${printed})` : label;

export const PRESSED = { opacity: 0.55 };

/** The handlers for a press that takes no second tap. */
export function useSingleTap(
  onPress: PressableProps['onPress'],
): Pick<PressableProps, 'onTouchStart' | 'onPress'> {
  const landedAt = useRef<number>(null);
  return {
    onTouchStart(event) {
      landedAt.current = timeOf(event);
    },
    onPress(event) {
      const counts = acceptPress(event, landedAt.current, false);
      landedAt.current = null;
      if (counts) {
        onPress?.(event);
      }
    },
  };
}

/** Every control but a key is one of these: it has a label, a pressed look and room for a glove, and takes no second tap. */
export function Tappable({
  label,
  printed,
  style,
  pressedStyle,
  onPress,
  ...rest
}: TappableProps): ReactElement {
  const styles = useStyles();
  return (
    <Pressable
      role="button"
      aria-label={labelFor(label, printed)}
      android_disableSound
      {...rest}
      {...useSingleTap(onPress)}
      style={({ pressed }) => [
        styles.base,
        style,
        pressed && [PRESSED, pressedStyle],
      ]}
    />
  );
}

interface ButtonProps extends Omit<TappableProps, 'children'> {
  readonly tone?: Tone;
}

export function IconButton({
  icon,
  tone = 'blue',
  style,
  ...rest
}: ButtonProps & { readonly icon: IconName }): ReactElement {
  return (
    <Tappable {...rest} style={[useStyles().centred, style]}>
      <Icon name={icon} tone={tone} />
    </Tappable>
  );
}

export function TextButton({
  filled = false,
  washed = false,
  tone = 'blue',
  style,
  ...rest
}: ButtonProps & {
  readonly filled?: boolean;
  readonly washed?: boolean;
}): ReactElement {
  const styles = useStyles();
  return (
    <Tappable
      {...rest}
      style={[
        styles.centred,
        styles.padded,
        washed && styles.washed,
        filled && styles.filled,
        style,
      ]}
    >
      <Words
        bold
        size={16}
        tone={filled ? 'onBlue' : tone}
        style={styles.words}
      >
        {rest.label}
      </Words>
    </Tappable>
  );
}

const useStyles = themed(theme => ({
  base: { minWidth: TOUCH, minHeight: TOUCH },
  centred: {
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: RADIUS,
  },
  padded: { maxWidth: '100%', paddingHorizontal: 16, paddingVertical: 6 },
  washed: { backgroundColor: theme.blueWash },
  filled: { backgroundColor: theme.blue },
  words: { textAlign: 'center' },
}));
