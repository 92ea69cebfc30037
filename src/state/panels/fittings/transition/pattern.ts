import {
  callout,
  DOWN,
  moved,
  ORIGIN,
  Point,
  rowKey,
  rowLine,
  Shape,
  UP,
} from '../../../forms/define/shapes';

/** Inside up with end 1 at the bottom, a blank's left edge joins the next side clockwise, whose gap is its inset. */
export const BLANKS = [
  { side: 'top', size: 'width', inset: 'right' },
  { side: 'right', size: 'height', inset: 'bottom' },
  { side: 'bottom', size: 'width', inset: 'left' },
  { side: 'left', size: 'height', inset: 'top' },
] as const;

type Blank = (typeof BLANKS)[number];
type Size = `${Blank['size']}${1 | 2}`;
type Sizes = Partial<
  Record<Size | Blank['side'] | `${Blank['side']}Length`, number>
>;

/** Flatter than this in one row, the blanks go in two. */
const FLATTEST_ROW = 8;

export function transitionPattern(sizes: Sizes): Shape<Size>[] | undefined {
  const blanks = BLANKS.map(({ side, size, inset }) => {
    const { [`${size}1` as const]: end1 = 0, [`${size}2` as const]: end2 = 0 } =
      sizes;
    const [slant, shift] = [sizes[`${side}Length`] ?? 0, sizes[inset] ?? 0];
    const start = Math.min(0, shift);
    const outline = moved(
      [ORIGIN, [end1, 0], [shift + end2, slant], [shift, slant]],
      [-start, 0],
    );
    return {
      side,
      size,
      slant,
      outline,
      width: Math.max(end1, shift + end2) - start,
    };
  });
  const tallest = Math.max(...blanks.map(({ slant }) => slant));
  const inOneRow = blanks.reduce((sum, { width }) => sum + width, 0);
  const perRow = inOneRow > FLATTEST_ROW * tallest ? 2 : 4;
  // Each needs room for its name and its sizes, however narrow it is.
  const least = Math.max(inOneRow / 6, tallest / 2);
  const pitches = blanks.map(({ width }) =>
    Math.max(width + inOneRow / 16, least),
  );

  return blanks.every(({ slant }) => slant > 0)
    ? blanks.flatMap(({ side, size, outline, width }, row) => {
        const before = pitches.slice(row - (row % perRow), row);
        const points = moved(outline, [
          before.reduce(
            (sum, pitch) => sum + pitch,
            ((pitches[row] ?? 0) - width) / 2,
          ),
          -Math.floor(row / perRow) * (tallest + inOneRow / 8),
        ]);
        const middle = (...corners: number[]): Point =>
          corners.reduce<Point>(([x, y], at) => {
            const [cornerX, cornerY] = points[at] as Point;
            return [x + cornerX / corners.length, y + cornerY / corners.length];
          }, ORIGIN);
        const rows = [rowKey('blanks', row)];
        return [
          rowLine('filled', points, ...rows),
          rowLine('seam', [middle(0), middle(3)], ...rows),
          rowLine('seam', [middle(1), middle(2)], ...rows),
          callout(middle(0, 1, 2, 3), ORIGIN, { text: side, rows }),
          callout(middle(0, 1), DOWN, { id: `${size}1`, rows }),
          callout(middle(2, 3), UP, { id: `${size}2`, rows }),
        ];
      })
    : undefined;
}
