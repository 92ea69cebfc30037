/** What a key does to one field. */
import { Refusal, typeKey } from '../../entry/entry';
import { EntryKey, joinKeys, splitKeys } from '../../entry/entryKeys';
import { Fault } from '../../math/fault';
import { negate, Quantity } from '../../math/quantity';
import { LengthUnit } from '../../math/units';
import { Settings } from '../../settings';
import { measureAt } from '../cells';
import { Form } from '../define/form';
import { fieldIn, variantOf } from '../define/layout';
import { Measure } from '../define/measure';
import {
  BareUnit,
  entryIn,
  hasValue,
  Input,
  isConverted,
  valueIn,
} from '../input';
import { Place, Sheet } from '../sheet';
import { lastMetricUnit } from '../units';

const MAX_FIELD_KEYS = 60;

/** How keys are taken in one place. */
export interface Typing {
  readonly measure: Measure;
  readonly settings: Settings;
  /** That of the form's last typed length, where it was metric. */
  readonly unit?: LengthUnit;
}

export function typingAt(
  form: Form,
  sheet: Sheet,
  { id, row }: Place,
  settings: Settings,
): Typing {
  const variant = variantOf(form, sheet.choices);
  const measure = measureAt(variant, sheet, fieldIn(variant, id), row);
  return {
    measure,
    settings,
    unit: measure.scaleIn && lastMetricUnit(variant, sheet, settings),
  };
}

export const bareUnitOf = ({ measure, settings, unit }: Typing): BareUnit => ({
  si: measure.usesSi(settings),
  ...(unit && { unit }),
});

export const recalledInput = (recalled: Quantity, typing: Typing): Input => ({
  recalled,
  ...bareUnitOf(typing),
});

/** Flips the value as it reads, which for a temperature depends on the scale. */
function negated(input: Input, typing: Typing): Input {
  const { measure, settings } = typing;
  const value = valueIn(input, measure);
  if (value instanceof Fault) {
    return input;
  }
  return 'recalled' in input && !measure.converts
    ? { ...input, recalled: negate(input.recalled) }
    : recalledInput(
        negate(measure.quantity(value, { settings, unit: null })),
        typing,
      );
}

/** A recalled or converted value has no keys on show to edit, so but for ± it gives way whole. */
export function typeInto(
  current: Input | null,
  key: EntryKey | 'back',
  typing: Typing,
): Input | Refusal {
  const { measure, settings } = typing;
  const editable =
    current &&
    'keys' in current &&
    current.keys !== '' &&
    !isConverted(current, measure, settings);
  if (key === 'neg' && current && !editable && hasValue(current)) {
    return negated(current, typing);
  }
  const start = editable
    ? current
    : {
        keys: '',
        defaultDenominator: settings.fractionDenominator,
        ...bareUnitOf(typing),
      };
  const keys = splitKeys(start.keys);
  if (key === 'back') {
    return { ...start, keys: joinKeys(keys.slice(0, -1)) };
  }
  const defaultDenominator = keys.includes('/')
    ? start.defaultDenominator
    : settings.fractionDenominator;
  const entry = entryIn(start);
  const next = typeKey(entry, key, defaultDenominator);
  if (typeof next === 'string') {
    return next;
  }
  if (next === entry) {
    return start;
  }
  return keys.length < MAX_FIELD_KEYS
    ? { ...start, defaultDenominator, keys: joinKeys([...keys, key]) }
    : 'entryTooLong';
}
