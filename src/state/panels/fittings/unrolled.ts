/** A fitting's two edges, unrolled onto the sheet in doubles, and the answers that come from them. */
import { Column } from '../../forms/define/field';
import { inDoubles, Rule } from '../../forms/define/rule';
import { moved, Point } from '../../forms/define/shapes';
import { approximately, Real } from '../../math/real';

/** A round edge is worked at this many points, of which every division's stations are some. */
export const SAMPLES = 192;

/** A point is within this share of the blank's size of its true place. */
const ERROR = 1e-7;

export interface Unrolled {
  readonly end1: readonly Point[];
  readonly end2: readonly Point[];
  readonly width: number;
  readonly height: number;
}

/** The greatest value on an edge. On a curve it lies between samples, at the top of the parabola through three. */
function peakOf(values: readonly number[]): number {
  const top = Math.max(...values);
  const at = values.indexOf(top);
  const [before, after] = [values[at - 1], values[at + 1]];
  const bend = 2 * top - (before ?? NaN) - (after ?? NaN);
  return values.length > SAMPLES && bend > 0
    ? top + ((after ?? 0) - (before ?? 0)) ** 2 / (8 * bend)
    : top;
}

/** Moves the edges so that the blank's lower left corner is at zero. */
function onSheet(edges: readonly (readonly Point[])[]): Unrolled {
  const reach = (axis: 0 | 1, sign: number): number =>
    Math.max(
      ...edges.map(edge => peakOf(edge.map(point => sign * point[axis]))),
    );
  const [left, bottom] = [reach(0, -1), reach(1, -1)];
  const [end1 = [], end2 = []] = edges.map(edge => moved(edge, [left, bottom]));
  return {
    end1,
    end2,
    width: left + reach(0, 1),
    height: bottom + reach(1, 1),
  };
}

export type Unroller = (sizes: readonly number[]) => Unrolled;

/** Works at a size of about one, where no double overflows. Several answers and the drawing ask for the same pattern. */
export function unroller(
  edgesOf: (sizes: readonly number[]) => readonly [Point[], Point[]],
): Unroller {
  let latest = { sizes: '', unrolled: onSheet([]) };
  return sizes => {
    if (latest.sizes !== String(sizes)) {
      const scale = Math.max(...sizes.map(Math.abs));
      const edges = edgesOf(sizes.map(size => size / scale)).map(edge =>
        edge.map(([x, y]): Point => [x * scale, y * scale]),
      );
      latest = { sizes: String(sizes), unrolled: onSheet(edges) };
    }
    return latest.unrolled;
  };
}

/** The first `count` stations of a round edge. */
export const stationsOn = (
  edge: readonly Point[],
  divisions: number,
  count = divisions + 1,
): Point[] =>
  edge.filter((_, at) => at % (SAMPLES / divisions) === 0).slice(0, count);

export const xsOf = (points: readonly Point[]): number[] =>
  points.map(([x]) => x);
export const ysOf = (points: readonly Point[]): number[] =>
  points.map(([, y]) => y);

/** A rule for the blank's size, and for each list of figures that is picked from the pattern. */
export function patternRules<Size extends string, Id extends string>(
  sizes: readonly Size[],
  unroll: Unroller,
  picks: Readonly<Record<Id, (unrolled: Unrolled) => number[]>>,
): Rule<Size | Id | 'blankWidth' | 'blankHeight'>[] {
  const all: Record<string, (unrolled: Unrolled) => number | number[]> = {
    blankWidth: ({ width }) => width,
    blankHeight: ({ height }) => height,
    ...picks,
  };
  return Object.entries(all).map(([id, pick]) =>
    inDoubles<Id | Size>({
      gives: id as Id,
      needs: sizes,
      work(lookup) {
        const unrolled = unroll(sizes.map(size => lookup(size).toNumber()));
        const bounded = (figure: number): Real =>
          approximately(
            figure,
            ERROR * Math.max(unrolled.width, unrolled.height),
          );
        const picked = pick(unrolled);
        const value: Real | Column =
          typeof picked === 'number' ? bounded(picked) : picked.map(bounded);
        return { value };
      },
    }),
  );
}

/** The unit vector from one point toward another. */
export function heading([x, y]: Point, [toX, toY]: Point): Point {
  const length = Math.hypot(toX - x, toY - y) || 1;
  return [(toX - x) / length, (toY - y) / length];
}

/** Enough of a round edge's points to draw it. */
export const drawable = (edge: readonly Point[]): Point[] =>
  edge.filter((_, at) => edge.length <= SAMPLES || at % 2 === 0);

export const BLANK_WORDS = {
  en: { blankWidth: ['Blank width'], blankHeight: ['Blank height'] },
  es: { blankWidth: ['Ancho de la hoja'], blankHeight: ['Alto de la hoja'] },
} as const;
