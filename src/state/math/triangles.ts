import { Fault } from './fault';
import { Real, real } from './real';
import { acos, atan, cos, sin, tan } from './trig';

export function otherLeg(diagonal: Real, leg: Real): Real {
  if (!diagonal.exceeds(leg)) {
    throw new Fault('diagonalTooShort');
  }
  return otherCoordinate(diagonal, leg);
}

/** The positive coordinate that goes with a known one on a circle. */
export function otherCoordinate(radius: Real, known: Real): Real {
  if (known.abs().exceeds(radius)) {
    throw new Fault('radiusTooShort');
  }
  return radius.squared().minus(known.squared()).sqrt();
}

export const slopeAngle = (rise: Real, run: Real): Real => atan(rise.over(run));

export const riseAlong = (diagonal: Real, angle: Real): Real =>
  diagonal.times(sin(angle));

export const runAlong = (diagonal: Real, angle: Real): Real =>
  diagonal.times(cos(angle));

export const diagonalForRise = (rise: Real, angle: Real): Real =>
  rise.over(sin(angle));

export const diagonalForRun = (run: Real, angle: Real): Real =>
  run.over(cos(angle));

export const riseForRun = (run: Real, angle: Real): Real =>
  run.times(tan(angle));

/** rise ÷ tan θ, written so that it holds at 90°. */
export const runForRise = (rise: Real, angle: Real): Real =>
  runAlong(diagonalForRise(rise, angle), angle);

/** The law of cosines, for the side that faces the angle. */
export const thirdSide = (a: Real, b: Real, between: Real): Real =>
  a
    .squared()
    .plus(b.squared())
    .minus(a.times(b).times(2).times(cos(between)))
    .sqrt();

/** The law of cosines, for the angle that faces c. */
export function angleFacing(c: Real, a: Real, b: Real): Real {
  if (!a.plus(b).exceeds(c) || !c.exceeds(a.minus(b).abs())) {
    throw new Fault('sidesTooShort');
  }
  const excess = a.squared().plus(b.squared()).minus(c.squared());
  return acos(excess.over(a.times(b).times(2)));
}

export function thirdAngle(first: Real, second: Real): Real {
  const third = real(180).minus(first).minus(second);
  if (third.sign() <= 0) {
    throw new Fault('anglesTooWide');
  }
  return third;
}

/** The law of sines: the side that faces `angle`, from a side and its own angle. */
export const sideFacing = (angle: Real, side: Real, itsAngle: Real): Real =>
  side.times(sin(angle)).over(sin(itsAngle));

export const triangleArea = (a: Real, b: Real, between: Real): Real =>
  a.times(b).times(sin(between)).over(2);
