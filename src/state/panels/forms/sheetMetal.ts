import {
  angleOfChord,
  angleOfRise,
  arcFactor,
  arcLength,
  chordOf,
  riseOf,
  sectorArea,
  segmentArea,
  segmentRadius,
} from '../../math/circles';
import { ONE } from '../../math/real';
import {
  diagonalForRise,
  diagonalForRun,
  otherCoordinate,
  riseAlong,
  runAlong,
} from '../../math/triangles';
import { direction, hypotenuse } from '../../math/trig';
import { answers, field, Form, inputs, rule } from '../form';
import { ANGLE, AREA, LENGTH } from '../measures';
import { ANY, PART_CIRCLE } from '../ranges';

export const polar: Form = {
  id: 'polar',
  layout: [
    inputs(
      field('x', LENGTH, { range: ANY }),
      field('y', LENGTH, { range: ANY }),
      field('radius', LENGTH),
      field('angle', ANGLE, { range: ANY, label: 'polarAngle' }),
    ),
    answers(),
  ],
  rules: () => [
    rule('radius', ['x', 'y'], hypotenuse),
    rule('radius', ['x', 'angle'], diagonalForRun),
    rule('radius', ['y', 'angle'], diagonalForRise),
    rule('x', ['radius', 'angle'], runAlong),
    rule('y', ['radius', 'angle'], riseAlong),
    { ...rule('x', ['radius', 'y'], otherCoordinate), blame: 'radius' },
    { ...rule('y', ['radius', 'x'], otherCoordinate), blame: 'radius' },
    rule('angle', ['x', 'y'], direction),
  ],
};

export const segment: Form = {
  id: 'segment',
  layout: [
    inputs(
      field('chord', LENGTH),
      field('rise', LENGTH, { label: 'segmentRise' }),
      field('radius', LENGTH),
      field('angle', ANGLE, { range: PART_CIRCLE, label: 'arcAngle' }),
      field('arc', LENGTH),
    ),
    answers(field('sectorArea', AREA), field('segmentArea', AREA)),
  ],
  rules: () => [
    rule('radius', ['chord', 'rise'], segmentRadius),
    rule('radius', ['chord', 'angle'], (chord, angle) =>
      chord.over(chordOf(ONE, angle)),
    ),
    rule('radius', ['rise', 'angle'], (rise, angle) =>
      rise.over(riseOf(ONE, angle)),
    ),
    rule('radius', ['arc', 'angle'], arcFactor),
    // The rise tells a major arc from a minor one, so it goes before the chord.
    { ...rule('angle', ['rise', 'radius'], angleOfRise), blame: 'rise' },
    { ...rule('angle', ['chord', 'radius'], angleOfChord), blame: 'chord' },
    { ...rule('angle', ['arc', 'radius'], arcFactor), blame: 'arc' },
    rule('chord', ['radius', 'angle'], chordOf),
    rule('rise', ['radius', 'angle'], riseOf),
    rule('arc', ['radius', 'angle'], arcLength),
    rule('sectorArea', ['radius', 'angle'], sectorArea),
    rule('segmentArea', ['radius', 'angle'], segmentArea),
  ],
};
