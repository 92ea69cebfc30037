/** The pattern of a round pipe that is cut on a curve: a strip from seam to seam, with a line at each station. */
import {
  callout,
  DOWN,
  LEFT,
  Point,
  rowKey,
  rowLine,
  Shape,
  stroke,
} from '../../forms/define/shapes';
import { byImportance } from './divisions';

const SAMPLES = 48;

interface Strip {
  readonly length: number;
  readonly divisions: number;
  /** The heights of its lower and upper edges, by the angle from the seam in radians. */
  readonly edgesAt: (turn: number) => readonly [number, number];
  /** The table whose rows light its lines. */
  readonly table: string;
  /** Where each line starts, if not at the lower edge. */
  readonly base?: number;
  readonly numbered?: boolean;
}

export function stripShapes({
  length,
  divisions,
  edgesAt,
  table,
  base,
  numbered,
}: Strip): Shape<never>[] {
  const across = (share: number): [Point, Point] => {
    const [low, high] = edgesAt(2 * Math.PI * share);
    return [
      [share * length, low],
      [share * length, high],
    ];
  };
  const samples = Array.from({ length: SAMPLES + 1 }, (_, at) =>
    across(at / SAMPLES),
  );
  const [low, high] = across(0);
  const stations = byImportance(divisions).flatMap(station => {
    const row = Math.min(station, divisions - station);
    const [from, to] = across(station / divisions);
    const rows = [rowKey(table, row)];
    return [
      rowLine('thin', [[from[0], base ?? from[1]], to], ...rows),
      ...(numbered
        ? [callout(from, DOWN, { text: String(row + 1), rows })]
        : []),
    ];
  });
  return [
    stroke('filled', [
      ...samples.map(([point]) => point),
      ...samples.map(([, point]) => point).reverse(),
    ]),
    stroke('seam', [low, high]),
    stroke('seam', across(1)),
    ...(numbered ? [callout(high, LEFT, { text: 'seam' })] : []),
    ...stations,
  ];
}
