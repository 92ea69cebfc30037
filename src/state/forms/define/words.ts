import type { Language } from '../../strings/types';

/** A field's name, the small line under it, and a remark that is added beside an answer or a row of fields, where `{id}` is a value. */
export type FieldWords = readonly [
  name: string,
  hint?: string,
  remark?: string,
];

/**
 * `{id}` is a value, `{a,b}` those of several that are known, and `{names}` the fields that the note names.
 * A sentence is left out if a value in it is not known.
 */
export type NoteWords = readonly [headline: string, ...advice: string[]];

export interface FormWords<
  Id extends string = string,
  Label extends string = string,
  Problem extends string = string,
  Note extends string = string,
> {
  readonly name: string;
  /** What to type. */
  readonly needs: string;
  /** What to know before cutting to its answers. */
  readonly footnote?: string;
  readonly help: {
    readonly title: string;
    readonly text: string;
    readonly formula: readonly string[];
  };
  readonly fields: Readonly<Record<Id, FieldWords>>;
  /** Choices, their options, folds and tables. `<table>Row` names a typed row, with `{n}` for its number. */
  readonly labels?: Readonly<Record<Label, string>>;
  readonly problems?: Readonly<Record<Problem, string>>;
  readonly notes?: Readonly<Record<Note, NoteWords>>;
}

/** English sets the shape, and the model-translated Spanish must fill it. */
export const defineWords = <
  Id extends string,
  Label extends string = never,
  Problem extends string = never,
  Note extends string = never,
>(
  en: FormWords<Id, Label, Problem, Note>,
  es: NoInfer<FormWords<Id, Label, Problem, Note>>,
): Record<Language, FormWords<Id, Label, Problem, Note>> => ({ en, es });
