import {
  defineForm,
  fields,
  fold,
  grid,
  pills,
} from '../../../forms/define/form';
import { must } from '../../../forms/define/rule';
import { ampsRules, legRules, powerEstimate } from './amps';
import { beltNotes, beltRules, speedEstimate } from './belt';
import {
  change,
  CONSTANTS,
  drive,
  FIELDS,
  NEW_AIR,
  onBelt,
  PLANNED,
  section,
} from './fields';
import { lawRules } from './laws';
import { loadRules } from './load';
import { motorNotes } from './motorNotes';
import { words } from './words';

const AFTER_A_CHANGE = [
  'cfm2',
  'rpm2',
  'sp2',
  'bhp2',
  'amps2',
  'hz2',
  'sheave2',
  'fanSheave2',
  'speedChange',
  'turns',
  'beltLength2',
  'belt2',
  'centers2',
  'centersOldBelt',
] as const;

const NOW_AND_NEW = ['now', 'new'] as const;

export const fanLaws = defineForm({
  id: 'fanLaws',
  words,
  fields: FIELDS,
  constants: CONSTANTS,
  layout: [
    grid(
      NOW_AND_NEW,
      ['cfm1', 'cfm2'],
      ['rpm1', 'rpm2'],
      ['sp1', 'sp2'],
      ['bhp1', 'bhp2'],
    ),
    fields('designCfm'),
    fold(
      'motor',
      fields('motorHp', 'ratedAmps'),
      grid([], ['amps1', 'ampsB', 'ampsC'], ['volts', 'voltsB', 'voltsC']),
      fold(
        'more',
        fields(
          'ratedVolts',
          'serviceFactor',
          'noLoadAmps',
          'ratedRpm',
          'amps2',
        ),
      ),
    ),
    fold(
      'drive',
      pills(drive),
      grid(
        NOW_AND_NEW,
        ['sheave1', 'sheave2'],
        ['fanSheave1', 'fanSheave2'],
        ['hz1', 'hz2'],
      ),
      fields('ratedHz', 'centers'),
      pills(section),
      fields('perTurn', 'motorRpm'),
      pills(change),
    ),
    fold(
      'air',
      grid(NOW_AND_NEW, ['altitude1', 'altitude2'], ['temp1', 'temp2']),
    ),
  ],
  rules: situation => [
    must('{sp1} × {sp2} > 0', 'sp2', 'signsDiffer'),
    ...legRules(situation),
    powerEstimate(situation),
    speedEstimate(situation),
    ...lawRules(situation),
    ...ampsRules(situation),
    ...loadRules(situation),
    ...(onBelt(situation.choices) ? beltRules(situation) : []),
  ],
  notes: known => [...motorNotes(known), ...beltNotes(known)],
  goal: ['ratio'],
  lead: [
    'rpm2',
    'cfm2',
    'hz2',
    'sheave2',
    'fanSheave2',
    'speedChange',
    'percentOfDesign',
    'loadNow',
  ],
  // With no New value, the fan is only checked as it is.
  unlisted: ({ typed, values }) =>
    values.ratio && ![...PLANNED, ...NEW_AIR].some(typed) ? AFTER_A_CHANGE : [],
  beside: ['sheave2', 'fanSheave2', 'hz2', 'turns', 'belt2', 'percentOfDesign'],
  example: {
    inputs: {
      cfm1: '2000',
      rpm1: '1000',
      sp1: '0.5',
      bhp1: '1',
      rpm2: '1200',
      motorHp: '2',
    },
    results: {
      cfm2: '2400 CFM',
      sp2: '0.72 IN WC',
      bhp2: '1.728 BHP',
      motorLoad: '86.4%',
      maxRpm: '1259.9 RPM',
    },
  },
});
