/** The Fan panel's measures, which follow its IP/SI switch. */
import {
  AIR_SCALES,
  formatOn,
  readingOn,
  scale,
  Scales,
  VELOCITY_PRESSURE_SCALES,
} from '../format/scales';
import { DIMENSIONS, Kind } from '../math/dimension';
import { quantity, Style } from '../math/quantity';
import { ONE } from '../math/real';
import {
  CELSIUS_ZERO,
  FAHRENHEIT_DEGREE,
  FAHRENHEIT_ZERO,
  INCH_OF_WATER,
  LengthUnit,
  METRES,
  POUND_PER_CUBIC_FOOT,
  unitSize,
} from '../math/units';
import { Settings } from '../settings';
import { both, extentMeasure, isMetric, Measure } from './measures';

const airIsSi = (settings: Settings): boolean => settings.airUnits === 'si';

/** In Fan, the IP/SI switch decides over the dimension format. */
export const DUCT_SIZE: Measure = {
  ...extentMeasure('length', airIsSi, settings =>
    airIsSi(settings) || isMetric(settings)
      ? { dimensionFormat: 'ftInFrac' }
      : {},
  ),
  converts: true,
};

interface Sent {
  readonly style?: Style;
  readonly ip?: LengthUnit;
  readonly si?: LengthUnit;
}

/** A Fan quantity, which has its own precision. One of no kind goes to the calculator as it reads. */
function air(kind: Kind, scales: Scales, sent: Sent = {}): Measure {
  return {
    kind,
    scales,
    usesSi: airIsSi,
    converts: scales.ip !== scales.si,
    setsUnit: false,
    quantity: (value, { settings: { airUnits } }) =>
      kind === 'none'
        ? quantity(readingOn(scales[airUnits], value))
        : {
            ...quantity(value, DIMENSIONS[kind], sent[airUnits]),
            style: sent.style ?? null,
          },
    text: (value, { settings }) => formatOn(scales[settings.airUnits], value),
  };
}

const plain = (label: string, decimals = 1): Measure =>
  air('none', both(scale(label, ONE, decimals)));

export const AIRFLOW = air('flow', AIR_SCALES.flow);
export const VELOCITY = air('speed', AIR_SCALES.speed);
export const STATIC = air('pressure', AIR_SCALES.pressure);
export const VELOCITY_PRESSURE = air('pressure', VELOCITY_PRESSURE_SCALES, {
  style: 'fine',
});
export const POWER = air('power', AIR_SCALES.power);
export const MOTOR_POWER = air('power', {
  ...AIR_SCALES.power,
  ip: { ...AIR_SCALES.power.ip, label: 'HP' },
});
export const SHEAVE = air(
  'length',
  { ip: scale('IN', METRES.in, 3), si: scale('MM', METRES.mm, 1) },
  { style: 'decimal', ip: 'in', si: 'mm' },
);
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
export const TEMPERATURE = air('none', {
  ip: { ...scale('°F', FAHRENHEIT_DEGREE, 1), zero: FAHRENHEIT_ZERO },
  si: { ...scale('°C', ONE, 1), zero: CELSIUS_ZERO },
});
export const DENSITY = air('none', {
  ip: scale('LB/CU FT', POUND_PER_CUBIC_FOOT, 4),
  si: scale('KG/CU M', ONE, 4),
});
export const PRESSURE_ROOT = air('none', {
  ip: scale('', INCH_OF_WATER.sqrt(), 4),
  si: scale('', ONE, 4),
});
export const RPM = plain('RPM');
export const HERTZ = plain('HZ');
export const AMPS = plain('A');
export const VOLTS = plain('V');
export const AIR_PERCENT = plain('%');
export const RATIO = plain('', 4);
