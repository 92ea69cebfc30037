/**
 * Parentheses fold into one operand as they close, so what is left is flat:
 *
 *   sum     = product { ( + | − ) product }
 *   product = factor { ( × | ÷ ) factor }
 *   factor  = { sign | prefix } operand
 */
import { attempt, Fault } from '../math/fault';
import {
  add,
  divide,
  kindOf,
  multiply,
  negate,
  Quantity,
  subtract,
} from '../math/quantity';
import { ACTIONS } from './functions';
import { OperatorKey } from './keys';
import { lastIndexOf, operand, Tokens, valueOf } from './tokens';

interface Cursor {
  readonly tokens: Tokens;
  at: number;
}

function factor(cursor: Cursor): Quantity {
  const token = cursor.tokens[cursor.at++];
  switch (token?.type) {
    case 'operand':
      return valueOf(token);
    case 'sign':
      return negate(factor(cursor));
    case 'prefix':
      return ACTIONS[token.name](factor(cursor), token.mode);
    default:
      throw new Error('An expression must end in an operand');
  }
}

function take(cursor: Cursor, name: OperatorKey): boolean {
  const token = cursor.tokens[cursor.at];
  const found = token?.type === 'operator' && token.name === name;
  cursor.at += found ? 1 : 0;
  return found;
}

function product(cursor: Cursor): Quantity {
  let value = factor(cursor);
  for (;;) {
    if (take(cursor, '*')) {
      value = multiply(value, factor(cursor));
    } else if (take(cursor, 'div')) {
      value = divide(value, factor(cursor));
    } else {
      return value;
    }
  }
}

function sum(tokens: Tokens): Quantity {
  const cursor = { tokens, at: 0 };
  let value = product(cursor);
  for (;;) {
    if (take(cursor, '+')) {
      value = add(value, product(cursor));
    } else if (take(cursor, '-')) {
      value = subtract(value, product(cursor));
    } else {
      return value;
    }
  }
}

/** Folds the tokens after the `(` at `open`, which end in an operand. */
export function closeGroup(tokens: Tokens, open: number): Tokens {
  const inner = tokens.slice(open + 1);
  const group = operand(attempt(sum, inner), { type: 'group', tokens: inner });
  return [...tokens.slice(0, open), group];
}

export function closeAllGroups(tokens: Tokens): Tokens {
  const open = lastIndexOf(tokens, 'open');
  return open < 0 ? tokens : closeAllGroups(closeGroup(tokens, open));
}

/** A value that can stand alone. A plain number forgets the units that cancelled in it. */
export function asAnswer(value: Quantity): Quantity {
  const kind = kindOf(value);
  if (kind === null) {
    throw new Fault('unknownKind');
  }
  return kind === 'none' || kind === 'angle' ? { ...value, unit: null } : value;
}

export const evaluate = (tokens: Tokens): Quantity => asAnswer(sum(tokens));
