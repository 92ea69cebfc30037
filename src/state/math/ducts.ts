import { circleArea, half, twice } from './circles';
import { Fault } from './fault';
import { ONE, PI, Real } from './real';
import { tan } from './trig';

export const heelRadius = (radius: Real, width: Real): Real =>
  radius.plus(half(width));

export function throatRadius(radius: Real, width: Real): Real {
  const throat = radius.minus(half(width));
  if (throat.sign() < 0) {
    throw new Fault('negativeThroat');
  }
  return throat;
}

/** What an offset's two elbows take from its travel and add to its run. */
export const elbowAllowance = (radius: Real, angle: Real): Real =>
  twice(radius).times(tan(half(angle)));

export function ogeeRadius(length: Real, offset: Real): Real {
  if (offset.exceeds(length)) {
    throw new Fault('offsetTooLarge');
  }
  return length.squared().plus(offset.squared()).over(offset.times(4));
}

export const roundArea = (diameter: Real): Real => circleArea(half(diameter));

/** Two half circles and the flat between them, whichever way up the duct hangs. */
export function flatOvalArea(width: Real, height: Real): Real {
  const minor = width.min(height);
  return roundArea(minor).plus(minor.times(width.minus(height).abs()));
}

/** The known size is the minor one if its round duct fits within the area. */
export function flatOvalSize(area: Real, known: Real): Real {
  const flat = area.minus(roundArea(known));
  if (flat.sign() >= 0) {
    return known.plus(flat.over(known));
  }
  const corners = ONE.minus(PI.over(4));
  const root = known.squared().minus(corners.times(area).times(4)).sqrt();
  return twice(area).over(known.plus(root));
}
