/** The parts of the air's behaviour that no short formula gives. SI units throughout: temperatures are kelvins. */
import { decimal, Real, real } from './real';
import { METRES } from './units';

export const LAPSE_PER_METRE = decimal('0.0000068754').over(METRES.ft);
export const PRESSURE_EXPONENT = decimal('5.2559');

/** The standard atmosphere's pressure, as a share of that at sea level, by the binomial series. */
export function pressureRatio(altitude: Real): Real {
  const { top, bottom } = PRESSURE_EXPONENT;
  return LAPSE_PER_METRE.times(altitude)
    .negated()
    .series(k => [top - (k - 1n) * bottom, k * bottom]);
}

/** Above this, water has no saturation pressure. */
export const CRITICAL_TEMPERATURE = real(647.096);

/** The pressure of water vapour in saturated air, by the saturation equation of IAPWS-IF97. */
export function saturationPressure(temperature: Real): Real {
  const theta = temperature.plus(
    real(-0.23855557567849).over(temperature.minus(650.17534844798)),
  );
  const quadratic = (square: number, linear: number, constant: number): Real =>
    theta.times(square).plus(linear).times(theta).plus(constant);
  const a = quadratic(1, 1167.0521452767, -724213.16703206);
  const b = quadratic(-17.073846940092, 12020.82470247, -3232555.0322333);
  const c = quadratic(14.91510861353, -4823.2657361591, 405113.40542057);
  const root = b.squared().minus(a.times(c).times(4)).sqrt();
  return c.times(2).over(root.minus(b)).squared().squared().times(1e6);
}
