import { magnitude } from '../math/integers';
import { kindOf, Quantity } from '../math/quantity';
import { Real } from '../math/real';
import { AngleUnit, isImperial, LengthUnit, unitSize } from '../math/units';
import { Settings } from '../settings';
import { formatFraction } from './fraction';
import { formatNumber, withPoint } from './number';
import {
  AIR_SCALES,
  extentLabel,
  formatOn,
  VELOCITY_PRESSURE_SCALES,
  withLabel,
} from './scales';

const formatOf = (
  q: Quantity,
  settings: Settings,
): Settings['dimensionFormat'] =>
  q.style === 'fraction' || q.style === 'decimal'
    ? 'ftInFrac'
    : settings.dimensionFormat;

export const resolutionOf = (
  q: Quantity,
  { fractionDenominator }: Settings,
): number =>
  q.style === 'fine' ? Math.max(32, fractionDenominator) : fractionDenominator;

/** The unit that a length, area or volume reads in. */
function shownUnit(q: Quantity, settings: Settings): LengthUnit {
  const typed = q.unit ?? (settings.airUnits === 'si' ? 'm' : 'ft');
  switch (formatOf(q, settings)) {
    case 'ftInFrac':
      return typed;
    case 'decFt':
      return 'ft';
    case 'decIn':
      return 'in';
    case 'metric':
      return isImperial(typed) ? 'm' : typed;
  }
}

/** The unit of the fractions that it reads in, or null if it reads as a decimal. */
export function fractionUnit(
  q: Quantity,
  settings: Settings,
): 'ft' | 'in' | null {
  const unit = shownUnit(q, settings);
  const asFraction =
    q.style !== 'decimal' && formatOf(q, settings) === 'ftInFrac';
  return asFraction && isImperial(unit) ? unit : null;
}

export const formatExtent = (
  value: Real,
  unit: LengthUnit,
  power: number,
  decimals: number,
): string =>
  `${formatNumber(value.over(unitSize(unit, power)), decimals)} ${extentLabel(unit, power)}`;

function formatLength(q: Quantity, settings: Settings): string {
  const unit = fractionUnit(q, settings);
  return (
    (unit && formatFraction(q.value, unit, resolutionOf(q, settings))) ??
    formatExtent(q.value, shownUnit(q, settings), 1, settings.decimals)
  );
}

function formatAngle(value: Real, unit: AngleUnit, decimals: number): string {
  if (unit !== 'dms' || value.abs().compare(1e10) >= 0) {
    return formatNumber(value, decimals) + (unit === 'rad' ? ' RAD' : '°');
  }
  const signed = value.times(3_600_000).round();
  const thousandths = magnitude(signed);
  const degrees = thousandths / 3_600_000n;
  const minutes = (thousandths / 60_000n) % 60n;
  const seconds = withPoint(thousandths % 60_000n, 3);
  return `${signed < 0n ? '-' : ''}${degrees}°${minutes}'${seconds}"`;
}

/** `q` must be of a known kind. */
export function formatQuantity(q: Quantity, settings: Settings): string {
  const kind = kindOf(q);
  const { decimals } = settings;
  switch (kind) {
    case 'length':
      return formatLength(q, settings);
    case 'area':
    case 'volume':
      return formatExtent(
        q.value,
        shownUnit(q, settings),
        q.dimension.length,
        decimals,
      );
    case 'flow':
    case 'speed':
    case 'pressure':
    case 'power': {
      const scales =
        q.style === 'fine' ? VELOCITY_PRESSURE_SCALES : AIR_SCALES[kind];
      return formatOn(scales[settings.airUnits], q.value);
    }
    default:
      if (q.label) {
        return withLabel(formatNumber(q.value, Math.max(decimals, 1)), q.label);
      }
      return q.angle
        ? formatAngle(q.value, q.angle, decimals)
        : formatNumber(q.value, q.isPercent ? decimals + 2 : decimals);
  }
}
