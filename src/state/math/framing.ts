/** A pitch or slope is the length risen in one foot of run. */
import { Real } from './real';
import { slopeAngle } from './triangles';
import { hypotenuse } from './trig';
import { METRES } from './units';

export const pitchOf = (rise: Real, run: Real): Real =>
  rise.over(run).times(METRES.ft);

export const riseAtPitch = (run: Real, pitch: Real): Real =>
  run.times(pitch).over(METRES.ft);

export const runAtPitch = (rise: Real, pitch: Real): Real =>
  rise.over(pitch).times(METRES.ft);

export const pitchAngle = (pitch: Real): Real => slopeAngle(pitch, METRES.ft);

/** The hip's run is the diagonal of the two roofs' runs. */
const hipRun = (rise: Real, pitch: Real, otherPitch: Real): Real =>
  hypotenuse(runAtPitch(rise, pitch), runAtPitch(rise, otherPitch));

export const hipLength = (rise: Real, pitch: Real, otherPitch: Real): Real =>
  hypotenuse(rise, hipRun(rise, pitch, otherPitch));

export const hipAngle = (pitch: Real, otherPitch: Real): Real =>
  slopeAngle(pitch, hipRun(pitch, pitch, otherPitch));

export const riserCount = (rise: Real, maxRiser: Real): Real =>
  rise.over(maxRiser).ceil();

export const stringerLength = (treads: Real, riser: Real, tread: Real): Real =>
  treads.times(hypotenuse(riser, tread));
