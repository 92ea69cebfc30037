/** Too many values: which give way, and whether those that can't agree. */
import { Fault } from '../../math/fault';
import { Real } from '../../math/real';
import { Typed } from '../sheet';
import { Derivation } from './derive';
import { Failure, orFailure } from './failure';
import { determined, Frame, isSurplus, reach } from './reach';

export interface Trial {
  /** Derives all that follows from these fields. Throws a `Failure`. */
  readonly from: (ids: readonly string[]) => Derivation;
  /** Whether the value reads as the one typed there does. */
  readonly agrees: (id: string, value: Real | undefined) => boolean;
}

/** Sets aside values that only repeat the others, each time the first in `order` that agrees. */
function withoutRepeats(
  frame: Frame,
  order: readonly string[],
  trial: Trial,
): readonly string[] {
  const clashing = determined(frame, order);
  const [first] = clashing;
  if (first === undefined) {
    return order;
  }
  const rest = (id: string): string[] => order.filter(other => other !== id);
  const repeat = clashing.find(id => {
    const outcome = orFailure(() => trial.from(rest(id)));
    return (
      !(outcome instanceof Failure) && trial.agrees(id, outcome.values.get(id))
    );
  });
  if (repeat) {
    return withoutRepeats(frame, rest(repeat), trial);
  }
  const { values, behind } = trial.from(rest(first));
  const figure = values.get(first);
  throw new Failure(
    new Fault(figure ? 'disagrees' : 'doesNotFit'),
    { id: first },
    {
      figures: figure && [figure],
      others: behind.get(first) ?? clashing.slice(1),
    },
  );
}

/** How many of the form's goals a basis reaches, and how many of the newer values it needs. The share of all that it needs breaks a tie. */
function worth(
  frame: Frame,
  basis: readonly string[],
  newer: readonly string[],
): number {
  const reached = reach(frame, basis);
  const isNeeded = (id: string): boolean =>
    reach(
      frame,
      basis.filter(other => other !== id),
    ).size <
    reached.size - 1;
  return (
    frame.form.goal.filter(id => reached.has(id)).length +
    newer.filter(isNeeded).length +
    basis.filter(isNeeded).length / basis.length
  );
}

/** The fields to solve from. `typed` is oldest first. Throws a `Failure`. */
export function basisOf(
  frame: Frame,
  typed: readonly Typed[],
  trial: Trial,
): readonly string[] {
  const all = typed.map(({ id }) => id);
  if (determined(frame, all).length === 0) {
    return all;
  }
  const newestFirst = (isNew: boolean, measured: boolean): string[] =>
    typed
      .filter(({ age }) => (age === 'new') === isNew)
      .filter(
        ({ id }) =>
          Boolean(frame.variant.fields.get(id)?.measured) === measured,
      )
      .map(({ id }) => id)
      .reverse();
  const admit = (kept: readonly string[], id: string): readonly string[] =>
    isSurplus(frame, kept, id) ? kept : [...kept, id];

  const measurements = newestFirst(false, true).reduce(
    admit,
    newestFirst(true, true),
  );
  const fixed = withoutRepeats(
    frame,
    [...newestFirst(true, false), ...measurements],
    trial,
  );
  const leftovers = newestFirst(false, false);
  // The oldest gives way, unless the newer values are of no use without it.
  let basis = fixed;
  let best = -1;
  for (const yielding of [...leftovers].reverse()) {
    const kept = [...leftovers.filter(id => id !== yielding), yielding].reduce(
      admit,
      fixed,
    );
    const score = worth(frame, kept, fixed);
    if (score > best) {
      [basis, best] = [kept, score];
    }
  }
  return all.filter(id => basis.includes(id));
}
