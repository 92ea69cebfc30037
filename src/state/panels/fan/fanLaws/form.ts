import {
  defineForm,
  fields,
  fold,
  pairs,
  pills,
} from '../../../forms/define/form';
import { must } from '../../../forms/define/rule';
import { words } from './words';
import { beltNotes, beltRules, speedEstimate } from './belt';
import { chart } from './chart';
import { change, CONSTANTS, drive, FIELDS, onBelt, section } from './fields';
import { lawRules } from './laws';
import { motorNotes, motorRules, powerEstimate } from './motor';

export const fanLaws = defineForm({
  id: 'fanLaws',
  words,
  fields: FIELDS,
  constants: CONSTANTS,
  layout: [
    pairs(['cfm1', 'cfm2'], ['rpm1', 'rpm2'], ['sp1', 'sp2'], ['bhp1', 'bhp2']),
    fields('designCfm'),
    fold(
      'motor',
      fields('motorHp', 'ratedAmps'),
      pairs(['amps1', 'amps2']),
      fields(
        'ratedVolts',
        'volts',
        'ratedRpm',
        'loadNow',
        'maxRpm',
        'maxCfm',
        'maxSp',
        'maxSheave',
        'minFanSheave',
        'maxHz',
      ),
    ),
    fold(
      'drive',
      pills(drive),
      pairs(
        ['sheave1', 'sheave2'],
        ['fanSheave1', 'fanSheave2'],
        ['hz1', 'hz2'],
      ),
      fields('ratedHz', 'centers'),
      pills(section),
      fields('perTurn', 'motorRpm'),
      pills(change),
      fields('belt1', 'beltLength1', 'beltLength2', 'centersOldBelt'),
    ),
    fold('air', pairs(['altitude1', 'altitude2'], ['temp1', 'temp2'])),
  ],
  rules: situation => [
    must('{sp1} × {sp2} > 0', 'sp2', 'signsDiffer'),
    powerEstimate(situation),
    speedEstimate(situation),
    ...lawRules(situation),
    ...motorRules(situation),
    ...(onBelt(situation.choices) ? beltRules(situation) : []),
  ],
  notes: solved => [...motorNotes(solved), ...beltNotes(solved)],
  goal: ['ratio'],
  lead: ['rpm2', 'cfm2', 'hz2', 'sheave2', 'fanSheave2', 'speedChange'],
  beside: ['sheave2', 'fanSheave2', 'hz2', 'turns', 'belt2', 'percentOfDesign'],
  chart,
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
