/** What Conv and a unit make of a value. */
import { Entry } from '../entry/entry';
import { UnitKey } from '../entry/entryKeys';
import { formatFraction } from '../format/fraction';
import { fractionUnit } from '../format/quantity';
import {
  angleOf,
  degreesIn,
  expectKind,
  extent,
  isExtent,
  kindOf,
  Quantity,
} from '../math/quantity';
import { isImperial, LengthUnit } from '../math/units';
import { Settings } from '../settings';

/** An entry reads as typed, at any resolution. */
const FINEST = 64;

const hasDecimals = (term: Entry | null): boolean =>
  term !== null &&
  (term.digits.includes('.') ||
    term.exponent !== null ||
    hasDecimals(term.earlier));

function readsAsFractionOf(
  unit: LengthUnit,
  value: Quantity,
  entry: Entry | null,
  settings: Settings,
): boolean {
  const typed = hasDecimals(entry) ? null : value.unit;
  const shown = entry ? typed : fractionUnit(value, settings);
  // Under a foot, feet-inch-fractions and inch-fractions read the same.
  const [inFeet, inInches] = (['ft', 'in'] as const).map(whole =>
    formatFraction(
      value.value,
      whole,
      entry ? FINEST : settings.fractionDenominator,
    ),
  );
  return shown === unit || (isImperial(shown) && inFeet === inInches);
}

/** `entry` is the value as typed, if it is still showing so. */
export function converted(
  value: Quantity,
  unit: UnitKey,
  entry: Entry | null,
  settings: Settings,
): Quantity {
  if (unit === 'dms') {
    const degrees = degreesIn(expectKind(value, 'angle'), 'deg');
    return angleOf(degrees, value.angle === 'dms' ? 'deg' : 'dms');
  }
  if (!isExtent(kindOf(value))) {
    const length = extent(expectKind(value, 'length').value, unit, 1);
    return { ...length, style: 'fraction' };
  }
  const toDecimal = readsAsFractionOf(unit, value, entry, settings);
  return { ...value, unit, style: toDecimal ? 'decimal' : 'fraction' };
}
