/**
 * An expression as far as it has been keyed. A group folds into one operand as it closes.
 *
 *   sum    = term { ( + | − ) term }
 *   term   = factor { ( × | ÷ ) factor }
 *   factor = { sign | prefix } operand
 */
import { Entry } from '../entry/entry';
import { UnitKey } from '../entry/entryKeys';
import { Fault } from '../math/fault';
import { Quantity } from '../math/quantity';
import { Settings } from '../settings';
import { FunctionKey } from './keys';

export type Outcome = Quantity | Fault;
export type Sign = '+' | '-';

/** How an operand came about. `signed` has a minus before it, which a power goes ahead of. */
export type Source =
  | { readonly type: 'typed'; readonly entry: Entry }
  | { readonly type: 'constant'; readonly name: 'pi' | 'arck' }
  | { readonly type: 'group'; readonly terms: Term }
  | { readonly type: 'subtotal'; readonly terms: Term | null }
  | { readonly type: 'signed' | 'converted'; readonly to: Operand }
  | {
      readonly type: 'applied';
      readonly name: FunctionKey | 'neg' | 'pct';
      readonly to: Operand;
    }
  | {
      readonly type: 'attached';
      readonly unit: UnitKey;
      readonly power: number;
      readonly to: Operand;
    };

export interface Operand {
  readonly type: 'operand';
  readonly value: Outcome;
  /** Null if it reads as its value. */
  readonly source: Source | null;
}

/** A function waiting for its value. It keeps the mode that it was keyed in. */
export interface Prefix {
  readonly type: 'prefix';
  readonly name: FunctionKey;
  readonly mode: Settings['angleMode'];
}

/** The operator `?` stands where a × can't be taken for granted. */
export type Token =
  | Operand
  | Prefix
  | { readonly type: 'operator'; readonly name: '*' | 'div' | '?' }
  | { readonly type: 'sign'; readonly name: '-' | 'neg' };

export type Tokens = readonly Token[];

/** A complete term, linked to those before it. */
export interface Term {
  readonly sign: Sign | null;
  readonly tokens: Tokens;
  /** The total so far. */
  readonly total: Outcome;
  /** What is wrong with this term itself. */
  readonly fault: Fault | null;
  readonly earlier: Term | null;
}

/** The complete terms, and the one being keyed, inside the last open parenthesis. */
export interface Sum {
  readonly terms: Term | null;
  readonly sign: Sign | null;
  readonly tokens: Tokens;
  readonly outer: Sum | null;
}

export const EMPTY_SUM: Sum = {
  terms: null,
  sign: null,
  tokens: [],
  outer: null,
};

export const operand = (
  value: Outcome,
  source: Source | null = null,
): Operand => ({ type: 'operand', value, source });

export const last = (tokens: Tokens): Token | undefined =>
  tokens.length > 0 ? tokens[tokens.length - 1] : undefined;

export function throughLastOperand(tokens: Tokens): Tokens {
  return tokens.length === 0 || tokens[tokens.length - 1]?.type === 'operand'
    ? tokens
    : throughLastOperand(tokens.slice(0, -1));
}

export function lastOperand(tokens: Tokens): Operand | null {
  const token = last(throughLastOperand(tokens));
  return token?.type === 'operand' ? token : null;
}

export function replaceLastOperand(sum: Sum, next: Operand): Sum {
  const at = throughLastOperand(sum.tokens).length - 1;
  const tokens = sum.tokens.map((token, index) =>
    index === at ? next : token,
  );
  return { ...sum, tokens };
}

/** One value, with nothing else pending. */
export const standsAlone = ({ terms, sign, tokens, outer }: Sum): boolean =>
  !terms &&
  !sign &&
  !outer &&
  tokens.length === 1 &&
  tokens[0]?.type === 'operand';

export const outermost = (sum: Sum): Sum =>
  sum.outer ? outermost(sum.outer) : sum;

/** First to last. */
export function listTerms(end: Term | null): Term[] {
  const terms = [];
  for (let term = end; term; term = term.earlier) {
    terms.push(term);
  }
  return terms.reverse();
}

export function valueOf(outcome: Outcome): Quantity {
  if (outcome instanceof Fault) {
    throw outcome;
  }
  return outcome;
}
