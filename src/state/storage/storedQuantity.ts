import { DIMENSIONS, Kind } from '../math/dimension';
import { kindOf, Quantity, Style } from '../math/quantity';
import { Real } from '../math/real';
import { AngleUnit, LengthUnit } from '../math/units';

/** An answer as JSON, with nothing of its accuracy lost. */
export interface StoredQuantity {
  /** A near double, for other programs. The app reads `exact`. */
  readonly value: number;
  /** `top/bottom`. */
  readonly exact: string;
  readonly error: number;
  readonly unitKind: Kind;
  readonly unit: LengthUnit | null;
  readonly angle: AngleUnit | null;
  readonly style: Style | null;
}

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
  };
}

export function unpack(stored: StoredQuantity): Quantity {
  const [top = 0n, bottom] = stored.exact.split('/').map(BigInt);
  return {
    value: new Real(top, bottom, stored.error),
    dimension: DIMENSIONS[stored.unitKind],
    unit: stored.unit,
    angle: stored.angle,
    style: stored.style,
  };
}
