import { choice, is } from '../../../forms/define/choice';
import { ACUTE, input, result, step } from '../../../forms/define/field';
import { defineForm, fields, pills } from '../../../forms/define/form';
import { ANGLE, LENGTH } from '../../../forms/define/measure';
import { gives, must } from '../../../forms/define/rule';
import {
  corner,
  dimension,
  minor,
  ORIGIN,
  Point,
  stroke,
} from '../../../forms/define/shapes';
import { PITCH } from '../../pitch';
import { words } from './words';

const roof = choice('roof', ['regular', 'irregular']);
const when = is(roof, 'irregular');

export const rafter = defineForm({
  id: 'rafter',
  words,
  fields: {
    pitch: input(PITCH),
    pitch2: input(PITCH, { when }),
    rise: input(LENGTH),
    run: input(LENGTH),
    span: input(LENGTH),
    common: input(LENGTH),
    plumb: input(ANGLE, { typedRange: ACUTE }),
    level: result(ANGLE),
    hip: result(LENGTH),
    hipPlumb: result(ANGLE),
    hipLevel: result(ANGLE),
    run2: result(LENGTH, { when }),
    common2: result(LENGTH, { when }),
    cheek: result(ANGLE, {
      varies: choices => (when(choices) ? {} : { wordsOf: 'bothCheeks' }),
    }),
    cheek2: result(ANGLE, { when }),
    bothCheeks: step(ANGLE),
  },
  layout: [
    pills(roof),
    fields('pitch', 'pitch2', 'rise', 'run', 'span', 'common', 'plumb'),
  ],
  rules: ({ choices, typed }) => {
    const [otherPitch, otherRun] = when(choices)
      ? (['pitch2', 'run2'] as const)
      : (['pitch', 'run'] as const);
    return [
      typed('common') && must('{common} > {run}', 'common', 'commonTooShort'),
      typed('common') && must('{common} > {rise}', 'common', 'commonTooShort'),
      gives('run', '{span} ÷ 2'),
      gives('span', '2 × {run}'),
      gives('pitch', '{rise} ÷ {run}'),
      gives('pitch', 'tan {plumb}'),
      gives('plumb', 'tan⁻¹({pitch})'),
      gives('rise', '{run} × {pitch}'),
      gives('run', '{rise} ÷ {pitch}'),
      gives('common', '√({run}² + {rise}²)'),
      gives('rise', '√({common}² − {run}²)'),
      gives('run', '√({common}² − {rise}²)'),
      gives('run', '{common} × cos {plumb}'),
      gives('level', '90° − {plumb}'),
      gives('run2', '{rise} ÷ {pitch2}'),
      gives('common2', '√({run2}² + {rise}²)'),
      gives('hip', `√({run}² + {${otherRun}}² + {rise}²)`),
      gives(
        'hipPlumb',
        `tan⁻¹({pitch} × {${otherPitch}} ÷ √({pitch}² + {${otherPitch}}²))`,
      ),
      gives('hipLevel', '90° − {hipPlumb}'),
      gives('cheek', `tan⁻¹({pitch} ÷ {${otherPitch}})`),
      gives('cheek2', '90° − {cheek}'),
    ];
  },
  goal: ['common', 'hip'],
  lead: ['common', 'rise', 'run'],
  beside: ['hip'],
  sketch: ({ run = 0, rise = 0, run2 }) => {
    const ridge: Point = [run, rise];
    const eave: Point = [run + (run2 ?? run), 0];
    const notch = (from: number, to: number): Point[] => [
      [from, rise / 3],
      [to, rise / 3],
      [to, (2 * rise) / 3],
    ];
    const [first, second] = [(2 * run) / 3, run + (run2 ?? 0) / 3];
    return [
      stroke('filled', [ORIGIN, eave, ridge]),
      stroke('centre', [[run, 0], ridge]),
      stroke('dashed', notch(run / 3, first)),
      run2 !== undefined &&
        stroke('dashed', notch(run + (2 * run2) / 3, second)),
      dimension('common', ORIGIN, ridge, 1),
      dimension('run', ORIGIN, [run, 0], -1),
      dimension('rise', eave, [eave[0], rise], -1),
      run2 !== undefined && dimension('run2', [run, 0], eave, -1),
      minor(dimension('span', ORIGIN, [2 * run, 0], -1)),
      minor(dimension('pitch', [first, rise / 3], [first, (2 * rise) / 3], 0)),
      run2 !== undefined &&
        minor(
          dimension('pitch2', [second, rise / 3], [second, (2 * rise) / 3], 0),
        ),
      corner('plumb', ORIGIN, [run, 0], ridge),
    ];
  },
  example: {
    inputs: { pitch: '9', run: '12 ft' },
    results: { common: '15 FT', plumb: '36.8699°', hip: '19 FT 2-1/2 IN' },
  },
  otherExamples: [{ pitch: '9', pitch2: '9', run: '12 ft' }],
});
