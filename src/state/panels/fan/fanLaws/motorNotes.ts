/** The verdict on the motor and the wheel. */
import { KnownValues, Note } from '../../../forms/define/form';
import { ONE, Real, real } from '../../../math/real';
import { highestLeg, MOST_NO_LOAD_SHARE } from './amps';
import { Id, onEcm, onVfd } from './fields';
import { words } from './words';

type MotorNote = Note<Id, keyof NonNullable<typeof words.en.notes>>;

const MOTOR_VALUES = [
  'motorHp',
  'ratedAmps',
  'amps1',
  'amps2',
  'noLoadAmps',
  'serviceFactor',
  'ratedVolts',
  'volts',
  'ratedHz',
] as const;

const MOST_AMPS_UNBALANCE = real(0.1);
const MOST_VOLTS_UNBALANCE = real(0.02);

/** What the load still needs: the rest of whichever pair is begun, and a VFD's frequencies. */
function missing({ values, choices }: KnownValues<Id>): Id[] {
  const blank = (...ids: Id[]): Id[] => ids.filter(id => !values[id]);
  const [forAmps, forPower] = [
    blank('ratedAmps', 'amps1'),
    blank('motorHp', 'bhp1'),
  ];
  return [
    ...(forPower.length < forAmps.length ? forPower : forAmps),
    ...(onVfd(choices) ? blank('hz1', 'ratedHz') : []),
    ...(values.ratio ? [] : blank('cfm1', 'cfm2')),
  ];
}

/** Whether the New amps are only a ceiling, for want of the no-load amps. */
const errsHigh = ({ values, typed, choices }: KnownValues<Id>): boolean =>
  !typed('noLoadAmps') &&
  !typed('amps2') &&
  !onEcm(choices) &&
  values.amps2 !== undefined &&
  values.loadFactor?.compare(1) !== 0;

/** Whether some no-load amps would bring the load within what is allowed. */
function mayCarry(known: KnownValues<Id>, allowed: Real): boolean {
  const {
    loadFactor: f,
    ratedAmps,
    powerLoad,
    [highestLeg(known)]: amps,
  } = known.values;
  if (
    !f ||
    !amps ||
    !ratedAmps ||
    !errsHigh(known) ||
    powerLoad?.exceeds(allowed)
  ) {
    return false;
  }
  const share = real(f.exceeds(1) ? MOST_NO_LOAD_SHARE : 0).squared();
  const least = amps.times(
    share.plus(f.squared().times(ONE.minus(share))).sqrt(),
  );
  return !least.over(ratedAmps).exceeds(allowed);
}

function verdict(known: KnownValues<Id>, load: Real, allowed: Real): MotorNote {
  const { loadFactor } = known.values;
  const meter = 'motorLoad';
  if (load.exceeds(allowed)) {
    const planned = mayCarry(known, allowed) ? 'mayOverload' : 'wouldOverload';
    return {
      id: 'motorOverloaded',
      wordsOf: loadFactor?.compare(1) === 0 ? undefined : planned,
      tone: 'red',
      meter,
      passes: [meter, allowed],
    };
  }
  return load.exceeds(1)
    ? { id: 'inServiceFactor', tone: 'amber', meter, passes: [meter, ONE] }
    : {
        id: 'motorCarries',
        wordsOf: errsHigh(known) ? 'carriesAtMost' : undefined,
        tone: 'good',
        meter,
      };
}

export function motorNotes(
  known: KnownValues<Id>,
): (MotorNote | false | undefined)[] {
  const { values, typed } = known;
  const { motorLoad, ratio, densityRatio = ONE, ratedRpm } = values;
  const allowed = values.serviceFactor ?? ONE;
  const isRed = motorLoad?.exceeds(allowed) ?? false;
  const carries = motorLoad !== undefined && !isRed;
  const powerRises = ratio?.cubed().times(densityRatio).exceeds(1);
  const over = (
    figure: Id,
    limit: Real | undefined,
    id: MotorNote['id'],
    tone: 'red' | 'amber',
  ): MotorNote | false =>
    limit !== undefined &&
    Boolean(values[figure]?.exceeds(limit)) && {
      id,
      tone,
      passes: [figure, limit],
    };
  return [
    motorLoad && verdict(known, motorLoad, allowed),
    !motorLoad &&
      (powerRises || MOTOR_VALUES.some(typed)) && {
        id: 'motorNotChecked',
        tone: 'amber',
        names: missing(known),
      },
    !isRed && over('loadNow', allowed, 'overloadedNow', 'red'),
    carries && over('coldLoad', allowed, 'coldStart', 'red'),
    over('rpm2', ratedRpm, 'overSpeed', 'red'),
    over('ampsUnbalance', MOST_AMPS_UNBALANCE, 'unbalancedAmps', 'amber'),
    over('voltsUnbalance', MOST_VOLTS_UNBALANCE, 'unbalancedVolts', 'amber'),
    carries &&
      values.amps1 &&
      !values.ratedAmps && { id: 'ampsNotChecked', tone: 'amber' },
    carries &&
      values.bhp1 &&
      !values.motorHp && { id: 'powerNotChecked', tone: 'amber' },
  ];
}
