/** The keys that build an expression: values, operators, parentheses and equals. */
import { EMPTY_ENTRY, typeKey } from '../entry/entry';
import { EntryKey } from '../entry/entryKeys';
import { Fault } from '../math/fault';
import { quantity, Quantity } from '../math/quantity';
import { ZERO } from '../math/real';
import { committed, Draft, editing, gave, Refusal } from './draft';
import {
  asAnswer,
  closeAll,
  closeGroup,
  closeTerm,
  group,
  withOperand,
} from './evaluate';
import {
  EMPTY_SUM,
  last,
  operand,
  Operand,
  Outcome,
  Sign,
  Sum,
  Term,
  throughLastOperand,
  Token,
} from './expression';
import { OperatorKey } from './keys';

const NEGATIVE_ENTRY = { ...EMPTY_ENTRY, negative: true };

export const append = (sum: Sum, token: Token): Sum => ({
  ...sum,
  tokens: [...sum.tokens, token],
});

export const dropLast = (sum: Sum): Sum => ({
  ...sum,
  tokens: sum.tokens.slice(0, -1),
});

export const endsInNeg = ({ tokens }: Sum): boolean => {
  const end = last(tokens);
  return end?.type === 'sign' && end.name === 'neg';
};

/** `2 √ 9` is √2 × 9 to one reader, and 2 × √9 to another. */
function mayTakeNextValue({ source }: Operand): boolean {
  if (source?.type !== 'applied') {
    return false;
  }
  const { name, to } = source;
  return name === 'neg'
    ? mayTakeNextValue(to)
    : name !== 'sq' && name !== 'cube' && name !== 'pct';
}

/** The sum that a new value follows. Values side by side multiply. */
function beforeValue(draft: Draft, isNumberOrGroup: boolean): Sum {
  const sum = committed(draft);
  const end = last(sum.tokens);
  if (end?.type !== 'operand') {
    return sum;
  }
  const name = isNumberOrGroup && mayTakeNextValue(end) ? '?' : '*';
  return append(sum, { type: 'operator', name });
}

/** A ± that came first becomes the entry's sign. */
export function startEntry(draft: Draft, key: EntryKey): Draft | Refusal {
  const sum = beforeValue(draft, true);
  const negative = endsInNeg(sum);
  const entry = typeKey(negative ? NEGATIVE_ENTRY : EMPTY_ENTRY, key, 0);
  return typeof entry === 'string'
    ? entry
    : editing(negative ? dropLast(sum) : sum, entry);
}

export const enterConstant = (draft: Draft, constant: Operand): Draft =>
  editing(withOperand(beforeValue(draft, false), constant));

export const recall = (draft: Draft, value: Quantity): Draft =>
  gave(value, withOperand(beforeValue(draft, false), operand(value)));

/** Puts a value from a panel, History or Saved where the last value was, or where one is due. */
export function receive({ sum, entry }: Draft, value: Quantity): Draft {
  const replaces = entry === null && last(sum.tokens)?.type === 'operand';
  return gave(
    value,
    withOperand(replaces ? dropLast(sum) : sum, operand(value)),
  );
}

/** An answer goes on as one value. */
export const fromSubtotal = (value: Outcome, terms: Term | null): Draft =>
  gave(
    value,
    withOperand(EMPTY_SUM, operand(value, { type: 'subtotal', terms })),
  );

export const open = (draft: Draft): Draft =>
  editing({ ...EMPTY_SUM, outer: beforeValue(draft, true) });

export function close(draft: Draft): Draft {
  const sum = committed(draft);
  return sum.outer && closeTerm(sum)
    ? editing(closeGroup(sum, sum.outer))
    : draft;
}

/** Back to the last value, reopening the term before if this one has none. */
function reopened(sum: Sum): Sum {
  const tokens = throughLastOperand(sum.tokens);
  const { terms, outer } = sum;
  return tokens.length === 0 && terms
    ? { terms: terms.earlier, sign: terms.sign, tokens: terms.tokens, outer }
    : { ...sum, tokens };
}

export function operate(draft: Draft, name: OperatorKey): Draft {
  const keyed = committed(draft);
  // An error in a total is carried along whole, so that no operator can mend it by chance.
  const sum =
    draft.phase === 'error' && keyed.terms && keyed.tokens.length === 0
      ? { ...keyed, terms: null, sign: null, tokens: [group(keyed.terms)] }
      : keyed;
  const end = last(sum.tokens);
  const { outer } = sum;
  if (name === '-' && (end ? end.type !== 'operand' : sum.sign === null)) {
    return end?.type === 'sign'
      ? draft
      : editing(append(sum, { type: 'sign', name }));
  }
  if (name === '+' || name === '-') {
    const terms = closeTerm(sum);
    return editing({
      terms,
      sign: terms || sum.sign ? name : null,
      tokens: [],
      outer,
    });
  }
  const kept = reopened(sum);
  if (kept.tokens.length > 0) {
    return editing(append(kept, { type: 'operator', name }));
  }
  // With nothing before it, × or ÷ acts on the 0 that is showing.
  return outer
    ? draft
    : editing(
        append(append(kept, operand(quantity(ZERO))), {
          type: 'operator',
          name,
        }),
      );
}

/** Starts a line of the tape, whatever was left open before it. */
export const startTerm = (draft: Draft, sign: Sign): Draft =>
  editing({ ...EMPTY_SUM, terms: closeAll(committed(draft)), sign });

export function finish(draft: Draft): Draft {
  const end = closeAll(committed(draft));
  if (end === null) {
    return draft;
  }
  const total = asAnswer(end.total);
  const failed = total instanceof Fault;
  const fault = failed ? total : end.fault;
  return {
    phase: failed ? 'error' : 'finished',
    sum: {
      terms: total === end.total ? end : { ...end, total, fault },
      sign: null,
      tokens: [],
      outer: null,
    },
    entry: null,
  };
}
