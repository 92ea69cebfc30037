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

/** The items that have every word of the query, whatever its case and accents. Their first text is a name, and an exact one comes first. */
export function found<Item>(
  query: string,
  items: readonly Item[],
  textsOf: (item: Item) => readonly string[],
): readonly Item[] {
  const words = folded(query).split(/\s+/).filter(Boolean);
  if (words.length === 0) {
    return items;
  }
  const matching = items.filter(item => {
    const text = folded(textsOf(item).join(' '));
    return words.every(word => text.includes(word));
  });
  const isExact = (item: Item): boolean =>
    folded(textsOf(item)[0] ?? '') === words.join(' ');
  return [
    ...matching.filter(isExact),
    ...matching.filter(item => !isExact(item)),
  ];
}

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
