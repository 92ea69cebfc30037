import { entryText } from '../entry/entryText';
import { formatQuantity } from '../format/quantity';
import { extentLabel } from '../format/scales';
import { Fault } from '../math/fault';
import { kindOf } from '../math/quantity';
import { remembered } from '../remembered';
import { Settings } from '../settings';
import {
  listTerms,
  Operand,
  Sign,
  Source,
  Sum,
  Term,
  Token,
  Tokens,
} from './expression';

const SYMBOLS = {
  '*': ' × ',
  div: ' ÷ ',
  '?': ' ? ',
  '-': '−',
  neg: '−',
  pi: 'π',
  arck: 'ArcK',
  sq: 'x² ',
  cube: 'x³ ',
  sqrt: '√',
  cbrt: '³√',
  sin: 'sin ',
  cos: 'cos ',
  tan: 'tan ',
  asin: 'sin⁻¹ ',
  acos: 'cos⁻¹ ',
  atan: 'tan⁻¹ ',
};
const AFTER = { sq: '²', cube: '³', pct: '%' };

function bracketed(inner: Operand, settings: Settings, always = false): string {
  const text = operandText(inner, settings);
  const plain = !always && /^([\d.]+|π)$/.test(text);
  return plain || inner.source?.type === 'group' ? text : `(${text})`;
}

function sourceText(source: Source, settings: Settings): string {
  switch (source.type) {
    case 'typed':
      return entryText(source.entry, 'calculator');
    case 'constant':
      return SYMBOLS[source.name];
    case 'group':
      return `(${termsText(source.terms, settings)})`;
    case 'subtotal':
      return source.terms ? `(${termsText(source.terms, settings)})` : '?';
    case 'signed':
      return SYMBOLS.neg + operandText(source.to, settings);
    case 'converted':
      return operandText(source.to, settings);
    case 'attached':
      return source.unit === 'dms'
        ? `${bracketed(source.to, settings)}°`
        : `${bracketed(source.to, settings)} ${extentLabel(source.unit, source.power)}`;
    case 'applied': {
      const { name, to } = source;
      return name === 'sq' || name === 'cube' || name === 'pct'
        ? bracketed(to, settings) + AFTER[name]
        : SYMBOLS[name].trim() + bracketed(to, settings, true);
    }
  }
}

export function operandText(
  { value, source }: Operand,
  settings: Settings,
): string {
  // Conv gives a plain number its unit, which the number alone would not show.
  const gainedUnit =
    source?.type === 'converted' &&
    !(source.to.value instanceof Fault) &&
    kindOf(source.to.value) === 'none';
  const isSubtotal = source?.type === 'subtotal' && !(value instanceof Fault);
  if (source && !gainedUnit && !isSubtotal) {
    return sourceText(source, settings);
  }
  return value instanceof Fault ? '?' : formatQuantity(value, settings);
}

const tokenText = (token: Token, settings: Settings): string =>
  token.type === 'operand' ? operandText(token, settings) : SYMBOLS[token.name];

function signed(
  sign: Sign | null,
  isFirst: boolean,
  tokens: Tokens,
  settings: Settings,
): string {
  const text = tokens.map(token => tokenText(token, settings)).join('');
  return sign === '-' ? `− ${text}` : isFirst ? text : `+ ${text}`;
}

export const termText = remembered(
  ({ sign, earlier, tokens }: Term, settings: Settings): string =>
    signed(sign, earlier === null, tokens, settings),
);

export const termsText = (end: Term, settings: Settings): string =>
  listTerms(end)
    .map(term => termText(term, settings))
    .join(' ');

/** The outermost term being keyed, with any parentheses that are open in it. */
export function openText(
  { terms, sign, tokens, outer }: Sum,
  settings: Settings,
): string {
  const own =
    terms && !sign ? '' : signed(sign, terms === null, tokens, settings);
  if (outer === null) {
    return own;
  }
  const inside = terms ? `${termsText(terms, settings)} ` : '';
  return `${openText(outer, settings)}(${inside}${own}`;
}
