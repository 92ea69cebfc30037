import type { en } from './en';

/** English sets the shape, and every other language must fill it. */
export type Strings = typeof en;

export type Label = keyof Strings['fields'];
export type ChoiceId = keyof Strings['choices'];
export type Option = keyof Strings['options'];
export type FoldId = keyof Strings['folds'];
export type Note = keyof Strings['notes'];
export type Notice = keyof Strings['notices'];

/** A field's name, and the small line under it. */
export type FieldWords = readonly [name: string, hint?: string];

/** Gives the text of any value in the solved form. */
export type TextOf = (id: string) => string | undefined;

export type NoteWords = (
  textOf: TextOf,
) => readonly [headline: string, advice: string];

/** Keeps an object's keys, and holds its values to one type. */
export const each =
  <Value>() =>
  <Id extends string>(entries: Record<Id, Value>): Record<Id, Value> =>
    entries;

/** Joins the values that are known. */
export const listed = (textOf: TextOf, ...ids: string[]): string =>
  ids.flatMap(id => textOf(id) ?? []).join(', ');
