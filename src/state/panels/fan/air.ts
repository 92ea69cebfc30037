/** The air, and the velocity that a pitot reading means in it. */
import {
  always,
  ANY,
  constant,
  input,
  Range,
  step,
} from '../../forms/define/field';
import { fields, fold } from '../../forms/define/form';
import { Check, computes, gives, must, Rule } from '../../forms/define/rule';
import { CRITICAL_TEMPERATURE, saturationPressure } from '../../math/air';
import { real } from '../../math/real';
import {
  fahrenheit,
  FPM,
  INCH_OF_MERCURY,
  INCH_OF_WATER,
  METRES,
  POUND_PER_CUBIC_FOOT,
} from '../../math/units';
import {
  ALTITUDE,
  BAROMETER,
  DENSITY,
  LAPSE,
  PITOT_SPEED,
  RATIO,
  SHARE,
  STATIC,
  TEMPERATURE,
  VELOCITY_PRESSURE,
} from '../airMeasures';

const measured = true;

const STANDARD_TEMPERATURE = fahrenheit(70);

/** The velocity of standard air at a velocity pressure of one inch of water. */
export const PITOT_VELOCITY = FPM.times(4005);

export const AIR_CONSTANTS = {
  SEA_LEVEL: constant(BAROMETER, INCH_OF_MERCURY.times(29.921)),
  LAPSE: constant(LAPSE, real(0.0000068754).over(METRES.ft)),
  STANDARD_TEMP: constant(TEMPERATURE, STANDARD_TEMPERATURE),
  CRITICAL_TEMP: constant(TEMPERATURE, CRITICAL_TEMPERATURE),
  STANDARD_DENSITY: constant(DENSITY, POUND_PER_CUBIC_FOOT.times(0.075)),
  PITOT: constant(PITOT_SPEED, PITOT_VELOCITY),
  UNIT_VP: constant(VELOCITY_PRESSURE, INCH_OF_WATER),
};

export const AIR_FIELDS = {
  altitude: input(ALTITUDE, {
    measured,
    range: { from: METRES.ft.times(-1500), upTo: METRES.ft.times(20000) },
    fallback: always(0),
  }),
  temp: input(TEMPERATURE, {
    measured,
    range: { from: fahrenheit(-60), upTo: fahrenheit(1000) },
    fallback: always(STANDARD_TEMPERATURE),
  }),
  barometer: input(BAROMETER, {
    measured,
    typedRange: {
      from: INCH_OF_MERCURY.times(10),
      upTo: INCH_OF_MERCURY.times(35),
    },
  }),
  ductStatic: input(STATIC, { measured, range: ANY, fallback: always(0) }),
  humidity: input(SHARE, {
    measured,
    range: { from: 0, upTo: 1 },
    fallback: always(0),
  }),
  density: input(DENSITY, {
    measured,
    typedRange: {
      from: POUND_PER_CUBIC_FOOT.times(0.005),
      upTo: POUND_PER_CUBIC_FOOT.times(0.5),
    },
  }),
  pitot: input(RATIO, { range: { above: 0, upTo: 2 }, fallback: always(1) }),
  pressure: step(BAROMETER),
  vapour: step(BAROMETER),
  saturation: step(BAROMETER),
};

/** Anything higher is almost surely a velocity, typed in the wrong place. */
export const PITOT_RANGE: Range = {
  upTo: INCH_OF_WATER.times(25),
  problem: 'isVelocity',
};

export const AIR_FOLD = fold(
  'air',
  fields(
    'altitude',
    'temp',
    'barometer',
    'ductStatic',
    'humidity',
    'density',
    'pitot',
  ),
);

type Id = keyof typeof AIR_FIELDS | keyof typeof AIR_CONSTANTS;

/** The standard atmosphere. */
export const barometerRule = <Gives extends string, Altitude extends string>(
  id: Gives,
  altitude: Altitude,
): Rule<Gives | Altitude | 'SEA_LEVEL' | 'LAPSE'> =>
  gives(id, `{SEA_LEVEL} × (1 − {LAPSE} × {${altitude}})^5.2559`) as Rule<
    Gives | Altitude
  >;

const CONDITIONS = [
  'altitude',
  'temp',
  'barometer',
  'ductStatic',
  'humidity',
] as const;

export const hasOwnAir = (typed: (id: Id) => boolean): boolean =>
  CONDITIONS.some(typed) || typed('density');

/** A typed barometer or density stands in for what it follows from, and clashes with that only where that is typed too. */
export function densityRules(
  typed: (id: Id) => boolean,
): (Rule<Id> | Check<Id, 'noPressure' | 'tooHumid'> | false)[] {
  if (typed('density') && !CONDITIONS.some(typed)) {
    return [];
  }
  const p = typed('ductStatic') ? 'pressure' : 'barometer';
  const moist = typed('humidity')
    ? (` × (1 − 0.378 × {vapour} ÷ {${p}})` as const)
    : '';
  const density = gives(
    'density',
    `{STANDARD_DENSITY} × {${p}} ÷ {SEA_LEVEL} × {STANDARD_TEMP} ÷ {temp}${moist}`,
  );
  return [
    must('{pressure} > 0', 'ductStatic', 'noPressure'),
    must(`{vapour} < {${p}}`, 'humidity', 'tooHumid'),
    (typed('altitude') || !typed('barometer')) &&
      barometerRule('barometer', 'altitude'),
    typed('ductStatic') && gives('pressure', '{barometer} + {ductStatic}'),
    typed('humidity') &&
      computes('saturation', ['temp', 'CRITICAL_TEMP'], (temp, critical) =>
        saturationPressure(temp.min(critical)),
      ),
    gives('vapour', '{humidity} × {saturation}'),
    // Dry air is an assumption too, and the answers say so.
    { ...density, needs: [...density.needs, 'humidity'] },
  ];
}

export function pitotRules(
  typed: (id: Id) => boolean,
): Record<'velocity' | 'vp', Rule<Id | 'vp' | 'velocity'>> {
  const probe = typed('pitot') ? '{pitot} × {PITOT}' : '{PITOT}';
  const ownAir = hasOwnAir(typed);
  return {
    velocity: gives(
      'velocity',
      `${probe} × √({vp} ÷ {UNIT_VP}${ownAir ? ' × {STANDARD_DENSITY} ÷ {density}' : ''})`,
    ),
    vp: gives(
      'vp',
      `{UNIT_VP} × ({velocity} ÷ (${probe}))²${ownAir ? ' × {density} ÷ {STANDARD_DENSITY}' : ''}`,
    ),
  };
}

export const standardFlowRule = (
  typed: (id: Id) => boolean,
): Rule<Id | 'cfm' | 'scfm'> =>
  gives(
    'scfm',
    hasOwnAir(typed) ? '{cfm} × {density} ÷ {STANDARD_DENSITY}' : '{cfm}',
  );
