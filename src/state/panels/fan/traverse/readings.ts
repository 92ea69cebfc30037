/** What a traverse's readings come to, and which of them to doubt. */
import { highest, median, sum } from '../../../math/statistics';
import { Real, ZERO } from '../../../math/real';

/** A reading at or below zero counts as zero, and stays in the count. */
const forward = (reading: Real): Real => (reading.sign() > 0 ? reading : ZERO);

export const meanVelocity = (velocities: readonly Real[]): Real =>
  sum(velocities.map(forward)).over(velocities.length);

/** The pressure of the mean velocity. The mean of the pressures would read high. */
export const meanPressure = (pressures: readonly Real[]): Real =>
  sum(pressures.map(vp => forward(vp).sqrt()))
    .over(pressures.length)
    .squared();

/** In proportion to each reading's velocity pressure. */
export const asPressures = (
  readings: readonly Real[],
  areVelocities: boolean,
): Real[] =>
  readings.map(reading =>
    areVelocities ? forward(reading).squared() : forward(reading),
  );

export function whichAreGood(pressures: readonly Real[]): boolean[] {
  const threshold = highest(pressures).over(10);
  return pressures.map(pressure => pressure.exceeds(threshold));
}

/** So far above the rest that a point was likely dropped. */
export function whichAreOdd(pressures: readonly Real[]): boolean[] {
  const limit = pressures.length < 4 ? ZERO : median(pressures).times(5);
  return pressures.map(pressure => limit.sign() > 0 && pressure.exceeds(limit));
}
