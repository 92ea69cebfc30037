/** The parts of the air's behaviour that no short formula gives. SI units throughout: temperatures are kelvins. */
import { Real, real } from './real';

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
