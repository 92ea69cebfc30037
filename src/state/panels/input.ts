import { EMPTY_ENTRY, Entry, isBlank, typistOf } from '../calculator/entry';
import { entryValue } from '../calculator/entryValue';
import { isEntryKey, splitKeys } from '../calculator/keys';
import { valueOn } from '../format/scales';
import { Fault } from '../math/fault';
import { degreesIn, expectKind, kindOf, Quantity } from '../math/quantity';
import { Real } from '../math/real';
import { StoredQuantity, unpack } from '../storage/storedQuantity';
import { Measure, scaleOf } from './measures';

/**
 * What the user put in a field. It keeps the settings that it was typed under,
 * so that changing them never changes its meaning.
 */
export type Input = (
  | { readonly keys: string; readonly per: number }
  | { readonly recalled: StoredQuantity }
) & {
  /** A bare number is in the measure's SI unit: millimetres, pascals, radians. */
  readonly si: boolean;
};

export const entryOf = (keys: string, resolution: number): Entry =>
  splitKeys(keys)
    .filter(isEntryKey)
    .reduce((entry, key) => {
      const next = typistOf(key)(entry, resolution);
      return typeof next === 'string' ? entry : next;
    }, EMPTY_ENTRY);

export const hasValue = (input: Input): boolean =>
  'recalled' in input || !isBlank(entryOf(input.keys, input.per));

export const quantityOf = (input: Input): Quantity =>
  'recalled' in input
    ? unpack(input.recalled)
    : entryValue(entryOf(input.keys, input.per), null);

/** In SI units, and degrees for an angle. */
export function readInput(input: Input, measure: Measure): Real {
  // A roofer's 7/12 would otherwise be 7/12 of an inch a foot.
  if (measure.perFoot && 'keys' in input && /^\d+ \/ 12$/.test(input.keys)) {
    throw new Fault('overTwelve');
  }
  const q = expectKind(quantityOf(input), measure.kind);
  return kindOf(q) === 'none'
    ? valueOn(scaleOf(measure, input.si), q.value)
    : degreesIn(q, 'deg');
}
