/** The keys that act on the value shown: Conv, Store, and a unit after a result. */
import { formatFraction } from '../format/fraction';
import { fractionUnit } from '../format/quantity';
import { attempt, Fault } from '../math/fault';
import {
  angleOf,
  degreesIn,
  expectKind,
  extent,
  isExtent,
  kindOf,
  Quantity,
} from '../math/quantity';
import { isImperial, LengthUnit } from '../math/units';
import { Settings } from '../settings';
import { answered, committed, Draft, edited, failed } from './draft';
import { Entry, Refusal } from './entry';
import { asAnswer } from './evaluate';
import { UnitKey } from './keys';
import {
  last,
  lastOperand,
  operand,
  replaceLastOperand,
  valueOf,
} from './tokens';

/** Null where the display holds no usable value. */
export function shownValue(draft: Draft): Quantity | null {
  const shown = lastOperand(committed(draft));
  const value = shown && attempt(given => asAnswer(valueOf(given)), shown);
  return value instanceof Fault ? null : value;
}

/** A value that stands alone becomes a finished answer, so that a digit starts afresh. */
function replaceShown(
  draft: Draft,
  change: (value: Quantity) => Quantity,
): Draft | Refusal {
  const tokens = committed(draft);
  const shown = lastOperand(tokens);
  if (shown === null) {
    return 'numberFirst';
  }
  if (draft.phase === 'error') {
    return draft;
  }
  const value = attempt(given => change(asAnswer(valueOf(given))), shown);
  if (value instanceof Fault) {
    return failed(draft, value, tokens);
  }
  return tokens.length === 1
    ? answered(value, tokens)
    : edited(draft, replaceLastOperand(tokens, operand(value)));
}

/** Ends the entry, as Store does. */
export const settle = (draft: Draft): Draft | Refusal =>
  draft.phase === 'answer' ? draft : replaceShown(draft, value => value);

/** An entry reads as typed, at any resolution. */
const FINEST = 64;

const hasDecimals = (term: Entry | null): boolean =>
  term !== null &&
  (term.digits.includes('.') ||
    term.exponent !== null ||
    hasDecimals(term.earlier));

function readsAsFractionOf(
  unit: LengthUnit,
  value: Quantity,
  entry: Entry | null,
  settings: Settings,
): boolean {
  const typed = hasDecimals(entry) ? null : value.unit;
  const shown = entry ? typed : fractionUnit(value, settings);
  // Under a foot, feet-inch-fractions and inch-fractions read the same.
  const [inFeet, inInches] = (['ft', 'in'] as const).map(whole =>
    formatFraction(
      value.value,
      whole,
      entry ? FINEST : settings.fractionDenominator,
    ),
  );
  return shown === unit || (isImperial(shown) && inFeet === inInches);
}

export function convert(
  draft: Draft,
  unit: UnitKey,
  settings: Settings,
): Draft | Refusal {
  return replaceShown(draft, value => {
    if (unit === 'dms') {
      const degrees = degreesIn(expectKind(value, 'angle'), 'deg');
      return angleOf(degrees, value.angle === 'dms' ? 'deg' : 'dms');
    }
    if (!isExtent(kindOf(value))) {
      const length = extent(expectKind(value, 'length').value, unit, 1);
      return { ...length, style: 'fraction' };
    }
    const toDecimal = readsAsFractionOf(unit, value, draft.entry, settings);
    return { ...value, unit, style: toDecimal ? 'decimal' : 'fraction' };
  });
}

/** A unit key after a worked-out number gives it that unit, and again squares the unit. */
export function attachUnit(draft: Draft, unit: UnitKey): Draft | Refusal {
  const to = last(draft.tokens);
  if (to?.type !== 'operand') {
    return 'numberFirst';
  }
  if (to.value instanceof Fault) {
    return draft;
  }
  const attached = to.source?.type === 'attached' ? to.source : null;
  const again = attached?.unit === unit && attached.power < 3;
  if (!again && kindOf(to.value) !== 'none') {
    return 'useConv';
  }
  const bare = again ? attached.to : to;
  const power = again ? attached.power + 1 : 1;
  const amount = valueOf(bare).value;
  const value =
    unit === 'dms' ? angleOf(amount, unit) : extent(amount, unit, power);
  const result = operand(value, { type: 'attached', unit, power, to: bare });
  return edited(draft, replaceLastOperand(draft.tokens, result));
}
