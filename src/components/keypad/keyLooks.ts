/** How each key is printed, coloured and spoken. */
import { Key } from '../../state/calculator/keys';
import { isUnitKey } from '../../state/entry/entryKeys';
import type { Strings } from '../../state/strings/types';
import { Tone } from '../theme';

export type KeyName = Key | 'next' | 'done' | 'solve';
type ByKey = Partial<Record<KeyName, string>>;

const SYMBOLS: ByKey = {
  '-': '−',
  '*': '×',
  div: '÷',
  sq: 'x²',
  cube: 'x³',
  sqrt: '√',
  cbrt: '³√',
  pct: '%',
  ee: 'EE',
  neg: '±',
  pi: 'π',
  arck: 'ArcK',
  dms: 'D°M′S″',
  asin: 'sin⁻¹',
  acos: 'cos⁻¹',
  atan: 'tan⁻¹',
  fn: 'Fn',
};

export const faceOf = (name: KeyName, { keyFaces }: Strings): string =>
  (keyFaces as ByKey)[name] ?? SYMBOLS[name] ?? name;

export const spokenName = (name: KeyName, { keyNames }: Strings): string =>
  (keyNames as ByKey)[name] ?? name;

export interface KeyLook {
  readonly fill: Tone;
  readonly ink: Tone;
  readonly size: number;
  readonly bold: boolean;
}

const LOOKS = {
  digit: { fill: 'surface', ink: 'ink', size: 26, bold: false },
  operator: { fill: 'key', ink: 'blue', size: 26, bold: false },
  equals: { fill: 'blue', ink: 'onBlue', size: 28, bold: true },
  solve: { fill: 'blue', ink: 'onBlue', size: 18, bold: true },
  unit: { fill: 'amberWash', ink: 'ink', size: 17, bold: true },
  shift: { fill: 'key', ink: 'amber', size: 17, bold: true },
  symbol: { fill: 'key', ink: 'ink', size: 20, bold: false },
  word: { fill: 'key', ink: 'ink', size: 16, bold: false },
} satisfies Record<string, KeyLook>;

export const SHIFTED_LOOK: KeyLook = { ...LOOKS.shift, fill: 'amberWash' };
export const LIT_LOOK: KeyLook = {
  ...LOOKS.shift,
  fill: 'amber',
  ink: 'ground',
};

export function lookOf(name: KeyName): KeyLook {
  switch (name) {
    case '+':
    case '-':
    case '*':
    case 'div':
    case 'neg':
      return LOOKS.operator;
    case '=':
      return LOOKS.equals;
    case 'solve':
    case 'done':
      return LOOKS.solve;
    case 'fn':
      return LOOKS.shift;
    case 'sq':
    case 'sqrt':
    case '(':
    case ')':
      return LOOKS.symbol;
    default:
      if (name === 'conv' || name === '/' || isUnitKey(name)) {
        return LOOKS.unit;
      }
      return /^[\d.]$/.test(name) ? LOOKS.digit : LOOKS.word;
  }
}
