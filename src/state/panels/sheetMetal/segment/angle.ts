/** The angle of an arc from its length, which no formula gives. `half` is half of it, in radians. */
import { findRoot } from '../../../math/findRoot';
import { approximately, Real } from '../../../math/real';
import { ARC_K } from '../../../math/trig';

const SMALLEST = 1e-150;
/** The rise is the greatest share of the arc here, where tan(half ÷ 2) = half. */
const TALLEST = 2.331122370414423;

export const GREATEST_RISE_SHARE = 0.3623;

const angleOf = (half: number): Real =>
  approximately(2 * half, 1e-12 * half).over(ARC_K);

/** 1 − chord ÷ arc. For a flat arc the series keeps the digits that the subtraction would lose. */
const slack = (half: number): number =>
  half < 0.1
    ? [110, 72, 42, 20, 6].reduce(
        (rest, over) => (half ** 2 / over) * (1 - rest),
        0,
      )
    : 1 - Math.sin(half) / half;

export function angleByChord(chord: Real, arc: Real): Real {
  const share = arc.minus(chord).over(arc).toNumber();
  return angleOf(findRoot(half => slack(half) - share, SMALLEST, Math.PI));
}

function byRise(rise: Real, arc: Real, low: number, high: number): Real {
  const share = rise.over(arc).toNumber();
  return angleOf(
    findRoot(half => Math.sin(half / 2) ** 2 / half - share, low, high),
  );
}

export const angleByRise = (rise: Real, arc: Real): Real =>
  byRise(rise, arc, SMALLEST, TALLEST);

/** Past a half circle, a second and tighter arc has the same rise and length. */
export const widerAngleByRise = (rise: Real, arc: Real): Real =>
  byRise(rise, arc, TALLEST, Math.PI);
