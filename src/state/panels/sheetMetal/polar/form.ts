import { ANY, input } from '../../../forms/define/field';
import { defineForm } from '../../../forms/define/form';
import { ANGLE, LENGTH } from '../../../forms/define/measure';
import { gives, must, onlyIf } from '../../../forms/define/rule';
import {
  corner,
  dimension,
  ORIGIN,
  stroke,
} from '../../../forms/define/shapes';
import { words } from './words';

export const polar = defineForm({
  id: 'polar',
  words,
  fields: {
    x: input(LENGTH, { range: ANY }),
    y: input(LENGTH, { range: ANY }),
    radius: input(LENGTH),
    angle: input(ANGLE, { range: ANY, period: 360 }),
  },
  rules: () => [
    must('{radius}² ≥ {x}²', 'radius', 'radiusTooShort'),
    must('{radius}² ≥ {y}²', 'radius', 'radiusTooShort'),
    gives('radius', '√({x}² + {y}²)'),
    gives('radius', '{x} ÷ cos {angle}'),
    gives('radius', '{y} ÷ sin {angle}'),
    gives('x', '{radius} × cos {angle}'),
    gives('y', '{radius} × sin {angle}'),
    gives('x', '√({radius}² − {y}²)'),
    gives('y', '√({radius}² − {x}²)'),
    onlyIf('{y} < 0', gives('angle', '−cos⁻¹({x} ÷ {radius})')),
    gives('angle', 'cos⁻¹({x} ÷ {radius})'),
  ],
  goal: ['x', 'y'],
  lead: ['radius', 'x', 'y'],
  beside: ['x', 'y', 'angle'],
  sketch: ({ x = 0, y = 0, radius = 0, angle = 0 }) => {
    const side = x * y < 0 ? -1 : 1;
    const reach = radius * 0.3;
    return [
      stroke('centre', [
        [Math.min(x, -reach), 0],
        [Math.max(x, reach), 0],
      ]),
      stroke('centre', [
        [0, Math.min(y, -reach)],
        [0, Math.max(y, reach)],
      ]),
      stroke('dashed', [
        [x, 0],
        [x, y],
      ]),
      stroke('solid', [ORIGIN, [x, y]]),
      stroke('dots', [[x, y]]),
      dimension('x', ORIGIN, [x, 0], -side),
      dimension('y', [x, 0], [x, y], -side),
      dimension('radius', ORIGIN, [x, y], side),
      angle < 0
        ? corner('angle', ORIGIN, [x, y], [radius, 0])
        : corner('angle', ORIGIN, [radius, 0], [x, y]),
    ];
  },
  example: {
    inputs: { x: '4', y: '3' },
    results: { radius: '5 IN', angle: '36.8699°' },
  },
});
