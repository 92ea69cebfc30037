/** What a field holds: how a bare number is taken, and how an answer reads. */
import { formatQuantity } from '../format/quantity';
import {
  AIR_SCALES,
  extentLabel,
  formatOn,
  readingOn,
  scale,
  Scale,
  Scales,
  VELOCITY_PRESSURE_SCALES,
} from '../format/scales';
import { DIMENSIONS, Kind } from '../math/dimension';
import { angleOf, quantity, Quantity, Style } from '../math/quantity';
import { ONE, Real } from '../math/real';
import { ARC_K } from '../math/trig';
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

export interface Context {
  readonly settings: Settings;
  /** The leading unit of the lengths typed in the form. */
  readonly unit: LengthUnit | null;
}

export interface Measure {
  /** The kind of value that it takes, besides a plain number. */
  readonly kind: Kind;
  readonly scales: Scales;
  readonly usesSi: (settings: Settings) => boolean;
  /** Whether typed values are shown converted when `usesSi` changes. */
  readonly converts: boolean;
  /** Whether a typed value counts toward the unit of the answers. */
  readonly setsUnit: boolean;
  readonly perFoot?: boolean;
  /** The value as the calculator receives it. */
  readonly quantity: (value: Real, context: Context) => Quantity;
  readonly text: (value: Real, context: Context) => string;
}

export const scaleOf = ({ scales }: Measure, si: boolean): Scale =>
  si ? scales.si : scales.ip;

/** The unit that a bare number would take now. */
export const unitLabel = (of: Measure, settings: Settings): string =>
  scaleOf(of, of.usesSi(settings)).label;

const both = (only: Scale): Scales => ({ ip: only, si: only });
const airIsSi = (settings: Settings): boolean => settings.airUnits === 'si';
const isMetric = (settings: Settings): boolean =>
  settings.dimensionFormat === 'metric';

/** A measure that reads as the calculator would show it. */
function measure(
  kind: Kind,
  scales: Scales,
  toQuantity: Measure['quantity'],
  adjust: (settings: Settings) => Partial<Settings> = () => ({}),
): Measure {
  return {
    kind,
    scales,
    usesSi: () => false,
    converts: false,
    setsUnit: false,
    quantity: toQuantity,
    text: (value, context) =>
      formatQuantity(toQuantity(value, context), {
        ...context.settings,
        ...adjust(context.settings),
      }),
  };
}

function extentMeasure(
  kind: 'length' | 'area' | 'volume',
  usesSi: Measure['usesSi'] = isMetric,
  adjust?: (settings: Settings) => Partial<Settings>,
): Measure {
  const power = DIMENSIONS[kind].length;
  const on = (unit: LengthUnit): Scale =>
    scale(extentLabel(unit, power), unitSize(unit, power), 4);
  const toQuantity: Measure['quantity'] = (value, { unit, settings }) =>
    quantity(value, DIMENSIONS[kind], unit ?? (usesSi(settings) ? 'mm' : 'in'));
  return {
    ...measure(kind, { ip: on('in'), si: on('mm') }, toQuantity, adjust),
    usesSi,
    setsUnit: true,
  };
}

export const LENGTH = extentMeasure('length');
export const AREA = extentMeasure('area');
export const VOLUME = extentMeasure('volume');

/** Its error adds up over the flight, so it reads at 1/32 or finer. */
export const RISER = extentMeasure('length', isMetric, settings => ({
  fractionDenominator: settings.fractionDenominator === 64 ? 64 : 32,
}));

/** A length with no fraction to round it. */
export const DECIMAL_LENGTH = extentMeasure(
  'length',
  isMetric,
  ({ dimensionFormat }) => ({
    dimensionFormat: dimensionFormat === 'ftInFrac' ? 'decIn' : dimensionFormat,
  }),
);

/** Inches per foot, under every format. */
export const PITCH: Measure = {
  perFoot: true,
  ...measure(
    'length',
    both(LENGTH.scales.ip),
    value => quantity(value, DIMENSIONS.length, 'in'),
    ({ dimensionFormat }) => ({
      dimensionFormat: dimensionFormat === 'ftInFrac' ? 'ftInFrac' : 'decIn',
    }),
  ),
};

export const ANGLE: Measure = {
  ...measure(
    'angle',
    { ip: scale('°', ONE, 4), si: scale('RAD', ONE.over(ARC_K), 4) },
    (value, { settings }) => angleOf(value, settings.angleMode),
  ),
  usesSi: settings => settings.angleMode === 'rad',
};

export const DMS = measure('angle', ANGLE.scales, value =>
  angleOf(value, 'dms'),
);

export const NUMBER = measure('none', both(scale('', ONE, 4)), value =>
  quantity(value),
);

export const PERCENT: Measure = {
  ...NUMBER,
  scales: both(scale('%', ONE, 4)),
  text: (value, context) => `${NUMBER.text(value, context)}%`,
};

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
