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

/** The numbers run along the longer edge. */
export function reducerPattern(
  { end1, end2 }: Unrolled,
  divisions: number,
  isEnd1Longer: boolean,
  hasDiagonals: boolean,
): Shape<never>[] {
  const [ones, twos] = [
    stationsOn(end1, divisions),
    stationsOn(end2, divisions),
  ];
  const line = (station: number, across = station): [Point, Point] => [
    ones[station] as Point,
    twos[across] as Point,
  ];
  const stations = byImportance(divisions).flatMap(station => {
    const row = Math.min(station, divisions - station);
    const rows = ['lines', 'points1', 'points2'].map(table =>
      rowKey(table, row),
    );
    const [one, two] = line(station);
    const [at, other] = isEnd1Longer ? [one, two] : [two, one];
    const next = station + (2 * station < divisions ? 1 : -1);
    return [
      rowLine('thin', [one, two], ...rows),
      callout(at, heading(other, at), { text: String(row + 1), rows }),
      ...(hasDiagonals && 2 * row < divisions
        ? [rowLine('dashed', line(station, next), rowKey('lines', row))]
        : []),
    ];
  });
  const [from, to] = line(0);
  const [dx, dy] = heading(from, to);
  const [near, far] = line(divisions / 2);
  return [
    stroke('filled', [...drawable(end1), ...drawable(end2).reverse()]),
    stroke('seam', line(0)),
    stroke('seam', line(divisions)),
    callout([(from[0] + to[0]) / 2, (from[1] + to[1]) / 2], [dy, -dx], {
      text: 'seam',
    }),
    isEnd1Longer
      ? callout(far, heading(near, far), { text: 'end2' })
      : callout(near, heading(far, near), { text: 'end1' }),
    ...stations,
  ];
}
