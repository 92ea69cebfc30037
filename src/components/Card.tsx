import { ReactElement } from 'react';
import { View, ViewProps } from 'react-native';
import { GUTTER, RADIUS, themed, usePageWidth } from './theme';

export function Card({ style, ...rest }: ViewProps): ReactElement {
  return <View {...rest} style={[useStyles().card, style]} />;
}

export const CARD_PADDING = 12;

/** The room inside a card that is as wide as the page. */
export const useCardWidth = (): number =>
  usePageWidth() - 2 * (GUTTER + CARD_PADDING);

const useStyles = themed(theme => ({
  card: {
    paddingHorizontal: CARD_PADDING,
    borderRadius: RADIUS,
    backgroundColor: theme.surface,
  },
}));
