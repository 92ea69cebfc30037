/** A form is data: fields, the rules between them, and what is drawn and said of the result. */
import { Real } from '../../math/real';
import { Settings } from '../../settings';
import type { Language } from '../../strings/types';
import { Choice, Choices } from './choice';
import { Field, FieldSpec, takesTyping } from './field';
import { Check, Rule } from './rule';
import { Point, Shape } from './shapes';
import { FormWords } from './words';

export type Block<Id extends string = string, Label extends string = string> =
  | { readonly type: 'fields'; readonly ids: readonly Id[] }
  | {
      readonly type: 'pairs';
      readonly rows: readonly (readonly [now: Id, next: Id])[];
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

export interface Solved<Id extends string = string> extends Situation<Id> {
  readonly values: Readonly<Partial<Record<Id, Real>>>;
  readonly items: readonly Real[];
}

export interface Note<
  Id extends string = string,
  NoteId extends string = string,
> {
  readonly id: NoteId;
  readonly tone: 'red' | 'amber' | 'good';
  readonly names?: readonly Id[];
  /** The figure that it warns of, which reads finely enough to be seen to pass the limit. */
  readonly passes?: readonly [figure: Id, limit: Real];
  /** A share to draw as a bar. */
  readonly meter?: Id;
}

/** Values along a line, in the measure of their field. */
type List<Id extends string> = (
  solved: Solved<Id>,
) => readonly Real[] | undefined;

/** How a form's own list of inputs is laid out and judged. */
export interface Listing<Id extends string = string> {
  readonly most: number;
  /** A table, with the lists that mark its rows and columns. */
  readonly grid: (
    solved: Solved<Id>,
  ) => { rows: number; rowMarks: Id; columnMarks: Id } | undefined;
  readonly marks: (
    items: readonly Real[],
    choices: Choices,
  ) => readonly ('odd' | 'weak' | null)[];
}

export interface Chart<Id extends string = string> {
  readonly xLabel: string;
  readonly yLabel: string;
  readonly curve: readonly Point[];
  /** The most that is allowed at each point of the curve. */
  readonly ceiling: readonly Point[] | null;
  readonly now: Point;
  readonly next: Point;
  readonly isOver: boolean;
  /** The values at each point, for its words. */
  readonly figures: Readonly<Record<'now' | 'next' | 'limit', readonly Id[]>>;
}

/** By field or choice, in the order typed: keys, a choice's name, or a list of keys. */
export type Script<Id extends string = string> = Readonly<
  Partial<Record<Id, string | readonly string[]>>
>;

type Maybe<Value> = Value | false | undefined;

interface Definition<
  Id extends string,
  Label extends string,
  Problem extends string,
  NoteId extends string,
> {
  readonly id: string;
  /** By default, every input in order. A result shows where it is placed, or else among the answers. */
  readonly layout?: readonly Block<Id, Label>[];
  /** Where two rules give the same field, the earlier wins. */
  readonly rules: (
    situation: Situation<Id>,
  ) => readonly Maybe<Rule<Id> | Check<Id, Problem>>[];
  /** The headline of its errors, where a check fails or no figure fits. */
  readonly impossible?: 'noTriangle';
  /** The form has its main answer once all of these are known. */
  readonly goal: readonly Id[];
  /** The first of these to be solved is the main answer. */
  readonly lead: readonly Id[];
  /** Answers that stand with it. */
  readonly beside?: readonly Id[];
  readonly lists?: Readonly<Partial<Record<Id, List<Id>>>>;
  readonly listing?: Listing<Id>;
  readonly notes?: (solved: Solved<Id>) => readonly Maybe<Note<Id, NoteId>>[];
  /** Nothing, for a shape that can't exist or is not yet fixed. */
  readonly sketch?: (
    values: Readonly<Partial<Record<Id, number>>>,
    solved: Solved<Id>,
  ) => readonly Maybe<Shape<Id>>[] | undefined;
  readonly chart?: (
    solved: Solved<Id>,
    settings: Settings,
  ) => Chart<Id> | undefined;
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

export const pairs = <
  const Rows extends readonly (readonly [string, string])[],
>(
  ...rows: Rows
): { readonly type: 'pairs'; readonly rows: Rows } => ({ type: 'pairs', rows });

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
