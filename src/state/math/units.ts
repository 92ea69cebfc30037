import { decimal, ONE, Real, real } from './real';

export const LENGTH_UNITS = ['ft', 'in', 'm', 'cm', 'mm'] as const;
export type LengthUnit = (typeof LENGTH_UNITS)[number];

export const ANGLE_UNITS = ['deg', 'rad', 'dms'] as const;
export type AngleUnit = (typeof ANGLE_UNITS)[number];

/** Written to the same number of places, so that they add without cross-multiplying. */
export const METRES: Record<LengthUnit, Real> = {
  ft: decimal('0.3048'),
  in: decimal('0.0254'),
  m: decimal('1.0000'),
  cm: decimal('0.0100'),
  mm: decimal('0.0010'),
};

/** The size of a linear, square or cubic unit. */
export function unitSize(unit: LengthUnit, power: number): Real {
  const side = METRES[unit];
  return power === 1 ? side : power === 2 ? side.squared() : side.cubed();
}

export const isImperial = (unit: LengthUnit | null): unit is 'ft' | 'in' =>
  unit === 'ft' || unit === 'in';

/** Feet anywhere win, then inches anywhere, then the first metric unit. */
export function leadingUnit(
  first: LengthUnit | null,
  second: LengthUnit | null,
): LengthUnit | null {
  if (first === 'ft' || second === 'ft') {
    return 'ft';
  }
  return second === 'in' ? 'in' : (first ?? second);
}

// Each in SI units.
export const CFM = METRES.ft.cubed().over(60);
export const LITRE_PER_SECOND = ONE.over(1000);
export const FPM = METRES.ft.over(60);
export const INCH_OF_WATER = real(248.84);
export const INCH_OF_MERCURY = real(3386.39);
export const HORSEPOWER = real(745.7);
export const KILOWATT = real(1000);
export const POUND_PER_CUBIC_FOOT = real(0.45359237).over(METRES.ft.cubed());
export const FAHRENHEIT_DEGREE = real(5).over(9);

// Where each temperature scale reads zero, in kelvins.
export const FAHRENHEIT_ZERO = FAHRENHEIT_DEGREE.times(459.67);
export const CELSIUS_ZERO = real(273.15);

export const fahrenheit = (degrees: number): Real =>
  FAHRENHEIT_ZERO.plus(FAHRENHEIT_DEGREE.times(degrees));
