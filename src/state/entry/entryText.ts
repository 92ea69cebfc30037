import { extentLabel } from '../format/scales';
import { Entry, isDivisor } from './entry';
import { TypedIn, mixedNumber, unitOf } from './meaning';

const DMS_MARKS = ['°', "'", '"'];

function figure(term: Entry, typedIn: TypedIn, open: boolean): string {
  const { digits, denominator, exponent } = term;
  if (denominator === null) {
    const hasExponent = exponent !== null && (open || /\d/.test(exponent));
    return hasExponent ? `${digits}E${exponent}` : digits;
  }
  if (denominator === '' && open) {
    return `${digits}/`;
  }
  const mixed = mixedNumber(term, typedIn);
  const top = mixed && mixed !== 'unclear' ? mixed.join('-') : digits;
  return `${top}/${denominator || term.resolution}`;
}

function termsText(term: Entry, typedIn: TypedIn, open: boolean): string {
  const { earlier } = term;
  const before = earlier ? termsText(earlier, typedIn, false) : '';
  if (isDivisor(term)) {
    return `${before} ÷ ${term.denominator}`;
  }
  const unit = unitOf(term, typedIn);
  const amount = figure(term, typedIn, open);
  if (unit === 'dms') {
    return before + amount + (DMS_MARKS[term.position] ?? '');
  }
  const own = unit ? `${amount} ${extentLabel(unit, term.power)}` : amount;
  if (earlier && unit === 'in' && /^\d+\//.test(amount)) {
    if (earlier.unit === 'ft') {
      return `${before} 0-${own}`;
    }
    if (/(^|\s)\d+ IN$/.test(before)) {
      return `${before.slice(0, -' IN'.length)}-${own}`;
    }
  }
  return earlier ? `${before} ${own}` : own;
}

const hasSize = (term: Entry | null): boolean =>
  term !== null && (/[1-9]/.test(term.digits) || hasSize(term.earlier));

/** While it is `open` to more keys, `3 /` waits for its denominator. */
export function entryText(
  entry: Entry,
  typedIn: TypedIn,
  open = false,
): string {
  const text = termsText(entry, typedIn, open);
  const showsSign = entry.negative && (text === '' || hasSize(entry));
  return showsSign ? `-${text}` : text;
}
