/** What goes without saying in a term: its unit, and where its whole number ends. */
import { Entry } from './entry';
import { UnitKey } from './entryKeys';

/** A bare number takes a field's unit. On the calculator it may be part of a division, and in a `ratio` it always is. */
export type TypedIn = 'calculator' | 'field' | 'ratio';

const ON_A_TAPE = new Set(['2', '4', '8', '16', '32', '64']);

export const denominatorOf = (term: Entry): string =>
  term.denominator || String(term.resolution);

export const isOnTape = (term: Entry): boolean =>
  ON_A_TAPE.has(denominatorOf(term));

export function unitOf(term: Entry, typedIn: TypedIn): UnitKey | null {
  if (term.unit !== null) {
    return term.unit;
  }
  const isFraction = term.denominator !== null;
  switch (term.earlier?.unit) {
    case undefined:
      return isFraction && typedIn === 'calculator' && isOnTape(term)
        ? 'in'
        : null;
    case 'ft':
      return 'in';
    case 'in':
      return isFraction ? 'in' : null;
    case 'dms':
      return 'dms';
    default:
      return null;
  }
}

type Mixed = readonly [whole: string, numerator: string];

/** With no Inch key between, 7 3/4 arrives as 73/4. Null for a fraction that is just what it says. */
export function mixedNumber(
  term: Entry,
  typedIn: TypedIn,
): Mixed | 'unclear' | null {
  const { digits, earlier } = term;
  const denominator = denominatorOf(term);
  const bottom = Number(denominator);
  if (
    typedIn === 'ratio' ||
    Number(digits) < bottom ||
    bottom === 0 ||
    denominator.includes('.')
  ) {
    return null;
  }
  // 3/2 can only be a half more than one, but 10 FT 6/2 may be half of 10 FT 6.
  if (digits.length < 2 && !(earlier && term.denominator)) {
    return null;
  }
  if (typedIn === 'calculator' && term.unit === null && earlier === null) {
    return denominator.length === 1 || isOnTape(term) ? 'unclear' : null;
  }
  const [only, another] = [...digits]
    .map((_, at): Mixed => [digits.slice(0, at), digits.slice(at)])
    .filter(([whole, top]) => whole && top[0] !== '0' && Number(top) < bottom);
  // After whole inches there is no place for a second whole number.
  return only && !another && earlier?.unit !== 'in' ? only : 'unclear';
}
