/**
 * A motor's amps. They are the no-load amps N and the working amps at right angles, and only the
 * working amps follow the load. Where N is blank it is taken so that the amps err high.
 */
import { Situation } from '../../../forms/define/form';
import {
  Check,
  computes,
  estimate,
  gives,
  lower,
  must,
  onlyIf,
  Rule,
} from '../../../forms/define/rule';
import { Real } from '../../../math/real';
import { highest } from '../../../math/statistics';
import { Id, onEcm, onVfd } from './fields';

type Problem =
  'oneOrThree' | 'wrongVolts' | 'noLoadTooHigh' | 'underNoLoad' | 'needsRating';
export type MotorRule = Rule<Id> | Check<Id, Problem> | false;

const AMP_LEGS = ['amps1', 'ampsB', 'ampsC'] as const;
const VOLT_LEGS = ['volts', 'voltsB', 'voltsC'] as const;

/** Near the measured amps, a small error in N would swing a rising load's amps. */
export const MOST_NO_LOAD_SHARE = 0.75;

export const highestLeg = ({
  typed,
}: Situation<Id>): 'highestAmps' | 'amps1' =>
  typed('ampsB') ? 'highestAmps' : 'amps1';

const unbalance = (a: Real, b: Real, c: Real, mean: Real): Real =>
  highest([a, b, c].map(leg => leg.minus(mean).abs())).over(mean);

export function legRules({ typed }: Situation<Id>): MotorRule[] {
  const oneOrThree = ([first, ...others]: readonly [Id, Id, Id]): MotorRule => {
    const blames = others.find(typed);
    return (
      blames !== undefined &&
      ![first, ...others].every(typed) && {
        needs: [blames],
        passes: () => false,
        blames,
        problem: 'oneOrThree',
      }
    );
  };
  return [
    oneOrThree(AMP_LEGS),
    oneOrThree(VOLT_LEGS),
    ...VOLT_LEGS.map(leg =>
      must(`({${leg}} ÷ {ratedVolts} − 1)² ≤ 20%²`, leg, 'wrongVolts'),
    ),
    ...([...AMP_LEGS, 'ratedAmps'] as const).map(amps =>
      must(`{noLoadAmps} < {${amps}}`, 'noLoadAmps', 'noLoadTooHigh'),
    ),
    typed('ampsB')
      ? computes('highestAmps', AMP_LEGS, (a, b, c) => highest([a, b, c]))
      : gives('highestAmps', '{amps1}'),
    gives('meanAmps', '({amps1} + {ampsB} + {ampsC}) ÷ 3'),
    gives('meanVolts', '({volts} + {voltsB} + {voltsC}) ÷ 3'),
    computes(
      'ampsUnbalance',
      [...AMP_LEGS, 'meanAmps'],
      unbalance,
      'max |({amps1}, {ampsB}, {ampsC}) − {meanAmps}| ÷ {meanAmps}',
    ),
    computes(
      'voltsUnbalance',
      [...VOLT_LEGS, 'meanVolts'],
      unbalance,
      'max |({volts}, {voltsB}, {voltsC}) − {meanVolts}| ÷ {meanVolts}',
    ),
  ];
}

/** Measured amps always give an estimate. Amps worked backward give one unless a power was typed. */
export function powerEstimate({
  choices,
  typed,
}: Situation<Id>): Rule<Id> | false {
  const amps = typed('ampsB') ? 'meanAmps' : 'amps1';
  const volts = typed('voltsB') ? 'meanVolts' : 'volts';
  const byAmps = typed('noLoadAmps')
    ? (`√(({${amps}}² − {noLoadAmps}²) ÷ ({ratedAmps}² − {noLoadAmps}²))` as const)
    : (`{${amps}} ÷ {ratedAmps}` as const);
  const byVolts =
    typed('volts') && typed('ratedVolts')
      ? (` × {${volts}} ÷ {ratedVolts}` as const)
      : '';
  return (
    !typed('bhp1') &&
    (typed('amps1') || !typed('bhp2')) &&
    estimate(
      gives(
        'bhp1',
        `{motorHp} × ${byAmps}${onVfd(choices) ? ' × {share1}' : byVolts}`,
      ),
    )
  );
}

type NoLoad = 'noLoadAmps' | 'noLoadRising' | 'noLoadFalling' | null;

/** The field that stands for N where the load rises, and where it falls. Null is zero. */
const noLoadIn = ({
  choices,
  typed,
}: Situation<Id>): readonly [NoLoad, NoLoad] =>
  typed('noLoadAmps')
    ? ['noLoadRising', 'noLoadAmps']
    : [null, onEcm(choices) ? null : 'noLoadFalling'];

/** The amps once the load is multiplied by a factor. */
export function ampsAt(
  situation: Situation<Id>,
  id: 'amps2' | 'coldAmps',
  f: 'loadFactor' | 'coldFactor',
): Rule<Id>[] {
  const A = highestLeg(situation);
  const [rising, falling] = noLoadIn(situation);
  const errsHigh = id === 'amps2' && falling === 'noLoadFalling';
  const by = (N: NoLoad): Rule<Id> => ({
    ...gives(
      id,
      N ? `√({${N}}² + {${f}}² × ({${A}}² − {${N}}²))` : `{${A}} × {${f}}`,
    ),
    wordsOf: errsHigh ? 'ampsAtMost' : undefined,
  });
  return [
    onlyIf(`{${f}} > 1`, by(rising)),
    onlyIf(`{${f}} < 1`, by(falling)),
    onlyIf(`({${f}} − 1)² ≤ 0`, gives(id, `{${A}}`)),
  ];
}

/** The load factor at which the motor draws these amps. */
export function factorFor(
  situation: Situation<Id>,
  id: 'loadFactor' | 'fullLoadFactor',
  amps: 'amps2' | 'ratedAmps',
): Rule<Id>[] {
  const A = highestLeg(situation);
  const [rising, falling] = noLoadIn(situation);
  const by = (N: NoLoad): Rule<Id> =>
    gives(
      id,
      N
        ? `√(({${amps}}² − {${N}}²) ÷ ({${A}}² − {${N}}²))`
        : `{${amps}} ÷ {${A}}`,
    );
  return [
    onlyIf(`{${amps}} ≥ {${A}}`, by(rising)),
    onlyIf(`{${amps}} < {${A}}`, by(falling)),
  ];
}

/** The Now amps from the New. */
function backward({ choices, typed }: Situation<Id>): Rule<Id>[] {
  const undone = <N extends string>(
    N: N,
  ): `√(${N}² + ({amps2}² − ${N}²) ÷ {loadFactor}²)` =>
    `√(${N}² + ({amps2}² − ${N}²) ÷ {loadFactor}²)`;
  const plain = gives('amps1', '{amps2} ÷ {loadFactor}');
  if (typed('noLoadAmps')) {
    const own = undone('{noLoadAmps}');
    const share = `${MOST_NO_LOAD_SHARE}²` as const;
    return [
      onlyIf('{loadFactor} < 1', gives('amps1', own)),
      lower(
        'amps1',
        own,
        `{amps2} ÷ √(${share} + (1 − ${share}) × {loadFactor}²)`,
      ),
    ];
  }
  return onEcm(choices)
    ? [plain]
    : [
        onlyIf('{loadFactor} ≥ 1', plain),
        onlyIf(
          '{amps2} > {ratedAmps} ÷ 2',
          gives('amps1', undone('({ratedAmps} ÷ 2)')),
        ),
      ];
}

export function ampsRules(situation: Situation<Id>): MotorRule[] {
  const { typed } = situation;
  const A = highestLeg(situation);
  const [, falling] = noLoadIn(situation);
  const fromNew: MotorRule[] = [
    falling !== null && {
      needs: ['amps2', A, falling],
      passes: lookup =>
        lookup('amps2').exceeds(lookup(falling)) ||
        lookup('amps2').compare(lookup(A)) >= 0,
      blames: 'amps2',
      problem: 'underNoLoad',
    },
    must('{amps2} > {noLoadAmps}', 'amps2', 'underNoLoad'),
    falling === 'noLoadFalling' &&
      !typed('ratedAmps') &&
      must(`{amps2} ≥ {${A}}`, 'amps2', 'needsRating'),
    ...factorFor(situation, 'loadFactor', 'amps2'),
    ...backward(situation),
  ];
  return [
    lower('noLoadRising', '{noLoadAmps}', `${MOST_NO_LOAD_SHARE} × {${A}}`),
    lower('noLoadFalling', '{ratedAmps} ÷ 2', `{${A}}`),
    ...ampsAt(situation, 'amps2', 'loadFactor'),
    ...(typed('amps2') ? fromNew : []),
  ];
}
