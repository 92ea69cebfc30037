/** A rule derives one field from others. Its type carries the names that it uses, so that `tsc` checks them. */
import { evaluate, holds, Lookup, namesIn } from '../../math/formula';
import { Real } from '../../math/real';

type Names<Text> = Text extends `${string}{${infer Name}}${infer Rest}`
  ? Name | Names<Rest>
  : never;

export interface Worked {
  readonly value: Real;
  /** The sum, with `{id}` for each value in it. */
  readonly working?: string;
}

export interface Rule<Id extends string = string> {
  readonly gives: Id;
  readonly needs: readonly Id[];
  /** Null where the rule does not apply to these values. */
  readonly work: (lookup: Lookup, items: readonly Real[]) => Worked | null;
  /** Used only once no other rule can be, and never a reason for a typed value to give way. */
  readonly lastResort?: boolean;
  readonly estimate?: boolean;
  /** The result is the working's, rounded to a whole number. */
  readonly rounded?: boolean;
}

/** What must hold as soon as its values are known. */
export interface Check<
  Id extends string = string,
  Problem extends string = string,
> {
  readonly needs: readonly Id[];
  readonly passes: (lookup: Lookup) => boolean;
  /** The field that the error names, if it was typed. */
  readonly blames: Id;
  readonly problem: Problem;
}

export function gives<Id extends string, Formula extends string>(
  id: Id,
  formula: Formula,
): Rule<Id | Names<Formula>> {
  return {
    gives: id,
    needs: namesIn(formula) as Names<Formula>[],
    work: lookup => ({ value: evaluate(formula, lookup), working: formula }),
  };
}

type Reals<Needs> = { -readonly [At in keyof Needs]: Real };

/** For what no formula can say. The function must take exactly the values that it needs. */
export function computes<
  Id extends string,
  const Needs extends readonly string[],
  Work extends (...values: Reals<Needs>) => Real,
  Working extends string = never,
>(
  id: Id,
  needs: Needs,
  work: Work &
    (Parameters<Work>['length'] extends Needs['length'] ? unknown : never),
  working?: Working,
): Rule<Id | Needs[number] | Names<Working>> {
  return {
    gives: id,
    needs,
    work: lookup => ({
      value: work(...(needs.map(lookup) as Reals<Needs>)),
      working,
    }),
  };
}

/** A figure for the whole of a form's list. */
export const totals = <Id extends string, List extends string>(
  id: Id,
  list: List,
  work: (items: readonly Real[]) => Real,
  working?: string,
): Rule<Id | List> => ({
  gives: id,
  needs: [list],
  work: (_, items) => ({ value: work(items), working }),
});

/** The working is that of whichever formula wins. */
const extreme =
  (order: 1 | -1) =>
  <Id extends string, First extends string, Second extends string>(
    id: Id,
    first: First,
    second: Second,
  ): Rule<Id | Names<First> | Names<Second>> => ({
    gives: id,
    needs: namesIn(first + second) as Names<First>[],
    work(lookup) {
      const [a, b] = [evaluate(first, lookup), evaluate(second, lookup)];
      return b.compare(a) === order
        ? { value: b, working: second }
        : { value: a, working: first };
    },
  });

export const higher = extreme(1);
export const lower = extreme(-1);

export const onlyIf = <Comparison extends string, Id extends string>(
  comparison: Comparison,
  rule: Rule<Id>,
): Rule<Id | Names<Comparison>> => ({
  ...rule,
  needs: [...rule.needs, ...(namesIn(comparison) as Names<Comparison>[])],
  work: (lookup, items) =>
    holds(comparison, lookup) ? rule.work(lookup, items) : null,
});

export const lastResort = <Id extends string>(rule: Rule<Id>): Rule<Id> => ({
  ...rule,
  lastResort: true,
});

export const estimate = <Id extends string>(rule: Rule<Id>): Rule<Id> => ({
  ...rule,
  estimate: true,
});

export const roundedTo = <Id extends string>(
  round: (value: Real) => Real,
  rule: Rule<Id>,
): Rule<Id> => ({
  ...rule,
  rounded: true,
  work(lookup, items) {
    const worked = rule.work(lookup, items);
    return worked && { ...worked, value: round(worked.value) };
  },
});

export const must = <
  Comparison extends string,
  Id extends string,
  Problem extends string,
>(
  comparison: Comparison,
  blames: Id,
  problem: Problem,
): Check<Id | Names<Comparison>, Problem> => ({
  needs: namesIn(comparison) as Names<Comparison>[],
  passes: lookup => holds(comparison, lookup),
  blames,
  problem,
});
