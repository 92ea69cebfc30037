import { pitchAngle, pitchOf } from '../../math/framing';
import { real } from '../../math/real';
import { riseForRun } from '../../math/triangles';
import { METRES } from '../../math/units';
import { answers, field, Form, inputs, percentOf, rule } from '../form';
import { ANGLE, LENGTH, PERCENT, PITCH } from '../measures';
import { ACUTE } from '../ranges';
import { pitchRules } from './rafterStair';
import { pythagoras } from './trig';

export const slope: Form = {
  id: 'slope',
  layout: [
    inputs(
      field('run', LENGTH),
      field('drop', LENGTH),
      field('slope', PITCH),
      field('percent', PERCENT),
      field('angle', ANGLE, { range: ACUTE, label: 'angleFromLevel' }),
    ),
    answers(),
  ],
  rules: () => [
    rule('slope', ['percent'], percent => pitchOf(percent, real(100))),
    rule('slope', ['angle'], angle => riseForRun(METRES.ft, angle)),
    ...pitchRules('slope', 'drop'),
    rule('percent', ['slope'], fall => percentOf(fall, METRES.ft)),
    rule('angle', ['slope'], pitchAngle),
  ],
};

export const squareUp: Form = {
  id: 'squareUp',
  layout: [
    inputs(
      field('length', LENGTH),
      field('width', LENGTH),
      field('diagonal', LENGTH),
    ),
    answers(),
  ],
  rules: () => pythagoras('length', 'width'),
};
