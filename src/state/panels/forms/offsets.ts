import { arcLength, twice } from '../../math/circles';
import {
  elbowAllowance,
  heelRadius,
  ogeeRadius,
  throatRadius,
} from '../../math/ducts';
import { diagonalForRise, runForRise, slopeAngle } from '../../math/triangles';
import { answers, field, Form, inputs, Rule, rule } from '../form';
import { ANGLE, LENGTH } from '../measures';
import { UP_TO_RIGHT } from '../ranges';

const offsetField = field('offset', LENGTH);
const radiusField = field('radius', LENGTH, { label: 'centerlineRadius' });
const widthField = field('width', LENGTH, { label: 'ductWidth' });

const cheekRules = (blame: string): Rule[] => [
  rule('heelRadius', ['radius', 'width'], heelRadius),
  { ...rule('throatRadius', ['radius', 'width'], throatRadius), blame },
];

export const offset: Form = {
  id: 'offset',
  layout: [
    inputs(
      offsetField,
      field('angle', ANGLE, { range: UP_TO_RIGHT, label: 'elbowAngle' }),
      radiusField,
      widthField,
    ),
    answers(
      field('travel', LENGTH),
      field('run', LENGTH, { label: 'offsetRun' }),
      field('straight', LENGTH),
      field('overall', LENGTH),
      field('centerlineArc', LENGTH),
      field('heelWrapper', LENGTH),
      field('throatWrapper', LENGTH),
    ),
  ],
  rules: () => [
    ...cheekRules('radius'),
    rule('travel', ['offset', 'angle'], diagonalForRise),
    rule('run', ['offset', 'angle'], runForRise),
    rule('allowance', ['radius', 'angle'], elbowAllowance),
    rule('straight', ['travel', 'allowance'], (travel, allowance) =>
      allowance.exceeds(travel) ? 'elbowsOverlap' : travel.minus(allowance),
    ),
    rule('overall', ['run', 'allowance'], (run, allowance) =>
      run.plus(allowance),
    ),
    rule('centerlineArc', ['radius', 'angle'], arcLength),
    rule('heelWrapper', ['heelRadius', 'angle'], arcLength),
    rule('throatWrapper', ['throatRadius', 'angle'], arcLength),
  ],
};

export const ogee: Form = {
  id: 'ogee',
  layout: [
    inputs(
      field('length', LENGTH, { label: 'ogeeLength' }),
      offsetField,
      widthField,
    ),
    answers(
      radiusField,
      field('wrapper', LENGTH),
      field('heelRadius', LENGTH),
      field('throatRadius', LENGTH),
      field('slantAngle', ANGLE),
      field('bendAngle', ANGLE),
    ),
  ],
  rules: () => [
    { ...rule('radius', ['length', 'offset'], ogeeRadius), blame: 'offset' },
    ...cheekRules('width'),
    rule('slantAngle', ['offset', 'length'], slopeAngle),
    rule('bendAngle', ['slantAngle'], twice),
    rule('wrapper', ['radius', 'bendAngle'], (radius, bend) =>
      twice(arcLength(radius, bend)),
    ),
  ],
};
