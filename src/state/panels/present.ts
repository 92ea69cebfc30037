/** A form's values as they read under the settings. */
import { Entry } from '../calculator/entry';
import { entryText } from '../calculator/entryText';
import { formatQuantity } from '../format/quantity';
import { withLabel } from '../format/scales';
import { attempt, Fault } from '../math/fault';
import { kindOf, Quantity } from '../math/quantity';
import { leadingUnit, LengthUnit } from '../math/units';
import { Settings } from '../settings';
import { Field, Form } from './form';
import { entryOf, hasValue, Input, quantityOf, readInput } from './input';
import { choicesOf, fieldsOf } from './layout';
import { Context, Measure, scaleOf } from './measures';
import { Sheet, typedFields } from './sheet';
import { Solution } from './solve';

/** Whether the IP/SI switch has moved since the input was typed. */
export const isConverted = (
  input: Input,
  measure: Measure,
  settings: Settings,
): boolean => measure.converts && input.si !== measure.usesSi(settings);

const isBare = (term: Entry | null): boolean =>
  term === null || (term.unit === null && isBare(term.earlier));

export function inputText(
  input: Input,
  measure: Measure,
  settings: Settings,
  open = false,
): string {
  if (isConverted(input, measure, settings) && hasValue(input)) {
    const value = attempt(given => readInput(given, measure), input);
    if (!(value instanceof Fault)) {
      return measure.text(value, { settings, unit: null });
    }
  }
  const { label } = scaleOf(measure, input.si);
  if ('recalled' in input) {
    const q = quantityOf(input);
    const text = formatQuantity(q, settings);
    return kindOf(q) === 'none' ? withLabel(text, label) : text;
  }
  const entry = entryOf(input.keys, input.per);
  const text = entryText(entry, { fractionUnit: null, open });
  return text && isBare(entry) ? withLabel(text, label) : text;
}

/** The sheet must have solved, so that every input can be read. */
function answerUnit(
  form: Form,
  sheet: Sheet,
  settings: Settings,
): LengthUnit | null {
  return typedFields(form, sheet)
    .filter(([{ measure }]) => measure.setsUnit)
    .filter(([{ measure }, input]) => !isConverted(input, measure, settings))
    .map(([, input]): LengthUnit => {
      const q = quantityOf(input);
      return q.unit ?? (input.si ? 'mm' : 'in');
    })
    .reduce<LengthUnit | null>(leadingUnit, null);
}

export interface Result {
  readonly field: Field;
  readonly text: string;
  readonly quantity: Quantity;
  readonly working: string | null;
  readonly estimated: boolean;
}

export interface Presentation {
  /** By field id. */
  readonly results: ReadonlyMap<string, Result>;
  readonly steps: readonly Result[];
  /** Any value, typed or derived, as it reads. */
  readonly textOf: (id: string) => string | undefined;
}

export function present(
  form: Form,
  { sheet, values, derived }: Solution,
  settings: Settings,
): Presentation {
  const context: Context = {
    settings,
    unit: answerUnit(form, sheet, settings),
  };
  const shown = fieldsOf(form.layout, choicesOf(form, sheet.choices));
  const steps = form.steps ?? [];

  const texts = new Map<string, string>();
  for (const { id, measure } of [...shown, ...steps]) {
    const value = values.get(id);
    const input = derived.has(id) ? undefined : sheet.typed[id];
    if (value) {
      texts.set(
        id,
        input && hasValue(input)
          ? inputText(input, measure, settings)
          : measure.text(value, context),
      );
    }
  }

  const resultOf = (field: Field): Result[] => {
    const rule = derived.get(field.id);
    const value = values.get(field.id);
    if (!rule || !value) {
      return [];
    }
    const text = texts.get(field.id) ?? '';
    const sum =
      typeof rule.working === 'function'
        ? rule.working(values, settings.airUnits === 'si')
        : rule.working;
    const filled = sum?.replace(/{(\w+)}/g, (_, id) => texts.get(id) ?? '');
    return [
      {
        field,
        text,
        quantity: field.measure.quantity(value, context),
        working: filled ? `${filled} = ${text}` : null,
        estimated: rule.estimate ?? false,
      },
    ];
  };

  return {
    results: new Map(
      shown.flatMap(resultOf).map(result => [result.field.id, result]),
    ),
    steps: steps.flatMap(resultOf).filter(step => step.working),
    textOf: id => texts.get(id),
  };
}
