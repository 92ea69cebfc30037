import { choice, Condition, is } from '../../../forms/define/choice';
import {
  always,
  constant,
  FieldSpec,
  input,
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
} from '../measures';
import { AIR_CONSTANTS, AIR_FIELDS } from '../air';

export const drive = choice('drive', ['sheave', 'vfd']);
export const onVfd = is(drive, 'vfd');
export const onBelt = is(drive, 'sheave');
export const change = choice('change', ['motor', 'fan'], onBelt);
export const section = choice('section', ['none', 'A', 'B', 'C'], onBelt);

export const changesFan: Condition = choices =>
  onBelt(choices) && is(change, 'fan')(choices);
const changesMotor: Condition = choices =>
  onBelt(choices) && !changesFan(choices);

const now = (measure: Measure, options?: Partial<FieldSpec>): FieldSpec =>
  input(measure, { column: 'now', measured: true, ...options });
const next = (measure: Measure, options?: Partial<FieldSpec>): FieldSpec =>
  input(measure, { column: 'next', ...options });
const limit = (measure: Measure, when?: Condition): FieldSpec =>
  result(measure, { rounds: 'toZero', when });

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

const aside = true;
const range = { notZero: true };

export const FIELDS = {
  cfm1: now(AIRFLOW),
  rpm1: now(RPM),
  sp1: now(STATIC, { range }),
  bhp1: now(POWER),
  cfm2: next(AIRFLOW),
  rpm2: next(RPM),
  sp2: next(STATIC, { range }),
  bhp2: next(POWER),
  designCfm: input(AIRFLOW),
  speedChange: result(SHARE),
  percentOfDesign: result(SHARE),

  motorHp: input(MOTOR_POWER, { aside }),
  ratedAmps: input(AMPS, { aside }),
  amps1: now(AMPS, { aside }),
  amps2: next(AMPS, {
    aside,
    varies: choices => (onVfd(choices) ? { role: 'result' } : {}),
  }),
  ratedVolts: input(VOLTS, { when: onBelt }),
  volts: input(VOLTS, { when: onBelt }),
  ratedRpm: input(RPM),
  loadNow: result(SHARE),
  motorLoad: result(SHARE),
  maxRpm: limit(RPM),
  maxCfm: limit(AIRFLOW),
  maxSp: limit(STATIC),
  maxSheave: limit(SHEAVE, changesMotor),
  minFanSheave: result(SHEAVE, { rounds: 'up', when: changesFan }),
  maxHz: limit(HERTZ, onVfd),

  sheave1: now(SHEAVE, { when: onBelt }),
  sheave2: next(SHEAVE, { when: changesMotor }),
  fanSheave1: now(SHEAVE, { when: onBelt }),
  fanSheave2: next(SHEAVE, { when: changesFan }),
  centers: input(DUCT_SIZE, { when: onBelt }),
  perTurn: input(SHEAVE, { when: changesMotor }),
  motorRpm: input(RPM, { when: onBelt, measured: true }),
  turns: result(TURNS, {
    namedAs: values =>
      values.get('ratio')?.compare(1) === -1 ? 'turnsOpen' : undefined,
  }),
  turnsOpen: step(TURNS),
  beltLength1: result(BELT_LENGTH, { column: 'now' }),
  beltLength2: result(BELT_LENGTH, { column: 'next' }),
  belt1: { ...belt, column: 'now' },
  belt2: { ...belt, column: 'next' },
  centers2: result(DUCT_SIZE),
  centersOldBelt: result(DUCT_SIZE),
  hz1: now(HERTZ, { when: onVfd }),
  hz2: next(HERTZ, { when: onVfd }),
  // Motors of both 50 and 60 Hz are common where SI is used.
  ratedHz: input(HERTZ, {
    when: onVfd,
    aside,
    fallback: ({ airUnits }) => (airUnits === 'ip' ? real(60) : undefined),
  }),

  altitude1: { ...AIR_FIELDS.altitude, column: 'now', aside },
  temp1: { ...AIR_FIELDS.temp, column: 'now', aside },
  altitude2: next(ALTITUDE, { range: AIR_FIELDS.altitude.range, aside }),
  temp2: next(TEMPERATURE, { range: AIR_FIELDS.temp.range, aside }),

  ratio: step(RATIO),
  barometer1: step(BAROMETER, { column: 'now' }),
  barometer2: step(BAROMETER, { column: 'next' }),
  densityRatio: step(RATIO),
  share1: step(SHARE, { column: 'now' }),
  share2: step(SHARE, { column: 'next' }),
  limit: step(RATIO),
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
