import { memo, ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { Fitted, grown } from '../Fitted';
import { GUTTER, SEALED, usePageWidth } from '../theme';
import { useAnnouncement } from '../useAnnouncement';
import { lineHeightOf } from '../Words';

/** Above the keypad, where a table's headings may have scrolled away: the cell being typed. */
export const PlaceLine = memo(
  ({
    place,
    tally,
    warning,
  }: Record<'place' | 'tally' | 'warning', string>): ReactElement => {
    const width = usePageWidth() - 2 * GUTTER;
    useAnnouncement([place, warning].filter(Boolean).join('. '), null);
    return (
      <View style={styles.lines}>
        {warning !== '' && (
          <Fitted testID="item-warning" size={13} width={width} tone="red">
            {warning}
          </Fitted>
        )}
        <View style={{ height: lineHeightOf(grown(17)) }}>
          <View style={styles.row}>
            <Fitted testID="place" bold size={17} width={width * 0.76}>
              {place}
            </Fitted>
            <Fitted size={13} width={width * 0.22} tone="muted">
              {tally}
            </Fitted>
          </View>
        </View>
      </View>
    );
  },
);

const styles = StyleSheet.create({
  lines: { paddingHorizontal: GUTTER },
  row: {
    ...SEALED,
    flexDirection: 'row',
    alignItems: 'baseline',
    justifyContent: 'space-between',
  },
});
