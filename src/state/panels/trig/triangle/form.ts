import { answerChoice, is } from '../../../forms/define/choice';
import { input, result, step } from '../../../forms/define/field';
import { defineForm, fields, pills } from '../../../forms/define/form';
import { ANGLE, AREA, LENGTH } from '../../../forms/define/measure';
import { gives, must, onlyIf } from '../../../forms/define/rule';
import {
  corner,
  dimension,
  minor,
  ORIGIN,
  Point,
  stroke,
  toward,
} from '../../../forms/define/shapes';
import { words } from './words';

const which = answerChoice('which', ['larger', 'smaller']);
const range = { above: 0, under: 180 };

const FACES = { a: 'angleA', b: 'angleB', c: 'angleC' } as const;

/** Each side, with the other two in both orders. */
const ORDERS = [
  ['a', 'b', 'c'],
  ['a', 'c', 'b'],
  ['b', 'c', 'a'],
  ['b', 'a', 'c'],
  ['c', 'a', 'b'],
  ['c', 'b', 'a'],
] as const;

export const triangle = defineForm({
  id: 'triangle',
  words,
  fields: {
    a: input(LENGTH),
    b: input(LENGTH),
    c: input(LENGTH),
    angleA: input(ANGLE, { range }),
    angleB: input(ANGLE, { range }),
    angleC: input(ANGLE, { range }),
    area: result(AREA),
    otherSide: step(LENGTH),
  },
  layout: [fields('a', 'b', 'c', 'angleA', 'angleB', 'angleC'), pills(which)],
  impossible: 'noTriangle',
  rules: ({ choices, typed }) => [
    ...ORDERS.flatMap(([x, y, z]) => [
      typed(x) &&
        typed(y) &&
        typed(z) &&
        must(`{${x}} < {${y}} + {${z}}`, x, 'sidesTooShort'),
      typed(FACES[x]) &&
        typed(FACES[y]) &&
        must(`{${FACES[x]}} + {${FACES[y]}} < 180°`, FACES[y], 'anglesTooWide'),
      typed(x) &&
        typed(y) &&
        typed(FACES[x]) &&
        must(`{${x}} ≥ {${y}} × sin {${FACES[x]}}`, x, 'doesNotReach'),
      gives(FACES[x], `180° − {${FACES[y]}} − {${FACES[z]}}`),
      gives(
        x,
        `√({${y}}² + {${z}}² − 2 × {${y}} × {${z}} × cos {${FACES[x]}})`,
      ),
      gives(
        FACES[x],
        `cos⁻¹(({${y}}² + {${z}}² − {${x}}²) ÷ (2 × {${y}} × {${z}}))`,
      ),
      gives(x, `{${y}} × sin {${FACES[x]}} ÷ sin {${FACES[y]}}`),
    ]),
    // Two sides and the angle that faces one of them. The smaller triangle exists only if that side is the shorter.
    ...ORDERS.flatMap(([x, y, z]) => {
      const foot = `{${y}} × cos {${FACES[x]}}` as const;
      const swing = `√({${x}}² − ({${y}} × sin {${FACES[x]}})²)` as const;
      return [
        is(which, 'smaller')(choices) &&
          onlyIf(`{${x}} < {${y}}`, gives(z, `${foot} − ${swing}`)),
        gives(z, `${foot} + ${swing}`),
        typed(x) &&
          typed(y) &&
          typed(FACES[x]) &&
          gives('otherSide', `({${y}}² − {${x}}²) ÷ {${z}}`),
      ];
    }),
    gives('area', '{a} × {b} × sin {angleC} ÷ 2'),
  ],
  notes: ({ typed, values }) => {
    const third =
      values[ORDERS.map(([side]) => side).find(side => !typed(side)) ?? 'c'];
    const { otherSide } = values;
    return [
      otherSide?.exceeds(0) &&
        third?.compare(otherSide) !== 0 && {
          id: 'twoTriangles',
          tone: 'amber',
        },
    ];
  },
  goal: ['a', 'b', 'c'],
  lead: ['c', 'b', 'a', 'angleA'],
  sketch: ({ b = 0, c = 0, angleA = 0 }) => {
    const atB: Point = [c, 0];
    const atC = toward(ORIGIN, b, angleA);
    return [
      stroke('filled', [ORIGIN, atB, atC]),
      dimension('c', ORIGIN, atB, -1),
      dimension('a', atB, atC, -1),
      dimension('b', atC, ORIGIN, -1),
      corner('angleA', ORIGIN, atB, atC),
      minor(corner('angleB', atB, atC, ORIGIN)),
      minor(corner('angleC', atC, ORIGIN, atB)),
    ];
  },
  example: {
    inputs: { a: '8', b: '5', angleC: '60' },
    results: { c: '7 IN', area: '17.3205 SQ IN' },
  },
});
