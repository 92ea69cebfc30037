import { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';
import { Tappable, TappableProps } from '../Button';
import { themed } from '../theme';

interface Props extends TappableProps {
  /** Buttons at the end of the row. */
  readonly trailing?: ReactNode;
}

export function ListRow({ trailing, ...rest }: Props): ReactElement {
  const styles = useStyles();
  return (
    <View style={styles.row}>
      <Tappable {...rest} style={[styles.main, rest.style]} />
      {trailing}
    </View>
  );
}

const useStyles = themed(theme => ({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    borderBottomWidth: 1,
    borderColor: theme.line,
    backgroundColor: theme.surface,
  },
  main: {
    flex: 1,
    justifyContent: 'center',
    gap: 1,
    paddingLeft: 14,
    paddingVertical: 7,
  },
}));
