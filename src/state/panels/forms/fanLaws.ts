import { real } from '../../math/real';
import { choice, field, Field, Form, Pair } from '../form';
import {
  AIR_PERCENT,
  AIRFLOW,
  AMPS,
  DENSITY,
  HERTZ,
  MOTOR_POWER,
  POWER,
  RATIO,
  RPM,
  SHEAVE,
  STATIC,
  VOLTS,
} from '../airMeasures';
import { altitude, temperature } from './air';
import { airRules, lawRules, onVfd } from './fanRules';
import { estimateRules, motorNotes, motorRules } from './motorRules';

const pair = (row: Field): Pair => [
  { ...row, id: `${row.id}1`, column: 'now', measured: true },
  { ...row, id: `${row.id}2`, column: 'next', fallback: undefined },
];

export const fanLaws: Form = {
  id: 'fanLaws',
  layout: [
    {
      type: 'pairs',
      rows: [
        pair(field('cfm', AIRFLOW)),
        pair(field('rpm', RPM)),
        pair(field('sp', STATIC)),
        pair(field('bhp', POWER)),
      ],
    },
    {
      type: 'answers',
      recap: ['sheave2', 'hz2'],
      fields: [
        field('motorLoad', AIR_PERCENT),
        field('speedChange', AIR_PERCENT),
      ],
    },
    { type: 'chart' },
    {
      type: 'fold',
      id: 'motor',
      blocks: [
        {
          type: 'inputs',
          fields: [field('motorHp', MOTOR_POWER), field('ratedAmps', AMPS)],
        },
        { type: 'pairs', rows: [pair(field('amps', AMPS))] },
        {
          type: 'inputs',
          fields: [
            field('ratedVolts', VOLTS),
            field('volts', VOLTS),
            field('ratedRpm', RPM),
          ],
        },
        {
          type: 'outputs',
          fields: [
            field('maxRpm', RPM),
            field('maxCfm', AIRFLOW),
            field('maxSp', STATIC),
            field('maxSheave', SHEAVE),
            field('maxHz', HERTZ),
          ],
        },
      ],
    },
    {
      type: 'fold',
      id: 'drive',
      blocks: [
        choice('drive', 'sheave', 'vfd'),
        {
          type: 'pairs',
          when: choices => !onVfd(choices),
          rows: [pair(field('sheave', SHEAVE))],
        },
        { type: 'pairs', when: onVfd, rows: [pair(field('hz', HERTZ))] },
        {
          type: 'inputs',
          when: onVfd,
          fields: [field('ratedHz', HERTZ, { fallback: real(60) })],
        },
      ],
    },
    {
      type: 'fold',
      id: 'air',
      blocks: [{ type: 'pairs', rows: [pair(altitude), pair(temperature)] }],
    },
  ],
  steps: [
    field('ratio', RATIO),
    field('density1', DENSITY, { label: 'density', column: 'now' }),
    field('density2', DENSITY, { label: 'density', column: 'next' }),
    field('densityRatio', RATIO),
    field('available', MOTOR_POWER),
    field('limit', RATIO),
  ],
  rules: situation => [
    ...airRules(situation),
    ...estimateRules(situation),
    ...lawRules(situation),
    ...motorRules(situation),
  ],
  notes: motorNotes,
};
