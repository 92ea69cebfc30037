/** The measures that follow the IP/SI switch, and have their own precision. */
import { formatNumber } from '../format/number';
import { formatQuantity } from '../format/quantity';
import {
  AIR_SCALES,
  formatOn,
  roundedToSafeSide,
  scale,
  Scales,
  VELOCITY_PRESSURE_SCALES,
} from '../format/scales';
import {
  both,
  Context,
  extentMeasure,
  HUNDREDTHS,
  isMetric,
  labelled,
  Measure,
  scaleNow,
} from '../forms/define/measure';
import { DIMENSIONS, Kind } from '../math/dimension';
import { quantity, Style } from '../math/quantity';
import { ONE, Real, real } from '../math/real';
import {
  CELSIUS_ZERO,
  FAHRENHEIT_DEGREE,
  FAHRENHEIT_ZERO,
  INCH_OF_MERCURY,
  LengthUnit,
  METRES,
  POUND_PER_CUBIC_FOOT,
  unitSize,
} from '../math/units';
import { Settings } from '../settings';

const airIsSi = (settings: Settings): boolean => settings.airUnits === 'si';

const TAPE = extentMeasure('length', airIsSi);

/** The IP/SI switch decides over the dimension format. */
export const DUCT_SIZE: Measure = {
  ...TAPE,
  converts: true,
  text: (value, context) => {
    const { settings } = context;
    const isForced = airIsSi(settings) || isMetric(settings);
    const length = TAPE.quantity(value, context);
    return formatQuantity(length, {
      ...settings,
      dimensionFormat: isForced ? 'ftInFrac' : settings.dimensionFormat,
      decimals: length.unit === 'mm' ? 2 : settings.decimals,
    });
  },
};

interface Sent {
  readonly style?: Style;
  readonly ip?: LengthUnit;
  readonly si?: LengthUnit;
}

export const air = (kind: Kind, scales: Scales, sent: Sent = {}): Measure => ({
  kind,
  scales,
  usesSi: airIsSi,
  converts: scales.ip !== scales.si,
  quantity: (value, { settings: { airUnits } }) =>
    kind === 'none'
      ? labelled(scales[airUnits], value)
      : {
          ...quantity(value, DIMENSIONS[kind], sent[airUnits]),
          style: sent.style ?? null,
        },
  text: (value, { settings }) => formatOn(scales[settings.airUnits], value),
});

export const plain = (label: string, decimals = 1): Measure =>
  air('none', both(scale(label, ONE, decimals)));

export const decimalLength = (
  inchDecimals: number,
  mmDecimals = 1,
): Measure => ({
  scaleIn: TAPE.scaleIn,
  ...air(
    'length',
    {
      ip: scale('IN', METRES.in, inchDecimals),
      si: scale('MM', METRES.mm, mmDecimals),
    },
    { style: 'decimal', ip: 'in', si: 'mm' },
  ),
});

export const AIRFLOW = air('flow', AIR_SCALES.flow);
export const VELOCITY = air('speed', AIR_SCALES.speed);
export const STATIC = air('pressure', AIR_SCALES.pressure);
export const VELOCITY_PRESSURE = air('pressure', VELOCITY_PRESSURE_SCALES, {
  style: 'fine',
});
export const BAROMETER = air('pressure', {
  ip: scale('IN HG', INCH_OF_MERCURY, 2),
  si: scale('KPA', real(1000), 2),
});
export const POWER = air('power', AIR_SCALES.power);
export const MOTOR_POWER = air('power', {
  ...AIR_SCALES.power,
  ip: { ...AIR_SCALES.power.ip, label: 'HP' },
});
export const SHEAVE = decimalLength(3);
export const BELT_LENGTH = decimalLength(1);
export const ALTITUDE = air(
  'length',
  { ip: scale('FT', METRES.ft, 1), si: scale('M', ONE, 1) },
  { style: 'decimal', ip: 'ft', si: 'm' },
);
export const DUCT_AREA = air(
  'area',
  { ip: scale('SQ FT', unitSize('ft', 2), 4), si: scale('SQ M', ONE, 4) },
  { ip: 'ft', si: 'm' },
);

export const TEMPERATURE: Measure = {
  ...air('none', {
    ip: { ...scale('°F', FAHRENHEIT_DEGREE, 1), zero: FAHRENHEIT_ZERO },
    si: { ...scale('°C', ONE, 1), zero: CELSIUS_ZERO },
  }),
  // The formulas take it from absolute zero.
  inWorking: (kelvins, { settings }) =>
    airIsSi(settings)
      ? `${formatNumber(kelvins, 2)} K`
      : `${formatNumber(kelvins.over(FAHRENHEIT_DEGREE), 2)} °R`,
};
export const DENSITY = air('none', {
  ip: scale('LB/CU FT', POUND_PER_CUBIC_FOOT, 4),
  si: scale('KG/CU M', ONE, 4),
});

export const RPM = plain('RPM');
export const HERTZ = plain('HZ');
export const AMPS = plain('A');
export const VOLTS = plain('V');
export const TURNS = plain('');
export const RATIO = plain('', 4);
export const SHARE = air('none', both(HUNDREDTHS));

// Constants read in full in the working.
export const PITOT_SPEED = air('speed', {
  ...AIR_SCALES.speed,
  si: { ...AIR_SCALES.speed.si, decimals: 4 },
});
export const LAPSE = air('none', {
  ip: scale('/FT', ONE.over(METRES.ft), 10),
  si: scale('/M', ONE, 10),
});

// An outlet, a unit and a report are read to what an instrument can tell.
export const WHOLE_AIRFLOW = air('flow', {
  ip: { ...AIR_SCALES.flow.ip, decimals: 0 },
  si: { ...AIR_SCALES.flow.si, decimals: 0, finerUnder: 100 },
});
export const WHOLE_VELOCITY = air('speed', {
  ...AIR_SCALES.speed,
  ip: { ...AIR_SCALES.speed.ip, decimals: 0 },
});
export const WHOLE_RPM = plain('RPM', 0);

/** A limit, which is rounded on its safe side so that it can be typed back in. */
export function limitIn(measure: Measure, direction: 'toZero' | 'up'): Measure {
  const cut = (value: Real, { settings }: Context): Real =>
    roundedToSafeSide(scaleNow(measure, settings), value, direction);
  return {
    ...measure,
    text: (value, context) => measure.text(cut(value, context), context),
    quantity: (value, context) =>
      measure.quantity(cut(value, context), context),
  };
}
