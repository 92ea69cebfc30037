import { Real, ZERO } from './real';

export const sum = (values: readonly Real[]): Real =>
  values.reduce((total, value) => total.plus(value), ZERO);

/** Never below zero. */
export const highest = (values: readonly Real[]): Real =>
  values.reduce((most, next) => most.max(next), ZERO);

/** Zero for no values. Doubles put them in order: two that a double can't tell apart serve alike. */
export function median(values: readonly Real[]): Real {
  const sorted = values
    .map(value => ({ value, near: value.toNumber() }))
    .sort((a, b) => a.near - b.near);
  const at = (index: number): Real => sorted[index]?.value ?? ZERO;
  const middle = (sorted.length - 1) / 2;
  return at(Math.floor(middle))
    .plus(at(Math.ceil(middle)))
    .over(2);
}
