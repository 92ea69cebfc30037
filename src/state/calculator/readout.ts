/** The lines of the display. */
import { formatQuantity } from '../format/quantity';
import { Fault } from '../math/fault';
import { kindOf } from '../math/quantity';
import { Settings } from '../settings';
import { Draft } from './draft';
import { entryText } from './entryText';
import { expressionText, operandText } from './expressionText';
import { lastOperand } from './tokens';

export function mainLine(draft: Draft, settings: Settings): string | Fault {
  if (draft.entry) {
    return entryText(draft.entry, { fractionUnit: 'in', open: true });
  }
  const shown = lastOperand(draft.tokens);
  if (shown === null) {
    return '0';
  }
  const { value, source } = shown;
  if (value instanceof Fault) {
    // An error that is not a function's waits for =.
    return source ? operandText(shown, settings) : value;
  }
  return kindOf(value)
    ? formatQuantity(value, settings)
    : operandText(shown, settings);
}

export function expressionLine(draft: Draft, settings: Settings): string {
  if (draft.phase === 'editing') {
    return expressionText(draft.tokens, settings);
  }
  return draft.worked ? `${expressionText(draft.worked, settings)} =` : '';
}
