/** A solved form's values as they read, and which of them leads. */
import {
  formatOn,
  MOST_DECIMALS,
  readingOn,
  valueOn,
} from '../../format/scales';
import { Quantity } from '../../math/quantity';
import { powerOfTen, Real } from '../../math/real';
import { remembered } from '../../remembered';
import { measureAt } from '../cells';
import { Field } from '../define/field';
import { fieldIn } from '../define/layout';
import { Context, Measure, scaleNow } from '../define/measure';
import { inputText } from '../input';
import { isFilled, valueAt } from '../sheet';
import { Solution } from '../solve/solve';

export interface Result {
  readonly id: string;
  /** The field whose words it takes. */
  readonly nameId: string;
  readonly text: string;
  readonly quantity: Quantity;
  readonly estimated: boolean;
}

export interface AnswerTexts {
  readonly solution: Solution;
  /** By field id, in the form's order. */
  readonly results: ReadonlyMap<string, Result>;
  /** The ids of those that are worth listing. */
  readonly listed: readonly string[];
  readonly lead: Result | undefined;
  /** The columns of results, with an empty text for a blank cell. They are written out when first asked for. */
  readonly columns: ReadonlyMap<string, readonly string[]>;
  /** Any value or cell, typed or derived, as it reads. A column reads as the number of its filled cells. */
  readonly textOf: (id: string, row?: number) => string | undefined;
}

/** With as many decimals as it takes to show on which side of the limit the value lies. */
export function textPast(
  limit: Real,
  value: Real,
  measure: Measure,
  { settings }: Context,
): string {
  const on = scaleNow(measure, settings);
  const showsIt = (decimals: number): boolean => {
    const shown = new Real(
      readingOn(on, value).times(powerOfTen(decimals)).round(),
    ).times(powerOfTen(-decimals));
    return valueOn(on, shown).compare(limit) === value.compare(limit);
  };
  let { decimals } = on;
  while (decimals < MOST_DECIMALS && !showsIt(decimals)) {
    decimals++;
  }
  return formatOn({ ...on, decimals }, value);
}

export function readAnswers(solution: Solution): AnswerTexts {
  const { form, variant, context, values, steps, notes, sheet } = solution;

  function derivedText(field: Field, value: Real, row?: number): string {
    const measure = measureAt(variant, sheet, field, row);
    const limit = notes.find(({ passes }) => passes?.[0] === field.id)
      ?.passes?.[1];
    return limit
      ? textPast(limit, value, measure, context)
      : measure.text(value, context);
  }

  const results = new Map<string, Result>();
  const tabled: Field[] = [];
  let columns: AnswerTexts['columns'] | undefined;
  variant.fields.forEach((field, id) => {
    const [value, step] = [values.get(id), steps.get(id)];
    if (!value || !step || field.role === 'step') {
      return;
    }
    if (field.table) {
      tabled.push(field);
      return;
    }
    results.set(id, {
      id,
      nameId: step.rule.wordsOf ?? field.wordsOf ?? id,
      text: derivedText(field, value),
      quantity: field.measure.quantity(
        step.inDoubles ? value.shortened() : value,
        context,
      ),
      estimated: Boolean(step.rule.estimate),
    });
  });

  function textOf(id: string, row?: number): string | undefined {
    if (!values.has(id)) {
      return undefined;
    }
    const field = fieldIn(variant, id);
    if (field.table && row === undefined) {
      return String(values.get(id)?.round());
    }
    const typed = valueAt(sheet, field.table ? { id, row } : { id });
    if (isFilled(typed) && !steps.has(id)) {
      return inputText(
        typed.input,
        measureAt(variant, sheet, field, row),
        context.settings,
      );
    }
    const value = field.table
      ? solution.columns.get(id)?.[row ?? 0]
      : values.get(id);
    return results.get(id)?.text ?? (value && derivedText(field, value, row));
  }

  const unlisted = form.unlisted?.(solution.known) ?? [];
  const listed = [...results.keys()].filter(id => !unlisted.includes(id));
  const lead = results.get(
    form.lead.find(id => listed.includes(id)) ?? listed[0] ?? '',
  );
  return {
    solution,
    results,
    listed,
    lead,
    textOf,
    get columns() {
      columns ??= new Map(
        tabled.map(field => [
          field.id,
          (solution.columns.get(field.id) ?? []).map((cell, row) =>
            cell ? derivedText(field, cell, row) : '',
          ),
        ]),
      );
      return columns;
    },
  };
}

export const answersOf = remembered(readAnswers);
