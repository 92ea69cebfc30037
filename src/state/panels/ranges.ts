import { Reason } from '../math/fault';
import { Numeric, Real } from '../math/real';
import { fahrenheit, METRES } from '../math/units';

/** Gives the reason that a value is out of range, or null. */
export type Range = (value: Real) => Reason | null;

export const ANY: Range = () => null;
export const POSITIVE: Range = value =>
  value.sign() > 0 ? null : 'notPositive';
export const NOT_NEGATIVE: Range = value =>
  value.sign() < 0 ? 'negative' : null;

const within =
  (low: Numeric, high: Numeric, reason: Reason): Range =>
  value =>
    value.compare(low) < 0 || value.exceeds(high) ? reason : null;

const under =
  (limit: number, reason: Reason): Range =>
  value =>
    POSITIVE(value) ?? (value.compare(limit) < 0 ? null : reason);

export const ACUTE = under(90, 'notAcute');
export const CORNER = under(180, 'anglesTooWide');
export const PART_CIRCLE = under(360, 'fullCircle');
export const UP_TO_RIGHT: Range = value =>
  POSITIVE(value) ?? (value.exceeds(90) ? 'pastRightAngle' : null);
export const SINE = within(-1, 1, 'beyondOne');
export const ALTITUDES = within(
  METRES.ft.times(-1500),
  METRES.ft.times(20000),
  'altitudeRange',
);
export const TEMPERATURES = within(
  fahrenheit(-60),
  fahrenheit(1000),
  'temperatureRange',
);
