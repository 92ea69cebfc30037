import { input, result } from '../../../forms/define/field';
import { defineForm } from '../../../forms/define/form';
import { AREA, LENGTH, VOLUME } from '../../../forms/define/measure';
import { gives, must } from '../../../forms/define/rule';
import { arc, dimension, ORIGIN, stroke } from '../../../forms/define/shapes';
import { words } from './words';
import { baseDimensions, ROUND_FIELDS, ROUND_RULES, TILT } from '../round';

export const cone = defineForm({
  id: 'cone',
  words,
  fields: {
    ...ROUND_FIELDS,
    height: input(LENGTH),
    slant: input(LENGTH),
    lateralArea: result(AREA),
    volume: result(VOLUME),
  },
  rules: ({ typed }) => [
    typed('slant') && must('{slant} > {radius}', 'slant', 'slantUnderRadius'),
    typed('slant') && must('{slant} > {height}', 'slant', 'slantUnderHeight'),
    ...ROUND_RULES,
    gives('slant', '√({radius}² + {height}²)'),
    gives('height', '√({slant}² − {radius}²)'),
    gives('radius', '√({slant}² − {height}²)'),
    gives('lateralArea', 'π × {radius} × {slant}'),
    gives('volume', 'π × {radius}² × {height} ÷ 3'),
  ],
  goal: ['volume'],
  lead: ['slant', 'height', 'diameter'],
  sketch: ({ radius = 0, height = 0 }) => {
    const tilt = Math.min(TILT, height / radius / 3);
    return [
      stroke('filled', [...arc(ORIGIN, radius, 180, 360, tilt), [0, height]]),
      stroke('dashed', arc(ORIGIN, radius, 0, 180, tilt)),
      dimension('slant', [0, height], [radius, 0], 1),
      ...baseDimensions(radius, radius * tilt),
      dimension('height', [-radius, 0], [-radius, height], 1),
    ];
  },
  example: {
    inputs: { diameter: '6', height: '4' },
    results: {
      slant: '5 IN',
      lateralArea: '47.1239 SQ IN',
      volume: '37.6991 CU IN',
    },
  },
});
