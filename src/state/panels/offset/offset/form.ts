import { input, NOT_NEGATIVE, result, step } from '../../../forms/define/field';
import { defineForm } from '../../../forms/define/form';
import { ANGLE, LENGTH } from '../../../forms/define/measure';
import { gives, must, onlyIf } from '../../../forms/define/rule';
import {
  corner,
  dimension,
  minor,
  ORIGIN,
  Point,
  stroke,
  toward,
} from '../../../forms/define/shapes';
import { words } from './words';
import { sBend } from '../sBend';

export const offset = defineForm({
  id: 'offset',
  words,
  fields: {
    offset: input(LENGTH),
    angle: input(ANGLE, { range: { above: 0, upTo: 90 } }),
    radius: input(LENGTH),
    width: input(LENGTH),
    travel: input(LENGTH),
    run: input(LENGTH, { range: NOT_NEGATIVE }),
    overall: input(LENGTH),
    roll: input(LENGTH, { range: NOT_NEGATIVE }),
    straight: result(LENGTH),
    heelWrapper: result(LENGTH),
    throatWrapper: result(LENGTH),
    centerlineArc: result(LENGTH),
    trueOffset: result(LENGTH),
    rollAngle: result(ANGLE),
    allowance: step(LENGTH),
  },
  rules: ({ typed }) => {
    const over = typed('roll') ? 'trueOffset' : 'offset';
    const fits = '{travel} ≥ {allowance}';
    const reach = `{${over}} × (4 × {radius} − {${over}})` as const;
    const fromOverall =
      typed('overall') && !typed('angle') && !typed('travel') && !typed('run');
    return [
      must(`{travel} ≥ {${over}}`, 'travel', 'travelUnderOffset'),
      must('{travel} > {run}', 'travel', 'travelUnderRun'),
      must('{radius} ≥ {width} ÷ 2', 'radius', 'noThroat'),
      must('{trueOffset} > {roll}', 'roll', 'rollTooLarge'),
      fromOverall &&
        must(`{overall}² ≥ ${reach}`, 'overall', 'overallTooShort'),
      gives('trueOffset', '√({offset}² + {roll}²)'),
      gives('offset', '√({trueOffset}² − {roll}²)'),
      gives('rollAngle', 'tan⁻¹({roll} ÷ {offset})'),
      gives('angle', `sin⁻¹({${over}} ÷ {travel})`),
      gives('angle', 'cos⁻¹({run} ÷ {travel})'),
      gives('travel', `√({${over}}² + {run}²)`),
      gives('travel', `{${over}} ÷ sin {angle}`),
      gives('travel', '{run} ÷ cos {angle}'),
      gives(over, '{travel} × sin {angle}'),
      gives('run', '{travel} × cos {angle}'),
      gives(
        'angle',
        `2 × tan⁻¹({${over}} ÷ ({overall} + √({overall}² − ${reach})))`,
      ),
      gives('allowance', '2 × {radius} × tan({angle} ÷ 2)'),
      gives('run', '{overall} − {allowance}'),
      onlyIf(fits, gives('straight', '{travel} − {allowance}')),
      onlyIf(fits, gives('overall', '{run} + {allowance}')),
      gives('centerlineArc', '{radius} × {angle} × ArcK'),
      gives('heelWrapper', '({radius} + {width} ÷ 2) × {angle} × ArcK'),
      gives('throatWrapper', '({radius} − {width} ÷ 2) × {angle} × ArcK'),
    ];
  },
  notes: ({ values: { allowance, travel } }) => [
    travel &&
      allowance?.exceeds(travel) && { id: 'elbowsOverlap', tone: 'red' },
  ],
  goal: ['offset', 'angle', 'travel'],
  lead: ['angle', 'travel', 'offset'],
  sketch: ({
    offset: rise = 0,
    trueOffset = rise,
    roll,
    angle = 0,
    run = 0,
    radius = 0,
    width,
    allowance = 0,
    straight,
  }) => {
    const stub = allowance / 2 || trueOffset / 2;
    const [first, second, end]: [Point, Point, Point] = [
      [stub, 0],
      [stub + run, trueOffset],
      [2 * stub + run, trueOffset],
    ];
    const half = radius && width ? width / 2 : 0;
    const inset = end[0] + trueOffset * 0.6;
    const isPossible = radius === 0 || straight !== undefined;
    return isPossible
      ? [
          ...(radius
            ? sBend(radius, angle, end, width)
            : [stroke('solid', [ORIGIN, first, second, end])]),
          stroke('dashed', [ORIGIN, first, second, end]),
          stroke('dots', [first, second]),
          dimension(
            'travel',
            toward(first, half, angle + 90),
            toward(second, half, angle + 90),
            1,
          ),
          dimension('run', [first[0], -half], [second[0], -half], -1),
          roll === undefined
            ? dimension('offset', [end[0], 0], end, -1)
            : dimension('offset', [inset + roll, 0], [inset + roll, rise], -1),
          corner('angle', first, [end[0] + stub, 0], second),
          minor(dimension('overall', [0, -half], [end[0], -half], -1)),
          minor(
            dimension(
              'radius',
              [0, radius],
              toward([0, radius], radius, angle / 2 - 90),
              0,
            ),
          ),
          minor(dimension('width', [0, -half], [0, half], 1)),
          ...(roll === undefined
            ? []
            : [
                stroke('dashed', [
                  [inset, 0],
                  [inset + roll, 0],
                  [inset + roll, rise],
                  [inset, 0],
                ]),
                dimension('roll', [inset, 0], [inset + roll, 0], -1),
              ]),
        ]
      : undefined;
  },
  example: {
    inputs: { offset: '20', angle: '45', radius: '13', width: '8' },
    results: {
      travel: '28-5/16 IN',
      straight: '17-1/2 IN',
      heelWrapper: '13-3/8 IN',
      throatWrapper: '7-1/16 IN',
    },
  },
  otherExamples: [{ offset: '12', roll: '9', angle: '45' }],
});
