import { Real, real } from '../math/real';
import { METRES } from '../math/units';

const ticksPerMetre: Real[] = [];

/** A length as an unrounded count of the smallest fraction of an inch. */
const ticksIn = (length: Real, denominator: number): Real =>
  length
    .abs()
    .times((ticksPerMetre[denominator] ??= real(denominator).over(METRES.in)));

function reduced(numerator: number, denominator: number): string {
  return numerator % 2 === 0
    ? reduced(numerator / 2, denominator / 2)
    : `${numerator}/${denominator}`;
}

function inches(ticks: number, denominator: number, afterFeet = false): string {
  const whole = Math.floor(ticks / denominator);
  const part = ticks % denominator;
  if (part === 0) {
    return `${whole} IN`;
  }
  const fraction = reduced(part, denominator);
  return whole > 0 || afterFeet ? `${whole}-${fraction} IN` : `${fraction} IN`;
}

/** Null from 1E10 of the unit, where the number goes to scientific notation. */
export function formatFraction(
  length: Real,
  unit: 'ft' | 'in',
  denominator: number,
): string | null {
  const ticks = Number(ticksIn(length, denominator).round());
  const foot = 12 * denominator;
  if (ticks >= 1e10 * (unit === 'ft' ? foot : denominator)) {
    return null;
  }
  const sign = ticks > 0 && length.sign() < 0 ? '-' : '';
  if (unit === 'in' || ticks < foot) {
    return sign + inches(ticks, denominator);
  }
  const feet = `${sign}${Math.floor(ticks / foot)} FT`;
  const rest = ticks % foot;
  return rest === 0 ? feet : `${feet} ${inches(rest, denominator, true)}`;
}

/** Whether the fraction shown is longer (1) or shorter (−1) than the length. */
export function fractionRounding(length: Real, denominator: number): number {
  const ticks = ticksIn(length, denominator);
  return new Real(ticks.round()).compare(ticks);
}
