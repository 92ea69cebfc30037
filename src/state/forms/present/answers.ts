/** A solved form's values as they read, and which of them leads. */
import { formatOn, readingOn, valueOn } from '../../format/scales';
import { Quantity } from '../../math/quantity';
import { powerOfTen, Real } from '../../math/real';
import { Field } from '../define/field';
import { Context, scaleNow } from '../define/measure';
import { inputText } from '../input';
import { typedIn } from '../sheet';
import { Solution } from '../solve/solve';

export interface Result {
  readonly id: string;
  /** The field whose words it takes. */
  readonly nameId: string;
  readonly text: string;
  readonly quantity: Quantity;
  readonly estimated: boolean;
}

export interface Answers {
  readonly solution: Solution;
  /** By field id, in the form's order. */
  readonly results: ReadonlyMap<string, Result>;
  readonly lead: Result | undefined;
  readonly lists: ReadonlyMap<string, readonly string[]>;
  /** Any value, typed or derived, as it reads. */
  readonly textOf: (id: string) => string | undefined;
}

const MOST_DECIMALS = 15;

/** A limit, cut to the digits that show, on its safe side. */
export function safely(
  value: Real,
  { measure, rounds }: Pick<Field, 'measure' | 'rounds'>,
  { settings }: Context,
): Real {
  if (!rounds) {
    return value;
  }
  const on = scaleNow(measure, settings);
  const reading = readingOn(on, value);
  const goesUp = rounds === 'up' || reading.sign() < 0;
  for (let decimals = on.decimals; decimals < MOST_DECIMALS; decimals += 3) {
    const count = reading.times(powerOfTen(decimals));
    const cut = goesUp ? count.ceil() : count.floor();
    if (cut.sign() !== 0) {
      return valueOn(on, cut.times(powerOfTen(-decimals)));
    }
  }
  return value;
}

/** With as many decimals as it takes to show on which side of the limit the value lies. */
function textPast(
  limit: Real,
  value: Real,
  { measure }: Field,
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

function build(solution: Solution): Answers {
  const { form, variant, context, values, steps, notes, sheet } = solution;
  const typed = new Map(
    typedIn(variant, sheet).map(({ id, input }) => [id, input]),
  );

  function derivedText(field: Field, value: Real): string {
    const limit = notes.find(({ passes }) => passes?.[0] === field.id)
      ?.passes?.[1];
    return limit
      ? textPast(limit, value, field, context)
      : field.measure.text(safely(value, field, context), context);
  }

  const results = new Map<string, Result>();
  variant.fields.forEach((field, id) => {
    const value = values.get(id);
    if (value && steps.has(id) && field.role !== 'step' && !typed.has(id)) {
      results.set(id, {
        id,
        nameId: field.namedAs?.(values) ?? id,
        text: derivedText(field, value),
        quantity: field.measure.quantity(
          safely(value, field, context),
          context,
        ),
        estimated: Boolean(steps.get(id)?.rule.estimate),
      });
    }
  });

  function textOf(id: string): string | undefined {
    const [field, value, input] = [
      variant.fields.get(id),
      values.get(id),
      typed.get(id),
    ];
    if (field && input) {
      return inputText(input, field.measure, context.settings);
    }
    return field?.role === 'items'
      ? value && String(value.round())
      : (results.get(id)?.text ??
          (field && value && derivedText(field, value)));
  }

  const lists = new Map(
    [...solution.lists].map(([id, marks]) => {
      const { measure } = variant.fields.get(id) as Field;
      return [id, marks.map(mark => measure.text(mark, context))];
    }),
  );
  const lead = [...form.lead, ...results.keys()]
    .map(id => results.get(id))
    .find(Boolean);
  return { solution, results, lead, lists, textOf };
}

const built = new WeakMap<Solution, Answers>();

export function answersOf(solution: Solution): Answers {
  const answers = built.get(solution) ?? build(solution);
  built.set(solution, answers);
  return answers;
}
