import { ReactElement } from 'react';
import { View, ViewProps } from 'react-native';
import { RADIUS, themed } from './theme';

export function Card({ style, ...rest }: ViewProps): ReactElement {
  return <View {...rest} style={[useStyles().card, style]} />;
}

export const CARD_PADDING = 12;

const useStyles = themed(theme => ({
  card: {
    paddingHorizontal: CARD_PADDING,
    borderRadius: RADIUS,
    backgroundColor: theme.surface,
  },
}));
