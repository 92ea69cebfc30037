/** The proportional method: the outlet that gets the least of its design stays open, and the rest are throttled to match. */
import { Column, ColumnOf } from '../../../forms/define/field';
import { Real } from '../../../math/real';

/** An outlet this near the key's share is left alone. */
const NEAR_ENOUGH = 1.05;

export interface Plan {
  /** Rows count from 0. */
  readonly key: number;
  /** The share of the next lowest, which a key that was throttled is opened to. */
  readonly nextShare: Real;
  /** The rows to throttle, lowest share first. */
  readonly order: readonly number[];
}

/** The airflow of a reading, which with a factor is a velocity. */
export const flowOf = (reading: Real, factor: Real | undefined): Real =>
  factor ? reading.times(factor) : reading;

function plan(columnOf: ColumnOf): Plan | null {
  const [readings, factors] = [columnOf('readings'), columnOf('factors')];
  const shares = columnOf('designs').map((design, row) => {
    const reading = readings[row];
    return design?.exceeds(0) && reading
      ? flowOf(reading, factors[row]).over(design)
      : null;
  });
  const ranked = shares
    .flatMap((share, row) => (share?.exceeds(0) ? { share, row } : []))
    .sort((a, b) => a.share.compare(b.share) || a.row - b.row);
  const [key, next] = ranked;
  const near = key?.share.times(NEAR_ENOUGH);
  return key && near && shares.every(Boolean)
    ? {
        key: key.row,
        nextShare: (next ?? key).share,
        order: ranked
          .filter(({ share }) => share.exceeds(near))
          .map(({ row }) => row),
      }
    : null;
}

const plans = new WeakMap<Column, Plan | null>();

/** Null while an outlet is unread, or all read zero. Each target asks for it, so it is remembered. */
export function planOf(columnOf: ColumnOf): Plan | null {
  const readings = columnOf('readings');
  if (!plans.has(readings)) {
    plans.set(readings, plan(columnOf));
  }
  return plans.get(readings) ?? null;
}
