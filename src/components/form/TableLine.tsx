import { memo, ReactElement, ReactNode } from 'react';
import { Platform, StyleSheet, View } from 'react-native';
import { shallow } from 'zustand/shallow';
import { TOUCH } from '../theme';
import { useReveal } from './RevealingScroll';

interface Props {
  /** Everything that `draw` reads. The line is drawn again only when one of them changes. */
  readonly from: readonly unknown[];
  /** While it is set, the line is kept on screen. */
  readonly reveal?: unknown;
  /** Left out while the line only holds its place. */
  readonly draw?: () => ReactNode;
}

/** One line of a long table. A key redraws its own line, however many there are. */
export const TableLine = memo(
  ({ reveal, draw }: Props): ReactElement => (
    <View ref={useReveal(reveal)} collapsable={false} style={styles.line}>
      {draw?.()}
    </View>
  ),
  (one, other) =>
    one.reveal === other.reveal &&
    !one.draw === !other.draw &&
    shallow(one.from, other.from),
);

const styles = StyleSheet.create({
  line: {
    ...Platform.select<object>({ web: { contentVisibility: 'auto' } }),
    flexDirection: 'row',
    alignItems: 'center',
    height: TOUCH,
  },
});
