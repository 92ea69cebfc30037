export const magnitude = (n: bigint): bigint => (n < 0n ? -n : n);

/** The number of bits in n, rounded up to a multiple of four. */
export const bitLength = (n: bigint): number =>
  magnitude(n).toString(16).length * 4;

const powersOfTen: bigint[] = [];

export const tenTo = (exponent: number): bigint =>
  (powersOfTen[exponent] ??= 10n ** BigInt(exponent));

export function greatestCommonDivisor(first: bigint, second: bigint): bigint {
  let a = magnitude(first);
  let b = magnitude(second);
  while (b !== 0n) {
    [a, b] = [b, a % b];
  }
  return a;
}

/** The largest whole number whose power is at most n, for n above zero. */
export function wholeRoot(n: bigint, degree: bigint): bigint {
  // Newton's method falls steadily from any start above the root.
  let root = 1n << (BigInt(bitLength(n)) / degree + 1n);
  for (;;) {
    const next = ((degree - 1n) * root + n / root ** (degree - 1n)) / degree;
    if (next >= root) {
      return root;
    }
    root = next;
  }
}
