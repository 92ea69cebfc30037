import {
  combine,
  Dimension,
  DIMENSIONS,
  EXTENTS,
  isWhole,
  Kind,
  sameDimension,
} from './dimension';
import { Fault } from './fault';
import { Real } from './real';
import { ARC_K } from './trig';
import { AngleUnit, leadingUnit, LengthUnit, unitSize } from './units';

/** A way of reading that overrides the settings. `fine` is for velocity pressure, and for a length to 1/32. */
export const STYLES = ['fraction', 'decimal', 'fine'] as const;
export type Style = (typeof STYLES)[number];

export interface Quantity {
  /** In SI units. An angle is the number that it shows: degrees, or radians. */
  readonly value: Real;
  readonly dimension: Dimension;
  /** The leading unit of the lengths that went into it. */
  readonly unit: LengthUnit | null;
  readonly angle: AngleUnit | null;
  /** Arithmetic drops it. */
  readonly style: Style | null;
  /** The unit of a plain number from a panel, such as RPM. Arithmetic drops it. */
  readonly label?: string;
  /** A share that came from a percent. Arithmetic drops it. */
  readonly isPercent?: boolean;
  /** So much for each degree, as ArcK is. An angle cancels it. */
  readonly perDegree?: boolean;
}

export const quantity = (
  value: Real,
  dimension: Dimension = DIMENSIONS.none,
  unit: LengthUnit | null = null,
  angle: AngleUnit | null = null,
): Quantity => ({ value, dimension, unit, angle, style: null });

/** So many linear, square or cubic units. */
export const extent = (
  amount: Real,
  unit: LengthUnit,
  power: number,
): Quantity =>
  quantity(amount.times(unitSize(unit, power)), EXTENTS[power], unit);

export const angleOf = (degrees: Real, unit: AngleUnit): Quantity =>
  quantity(
    unit === 'rad' ? degrees.times(ARC_K) : degrees,
    DIMENSIONS.angle,
    null,
    unit,
  );

/** A plain number counts as being in `assumed`. */
export const degreesIn = (q: Quantity, assumed: AngleUnit): Real =>
  (q.angle ?? assumed) === 'rad' ? q.value.over(ARC_K) : q.value;

export const ARC_CONSTANT: Quantity = { ...quantity(ARC_K), perDegree: true };

export const inDegrees = (q: Quantity): Quantity =>
  q.angle === 'rad' ? angleOf(degreesIn(q, 'deg'), 'deg') : q;

export const kindOf = (q: Quantity): Kind | null =>
  q.angle ? 'angle' : q.dimension.kind;

/** Passes a plain number, or a quantity of the wanted kind. */
export function expectKind(q: Quantity, wanted: Kind): Quantity {
  const kind = kindOf(q);
  if (kind !== 'none' && kind !== wanted) {
    throw new Fault('wrongKind', kind, wanted);
  }
  return q;
}

export const isExtent = (kind: Kind | null): boolean =>
  kind === 'length' || kind === 'area' || kind === 'volume';

export const negate = (q: Quantity): Quantity => ({
  ...q,
  value: q.value.negated(),
});

const inAngleUnit = (q: Quantity, unit: AngleUnit): Real =>
  q.angle === unit ? q.value : angleOf(degreesIn(q, unit), unit).value;

export function subtract(a: Quantity, b: Quantity): Quantity {
  if (!sameDimension(a.dimension, b.dimension)) {
    throw new Fault('subtractKinds', kindOf(b), kindOf(a));
  }
  return add(a, negate(b));
}

export function add(a: Quantity, b: Quantity): Quantity {
  if (!sameDimension(a.dimension, b.dimension)) {
    throw new Fault('addKinds', kindOf(b), kindOf(a));
  }
  const angle = b.angle === 'dms' ? 'dms' : (a.angle ?? b.angle);
  const sum = angle
    ? inAngleUnit(a, angle).plus(inAngleUnit(b, angle))
    : a.value.plus(b.value);
  const unit = leadingUnit(a.unit, b.unit);
  const total = quantity(sum.checked(), a.dimension, unit, angle);
  return a.perDegree && b.perDegree ? { ...total, perDegree: true } : total;
}

function product(
  value: Real,
  a: Quantity,
  b: Quantity,
  power: number,
  angle: AngleUnit | null,
): Quantity {
  const dimension = combine(a.dimension, b.dimension, power);
  return quantity(
    value.checked(),
    dimension,
    leadingUnit(a.unit, b.unit),
    angle && sameDimension(dimension, DIMENSIONS.angle) ? angle : null,
  );
}

export function multiply(a: Quantity, b: Quantity): Quantity {
  if (a.angle && b.angle) {
    throw new Fault('unknownKind');
  }
  const angle = a.angle ?? b.angle;
  if (!a.perDegree && !b.perDegree) {
    return product(a.value.times(b.value), a, b, 1, angle);
  }
  const value = inDegrees(a).value.times(inDegrees(b).value);
  return { ...product(value, a, b, 1, null), perDegree: angle === null };
}

export function divide(a: Quantity, b: Quantity): Quantity {
  const divisor = a.angle && b.angle ? inAngleUnit(b, a.angle) : b.value;
  const q = product(a.value.over(divisor), a, b, -1, b.angle ? null : a.angle);
  return a.perDegree && !b.perDegree ? { ...q, perDegree: true } : q;
}

export function root(q: Quantity, degree: 2 | 3): Quantity {
  const dimension = combine(DIMENSIONS.none, q.dimension, 1 / degree);
  if (q.angle || !isWhole(dimension)) {
    throw new Fault('rootKind', kindOf(q));
  }
  const value = degree === 2 ? q.value.sqrt() : q.value.cbrt();
  return quantity(value.checked(), dimension, q.unit);
}
