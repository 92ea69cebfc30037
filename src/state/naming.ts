/** The rules for a Saved item's name and note. */
export const MAX_NAME = 40;
export const MAX_NOTE = 200;

/** Counts code points, so that a character outside the basic plane is one. */
export const lengthOf = (text: string): number => [...text].length;

/** Spaces, controls, marks with no letter, and the blank "letters" of Hangul and Braille. */
const INVISIBLE = /^[\p{Z}\p{Cc}\p{Cf}\p{M}\u115F\u1160\u2800\u3164\uFFA0]*$/u;

export const isVisible = (name: string): boolean => !INVISIBLE.test(name);

export const isSameName = (one: string, other: string): boolean =>
  one.normalize().toLowerCase() === other.normalize().toLowerCase();

/** The name with the first number after it that none of the others has. */
export function unusedName(
  name: string,
  others: readonly string[],
  number = 2,
): string {
  const ending = ` (${number})`;
  const numbered =
    [...name].slice(0, MAX_NAME - ending.length).join('') + ending;
  return others.some(other => isSameName(other, numbered))
    ? unusedName(name, others, number + 1)
    : numbered;
}

/** Runs of white space are one space, and there is none at either end. */
export const tidied = (text: string): string =>
  text.replace(/\s+/g, ' ').trim();
