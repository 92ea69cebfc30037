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

function nextOperator({ tokens, at }: Cursor): OperatorKey | null {
  const token = tokens[at];
  return token?.type === 'operator' ? token.name : null;
}

function sum(tokens: Tokens): Quantity {
  const cursor = { tokens, at: 0 };
  let total: Quantity | null = null;
  let product = factor(cursor);
  for (let name = nextOperator(cursor); name; name = nextOperator(cursor)) {
    cursor.at++;
    const next = factor(cursor);
    if (name === '+' || name === '-') {
      total = total ? add(total, product) : product;
      product = name === '+' ? next : negate(next);
    } else {
      product = name === '*' ? multiply(product, next) : divide(product, next);
    }
  }
  return total ? add(total, product) : product;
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
