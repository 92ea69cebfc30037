import { ENTRY_KEYS, memberOf, splitKeys } from '../entry/entryKeys';

export const OPERATORS = ['+', '-', '*', 'div'] as const;
// prettier-ignore
export const FUNCTIONS = ['sq', 'cube', 'sqrt', 'cbrt', 'sin', 'cos', 'tan', 'asin', 'acos', 'atan'] as const;
// prettier-ignore
const EDIT_KEYS = [...ENTRY_KEYS, ...OPERATORS, ...FUNCTIONS, 'pct', '=', '(', ')', 'pi', 'arck', 'store'] as const;
// prettier-ignore
export const KEYS = [...EDIT_KEYS, 'conv', 'back', 'clear', 'recall', 'fn', 'help'] as const;

export type OperatorKey = (typeof OPERATORS)[number];
export type FunctionKey = (typeof FUNCTIONS)[number];
/** A key that, alone, is one step of a calculation. */
export type EditKey = (typeof EDIT_KEYS)[number];
export type Key = (typeof KEYS)[number];

export const isKey = memberOf(KEYS);
export const isEditKey = memberOf(EDIT_KEYS);

/** What each key does after Fn. */
export const SHIFTED: Partial<Record<Key, Key>> = {
  sq: 'cube',
  sqrt: 'cbrt',
  '(': 'pi',
  ')': 'arck',
  div: 'pct',
  '7': 'sin',
  '8': 'cos',
  '9': 'tan',
  '4': 'asin',
  '5': 'acos',
  '6': 'atan',
  '0': 'ee',
  '.': 'dms',
};

export function parseKeys(text: string): Key[] {
  return splitKeys(text).map(name => {
    const key = KEYS.find(known => known === name);
    if (!key) {
      throw new Error(`There is no key named "${name}"`);
    }
    return key;
  });
}
