import { Numeric, Real, real } from '../../math/real';
import { Settings } from '../../settings';
import { Choices, Condition } from './choice';
import { Measure, NUMBER } from './measure';

/** A table's column, with a gap for each blank cell. */
export type Column = readonly (Real | undefined)[];
export type ColumnOf = (id: string) => Column;

export interface Range {
  readonly above?: Numeric;
  readonly from?: Numeric;
  readonly under?: Numeric;
  readonly upTo?: Numeric;
  readonly whole?: boolean;
  readonly notZero?: boolean;
  /** The form's own words for a value outside it. */
  readonly problem?: string;
}

export const ANY: Range = {};
export const POSITIVE: Range = { above: 0 };
export const NOT_NEGATIVE: Range = { from: 0 };
export const ACUTE: Range = { above: 0, under: 90 };
export const COUNTING: Range = { above: 0, whole: true };

export interface Table {
  readonly id: string;
  /** The field that says how many rows are to be typed. */
  readonly rowCount?: string;
}

export interface FieldSpec {
  /**
   * `text` is a table's column of names, and a `given` value is put there by the job.
   * A `step` shows only in the working, and a `constant` only as its value there.
   */
  readonly role: 'input' | 'text' | 'given' | 'result' | 'step' | 'constant';
  readonly measure: Measure;
  /** For a value whose measure depends on the typed cells of a table. */
  readonly measureBy?: (columnOf: ColumnOf, row: number) => Measure;
  readonly range: Range;
  /** Catches a slip in typing, and is not applied to a result. */
  readonly typedRange?: Range;
  /** What a blank means. */
  readonly fallback?: (units: Settings['airUnits']) => Real | undefined;
  /** A measurement, which gives way only to another, and dates the job. */
  readonly measured?: boolean;
  /** Never asked for, and never called unused. */
  readonly optional?: boolean;
  /** Typed on a screen of its own, and so no part of the layout. */
  readonly offLayout?: boolean;
  /** Two values that differ by this much mean the same. */
  readonly period?: number;
  /** Under other choices it keeps its value, but is out of sight and has no say. */
  readonly when?: Condition;
  readonly varies?: (choices: Choices) => Partial<FieldSpec>;
  /** Another field, whose words it takes. */
  readonly wordsOf?: string;
  /** The table that it is a column of. */
  readonly table?: Table;
  /** A column that every row needs. Next on a blank cell takes the value above it. */
  readonly inEveryRow?: boolean;
}

export interface Field extends FieldSpec {
  readonly id: string;
}

const withRole =
  (role: FieldSpec['role'], range: Range) =>
  (measure: Measure, options?: Partial<FieldSpec>): FieldSpec => ({
    role,
    measure,
    range,
    ...options,
  });

/** Typed, or else solved. */
export const input = withRole('input', POSITIVE);
export const given = withRole('given', ANY);
export const result = withRole('result', ANY);
export const step = withRole('step', ANY);
export const text = (): FieldSpec => withRole('text', ANY)(NUMBER);

export const always =
  (value: Numeric): FieldSpec['fallback'] =>
  () =>
    real(value);

export const constant = (measure: Measure, value: Numeric): FieldSpec =>
  withRole('constant', ANY)(measure, { fallback: always(value) });

/** Makes these fields the columns of one table. */
export const table = <Id extends string>(
  of: Table,
  columns: Readonly<Record<Id, FieldSpec>>,
): Record<Id, FieldSpec> =>
  Object.fromEntries(
    Object.entries<FieldSpec>(columns).map(([id, spec]) => [
      id,
      { ...spec, table: of },
    ]),
  ) as Record<Id, FieldSpec>;

export const takesTyping = ({ role }: FieldSpec): boolean => role === 'input';
