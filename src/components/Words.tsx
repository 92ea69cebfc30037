import { memo, ReactElement } from 'react';
import { Text, TextProps } from 'react-native';
import { scalable } from './platform/textScale';
import { declared, FONTS, Tone, useTheme } from './theme';

export interface WordsProps extends TextProps {
  readonly size?: number;
  readonly tone?: Tone;
  readonly bold?: boolean;
}

export const lineHeightOf = (size: number): number => Math.ceil(size * 1.25);

/** Text that wraps, and grows with the system's text size. */
export const Words = memo(
  ({
    size = 15,
    tone = 'ink',
    bold = false,
    style,
    ...rest
  }: WordsProps): ReactElement => {
    const fontSize = rest.allowFontScaling === false ? size : scalable(size);
    const look = declared({
      position: 'static',
      color: useTheme()[tone],
      fontFamily: bold ? FONTS.bold : FONTS.regular,
      fontSize,
      lineHeight: lineHeightOf(fontSize),
    });
    return <Text {...rest} style={[look, style]} />;
  },
);
