import {
  always,
  constant,
  COUNTING,
  input,
  NOT_NEGATIVE,
  result,
  table,
} from '../../../forms/define/field';
import { defineForm } from '../../../forms/define/form';
import { LENGTH, NUMBER } from '../../../forms/define/measure';
import { computes, gives, must, roundedTo } from '../../../forms/define/rule';
import {
  dimension,
  minor,
  ORIGIN,
  Point,
  rectangle,
  stroke,
} from '../../../forms/define/shapes';
import { MOST_ROWS } from '../../../forms/sheet';
import { evenMarks } from '../../marks';
import { words } from './words';

export const spacing = defineForm({
  id: 'spacing',
  words,
  fields: {
    length: input(LENGTH),
    margin: input(LENGTH, { range: NOT_NEGATIVE, fallback: always(0) }),
    spaces: input(NUMBER, { range: COUNTING }),
    maxSpacing: input(LENGTH),
    spacing: result(LENGTH),
    ...table({ id: 'marks' }, { marks: result(LENGTH) }),
  },
  constants: { MOST_MARKS: constant(NUMBER, MOST_ROWS) },
  rules: ({ typed }) => [
    must('2 × {margin} < {length}', 'margin', 'marginsTooLong'),
    must(
      '{spaces} < {MOST_MARKS}',
      typed('spaces') ? 'spaces' : 'maxSpacing',
      'tooManyMarks',
    ),
    roundedTo(
      count => count.ceil(),
      gives('spaces', '({length} − 2 × {margin}) ÷ {maxSpacing}'),
    ),
    gives('spacing', '({length} − 2 × {margin}) ÷ {spaces}'),
    computes(
      'marks',
      ['margin', 'spacing', 'spaces'],
      (margin, apart, spaces) => evenMarks(margin, apart, spaces.plus(1)),
    ),
  ],
  goal: ['spacing'],
  lead: ['spacing'],
  beside: ['spaces'],
  sketch: ({ length = 0, margin = 0, spacing: apart = 0, spaces = 0 }) => {
    const height = length / 6;
    const mark = (index: number): Point => [margin + index * apart, height / 2];
    const top = (index: number): Point => [mark(index)[0], height];
    return [
      stroke('filled', rectangle(length, height)),
      stroke(
        'dots',
        Array.from({ length: spaces + 1 }, (_, index) => mark(index)),
        'spaces',
      ),
      dimension('length', ORIGIN, [length, 0], -1),
      dimension('spacing', top(spaces - 1), top(spaces), 1),
      minor(dimension('maxSpacing', top(0), top(1), 1)),
      margin > 0 && dimension('margin', [0, height], top(0), 1),
    ];
  },
  example: {
    inputs: { length: '8 ft', margin: '6', maxSpacing: '24' },
    results: { spacing: '1 FT 9 IN', spaces: '4' },
  },
});
