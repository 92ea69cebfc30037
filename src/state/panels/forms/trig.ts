import {
  angleFacing,
  diagonalForRise,
  diagonalForRun,
  otherLeg,
  riseAlong,
  runAlong,
  sideFacing,
  slopeAngle,
  thirdAngle,
  thirdSide,
  triangleArea,
} from '../../math/triangles';
import { acos, asin, atan, cos, hypotenuse, sin, tan } from '../../math/trig';
import { answers, field, Form, inputs, Rule, rule, same } from '../form';
import { ANGLE, AREA, DMS, LENGTH, NUMBER } from '../measures';
import { ACUTE, ANY, CORNER, SINE } from '../ranges';

export const ratios: Form = {
  id: 'ratios',
  layout: [
    inputs(
      field('angle', ANGLE, { range: ANY }),
      field('sin', NUMBER, { range: SINE }),
      field('cos', NUMBER, { range: SINE }),
      field('tan', NUMBER, { range: ANY }),
    ),
    answers(field('dms', DMS)),
  ],
  rules: () => [
    rule('angle', ['sin'], asin),
    rule('angle', ['cos'], acos),
    rule('angle', ['tan'], atan),
    rule('sin', ['angle'], sin),
    rule('cos', ['angle'], cos),
    rule('tan', ['angle'], angle =>
      cos(angle).sign() === 0 ? 'noTangent' : tan(angle),
    ),
    rule('dms', ['angle'], same),
  ],
};

/** Any two of two square legs and their `diagonal` give the third. */
export const pythagoras = (a: string, b: string): Rule[] => [
  rule('diagonal', [a, b], hypotenuse),
  { ...rule(a, ['diagonal', b], otherLeg), blame: 'diagonal' },
  { ...rule(b, ['diagonal', a], otherLeg), blame: 'diagonal' },
];

export const rightTriangle: Form = {
  id: 'rightTriangle',
  layout: [
    inputs(
      field('run', LENGTH),
      field('rise', LENGTH),
      field('diagonal', LENGTH),
      field('angle', ANGLE, { range: ACUTE, label: 'angleFromRun' }),
    ),
    answers(),
  ],
  rules: () => [
    rule('diagonal', ['run', 'angle'], diagonalForRun),
    rule('diagonal', ['rise', 'angle'], diagonalForRise),
    rule('run', ['diagonal', 'angle'], runAlong),
    rule('rise', ['diagonal', 'angle'], riseAlong),
    ...pythagoras('run', 'rise'),
    rule('angle', ['rise', 'run'], slopeAngle),
  ],
};

const facing = (side: string): string => `angle${side.toUpperCase()}`;

const cornerRules = (side: string, left: string, right: string): Rule[] => [
  rule(side, [left, right, facing(side)], thirdSide),
  rule(facing(side), [facing(left), facing(right)], thirdAngle),
  rule(facing(side), [side, left, right], angleFacing),
  rule(side, [facing(side), left, facing(left)], sideFacing),
  rule(side, [facing(side), right, facing(right)], sideFacing),
];

export const triangle: Form = {
  id: 'triangle',
  layout: [
    inputs(
      field('a', LENGTH),
      field('b', LENGTH),
      field('c', LENGTH),
      field('angleA', ANGLE, { range: CORNER }),
      field('angleB', ANGLE, { range: CORNER }),
      field('angleC', ANGLE, { range: CORNER }),
    ),
    answers(field('area', AREA)),
  ],
  rules: () => [
    ...cornerRules('a', 'b', 'c'),
    ...cornerRules('b', 'c', 'a'),
    ...cornerRules('c', 'a', 'b'),
    rule('area', ['a', 'b', 'angleC'], triangleArea),
  ],
};
