/** What an answer may be. */
// prettier-ignore
export const KINDS = ['none', 'length', 'area', 'volume', 'angle', 'flow', 'pressure', 'speed', 'power'] as const;
export type Kind = (typeof KINDS)[number];

/** Powers of the base units. */
export interface Dimension {
  /** Null for what may pass through an expression but cannot be its answer. */
  readonly kind: Kind | null;
  readonly length: number;
  readonly time: number;
  readonly mass: number;
}

const dimension = (
  kind: Kind | null,
  length: number,
  time = 0,
  mass = 0,
): Dimension => ({ kind, length, time, mass });

const NONE = dimension('none', 0);

export const DIMENSIONS: Record<Kind, Dimension> = {
  none: NONE,
  angle: NONE,
  length: dimension('length', 1),
  area: dimension('area', 2),
  volume: dimension('volume', 3),
  flow: dimension('flow', 3, -1),
  pressure: dimension('pressure', -1, -2, 1),
  speed: dimension('speed', 1, -1),
  power: dimension('power', 2, -3, 1),
};

/** By the power of length. */
export const EXTENTS = [
  DIMENSIONS.none,
  DIMENSIONS.length,
  DIMENSIONS.area,
  DIMENSIONS.volume,
];

export const sameDimension = (a: Dimension, b: Dimension): boolean =>
  a === b || (a.length === b.length && a.time === b.time && a.mass === b.mass);

/** The dimension of a × bⁿ. */
export function combine(a: Dimension, b: Dimension, n: number): Dimension {
  const result = dimension(
    null,
    a.length + n * b.length,
    a.time + n * b.time,
    a.mass + n * b.mass,
  );
  return (
    Object.values(DIMENSIONS).find(named => sameDimension(named, result)) ??
    result
  );
}

export const isWhole = ({ length, time, mass }: Dimension): boolean =>
  [length, time, mass].every(Number.isSafeInteger);
