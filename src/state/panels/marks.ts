import { Real } from '../math/real';

/** Each is worked from the start, so that no rounding adds up. */
export const evenMarks = (first: Real, apart: Real, count: Real): Real[] =>
  Array.from({ length: Number(count.round()) }, (_, index) =>
    first.plus(apart.times(index)),
  );
