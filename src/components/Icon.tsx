import { memo, ReactElement } from 'react';
import { Glyph, GlyphProps } from './platform/Glyph';
import { Tone, useTheme } from './theme';

export type IconName = GlyphProps['name'];

interface Props {
  readonly name: IconName;
  readonly tone?: Tone;
  readonly size?: number;
}

export const Icon = memo(
  ({ name, tone = 'ink', size = 24 }: Props): ReactElement => {
    return <Glyph name={name} size={size} color={useTheme()[tone]} />;
  },
);
