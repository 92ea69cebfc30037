/** The motor's load as it stands, at the New speed and on a cold start, and the speed at which it is 100%. */
import { Situation } from '../../../forms/define/form';
import {
  gives,
  higher,
  lastResort,
  lower,
  Rule,
} from '../../../forms/define/rule';
import { ampsAt, factorFor, highestLeg } from './amps';
import { Id, onVfd } from './fields';

/** The higher of two loads, or the one that is known. */
const either = (id: Id, byAmps: string, byPower: string | false): Rule<Id>[] =>
  (byPower
    ? [
        higher(id, byAmps, byPower),
        lastResort(gives(id, byAmps)),
        lastResort(gives(id, byPower)),
      ]
    : [gives(id, byAmps)]) as Rule<Id>[];

const cut = (rule: Rule<Id>): Rule<Id> => ({ ...rule, rounded: true });

/** An estimated power counts toward no load or limit. */
export function loadRules(situation: Situation<Id>): Rule<Id>[] {
  const { choices, typed } = situation;
  const vfd = onVfd(choices);
  const hasPower = typed('bhp1') || typed('bhp2');
  const isEstimatedNow = !typed('bhp1') && typed('amps1') && typed('ratedAmps');
  const byPower = <N extends 1 | 2>(
    n: N,
  ): `{bhp${N}} ÷ ({motorHp} × {share${N}})` | `{bhp${N}} ÷ {motorHp}` =>
    vfd ? `{bhp${n}} ÷ ({motorHp} × {share${n}})` : `{bhp${n}} ÷ {motorHp}`;
  // Density, and so the load, goes inversely with absolute temperature.
  const chill =
    `{${typed('temp2') ? 'temp2' : 'temp1'}} ÷ {STANDARD_TEMP}` as const;
  const coldStart = [
    gives('coldFactor', `{loadFactor} × ${chill}`),
    ...ampsAt(situation, 'coldAmps', 'coldFactor'),
    ...either(
      'coldLoad',
      '{coldAmps} ÷ {ratedAmps}',
      hasPower && `{powerLoad} × ${chill}`,
    ),
  ];
  return [
    lower('share1', '{hz1} ÷ {ratedHz}', '100%'),
    lower('share2', '{hz2} ÷ {ratedHz}', '100%'),
    ...(hasPower ? [gives('powerLoad', byPower(2))] : []),
    ...either(
      'loadNow',
      `{${highestLeg(situation)}} ÷ {ratedAmps}`,
      hasPower && !isEstimatedNow && byPower(1),
    ),
    ...either('motorLoad', '{amps2} ÷ {ratedAmps}', hasPower && byPower(2)),
    ...factorFor(situation, 'fullLoadFactor', 'ratedAmps'),
    ...either(
      'ofLimit',
      '{loadFactor} ÷ {fullLoadFactor}',
      hasPower && '{powerLoad}',
    ),
    // Above the rated frequency the motor's power is the limit, and below it the torque, which goes with the square of speed.
    vfd
      ? lower(
          'limit',
          '³√(100% ÷ ({ofLimit} × {share2}))',
          '√({hz2} ÷ {ratedHz} ÷ ({ofLimit} × {share2}))',
        )
      : gives('limit', '³√(100% ÷ {ofLimit})'),
    cut(gives('maxRpm', '{rpm2} × {limit}')),
    cut(gives('maxCfm', '{cfm2} × {limit}')),
    cut(gives('maxSp', '{sp2} × {limit}²')),
    cut(gives('maxSheave', '{sheave2} × {limit}')),
    cut(gives('minFanSheave', '{fanSheave2} ÷ {limit}')),
    cut(gives('maxHz', '{hz2} × {limit}')),
    ...(typed('temp1') || typed('temp2') ? coldStart : []),
  ];
}
