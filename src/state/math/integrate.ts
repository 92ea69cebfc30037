const TOLERANCE = 1e-11;
const MOST_HALVINGS = 12;

/** The area under `f`, in doubles, by Simpson's rule on ever finer halves. For values of about one. */
export function integrate(
  f: (x: number) => number,
  from: number,
  to: number,
): number {
  function refine(
    [a, b]: readonly [number, number],
    [atA, atMiddle, atB]: readonly [number, number, number],
    halvings: number,
  ): number {
    const middle = (a + b) / 2;
    const [atLeft, atRight] = [f((a + middle) / 2), f((middle + b) / 2)];
    const rough = ((b - a) / 6) * (atA + 4 * atMiddle + atB);
    const fine =
      ((b - a) / 12) * (atA + 4 * atLeft + 2 * atMiddle + 4 * atRight + atB);
    return Math.abs(fine - rough) > TOLERANCE && halvings < MOST_HALVINGS
      ? refine([a, middle], [atA, atLeft, atMiddle], halvings + 1) +
          refine([middle, b], [atMiddle, atRight, atB], halvings + 1)
      : fine + (fine - rough) / 15;
  }
  return refine([from, to], [f(from), f((from + to) / 2), f(to)], 0);
}
