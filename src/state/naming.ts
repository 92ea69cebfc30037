/** The rules for a Saved item's name and note. */
export const MAX_NAME = 40;
export const MAX_NOTE = 200;

/** Counts code points, so that a character outside the basic plane is one. */
export const lengthOf = (text: string): number => [...text].length;

/** Spaces, controls, marks with no letter, and the blank "letters" of Hangul and Braille. */
const INVISIBLE = /^[\p{Z}\p{Cc}\p{Cf}\p{M}\u115F\u1160\u2800\u3164\uFFA0]*$/u;

export const isVisible = (name: string): boolean => !INVISIBLE.test(name);

const folded = (text: string): string =>
  text
    .normalize('NFD')
    .replace(/[\u0300-\u036f]/g, '')
    .toLowerCase();

/** Every word of the query, in any order, whatever its case and accents. */
export function matcherFor(query: string): (text: string) => boolean {
  const words = folded(query).split(/\s+/).filter(Boolean);
  return text => words.every(word => folded(text).includes(word));
}
