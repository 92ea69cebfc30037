import { Point } from '../../../forms/define/shapes';
import { integrate } from '../../../math/integrate';
import { SAMPLES, unroller } from '../unrolled';

type Vector = readonly [number, number, number];

const crossSize = ([a, b, c]: Vector, [x, y, z]: Vector): number =>
  Math.hypot(b * z - c * y, c * x - a * z, a * y - b * x);

const angleBetween = (u: Vector, v: Vector): number =>
  Math.atan2(crossSize(u, v), u[0] * v[0] + u[1] * v[1] + u[2] * v[2]);

const out = ([x, y]: Point, length: number, bearing: number): Point => [
  x + length * Math.cos(bearing),
  y + length * Math.sin(bearing),
];

/**
 * Flat triangles on the sides and a cone at each corner, laid down one after another from the seam.
 * Seen from end 1 they go clockwise, which inside up and with end 2 at the top is from right to left.
 */
export const unrollSquareToRound = unroller(
  ([width = 0, height = 0, diameter = 0, length = 0, left = 0, top = 0]) => {
    const radius = diameter / 2;
    const centre: Point = [left + radius, height - top - radius];
    const seam: Point = [Math.min(Math.max(centre[0], 0), width), height];
    const corners: Point[] = [
      [width, height],
      [width, 0],
      [0, 0],
      [0, height],
    ];
    /** To the round end, at an angle clockwise from its top. */
    const rayFrom = ([x, y]: Point, turn: number): Vector => [
      centre[0] + radius * Math.sin(turn) - x,
      centre[1] + radius * Math.cos(turn) - y,
      length,
    ];
    const step = (2 * Math.PI) / SAMPLES;

    let [from, placed, bearing] = [seam, [0, 0] as Point, 0];
    const end1 = [placed];
    const end2 = [out(placed, Math.hypot(...rayFrom(seam, 0)), bearing)];
    for (const corner of [...corners, seam]) {
      const turn = (end2.length - 1) * step;
      const edge: Vector = [corner[0] - from[0], corner[1] - from[1], 0];
      const [x, y] = end2[end2.length - 1] as Point;
      placed = out(
        placed,
        Math.hypot(...edge),
        bearing + angleBetween(rayFrom(from, turn), edge),
      );
      bearing = Math.atan2(y - placed[1], x - placed[0]);
      from = corner;
      end1.push(placed);
      const spread = (at: number): number => {
        const ray = rayFrom(corner, at);
        return (
          crossSize(ray, [radius * Math.cos(at), -radius * Math.sin(at), 0]) /
          Math.hypot(...ray) ** 2
        );
      };
      for (let at = 1; corner !== seam && at <= SAMPLES / 4; at++) {
        const next = turn + at * step;
        bearing += integrate(spread, next - step, next);
        end2.push(out(placed, Math.hypot(...rayFrom(corner, next)), bearing));
      }
    }

    // The bottom side, from D to C, lies level.
    const [c, d] = [end1[2], end1[3]] as [Point, Point];
    const tilt = Math.atan2(c[1] - d[1], c[0] - d[0]);
    const [cosine, sine] = [Math.cos(tilt), Math.sin(tilt)];
    const levelled = (edge: Point[]): Point[] =>
      edge.map(([x, y]) => [x * cosine + y * sine, y * cosine - x * sine]);
    return [levelled(end1), levelled(end2)];
  },
);
