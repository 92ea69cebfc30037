/** The figures on the display, before any words are put to them. */
import { entryText } from '../entry/entryText';
import { formatQuantity } from '../format/quantity';
import { Fault } from '../math/fault';
import { kindOf } from '../math/quantity';
import { Settings } from '../settings';
import { Draft, shownIn } from './draft';
import { closeAll } from './evaluate';
import { last, lastOperand, Outcome } from './expression';
import { operandText, termsText } from './expressionText';

/** A mix of units can pass through an expression, but has no way to be read. */
export const outcomeText = (
  value: Outcome,
  settings: Settings,
): string | Fault =>
  value instanceof Fault
    ? value
    : kindOf(value)
      ? formatQuantity(value, settings)
      : '?';

export function mainLine(
  { phase, sum, entry }: Draft,
  settings: Settings,
  open = true,
): string | Fault {
  const signed = last(sum.tokens)?.type === 'sign';
  if (entry) {
    return entryText(
      signed ? { ...entry, negative: !entry.negative } : entry,
      'calculator',
      open,
    );
  }
  const shown = shownIn(sum);
  if (shown === null) {
    return signed ? '-' : '0';
  }
  // An error that is not a function's waits for its term to end.
  const unreadable =
    shown instanceof Fault ? phase !== 'error' : kindOf(shown) === null;
  const keyed = unreadable && lastOperand(sum.tokens);
  return keyed ? operandText(keyed, settings) : outcomeText(shown, settings);
}

/** What a finished value was worked from. Null if that reads just as the value does. */
export function workedText(draft: Draft, settings: Settings): string | null {
  const terms = closeAll(draft.sum);
  const text = terms && termsText(terms, settings);
  return text?.replace(/^− ?/, '-') === mainLine(draft, settings) ? null : text;
}
