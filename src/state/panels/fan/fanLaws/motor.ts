/** The motor check: its load as it stands and at the New speed, and the speed at which that is 100%. */
import { Check, Rule } from '../../../forms/define/rule';
import { Note, Situation, Solved } from '../../../forms/define/form';
import {
  estimate,
  gives,
  higher,
  lastResort,
  lower,
  must,
} from '../../../forms/define/rule';
import { ONE } from '../../../math/real';
import { STANDARD_TEMPERATURE } from '../air';
import { Id, onVfd } from './fields';
import { byAir } from './laws';

/** Measured amps always give an estimate. Amps worked backward give one unless a power was typed. */
export function powerEstimate({
  choices,
  typed,
}: Situation<Id>): Rule<Id> | false {
  const byVolts =
    typed('volts') && typed('ratedVolts') ? ' × {volts} ÷ {ratedVolts}' : '';
  return (
    !typed('bhp1') &&
    (typed('amps1') || !typed('bhp2')) &&
    estimate(
      gives(
        'bhp1',
        `{motorHp} × {amps1} ÷ {ratedAmps}${onVfd(choices) ? ' × {share1}' : byVolts}`,
      ),
    )
  );
}

export function motorRules(
  situation: Situation<Id>,
): (Rule<Id> | Check<Id, 'wrongVolts'> | false)[] {
  const vfd = onVfd(situation.choices);
  const byPower = vfd
    ? '{bhp1} ÷ ({motorHp} × {share1})'
    : '{bhp1} ÷ {motorHp}';
  const byAmps = '{amps1} ÷ {ratedAmps}';
  const factor =
    `{ratio}³${byAir(situation)}${vfd ? ' × {share1} ÷ {share2}' : ''}` as const;
  return [
    must('({volts} ÷ {ratedVolts} − 1)² ≤ 20%²', 'volts', 'wrongVolts'),
    lower('share1', '{hz1} ÷ {ratedHz}', '100%'),
    lower('share2', '{hz2} ÷ {ratedHz}', '100%'),
    vfd && gives('amps2', `{amps1} × ${factor}`),
    higher('loadNow', byAmps, byPower),
    lastResort(gives('loadNow', byAmps)),
    lastResort(gives('loadNow', byPower)),
    gives('motorLoad', `{loadNow} × ${factor}`),
    // Above the rated frequency the motor's power is the limit, and below it the torque, which goes with the square of speed.
    vfd
      ? lower(
          'limit',
          '³√(100% ÷ ({motorLoad} × {share2}))',
          '√({hz2} ÷ {ratedHz} ÷ ({motorLoad} × {share2}))',
        )
      : gives('limit', '³√(100% ÷ {motorLoad})'),
    gives('maxRpm', '{rpm2} × {limit}'),
    gives('maxCfm', '{cfm2} × {limit}'),
    gives('maxSp', '{sp2} × {limit}²'),
    gives('maxSheave', '{sheave2} × {limit}'),
    gives('minFanSheave', '{fanSheave2} ÷ {limit}'),
    gives('maxHz', '{hz2} × {limit}'),
  ];
}

const MOTOR_VALUES = [
  'motorHp',
  'ratedAmps',
  'amps1',
  'amps2',
  'ratedVolts',
  'volts',
  'ratedHz',
] as const;

/** What the load still needs: the rest of whichever pair is begun, and a VFD's frequencies. */
function missing({ values, choices }: Solved<Id>): Id[] {
  const blank = (...ids: Id[]): Id[] => ids.filter(id => !values[id]);
  const [forAmps, forPower] = [
    blank('ratedAmps', 'amps1'),
    blank('motorHp', 'bhp1'),
  ];
  return [
    ...(forPower.length < forAmps.length ? forPower : forAmps),
    ...(onVfd(choices) ? blank('hz1', 'ratedHz') : []),
    ...(values.ratio ? [] : blank('cfm2')),
  ];
}

type MotorNote =
  | 'motorOverloaded'
  | 'motorCarries'
  | 'motorNotChecked'
  | 'ampsNotChecked'
  | 'powerNotChecked'
  | 'overloadedNow'
  | 'coldStart'
  | 'overSpeed';

export function motorNotes(
  solved: Solved<Id>,
): (Note<Id, MotorNote> | false | undefined)[] {
  const { values, typed } = solved;
  const {
    motorLoad,
    loadNow,
    ratio,
    densityRatio = ONE,
    rpm2,
    ratedRpm,
  } = values;
  const isOverloaded = motorLoad?.exceeds(1) ?? false;
  const carries = motorLoad !== undefined && !isOverloaded;
  const powerRises = ratio?.cubed().times(densityRatio).exceeds(1);
  // Density, and so the load, goes inversely with absolute temperature.
  const coldLoad = motorLoad
    ?.times(values.temp2 ?? values.temp1 ?? STANDARD_TEMPERATURE)
    .over(STANDARD_TEMPERATURE);
  return [
    isOverloaded && {
      id: 'motorOverloaded',
      tone: 'red',
      meter: 'motorLoad',
      passes: ['motorLoad', ONE],
    },
    carries && { id: 'motorCarries', tone: 'good', meter: 'motorLoad' },
    !motorLoad &&
      (powerRises || MOTOR_VALUES.some(typed)) && {
        id: 'motorNotChecked',
        tone: 'amber',
        names: missing(solved),
      },
    !isOverloaded &&
      loadNow?.exceeds(1) && {
        id: 'overloadedNow',
        tone: 'red',
        passes: ['loadNow', ONE],
      },
    carries && coldLoad?.exceeds(1) && { id: 'coldStart', tone: 'red' },
    ratedRpm &&
      rpm2?.exceeds(ratedRpm) && {
        id: 'overSpeed',
        tone: 'red',
        passes: ['rpm2', ratedRpm],
      },
    carries &&
      values.amps1 &&
      !values.ratedAmps && { id: 'ampsNotChecked', tone: 'amber' },
    carries &&
      values.bhp1 &&
      !values.motorHp && { id: 'powerNotChecked', tone: 'amber' },
  ];
}
