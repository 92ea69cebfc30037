import { input, NOT_NEGATIVE, result } from '../../../forms/define/field';
import { defineForm, fields } from '../../../forms/define/form';
import { gives } from '../../../forms/define/rule';
import { AIRFLOW, VELOCITY, VELOCITY_PRESSURE } from '../../airMeasures';
import { DUCT_BLOCKS, DUCT_FIELDS, ductRules, ductShapes } from '../../duct';
import {
  AIR_CONSTANTS,
  AIR_FIELDS,
  AIR_FOLD,
  densityRules,
  PITOT_RANGE,
  pitotRules,
  standardFlowRule,
} from '../air';
import { words } from './words';

const range = NOT_NEGATIVE;

export const velocity = defineForm({
  id: 'velocity',
  words,
  fields: {
    vp: input(VELOCITY_PRESSURE, { range, typedRange: PITOT_RANGE }),
    velocity: input(VELOCITY, { range }),
    cfm: input(AIRFLOW, { range }),
    scfm: result(AIRFLOW),
    ...DUCT_FIELDS,
    ...AIR_FIELDS,
  },
  constants: AIR_CONSTANTS,
  layout: [fields('vp', 'velocity', 'cfm'), ...DUCT_BLOCKS, AIR_FOLD],
  rules: ({ choices, typed }) => [
    ...densityRules(typed),
    ...ductRules(choices),
    ...Object.values(pitotRules(typed)),
    gives('cfm', '{velocity} × {area}'),
    gives('velocity', '{cfm} ÷ {area}'),
    gives('area', '{cfm} ÷ {velocity}'),
    standardFlowRule(typed),
  ],
  goal: ['velocity'],
  lead: ['velocity', 'cfm', 'diameter', 'width', 'height', 'area', 'vp'],
  beside: ['cfm'],
  sketch: (values, { choices }) => ductShapes(values, choices),
  example: {
    inputs: { vp: '0.25', width: '24', height: '12' },
    results: { velocity: '2002.5 FPM', area: '2 SQ FT', cfm: '4005 CFM' },
  },
});
