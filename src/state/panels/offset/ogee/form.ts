import { input, result } from '../../../forms/define/field';
import { defineForm } from '../../../forms/define/form';
import { ANGLE, LENGTH } from '../../../forms/define/measure';
import { gives, must } from '../../../forms/define/rule';
import { dimension, minor, toward } from '../../../forms/define/shapes';
import { words } from './words';
import { sBend } from '../sBend';

export const ogee = defineForm({
  id: 'ogee',
  words,
  fields: {
    length: input(LENGTH),
    offset: input(LENGTH),
    width: input(LENGTH),
    radius: input(LENGTH),
    wrapper: result(LENGTH),
    heelRadius: result(LENGTH),
    throatRadius: result(LENGTH),
    slantAngle: result(ANGLE),
    bendAngle: result(ANGLE),
  },
  rules: ({ typed }) => [
    must('{offset} ≤ {length}', 'offset', 'offsetOverLength'),
    typed('radius') &&
      must('{offset} ≤ 2 × {radius}', 'radius', 'radiusUnderOffset'),
    typed('radius') &&
      must('{length} ≤ 2 × {radius}', 'radius', 'radiusUnderLength'),
    must('{radius} ≥ {width} ÷ 2', 'width', 'noThroat'),
    gives('radius', '({length}² + {offset}²) ÷ (4 × {offset})'),
    gives('length', '√({offset} × (4 × {radius} − {offset}))'),
    gives('offset', '2 × {radius} − √(4 × {radius}² − {length}²)'),
    gives('slantAngle', 'tan⁻¹({offset} ÷ {length})'),
    gives('bendAngle', '2 × {slantAngle}'),
    gives('wrapper', '{radius} × 4 × {slantAngle} × ArcK'),
    gives('heelRadius', '{radius} + {width} ÷ 2'),
    gives('throatRadius', '{radius} − {width} ÷ 2'),
  ],
  goal: ['wrapper'],
  lead: ['length', 'offset', 'wrapper'],
  beside: ['radius'],
  sketch: ({ length = 0, offset = 0, radius = 0, bendAngle = 0, width }) => {
    const half = (width ?? 0) / 2;
    return [
      ...sBend(radius, bendAngle, [length, offset], width),
      dimension('length', [0, -half], [length, -half], -1),
      dimension('offset', [length, 0], [length, offset], -1),
      width !== undefined && dimension('width', [0, -half], [0, half], 1),
      minor(
        dimension(
          'radius',
          [0, radius],
          toward([0, radius], radius, bendAngle / 2 - 90),
          0,
        ),
      ),
    ];
  },
  example: {
    inputs: { length: '24', offset: '12', width: '10' },
    results: {
      wrapper: '27-13/16 IN',
      radius: '15 IN',
      heelRadius: '20 IN',
      throatRadius: '10 IN',
    },
  },
});
