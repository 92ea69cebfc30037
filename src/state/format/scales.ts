import { ONE, powerOfTen, Real } from '../math/real';
import {
  CFM,
  FPM,
  HORSEPOWER,
  INCH_OF_WATER,
  KILOWATT,
  LengthUnit,
  LITRE_PER_SECOND,
} from '../math/units';
import { formatNumber } from './number';

/** A unit as it is read: SI value = zero + reading × size. */
export interface Scale {
  readonly label: string;
  readonly size: Real;
  readonly decimals: number;
  readonly zero?: Real;
  /** A reading under this has one more decimal. */
  readonly finerUnder?: number;
}

export interface Scales {
  readonly ip: Scale;
  readonly si: Scale;
}

export const scale = (label: string, size: Real, decimals: number): Scale => ({
  label,
  size,
  decimals,
});

export const AIR_SCALES = {
  flow: { ip: scale('CFM', CFM, 1), si: scale('L/S', LITRE_PER_SECOND, 1) },
  speed: { ip: scale('FPM', FPM, 1), si: scale('M/S', ONE, 2) },
  pressure: { ip: scale('IN WC', INCH_OF_WATER, 3), si: scale('PA', ONE, 2) },
  power: { ip: scale('BHP', HORSEPOWER, 3), si: scale('KW', KILOWATT, 3) },
} satisfies Record<string, Scales>;

export const VELOCITY_PRESSURE_SCALES: Scales = {
  ...AIR_SCALES.pressure,
  ip: { ...AIR_SCALES.pressure.ip, decimals: 4 },
};

const POWER_PREFIXES = ['', 'SQ ', 'CU '];

export const extentLabel = (unit: LengthUnit, power: number): string =>
  POWER_PREFIXES[power - 1] + unit.toUpperCase();

export const withLabel = (figure: string, label: string): string =>
  label === '' || label === '%' || label === '°'
    ? figure + label
    : `${figure} ${label}`;

export const readingOn = ({ zero, size }: Scale, value: Real): Real =>
  (zero ? value.minus(zero) : value).over(size);

export const valueOn = ({ zero, size }: Scale, reading: Real): Real =>
  zero ? zero.plus(reading.times(size)) : reading.times(size);

export function figureOn(on: Scale, value: Real): string {
  const reading = readingOn(on, value);
  const isSmall = on.finerUnder && reading.abs().compare(on.finerUnder) < 0;
  return formatNumber(reading, on.decimals + (isSmall ? 1 : 0));
}

export const formatOn = (on: Scale, value: Real): string =>
  withLabel(figureOn(on, value), on.label);

export const MOST_DECIMALS = 15;

/** A limit, cut to the digits that show, so that typing it back in never passes it. */
export function roundedToSafeSide(
  on: Scale,
  value: Real,
  direction: 'toZero' | 'up',
): Real {
  const reading = readingOn(on, value);
  const goesUp = direction === 'up' || reading.sign() < 0;
  for (let decimals = on.decimals; decimals < MOST_DECIMALS; decimals += 3) {
    const count = reading.times(powerOfTen(decimals));
    const cut = goesUp ? count.ceil() : count.floor();
    if (cut.sign() !== 0) {
      return valueOn(on, cut.times(powerOfTen(-decimals)));
    }
  }
  return value;
}
