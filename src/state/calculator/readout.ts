/** The lines of the display. */
import { fractionRounding } from '../format/fraction';
import { formatExtent, formatQuantity, fractionUnit } from '../format/quantity';
import { Fault } from '../math/fault';
import { kindOf, Quantity } from '../math/quantity';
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

export interface LengthDetail {
  readonly rounded: 'up' | 'down' | null;
  readonly inches: string;
  readonly millimetres: string;
}

/** The small line under a length. An entry reads as typed, so it is never rounded. */
export function lengthDetail(
  q: Quantity,
  settings: Settings,
  asTyped: boolean,
): LengthDetail {
  const rounding =
    !asTyped && fractionUnit(q, settings)
      ? fractionRounding(q.value, settings.fractionDenominator)
      : 0;
  return {
    rounded: rounding === 0 ? null : rounding > 0 ? 'up' : 'down',
    inches: formatExtent(q.value, 'in', 1, settings.decimals),
    millimetres: formatExtent(q.value, 'mm', 1, settings.decimals),
  };
}
