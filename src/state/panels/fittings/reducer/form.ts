import { is, presetChoice } from '../../../forms/define/choice';
import {
  always,
  input,
  NOT_NEGATIVE,
  result,
  step,
  table,
} from '../../../forms/define/field';
import { across, defineForm, fields, pills } from '../../../forms/define/form';
import { ANGLE, LENGTH } from '../../../forms/define/measure';
import {
  computes,
  gives,
  higher,
  lower,
  onlyIf,
} from '../../../forms/define/rule';
import { dimension, ORIGIN, stroke } from '../../../forms/define/shapes';
import { Real } from '../../../math/real';
import { cosineAt, DIVISIONS, divisions, divisionsIn } from '../divisions';
import { patternRules, stationsOn, Unrolled, xsOf, ysOf } from '../unrolled';
import { reducerPattern } from './pattern';
import { unrollReducer } from './unroll';
import { words } from './words';

const side = presetChoice('side', ['centered', 'flatSide'], 'offset');
const isFlat = is(side, 'flatSide');

const SIZES = ['diameter1', 'diameter2', 'length', 'offset'] as const;

/** From each station of end 1 to the one on end 2 that is `ahead` of it, by the law of cosines. */
const trueLengths =
  (count: number, ahead: 0 | 1) =>
  (diameter1: Real, diameter2: Real, length: Real, offset: Real): Real[] => {
    const [r1, r2] = [diameter1.over(2), diameter2.over(2)];
    const fixed = [r1, r2, length, offset]
      .map(size => size.squared())
      .reduce((sum, square) => sum.plus(square))
      .minus(r1.times(r2).times(2).times(cosineAt(ahead, count)));
    return Array.from({ length: count / 2 + 1 - ahead }, (_, station) => {
      const lean = r2
        .times(cosineAt(station + ahead, count))
        .minus(r1.times(cosineAt(station, count)));
      return fixed.plus(offset.times(2).times(lean)).sqrt();
    });
  };

const point = result(LENGTH);

export const reducer = defineForm({
  id: 'reducer',
  words,
  fields: {
    diameter1: input(LENGTH),
    diameter2: input(LENGTH),
    length: input(LENGTH),
    offset: input(LENGTH, {
      range: NOT_NEGATIVE,
      varies: choices => (isFlat(choices) ? {} : { fallback: always(0) }),
    }),
    outerRadius: result(LENGTH),
    innerRadius: result(LENGTH),
    sweep: result(ANGLE),
    chord: result(LENGTH),
    slant: result(LENGTH),
    blankWidth: result(LENGTH),
    blankHeight: result(LENGTH),
    step1: result(LENGTH),
    step2: result(LENGTH),
    ...table(
      { id: 'lines' },
      { elements: result(LENGTH), diagonals: result(LENGTH) },
    ),
    ...table({ id: 'points1' }, { x1: point, mirror1: point, y1: point }),
    ...table({ id: 'points2' }, { x2: point, mirror2: point, y2: point }),
    larger: step(LENGTH),
    smaller: step(LENGTH),
  },
  constants: { DIVISIONS },
  layout: [
    fields('diameter1', 'diameter2', 'length'),
    pills(side),
    fields('offset'),
    pills(divisions),
  ],
  rules: ({ choices, typed }) => {
    const count = divisionsIn(choices);
    const half = (
      unrolled: Unrolled,
      end: 'end1' | 'end2',
    ): ReturnType<typeof stationsOn> =>
      stationsOn(unrolled[end], count, count / 2 + 1);
    const mirrored = (unrolled: Unrolled, end: 'end1' | 'end2'): number[] =>
      xsOf(half(unrolled, end)).map(x => unrolled.width - x);
    return [
      higher('larger', '{diameter1}', '{diameter2}'),
      lower('smaller', '{diameter1}', '{diameter2}'),
      isFlat(choices) &&
        !typed('offset') &&
        gives('offset', '({larger} − {smaller}) ÷ 2'),
      gives('step1', 'π × {diameter1} ÷ {DIVISIONS}'),
      gives('step2', 'π × {diameter2} ÷ {DIVISIONS}'),
      onlyIf(
        '{offset} ≤ 0',
        gives('slant', '√({length}² + (({larger} − {smaller}) ÷ 2)²)'),
      ),
      onlyIf(
        '{larger} > {smaller}',
        gives('outerRadius', '{slant} × {larger} ÷ ({larger} − {smaller})'),
      ),
      gives('innerRadius', '{outerRadius} − {slant}'),
      gives('sweep', '180° × {larger} ÷ {outerRadius}'),
      gives('chord', '2 × {outerRadius} × sin({sweep} ÷ 2)'),
      onlyIf(
        '{offset} > 0',
        computes('elements', SIZES, trueLengths(count, 0)),
      ),
      onlyIf(
        '{offset} > 0',
        computes('diagonals', SIZES, trueLengths(count, 1)),
      ),
      ...patternRules(SIZES, unrollReducer, {
        x1: unrolled => xsOf(half(unrolled, 'end1')),
        mirror1: unrolled => mirrored(unrolled, 'end1'),
        y1: unrolled => ysOf(half(unrolled, 'end1')),
        x2: unrolled => xsOf(half(unrolled, 'end2')),
        mirror2: unrolled => mirrored(unrolled, 'end2'),
        y2: unrolled => ysOf(half(unrolled, 'end2')),
      }),
    ];
  },
  goal: ['blankWidth'],
  lead: ['outerRadius', 'blankWidth'],
  unlisted: () => ['offset'] as const,
  listings: known => [
    across('lines', known, ['elements', 'diagonals']),
    across('points1', known, ['x1', 'mirror1', 'y1']),
    across('points2', known, ['x2', 'mirror2', 'y2']),
  ],
  sketch: ({ diameter1 = 0, diameter2 = 0, length = 0, offset = 0 }) => {
    const [r1, r2] = [diameter1 / 2, diameter2 / 2];
    return [
      stroke('filled', [
        [0, -r1],
        [length, -offset - r2],
        [length, r2 - offset],
        [0, r1],
      ]),
      stroke('centre', [ORIGIN, [length, 0]]),
      dimension('diameter1', [0, -r1], [0, r1], 1),
      dimension('diameter2', [length, -offset - r2], [length, r2 - offset], -1),
      dimension('length', [0, r1], [length, r1], 1),
      offset > 0 && dimension('offset', [length, -offset], [length, 0], -1),
    ];
  },
  pattern: (values, { choices }) => {
    const sizes = SIZES.map(id => values[id] ?? 0);
    const [diameter1 = 0, diameter2 = 0, , offset = 0] = sizes;
    return values.blankWidth === undefined
      ? undefined
      : reducerPattern(
          unrollReducer(sizes),
          divisionsIn(choices),
          diameter1 >= diameter2,
          offset > 0,
        );
  },
  example: {
    inputs: { diameter1: '10', diameter2: '6', length: '6' },
    results: {
      outerRadius: '15-13/16 IN',
      innerRadius: '9-1/2 IN',
      sweep: '113.842°',
    },
  },
  otherExamples: [
    { diameter1: '10', diameter2: '6', length: '9', offset: '2' },
  ],
});
