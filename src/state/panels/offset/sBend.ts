import { arc, Point, Shape, stroke } from '../../forms/define/shapes';

/** A duct that leaves the origin level, and arrives level at `end` through two equal bends. */
export function sBend(
  radius: number,
  angle: number,
  [x, y]: Point,
  width: number | undefined,
): Shape<never>[] {
  const edge = (out: number): Point[] => [
    ...arc([0, radius], radius - out, -90, angle - 90),
    ...arc([x, y - radius], radius + out, 90 + angle, 90),
  ];
  return width
    ? [
        stroke('filled', [...edge(width / 2), ...edge(-width / 2).reverse()]),
        stroke('centre', edge(0)),
      ]
    : [stroke('solid', edge(0))];
}
