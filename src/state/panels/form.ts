/** A form is data: fields laid out in blocks, and rules that derive one field from others. */
import { Numeric, Real } from '../math/real';
import type { ChoiceId, FoldId, Label, Note, Option } from '../strings/types';
import { Measure } from './measures';
import { POSITIVE, Range } from './ranges';

export const FORM_IDS = [
  'fanLaws',
  'velocity',
  'traverse',
  'polar',
  'segment',
  'ratios',
  'rightTriangle',
  'triangle',
  'offset',
  'ogee',
  'box',
  'circle',
  'column',
  'cone',
  'rafter',
  'stair',
  'slope',
  'squareUp',
] as const;
export type FormId = (typeof FORM_IDS)[number];

export interface Field {
  readonly id: string;
  readonly label: Label;
  readonly measure: Measure;
  readonly range: Range;
  readonly column?: 'now' | 'next';
  /** What a blank means. */
  readonly fallback?: Real;
  /** A measurement: only other measurements can displace it. */
  readonly measured?: boolean;
}

export interface Choice {
  readonly id: ChoiceId;
  /** The first is the default. */
  readonly options: readonly [Option, ...Option[]];
}

export type Choices = Readonly<Partial<Record<ChoiceId, Option>>>;

export type Block = (
  | { readonly type: 'inputs'; readonly fields: readonly Field[] }
  | { readonly type: 'pairs'; readonly rows: readonly Pair[] }
  | { readonly type: 'readings'; readonly field: Field }
  | { readonly type: 'choice'; readonly choice: Choice }
  | { readonly type: 'outputs'; readonly fields: readonly Field[] }
  /** Notes and results, brought into view by Solve. `recap` repeats answers from folds. */
  | {
      readonly type: 'answers';
      readonly fields: readonly Field[];
      readonly recap?: readonly string[];
      /** Offers to take the airflow to the fan laws. */
      readonly carries?: boolean;
    }
  | {
      readonly type: 'fold';
      readonly id: FoldId;
      readonly blocks: readonly Block[];
    }
  | { readonly type: 'chart' }
) & { readonly when?: (choices: Choices) => boolean };

export type Pair = readonly [now: Field, next: Field];
export type Values = ReadonlyMap<string, Real>;

/** The sum, with `{id}` standing for a field's value. */
export type Working = string | ((values: Values, si: boolean) => string);

export interface Rule {
  readonly gives: string;
  readonly needs: readonly string[];
  /** A note in place of a value leaves the field blank. */
  readonly formula: (...values: Real[]) => Real | Note;
  readonly working?: Working;
  /** The field that an error names, if typed. Otherwise it is the newest one behind the rule. */
  readonly blame?: string;
  readonly estimate?: boolean;
}

export interface Situation {
  readonly choices: Choices;
  readonly typed: ReadonlySet<string>;
  readonly readings: readonly Real[];
}

export interface Form {
  readonly id: FormId;
  /** Another form whose typed values this one shares. */
  readonly shares?: FormId;
  readonly layout: readonly Block[];
  /** Values on the way to the answers, shown only as working. */
  readonly steps?: readonly Field[];
  /** Where two rules give the same field, the earlier wins. */
  readonly rules: (situation: Situation) => readonly Rule[];
  readonly notes?: (values: Values, situation: Situation) => readonly Note[];
}

/** A field whose id is not a label names its label in `options`. */
export function field(
  id: Label,
  measure: Measure,
  options?: Partial<Field>,
): Field;
export function field(
  id: string,
  measure: Measure,
  options: Partial<Field> & { label: Label },
): Field;
export function field(
  id: string,
  measure: Measure,
  options: Partial<Field> = {},
): Field {
  return { id, label: id as Label, measure, range: POSITIVE, ...options };
}

export const inputs = (...fields: Field[]): Block => ({
  type: 'inputs',
  fields,
});

export const answers = (...fields: Field[]): Block => ({
  type: 'answers',
  fields,
});

export const choice = (id: ChoiceId, ...options: Choice['options']): Block => ({
  type: 'choice',
  choice: { id, options },
});

export const rule = (
  gives: string,
  needs: readonly string[],
  formula: Rule['formula'],
  working?: Working,
): Rule => ({ gives, needs, formula, working });

export const same = (value: Real): Real => value;
export const product = (a: Real, b: Real): Real => a.times(b);
export const quotient = (a: Real, b: Real): Real => a.over(b);
export const percentOf = (part: Real, whole: Real): Real =>
  part.over(whole).times(100);

/** False if either side is unknown. */
export function isAbove(values: Values, id: string, limit?: Numeric): boolean {
  return limit !== undefined && (values.get(id)?.exceeds(limit) ?? false);
}

/** These notes tell of something that the form could not work out. The rest warn of a result. */
const CAVEATS: readonly Note[] = [
  'overAmps',
  'ampsOnVfd',
  'noFrequency',
  'noTangent',
];

export const isCaveat = (note: Note): boolean => CAVEATS.includes(note);

/** The notes whose conditions hold. */
export const notesWhere = (
  conditions: Partial<Record<Note, boolean>>,
): Note[] => (Object.keys(conditions) as Note[]).filter(id => conditions[id]);
