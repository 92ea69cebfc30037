import {
  circleArea,
  circumference,
  columnArea,
  columnVolume,
  coneLateralArea,
  coneVolume,
  half,
  radiusAround,
  radiusOfArea,
  twice,
} from '../../math/circles';
import { hypotenuse } from '../../math/trig';
import { answers, field, Form, inputs, product, rule } from '../form';
import { AREA, LENGTH, VOLUME } from '../measures';

const ROUND_FIELDS = [field('diameter', LENGTH), field('radius', LENGTH)];
const ROUND_RULES = [
  rule('radius', ['diameter'], half),
  rule('diameter', ['radius'], twice),
];
const height = field('height', LENGTH);
const volume = field('volume', VOLUME);

export const box: Form = {
  id: 'box',
  layout: [
    inputs(field('length', LENGTH), field('width', LENGTH), height),
    answers(field('area', AREA, { label: 'baseArea' }), volume),
  ],
  rules: () => [
    rule('area', ['length', 'width'], product),
    rule('volume', ['area', 'height'], product),
  ],
};

export const circle: Form = {
  id: 'circle',
  layout: [
    inputs(
      ...ROUND_FIELDS,
      field('circumference', LENGTH),
      field('area', AREA),
    ),
    answers(),
  ],
  rules: () => [
    ...ROUND_RULES,
    rule('radius', ['circumference'], radiusAround),
    rule('radius', ['area'], radiusOfArea),
    rule('circumference', ['radius'], circumference),
    rule('area', ['radius'], circleArea),
  ],
};

export const column: Form = {
  id: 'column',
  layout: [
    inputs(...ROUND_FIELDS, height),
    answers(field('area', AREA, { label: 'surfaceArea' }), volume),
  ],
  rules: () => [
    ...ROUND_RULES,
    rule('area', ['radius', 'height'], columnArea),
    rule('volume', ['radius', 'height'], columnVolume),
  ],
};

export const cone: Form = {
  id: 'cone',
  layout: [
    inputs(...ROUND_FIELDS, height),
    answers(field('slant', LENGTH), field('lateralArea', AREA), volume),
  ],
  rules: () => [
    ...ROUND_RULES,
    rule('slant', ['radius', 'height'], hypotenuse),
    rule('lateralArea', ['radius', 'slant'], coneLateralArea),
    rule('volume', ['radius', 'height'], coneVolume),
  ],
};
