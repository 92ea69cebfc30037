import {
  pitotVelocity,
  STANDARD_DENSITY,
  velocityPressureOf,
} from '../../math/air';
import { answers, field, Form, inputs, quotient, rule, Values } from '../form';
import { AIRFLOW, VELOCITY, VELOCITY_PRESSURE } from '../airMeasures';
import { NOT_NEGATIVE } from '../ranges';
import { AIR_FOLD, DUCT_BLOCKS, ductRules } from './duct';

const range = NOT_NEGATIVE;

const pitotConstant = (si: boolean): string => (si ? '1.28975' : '4005');
const standard = (si: boolean): string => (si ? '1.2014' : '0.075');
const isStandard = (values: Values): boolean =>
  values.get('density')?.compare(STANDARD_DENSITY) === 0;

/** The pitot formula's working, around the text of a velocity pressure's root. */
export const pitotWorking = (
  root: string,
  values: Values,
  si: boolean,
): string =>
  `${pitotConstant(si)} × ${root}` +
  (isStandard(values) ? '' : ` × √(${standard(si)} ÷ {density})`);

export const velocity: Form = {
  id: 'velocity',
  layout: [
    inputs(
      field('vp', VELOCITY_PRESSURE, { range }),
      field('velocity', VELOCITY, { range }),
      field('cfm', AIRFLOW, { range }),
    ),
    answers(),
    ...DUCT_BLOCKS,
    AIR_FOLD,
  ],
  rules: ({ choices }) => [
    ...ductRules(choices),
    rule('velocity', ['vp', 'density'], pitotVelocity, (values, si) =>
      pitotWorking('√({vp})', values, si),
    ),
    rule(
      'vp',
      ['velocity', 'density'],
      velocityPressureOf,
      (values, si) =>
        `({velocity} ÷ ${pitotConstant(si)})²` +
        (isStandard(values) ? '' : ` × {density} ÷ ${standard(si)}`),
    ),
    rule('velocity', ['cfm', 'area'], quotient, '{cfm} ÷ {area}'),
    rule('area', ['cfm', 'velocity'], quotient, '{cfm} ÷ {velocity}'),
  ],
};
