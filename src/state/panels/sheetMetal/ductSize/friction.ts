/** Friction in a round duct of standard air, by Darcy and Colebrook. It is worked in doubles, in SI units. */
import { Fault } from '../../../math/fault';
import { findRoot } from '../../../math/findRoot';
import { approximately, Real, real } from '../../../math/real';
import { FPM, INCH_OF_WATER, METRES } from '../../../math/units';
import { PITOT_VELOCITY } from '../../fan/air';

/** Reynolds' number is 8.5 × inches × FPM. */
export const REYNOLDS = real(8.5).over(METRES.in.times(FPM));

const PER_SIZE_AND_SPEED = REYNOLDS.toNumber();
/** A velocity pressure is this times the velocity squared. */
const HALF_DENSITY = INCH_OF_WATER.over(PITOT_VELOCITY.squared()).toNumber();

/** The sizes that are searched, in metres. */
const SMALLEST = 0.005;
const LARGEST = 100;
const SEARCH_STEP = 1.05;

export const worked = (value: number): Real =>
  approximately(value, 1e-11 * Math.abs(value));

/** Colebrook's 1 ÷ √f, from Re × √f. */
const colebrook = (relativeRoughness: number, reRootF: number): number =>
  -2 * Math.log10(relativeRoughness / 3.7 + 2.51 / reRootF);

export const frictionFactor = (
  relativeRoughness: number,
  reynolds: number,
): number =>
  findRoot(x => x - colebrook(relativeRoughness, reynolds / x), 1e-3, 1e3) **
  -2;

const areaOf = (diameter: number): number => (Math.PI * diameter ** 2) / 4;

export function frictionAt(
  flow: number,
  diameter: number,
  roughness: number,
): number {
  const velocity = flow / areaOf(diameter);
  const factor = frictionFactor(
    roughness / diameter,
    PER_SIZE_AND_SPEED * diameter * velocity,
  );
  return (factor / diameter) * HALF_DENSITY * velocity ** 2;
}

/** The friction fixes V × √f, so this way needs no iteration. Past the law's reach it gives a flow that is too slow. */
export function flowAt(
  friction: number,
  diameter: number,
  roughness: number,
): number {
  const speedRootF = Math.sqrt((friction * diameter) / HALF_DENSITY);
  const overRootF = colebrook(
    roughness / diameter,
    PER_SIZE_AND_SPEED * diameter * speedRootF,
  );
  return areaOf(diameter) * speedRootF * Math.max(overRootF, 1e-3);
}

/** The least size at which `excess` reaches zero. A very flat duct can reach it again. */
export function leastSize(excess: (size: number) => number): number {
  for (let size = SMALLEST; size < LARGEST; size *= SEARCH_STEP) {
    if (excess(size * SEARCH_STEP) >= 0) {
      return findRoot(excess, size, size * SEARCH_STEP);
    }
  }
  throw new Fault('doesNotFit');
}

/** A duct's area, and the diameter of the round one with the same friction. A round duct has no `other` side. */
export type Section = (
  side: number,
  other: number,
) => { area: number; diameter: number };

export const roundSection: Section = diameter => ({
  area: areaOf(diameter),
  diameter,
});

export const rectangleSection: Section = (a, b) => ({
  area: a * b,
  diameter: (1.3 * (a * b) ** 0.625) / (a + b) ** 0.25,
});

export const ovalSection: Section = (a, b) => {
  const [minor, flat] = [Math.min(a, b), Math.abs(a - b)];
  const area = areaOf(minor) + minor * flat;
  const perimeter = Math.PI * minor + 2 * flat;
  return { area, diameter: (1.55 * area ** 0.625) / perimeter ** 0.25 };
};

/** The side that, with the `other`, has the friction of this round duct. */
export const sideFor = (section: Section, diameter: Real, other: Real): Real =>
  worked(
    leastSize(
      side => section(side, other.toNumber()).diameter - diameter.toNumber(),
    ),
  );

/** The side that, with the `other`, gives this friction at this velocity. */
export const sideAtSpeed = (
  section: Section,
  friction: Real,
  velocity: Real,
  roughness: Real,
  other: Real,
): Real =>
  worked(
    leastSize(side => {
      const { area, diameter } = section(side, other.toNumber());
      const flow = flowAt(friction.toNumber(), diameter, roughness.toNumber());
      return flow / area - velocity.toNumber();
    }),
  );
