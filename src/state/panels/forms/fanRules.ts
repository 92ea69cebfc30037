/** The fan laws: any complete row gives the speed ratio, and that fills the rest. */
import { fanFactor, Law, speedRatio } from '../../math/fan';
import { ONE } from '../../math/real';
import { Choices, quotient, Rule, rule, Situation, Values } from '../form';
import { densityRule } from './air';

export const EXPONENTS = { 1: '', 2: '²', 3: '³' };
const ROOTS = { 1: '', 2: '√', 3: '³√' };

const NEW_AIR = ['altitude2', 'temp2'];

export const onVfd = ({ drive }: Choices): boolean => drive === 'vfd';

function rowsOf({ choices }: Situation): [string, Law][] {
  // A VFD changes the volts along with the speed, so amps no longer follow power.
  const byDrive: [string, Law][] = onVfd(choices)
    ? [['hz', 1]]
    : [
        ['sheave', 1],
        ['amps', 3],
      ];
  return [['cfm', 1], ['rpm', 1], ['sp', 2], ['bhp', 3], ...byDrive];
}

export function airRules({ typed }: Situation): Rule[] {
  if (!NEW_AIR.some(id => typed.has(id))) {
    return [rule('densityRatio', [], () => ONE)];
  }
  const newOrNow = (id: string): string =>
    typed.has(`${id}2`) ? `${id}2` : `${id}1`;
  return [
    densityRule('density1', 'altitude1', 'temp1'),
    densityRule('density2', newOrNow('altitude'), newOrNow('temp')),
    rule(
      'densityRatio',
      ['density2', 'density1'],
      quotient,
      '{density2} ÷ {density1}',
    ),
  ];
}

function rowRules([row, law]: [string, Law]): Rule[] {
  const [now, next] = [`${row}1`, `${row}2`];
  const byAir = (values: Values, sign: string): string =>
    law > 1 && values.has('density2') ? ` ${sign} {densityRatio}` : '';
  const scaled = (from: string, sign: string, values: Values): string =>
    `{${from}} ${sign} {ratio}${EXPONENTS[law]}${byAir(values, sign)}`;
  return [
    rule(
      'ratio',
      [next, now, 'densityRatio'],
      (to, from, air) => speedRatio(law, to.over(from), air),
      values => {
        const factor = `{${next}} ÷ {${now}}${byAir(values, '÷')}`;
        return law === 1 ? factor : `${ROOTS[law]}(${factor})`;
      },
    ),
    rule(
      next,
      [now, 'ratio', 'densityRatio'],
      (from, ratio, air) => from.times(fanFactor(law, ratio, air)),
      values => scaled(now, '×', values),
    ),
    rule(
      now,
      [next, 'ratio', 'densityRatio'],
      (to, ratio, air) => to.over(fanFactor(law, ratio, air)),
      values => scaled(next, '÷', values),
    ),
  ];
}

export function lawRules(situation: Situation): Rule[] {
  const { typed } = situation;
  const rows = rowsOf(situation);
  const checksAsIs =
    [...NEW_AIR, 'motorHp', 'ratedAmps'].some(id => typed.has(id)) &&
    !rows.some(([row]) => typed.has(`${row}2`));
  return [
    ...rows.flatMap(rowRules),
    ...(checksAsIs ? rows : []).map(([row]) =>
      rule('ratio', [`${row}1`], () => ONE),
    ),
    rule(
      'speedChange',
      ['ratio'],
      ratio => ratio.minus(1).times(100),
      '({ratio} − 1) × 100',
    ),
  ];
}
