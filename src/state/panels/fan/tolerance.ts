import { always, input, NOT_NEGATIVE } from '../../forms/define/field';
import { real } from '../../math/real';
import { SHARE } from '../airMeasures';

export const USUAL_TOLERANCE = real(0.1);

/** How far an airflow may be from its design, either way. */
export const TOLERANCE = input(SHARE, {
  range: NOT_NEGATIVE,
  optional: true,
  fallback: always(USUAL_TOLERANCE),
});
