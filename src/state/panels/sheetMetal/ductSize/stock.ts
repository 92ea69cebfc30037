/** The sizes that duct is made in. */
import { Real, real } from '../../../math/real';
import { METRES } from '../../../math/units';
import { rectangleSection, sideFor } from './friction';

const METRIC_ROUNDS = [
  80, 100, 125, 160, 200, 250, 315, 400, 500, 630, 800, 1000, 1250,
].map(millimetres => METRES.mm.times(millimetres));

const LARGEST_ODD_INCHES = 10;
const FLATTEST = 4;
const MOST_RECTANGLES = 8;

/** The round sizes either side, smaller first: only one where it is a stock size itself, or off either end. */
export function roundsBeside(diameter: Real, isMetric: boolean): Real[] {
  const inches = diameter.over(METRES.in);
  const step = inches.exceeds(LARGEST_ODD_INCHES) ? 2 : 1;
  const steps = inches.over(step);
  const sizes = isMetric
    ? METRIC_ROUNDS
    : [steps.floor(), steps.ceil()].map(count =>
        METRES.in.times(count).times(step),
      );
  const below = sizes.filter(size => size.exceeds(0) && diameter.exceeds(size));
  const above = sizes.filter(size => !diameter.exceeds(size)).slice(0, 1);
  return above[0]?.compare(diameter) === 0
    ? above
    : [...below.slice(-1), ...above];
}

/** By so little that, to a tenth of an inch, the two would read alike. */
export const isJustOver = (diameter: Real, size: Real): boolean =>
  diameter.exceeds(size) && size.plus(METRES.in.over(20)).exceeds(diameter);

/** Rectangles with no more friction, from the squarest to the flattest. */
export function equalRectangles(
  diameter: Real,
  isMetric: boolean,
): { widths: Real[]; heights: Real[] } {
  const step = isMetric ? METRES.mm.times(50) : METRES.in.times(2);
  const tallest = Math.ceil(
    diameter.over(step).toNumber() / rectangleSection(1, 1).diameter,
  );
  const stride = Math.ceil(tallest / (2 * MOST_RECTANGLES));
  const found = new Map<number, number>();
  for (let height = tallest; height > 0; height -= stride) {
    const side = sideFor(rectangleSection, diameter, step.times(height));
    const width = Math.max(height, side.over(step).ceil().toNumber());
    if (width > FLATTEST * height) {
      break;
    }
    // Of two with the same width, the lower will do.
    found.set(width, height);
  }
  const sized = (counts: Iterable<number>): Real[] =>
    [...counts].map(count => real(count).times(step));
  return { widths: sized(found.keys()), heights: sized(found.values()) };
}
