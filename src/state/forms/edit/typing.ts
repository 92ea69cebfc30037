/** What a key does to one field. */
import { Refusal, typeKey } from '../../entry/entry';
import { EntryKey, joinKeys, splitKeys } from '../../entry/entryKeys';
import { Fault } from '../../math/fault';
import { negate, Quantity } from '../../math/quantity';
import { Settings } from '../../settings';
import { Measure } from '../define/measure';
import { entryIn, hasValue, Input, isConverted, valueIn } from '../input';

const MAX_FIELD_KEYS = 60;

export const recalledInput = (
  recalled: Quantity,
  measure: Measure,
  settings: Settings,
): Input => ({
  recalled,
  si: measure.usesSi(settings),
});

/** Flips the value as it reads, which for a temperature depends on the scale. */
function negated(input: Input, measure: Measure, settings: Settings): Input {
  const value = valueIn(input, measure);
  if (value instanceof Fault) {
    return input;
  }
  const shown =
    'recalled' in input && !measure.converts
      ? input.recalled
      : measure.quantity(value, { settings, unit: null });
  return {
    recalled: negate(shown),
    si: measure.converts ? measure.usesSi(settings) : input.si,
  };
}

/** A recalled or converted value has no keys on show to edit, so but for ± it gives way whole. */
export function typeInto(
  current: Input | null,
  key: EntryKey | 'back',
  measure: Measure,
  settings: Settings,
): Input | Refusal {
  const editable =
    current &&
    'keys' in current &&
    current.keys !== '' &&
    !isConverted(current, measure, settings);
  if (key === 'neg' && current && !editable && hasValue(current)) {
    return negated(current, measure, settings);
  }
  const start = editable
    ? current
    : {
        keys: '',
        per: settings.fractionDenominator,
        si: measure.usesSi(settings),
      };
  const keys = splitKeys(start.keys);
  if (key === 'back') {
    return { ...start, keys: joinKeys(keys.slice(0, -1)) };
  }
  const per = keys.includes('/') ? start.per : settings.fractionDenominator;
  const entry = entryIn(start);
  const next = typeKey(entry, key, per);
  if (typeof next === 'string') {
    return next;
  }
  if (next === entry) {
    return start;
  }
  return keys.length < MAX_FIELD_KEYS
    ? { ...start, per, keys: joinKeys([...keys, key]) }
    : 'entryTooLong';
}
