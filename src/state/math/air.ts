/** Dry air, in SI units throughout: temperatures are kelvins. */
import { decimal, Real, ZERO } from './real';
import {
  fahrenheit,
  FPM,
  INCH_OF_WATER,
  METRES,
  POUND_PER_CUBIC_FOOT,
} from './units';

export const STANDARD_DENSITY = POUND_PER_CUBIC_FOOT.times(0.075);
export const STANDARD_TEMPERATURE = fahrenheit(70);
const LAPSE_PER_METRE = decimal('0.0000068754').over(METRES.ft);
const PRESSURE_EXPONENT = decimal('5.2559');
/** The velocity of standard air at one inch of velocity pressure. */
const PITOT_CONSTANT = FPM.times(4005);

/** (1 − lapse × altitude) to the power 5.2559, by the binomial series. */
function pressureRatio(altitude: Real): Real {
  const { top, bottom } = PRESSURE_EXPONENT;
  return LAPSE_PER_METRE.times(altitude)
    .negated()
    .series(k => [top - (k - 1n) * bottom, k * bottom]);
}

export const airDensity = (altitude: Real, temperature: Real): Real =>
  STANDARD_DENSITY.times(pressureRatio(altitude))
    .times(STANDARD_TEMPERATURE)
    .over(temperature);

export const pitotVelocity = (velocityPressure: Real, density: Real): Real =>
  velocityPressure
    .over(INCH_OF_WATER)
    .times(STANDARD_DENSITY.over(density))
    .sqrt()
    .times(PITOT_CONSTANT);

export const velocityPressureOf = (velocity: Real, density: Real): Real =>
  velocity
    .over(PITOT_CONSTANT)
    .squared()
    .times(density.over(STANDARD_DENSITY))
    .times(INCH_OF_WATER);

/** A reading at or below zero counts as zero, and stays in the count. */
export const forward = (reading: Real): Real =>
  reading.sign() > 0 ? reading : ZERO;

export const sum = (values: readonly Real[]): Real =>
  values.reduce((total, value) => total.plus(value), ZERO);

/** How many velocity pressures are above a tenth of the highest. */
export function countStrong(pressures: readonly Real[]): number {
  const highest = pressures.reduce((most, next) => most.max(next), ZERO);
  const threshold = highest.over(10);
  return pressures.filter(pressure => pressure.exceeds(threshold)).length;
}
