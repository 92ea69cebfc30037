import { LENGTH_UNITS } from '../math/units';

// prettier-ignore
export const DIGITS = ['0', '1', '2', '3', '4', '5', '6', '7', '8', '9'] as const;
export const UNIT_KEYS = [...LENGTH_UNITS, 'dms'] as const;
export const OPERATORS = ['+', '-', '*', 'div'] as const;
// prettier-ignore
export const FUNCTIONS = ['sq', 'cube', 'sqrt', 'cbrt', 'sin', 'cos', 'tan', 'asin', 'acos', 'atan'] as const;
// prettier-ignore
const ENTRY_KEYS = [...DIGITS, ...UNIT_KEYS, '.', '/', 'ee', 'neg'] as const;
// prettier-ignore
export const KEYS = [
  ...ENTRY_KEYS, ...OPERATORS, ...FUNCTIONS,
  '=', '(', ')', 'pi', 'arck', 'conv', 'back', 'clear', 'store', 'recall', 'fn', 'help',
] as const;

export type UnitKey = (typeof UNIT_KEYS)[number];
export type OperatorKey = (typeof OPERATORS)[number];
export type FunctionKey = (typeof FUNCTIONS)[number];
export type EntryKey = (typeof ENTRY_KEYS)[number];
export type Key = (typeof KEYS)[number];

function memberOf<Member extends Key>(
  members: readonly Member[],
): (name: string) => name is Member {
  const set = new Set<string>(members);
  return (name): name is Member => set.has(name);
}

export const isKey = memberOf(KEYS);
export const isEntryKey = memberOf(ENTRY_KEYS);
export const isUnitKey = memberOf(UNIT_KEYS);
export const isFunctionKey = memberOf(FUNCTIONS);

/** What each key does after Fn. */
export const SHIFTED: Partial<Record<Key, Key>> = {
  sq: 'cube',
  sqrt: 'cbrt',
  '(': 'pi',
  ')': 'arck',
  '7': 'sin',
  '8': 'cos',
  '9': 'tan',
  '4': 'asin',
  '5': 'acos',
  '6': 'atan',
  '0': 'ee',
  '.': 'dms',
};

/** Reads `5.25 ft neg` as key names. A run of digits is one key each. */
export const splitKeys = (text: string): string[] =>
  text.match(/[\d.]|[^\s\d.]+/g) ?? [];

/** Matches such a text if all of its keys are an entry's. */
export const ENTRY_SCRIPT = new RegExp(
  `^( |${ENTRY_KEYS.map(key => (/[a-z]/.test(key) ? `${key}\\b` : `[${key}]`)).join('|')})*$`,
);

export const joinKeys = (keys: readonly string[]): string =>
  keys.join(' ').replace(/([\d.]) (?=[\d.])/g, '$1');
