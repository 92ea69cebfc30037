import { Fault } from './fault';
import { ONE, PI, Real } from './real';
import { triangleArea } from './triangles';
import { acos, ARC_K, asin, cos, sin } from './trig';

export const half = (whole: Real): Real => whole.over(2);
export const twice = (part: Real): Real => part.times(2);

export const circumference = (radius: Real): Real => twice(PI).times(radius);
export const radiusAround = (girth: Real): Real => girth.over(twice(PI));
export const circleArea = (radius: Real): Real => PI.times(radius.squared());
export const radiusOfArea = (area: Real): Real => area.over(PI).sqrt();

export const arcLength = (radius: Real, angle: Real): Real =>
  radius.times(angle).times(ARC_K);

/** The radius from an arc and its angle, or the angle from an arc and its radius. */
export const arcFactor = (arc: Real, known: Real): Real =>
  arc.over(known.times(ARC_K));

export const segmentRadius = (chord: Real, rise: Real): Real =>
  half(chord).squared().plus(rise.squared()).over(twice(rise));

export const chordOf = (radius: Real, angle: Real): Real =>
  twice(radius).times(sin(half(angle)));

export const riseOf = (radius: Real, angle: Real): Real =>
  radius.times(ONE.minus(cos(half(angle))));

/** The minor arc's angle. */
export function angleOfChord(chord: Real, radius: Real): Real {
  if (chord.exceeds(twice(radius))) {
    throw new Fault('chordTooLong');
  }
  return twice(asin(half(chord).over(radius)));
}

export function angleOfRise(rise: Real, radius: Real): Real {
  if (!twice(radius).exceeds(rise)) {
    throw new Fault('riseTooHigh');
  }
  return twice(acos(ONE.minus(rise.over(radius))));
}

export const sectorArea = (radius: Real, angle: Real): Real =>
  circleArea(radius).times(angle).over(360);

export const segmentArea = (radius: Real, angle: Real): Real =>
  sectorArea(radius, angle).minus(triangleArea(radius, radius, angle));

export const columnArea = (radius: Real, height: Real): Real =>
  circumference(radius)
    .times(height)
    .plus(twice(circleArea(radius)));

export const columnVolume = (radius: Real, height: Real): Real =>
  circleArea(radius).times(height);

export const coneLateralArea = (radius: Real, slant: Real): Real =>
  PI.times(radius).times(slant);

export const coneVolume = (radius: Real, height: Real): Real =>
  columnVolume(radius, height).over(3);
