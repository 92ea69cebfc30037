/**
 * A value as it is typed, on the calculator or in a panel's field.
 *
 *   entry = term { term }
 *   term  = digits [ ee digits ] [ / [ digits ] ] [ unit { unit } ]
 */
import { EntryKey, isUnitKey, UnitKey } from './entryKeys';

const MAX_DIGITS = 15;
const MAX_EXPONENT_DIGITS = 3;
const MAX_TERMS = 5;

/** The last term, linked to those before it. The last term's sign is the entry's. */
export interface Entry {
  /** Empty before the first digit, and in a term that divides the rest. */
  readonly digits: string;
  readonly exponent: string | null;
  readonly denominator: string | null;
  /** The denominator of `3 /`, fixed when the key was pressed. */
  readonly resolution: number;
  readonly unit: UnitKey | null;
  readonly power: number;
  readonly negative: boolean;
  readonly earlier: Entry | null;
  /** Counted from zero. */
  readonly position: number;
}

/** Why a key was not taken. */
export type Refusal =
  'tooManyDigits' | 'exponentTooLong' | 'entryTooLong' | 'numberFirst';

export const EMPTY_ENTRY: Entry = {
  digits: '',
  exponent: null,
  denominator: null,
  resolution: 0,
  unit: null,
  power: 1,
  negative: false,
  earlier: null,
  position: 0,
};

export const isBlank = (entry: Entry): boolean =>
  entry.digits === '' && entry.earlier === null;

/** Whether `/` belongs to a fraction here, as its bar or as a second tap on it. */
export const takesBar = (entry: Entry): boolean =>
  entry.denominator === '' || hasNumerator(entry);

const hasNumerator = (entry: Entry): boolean =>
  entry.digits !== '' &&
  entry.unit === null &&
  entry.denominator === null &&
  entry.exponent === null &&
  !entry.digits.includes('.');

function nextTerm(
  entry: Entry,
  digits: string,
  denominator: string | null,
): Entry | Refusal {
  const position = entry.position + 1;
  if (position === (entry.unit === 'dms' ? 3 : MAX_TERMS)) {
    return 'entryTooLong';
  }
  const { negative } = entry;
  return {
    ...EMPTY_ENTRY,
    digits,
    denominator,
    negative,
    earlier: entry,
    position,
  };
}

const isFull = (digits: string): boolean =>
  digits.replace(/^0|\./g, '').length >= MAX_DIGITS;

function typeExponent(
  entry: Entry,
  exponent: string,
  key: string,
): Entry | Refusal {
  if (key === '.') {
    return entry;
  }
  return exponent.replace('-', '').length < MAX_EXPONENT_DIGITS
    ? { ...entry, exponent: exponent + key }
    : 'exponentTooLong';
}

function typeDigit(entry: Entry, key: string): Entry | Refusal {
  if (entry.unit !== null) {
    return nextTerm(entry, key === '.' ? '0.' : key, null);
  }
  if (entry.exponent !== null && entry.denominator === null) {
    return typeExponent(entry, entry.exponent, key);
  }
  const typed = entry.denominator ?? entry.digits;
  if (key === '.' && typed.includes('.')) {
    return entry;
  }
  if (key !== '.' && isFull(typed)) {
    return 'tooManyDigits';
  }
  const digits =
    key === '.' ? `${typed || '0'}.` : typed === '0' ? key : typed + key;
  return entry.denominator === null
    ? { ...entry, digits }
    : { ...entry, denominator: digits };
}

function typeUnit(entry: Entry, unit: UnitKey): Entry | Refusal {
  if (entry.unit === null && entry.digits !== '') {
    return { ...entry, unit };
  }
  if (entry.unit === unit) {
    const canRaise = unit !== 'dms' && entry.power < 3;
    return canRaise ? { ...entry, power: entry.power + 1 } : entry;
  }
  return 'numberFirst';
}

function typeSign(entry: Entry): Entry {
  const { exponent } = entry;
  if (exponent === null || entry.unit !== null) {
    return { ...entry, negative: !entry.negative };
  }
  const flipped = exponent.startsWith('-') ? exponent.slice(1) : `-${exponent}`;
  return { ...entry, exponent: flipped };
}

function typeSlash(entry: Entry, resolution: number): Entry | Refusal {
  if (hasNumerator(entry)) {
    return { ...entry, denominator: '', resolution };
  }
  if (entry.denominator === '') {
    return entry;
  }
  return entry.digits === '' ? 'numberFirst' : nextTerm(entry, '', '');
}

function typeEe(entry: Entry): Entry | Refusal {
  if (entry.unit !== null || entry.denominator !== null) {
    return 'numberFirst';
  }
  return entry.exponent === null
    ? { ...entry, digits: entry.digits || '1', exponent: '' }
    : entry;
}

/** A key that means nothing there gives back the same entry. */
export function typeKey(
  entry: Entry,
  key: EntryKey,
  resolution: number,
): Entry | Refusal {
  switch (key) {
    case '/':
      return typeSlash(entry, resolution);
    case 'neg':
      return typeSign(entry);
    case 'ee':
      return typeEe(entry);
    default:
      return isUnitKey(key) ? typeUnit(entry, key) : typeDigit(entry, key);
  }
}

export const isDivisor = (term: Entry): boolean =>
  term.digits === '' && term.denominator !== null;

/** Types a run of keys into a blank entry, passing over any that it refuses. */
export const entryOf = (keys: readonly EntryKey[], resolution: number): Entry =>
  keys.reduce((entry, key) => {
    const next = typeKey(entry, key, resolution);
    return typeof next === 'string' ? entry : next;
  }, EMPTY_ENTRY);

export const isBare = (term: Entry | null): boolean =>
  term === null || (term.unit === null && isBare(term.earlier));
