import { Fault } from './fault';
import { bitLength, greatestCommonDivisor, tenTo, wholeRoot } from './integers';

/** Bits kept of a value that no fraction can hold: 48 decimal digits. */
const PRECISION = 160;
const FIXED_POINT = BigInt(PRECISION);
const LAST_BIT = 2 ** -PRECISION;
/** Fractions stay unreduced below this size, because reducing is the slow step. */
const ROOMY = 1n << 512n;
const LEAST_ROOMY = -ROOMY;
const LARGEST_EXACT_DENOMINATOR = 1n << 2048n;
const MOST_TERMS = 400n;
const SMALLEST = 1e-308;
/** A result is refused unless this share of it is beyond doubt. */
const WORST_ERROR = 1e-20;

export type Numeric = Real | number;

/**
 * A fraction, and a bound on its distance from the true value. The bound is
 * zero until a root, π or a trig function brings in an irrational number.
 * Zero, ties and comparisons are decided here alone, within that bound.
 */
export class Real {
  /** `bottom` is above zero. */
  constructor(
    readonly top: bigint,
    readonly bottom: bigint = 1n,
    readonly error: number = 0,
  ) {}

  plus(other: Numeric): Real {
    const b = real(other);
    const { top, bottom } = this;
    const error = this.error + b.error;
    if (bottom === b.bottom) {
      return new Real(top + b.top, bottom, error);
    }
    if (bottom < b.bottom) {
      return b.plus(this);
    }
    // One denominator usually divides the other, and then a long sum stays small.
    return bottom % b.bottom === 0n
      ? new Real(top + b.top * (bottom / b.bottom), bottom, error)
      : bounded(top * b.bottom + b.top * bottom, bottom * b.bottom, error);
  }

  minus(other: Numeric): Real {
    return this.plus(real(other).negated());
  }

  times(other: Numeric): Real {
    const b = real(other);
    const error =
      (b.error && b.error * (this.size() + this.error)) +
      (this.error && this.error * b.size());
    return bounded(this.top * b.top, this.bottom * b.bottom, error);
  }

  over(other: Numeric): Real {
    const b = real(other);
    const sign = b.sign();
    if (sign === 0) {
      throw new Fault('divideByZero');
    }
    const spread = this.error + (b.error && b.error * (this.size() / b.size()));
    const error = spread && spread / (b.size() - b.error);
    const top = this.top * b.bottom;
    const bottom = this.bottom * b.top;
    return sign > 0
      ? bounded(top, bottom, error)
      : bounded(-top, -bottom, error);
  }

  negated(): Real {
    return new Real(-this.top, this.bottom, this.error);
  }

  abs(): Real {
    return this.top < 0n ? this.negated() : this;
  }

  squared(): Real {
    return this.times(this);
  }

  cubed(): Real {
    return this.squared().times(this);
  }

  sqrt(): Real {
    if (this.sign() < 0) {
      throw new Fault('negativeRoot');
    }
    return this.root(2n);
  }

  cbrt(): Real {
    return this.top < 0n ? this.negated().root(3n).negated() : this.root(3n);
  }

  private root(degree: 2n | 3n): Real {
    if (this.sign() === 0) {
      return ZERO;
    }
    const power =
      (this.top * this.bottom ** (degree - 1n)) << (FIXED_POINT * degree);
    const top = wholeRoot(power, degree);
    if (this.error === 0 && top ** degree === power) {
      return new Real(top >> FIXED_POINT, this.bottom);
    }
    const bottom = this.bottom << FIXED_POINT;
    const share = this.error / this.size() + LAST_BIT;
    return bounded(top, bottom, share * new Real(top, bottom).size());
  }

  /**
   * Sums 1 + t₁ + t₂ + …, where each term is the last × this × step(k).
   * The sum must converge, with a slope under 16.
   */
  series(step: (k: bigint) => readonly [top: bigint, bottom: bigint]): Real {
    const one = 1n << FIXED_POINT;
    const z = (this.top << FIXED_POINT) / this.bottom;
    let sum = 0n;
    let term = one;
    let k = 0n;
    while (term !== 0n) {
      // Only a value lost in its own error bound can fail to converge.
      if (k > MOST_TERMS) {
        throw new Fault('precisionLost');
      }
      sum += term;
      const [top, bottom] = step(++k);
      term = (term * z * top) / (bottom << FIXED_POINT);
    }
    const exact = this.top === 0n && this.error === 0;
    const error = exact ? 0 : 16 * (this.error + Number(k) * LAST_BIT);
    return new Real(sum, one, error);
  }

  /** Applies a function whose slope is at most `slope`, without its own steps inflating the bound. */
  through(fn: (exact: Real) => Real, slope: number): Real {
    const { top, bottom, error } = fn(new Real(this.top, this.bottom));
    return new Real(top, bottom, error + this.error * slope);
  }

  sign(): -1 | 0 | 1 {
    if (this.top === 0n || (this.error > 0 && this.size() <= this.error)) {
      return 0;
    }
    return this.top > 0n ? 1 : -1;
  }

  compare(other: Numeric): -1 | 0 | 1 {
    const b = real(other);
    if (this.error > 0 || b.error > 0) {
      return this.minus(b).sign();
    }
    const left = this.top * b.bottom;
    const right = b.top * this.bottom;
    return left > right ? 1 : left < right ? -1 : 0;
  }

  exceeds(other: Numeric): boolean {
    return this.compare(other) > 0;
  }

  min(other: Numeric): Real {
    return this.exceeds(other) ? real(other) : this;
  }

  max(other: Numeric): Real {
    return this.exceeds(other) ? this : real(other);
  }

  /** The nearest whole number. Ties go away from zero. */
  round(): bigint {
    if (this.top < 0n) {
      return -this.negated().round();
    }
    const nearest = (2n * this.top + this.bottom) / (2n * this.bottom);
    const tied =
      this.error > 0 && this.compare(new Real(2n * nearest + 1n, 2n)) === 0;
    return tied ? nearest + 1n : nearest;
  }

  ceil(): Real {
    const nearest = new Real(this.round());
    return this.exceeds(nearest) ? nearest.plus(1) : nearest;
  }

  floor(): Real {
    return this.negated().ceil().negated();
  }

  isWhole(): boolean {
    return this.compare(new Real(this.round())) === 0;
  }

  /** This value as a result: in range, trustworthy, and free of residue. */
  checked(): Real {
    const { top, bottom, error } = this;
    if (error === 0 && bottom < ROOMY && top < ROOMY && top > LEAST_ROOMY) {
      return this;
    }
    const size = this.size();
    if (size === Infinity) {
      throw new Fault('tooLarge');
    }
    if (top !== 0n && size + error < SMALLEST) {
      throw new Fault('tooSmall');
    }
    const isZero = this.sign() === 0;
    if (!(this.error <= WORST_ERROR * (isZero ? 1 : size))) {
      throw new Fault('precisionLost');
    }
    return isZero ? ZERO : this;
  }

  /** The digits that are beyond doubt, as an exact value. */
  shortened(): Real {
    if (this.error === 0) {
      return this;
    }
    const step = powerOfTen(Math.ceil(Math.log10(this.error)));
    return new Real(this.over(step).round()).times(step);
  }

  /** The same value in few digits. */
  compact(): Real {
    if (this.error === 0) {
      const divisor = greatestCommonDivisor(this.top, this.bottom);
      const bottom = this.bottom / divisor;
      if (bottom < LARGEST_EXACT_DENOMINATOR) {
        return new Real(this.top / divisor, bottom);
      }
    }
    const shift = this.shiftFor(PRECISION);
    const top = this.shifted(shift);
    const error = Math.max(this.error + 2 ** -shift, Number.MIN_VALUE);
    return shift > 0
      ? new Real(top, 1n << BigInt(shift), error)
      : new Real(top << BigInt(-shift), 1n, error);
  }

  /** A near double, for drawing and for error bounds. Never for a displayed figure. */
  toNumber(): number {
    const top = Number(this.top);
    const bottom = Number(this.bottom);
    if (Number.isFinite(top) && Number.isFinite(bottom)) {
      return top / bottom;
    }
    // The power of two goes in by halves, as it may be out of range whole.
    const shift = this.shiftFor(64);
    const half = 2 ** (-shift / 2);
    return Number(this.shifted(shift)) * half * half;
  }

  private size(): number {
    return Math.abs(this.toNumber());
  }

  private shiftFor(bits: number): number {
    return bits + bitLength(this.bottom) - bitLength(this.top);
  }

  private shifted(shift: number): bigint {
    return shift > 0
      ? (this.top << BigInt(shift)) / this.bottom
      : this.top / (this.bottom << BigInt(-shift));
  }
}

function bounded(top: bigint, bottom: bigint, error: number): Real {
  const value = new Real(top, bottom, error);
  const limit = error === 0 ? LARGEST_EXACT_DENOMINATOR : ROOMY;
  return bottom < limit ? value : value.compact();
}

/** Unsigned digits with an optional point. */
export function decimal(digits: string): Real {
  const point = digits.indexOf('.');
  return point < 0
    ? new Real(BigInt(digits))
    : new Real(
        BigInt(digits.replace('.', '')),
        tenTo(digits.length - point - 1),
      );
}

export const powerOfTen = (exponent: number): Real =>
  exponent < 0 ? new Real(1n, tenTo(-exponent)) : new Real(tenTo(exponent));

/** A number in a formula stands for the decimal that is written there. */
export function real(value: Numeric): Real {
  if (typeof value !== 'number') {
    return value;
  }
  if (Number.isInteger(value)) {
    return new Real(BigInt(value));
  }
  const [digits = '', exponent = 0] = String(Math.abs(value)).split('e');
  const size = decimal(digits).times(powerOfTen(Number(exponent)));
  return value < 0 ? size.negated() : size;
}

/** A figure that was worked in doubles, and is within `error` of the truth. */
export function approximately(value: number, error: number): Real {
  if (!Number.isFinite(value + error)) {
    throw new Fault('tooLarge');
  }
  const { top, bottom } = real(value);
  return new Real(top, bottom, error + Math.abs(value) * Number.EPSILON);
}

export const ZERO = new Real(0n);
export const ONE = new Real(1n);
export const PI = new Real(
  31415926535897932384626433832795028841971693993751n,
  tenTo(49),
  1e-49,
);
