/** The fan laws: any complete row gives the speed ratio, and that fills the rest. */
import { Situation } from '../../../forms/define/form';
import { gives, lastResort, Rule } from '../../../forms/define/rule';
import { barometerRule } from '../air';
import { changesFan, Id, NEW_AIR, onVfd } from './fields';

const hasNewAir = ({ typed }: Situation<Id>): boolean => NEW_AIR.some(typed);

/** What static and power are multiplied by, besides the speed. */
const byAir = (situation: Situation<Id>): ' × {densityRatio}' | '' =>
  hasNewAir(situation) ? ' × {densityRatio}' : '';

function airRules({ typed }: Situation<Id>): Rule<Id>[] {
  if (!typed('altitude2')) {
    return [gives('densityRatio', '{temp1} ÷ {temp2}')];
  }
  return [
    barometerRule('barometer1', 'altitude1'),
    barometerRule('barometer2', 'altitude2'),
    gives(
      'densityRatio',
      `{barometer2} ÷ {barometer1}${typed('temp2') ? ' × {temp1} ÷ {temp2}' : ''}`,
    ),
  ];
}

export function lawRules(situation: Situation<Id>): Rule<Id>[] {
  const { choices, typed } = situation;
  const air = byAir(situation);
  const lessAir = air && ' ÷ {densityRatio}';
  const vfd = onVfd(choices);
  const withSpeed = vfd
    ? (['cfm', 'rpm', 'hz'] as const)
    : changesFan(choices)
      ? (['cfm', 'rpm'] as const)
      : (['cfm', 'rpm', 'sheave'] as const);
  const rows = [...withSpeed, 'sp', 'bhp', 'amps', 'fanSheave'] as const;
  const checksAsItIs =
    (hasNewAir(situation) ||
      (['motorHp', 'ratedAmps', 'ratedRpm'] as const).some(typed)) &&
    !rows.some(row => typed(`${row}2`));
  return [
    ...airRules(situation),
    ...withSpeed.flatMap(row => [
      gives('ratio', `{${row}2} ÷ {${row}1}`),
      gives(`${row}2`, `{${row}1} × {ratio}`),
      gives(`${row}1`, `{${row}2} ÷ {ratio}`),
    ]),
    gives('ratio', '{fanSheave1} ÷ {fanSheave2}'),
    gives('fanSheave2', '{fanSheave1} ÷ {ratio}'),
    gives('fanSheave1', '{fanSheave2} × {ratio}'),
    gives('ratio', `√({sp2} ÷ {sp1}${lessAir})`),
    gives('sp2', `{sp1} × {ratio}²${air}`),
    gives('sp1', `{sp2} ÷ {ratio}²${lessAir}`),
    gives('ratio', `³√({bhp2} ÷ {bhp1}${lessAir})`),
    gives('bhp2', `{bhp1} × {ratio}³${air}`),
    gives('bhp1', `{bhp2} ÷ {ratio}³${lessAir}`),
    gives('loadFactor', `{ratio}³${air}${vfd ? ' × {share1} ÷ {share2}' : ''}`),
    // On a VFD the load also follows the motor's share of its power, so it can't give the ratio.
    ...(vfd ? [] : [gives('ratio', `³√({loadFactor}${lessAir})`)]),
    ...(checksAsItIs ? rows : []).map((row): Rule<Id> =>
      lastResort({ ...gives('ratio', '1'), needs: [`${row}1`] }),
    ),
    gives('speedChange', '{ratio} − 1'),
    gives('percentOfDesign', '{cfm2} ÷ {designCfm}'),
    gives('ofRatedRpm', '{rpm2} ÷ {ratedRpm}'),
  ];
}
