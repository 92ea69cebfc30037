/** What the user put in a field, and what it means there. */
import { Entry, entryOf, isBare, isBlank } from '../entry/entry';
import { isEntryKey, splitKeys } from '../entry/entryKeys';
import { entryText } from '../entry/entryText';
import { entryValue } from '../entry/entryValue';
import { formatQuantity } from '../format/quantity';
import { valueOn, withLabel } from '../format/scales';
import { attempt, Fault } from '../math/fault';
import { degreesIn, expectKind, kindOf, Quantity } from '../math/quantity';
import { Real } from '../math/real';
import { LengthUnit } from '../math/units';
import { Settings } from '../settings';
import { Measure, scaleOf } from './define/measure';

/** It keeps the settings that it was typed under, so that changing them never changes its meaning. */
export type Input = (
  | { readonly keys: string; readonly per: number }
  | { readonly recalled: Quantity }
) & {
  /** A bare number is in the measure's SI unit: millimetres, pascals, radians. */
  readonly si: boolean;
};

// Each key press shows a form's every input again, and a list may hold 200.
const entries = new WeakMap<Input, Entry>();
const values = new WeakMap<Input, { measure: Measure; value: Real | Fault }>();

export function entryIn(input: Input & { keys: string; per: number }): Entry {
  const entry =
    entries.get(input) ??
    entryOf(splitKeys(input.keys).filter(isEntryKey), input.per);
  entries.set(input, entry);
  return entry;
}

export const hasValue = (input: Input): boolean =>
  'recalled' in input || !isBlank(entryIn(input));

const quantityOf = (input: Input): Quantity =>
  'recalled' in input ? input.recalled : entryValue(entryIn(input), 'field');

const given = (input: Input): Entry | Quantity =>
  'recalled' in input ? input.recalled : entryIn(input);

function read(input: Input, measure: Measure): Real {
  if (measure.read) {
    return measure.read(given(input), input.si).value;
  }
  const q = expectKind(quantityOf(input), measure.kind);
  if (kindOf(q) !== 'none') {
    return degreesIn(q, 'deg');
  }
  if ('recalled' in input && measure.scales.ip.label === '%' && !q.label) {
    return q.value;
  }
  if (q.isPercent && measure.scales.ip.label !== '') {
    throw new Fault('wrongUnit');
  }
  const on = q.label
    ? [measure.scales.ip, measure.scales.si].find(
        ({ label }) => label === q.label,
      )
    : scaleOf(measure, input.si);
  if (!on) {
    throw new Fault('wrongUnit');
  }
  return valueOn(on, q.value);
}

/** In SI units, and degrees for an angle. `input` must have a value. */
export function valueIn(input: Input, measure: Measure): Real | Fault {
  const known = values.get(input);
  if (known?.measure === measure) {
    return known.value;
  }
  const outcome = attempt(typed => read(typed, measure).checked(), input);
  // The advice may name only keys that are on the pad.
  const value =
    outcome instanceof Fault && outcome.reason === 'improperFraction'
      ? new Fault(
          measure.kind === 'length' ? 'fractionInLength' : 'fractionInNumber',
        )
      : outcome;
  values.set(input, { measure, value });
  return value;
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
  if (!measure.setsUnit || isConverted(input, measure, settings)) {
    return null;
  }
  const q = attempt(quantityOf, input);
  return q instanceof Fault ? null : (q.unit ?? (input.si ? 'mm' : 'in'));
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
    return readOwn(given(input), input.si).text;
  }
  if (
    isReadable &&
    !isKeys &&
    !(measure.setsUnit && 'recalled' in input && input.recalled.style)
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
  const text = entryText(entry, 'field', open);
  return text && isBare(entry)
    ? withLabel(text, scaleOf(measure, input.si).label)
    : text;
}
