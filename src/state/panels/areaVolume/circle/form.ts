import { input } from '../../../forms/define/field';
import { defineForm } from '../../../forms/define/form';
import { AREA, LENGTH } from '../../../forms/define/measure';
import { gives } from '../../../forms/define/rule';
import { arc, ORIGIN, stroke } from '../../../forms/define/shapes';
import { words } from './words';
import { baseDimensions, ROUND_FIELDS, ROUND_RULES } from '../round';

export const circle = defineForm({
  id: 'circle',
  words,
  fields: { ...ROUND_FIELDS, circumference: input(LENGTH), area: input(AREA) },
  rules: () => [
    ...ROUND_RULES,
    gives('diameter', '{circumference} ÷ π'),
    gives('radius', '√({area} ÷ π)'),
    gives('circumference', 'π × {diameter}'),
    gives('area', 'π × {radius}²'),
  ],
  goal: ['radius'],
  lead: ['diameter', 'circumference'],
  sketch: ({ radius = 0 }) => [
    stroke('filled', arc(ORIGIN, radius, 0, 360), 'area'),
    stroke('solid', arc(ORIGIN, radius, 0, 360), 'circumference'),
    stroke('dots', [ORIGIN]),
    ...baseDimensions(radius, radius),
  ],
  example: {
    inputs: { diameter: '10' },
    results: { circumference: '31-7/16 IN', area: '78.5398 SQ IN' },
  },
});
