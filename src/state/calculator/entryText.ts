import { extentLabel } from '../format/scales';
import { Entry, isDivisor, unitOf } from './entry';

const DMS_MARKS = ['°', "'", '"'];

export interface EntryContext {
  readonly fractionUnit: 'in' | null;
  /** While more may be typed, `3 /` waits for its denominator. */
  readonly open: boolean;
}

function figure(term: Entry, open: boolean): string {
  if (term.denominator !== null) {
    return `${term.digits}/${term.denominator || (open ? '' : term.resolution)}`;
  }
  return term.exponent === null
    ? term.digits
    : `${term.digits}E${term.exponent}`;
}

function termsText(term: Entry, { fractionUnit, open }: EntryContext): string {
  const { earlier } = term;
  const before = earlier
    ? termsText(earlier, { fractionUnit, open: false })
    : '';
  if (isDivisor(term)) {
    return `${before} ÷ ${term.denominator}`;
  }
  const unit = unitOf(term, fractionUnit);
  if (unit === 'dms') {
    return before + figure(term, open) + (DMS_MARKS[term.position] ?? '');
  }
  const own =
    figure(term, open) + (unit ? ` ${extentLabel(unit, term.power)}` : '');
  if (earlier && unit === 'in' && term.denominator !== null) {
    if (earlier.unit === 'ft') {
      return `${before} 0-${own}`;
    }
    if (/(^|\s)\d+ IN$/.test(before)) {
      return `${before.slice(0, -' IN'.length)}-${own}`;
    }
  }
  return earlier ? `${before} ${own}` : own;
}

export function entryText(entry: Entry, context: EntryContext): string {
  const text = termsText(entry, context);
  const showsSign = entry.negative && (text === '' || hasSize(entry));
  return showsSign ? `-${text}` : text;
}

function hasSize(term: Entry | null): boolean {
  return term !== null && (/[1-9]/.test(term.digits) || hasSize(term.earlier));
}
