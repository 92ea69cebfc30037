/** A form is data: fields, the rules between them, and what is drawn and said of the result. */
import { Real } from '../../math/real';
import type { Language } from '../../strings/types';
import { Choice, Choices } from './choice';
import { Column, Field, FieldSpec, takesTyping } from './field';
import { Check, Rule } from './rule';
import { Shape } from './shapes';
import { FormWords } from './words';

export type Block<Id extends string = string, Label extends string = string> =
  | { readonly type: 'fields'; readonly ids: readonly Id[] }
  | {
      readonly type: 'grid';
      readonly heads: readonly Label[];
      readonly rows: readonly (readonly Id[])[];
    }
  | { readonly type: 'choice'; readonly choice: Choice<Label, Label> }
  | {
      readonly type: 'fold';
      readonly id: Label;
      readonly blocks: readonly Block<Id, Label>[];
    };

export interface Situation<Id extends string = string> {
  readonly choices: Choices;
  readonly typed: (id: Id) => boolean;
}

/** What a form's notes and sketch are made from. A column's value is the number of its filled cells. */
export interface KnownValues<Id extends string = string> extends Situation<Id> {
  readonly values: Readonly<Partial<Record<Id, Real>>>;
  readonly columns: Readonly<Partial<Record<Id, Column>>>;
}

export interface Note<
  Id extends string = string,
  NoteId extends string = string,
> {
  readonly id: NoteId;
  readonly tone: 'red' | 'amber' | 'good';
  /** Another note, whose words it takes. */
  readonly wordsOf?: NoteId;
  readonly names?: readonly Id[];
  /** The figure that it warns of, which reads finely enough to be seen to pass the limit. */
  readonly passes?: readonly [figure: Id, limit: Real];
  /** A share to draw as a bar. */
  readonly meter?: Id;
  /** It says what the main answer still needs, in place of the usual note. */
  readonly wants?: Id;
}

/** By field or choice, in the order typed: keys, a choice's name, or a column of keys. */
export type Script<Id extends string = string> = Readonly<
  Partial<Record<Id, string | readonly string[]>>
>;

type Maybe<Value> = Value | false | undefined;

/** A table of answers as it is shown. A row's name and a head are labels, or else the same in every language. */
export interface Listing<
  Id extends string = string,
  Label extends string = string,
> {
  readonly id: Label;
  /** By default, the names of the first row's fields. */
  readonly heads?: readonly Label[];
  readonly rows: readonly {
    readonly name: string;
    readonly cells: readonly { readonly id: Id; readonly row?: number }[];
  }[];
}

/** Nothing, for a shape that can't exist or is not yet fixed. */
type Drawer<Id extends string> = (
  values: Readonly<Partial<Record<Id, number>>>,
  known: KnownValues<Id>,
) => readonly Maybe<Shape<Id>>[] | undefined;

interface Definition<
  Id extends string,
  Label extends string,
  Problem extends string,
  NoteId extends string,
> {
  readonly id: string;
  /** By default, every input in order. A table stands where its columns do. */
  readonly layout?: readonly Block<Id, Label>[];
  /** Where two rules give the same field, the earlier wins. */
  readonly rules: (
    situation: Situation<Id>,
  ) => readonly Maybe<Rule<Id> | Check<Id, Problem>>[];
  /** The headline of its errors, where a check fails or no figure fits. */
  readonly impossible?: 'noTriangle';
  /** The form has its main answer once all of these are known. */
  readonly goal: readonly Id[];
  /** For a form that answers more than one question. */
  readonly otherGoals?: readonly (readonly Id[])[];
  /** The first of these to be solved is the main answer. */
  readonly lead: readonly Id[];
  /** Answers that stand with it. */
  readonly beside?: readonly Id[];
  readonly notes?: (
    known: KnownValues<Id>,
  ) => readonly Maybe<Note<Id, NoteId>>[];
  /** Answers that say nothing new here, and stay out of the list of answers. */
  readonly unlisted?: (known: KnownValues<Id>) => readonly Id[];
  /** By default, each table's columns of results, read straight across. */
  readonly listings?: (
    known: KnownValues<Id>,
  ) => readonly Maybe<Listing<Id, Label>>[];
  readonly sketch?: Drawer<Id>;
  /** The flat pattern, which takes the sketch's place once the form is solved. */
  readonly pattern?: Drawer<Id>;
  readonly example: {
    readonly inputs: Script<Id | Label>;
    readonly results: Readonly<Partial<Record<Id, string>>>;
  };
  /** More inputs, for the sketch to show while one of them is typed. */
  readonly otherExamples?: readonly Script<Id | Label>[];
}

export interface Form extends Definition<string, string, string, string> {
  readonly fields: readonly Field[];
  readonly layout: readonly Block[];
  readonly words: Record<Language, FormWords>;
}

export const fields = <Id extends string>(...ids: Id[]): Block<Id, never> => ({
  type: 'fields',
  ids,
});

/** Several fields to a row. Under heads, Next runs down each column, and with none, along each row. */
export const grid = <
  const Heads extends readonly string[],
  const Rows extends readonly (readonly string[])[],
>(
  heads: Heads,
  ...rows: Rows
): { readonly type: 'grid'; readonly heads: Heads; readonly rows: Rows } => ({
  type: 'grid',
  heads,
  rows,
});

/** Columns read straight across, with rows numbered unless they are named. */
export const across = <Id extends string, Label extends string>(
  id: Label,
  { columns }: Pick<KnownValues, 'columns'>,
  ids: readonly Id[],
  nameOf = (row: number): string => String(row + 1),
): Listing<NoInfer<Id>, NoInfer<Label>> => ({
  id,
  rows: Array.from(
    { length: Math.max(...ids.map(column => columns[column]?.length ?? 0)) },
    (_, row) => ({
      name: nameOf(row),
      cells: ids.map(column => ({ id: column, row })),
    }),
  ),
});

export const goalsOf = (form: Form): (readonly string[])[] => [
  form.goal,
  ...(form.otherGoals ?? []),
];

export const pills = <Id extends string, Option extends string>(
  choice: Choice<Id, Option>,
): Block<never, Id | Option> => ({
  type: 'choice',
  choice,
});

export const fold = <
  Label extends string,
  const Blocks extends readonly Block[],
>(
  id: Label,
  ...blocks: Blocks
): { readonly type: 'fold'; readonly id: Label; readonly blocks: Blocks } => ({
  type: 'fold',
  id,
  blocks,
});

/** Every name in the definition must be one of its fields or constants, and each field must have its words. */
export function defineForm<
  Id extends string,
  Label extends string,
  Problem extends string,
  NoteId extends string,
  Constant extends string = never,
>(
  definition: {
    readonly fields: Readonly<Record<Id, FieldSpec>>;
    readonly constants?: Readonly<Record<Constant, FieldSpec>>;
    readonly words: Record<
      Language,
      FormWords<NoInfer<Id>, Label, Problem, NoteId>
    >;
  } & NoInfer<Definition<Id | Constant, Label, Problem, NoteId>>,
): Form {
  const all = Object.entries<FieldSpec>({
    ...definition.fields,
    ...definition.constants,
  }).map(([id, spec]) => ({ ...spec, id }));
  const layout = definition.layout ?? [
    fields(...all.filter(takesTyping).map(({ id }) => id)),
  ];
  return { ...definition, fields: all, layout } as unknown as Form;
}
