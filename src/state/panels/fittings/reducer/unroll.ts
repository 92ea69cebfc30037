import { Point } from '../../../forms/define/shapes';
import { integrate } from '../../../math/integrate';
import { SAMPLES, unroller } from '../unrolled';

const sinc = (x: number): number => (x === 0 ? 1 : Math.sin(x) / x);

/**
 * A cone, which may lean, unrolled about its middle element, with station 1 on the right.
 * Nothing is divided by the taper, so equal ends come out as the leaning cylinder that they are.
 */
export const unrollReducer = unroller(
  ([diameter1 = 0, diameter2 = 0, length = 0, offset = 0]) => {
    const radius = diameter1 / 2;
    const taper = radius - diameter2 / 2;
    const elementAt = (turn: number): number =>
      Math.hypot(
        offset - taper * Math.cos(turn),
        taper * Math.sin(turn),
        length,
      );
    // How fast the elements fan out, for each unit of taper.
    const spread = (turn: number): number =>
      Math.hypot(length, offset * Math.cos(turn) - taper) /
      elementAt(turn) ** 2;
    const halves: [Point[], Point[]] = [[], []];
    const step = (2 * Math.PI) / SAMPLES;
    let fanned = 0;
    for (let at = SAMPLES / 2; at >= 0; at--) {
      const turn = at * step;
      const element = elementAt(turn);
      const angle = taper * fanned;
      const x = radius * element * fanned * sinc(angle);
      const y =
        radius *
        ((2 * offset * (Math.cos(turn) + 1)) / (elementAt(Math.PI) + element) +
          (element * angle * fanned * sinc(angle / 2) ** 2) / 2);
      halves[0].unshift([x, y]);
      halves[1].unshift([
        x - element * Math.sin(angle),
        y + element * Math.cos(angle),
      ]);
      fanned += integrate(spread, turn - step, turn);
    }
    const whole = (half: Point[]): Point[] => [
      ...half,
      ...half
        .slice(0, -1)
        .reverse()
        .map(([x, y]): Point => [-x, y]),
    ];
    return [whole(halves[0]), whole(halves[1])];
  },
);
