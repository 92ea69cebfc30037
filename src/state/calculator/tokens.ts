import { Fault } from '../math/fault';
import { Quantity } from '../math/quantity';
import { Settings } from '../settings';
import { Entry } from './entry';
import { FunctionKey, OperatorKey, UnitKey } from './keys';

/** How an operand came about, for the expression line. */
export type Source =
  | { readonly type: 'typed'; readonly entry: Entry }
  | { readonly type: 'constant'; readonly name: 'pi' | 'arck' }
  | { readonly type: 'group'; readonly tokens: Tokens }
  | {
      readonly type: 'applied';
      readonly name: FunctionKey | 'neg';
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
  readonly value: Quantity | Fault;
  /** Null if it reads as its value. */
  readonly source: Source | null;
}

/** A function waiting for its value. It keeps the mode that it was keyed in. */
export interface Prefix {
  readonly type: 'prefix';
  readonly name: FunctionKey;
  readonly mode: Settings['angleMode'];
}

export type Token =
  | Operand
  | Prefix
  | { readonly type: 'operator'; readonly name: OperatorKey }
  | { readonly type: 'sign'; readonly name: '-' | 'neg' }
  | { readonly type: 'open' };

export type Tokens = readonly Token[];

export const operand = (
  value: Quantity | Fault,
  source: Source | null = null,
): Operand => ({ type: 'operand', value, source });

export const last = (tokens: Tokens): Token | undefined =>
  tokens[tokens.length - 1];

export function lastIndexOf(tokens: Tokens, type: Token['type']): number {
  let index = tokens.length - 1;
  while (index >= 0 && tokens[index]?.type !== type) {
    index--;
  }
  return index;
}

/** The tokens up to and including the last operand. */
export const throughLastOperand = (tokens: Tokens): Tokens =>
  last(tokens)?.type === 'operand'
    ? tokens
    : tokens.slice(0, lastIndexOf(tokens, 'operand') + 1);

export function lastOperand(tokens: Tokens): Operand | null {
  const token = tokens[lastIndexOf(tokens, 'operand')];
  return token?.type === 'operand' ? token : null;
}

export function replaceLastOperand(tokens: Tokens, next: Operand): Tokens {
  const at = lastIndexOf(tokens, 'operand');
  return tokens.map((token, index) => (index === at ? next : token));
}

export function valueOf({ value }: Operand): Quantity {
  if (value instanceof Fault) {
    throw value;
  }
  return value;
}
