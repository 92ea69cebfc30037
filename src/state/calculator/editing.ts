/** What the keys that build an expression do to the draft. */
import { attempt, Fault } from '../math/fault';
import { negate, quantity, Quantity } from '../math/quantity';
import { ZERO } from '../math/real';
import {
  answered,
  committed,
  Draft,
  edited,
  failed,
  leadingTokens,
  startingPoint,
} from './draft';
import { EMPTY_ENTRY, Refusal, typistOf } from './entry';
import { closeAllGroups, closeGroup, evaluate } from './evaluate';
import { ACTIONS } from './functions';
import { EntryKey, OperatorKey } from './keys';
import {
  last,
  lastIndexOf,
  operand,
  Prefix,
  replaceLastOperand,
  throughLastOperand,
  Token,
  Tokens,
  valueOf,
} from './tokens';

const NEGATIVE_ENTRY = { ...EMPTY_ENTRY, negative: true };

const isNeg = (token: Token | undefined): boolean =>
  token?.type === 'sign' && token.name === 'neg';

const toggleNeg = (tokens: Tokens): Tokens =>
  isNeg(last(tokens))
    ? tokens.slice(0, -1)
    : [...tokens, { type: 'sign', name: 'neg' }];

/** A ± that came first becomes the entry's sign. */
export function startEntry(draft: Draft, key: EntryKey): Draft | Refusal {
  const start = startingPoint(draft);
  const tokens = leadingTokens(start);
  const negative = isNeg(last(tokens));
  const entry = typistOf(key)(negative ? NEGATIVE_ENTRY : EMPTY_ENTRY, 0);
  return typeof entry === 'string'
    ? entry
    : edited(start, negative ? tokens.slice(0, -1) : tokens, entry);
}

/** Starts a value that is not typed in digits: a constant, the memory or a `(`. */
export function begin(draft: Draft, token: Token): Draft {
  // An answer, x² and π is a circle's area, so that square stays where it is.
  const multiplies = draft.phase === 'editing' && token.type === 'operand';
  const start = multiplies ? draft : startingPoint(draft);
  return edited(start, [...leadingTokens(start), token]);
}

export function operate(draft: Draft, name: OperatorKey): Draft {
  const tokens = committed(draft);
  const end = last(tokens);
  const operator: Token = { type: 'operator', name };
  if (end?.type === 'operand') {
    return edited(draft, [...tokens, operator]);
  }
  const followsSum =
    end?.type === 'operator' && (end.name === '+' || end.name === '-');
  if (name === '-' && !followsSum) {
    return end?.type === 'sign'
      ? draft
      : edited(draft, [...tokens, { type: 'sign', name }]);
  }
  const kept = throughLastOperand(tokens);
  if (lastIndexOf(tokens, 'open') >= kept.length) {
    return draft;
  }
  if (kept.length > 0) {
    return edited(draft, [...kept, operator]);
  }
  // With nothing before it, an operator acts on the 0 that is showing.
  return edited(draft, name === '+' ? [] : [operand(quantity(ZERO)), operator]);
}

export function close(draft: Draft): Draft {
  const open = lastIndexOf(draft.tokens, 'open');
  const tokens = throughLastOperand(committed(draft));
  return open < 0 || open >= tokens.length
    ? draft
    : edited(draft, closeGroup(tokens, open));
}

export function apply(draft: Draft, prefix: Prefix): Draft {
  const held = draft.movable ?? (draft.phase === 'editing' ? null : []);
  const movable = held && [...held, prefix];
  if (draft.phase === 'error') {
    return { ...draft, movable, keyCount: draft.keyCount + 1 };
  }
  const tokens = committed(draft);
  const to = last(tokens);
  if (to?.type !== 'operand') {
    return edited(draft, [...tokens, prefix]);
  }
  const { name, mode } = prefix;
  const value = attempt(given => ACTIONS[name](valueOf(given), mode), to);
  const result = operand(value, { type: 'applied', name, to });
  const next = replaceLastOperand(tokens, result);
  return {
    ...(value instanceof Fault
      ? failed(draft, value, next)
      : edited(draft, next)),
    movable,
  };
}

/** ± with no entry open: on the value before it, or else on the next. */
export function changeSign(draft: Draft): Draft {
  const { tokens } = draft;
  const to = last(tokens);
  if (to?.type !== 'operand') {
    return edited(draft, toggleNeg(tokens));
  }
  const movable = draft.movable && toggleNeg(draft.movable);
  if (to.value instanceof Fault) {
    return { ...draft, movable };
  }
  const value = negate(to.value);
  if (draft.phase === 'answer') {
    return answered(value, null);
  }
  const result = operand(value, { type: 'applied', name: 'neg', to });
  return { ...edited(draft, replaceLastOperand(tokens, result)), movable };
}

export function finish(draft: Draft): Draft {
  const tokens = throughLastOperand(committed(draft));
  if (draft.phase !== 'editing' || tokens.length === 0) {
    return draft;
  }
  const worked = closeAllGroups(tokens);
  const value = attempt(evaluate, worked);
  return value instanceof Fault
    ? failed(draft, value, worked)
    : answered(value, worked);
}

/** Puts a value from a panel, History or Saved where the shown value was, or where one is due. */
export function receive(draft: Draft, value: Quantity): Draft {
  const tokens = committed(draft);
  const kept = last(tokens)?.type === 'operand' ? tokens.slice(0, -1) : tokens;
  return kept.length === 0
    ? answered(value, null)
    : edited(draft, [...kept, operand(value)]);
}
