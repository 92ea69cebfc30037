import {
  callout,
  LEFT,
  Point,
  RIGHT,
  rowKey,
  rowLine,
  Shape,
  stroke,
  UP,
} from '../../../forms/define/shapes';
import { stripShapes } from '../strip';

const SAMPLES = 48;

/** The branch's strip, and beside it the hole in the flat main, with the crotch at the left. */
export function teePattern(
  diameter: number,
  main: number,
  degrees: number,
  divisions: number,
): Shape<never>[] {
  const [r, R, angle] = [diameter / 2, main / 2, (degrees * Math.PI) / 180];
  const ordinate = (turn: number): number =>
    (R -
      Math.sqrt(Math.max(0, R ** 2 - (r * Math.sin(turn)) ** 2)) +
      r * Math.cos(angle) * (1 - Math.cos(turn))) /
    Math.sin(angle);
  const along = (turn: number): number =>
    ordinate(turn) * Math.cos(angle) +
    r * (1 - Math.cos(turn)) * Math.sin(angle);
  const aside = (turn: number): number =>
    R * Math.asin((r / R) * Math.sin(turn));
  const turns = (count: number): number[] =>
    Array.from({ length: count + 1 }, (_, at) => (2 * Math.PI * at) / count);

  const length = Math.PI * diameter;
  // The hole goes beside the strip, clear of its last number.
  const start: Point = [
    length + diameter / 2,
    aside(Math.PI / 2) - diameter / 4,
  ];
  const onHole = (turn: number): Point => [
    start[0] + along(turn),
    start[1] + aside(turn),
  ];
  return [
    ...stripShapes({
      length,
      divisions,
      table: 'branch',
      numbered: true,
      base: 0,
      edgesAt: turn => [-diameter / 4, ordinate(turn)],
    }),
    stroke('centre', [
      [0, 0],
      [length, 0],
    ]),
    stroke('solid', turns(SAMPLES).map(onHole)),
    stroke('centre', [onHole(0), onHole(Math.PI)]),
    callout(onHole(Math.PI / 2), UP, { text: 'hole' }),
    ...turns(divisions)
      .slice(0, divisions / 2 + 1)
      .map((turn, row) =>
        rowLine(
          row % (divisions / 2) === 0 ? 'dots' : 'thin',
          [onHole(turn), onHole(-turn)],
          rowKey('hole', row),
        ),
      ),
    callout(onHole(0), LEFT, { text: '1', rows: [rowKey('hole', 0)] }),
    callout(onHole(Math.PI), RIGHT, {
      text: String(divisions / 2 + 1),
      rows: [rowKey('hole', divisions / 2)],
    }),
  ];
}
