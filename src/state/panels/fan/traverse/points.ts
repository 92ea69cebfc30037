/** Where a traverse is read. The log-Tchebycheff shares are from TSI's 8380 manual. */
import { ONE, Real, real } from '../../../math/real';
import { METRES } from '../../../math/units';

export type Method = 'logT' | 'equalArea';

/** From the wall to the middle, by the number of points. The rest mirror them. */
const LOG_T: Record<'side' | 'round', Partial<Record<number, number[]>>> = {
  side: {
    5: [0.074, 0.288, 0.5],
    6: [0.061, 0.235, 0.437],
    7: [0.053, 0.203, 0.366, 0.5],
  },
  round: {
    6: [0.032, 0.135, 0.321],
    8: [0.021, 0.117, 0.184, 0.345],
    10: [0.019, 0.077, 0.153, 0.217, 0.361],
  },
};

export function pointsAlong(side: Real, method: Method): Real {
  const inches = side.over(METRES.in);
  return method === 'equalArea'
    ? inches.over(6).ceil().max(4).min(8)
    : real(inches.exceeds(36) ? 7 : inches.compare(30) >= 0 ? 6 : 5);
}

export const pointsAcross = (diameter: Real): Real =>
  real(diameter.over(METRES.in).exceeds(10) ? 10 : 6);

/** The distance of each point from the inside wall. */
export function placesOf(
  size: Real,
  points: Real,
  method: Method,
  isRound: boolean,
): Real[] {
  const count = Number(points.round());
  function share(index: number): Real {
    if (2 * index >= count) {
      return ONE.minus(share(count - 1 - index));
    }
    if (method === 'logT') {
      return real(LOG_T[isRound ? 'round' : 'side'][count]?.[index] ?? 0);
    }
    return isRound
      ? ONE.minus(
          real(count - 1 - 2 * index)
            .over(count)
            .sqrt(),
        ).over(2)
      : real(2 * index + 1).over(2 * count);
  }
  return Array.from({ length: count }, (_, index) => size.times(share(index)));
}
