import { input } from '../../../forms/define/field';
import { defineForm } from '../../../forms/define/form';
import { LENGTH } from '../../../forms/define/measure';
import { gives, must } from '../../../forms/define/rule';
import {
  dimension,
  ORIGIN,
  rectangle,
  stroke,
} from '../../../forms/define/shapes';
import { words } from './words';

export const squareUp = defineForm({
  id: 'squareUp',
  words,
  fields: {
    length: input(LENGTH),
    width: input(LENGTH),
    diagonal: input(LENGTH),
  },
  rules: ({ typed }) => [
    typed('diagonal') &&
      must(
        `{diagonal} > {${typed('length') ? 'length' : 'width'}}`,
        'diagonal',
        'diagonalTooShort',
      ),
    gives('diagonal', '√({length}² + {width}²)'),
    gives('length', '√({diagonal}² − {width}²)'),
    gives('width', '√({diagonal}² − {length}²)'),
  ],
  goal: ['length', 'width'],
  lead: ['diagonal'],
  sketch: ({ length = 0, width = 0 }) => [
    stroke('filled', rectangle(length, width)),
    dimension('diagonal', ORIGIN, [length, width], 0),
    dimension('length', ORIGIN, [length, 0], -1),
    dimension('width', [length, 0], [length, width], -1),
  ],
  example: {
    inputs: { length: '12 ft', width: '9 ft' },
    results: { diagonal: '15 FT' },
  },
});
