import { memo, ReactElement, ReactNode } from 'react';
import { Platform, StyleSheet, View } from 'react-native';
import { hasSameItems } from '../../state/sameItems';
import { SEALED, TOUCH } from '../theme';
import { useReveal } from './RevealingScroll';

export interface Line {
  /** Everything that `draw` reads. The line is drawn again only when one of them changes. */
  readonly from: readonly unknown[];
  /** While it is set, the line is kept on screen. */
  readonly reveal?: unknown;
  /** Left out while the line only holds its place. */
  readonly draw?: () => ReactNode;
}

const LINES_IN_BLOCK = 10;

const isSame = (one: Line, other: Line | undefined): boolean =>
  other !== undefined &&
  one.reveal === other.reveal &&
  !one.draw === !other.draw &&
  hasSameItems(one.from, other.from);

const TableLine = memo(
  ({ reveal, draw }: Line): ReactElement => (
    <View ref={useReveal(reveal)} collapsable={false} style={styles.line}>
      {draw && <View style={styles.cells}>{draw()}</View>}
    </View>
  ),
  isSame,
);

interface Props {
  readonly lines: readonly Line[];
}

const Block = memo(
  ({
    lines,
    isOneOfMany,
  }: Props & { readonly isOneOfMany: boolean }): ReactElement => (
    <View
      style={[isOneOfMany && styles.block, { height: lines.length * TOUCH }]}
    >
      {lines.map((line, index) => (
        <TableLine key={index} {...line} />
      ))}
    </View>
  ),
  (one, other) =>
    one.lines.length === other.lines.length &&
    one.lines.every((line, index) => isSame(line, other.lines[index])),
);

/** The lines of a long table. A key redraws its own line, and a browser paints only the blocks in view. */
export const TableLines = ({ lines }: Props): ReactElement[] =>
  Array.from(
    { length: Math.ceil(lines.length / LINES_IN_BLOCK) },
    (_, block) => (
      <Block
        key={block}
        isOneOfMany={lines.length > 2 * LINES_IN_BLOCK}
        lines={lines.slice(
          block * LINES_IN_BLOCK,
          (block + 1) * LINES_IN_BLOCK,
        )}
      />
    ),
  );

const styles = StyleSheet.create({
  block: { ...Platform.select<object>({ web: { contentVisibility: 'auto' } }) },
  line: { height: TOUCH },
  cells: { ...SEALED, flexDirection: 'row', alignItems: 'center' },
});
