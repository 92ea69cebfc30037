import { ONE, Real } from '../math/real';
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

export const formatOn = (on: Scale, value: Real): string =>
  withLabel(formatNumber(readingOn(on, value), on.decimals), on.label);
