/** What a field holds: how a bare number is taken, and how an answer reads. */
import { formatQuantity } from '../format/quantity';
import { extentLabel, scale, Scale, Scales } from '../format/scales';
import { DIMENSIONS, Kind } from '../math/dimension';
import { angleOf, quantity, Quantity } from '../math/quantity';
import { ONE, Real } from '../math/real';
import { ARC_K } from '../math/trig';
import { LengthUnit, unitSize } from '../math/units';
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

export const both = (only: Scale): Scales => ({ ip: only, si: only });
export const isMetric = (settings: Settings): boolean =>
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

export function extentMeasure(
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
