import { LENGTH_UNITS } from '../math/units';

// prettier-ignore
export const DIGITS = ['0', '1', '2', '3', '4', '5', '6', '7', '8', '9'] as const;
export const UNIT_KEYS = [...LENGTH_UNITS, 'dms'] as const;
// prettier-ignore
export const ENTRY_KEYS = [...DIGITS, ...UNIT_KEYS, '.', '/', 'ee', 'neg'] as const;

export type UnitKey = (typeof UNIT_KEYS)[number];
export type EntryKey = (typeof ENTRY_KEYS)[number];

export function memberOf<Member extends string>(
  members: readonly Member[],
): (name: unknown) => name is Member {
  const set = new Set<unknown>(members);
  return (name): name is Member => set.has(name);
}

export const isEntryKey = memberOf(ENTRY_KEYS);
export const isUnitKey = memberOf(UNIT_KEYS);

/** Reads `5.25 ft neg` as key names. A run of digits is one key each. */
export const splitKeys = (text: string): string[] =>
  text.match(/[\d.]|[^\s\d.]+/g) ?? [];

export const joinKeys = (keys: readonly string[]): string =>
  keys.join(' ').replace(/([\d.]) (?=[\d.])/g, '$1');
