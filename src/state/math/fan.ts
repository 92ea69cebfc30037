import { ONE, Real } from './real';

/** The power of the speed ratio that a quantity follows. */
export type Law = 1 | 2 | 3;

/** Airflow follows speed, static its square and power its cube. The last two also follow density. */
export function fanFactor(law: Law, ratio: Real, densityRatio: Real): Real {
  if (law === 1) {
    return ratio;
  }
  return (law === 2 ? ratio.squared() : ratio.cubed()).times(densityRatio);
}

export function speedRatio(law: Law, factor: Real, densityRatio: Real): Real {
  if (law === 1) {
    return factor;
  }
  const fromSpeed = factor.over(densityRatio);
  return law === 2 ? fromSpeed.sqrt() : fromSpeed.cbrt();
}

/** The share of its rated power that a motor gives on a VFD. */
export const vfdShare = (hz: Real, ratedHz: Real): Real =>
  hz.over(ratedHz).min(1);

export const estimatedPower = (
  motorPower: Real,
  amps: Real,
  ratedAmps: Real,
  voltageShare: Real,
): Real => motorPower.times(amps).over(ratedAmps).times(voltageShare);

/** The speed factor that brings a load, given as a share of 1, to exactly 1. */
export const limitFactor = (load: Real): Real => ONE.over(load).cbrt();

/**
 * The same on a VFD. Above the rated frequency the motor's power is the limit,
 * and below it the torque, which goes with the square of speed.
 */
export function vfdLimitFactor(load: Real, hz: Real, ratedHz: Real): Real {
  const ofFullPower = load.times(vfdShare(hz, ratedHz));
  const byTorque = hz.over(ratedHz).over(ofFullPower).sqrt();
  return limitFactor(ofFullPower).min(byTorque);
}
