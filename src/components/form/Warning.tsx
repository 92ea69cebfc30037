import { ReactElement } from 'react';
import { View } from 'react-native';
import { grown } from '../Fitted';
import { Icon } from '../Icon';
import { RADIUS, themed } from '../theme';
import { Words, WordsProps } from '../Words';

interface Props {
  readonly testID: string;
  readonly headline: string;
  readonly advice: string;
  readonly tone?: 'red' | 'amber';
  /** Above the keypad it can't scroll, so its text grows only so far. */
  readonly docked?: boolean;
}

export function Warning({
  testID,
  headline,
  advice,
  tone = 'red',
  docked = false,
}: Props): ReactElement {
  const styles = useStyles();
  const sized = (size: number): WordsProps =>
    docked ? { size: grown(size - 1), allowFontScaling: false } : { size };
  return (
    <View testID={testID} style={[styles.card, styles[tone]]}>
      <Icon name="alert" tone={tone} />
      <View style={styles.words}>
        <Words bold {...sized(16)} tone={tone}>
          {headline}
        </Words>
        <Words {...sized(14)}>{advice}</Words>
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
  },
  red: { borderColor: theme.red, backgroundColor: theme.redWash },
  amber: { borderColor: theme.amber, backgroundColor: theme.amberWash },
  words: { flex: 1 },
}));
