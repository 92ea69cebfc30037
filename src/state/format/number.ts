import { magnitude, tenTo } from '../math/integers';
import { powerOfTen, Real } from '../math/real';

const SCIENTIFIC_FROM_EXPONENT = 10;
const SCIENTIFIC_BELOW = powerOfTen(-6);

const roundTo = (size: Real, places: number): bigint =>
  size.times(powerOfTen(places)).round();

/** Sets the point into a count of 10⁻ᵖˡᵃᶜᵉˢ, and trims trailing zeros. */
export function withPoint(count: bigint, places: number): string {
  const digits = String(count).padStart(places + 1, '0');
  const point = digits.length - places;
  const decimals = digits.slice(point).replace(/0+$/, '');
  return digits.slice(0, point) + (decimals && `.${decimals}`);
}

/** The power of ten of the leading digit. */
function exponentOf(size: Real): number {
  const guess = String(magnitude(size.top)).length - String(size.bottom).length;
  return powerOfTen(guess).exceeds(size) ? guess - 1 : guess;
}

function scientific(size: Real, decimals: number): string {
  const exponent = exponentOf(size);
  const mantissa = roundTo(size, decimals - exponent);
  return mantissa === tenTo(decimals + 1)
    ? `1E${exponent + 1}`
    : `${withPoint(mantissa, decimals)}E${exponent}`;
}

function formatSize(size: Real, decimals: number): string {
  const count = roundTo(size, decimals);
  if (
    count >= tenTo(SCIENTIFIC_FROM_EXPONENT + decimals) ||
    (count <= 1n && SCIENTIFIC_BELOW.exceeds(size))
  ) {
    return scientific(size, decimals);
  }
  if (count === 0n) {
    const threeFigures = 2 - exponentOf(size);
    return withPoint(roundTo(size, threeFigures), threeFigures);
  }
  return withPoint(count, decimals);
}

export function formatNumber(value: Real, decimals: number): string {
  const sign = value.sign();
  if (sign === 0) {
    return '0';
  }
  return (sign < 0 ? '-' : '') + formatSize(value.abs(), decimals);
}
