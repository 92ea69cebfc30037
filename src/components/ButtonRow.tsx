import { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { Tappable, TextButton } from './Button';
import { Fitted } from './Fitted';
import { GUTTER, RADIUS, usePageWidth, useTheme } from './theme';

export interface Action {
  readonly testID: string;
  readonly label: string;
  readonly onPress: () => void;
  readonly filled?: boolean;
}

const GAP = 6;

/** A screen's main actions, side by side under the thumb. */
export function ButtonRow({
  actions,
}: {
  readonly actions: readonly Action[];
}): ReactElement {
  const theme = useTheme();
  const width = (usePageWidth() - 2 * GUTTER + GAP) / actions.length - GAP;
  return (
    <View style={styles.row}>
      {actions.map(({ filled, ...action }) => (
        <Tappable
          key={action.testID}
          {...action}
          style={[
            styles.button,
            { backgroundColor: filled ? theme.blue : theme.blueWash },
          ]}
        >
          <Fitted
            bold
            size={16}
            width={width - 12}
            tone={filled ? 'onBlue' : 'blue'}
          >
            {action.label}
          </Fitted>
        </Tappable>
      ))}
    </View>
  );
}

/** Its other actions, at the end of what scrolls. */
export const MoreButtons = ({
  actions,
}: {
  readonly actions: readonly Action[];
}): ReactElement => (
  <View style={styles.more}>
    {actions.map(action => (
      <TextButton key={action.testID} {...action} style={styles.grows} />
    ))}
  </View>
);

const styles = StyleSheet.create({
  more: { flexDirection: 'row', flexWrap: 'wrap', gap: GAP, paddingTop: 4 },
  grows: { flexGrow: 1 },
  row: {
    flexDirection: 'row',
    gap: GAP,
    paddingHorizontal: GUTTER,
    paddingVertical: GAP,
  },
  button: {
    flex: 1,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: RADIUS,
  },
});
