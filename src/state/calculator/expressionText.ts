import { formatQuantity } from '../format/quantity';
import { extentLabel } from '../format/scales';
import { Fault } from '../math/fault';
import { Settings } from '../settings';
import { entryText } from './entryText';
import { FunctionKey } from './keys';
import { Operand, Source, Token, Tokens } from './tokens';

const SYMBOLS = {
  '+': ' + ',
  '-': ' − ',
  '*': ' × ',
  div: ' ÷ ',
  pi: 'π',
  arck: 'ArcK',
};

const BEFORE: Record<FunctionKey | 'neg', string> = {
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
  neg: '−',
};

/** Stands for an error that an operator has carried along. */
const UNKNOWN = '?';

function bracketed(inner: Operand, settings: Settings, always = false): string {
  const text = operandText(inner, settings);
  const plain = !always && /^([\d.]+|π)$/.test(text);
  return plain || inner.source?.type === 'group' ? text : `(${text})`;
}

function sourceText(source: Source, settings: Settings): string {
  switch (source.type) {
    case 'typed':
      return entryText(source.entry, { fractionUnit: 'in', open: false });
    case 'constant':
      return SYMBOLS[source.name];
    case 'group':
      return `(${expressionText(source.tokens, settings)})`;
    case 'attached':
      return source.unit === 'dms'
        ? `${bracketed(source.to, settings)}°`
        : `${bracketed(source.to, settings)} ${extentLabel(source.unit, source.power)}`;
    case 'applied':
      if (source.name === 'sq' || source.name === 'cube') {
        const power = source.name === 'sq' ? '²' : '³';
        return bracketed(source.to, settings) + power;
      }
      return BEFORE[source.name].trim() + bracketed(source.to, settings, true);
  }
}

export function operandText(
  { value, source }: Operand,
  settings: Settings,
): string {
  if (source) {
    return sourceText(source, settings);
  }
  return value instanceof Fault ? UNKNOWN : formatQuantity(value, settings);
}

function tokenText(token: Token, settings: Settings): string {
  switch (token.type) {
    case 'operand':
      return operandText(token, settings);
    case 'operator':
      return SYMBOLS[token.name];
    case 'prefix':
      return BEFORE[token.name];
    case 'sign':
      return BEFORE.neg;
    case 'open':
      return '(';
  }
}

export const expressionText = (tokens: Tokens, settings: Settings): string =>
  tokens.map(token => tokenText(token, settings)).join('');
