import { choice, Condition, is } from '../../../forms/define/choice';
import {
  always,
  constant,
  FieldSpec,
  input,
  NOT_NEGATIVE,
  result,
  step,
} from '../../../forms/define/field';
import { Measure } from '../../../forms/define/measure';
import { Real, real } from '../../../math/real';
import { METRES } from '../../../math/units';
import {
  AIRFLOW,
  ALTITUDE,
  AMPS,
  BAROMETER,
  BELT_LENGTH,
  DUCT_SIZE,
  HERTZ,
  limitIn,
  MOTOR_POWER,
  POWER,
  RATIO,
  RPM,
  SHARE,
  SHEAVE,
  STATIC,
  TEMPERATURE,
  TURNS,
  VOLTS,
} from '../../airMeasures';
import { AIR_CONSTANTS, AIR_FIELDS } from '../air';

export const drive = choice('drive', ['sheave', 'vfd', 'ecm']);
export const onVfd = is(drive, 'vfd');
export const onBelt = is(drive, 'sheave');
export const onEcm = is(drive, 'ecm');
const onMains = is(drive, 'sheave', 'ecm');
export const change = choice('change', ['motor', 'fan'], onBelt);
export const section = choice('section', ['none', 'A', 'B', 'C'], onBelt);

export const changesFan: Condition = choices =>
  onBelt(choices) && is(change, 'fan')(choices);
const changesMotor: Condition = choices =>
  onBelt(choices) && !changesFan(choices);

const now = (measure: Measure, options?: Partial<FieldSpec>): FieldSpec =>
  input(measure, { measured: true, ...options });
const limit = (measure: Measure, when?: Condition): FieldSpec =>
  result(limitIn(measure, 'toZero'), { when });

/** A belt is named for its section and a whole number of inches, in either system of units. */
const belt = result(BELT_LENGTH, {
  varies: choices => {
    const inches = (length: Real): bigint => length.over(METRES.in).round();
    return {
      measure: {
        ...BELT_LENGTH,
        text: length => `${choices[section.id]}${inches(length)}`,
        inWorking: length => `${inches(length)} IN`,
      },
    };
  },
});

const optional = true;
const range = { notZero: true };

export const FIELDS = {
  cfm1: now(AIRFLOW),
  rpm1: now(RPM),
  sp1: now(STATIC, { range }),
  bhp1: now(POWER),
  cfm2: input(AIRFLOW),
  rpm2: input(RPM),
  sp2: input(STATIC, { range }),
  bhp2: input(POWER),
  designCfm: input(AIRFLOW),
  speedChange: result(SHARE),
  percentOfDesign: result(SHARE),

  motorHp: input(MOTOR_POWER, { optional }),
  ratedAmps: input(AMPS, { optional }),
  amps1: now(AMPS, {
    optional,
    varies: choices => (onVfd(choices) ? { wordsOf: 'outputAmps' } : {}),
  }),
  ampsB: now(AMPS, { optional }),
  ampsC: now(AMPS, { optional }),
  amps2: input(AMPS, {
    optional,
    varies: choices => (onVfd(choices) ? { role: 'result' } : {}),
  }),
  volts: now(VOLTS, { optional, when: onMains }),
  voltsB: now(VOLTS, { optional, when: onMains }),
  voltsC: now(VOLTS, { optional, when: onMains }),
  ratedVolts: input(VOLTS, { when: onMains }),
  noLoadAmps: input(AMPS, {
    optional,
    range: NOT_NEGATIVE,
    when: choices => !onEcm(choices),
  }),
  serviceFactor: input(RATIO, {
    optional,
    range: { from: 1, upTo: 1.5 },
    when: onMains,
  }),
  ratedRpm: input(RPM),
  loadNow: result(SHARE),
  motorLoad: result(SHARE),
  ampsUnbalance: result(SHARE),
  voltsUnbalance: result(SHARE),
  maxRpm: limit(RPM),
  maxCfm: limit(AIRFLOW),
  maxSp: limit(STATIC),
  maxSheave: limit(SHEAVE, changesMotor),
  minFanSheave: result(limitIn(SHEAVE, 'up'), { when: changesFan }),
  maxHz: limit(HERTZ, onVfd),

  sheave1: now(SHEAVE, { when: onBelt }),
  sheave2: input(SHEAVE, { when: changesMotor }),
  fanSheave1: now(SHEAVE, { when: onBelt, optional }),
  fanSheave2: input(SHEAVE, { when: changesFan }),
  centers: input(DUCT_SIZE, { when: onBelt }),
  perTurn: input(SHEAVE, { when: changesMotor }),
  motorRpm: input(RPM, { when: onBelt, measured: true }),
  turns: result(TURNS),
  turnsOpen: step(TURNS),
  beltLength1: result(BELT_LENGTH),
  beltLength2: result(BELT_LENGTH),
  belt1: belt,
  belt2: belt,
  centers2: result(DUCT_SIZE),
  centersOldBelt: result(DUCT_SIZE),
  hz1: now(HERTZ, { when: onVfd }),
  hz2: input(HERTZ, { when: onVfd }),
  // Motors of both 50 and 60 Hz are common where SI is used.
  ratedHz: input(HERTZ, {
    when: onVfd,
    optional,
    fallback: units => (units === 'ip' ? real(60) : undefined),
  }),

  altitude1: { ...AIR_FIELDS.altitude, optional },
  temp1: { ...AIR_FIELDS.temp, optional },
  altitude2: input(ALTITUDE, { range: AIR_FIELDS.altitude.range, optional }),
  temp2: input(TEMPERATURE, { range: AIR_FIELDS.temp.range, optional }),

  ratio: step(RATIO),
  barometer1: step(BAROMETER),
  barometer2: step(BAROMETER),
  densityRatio: step(RATIO),
  share1: step(SHARE),
  share2: step(SHARE),
  outputAmps: step(AMPS),
  ampsAtMost: step(AMPS),
  highestAmps: step(AMPS),
  meanAmps: step(AMPS),
  meanVolts: step(VOLTS),
  noLoadRising: step(AMPS),
  noLoadFalling: step(AMPS),
  loadFactor: step(RATIO),
  fullLoadFactor: step(RATIO),
  powerLoad: step(SHARE),
  ofLimit: step(SHARE),
  limit: step(RATIO),
  coldFactor: step(RATIO),
  coldAmps: step(AMPS),
  coldLoad: step(SHARE),
  ofRatedRpm: step(SHARE),
  wrap: step(BELT_LENGTH),
  shortestBelt: step(BELT_LENGTH),
} satisfies Record<string, FieldSpec>;

/** How much longer a classical belt's datum length is than its number, from Machinery's Handbook. */
const DATUM_ALLOWANCE: Partial<Record<string, number>> = {
  A: 1.3,
  B: 1.8,
  C: 2.9,
};

export const CONSTANTS = {
  ...AIR_CONSTANTS,
  LONGEST_BELT: constant(BELT_LENGTH, METRES.in.times(210.5)),
  DATUM: {
    ...constant(BELT_LENGTH, 0),
    when: choices => onBelt(choices) && !is(section, 'none')(choices),
    varies: choices => ({
      fallback: always(
        METRES.in.times(DATUM_ALLOWANCE[choices[section.id] ?? ''] ?? 0),
      ),
    }),
  },
} satisfies Record<string, FieldSpec>;

export type Id = keyof typeof FIELDS | keyof typeof CONSTANTS;

/** The New values that say how the fan is to change. */
export const PLANNED: readonly Id[] = [
  'cfm2',
  'rpm2',
  'sp2',
  'bhp2',
  'amps2',
  'sheave2',
  'fanSheave2',
  'hz2',
];
export const NEW_AIR: readonly Id[] = ['altitude2', 'temp2'];
