/** Whether two lists hold the very same things, in order. */
export const hasSameItems = (
  one: readonly unknown[],
  other: readonly unknown[],
): boolean =>
  one.length === other.length &&
  one.every((item, index) => item === other[index]);
