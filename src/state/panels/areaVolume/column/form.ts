import { input, result } from '../../../forms/define/field';
import { defineForm } from '../../../forms/define/form';
import { AREA, LENGTH, VOLUME } from '../../../forms/define/measure';
import { gives } from '../../../forms/define/rule';
import { arc, dimension, ORIGIN, stroke } from '../../../forms/define/shapes';
import { words } from './words';
import { baseDimensions, ROUND_FIELDS, ROUND_RULES, TILT } from '../round';

export const column = defineForm({
  id: 'column',
  words,
  fields: {
    ...ROUND_FIELDS,
    height: input(LENGTH),
    volume: input(VOLUME),
    area: result(AREA),
  },
  rules: () => [
    ...ROUND_RULES,
    gives('volume', 'π × {radius}² × {height}'),
    gives('height', '{volume} ÷ (π × {radius}²)'),
    gives('radius', '√({volume} ÷ (π × {height}))'),
    gives('area', '2 × π × {radius} × ({height} + {radius})'),
  ],
  goal: ['area'],
  lead: ['volume', 'height', 'diameter'],
  sketch: ({ radius = 0, height = 0 }) => [
    stroke(
      'filled',
      [
        ...arc(ORIGIN, radius, 180, 360, TILT),
        ...arc([0, height], radius, 0, 180, TILT),
      ],
      'volume',
    ),
    stroke('solid', arc([0, height], radius, 180, 360, TILT)),
    stroke('dashed', arc(ORIGIN, radius, 0, 180, TILT)),
    ...baseDimensions(radius, radius * TILT),
    dimension('height', [radius, 0], [radius, height], -1),
  ],
  example: {
    inputs: { diameter: '4 ft', height: '3 ft' },
    results: { volume: '37.6991 CU FT', area: '62.8319 SQ FT' },
  },
});
