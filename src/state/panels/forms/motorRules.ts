/** The motor check: its load at the new speed, and the speed at which that is 100%. */
import { STANDARD_TEMPERATURE } from '../../math/air';
import {
  estimatedPower,
  fanFactor,
  Law,
  limitFactor,
  vfdLimitFactor,
  vfdShare,
} from '../../math/fan';
import { ONE } from '../../math/real';
import type { Note } from '../../strings/types';
import {
  isAbove,
  notesWhere,
  percentOf,
  Rule,
  rule,
  same,
  Situation,
  Values,
} from '../form';
import { EXPONENTS, onVfd } from './fanRules';

const LIMITS: [gives: string, from: string, Law][] = [
  ['maxRpm', 'rpm2', 1],
  ['maxCfm', 'cfm2', 1],
  ['maxSp', 'sp2', 2],
  ['maxSheave', 'sheave2', 1],
  ['maxHz', 'hz2', 1],
];

const hasFrequency = (typed: ReadonlySet<string>): boolean =>
  typed.has('hz1') || typed.has('hz2');

function estimateRule(typed: ReadonlySet<string>): Rule {
  const needs = ['motorHp', 'amps1', 'ratedAmps'];
  const sum = '{motorHp} × {amps1} ÷ {ratedAmps}';
  if (typed.has('volts') && typed.has('ratedVolts')) {
    return rule(
      'bhp1',
      [...needs, 'volts', 'ratedVolts'],
      (power, amps, ratedAmps, volts, ratedVolts) =>
        estimatedPower(power, amps, ratedAmps, volts.over(ratedVolts)),
      `${sum} × {volts} ÷ {ratedVolts}`,
    );
  }
  if (hasFrequency(typed)) {
    return rule(
      'bhp1',
      [...needs, 'hz1', 'ratedHz'],
      (power, amps, ratedAmps, hz, ratedHz) =>
        estimatedPower(power, amps, ratedAmps, vfdShare(hz, ratedHz)),
      `${sum} × min(1, {hz1} ÷ {ratedHz})`,
    );
  }
  return rule(
    'bhp1',
    needs,
    (power, amps, ratedAmps) => estimatedPower(power, amps, ratedAmps, ONE),
    sum,
  );
}

const BELT_RULES = [
  rule('powerLoad', ['bhp2', 'motorHp'], percentOf),
  rule(
    'limit',
    ['motorLoad'],
    load => limitFactor(load.over(100)),
    '³√(100% ÷ {motorLoad})',
  ),
];

const VFD_RULES = [
  rule(
    'available',
    ['motorHp', 'hz2', 'ratedHz'],
    (power, hz, ratedHz) => power.times(vfdShare(hz, ratedHz)),
    '{motorHp} × min(1, {hz2} ÷ {ratedHz})',
  ),
  rule('powerLoad', ['bhp2', 'available'], percentOf),
  rule(
    'limit',
    ['motorLoad', 'hz2', 'ratedHz'],
    (load, hz, ratedHz) => vfdLimitFactor(load.over(100), hz, ratedHz),
    values =>
      isAbove(values, 'maxHz', values.get('ratedHz'))
        ? '³√(100% ÷ {motorLoad} ÷ min(1, {hz2} ÷ {ratedHz}))'
        : '√(100% ÷ {motorLoad} × max(1, {hz2} ÷ {ratedHz}))',
  ),
];

function loadWorking(values: Values): string {
  const byPower = `{bhp2} ÷ {${values.has('available') ? 'available' : 'motorHp'}}`;
  const byAmps = '{amps2} ÷ {ratedAmps}';
  if (values.has('powerLoad') && values.has('ampLoad')) {
    return `max(${byPower}, ${byAmps})`;
  }
  return values.has('ampLoad') ? byAmps : byPower;
}

/** These follow the fan laws, so that the load waits until both of its shares are known. */
export function motorRules({ typed }: Situation): Rule[] {
  return [
    ...(hasFrequency(typed) ? VFD_RULES : BELT_RULES),
    rule('ampLoad', ['amps2', 'ratedAmps'], percentOf),
    rule(
      'motorLoad',
      ['powerLoad', 'ampLoad'],
      (a, b) => a.max(b),
      loadWorking,
    ),
    rule('motorLoad', ['powerLoad'], same, loadWorking),
    rule('motorLoad', ['ampLoad'], same, loadWorking),
    ...LIMITS.map(([gives, from, law]) =>
      rule(
        gives,
        [from, 'limit'],
        (value, limit) => value.times(fanFactor(law, limit, ONE)),
        `{${from}} × {limit}${EXPONENTS[law]}`,
      ),
    ),
  ];
}

/** Measured amps always give an estimate. Amps worked backward give one unless power was typed. */
export const estimateRules = ({ typed }: Situation): Rule[] =>
  typed.has('amps1') || !typed.has('bhp2')
    ? [{ ...estimateRule(typed), estimate: true }]
    : [];

export function motorNotes(values: Values, situation: Situation): Note[] {
  const overloaded = isAbove(values, 'motorLoad', 100);
  const vfd = onVfd(situation.choices);
  const ampsUnknown = vfd && values.has('amps1') && !values.has('amps2');
  const overAmps = isAbove(values, 'amps1', values.get('ratedAmps'));
  const temperature = values.get('temp2') ?? values.get('temp1');
  // Density, and so the load, goes inversely with absolute temperature.
  const coldLimit = temperature && percentOf(STANDARD_TEMPERATURE, temperature);
  return notesWhere({
    motorOverloaded: overloaded,
    coldStart: !overloaded && isAbove(values, 'motorLoad', coldLimit),
    overSpeed: isAbove(values, 'rpm2', values.get('ratedRpm')),
    overAmps: ampsUnknown && overAmps && !overloaded,
    ampsOnVfd: ampsUnknown && !overAmps,
    noFrequency: vfd && values.has('powerLoad') && !values.has('hz2'),
  });
}
