import { EXTENTS } from '../math/dimension';
import { Fault } from '../math/fault';
import { angleOf, quantity, Quantity } from '../math/quantity';
import { decimal, powerOfTen, Real } from '../math/real';
import { leadingUnit, LengthUnit, unitSize } from '../math/units';
import { Entry, isDivisor } from './entry';
import { UnitKey } from './entryKeys';
import { mixedNumber, TypedIn, unitOf } from './meaning';

function fractionOf(term: Entry, denominator: string, typedIn: TypedIn): Real {
  const { digits, resolution } = term;
  const mixed = mixedNumber(term, typedIn);
  if (mixed === 'unclear') {
    throw new Fault('improperFraction');
  }
  const fraction = decimal(mixed ? mixed[1] : digits).over(
    denominator ? decimal(denominator) : resolution,
  );
  return mixed ? fraction.plus(decimal(mixed[0])) : fraction;
}

function hasUnit(term: Entry | null, unit: UnitKey): boolean {
  return term !== null && (term.unit === unit || hasUnit(term.earlier, unit));
}

/** In SI units, or degrees. A number with no unit stays as it is. */
function sizeOf(term: Entry, unit: UnitKey | null, typedIn: TypedIn): Real {
  const { digits, exponent, denominator, earlier } = term;
  const figure =
    denominator === null
      ? decimal(digits)
      : fractionOf(term, denominator, typedIn);
  const amount =
    exponent === null
      ? figure
      : figure.times(powerOfTen(Number(exponent) || 0));
  if (unit === null) {
    if (earlier) {
      throw new Fault('missingUnit');
    }
    return amount;
  }
  if (unit === 'dms') {
    if (earlier && amount.compare(60) >= 0) {
      throw new Fault('sixtieths');
    }
    return amount.over(60 ** term.position);
  }
  if (earlier && denominator === null && hasUnit(earlier, unit)) {
    throw new Fault('repeatedUnit');
  }
  return amount.times(unitSize(unit, term.power));
}

/** The running sum of an entry's terms. It is one record, as this runs for every value typed. */
interface Sum {
  size: Real;
  /** 0 for a plain number or an angle. */
  readonly power: number;
  readonly isAngle: boolean;
  unit: LengthUnit | null;
}

function sumOf(term: Entry, typedIn: TypedIn): Sum {
  const { earlier } = term;
  const sum = earlier && sumOf(earlier, typedIn);
  if (sum && isDivisor(term)) {
    sum.size = sum.size.over(decimal(term.denominator || '1'));
    return sum;
  }
  const key = term.unit ?? unitOf(term, typedIn);
  const size = sizeOf(term, key, typedIn);
  const isAngle = key === 'dms';
  const unit = isAngle ? null : key;
  const power = unit ? term.power : 0;
  if (!sum) {
    return { size, power, isAngle, unit };
  }
  if (sum.power !== power) {
    throw new Fault('mixedParts');
  }
  sum.size = size.plus(sum.size);
  sum.unit = leadingUnit(sum.unit, unit);
  return sum;
}

/** `entry` must not be blank. */
export function entryValue(entry: Entry, typedIn: TypedIn): Quantity {
  const { size, power, isAngle, unit } = sumOf(entry, typedIn);
  const value = (entry.negative ? size.negated() : size).checked();
  return isAngle
    ? angleOf(value, 'dms')
    : quantity(value, EXTENTS[power], unit);
}
