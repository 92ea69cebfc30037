/** What the user put in a field, and what it means there. */
import { Entry, entryOf, isBare, isBlank, isDivisor } from '../entry/entry';
import { isEntryKey, splitKeys } from '../entry/entryKeys';
import { entryText } from '../entry/entryText';
import { entryValue } from '../entry/entryValue';
import { denominatorOf } from '../entry/meaning';
import { formatQuantity } from '../format/quantity';
import { Scale, valueOn, withLabel } from '../format/scales';
import { attempt, Fault } from '../math/fault';
import { degreesIn, expectKind, kindOf, Quantity } from '../math/quantity';
import { powerOfTen, Real, ZERO } from '../math/real';
import { LengthUnit } from '../math/units';
import { remembered } from '../remembered';
import { Settings } from '../settings';
import { Measure, scaleOf } from './define/measure';

/** What a number with no unit is in. */
export interface BareUnit {
  /** The measure's SI unit: millimetres, pascals, radians. */
  readonly si: boolean;
  /** The metric unit of the form's last length, which goes before that. */
  readonly unit?: LengthUnit;
}

interface Keyed {
  readonly keys: string;
  /** That of a bare `3 /`. */
  readonly defaultDenominator: number;
}

/** It keeps the settings that it was typed under, so that changing them never changes its meaning. */
export type Input = (Keyed | { readonly recalled: Quantity }) & BareUnit;

/** Each key press shows a form's every input again, and a table may hold 200 rows. */
export const entryIn = remembered((input: Keyed): Entry =>
  entryOf(splitKeys(input.keys).filter(isEntryKey), input.defaultDenominator),
);

export const hasValue = (input: Input): boolean =>
  'recalled' in input || !isBlank(entryIn(input));

export const bareScale = (measure: Measure, { si, unit }: BareUnit): Scale =>
  (unit && measure.scaleIn?.(unit)) ?? scaleOf(measure, si);

const quantityOf = (source: Entry | Quantity): Quantity =>
  'value' in source ? source : entryValue(source, 'field');

const sourceOf = (input: Input): Entry | Quantity =>
  'recalled' in input ? input.recalled : entryIn(input);

function read(
  source: Entry | Quantity,
  bare: BareUnit,
  measure: Measure,
): Real {
  if (measure.read) {
    return measure.read(source, bare.si).value;
  }
  const q = expectKind(quantityOf(source), measure.kind);
  if (kindOf(q) !== 'none') {
    return degreesIn(q, 'deg');
  }
  const { ip, si } = measure.scales;
  // From the calculator, a percent is a hundredth.
  if (ip.label === '%' && 'value' in source && !q.label) {
    return q.value;
  }
  const on = q.label
    ? [ip, si].find(({ label }) => label === q.label)
    : bareScale(measure, bare);
  if (!on || (q.isPercent && on.label !== '')) {
    throw new Fault('wrongUnit');
  }
  return valueOn(on, q.value);
}

/** In SI units, and degrees for an angle. `input` must have a value. */
export const valueIn = remembered(
  (input: Input, measure: Measure): Real | Fault => {
    const outcome = attempt(source => {
      const value = read(source, input, measure).checked();
      return measure.sign ? value.abs().times(measure.sign) : value;
    }, sourceOf(input));
    // The advice may name only keys that are on the pad.
    return outcome instanceof Fault && outcome.reason === 'improperFraction'
      ? new Fault(
          measure.kind === 'length' ? 'fractionInLength' : 'fractionInNumber',
        )
      : outcome;
  },
);

/** A fraction is at least as fine as a tape's sixteenths. */
const COARSEST_FRACTION = 16;

/** What one in the last place typed is worth. A recalled value is exact. */
export function finenessOf(input: Input, measure: Measure): Real {
  const entry = sourceOf(input);
  if ('value' in entry || isDivisor(entry)) {
    return ZERO;
  }
  const valueWith = (digits: string): Real =>
    read({ ...entry, digits, denominator: null }, input, measure);
  const one = attempt(() => valueWith('1').minus(valueWith('0')).abs(), null);
  if (one instanceof Fault) {
    return ZERO;
  }
  return entry.denominator === null
    ? one.times(powerOfTen(-(entry.digits.split('.')[1]?.length ?? 0)))
    : one.over(Math.max(COARSEST_FRACTION, Number(denominatorOf(entry))));
}

/** Whether the IP/SI switch has moved since the input was typed. */
export const isConverted = (
  input: Input,
  measure: Measure,
  settings: Settings,
): boolean =>
  Boolean(measure.converts) && input.si !== measure.usesSi(settings);

/** The unit that it gives the form's answers, if any. */
export function unitSetBy(
  input: Input,
  measure: Measure,
  settings: Settings,
): LengthUnit | null {
  if (!measure.scaleIn || isConverted(input, measure, settings)) {
    return null;
  }
  const q = attempt(quantityOf, sourceOf(input));
  return q instanceof Fault
    ? null
    : (q.unit ?? input.unit ?? (input.si ? 'mm' : 'in'));
}

/** Keys read as typed, with the unit that they were taken in. While `open`, more may follow. */
export function inputText(
  input: Input,
  measure: Measure,
  settings: Settings,
  open = false,
): string {
  const { read: readOwn } = measure;
  const isKeys = 'keys' in input && !isConverted(input, measure, settings);
  const value =
    (readOwn || !isKeys) && hasValue(input) ? valueIn(input, measure) : null;
  const isReadable = value !== null && !(value instanceof Fault);
  if (
    isReadable &&
    readOwn &&
    'keys' in input &&
    !(open && input.keys.endsWith('/'))
  ) {
    return readOwn(sourceOf(input), input.si).text;
  }
  if (
    isReadable &&
    !isKeys &&
    !(
      measure.scaleIn &&
      !measure.converts &&
      'recalled' in input &&
      input.recalled.style
    )
  ) {
    return measure.text(value, {
      settings,
      unit: unitSetBy(input, measure, settings),
    });
  }
  if ('recalled' in input) {
    return formatQuantity(input.recalled, settings);
  }
  const entry = entryIn(input);
  const negative = measure.sign ? measure.sign < 0 : entry.negative;
  const text = entryText({ ...entry, negative }, 'field', open);
  return text && isBare(entry)
    ? withLabel(text, bareScale(measure, input).label)
    : text;
}

/** The same for two inputs that mean the same. */
export const inputKey = (input: Input): string =>
  [
    'keys' in input
      ? input.keys + (input.keys.includes('/') ? input.defaultDenominator : '')
      : input.recalled.value.toNumber().toPrecision(15) + input.recalled.unit,
    input.unit ?? (input.si ? 'si' : ''),
  ].join(':');
