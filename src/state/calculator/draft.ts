import { attempt, Fault } from '../math/fault';
import { Quantity } from '../math/quantity';
import { Entry } from './entry';
import { entryValue } from './entryValue';
import { last, operand, Token, Tokens } from './tokens';

/** The calculation on the display. */
export interface Draft {
  readonly phase: 'editing' | 'answer' | 'error';
  /** After an answer or an error, that one operand. */
  readonly tokens: Tokens;
  readonly entry: Entry | null;
  /** The expression that gave the answer or the error. */
  readonly worked: Tokens | null;
  /** Functions, and any ± after them, just applied to a finished answer. A new number takes them over. */
  readonly movable: Tokens | null;
  /** What Backspace returns to. */
  readonly before: Draft | null;
  readonly keyCount: number;
}

export const EMPTY_DRAFT: Draft = {
  phase: 'editing',
  tokens: [],
  entry: null,
  worked: null,
  movable: null,
  before: null,
  keyCount: 0,
};

const TIMES: Token = { type: 'operator', name: '*' };

export const edited = (
  before: Draft,
  tokens: Tokens,
  entry: Entry | null = null,
): Draft => ({
  phase: 'editing',
  tokens,
  entry,
  worked: null,
  movable: null,
  before,
  keyCount: before.keyCount + 1,
});

export const answered = (value: Quantity, worked: Tokens | null): Draft => ({
  ...EMPTY_DRAFT,
  phase: 'answer',
  tokens: [operand(value)],
  worked,
});

export const failed = (before: Draft, fault: Fault, worked: Tokens): Draft => ({
  ...edited(before, [operand(fault)]),
  phase: 'error',
  worked,
});

const typedValue = (entry: Entry): Quantity => entryValue(entry, 'in');

/** The tokens, with what is being typed as the last of them. */
export function committed({ tokens, entry }: Draft): Tokens {
  if (entry === null) {
    return tokens;
  }
  const typed = operand(attempt(typedValue, entry), { type: 'typed', entry });
  return [...tokens, typed];
}

/** Where a new value goes: a finished calculation makes way for it. */
export function startingPoint(draft: Draft): Draft {
  if (draft.movable) {
    return draft.movable.reduce(
      (start, token) => edited(start, [...start.tokens, token]),
      EMPTY_DRAFT,
    );
  }
  return draft.phase === 'editing' ? draft : EMPTY_DRAFT;
}

/** The tokens that a new value follows. Values side by side multiply. */
export function leadingTokens(start: Draft): Tokens {
  const tokens = committed(start);
  return last(tokens)?.type === 'operand' ? [...tokens, TIMES] : tokens;
}
