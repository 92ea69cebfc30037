import { MaterialDesignIcons } from '@react-native-vector-icons/material-design-icons/static';
import { ReactElement } from 'react';
import type glyphs from '../../../assets/icons.json';

export interface GlyphProps {
  /** The browser's icon font holds only these. Add a name there, and run `npm run assets`. */
  readonly name: keyof typeof glyphs;
  readonly size: number;
  readonly color: string;
}

export const Glyph = (props: GlyphProps): ReactElement => (
  <MaterialDesignIcons aria-hidden {...props} />
);
