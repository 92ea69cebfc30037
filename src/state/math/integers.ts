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
export function wholeRoot(n: bigint, degree: 2n | 3n): bigint {
  // Newton's method falls steadily from any start above the root, and a double gives one that is right to 40 bits.
  const order = Number(degree);
  const dropped = BigInt(
    Number(n) < 1e300 ? 0 : Math.ceil(bitLength(n) / order) - 50,
  );
  const head = Number(n >> (dropped * degree)) ** (1 / order);
  let root = BigInt(Math.ceil(head * (1 + 2 ** -40)) + 1) << dropped;
  for (;;) {
    const next =
      degree === 2n
        ? (root + n / root) >> 1n
        : (2n * root + n / (root * root)) / 3n;
    if (next >= root) {
      return root;
    }
    root = next;
  }
}
