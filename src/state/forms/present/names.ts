/** A form's fields, choices and values, by name. */
import { Settings } from '../../settings';
import type { Strings } from '../../strings/types';
import { Table, takesTyping } from '../define/field';
import { Form } from '../define/form';
import {
  changedIn,
  choicesIn,
  columnsOf,
  fieldIn,
  variantOf,
} from '../define/layout';
import { FieldWords } from '../define/words';
import { inputText } from '../input';
import { cellsOf, isFilled, isOverridden, Place, Sheet } from '../sheet';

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

/** Tells the field from the others in its form, away from its row. */
export function nameOf(form: Form, id: string, strings: Strings): string {
  const [name, hint] = wordsOf(form, id, strings);
  const isColumn = form.fields.some(one => one.id === id && one.table);
  // A column's heading is read under its table's title, and is no rival to a field.
  const isShared = form.fields.some(
    other =>
      other.id !== id &&
      (isColumn || !other.table) &&
      wordsOf(form, other.id, strings)[0] === name,
  );
  return isShared && hint ? `${name} (${hint})` : name;
}

/** The name that the user gave the row, or else its number. */
export const tagOf = (
  form: Form,
  sheet: Sheet,
  table: Table,
  row: number,
): string =>
  form.fields
    .filter(field => field.table === table)
    .map(({ id }) => sheet.texts[id]?.[row])
    .find(Boolean) ?? String(row + 1);

export const rowName = (
  form: Form,
  sheet: Sheet,
  table: Table,
  row: number,
  strings: Strings,
): string =>
  labelOf(form, `${table.id}Row`, strings).replace('{n}', () =>
    tagOf(form, sheet, table, row),
  );

/** A field's name, or a cell's row and, where the table has several to type, its column. */
export function placeName(
  form: Form,
  sheet: Sheet,
  { id, row }: Place,
  strings: Strings,
): string {
  const variant = variantOf(form, sheet.choices);
  const { table, wordsOf: nameId = id } = fieldIn(variant, id);
  const name = nameOf(form, nameId, strings);
  if (!table || row === undefined) {
    return name;
  }
  const own = rowName(form, sheet, table, row, strings);
  return columnsOf(variant, table).filter(takesTyping).length > 1
    ? `${own}, ${name}`
    : own;
}

/** What was typed, and any choice that is not the default. A column gives its count. */
export function typedFigures(
  form: Form,
  sheet: Sheet,
  settings: Settings,
): Figure[] {
  const { choices, inputs } = variantOf(form, sheet.choices);
  return [
    ...inputs.flatMap(({ id, measure }) => {
      const value = sheet.values[id];
      const count = cellsOf(sheet, id).filter(isFilled).length;
      if (isFilled(value)) {
        return { id, text: inputText(value.input, measure, settings) };
      }
      return count > 0 ? { id, text: String(count) } : [];
    }),
    ...changedIn(form.layout, choices)
      .filter(choice => !isOverridden(choice, sheet))
      .map(({ id }) => ({ id, text: choices[id] ?? '' })),
  ];
}

/** Null if a value in it is not known. */
export function withValues(
  sentence: string,
  textOf: (id: string) => string | undefined,
): string | null {
  let isWhole = true;
  const text = sentence.replace(/{([\w,]+)}/g, (_, ids: string) => {
    const known = ids.split(',').flatMap(id => textOf(id) ?? []);
    isWhole &&= known.length > 0;
    return known.join(', ');
  });
  return isWhole ? text : null;
}

export const linesOf = (
  form: Form,
  figures: readonly Figure[],
  strings: Strings,
): Line[] =>
  figures.map(({ id, text }) =>
    choicesIn(form.layout).some(choice => choice.id === id)
      ? [labelOf(form, id, strings), labelOf(form, text, strings)]
      : [
          nameOf(form, id, strings),
          form.fields.some(field => field.id === id && field.table) &&
          /^\d+$/.test(text)
            ? `× ${text}`
            : text,
        ],
  );

export const inOneLine = (lines: readonly Line[]): string =>
  lines.map(line => line.join(' ')).join(' · ');

/** A value without its unit, for where a heading gives that once. */
export const figureIn = (text: string): string =>
  text
    .replace(/ FT ?(?=\d)/, '′')
    .replace(/ (?!FT$)[A-Z]([A-Z/ ]|\/100)*$/, '');

/** The unit that all of these are in, and so may be said once for them. Null where they differ, or some have feet. */
export function sharedUnitOf(texts: readonly string[]): string | null {
  const [unit = '', ...others] = new Set(
    texts.filter(Boolean).map(text => text.slice(figureIn(text).length).trim()),
  );
  return others.length > 0 || texts.some(text => /^-?[\d.]+ FT/.test(text))
    ? null
    : unit;
}

export const withPrimes = (text: string): string =>
  text.replace(/ FT ?/, '′').replace(/ IN$/, '″');
