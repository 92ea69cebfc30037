import { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';
import { Message } from '../../state/forms/present/messages';
import { grown } from '../Fitted';
import { Icon } from '../Icon';
import { RADIUS, themed, useTheme } from '../theme';
import { Words } from '../Words';

const LOOKS = {
  red: { ink: 'red', fill: 'redWash', icon: 'alert' },
  amber: { ink: 'amber', fill: 'amberWash', icon: 'alert' },
  good: { ink: 'blue', fill: 'surface', icon: 'check-circle' },
} as const;

interface Props {
  readonly message: Message;
  /** At the end of the headline. */
  readonly trailing?: ReactNode;
  /** How full its bar is, from 0 to 1. */
  readonly share?: number;
}

/** It may stand above the keypad, where it can't scroll, so its text grows only so far. */
export function MessageCard({
  message: { id, tone, headline, advice },
  trailing,
  share,
}: Props): ReactElement {
  const styles = useStyles();
  const theme = useTheme();
  const { ink, fill, icon } = LOOKS[tone];
  return (
    <View
      testID={id === 'error' ? id : `note-${id}`}
      style={[
        styles.card,
        { backgroundColor: theme[fill] },
        Boolean(trailing) && styles.tight,
      ]}
    >
      <View style={styles.head}>
        <Icon name={icon} size={20} tone={ink} />
        <Words
          bold
          size={grown(15)}
          allowFontScaling={false}
          tone={tone === 'good' ? 'ink' : ink}
          style={styles.headline}
        >
          {headline}
        </Words>
        {trailing}
      </View>
      {share !== undefined && (
        <View style={styles.track}>
          <View
            style={[
              styles.bar,
              {
                width: `${100 * Math.min(share, 1)}%`,
                backgroundColor: theme[ink],
              },
            ]}
          />
        </View>
      )}
      {advice !== '' && (
        <Words size={grown(13)} allowFontScaling={false}>
          {advice}
        </Words>
      )}
    </View>
  );
}

const useStyles = themed(theme => ({
  card: {
    gap: 2,
    paddingHorizontal: 12,
    paddingVertical: 7,
    borderRadius: RADIUS,
  },
  tight: { paddingTop: 0 },
  head: { flexDirection: 'row', alignItems: 'center', gap: 6 },
  headline: { flex: 1 },
  track: {
    height: 8,
    marginTop: -4,
    marginBottom: 4,
    borderRadius: 4,
    backgroundColor: theme.line,
  },
  bar: { height: 8, borderRadius: 4 },
}));
