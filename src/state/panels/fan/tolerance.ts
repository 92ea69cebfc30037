import { always, input, NOT_NEGATIVE } from '../../forms/define/field';
import { Real, real } from '../../math/real';
import { SHARE } from '../airMeasures';

export const USUAL_TOLERANCE = real(0.1);

/** How far an airflow may be from its design, either way. */
export const TOLERANCE = input(SHARE, {
  range: NOT_NEGATIVE,
  optional: true,
  fallback: always(USUAL_TOLERANCE),
});

export const isWithin = (share: Real, tolerance: Real): boolean =>
  !share.minus(1).abs().exceeds(tolerance);

/** The end of the tolerance that a share of design is nearer to. */
export const limitFor = (share: Real, tolerance: Real): Real =>
  tolerance.times(share.exceeds(1) ? 1 : -1).plus(1);
