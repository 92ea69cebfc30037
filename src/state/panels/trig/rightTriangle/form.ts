import { ACUTE, input, POSITIVE } from '../../../forms/define/field';
import { defineForm } from '../../../forms/define/form';
import { ANGLE, LENGTH } from '../../../forms/define/measure';
import { gives, must } from '../../../forms/define/rule';
import {
  corner,
  dimension,
  ORIGIN,
  stroke,
} from '../../../forms/define/shapes';
import { words } from './words';

export const rightTriangle = defineForm({
  id: 'rightTriangle',
  words,
  fields: {
    run: input(LENGTH),
    rise: input(LENGTH),
    diagonal: input(LENGTH),
    angle: input(ANGLE, { range: POSITIVE, typedRange: ACUTE }),
  },
  impossible: 'noTriangle',
  rules: ({ typed }) => [
    typed('diagonal') &&
      must(
        `{diagonal} > {${typed('run') ? 'run' : 'rise'}}`,
        'diagonal',
        'diagonalTooShort',
      ),
    gives('angle', 'tan⁻¹({rise} ÷ {run})'),
    gives('angle', 'cos⁻¹({run} ÷ {diagonal})'),
    gives('angle', 'sin⁻¹({rise} ÷ {diagonal})'),
    gives('diagonal', '√({run}² + {rise}²)'),
    gives('run', '√({diagonal}² − {rise}²)'),
    gives('rise', '√({diagonal}² − {run}²)'),
    gives('rise', '{run} × tan {angle}'),
    gives('run', '{rise} ÷ tan {angle}'),
    gives('run', '{diagonal} × cos {angle}'),
  ],
  goal: ['run', 'rise'],
  lead: ['diagonal', 'rise', 'run'],
  sketch: ({ run = 0, rise = 0 }) => [
    stroke('filled', [ORIGIN, [run, 0], [run, rise]]),
    dimension('diagonal', ORIGIN, [run, rise], 1),
    dimension('run', ORIGIN, [run, 0], -1),
    dimension('rise', [run, 0], [run, rise], -1),
    corner('angle', ORIGIN, [run, 0], [run, rise]),
  ],
  example: {
    inputs: { run: '4 ft', rise: '3 ft' },
    results: { diagonal: '5 FT', angle: '36.8699°' },
  },
});
