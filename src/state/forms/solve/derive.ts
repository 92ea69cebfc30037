/** Runs a form's rules on a set of values that has none too many. */
import { attempt, Fault } from '../../math/fault';
import { Real, real } from '../../math/real';
import { Column } from '../define/field';
import { fieldIn } from '../define/layout';
import { Columns, filledIn, Rule, Worked } from '../define/rule';
import { Failure, outOfRange } from './failure';
import { Frame, rulesFor } from './reach';

export interface Step extends Omit<Worked, 'value'> {
  readonly rule: Rule;
  /** It was worked in doubles, or from something that was. */
  readonly inDoubles: boolean;
}

export interface RuleResults {
  /** A column's value is the number of its filled cells. */
  readonly values: ReadonlyMap<string, Real>;
  readonly columns: Columns;
  /** How each result came about, in the order worked. */
  readonly steps: ReadonlyMap<string, Step>;
  /** For each value, the typed fields that it rests on, in the order typed. */
  readonly behind: ReadonlyMap<string, readonly string[]>;
  /** Every field that a rule or a check took. */
  readonly used: ReadonlySet<string>;
}

/** The math's other reasons speak of roots and divisions that the user never asked for. */
const isOfSize = ({ reason }: Fault): boolean =>
  reason === 'tooLarge' || reason === 'tooSmall' || reason === 'precisionLost';

/** `given` is in the order typed. Throws a `Failure`. */
export function derive(
  frame: Frame,
  given: ReadonlyMap<string, Real>,
  typedColumns: Columns,
): RuleResults {
  const columns = new Map(typedColumns);
  const countOf = (column: Column): Real => real(filledIn(column).length);
  const counts = [...columns].flatMap(([id, column]) =>
    column.some(Boolean) ? [[id, countOf(column)] as const] : [],
  );
  const typed = [...counts.map(([id]) => id), ...given.keys()];
  const values = new Map([...frame.defaults, ...given, ...counts]);
  const behind = new Map(typed.map(id => [id, [id]]));
  const steps = new Map<string, Step>();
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
      return { values, columns, steps, behind, used };
    }
    const { gives, needs } = rule;
    const inDoubles =
      Boolean(rule.inDoubles) || needs.some(id => steps.get(id)?.inDoubles);
    const worked = attempt(() => {
      const outcome = rule.work(lookup, columns);
      return outcome?.value instanceof Real && !inDoubles
        ? { ...outcome, value: outcome.value.checked() }
        : outcome;
    }, undefined);
    needs.forEach(id => used.add(id));
    if (worked instanceof Fault) {
      fail(isOfSize(worked) ? worked : misfit, needs);
    }
    if (worked === null) {
      rules = rules.filter(other => other !== rule);
      continue;
    }
    const { value, ...working } = worked;
    if (value instanceof Real) {
      if (
        outOfRange(value, fieldIn(frame.variant, gives).range, { id: gives })
      ) {
        fail(misfit, needs);
      }
      values.set(gives, value);
    } else {
      columns.set(gives, value);
      values.set(gives, countOf(value));
    }
    steps.set(gives, { ...working, rule, inDoubles });
    behind.set(gives, sourcesOf(needs));
  }
}
