import { ACUTE, input } from '../../../forms/define/field';
import { defineForm } from '../../../forms/define/form';
import { ANGLE, LENGTH, PERCENT } from '../../../forms/define/measure';
import { gives } from '../../../forms/define/rule';
import {
  corner,
  dimension,
  minor,
  Point,
  stroke,
} from '../../../forms/define/shapes';
import { words } from './words';
import { SLOPE } from '../../pitch';

export const slope = defineForm({
  id: 'slope',
  words,
  fields: {
    run: input(LENGTH),
    drop: input(LENGTH),
    slope: input(SLOPE),
    percent: input(PERCENT),
    angle: input(ANGLE, { typedRange: ACUTE }),
  },
  rules: () => [
    gives('slope', '{drop} ÷ {run}'),
    gives('slope', '{percent}'),
    gives('slope', 'tan {angle}'),
    gives('drop', '{run} × {slope}'),
    gives('run', '{drop} ÷ {slope}'),
    gives('percent', '{slope}'),
    gives('angle', 'tan⁻¹({slope})'),
  ],
  goal: ['run', 'drop'],
  lead: ['drop', 'run', 'slope'],
  sketch: ({ run = 0, drop = 0 }) => {
    const high: Point = [0, drop];
    return [
      stroke('dashed', [high, [run, drop], [run, 0]]),
      stroke('solid', [high, [run, 0]], 'slope', 'percent'),
      dimension('run', high, [run, drop], 1),
      dimension('drop', [run, drop], [run, 0], 1),
      minor(corner('angle', high, [run, 0], [run, drop])),
    ];
  },
  example: {
    inputs: { run: '30 ft', slope: '1 / 4' },
    results: { drop: '7-1/2 IN', percent: '2.0833%' },
  },
});
