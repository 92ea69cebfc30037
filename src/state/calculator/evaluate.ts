/** Works out each part of an expression as it becomes complete. */
import { attempt, Fault } from '../math/fault';
import {
  add,
  divide,
  inDegrees,
  kindOf,
  multiply,
  negate,
  Quantity,
  subtract,
} from '../math/quantity';
import {
  last,
  operand,
  Operand,
  Outcome,
  Sum,
  Term,
  throughLastOperand,
  Tokens,
  valueOf,
} from './expression';
import { ACTIONS } from './functions';

function factor(tokens: Tokens, at: number): Quantity {
  const token = tokens[at];
  switch (token?.type) {
    case 'operand':
      return valueOf(token.value);
    case 'sign':
      return negate(factor(tokens, at + 1));
    case 'prefix':
      return ACTIONS[token.name](factor(tokens, at + 1), token.mode);
    default:
      throw new Error('A term must end in an operand');
  }
}

export function product(tokens: Tokens): Quantity {
  const first = factor(tokens, 0);
  if (tokens.length === 1) {
    return first;
  }
  const rest = tokens.flatMap((token, at) =>
    token.type === 'operator'
      ? { name: token.name, by: factor(tokens, at + 1) }
      : [],
  );
  // With ArcK anywhere in the term, an angle counts in degrees, whatever it meets first.
  const perDegree = first.perDegree || rest.some(({ by }) => by.perDegree);
  const read = perDegree ? inDegrees : (q: Quantity): Quantity => q;
  return rest.reduce((value, { name, by }) => {
    if (name === '?') {
      throw new Fault('twoReadings');
    }
    return (name === '*' ? multiply : divide)(value, read(by));
  }, read(first));
}

/** Null while the term can be worked, but an earlier one could not. */
function totalWith({ terms, sign, tokens }: Sum): Quantity | null {
  const value = product(tokens);
  if (terms === null) {
    return sign === '-' ? negate(value) : value;
  }
  return terms.total instanceof Fault
    ? null
    : (sign === '-' ? subtract : add)(terms.total, value);
}

/** Every term, with the one being keyed closed. Whatever trails its last value is dropped. */
export function closeTerm(sum: Sum): Term | null {
  const { terms: earlier, sign } = sum;
  const tokens = throughLastOperand(sum.tokens);
  if (tokens.length === 0) {
    return earlier;
  }
  const own = attempt(
    totalWith,
    tokens === sum.tokens ? sum : { ...sum, tokens },
  );
  const total =
    earlier?.total instanceof Fault ? earlier.total : (own as Outcome);
  return {
    sign,
    tokens,
    total,
    fault: own instanceof Fault ? own : null,
    earlier,
  };
}

export const negated = (value: Outcome): Outcome =>
  value instanceof Fault ? value : negate(value);

/** Any sign just before the operand becomes part of it. */
export function withOperand(sum: Sum, next: Operand): Sum {
  const { tokens } = sum;
  const end = last(tokens);
  if (end?.type !== 'sign') {
    return { ...sum, tokens: [...tokens, next] };
  }
  return withOperand(
    { ...sum, tokens: tokens.slice(0, -1) },
    operand(
      negated(next.value),
      end.name === '-'
        ? { type: 'signed', to: next }
        : { type: 'applied', name: 'neg', to: next },
    ),
  );
}

export const group = (terms: Term): Operand =>
  operand(terms.total, { type: 'group', terms });

/** The sum around the last open parenthesis, with what it held as one operand. */
export function closeGroup(sum: Sum, outer: Sum): Sum {
  const terms = closeTerm(sum);
  return terms ? withOperand(outer, group(terms)) : outer;
}

export const closeAll = (sum: Sum): Term | null =>
  sum.outer ? closeAll(closeGroup(sum, sum.outer)) : closeTerm(sum);

/** A value that can stand alone. A plain number forgets the units that cancelled in it. */
export function asAnswer(value: Outcome): Outcome {
  if (value instanceof Fault) {
    return value;
  }
  const kind = kindOf(value);
  if (kind === null) {
    return new Fault('unknownKind');
  }
  return kind === 'none' || kind === 'angle' ? { ...value, unit: null } : value;
}
