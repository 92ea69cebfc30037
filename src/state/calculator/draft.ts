import { Entry, Refusal as EntryRefusal } from '../entry/entry';
import { entryValue } from '../entry/entryValue';
import { attempt, Fault } from '../math/fault';
import { Quantity } from '../math/quantity';
import { asAnswer, withOperand } from './evaluate';
import {
  last,
  lastOperand,
  operand,
  Outcome,
  standsAlone,
  Sum,
} from './expression';

/** What is on the display. */
export interface Draft {
  /** A finished value has nothing else pending, and makes way for the next value keyed. */
  readonly phase: 'editing' | 'finished' | 'error';
  readonly sum: Sum;
  readonly entry: Entry | null;
}

export type Refusal = EntryRefusal | 'tooManyKeys' | 'emptyMemory' | 'useConv';

export const editing = (sum: Sum, entry: Entry | null = null): Draft => ({
  phase: 'editing',
  sum,
  entry,
});

/** After a key that gives a value at once. */
export const gave = (value: Outcome, sum: Sum): Draft => ({
  phase:
    value instanceof Fault
      ? 'error'
      : standsAlone(sum)
        ? 'finished'
        : 'editing',
  sum,
  entry: null,
});

const typedValue = (entry: Entry): Quantity => entryValue(entry, 'calculator');

/** The sum, with what is being typed as its last operand. */
export const committed = ({ sum, entry }: Draft): Sum =>
  entry === null
    ? sum
    : withOperand(
        sum,
        operand(attempt(typedValue, entry), { type: 'typed', entry }),
      );

/** The last value of the term being keyed, or else the total so far. */
export const shownIn = ({ tokens, terms }: Sum): Outcome | null =>
  last(tokens)?.type === 'sign'
    ? null
    : (lastOperand(tokens)?.value ?? terms?.total ?? null);

/** Null where the display holds no usable value. */
export function shownValue(draft: Draft): Quantity | null {
  const shown = shownIn(committed(draft));
  const value = shown && asAnswer(shown);
  return value instanceof Fault ? null : value;
}
