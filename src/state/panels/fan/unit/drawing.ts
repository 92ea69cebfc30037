/** The unit from the side, with the air going left to right, and each reading over its test hole. */
import {
  arc,
  callout,
  DOWN,
  Point,
  rectangle,
  Shape,
  stroke,
  UP,
} from '../../../forms/define/shapes';

type Hole = 'inlet' | 'afterFilter' | 'fanInlet' | 'fanOutlet' | 'afterCoil';
type Part = 'filterDrop' | 'coilDrop' | 'fanStatic';

const HEIGHT = 1;
const PITCH = 1.4;

const PARTS: Record<Part, (x: number) => Point[][]> = {
  filterDrop: x => [
    Array.from({ length: 9 }, (_, at) => [
      x + (at % 2 ? 0.08 : -0.08),
      (HEIGHT * at) / 8,
    ]),
  ],
  coilDrop: x =>
    [-0.12, 0, 0.12].map(dx => [
      [x + dx, 0],
      [x + dx, HEIGHT],
    ]),
  fanStatic: x => [
    arc([x, HEIGHT / 2], 0.36, 0, 360),
    [
      [x - 0.1, 0.34],
      [x + 0.18, 0.5],
      [x - 0.1, 0.66],
      [x - 0.1, 0.34],
    ],
  ],
};

export function unitShapes(isFurnace: boolean): Shape<Hole | Part>[] {
  const holes: Hole[] = isFurnace
    ? ['inlet', 'fanInlet', 'fanOutlet', 'afterCoil']
    : ['inlet', 'afterFilter', 'fanInlet', 'fanOutlet'];
  const parts: Part[] = isFurnace
    ? ['filterDrop', 'fanStatic', 'coilDrop']
    : ['filterDrop', 'coilDrop', 'fanStatic'];
  const holeAt = (index: number): number => 0.4 + index * PITCH;
  return [
    stroke('filled', rectangle(holeAt(3) + 0.4, HEIGHT)),
    ...parts.flatMap((id, index) => {
      const x = holeAt(index + 0.5);
      return [
        ...PARTS[id](x).map(line => stroke('solid', line)),
        callout([x, 0], DOWN, { text: id, id }),
      ];
    }),
    ...holes.flatMap((id, index) => {
      const [inside, above]: [Point, Point] = [
        [holeAt(index), 0.7 * HEIGHT],
        [holeAt(index), 1.2 * HEIGHT],
      ];
      return [
        stroke('dashed', [inside, above], id),
        stroke('dots', [inside], id),
        callout(above, UP, { id }),
      ];
    }),
  ];
}
