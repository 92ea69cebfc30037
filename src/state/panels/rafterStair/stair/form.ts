import { formatQuantity } from '../../../format/quantity';
import { choice, is } from '../../../forms/define/choice';
import { constant, input, result, table } from '../../../forms/define/field';
import { defineForm, fields, pills } from '../../../forms/define/form';
import {
  ANGLE,
  extentMeasure,
  isMetric,
  LENGTH,
  Measure,
  NUMBER,
} from '../../../forms/define/measure';
import { computes, gives, must, roundedTo } from '../../../forms/define/rule';
import {
  dimension,
  minor,
  ORIGIN,
  Point,
  stroke,
} from '../../../forms/define/shapes';
import { MOST_ROWS } from '../../../forms/sheet';
import { evenMarks } from '../../marks';
import { words } from './words';

const FINE = extentMeasure('length', isMetric, 'fine');

/** Its error adds up over the flight, so it reads at 1/32 or finer, and in decimals in the working. */
const RISER: Measure = {
  ...FINE,
  inWorking: (value, context) => {
    const riser = FINE.quantity(value, context);
    const isFraction = /\//.test(FINE.text(value, context));
    return formatQuantity(
      isFraction ? { ...riser, unit: 'in', style: 'decimal' } : riser,
      context.settings,
    );
  },
};

const top = choice('top', ['below', 'flush']);
const isFlush = is(top, 'flush');

export const stair = defineForm({
  id: 'stair',
  words,
  fields: {
    rise: input(LENGTH),
    maxRiser: input(LENGTH),
    tread: input(LENGTH),
    risers: result(NUMBER),
    riser: result(RISER),
    treads: result(NUMBER),
    run: result(LENGTH),
    stringer: result(LENGTH),
    angle: result(ANGLE),
    ...table({ id: 'marks' }, { marks: result(FINE) }),
  },
  constants: { MOST_MARKS: constant(NUMBER, MOST_ROWS) },
  layout: [fields('rise', 'maxRiser', 'tread'), pills(top)],
  rules: ({ choices }) => [
    must('{risers} ≤ {MOST_MARKS}', 'maxRiser', 'tooManyRisers'),
    roundedTo(count => count.ceil(), gives('risers', '{rise} ÷ {maxRiser}')),
    gives('riser', '{rise} ÷ {risers}'),
    gives('treads', isFlush(choices) ? '{risers}' : '{risers} − 1'),
    gives('run', '{treads} × {tread}'),
    gives('stringer', '{treads} × √({riser}² + {tread}²)'),
    gives('angle', 'tan⁻¹({riser} ÷ {tread})'),
    computes('marks', ['riser', 'risers'], (riser, risers) =>
      evenMarks(riser, riser, risers),
    ),
  ],
  goal: ['run'],
  lead: ['riser'],
  beside: ['risers'],
  sketch: ({
    rise = 0,
    risers = 0,
    riser = 0,
    tread = 0,
    run = 0,
    treads = 0,
  }) => {
    const steps = Array.from({ length: risers }, (_, index): Point[] => [
      [index * tread, index * riser],
      [index * tread, (index + 1) * riser],
    ]);
    const landing = risers * tread;
    return [
      stroke('filled', [...steps.flat(), [landing, rise], [landing, 0]]),
      dimension('rise', [landing, 0], [landing, rise], -1),
      dimension('run', ORIGIN, [run, 0], -1),
      dimension('stringer', [0, (risers - treads) * riser], [run, rise], 1),
      minor(dimension('maxRiser', ORIGIN, [0, riser], 1)),
      minor(dimension('tread', [0, riser], [tread, riser], 1)),
    ];
  },
  example: {
    inputs: { rise: '30', maxRiser: '7 in 3 / 4', tread: '10' },
    results: { riser: '7-1/2 IN', risers: '4', treads: '3', run: '30 IN' },
  },
});
