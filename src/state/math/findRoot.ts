import { Fault } from './fault';

/**
 * Where `f` crosses zero between two bounds above zero, to the last bit of a double.
 * It halves the ratio of the bounds, so that a tiny root is found as finely as a large one.
 */
export function findRoot(
  f: (x: number) => number,
  low: number,
  high: number,
): number {
  const signAtLow = Math.sign(f(low));
  if (!(signAtLow * f(high) <= 0)) {
    throw new Fault('doesNotFit');
  }
  let [below, above] = [low, high];
  for (;;) {
    const middle = Math.sqrt(below) * Math.sqrt(above);
    if (middle <= below || middle >= above) {
      return middle;
    }
    if (Math.sign(f(middle)) === signAtLow) {
      below = middle;
    } else {
      above = middle;
    }
  }
}
