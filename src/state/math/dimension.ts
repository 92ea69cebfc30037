/** Powers of the base units. */
export interface Dimension {
  readonly length: number;
  readonly time: number;
  readonly mass: number;
}

const dimension = (length: number, time = 0, mass = 0): Dimension => ({
  length,
  time,
  mass,
});

export const DIMENSIONS = {
  none: dimension(0),
  length: dimension(1),
  area: dimension(2),
  volume: dimension(3),
  angle: dimension(0),
  flow: dimension(3, -1),
  pressure: dimension(-1, -2, 1),
  speed: dimension(1, -1),
  power: dimension(2, -3, 1),
};

/** What an answer may be. */
export type Kind = keyof typeof DIMENSIONS;
export const KINDS = Object.keys(DIMENSIONS) as Kind[];

export const sameDimension = (a: Dimension, b: Dimension): boolean =>
  a.length === b.length && a.time === b.time && a.mass === b.mass;

/** The dimension of a × bⁿ. */
export const combine = (a: Dimension, b: Dimension, n: number): Dimension =>
  dimension(a.length + n * b.length, a.time + n * b.time, a.mass + n * b.mass);

export const isWhole = ({ length, time, mass }: Dimension): boolean =>
  [length, time, mass].every(Number.isSafeInteger);
