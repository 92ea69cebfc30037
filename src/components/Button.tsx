import { ReactElement, ReactNode } from 'react';
import { Pressable, PressableProps, StyleProp, ViewStyle } from 'react-native';
import { Icon, IconName } from './Icon';
import { RADIUS, themed, Tone, TOUCH } from './theme';
import { Words } from './Words';

export interface TappableProps extends Omit<PressableProps, 'style'> {
  /** What a screen reader says. */
  readonly label: string;
  /** What is printed on it, if the label says it another way. Voice control goes by this. */
  readonly printed?: string;
  readonly style?: StyleProp<ViewStyle>;
  readonly children: ReactNode;
}

/** Every control is one of these, so each has a label, a pressed look and room for a glove. */
export function Tappable({
  label,
  printed,
  style,
  ...rest
}: TappableProps): ReactElement {
  const styles = useStyles();
  return (
    <Pressable
      role="button"
      aria-label={
        printed && printed !== label ? `${label} (${printed})` : label
      }
      android_disableSound
      {...rest}
      style={({ pressed }) => [styles.base, style, pressed && styles.pressed]}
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
  tone = 'blue',
  style,
  ...rest
}: ButtonProps & { readonly filled?: boolean }): ReactElement {
  const styles = useStyles();
  return (
    <Tappable
      {...rest}
      style={[styles.centred, styles.padded, filled && styles.filled, style]}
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
  pressed: { opacity: 0.55 },
  centred: {
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: RADIUS,
  },
  padded: { paddingHorizontal: 16, paddingVertical: 6 },
  filled: { backgroundColor: theme.blue },
  words: { textAlign: 'center' },
}));
