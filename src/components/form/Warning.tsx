import { ReactElement } from 'react';
import { View } from 'react-native';
import { Icon } from '../Icon';
import { RADIUS, themed } from '../theme';
import { Words } from '../Words';

interface Props {
  readonly testID: string;
  readonly headline: string;
  readonly advice: string;
}

export function Warning({ testID, headline, advice }: Props): ReactElement {
  const styles = useStyles();
  return (
    <View testID={testID} style={styles.card}>
      <Icon name="alert" tone="red" />
      <View style={styles.words}>
        <Words bold size={16} tone="red">
          {headline}
        </Words>
        <Words size={14}>{advice}</Words>
      </View>
    </View>
  );
}

const useStyles = themed(theme => ({
  card: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 10,
    paddingHorizontal: 10,
    paddingVertical: 7,
    borderWidth: 2,
    borderRadius: RADIUS,
    borderColor: theme.red,
    backgroundColor: theme.redWash,
  },
  words: { flex: 1 },
}));
