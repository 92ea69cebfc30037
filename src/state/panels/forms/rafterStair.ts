import { half, twice } from '../../math/circles';
import {
  hipAngle,
  hipLength,
  pitchAngle,
  pitchOf,
  riseAtPitch,
  riserCount,
  runAtPitch,
  stringerLength,
} from '../../math/framing';
import { slopeAngle } from '../../math/triangles';
import { complement, hypotenuse } from '../../math/trig';
import {
  answers,
  choice,
  field,
  Form,
  inputs,
  product,
  quotient,
  Rule,
  rule,
  same,
} from '../form';
import {
  ANGLE,
  DECIMAL_LENGTH,
  LENGTH,
  NUMBER,
  PITCH,
  RISER,
} from '../measures';

/** Any two of a pitch, its height and the `run` give the third. */
export const pitchRules = (pitch: string, height: string): Rule[] => [
  rule(pitch, [height, 'run'], pitchOf),
  rule(height, ['run', pitch], riseAtPitch),
  rule('run', [height, pitch], runAtPitch),
];

export const rafter: Form = {
  id: 'rafter',
  layout: [
    choice('roof', 'regular', 'irregular'),
    inputs(field('pitch', PITCH)),
    {
      ...inputs(field('pitch2', PITCH)),
      when: ({ roof }) => roof === 'irregular',
    },
    inputs(field('rise', LENGTH), field('run', LENGTH), field('span', LENGTH)),
    answers(
      field('common', LENGTH),
      field('plumb', ANGLE),
      field('level', ANGLE),
      field('hip', LENGTH),
      field('hipPlumb', ANGLE),
      field('hipLevel', ANGLE),
      field('cheek', ANGLE),
      field('cheek2', ANGLE),
    ),
  ],
  rules: ({ choices }) => {
    const other = choices.roof === 'irregular' ? 'pitch2' : 'pitch';
    return [
      rule('run', ['span'], half),
      rule('span', ['run'], twice),
      ...pitchRules('pitch', 'rise'),
      rule('common', ['run', 'rise'], hypotenuse),
      rule('plumb', ['pitch'], pitchAngle),
      rule('level', ['plumb'], complement),
      rule('hip', ['rise', 'pitch', other], hipLength),
      rule('hipPlumb', ['pitch', other], hipAngle),
      rule('hipLevel', ['hipPlumb'], complement),
      // Second run ÷ run is the same as pitch ÷ second pitch.
      rule('cheek', ['pitch', other], slopeAngle),
      rule('cheek2', ['cheek'], complement),
    ];
  },
};

export const stair: Form = {
  id: 'stair',
  layout: [
    inputs(
      field('rise', LENGTH, { label: 'totalRise' }),
      field('maxRiser', LENGTH),
      field('tread', LENGTH),
    ),
    answers(
      field('risers', NUMBER),
      field('riser', RISER),
      field('treads', NUMBER),
      field('run', LENGTH, { label: 'totalRun' }),
      field('stringer', LENGTH),
      field('angle', ANGLE, { label: 'angleFromLevel' }),
    ),
  ],
  steps: [field('exactRiser', DECIMAL_LENGTH)],
  rules: () => [
    rule('risers', ['rise', 'maxRiser'], riserCount),
    rule('exactRiser', ['rise', 'risers'], quotient, '{rise} ÷ {risers}'),
    rule('riser', ['exactRiser'], same),
    rule('treads', ['risers'], risers => risers.minus(1)),
    rule('run', ['treads', 'tread'], product),
    rule('stringer', ['treads', 'riser', 'tread'], stringerLength),
    rule('angle', ['riser', 'tread'], slopeAngle),
  ],
};
