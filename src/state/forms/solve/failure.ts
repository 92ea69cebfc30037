import { Fault } from '../../math/fault';
import { Numeric, Real, real } from '../../math/real';
import { Range } from '../define/field';
import { Place } from '../sheet';

/** Why a form has no answer, and where. */
export class Failure {
  constructor(
    readonly fault: Fault,
    readonly place: Place,
    readonly more: {
      /** The form's own words for the cause. */
      readonly problem?: string;
      /** The bounds that the value passed, or what the other values make it. */
      readonly figures?: readonly Real[];
      /** The other fields that have a part in it. With one too many, those that could give way. */
      readonly others?: readonly string[];
    } = {},
  ) {}
}

export function outOfRange(
  value: Real,
  range: Range,
  place: Place,
): Failure | null {
  const { above, from, under, upTo, problem } = range;
  const failure = (reason: Fault['reason'], ...bounds: Numeric[]): Failure =>
    new Failure(new Fault(reason), place, {
      problem,
      figures: bounds.map(real),
    });
  const isLow = from !== undefined && value.compare(from) < 0;
  const isHigh = upTo !== undefined && value.exceeds(upTo);
  if (from !== undefined && upTo !== undefined && (isLow || isHigh)) {
    return failure('notBetween', from, upTo);
  }
  if (isLow || (above !== undefined && !value.exceeds(above))) {
    return failure(isLow ? 'negative' : 'notPositive');
  }
  if (isHigh) {
    return failure('over', upTo);
  }
  if (under !== undefined && value.compare(under) >= 0) {
    return failure('notUnder', under);
  }
  if (range.notZero && value.sign() === 0) {
    return failure('zero');
  }
  return range.whole && !value.isWhole() ? failure('notWhole') : null;
}

/** The solver throws a failure, and this makes it a value. */
export function orFailure<Out>(work: () => Out): Out | Failure {
  try {
    return work();
  } catch (thrown) {
    if (thrown instanceof Failure) {
      return thrown;
    }
    throw thrown;
  }
}
