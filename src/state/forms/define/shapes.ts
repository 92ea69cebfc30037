/** A sketch, in the form's own units, with y upward. */
export type Point = readonly [x: number, y: number];

export interface Stroke<Id extends string = string> {
  readonly type: 'stroke';
  readonly points: readonly Point[];
  readonly style:
    'solid' | 'filled' | 'centre' | 'dashed' | 'dots' | 'thin' | 'seam';
  /** The fields that it stands for: an area, or a curved length. */
  readonly ids: readonly Id[];
  /** The rows of results that it stands for, each as a `rowKey`. */
  readonly rows?: readonly string[];
}

export const rowKey = (table: string, row: number): string => `${table} ${row}`;

export interface Dimension<Id extends string = string> {
  readonly type: 'dimension';
  readonly id: Id;
  readonly from: Point;
  readonly to: Point;
  /** Steps out to the left of from → to, or to the right if negative. At zero it lies on the shape. */
  readonly away: number;
  /** Drawn only while its field is typed. */
  readonly minor?: boolean;
}

/** Counterclockwise, from the first arm to the second. */
export interface Corner<Id extends string = string> {
  readonly type: 'corner';
  readonly id: Id;
  readonly at: Point;
  readonly from: Point;
  readonly to: Point;
  readonly minor?: boolean;
}

/** Words beside a point, on the side that the unit vector `side` points to. Where they crowd, the earlier ones show. */
export interface Callout<Id extends string = string> {
  readonly type: 'callout';
  readonly at: Point;
  readonly side: Point;
  /** One of the form's labels, or else a text that is the same in every language. */
  readonly text?: string;
  /** The field whose value follows the text. Without that value, it is left out. */
  readonly id?: Id;
  readonly rows?: readonly string[];
}

export type Shape<Id extends string = string> =
  Stroke<Id> | Dimension<Id> | Corner<Id> | Callout<Id>;

export const stroke = <Id extends string = never>(
  style: Stroke['style'],
  points: readonly Point[],
  ...ids: Id[]
): Stroke<Id> => ({ type: 'stroke', style, points, ids });

/** A line that these rows of results light. */
export const rowLine = (
  style: Stroke['style'],
  points: readonly Point[],
  ...rows: string[]
): Stroke<never> => ({ ...stroke(style, points), rows });

export const dimension = <Id extends string>(
  id: Id,
  from: Point,
  to: Point,
  away: number,
): Dimension<Id> => ({
  type: 'dimension',
  id,
  from,
  to,
  away,
});

export const corner = <Id extends string>(
  id: Id,
  at: Point,
  from: Point,
  to: Point,
): Corner<Id> => ({
  type: 'corner',
  id,
  at,
  from,
  to,
});

export const callout = <Id extends string = never>(
  at: Point,
  side: Point,
  says: Pick<Callout<Id>, 'text' | 'id' | 'rows'>,
): Callout<Id> => ({ type: 'callout', at, side, ...says });

export const LEFT: Point = [-1, 0];
export const RIGHT: Point = [1, 0];
export const UP: Point = [0, 1];
export const DOWN: Point = [0, -1];

export const minor = <Marked extends Dimension | Corner>(
  shape: Marked,
): Marked => ({ ...shape, minor: true });

export const ORIGIN: Point = [0, 0];

export function toward(
  [x, y]: Point,
  distance: number,
  degrees: number,
): Point {
  const radians = (degrees * Math.PI) / 180;
  return [x + distance * Math.cos(radians), y + distance * Math.sin(radians)];
}

/** Points along an arc. `squash` flattens it, for a circle seen from the side. */
export function arc(
  centre: Point,
  radius: number,
  from: number,
  to: number,
  squash = 1,
): Point[] {
  const steps = Math.max(6, Math.ceil(Math.abs(to - from) / 7.5));
  return Array.from({ length: steps + 1 }, (_, index) => {
    const [x, y] = toward(ORIGIN, radius, from + ((to - from) * index) / steps);
    return [centre[0] + x, centre[1] + y * squash];
  });
}

export const rectangle = (width: number, height: number): Point[] => [
  ORIGIN,
  [width, 0],
  [width, height],
  [0, height],
];

export const moved = (points: readonly Point[], [x, y]: Point): Point[] =>
  points.map(point => [point[0] + x, point[1] + y]);
