import { scale } from '../../../format/scales';
import { choice, is } from '../../../forms/define/choice';
import {
  always,
  constant,
  FieldSpec,
  input,
  result,
  step,
  table,
} from '../../../forms/define/field';
import { NUMBER } from '../../../forms/define/measure';
import { ONE, real } from '../../../math/real';
import { FPM, INCH_OF_WATER, METRES } from '../../../math/units';
import {
  air,
  decimalLength,
  DUCT_AREA,
  plain,
  RATIO,
  WHOLE_AIRFLOW,
  WHOLE_VELOCITY,
} from '../../airMeasures';
import { AIR_CONSTANTS } from '../../fan/air';
import { REYNOLDS } from './friction';

export const shape = choice('shape', ['round', 'rectangle', 'oval']);
export const material = choice('material', ['metal', 'lined', 'flex']);
export const isRound = is(shape, 'round');
export const isOval = is(shape, 'oval');
export const hasSides = is(shape, 'rectangle', 'oval');

const ROUGHNESS_IN_FEET: Partial<Record<string, number>> = {
  metal: 0.0003,
  lined: 0.003,
  flex: 0.01,
};

const SIZE = decimalLength(1, 0);
const FRICTION = air('none', {
  ip: scale('IN/100 FT', INCH_OF_WATER.over(METRES.ft.times(100)), 3),
  si: scale('PA/M', ONE, 2),
});
const PER_SIZE_AND_SPEED = air('none', {
  ip: scale('/IN·FPM', ONE.over(METRES.in.times(FPM)), 2),
  si: scale('/MM·M/S', ONE.over(METRES.mm), 2),
});

const size = (options: Partial<FieldSpec>): FieldSpec =>
  input(SIZE, {
    typedRange: { from: METRES.in, upTo: METRES.in.times(400) },
    ...options,
  });

export const FIELDS = {
  cfm: input(WHOLE_AIRFLOW),
  friction: input(FRICTION),
  diameter: size({ when: isRound }),
  width: size({ when: hasSides }),
  height: size({ when: hasSides }),
  velocity: input(WHOLE_VELOCITY),
  fitHeight: size({ optional: true }),
  equivalent: result(SIZE),
  fitWidth: result(SIZE),
  stock: result(SIZE),
  ...table(
    { id: 'stockSizes' },
    {
      stockSizes: result(SIZE),
      stockFrictions: result(FRICTION),
      stockVelocities: result(WHOLE_VELOCITY),
    },
  ),
  ...table(
    { id: 'rectangles' },
    { widths: result(SIZE), heights: result(SIZE) },
  ),
  area: step(DUCT_AREA),
  perimeter: step(SIZE),
  roundVelocity: step(WHOLE_VELOCITY),
  reynolds: step(plain('', 0)),
  factor: step(plain('', 5)),
} satisfies Record<string, FieldSpec>;

export const CONSTANTS = {
  PITOT: AIR_CONSTANTS.PITOT,
  UNIT_VP: AIR_CONSTANTS.UNIT_VP,
  REYNOLDS: constant(PER_SIZE_AND_SPEED, REYNOLDS),
  ROUGHNESS: {
    ...constant(RATIO, 0),
    varies: choices => ({
      fallback: always(
        METRES.ft.times(ROUGHNESS_IN_FEET[choices[material.id] ?? ''] ?? 0),
      ),
    }),
  },
  IS_METRIC: {
    ...constant(NUMBER, 0),
    fallback: units => real(Number(units === 'si')),
  },
} satisfies Record<string, FieldSpec>;

export type Id = keyof typeof FIELDS | keyof typeof CONSTANTS;
