import { MaterialDesignIcons } from '@react-native-vector-icons/material-design-icons/static';
import { ReactElement } from 'react';
import type glyphs from '../../assets/icons.json';
import { Tone, useTheme } from './theme';

/** The browser's icon font holds only these. Add a name there, and run `npm run assets`. */
export type IconName = keyof typeof glyphs;

interface Props {
  readonly name: IconName;
  readonly tone?: Tone;
  readonly size?: number;
}

export function Icon({ name, tone = 'ink', size = 24 }: Props): ReactElement {
  const color = useTheme()[tone];
  return (
    <MaterialDesignIcons aria-hidden name={name} size={size} color={color} />
  );
}
