import * as v from 'valibot';
import { DIMENSIONS, KINDS } from '../math/dimension';
import { kindOf, Quantity, STYLES } from '../math/quantity';
import { Real } from '../math/real';
import { ANGLE_UNITS, LENGTH_UNITS } from '../math/units';

/** An answer as JSON, with nothing of its accuracy lost. */
export const quantitySchema = v.object({
  /** A near double, for other programs. The app reads `exact`. */
  value: v.number(),
  exact: v.pipe(v.string(), v.regex(/^-?\d{1,1000}\/[1-9]\d{0,999}$/)),
  error: v.pipe(v.number(), v.minValue(0)),
  unitKind: v.picklist(KINDS),
  unit: v.nullable(v.picklist(LENGTH_UNITS)),
  angle: v.nullable(v.picklist(ANGLE_UNITS)),
  style: v.nullable(v.picklist(STYLES)),
  label: v.optional(v.string()),
  isPercent: v.optional(v.boolean()),
  perDegree: v.optional(v.boolean()),
});

export type StoredQuantity = v.InferOutput<typeof quantitySchema>;

export function pack(q: Quantity): StoredQuantity {
  const { top, bottom, error } = q.value.compact();
  return {
    value: q.value.toNumber(),
    exact: `${top}/${bottom}`,
    error,
    unitKind: kindOf(q) ?? 'none',
    unit: q.unit,
    angle: q.angle,
    style: q.style,
    label: q.label,
    isPercent: q.isPercent,
    perDegree: q.perDegree,
  };
}

export function unpack(stored: StoredQuantity): Quantity {
  const [top = 0n, bottom] = stored.exact.split('/').map(BigInt);
  const value = new Real(top, bottom, stored.error);
  // Formats 1 and 2 kept a percent as the number that it read as.
  const inHundredths = stored.label === '%';
  return {
    value: inHundredths ? value.over(100) : value,
    dimension: DIMENSIONS[stored.unitKind],
    unit: stored.unit,
    angle: stored.angle,
    style: stored.style,
    label: inHundredths ? undefined : stored.label,
    isPercent: inHundredths || stored.isPercent,
    perDegree: stored.perDegree,
  };
}
