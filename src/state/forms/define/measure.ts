/** What a field holds: how a bare number is taken, and how an answer reads. */
import { Entry } from '../../entry/entry';
import { formatQuantity } from '../../format/quantity';
import {
  extentLabel,
  formatOn,
  readingOn,
  scale,
  Scale,
  Scales,
} from '../../format/scales';
import { DIMENSIONS, Kind } from '../../math/dimension';
import { angleOf, quantity, Quantity, Style } from '../../math/quantity';
import { ONE, Real } from '../../math/real';
import { ARC_K } from '../../math/trig';
import { isImperial, LengthUnit, unitSize } from '../../math/units';
import { Settings } from '../../settings';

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
  readonly converts?: boolean;
  /** For a length, area or volume that follows, and counts toward, the unit of the form's other lengths. */
  readonly scaleIn?: (unit: LengthUnit) => Scale;
  /** The sign that a value has, whichever is typed. */
  readonly sign?: 1 | -1;
  /** The value as the calculator receives it. */
  readonly quantity: (value: Real, context: Context) => Quantity;
  readonly text: (value: Real, context: Context) => string;
  /** How it reads in a working, where its text would make the sum look wrong. */
  readonly inWorking?: (value: Real, context: Context) => string;
  /** For a measure that has its own ways of being written. Gives the value, and how it was read. */
  readonly read?: (
    given: Entry | Quantity,
    si: boolean,
  ) => { value: Real; text: string };
}

export const scaleOf = ({ scales }: Measure, si: boolean): Scale =>
  si ? scales.si : scales.ip;

/** The scale that a bare number would take now. */
export const scaleNow = (measure: Measure, settings: Settings): Scale =>
  scaleOf(measure, measure.usesSi(settings));

export const both = (only: Scale): Scales => ({ ip: only, si: only });

export const isMetric = (settings: Settings): boolean =>
  settings.dimensionFormat === 'metric';

/** A plain number goes to the calculator as it reads, with its unit's name. A percent goes as a hundredth. */
export function labelled(on: Scale, value: Real): Quantity {
  if (on.label === '%') {
    return { ...quantity(value), isPercent: true };
  }
  const number = quantity(readingOn(on, value));
  return on.label ? { ...number, label: on.label } : number;
}

/** A measure that reads as the calculator would show it. */
const asOnCalculator = (
  kind: Kind,
  scales: Scales,
  toQuantity: Measure['quantity'],
): Measure => ({
  kind,
  scales,
  usesSi: () => false,
  quantity: toQuantity,
  text: (value, context) =>
    formatQuantity(toQuantity(value, context), context.settings),
});

export function extentMeasure(
  kind: 'length' | 'area' | 'volume',
  usesSi: Measure['usesSi'] = isMetric,
  style: Style | null = null,
): Measure {
  const power = DIMENSIONS[kind].length;
  const on = (unit: LengthUnit): Scale =>
    scale(extentLabel(unit, power), unitSize(unit, power), 4);
  const toQuantity: Measure['quantity'] = (value, context) => {
    const unit = context.unit ?? (usesSi(context.settings) ? 'mm' : 'in');
    // A panel has no Conv, and nobody reads 3E10 CU MM.
    const isHuge =
      power > 1 &&
      !isImperial(unit) &&
      value.over(unitSize(unit, power)).compare(1e6) >= 0;
    return { ...quantity(value, DIMENSIONS[kind], isHuge ? 'm' : unit), style };
  };
  return {
    ...asOnCalculator(kind, { ip: on('in'), si: on('mm') }, toQuantity),
    usesSi,
    scaleIn: on,
  };
}

export const LENGTH = extentMeasure('length');
export const AREA = extentMeasure('area');
export const VOLUME = extentMeasure('volume');

export const ANGLE: Measure = {
  ...asOnCalculator(
    'angle',
    { ip: scale('°', ONE, 4), si: scale('RAD', ONE.over(ARC_K), 4) },
    (value, { settings }) => angleOf(value, settings.angleMode),
  ),
  usesSi: settings => settings.angleMode === 'rad',
  // The formulas are in degrees.
  inWorking: (value, { settings }) =>
    formatQuantity(angleOf(value, 'deg'), settings),
};

export const DMS = asOnCalculator('angle', ANGLE.scales, value =>
  angleOf(value, 'dms'),
);

export const NUMBER = asOnCalculator('none', both(scale('', ONE, 4)), value =>
  quantity(value),
);

export const HUNDREDTHS = scale('%', ONE.over(100), 1);

export const PERCENT: Measure = {
  ...asOnCalculator('none', both(HUNDREDTHS), value =>
    labelled(HUNDREDTHS, value),
  ),
  text: (value, { settings: { decimals } }) =>
    formatOn({ ...HUNDREDTHS, decimals }, value),
};
