import { Choices, Field, Form } from './form';
import { hasValue, Input } from './input';
import { choicesOf, inputsOf } from './layout';

export const READINGS = 'readings';
export const MAX_READINGS = 200;

/** Everything typed into a form. An edit makes a new sheet. */
export interface Sheet {
  /** By field id, oldest first. */
  readonly typed: Readonly<Record<string, Input>>;
  readonly choices: Choices;
  readonly readings: readonly Input[];
}

export const EMPTY_SHEET: Sheet = { typed: {}, choices: {}, readings: [] };

/** A field, or one of the readings. */
export interface Place {
  readonly id: string;
  readonly index?: number;
}

export const samePlace = (a: Place | undefined, b: Place): boolean =>
  a?.id === b.id && a.index === b.index;

export const inputAt = (sheet: Sheet, { id, index }: Place): Input | null =>
  (index === undefined ? sheet.typed[id] : sheet.readings[index]) ?? null;

export const without = (sheet: Sheet, ids: readonly string[]): Sheet => ({
  ...sheet,
  typed: Object.fromEntries(
    Object.entries(sheet.typed).filter(([id]) => !ids.includes(id)),
  ),
});

/** The input becomes the newest. Null empties a field, or removes a reading. */
export function withInput(
  sheet: Sheet,
  { id, index }: Place,
  input: Input | null,
): Sheet {
  if (index !== undefined) {
    const readings = [...sheet.readings];
    readings.splice(index, 1, ...(input ? [input] : []));
    return { ...sheet, readings };
  }
  const rest = without(sheet, [id]);
  return input ? { ...rest, typed: { ...rest.typed, [id]: input } } : rest;
}

/** The fields that the form shows and that hold a value, oldest first. */
export function typedFields(form: Form, sheet: Sheet): [Field, Input][] {
  const shown = inputsOf(form.layout, choicesOf(form, sheet.choices));
  return Object.entries(sheet.typed).flatMap(([id, input]) => {
    const field = shown.find(candidate => candidate.id === id);
    return field && hasValue(input) ? [[field, input] as [Field, Input]] : [];
  });
}

export const readingsField = (form: Form, sheet: Sheet): Field | undefined =>
  inputsOf(form.layout, choicesOf(form, sheet.choices)).find(
    field => field.id === READINGS,
  );

/** The part of a shared sheet that this form shows. */
export const ownPart = (form: Form, sheet: Sheet): Sheet => ({
  typed: Object.fromEntries(
    typedFields(form, sheet).map(([field, input]) => [field.id, input]),
  ),
  choices: choicesOf(form, sheet.choices),
  readings: readingsField(form, sheet) ? sheet.readings.filter(hasValue) : [],
});

export const isEmpty = (sheet: Sheet): boolean =>
  Object.keys(sheet.typed).length === 0 && sheet.readings.length === 0;

export function losesValues(before: Sheet, after: Sheet): boolean {
  const differs = (input: Input, other?: Input): boolean =>
    JSON.stringify(input) !== JSON.stringify(other);
  return (
    Object.entries(before.typed).some(([id, input]) =>
      differs(input, after.typed[id]),
    ) ||
    before.readings.some((input, index) =>
      differs(input, after.readings[index]),
    )
  );
}

/** Puts `part` in place of this form's values, and leaves those of a form that shares the sheet. */
export function replacePart(form: Form, sheet: Sheet, part: Sheet): Sheet {
  const own = inputsOf(form.layout).map(field => field.id);
  return {
    typed: { ...without(sheet, own).typed, ...part.typed },
    choices: { ...sheet.choices, ...part.choices },
    readings: own.includes(READINGS) ? part.readings : sheet.readings,
  };
}
