import { countStrong, forward, pitotVelocity, sum } from '../../math/air';
import { Real, real } from '../../math/real';
import {
  choice,
  field,
  Form,
  inputs,
  notesWhere,
  percentOf,
  quotient,
  Rule,
  rule,
  same,
} from '../form';
import {
  AIR_PERCENT,
  AIRFLOW,
  PRESSURE_ROOT,
  RATIO,
  VELOCITY,
  VELOCITY_PRESSURE,
} from '../airMeasures';
import { ANY, NOT_NEGATIVE } from '../ranges';
import { READINGS } from '../sheet';
import { AIR_FOLD, DUCT_BLOCKS, ductRules } from './duct';
import { pitotWorking } from './velocity';

const EVEN_ABOVE_PERCENT = 75;

/** The mean of the velocities: the root of the mean pressure would read high. */
const pressureRules = (pressures: readonly Real[]): Rule[] => [
  rule(
    'rootSum',
    [READINGS],
    () => sum(pressures.map(vp => vp.sqrt())),
    'Σ√VP',
  ),
  rule(
    'velocity',
    ['rootSum', 'count', 'density'],
    (roots, count, density) =>
      pitotVelocity(roots.over(count).squared(), density),
    (values, si) => pitotWorking('({rootSum} ÷ {count})', values, si),
  ),
  rule('strong', [READINGS], () => real(countStrong(pressures))),
];

/** Meters correct for density themselves. */
const velocityRules = (velocities: readonly Real[]): Rule[] => [
  rule('total', [READINGS], () => sum(velocities), 'ΣV'),
  rule('velocity', ['total', 'count'], quotient, '{total} ÷ {count}'),
  rule('strong', [READINGS], () =>
    real(countStrong(velocities.map(velocity => velocity.squared()))),
  ),
];

export const traverse: Form = {
  id: 'traverse',
  shares: 'velocity',
  layout: [
    ...DUCT_BLOCKS,
    inputs(field('designCfm', AIRFLOW)),
    choice('reading', 'vp', 'velocity'),
    {
      type: 'readings',
      when: ({ reading }) => reading === 'vp',
      field: field(READINGS, VELOCITY_PRESSURE, { range: ANY }),
    },
    {
      type: 'readings',
      when: ({ reading }) => reading === 'velocity',
      field: field(READINGS, VELOCITY, { range: ANY }),
    },
    {
      type: 'answers',
      carries: true,
      fields: [
        field('velocity', VELOCITY, { label: 'meanVelocity' }),
        field('cfm', AIRFLOW),
        field('percentOfDesign', AIR_PERCENT),
        field('goodReadings', AIR_PERCENT),
      ],
    },
    AIR_FOLD,
    {
      type: 'fold',
      id: 'tolerance',
      blocks: [
        inputs(
          field('tolerance', AIR_PERCENT, {
            range: NOT_NEGATIVE,
            fallback: real(10),
          }),
        ),
      ],
    },
  ],
  steps: [
    field('count', RATIO, { label: READINGS }),
    field('strong', RATIO, { label: READINGS }),
    field('total', VELOCITY),
    field('rootSum', PRESSURE_ROOT),
  ],
  rules: ({ choices, readings }) => [
    ...ductRules(choices),
    rule('count', [READINGS], same),
    ...(choices.reading === 'vp' ? pressureRules : velocityRules)(
      readings.map(forward),
    ),
    rule('goodReadings', ['strong', 'count'], percentOf, '{strong} ÷ {count}'),
    rule(
      'percentOfDesign',
      ['cfm', 'designCfm'],
      percentOf,
      '{cfm} ÷ {designCfm}',
    ),
  ],
  notes: (values, { readings }) =>
    notesWhere({
      reverseFlow: readings.some(reading => reading.sign() < 0),
      unevenTraverse:
        values.get('goodReadings')?.exceeds(EVEN_ABOVE_PERCENT) === false,
      offDesign: values
        .get('percentOfDesign')
        ?.minus(100)
        .abs()
        .exceeds(values.get('tolerance') ?? 0),
    }),
};
