/** A rule derives one field from others. Its type carries the names that it uses, so that `tsc` checks them. */
import { evaluate, holds, Lookup, namesIn } from '../../math/formula';
import { Real } from '../../math/real';
import type { Column } from './field';

type Names<Text> = Text extends `${string}{${infer Name}}${infer Rest}`
  ? Name | Names<Rest>
  : never;

export interface Worked {
  readonly value: Real | Column;
  /** The sum, with `{id}` for each value in it. For a column, it is that of one `row`. */
  readonly working?: string;
  readonly row?: number;
}

/** Every column of the form, with no cells where it is blank. */
export type Columns = ReadonlyMap<string, Column>;

export interface Rule<Id extends string = string> {
  readonly gives: Id;
  readonly needs: readonly Id[];
  /** Null where the rule does not apply to these values. */
  readonly work: (lookup: Lookup, columns: Columns) => Worked | null;
  /** Used only once no other rule can be, and never a reason for a typed value to give way. */
  readonly lastResort?: boolean;
  readonly estimate?: boolean;
  /** Its result comes from `approximately`, and has fewer sure digits than others. */
  readonly inDoubles?: boolean;
  /** Another field, whose words its result takes. */
  readonly wordsOf?: Id;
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
  Work extends (...values: Reals<Needs>) => Real | Column,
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

export const filledIn = (column: Column | undefined = []): Real[] =>
  column.filter(cell => cell !== undefined);

/** A figure for the filled cells of a column. */
export const totals = <Id extends string, Of extends string>(
  id: Id,
  column: Of,
  work: (cells: readonly Real[]) => Real,
  working?: string,
): Rule<Id | Of> => ({
  gives: id,
  needs: [column],
  work: (_, columns) => ({
    value: work(filledIn(columns.get(column))),
    working,
  }),
});

/** Fills a column. In each row, `preferred` is used where its cells are there, and otherwise `rule`. */
export const eachRow = <Id extends string, More extends string = never>(
  rule: Rule<Id>,
  preferred?: Rule<More>,
): Rule<NoInfer<Id | More>> => ({
  ...rule,
  work(lookup, columns) {
    const rows = Math.max(
      ...rule.needs.map(id => columns.get(id)?.length ?? 0),
    );
    const cells = Array.from({ length: rows }, (_, row) => {
      const inRow = (id: string): Real | undefined =>
        columns.has(id) ? columns.get(id)?.[row] : lookup(id);
      return [preferred, rule]
        .find(one => one?.needs.every(inRow))
        ?.work(inRow as Lookup, columns);
    });
    // A row that comes to zero would show little of how the others are worked.
    const telling = cells.findIndex(cell =>
      (cell?.value as Real | undefined)?.sign(),
    );
    const row = telling < 0 ? cells.findIndex(Boolean) : telling;
    return {
      value: cells.map(cell => cell?.value as Real | undefined),
      working: cells[row]?.working,
      row,
    };
  },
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
  work: (lookup, columns) =>
    holds(comparison, lookup) ? rule.work(lookup, columns) : null,
});

export const lastResort = <Id extends string>(rule: Rule<Id>): Rule<Id> => ({
  ...rule,
  lastResort: true,
});

export const estimate = <Id extends string>(rule: Rule<Id>): Rule<Id> => ({
  ...rule,
  estimate: true,
});

export const inDoubles = <Id extends string>(rule: Rule<Id>): Rule<Id> => ({
  ...rule,
  inDoubles: true,
});

export const roundedTo = <Id extends string>(
  round: (value: Real) => Real,
  rule: Rule<Id>,
): Rule<Id> => ({
  ...rule,
  rounded: true,
  work(lookup, columns) {
    const worked = rule.work(lookup, columns);
    return worked && { ...worked, value: round(worked.value as Real) };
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
