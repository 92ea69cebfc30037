/** A pitch or slope is rise ÷ run. It is written as inches per foot, and a slope also per metre or as a ratio. */
import { Entry, isBare, isDivisor } from '../entry/entry';
import { entryText } from '../entry/entryText';
import { entryValue } from '../entry/entryValue';
import { denominatorOf, isOnTape } from '../entry/meaning';
import { formatFraction } from '../format/fraction';
import { formatNumber } from '../format/number';
import { scale } from '../format/scales';
import { both, isMetric, Measure } from '../forms/define/measure';
import { DIMENSIONS } from '../math/dimension';
import { Fault } from '../math/fault';
import { expectKind, kindOf, quantity, Quantity } from '../math/quantity';
import { decimal, ONE, Real } from '../math/real';
import { isImperial, METRES } from '../math/units';

const PER_FOOT = scale('IN', ONE.over(12), 4);
const PER_METRE = scale('MM/M', ONE.over(1000), 4);
const FINEST = 64;

/** Only an exact fraction reads as one, so that 0.223 never passes for 1/4. */
function perFoot(ratio: Real): string {
  const inches = ratio.times(12);
  const fraction =
    inches.times(FINEST).isWhole() &&
    formatFraction(inches.times(METRES.in), 'in', FINEST);
  return fraction || `${formatNumber(inches, PER_FOOT.decimals)} IN`;
}

const perMetre = (ratio: Real): string =>
  `${formatNumber(ratio.times(1000), PER_METRE.decimals)} MM/M`;

function ratioOf(
  given: Quantity,
  si: boolean,
): ReturnType<NonNullable<Measure['read']>> {
  const q = expectKind(given, 'length');
  const isPlain = kindOf(q) === 'none';
  if (isPlain && q.label) {
    throw new Fault('wrongUnit');
  }
  const metric = isPlain ? si : !isImperial(q.unit);
  const size = isPlain
    ? (metric ? PER_METRE : PER_FOOT).size
    : ONE.over(metric ? METRES.m : METRES.ft);
  const value = q.isPercent ? q.value : q.value.times(size);
  return { value, text: (metric ? perMetre : perFoot)(value) };
}

/** What stands before the bar of `7 / 12`, `4.5 / 12` or `7 in / 12`. */
function numeratorOf(entry: Entry): Entry | null {
  if (entry.denominator === null || entry.power > 1) {
    return null;
  }
  if (isDivisor(entry)) {
    return entry.earlier && { ...entry.earlier, negative: entry.negative };
  }
  return entry.earlier ? null : { ...entry, denominator: null };
}

function read(
  given: Entry | Quantity,
  si: boolean,
  takesRatio: boolean,
): ReturnType<NonNullable<Measure['read']>> {
  if ('value' in given) {
    return ratioOf(given, si);
  }
  const top = numeratorOf(given);
  if (top && denominatorOf(given) === '12') {
    const rise = entryValue(top, 'field');
    if (rise.unit !== null && rise.unit !== 'in') {
      throw new Fault('overTwelve');
    }
    return ratioOf(rise, false);
  }
  if (top && isBare(given) && given.denominator && !isOnTape(given)) {
    if (!takesRatio) {
      throw new Fault('overTwelve');
    }
    const value = entryValue(top, 'field').value.over(
      decimal(given.denominator),
    );
    return { value, text: `${entryText(top, 'field')}:${given.denominator}` };
  }
  return ratioOf(entryValue(given, 'field'), si);
}

export const PITCH: Measure = {
  kind: 'length',
  scales: both(PER_FOOT),
  usesSi: () => false,
  read: given => read(given, false, false),
  quantity: ratio => quantity(ratio.times(METRES.ft), DIMENSIONS.length, 'in'),
  text: perFoot,
  inWorking: ratio => `${perFoot(ratio)}/FT`,
};

const isAllMetric: (context: Parameters<Measure['text']>[1]) => boolean = ({
  unit,
  settings,
}) => (unit === null ? isMetric(settings) : !isImperial(unit));

export const SLOPE: Measure = {
  kind: 'length',
  scales: { ip: PER_FOOT, si: PER_METRE },
  usesSi: isMetric,
  read: (given, si) => read(given, si, true),
  quantity: (ratio, context) =>
    isAllMetric(context)
      ? { ...quantity(ratio, DIMENSIONS.length, 'mm'), style: 'decimal' }
      : {
          ...PITCH.quantity(ratio, context),
          style: ratio.times(12 * 16).isWhole() ? 'fraction' : 'decimal',
        },
  text: (ratio, context) => (isAllMetric(context) ? perMetre : perFoot)(ratio),
  inWorking: (ratio, context) =>
    isAllMetric(context) ? perMetre(ratio) : `${perFoot(ratio)}/FT`,
};
