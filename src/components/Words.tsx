import { memo, ReactElement } from 'react';
import { Text, TextProps } from 'react-native';
import { scalable } from './platform/textScale';
import { FONTS, Tone, useTheme } from './theme';

export interface WordsProps extends TextProps {
  readonly size?: number;
  readonly tone?: Tone;
  readonly bold?: boolean;
}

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
    const look = {
      color: useTheme()[tone],
      fontFamily: bold ? FONTS.bold : FONTS.regular,
      fontSize,
      lineHeight: Math.ceil(fontSize * 1.25),
    };
    return <Text {...rest} style={[look, style]} />;
  },
);
