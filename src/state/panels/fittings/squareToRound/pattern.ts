import {
  callout,
  Point,
  rowKey,
  rowLine,
  Shape,
  stroke,
} from '../../../forms/define/shapes';
import { byImportance } from '../divisions';
import { drawable, heading, stationsOn, Unrolled } from '../unrolled';

/** Clockwise from the seam. */
const CORNERS = ['B', 'C', 'D', 'A'] as const;
export const END_1 = ['seam', ...CORNERS, 'seam'] as const;

/** Each bend line: its corner, its place among that corner's lines, and the station that it goes to. */
export const bendLines = (
  divisions: number,
): { corner: (typeof CORNERS)[number]; line: number; station: number }[] =>
  CORNERS.flatMap((corner, quarter) =>
    Array.from({ length: divisions / 4 + 1 }, (_, line) => ({
      corner,
      line,
      station: (quarter * divisions) / 4 + line,
    })),
  );

export function squareToRoundPattern(
  { end1, end2 }: Unrolled,
  divisions: number,
): Shape<never>[] {
  const round = stationsOn(end2, divisions);
  const at = (points: readonly Point[], index: number): Point =>
    points[index] as Point;
  const lines = bendLines(divisions).map(({ corner, station }, row) => ({
    corner: END_1.indexOf(corner),
    station,
    key: rowKey('lines', row),
  }));
  const keysOf = (test: (line: (typeof lines)[number]) => boolean): string[] =>
    lines.filter(test).map(({ key }) => key);
  const letters = [1, 2, 3, 4, 0, 5].map(index => {
    const facing = at(
      round,
      Math.round((Math.min(4, Math.max(0, index - 0.5)) * divisions) / 4),
    );
    return callout(at(end1, index), heading(facing, at(end1, index)), {
      text: END_1[index],
      rows: [
        rowKey('points1', index),
        ...keysOf(({ corner }) => corner === index),
      ],
    });
  });
  const numbers = byImportance(divisions).map(station => {
    const [dx, dy] = heading(
      at(round, Math.max(0, station - 1)),
      at(round, Math.min(divisions, station + 1)),
    );
    return callout(at(round, station), [dy, -dx], {
      text: String(station + 1),
      rows: keysOf(line => line.station === station),
    });
  });
  return [
    stroke('filled', [...end1, ...drawable(end2).reverse()]),
    ...lines.map(({ corner, station, key }) =>
      rowLine('dashed', [at(end1, corner), at(round, station)], key),
    ),
    stroke('seam', [at(end1, 0), at(round, 0)]),
    stroke('seam', [at(end1, 5), at(round, divisions)]),
    ...end1.map((point, row) =>
      rowLine('dots', [point], rowKey('points1', row)),
    ),
    ...letters,
    ...numbers,
  ];
}
