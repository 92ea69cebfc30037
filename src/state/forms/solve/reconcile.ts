/** Too many values: which only repeat the others, and which give way. */
import { Fault } from '../../math/fault';
import { Real } from '../../math/real';
import { fieldIn } from '../define/layout';
import { RuleResults } from './derive';
import { Failure, orFailure } from './failure';
import { determined, Frame, goalsReached, isSurplus, reach } from './reach';

type Ids = readonly string[];

export interface Trial {
  readonly frame: Frame;
  /** Derives all that follows from these fields. Throws a `Failure`. */
  readonly from: (ids: Ids) => RuleResults;
  /** The value typed, and what one in its last place is worth. Throws a `Failure`. */
  readonly typedAt: (id: string) => { value: Real; fineness: Real };
}

/** With fewer figures than three, a value could hide a real disagreement in its own rounding. */
const FINE_SHARE = 0.01;

const except = (ids: Ids, ...gone: Ids): string[] =>
  ids.filter(id => !gone.includes(id));

const isMeasured = ({ variant }: Frame, id: string): boolean =>
  Boolean(fieldIn(variant, id).measured);

/** How far the typed value is from what the others make it. */
function gapAt(
  { frame, from, typedAt }: Trial,
  ids: Ids,
  id: string,
): Real | null {
  const outcome = orFailure(() => from(except(ids, id)));
  const worked = outcome instanceof Failure ? null : outcome.values.get(id);
  const gap = worked?.minus(typedAt(id).value);
  const { period } = fieldIn(frame.variant, id);
  const turns =
    gap && period && new Real(gap.over(period).round()).times(period);
  return gap ? gap.minus(turns || 0).abs() : null;
}

/** The value that only repeats the others, to its own last digit. Throws a `Failure` if they disagree. */
function repeatIn(trial: Trial, ids: Ids): string {
  const { frame, typedAt } = trial;
  const clashing = determined(frame, ids).reverse();
  const planned = clashing.filter(id => !isMeasured(frame, id));
  const suspects = planned.length > 0 ? planned : clashing;
  const coarseness = (id: string): number => {
    const { value, fineness } = typedAt(id);
    return value.sign() ? fineness.over(value.abs()).toNumber() : 0;
  };
  const repeat = [...suspects]
    .sort((a, b) => coarseness(a) - coarseness(b))
    .find((id, rank) => {
      const mayBeRounded = rank === 0 || coarseness(id) <= FINE_SHARE;
      const slack = mayBeRounded ? typedAt(id).fineness.over(2) : 0;
      return gapAt(trial, ids, id)?.exceeds(slack) === false;
    });
  if (repeat) {
    return repeat;
  }
  const [last = ''] = suspects;
  const { values, behind } = trial.from(except(ids, last));
  const figure = values.get(last);
  throw new Failure(
    new Fault(figure ? 'disagrees' : 'doesNotFit'),
    { id: last },
    {
      figures: figure && [figure],
      others: behind.get(last) ?? except(clashing, last),
    },
  );
}

/** Whether the clash among these values is any smaller without this one. */
const isInClash = (frame: Frame, ids: Ids, id: string): boolean =>
  determined(frame, except(ids, id)).length < determined(frame, ids).length;

/** The kept values that give way: one that can, or all that must. Throws a `Failure` if that takes a choice. */
function givingWay(frame: Frame, ids: Ids, kept: Ids): Ids {
  const fresh = except(ids, ...kept);
  const mayGoFrom = (among: Ids, id: string): boolean =>
    !isMeasured(frame, id) ||
    fresh.some(
      other => isMeasured(frame, other) && isInClash(frame, among, other),
    );
  const forced = kept.filter(
    id => isSurplus(frame, fresh, id) && mayGoFrom([...fresh, id], id),
  );
  if (forced.length > 0 || !fresh.some(id => isInClash(frame, ids, id))) {
    return forced;
  }
  const suspects = kept.filter(
    id => isInClash(frame, ids, id) && mayGoFrom(ids, id),
  );
  const known = [...reach(frame, ids)];
  const losesNothing = (...gone: Ids): boolean => {
    const left = reach(frame, except(ids, ...gone));
    return known.every(id => left.has(id) || gone.includes(id));
  };
  const keepsGoals = (id: string): boolean =>
    goalsReached(frame, except(ids, id)).length ===
    goalsReached(frame, ids).length;
  const harmless = suspects.filter(id => losesNothing(id));
  const able = harmless.length > 0 ? harmless : suspects.filter(keepsGoals);
  const [first, second] = able;
  const areApart = able.every(id => reach(frame, except(ids, ...able)).has(id));
  if (first && second && !areApart) {
    throw new Failure(new Fault('oneTooMany'), { id: first }, { others: able });
  }
  return able;
}

/** The fields to solve from, and the kept ones that gave way. Throws a `Failure`. */
export function reconcile(
  trial: Trial,
  ids: Ids,
  kept: Ids,
): { basis: Ids; replaced: Ids } {
  const { frame } = trial;
  const clashing = determined(frame, ids);
  if (clashing.length === 0) {
    return { basis: ids, replaced: [] };
  }
  const going = (gone: Ids): ReturnType<typeof reconcile> =>
    reconcile(trial, except(ids, ...gone), except(kept, ...gone));
  const fresh = except(ids, ...kept);
  if (determined(frame, fresh).length > 0) {
    return going([repeatIn(trial, fresh)]);
  }
  const same = clashing.filter(
    id =>
      kept.includes(id) &&
      !isMeasured(frame, id) &&
      orFailure(() => gapAt(trial, ids, id)?.sign()) === 0,
  );
  const replaced = same.length > 0 ? [] : givingWay(frame, ids, kept);
  const rest = going(
    replaced.length > 0 ? replaced : [same.pop() ?? repeatIn(trial, ids)],
  );
  return { ...rest, replaced: [...replaced, ...rest.replaced] };
}
