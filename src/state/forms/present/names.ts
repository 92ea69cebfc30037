/** A form's fields, choices and values, by name. */
import { Settings } from '../../settings';
import type { Strings } from '../../strings/types';
import { Form } from '../define/form';
import { changedIn, choicesIn, variantOf } from '../define/layout';
import { FieldWords } from '../define/words';
import { inputText } from '../input';
import { isFilled, Sheet, typedIn } from '../sheet';

/** A value as it read, by field or choice. A choice's text is its option's id. */
export interface Figure {
  readonly id: string;
  readonly text: string;
}

export type Line = readonly [name: string, text: string];

export const wordsOf = (
  form: Form,
  id: string,
  { language }: Strings,
): FieldWords => form.words[language].fields[id] ?? [id];

export const labelOf = (
  form: Form,
  id: string,
  { language }: Strings,
): string => form.words[language].labels?.[id] ?? id;

export const itemName = (form: Form, index: number, strings: Strings): string =>
  labelOf(form, 'item', strings).replace('{n}', String(index + 1));

/** Tells the field from the others in its form, away from its row. */
export function nameOf(form: Form, id: string, strings: Strings): string {
  const [name, hint] = wordsOf(form, id, strings);
  const column = form.fields.find(field => field.id === id)?.column;
  if (column) {
    return `${name} (${strings.form[column]})`;
  }
  const isShared = form.fields.some(
    other => other.id !== id && wordsOf(form, other.id, strings)[0] === name,
  );
  return isShared && hint ? `${name} (${hint})` : name;
}

/** What was typed, and any choice that is not the default. A list gives its count. */
export function typedFigures(
  form: Form,
  sheet: Sheet,
  settings: Settings,
): Figure[] {
  const variant = variantOf(form, sheet.choices);
  const { choices, inputs, list } = variant;
  const typed = typedIn(variant, sheet);
  const count = sheet.items.filter(isFilled).length;
  return [
    ...changedIn(form.layout, choices).map(({ id }) => ({
      id,
      text: choices[id] ?? '',
    })),
    ...inputs.flatMap(({ id, measure }) => {
      const input = typed.find(held => held.id === id)?.input;
      return input ? { id, text: inputText(input, measure, settings) } : [];
    }),
    ...(list && count > 0 ? [{ id: list.id, text: String(count) }] : []),
  ];
}

export const linesOf = (
  form: Form,
  figures: readonly Figure[],
  strings: Strings,
): Line[] =>
  figures.map(({ id, text }) =>
    choicesIn(form.layout).some(choice => choice.id === id)
      ? [labelOf(form, id, strings), labelOf(form, text, strings)]
      : [nameOf(form, id, strings), text],
  );

export const inOneLine = (lines: readonly Line[]): string =>
  lines.map(line => line.join(' ')).join(' · ');
