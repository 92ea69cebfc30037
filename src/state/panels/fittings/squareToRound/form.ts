import { input, result, step, table } from '../../../forms/define/field';
import { across, defineForm, fields, pills } from '../../../forms/define/form';
import { LENGTH } from '../../../forms/define/measure';
import { computes, gives, higher, onlyIf } from '../../../forms/define/rule';
import {
  arc,
  dimension,
  ORIGIN,
  Point,
  rectangle,
  stroke,
  toward,
} from '../../../forms/define/shapes';
import { Real } from '../../../math/real';
import { cosineAt, DIVISIONS, divisions, divisionsIn } from '../divisions';
import {
  endAndSide,
  PLACEMENT_BLOCKS,
  PLACEMENT_FIELDS,
  placementRules,
} from '../placement';
import { patternRules, stationsOn, xsOf, ysOf } from '../unrolled';
import { bendLines, END_1, squareToRoundPattern } from './pattern';
import { unrollSquareToRound } from './unroll';
import { words } from './words';

const SIZES = ['width', 'height', 'diameter', 'length', 'left', 'top'] as const;

/** Each corner's lines run clockwise, from the round's point at one side to that at the next. */
const SIDES = [
  ['cornerA', 'left', 'top'],
  ['cornerB', 'top', 'right'],
  ['cornerC', 'right', 'bottom'],
  ['cornerD', 'bottom', 'left'],
] as const;

const trueLengths =
  (count: number) =>
  (firstGap: Real, secondGap: Real, diameter: Real, length: Real): Real[] =>
    Array.from({ length: count / 4 + 1 }, (_, line) => {
      const from = (gap: Real, stations: number): Real =>
        gap.plus(
          diameter.over(2).times(cosineAt(stations, count).negated().plus(1)),
        );
      return from(firstGap, line)
        .squared()
        .plus(from(secondGap, count / 4 - line).squared())
        .plus(length.squared())
        .sqrt();
    });

const figure = result(LENGTH);

export const squareToRound = defineForm({
  id: 'squareToRound',
  words,
  fields: {
    width: input(LENGTH),
    height: input(LENGTH),
    diameter: input(LENGTH),
    length: input(LENGTH),
    ...PLACEMENT_FIELDS,
    blankWidth: figure,
    blankHeight: figure,
    step: figure,
    seam: figure,
    ...table(
      { id: 'lines' },
      { cornerA: figure, cornerB: figure, cornerC: figure, cornerD: figure },
    ),
    ...table({ id: 'points1' }, { x1: figure, y1: figure }),
    ...table({ id: 'points2' }, { x2: figure, y2: figure }),
    overhang: step(LENGTH),
  },
  constants: { DIVISIONS },
  layout: [
    fields('width', 'height', 'diameter', 'length'),
    ...PLACEMENT_BLOCKS,
    pills(divisions),
  ],
  rules: situation => {
    const count = divisionsIn(situation.choices);
    return [
      ...placementRules(
        situation,
        ['width', 'diameter'],
        ['height', 'diameter'],
      ),
      gives('step', 'π × {diameter} ÷ {DIVISIONS}'),
      onlyIf(
        '({left} + {diameter} ÷ 2) × ({right} + {diameter} ÷ 2) ≥ 0',
        gives('seam', '√({length}² + {top}²)'),
      ),
      higher(
        'overhang',
        '−{left} − {diameter} ÷ 2',
        '−{right} − {diameter} ÷ 2',
      ),
      gives('seam', '√({length}² + {top}² + {overhang}²)'),
      ...SIDES.map(([corner, first, second]) =>
        computes(
          corner,
          [first, second, 'diameter', 'length'],
          trueLengths(count),
        ),
      ),
      ...patternRules(SIZES, unrollSquareToRound, {
        x1: ({ end1 }) => xsOf(end1),
        y1: ({ end1 }) => ysOf(end1),
        x2: ({ end2 }) => xsOf(stationsOn(end2, count)),
        y2: ({ end2 }) => ysOf(stationsOn(end2, count)),
      }),
    ];
  },
  goal: ['blankWidth'],
  lead: ['blankWidth'],
  unlisted: () => ['left', 'top'] as const,
  listings: known => [
    {
      id: 'lines',
      heads: ['trueLength', 'x', 'y'],
      rows: bendLines(divisionsIn(known.choices)).map(
        ({ corner, line, station }) => ({
          name: `${corner}–${station + 1}`,
          cells: [
            { id: `corner${corner}`, row: line },
            { id: 'x2', row: station },
            { id: 'y2', row: station },
          ],
        }),
      ),
    },
    across('points1', known, ['x1', 'y1'], row => END_1[row] ?? ''),
  ],
  sketch: sizes => {
    const { width = 0, height = 0, diameter = 0 } = sizes;
    const radius = diameter / 2;
    const { inset, shapes } = endAndSide(
      [width, height],
      [diameter, diameter],
      sizes,
    );
    const centre: Point = [inset[0] + radius, inset[1] + radius];
    const onRound = (degrees: number): Point => toward(centre, radius, degrees);
    return [
      ...shapes,
      stroke('solid', arc(centre, radius, 0, 360)),
      ...rectangle(width, height).map((corner, at) =>
        stroke('thin', [
          onRound(180 + 90 * at),
          corner,
          onRound(270 + 90 * at),
        ]),
      ),
      dimension('width', ORIGIN, [width, 0], -1),
      dimension('height', ORIGIN, [0, height], 1),
      dimension('diameter', onRound(180), onRound(0), 0),
    ];
  },
  pattern: (values, { choices }) =>
    values.blankWidth === undefined
      ? undefined
      : squareToRoundPattern(
          unrollSquareToRound(SIZES.map(id => values[id] ?? 0)),
          divisionsIn(choices),
        ),
  example: {
    inputs: { width: '18', height: '18', diameter: '14', length: '12' },
    results: { step: '3-11/16 IN', seam: '12-3/16 IN' },
  },
});
