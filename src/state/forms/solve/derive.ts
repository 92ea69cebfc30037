/** Runs a form's rules on a set of values that has none too many. */
import { attempt, Fault } from '../../math/fault';
import { Real } from '../../math/real';
import { Rule } from '../define/rule';
import { Failure, outOfRange } from './failure';
import { Frame, rulesFor } from './reach';

export interface Derivation {
  readonly values: Map<string, Real>;
  /** The rule behind each result, in the order worked. */
  readonly steps: ReadonlyMap<
    string,
    { readonly rule: Rule; readonly working?: string }
  >;
  /** For each value, the typed fields that it rests on, oldest first. */
  readonly behind: ReadonlyMap<string, readonly string[]>;
  /** Every field that a rule or a check took. */
  readonly used: ReadonlySet<string>;
}

/** The math's other reasons speak of roots and divisions that the user never asked for. */
const isOfSize = ({ reason }: Fault): boolean =>
  reason === 'tooLarge' || reason === 'tooSmall' || reason === 'precisionLost';

/** `given` is oldest first. Throws a `Failure`. */
export function derive(
  frame: Frame,
  given: ReadonlyMap<string, Real>,
  items: readonly Real[],
): Derivation {
  const typed = [...given.keys()];
  const values = new Map([...frame.defaults, ...given]);
  const behind = new Map(typed.map(id => [id, [id]]));
  const steps = new Map<string, { rule: Rule; working?: string }>();
  const used = new Set<string>();
  const misfit = new Fault(frame.form.impossible ?? 'doesNotFit');
  const lookup = (id: string): Real => values.get(id) as Real;
  const isKnown = (id: string): boolean => values.has(id);

  const sourcesOf = (needs: readonly string[]): string[] =>
    typed.filter(id => needs.some(need => behind.get(need)?.includes(id)));

  function fail(
    fault: Fault,
    needs: readonly string[],
    blames = '',
    problem?: string,
  ): never {
    const sources = sourcesOf(needs);
    const id = given.has(blames)
      ? blames
      : (sources[sources.length - 1] ?? blames);
    const others = sources.filter(other => other !== id);
    throw new Failure(
      fault,
      { id },
      { others, problem: id === blames ? problem : undefined },
    );
  }

  let { rules, checks } = rulesFor(frame, typed);
  rules = [
    ...rules.filter(rule => !rule.lastResort),
    ...rules.filter(rule => rule.lastResort),
  ];

  for (;;) {
    checks = checks.filter(({ needs, passes, blames, problem }) => {
      if (!needs.every(isKnown)) {
        return true;
      }
      needs.forEach(id => used.add(id));
      return attempt(passes, lookup) === true
        ? false
        : fail(misfit, needs, blames, problem);
    });
    const rule = rules.find(
      ({ gives, needs }) => !values.has(gives) && needs.every(isKnown),
    );
    if (!rule) {
      return { values, steps, behind, used };
    }
    const { gives, needs } = rule;
    const worked = attempt(() => {
      const outcome = rule.work(lookup, items);
      return outcome && { ...outcome, value: outcome.value.checked() };
    }, undefined);
    needs.forEach(id => used.add(id));
    if (worked instanceof Fault) {
      fail(isOfSize(worked) ? worked : misfit, needs);
    }
    if (worked === null) {
      rules = rules.filter(other => other !== rule);
      continue;
    }
    if (
      outOfRange(worked.value, frame.variant.fields.get(gives)?.range ?? {}, {
        id: gives,
      })
    ) {
      fail(misfit, needs);
    }
    values.set(gives, worked.value);
    steps.set(gives, { rule, working: worked.working });
    behind.set(gives, sourcesOf(needs));
  }
}
