import { Fault } from '../math/fault';
import {
  add,
  angleOf,
  divide,
  extent,
  negate,
  quantity,
  Quantity,
} from '../math/quantity';
import { decimal, Real, real } from '../math/real';
import { Entry, isDivisor, unitOf } from './entry';
import { UnitKey } from './keys';

function amountOf(term: Entry): Real {
  if (term.denominator === null) {
    return term.exponent === null
      ? decimal(term.digits)
      : decimal(term.digits, Number(term.exponent) || 0);
  }
  const denominator = term.denominator
    ? decimal(term.denominator)
    : real(term.resolution);
  const amount = decimal(term.digits).over(denominator);
  // 3 1/2 with no Inch key between arrives as 31/2.
  if (term.digits.length > 1 && amount.compare(1) >= 0) {
    throw new Fault('improperFraction');
  }
  return amount;
}

function hasUnit(term: Entry | null, unit: UnitKey): boolean {
  return term !== null && (term.unit === unit || hasUnit(term.earlier, unit));
}

function termValue(term: Entry, unit: UnitKey | null): Quantity {
  const amount = amountOf(term);
  if (unit === null) {
    if (term.earlier) {
      throw new Fault('missingUnit');
    }
    return quantity(amount.checked());
  }
  if (unit === 'dms') {
    if (term.earlier && amount.compare(60) >= 0) {
      throw new Fault('sixtieths');
    }
    return angleOf(amount.checked().over(60 ** term.position), 'dms');
  }
  if (term.denominator === null && hasUnit(term.earlier, unit)) {
    throw new Fault('repeatedUnit');
  }
  return extent(amount.checked(), unit, term.power);
}

function sumOf(term: Entry, fractionUnit: 'in' | null): Quantity {
  if (term.earlier === null) {
    return termValue(term, unitOf(term, fractionUnit));
  }
  const earlier = sumOf(term.earlier, fractionUnit);
  return isDivisor(term)
    ? divide(earlier, quantity(decimal(term.denominator || '1')))
    : add(earlier, termValue(term, unitOf(term, fractionUnit)));
}

/** `entry` must not be blank. */
export function entryValue(entry: Entry, fractionUnit: 'in' | null): Quantity {
  const size = sumOf(entry, fractionUnit);
  return entry.negative ? negate(size) : size;
}
