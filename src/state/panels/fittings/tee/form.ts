import {
  always,
  input,
  result,
  step,
  table,
} from '../../../forms/define/field';
import { across, defineForm, fields, pills } from '../../../forms/define/form';
import { ANGLE, LENGTH, NUMBER } from '../../../forms/define/measure';
import { computes, eachRow, gives, must } from '../../../forms/define/rule';
import {
  corner,
  dimension,
  moved,
  ORIGIN,
  rectangle,
  stroke,
  toward,
} from '../../../forms/define/shapes';
import {
  DIVISIONS,
  divisions,
  divisionsIn,
  halfWay,
  TURNS,
} from '../divisions';
import { teePattern } from './pattern';
import { words } from './words';

export const tee = defineForm({
  id: 'tee',
  words,
  fields: {
    diameter: input(LENGTH),
    main: input(LENGTH),
    angle: input(ANGLE, {
      range: { above: 0, upTo: 90 },
      fallback: always(90),
    }),
    stretchOut: result(LENGTH),
    holeLength: result(LENGTH),
    ...table(
      { id: 'branch' },
      {
        turns: step(ANGLE),
        asides: step(LENGTH),
        backs: step(LENGTH),
        around: result(LENGTH),
        ordinates: result(LENGTH),
        holeAlong: result(LENGTH),
        holeAcross: result(LENGTH),
      },
    ),
    sine: step(NUMBER),
    cosine: step(NUMBER),
  },
  constants: { DIVISIONS },
  layout: [fields('diameter', 'main', 'angle'), pills(divisions)],
  rules: () => [
    must('{diameter} ≤ {main}', 'diameter', 'branchTooLarge'),
    gives('stretchOut', 'π × {diameter}'),
    gives('sine', 'sin {angle}'),
    gives('cosine', 'cos {angle}'),
    gives('holeLength', '{diameter} ÷ {sine}'),
    TURNS,
    computes('around', ['stretchOut', 'DIVISIONS'], halfWay),
    eachRow(gives('asides', '{diameter} ÷ 2 × sin {turns}')),
    eachRow(gives('backs', '{diameter} ÷ 2 × (1 − cos {turns})')),
    eachRow(
      gives(
        'ordinates',
        '({main} ÷ 2 − √(({main} ÷ 2)² − {asides}²) + {backs} × {cosine}) ÷ {sine}',
      ),
    ),
    eachRow(gives('holeAlong', '{ordinates} × {cosine} + {backs} × {sine}')),
    eachRow(
      gives('holeAcross', '{main} ÷ 2 × ArcK × sin⁻¹(2 × {asides} ÷ {main})'),
    ),
  ],
  goal: ['ordinates'],
  lead: ['stretchOut'],
  listings: known => [
    across('branch', known, ['around', 'ordinates']),
    across('hole', known, ['holeAlong', 'holeAcross']),
  ],
  sketch: ({ diameter = 0, main = 0, angle = 0, holeLength = 0 }) => {
    const [left, right] = [[-holeLength, 0] as const, ORIGIN];
    const tip = toward(right, 0.7 * diameter, angle);
    const otherTip = toward(tip, diameter, angle + 90);
    const end = toward(ORIGIN, 2 * main, 0);
    return [
      stroke(
        'filled',
        moved(rectangle(4 * main + holeLength, main), [
          -2 * main - holeLength,
          -main,
        ]),
      ),
      stroke('filled', [
        left,
        [-holeLength / 2, -main / 5],
        right,
        tip,
        otherTip,
      ]),
      dimension('diameter', otherTip, tip, 1),
      dimension('main', [2 * main, -main], end, -1),
      corner('angle', ORIGIN, end, tip),
    ];
  },
  pattern: ({ diameter = 0, main = 0, angle = 0, ordinates }, { choices }) =>
    ordinates === undefined
      ? undefined
      : teePattern(diameter, main, angle, divisionsIn(choices)),
  example: {
    inputs: { diameter: '8', main: '12', angle: '45' },
    results: { stretchOut: '25-1/8 IN', holeLength: '11-5/16 IN' },
  },
});
