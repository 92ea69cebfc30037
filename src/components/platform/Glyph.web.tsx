import { ReactElement } from 'react';
import { StyleSheet, Text } from 'react-native';
import glyphs from '../../../assets/icons.json';
import type { GlyphProps } from './Glyph';

/** The library's own component would bring 7,000 icon names, and all of react-native-web, into the page. */
export const Glyph = ({ name, size, color }: GlyphProps): ReactElement => (
  <Text aria-hidden style={[styles.glyph, { color, fontSize: size }]}>
    {String.fromCodePoint(glyphs[name])}
  </Text>
);

const styles = StyleSheet.create({
  glyph: { fontFamily: 'MaterialDesignIcons' },
});
