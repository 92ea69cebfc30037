import { Numeric, Real, real } from '../../math/real';
import { Settings } from '../../settings';
import { Choices, Condition } from './choice';
import { Measure } from './measure';

export type Values = ReadonlyMap<string, Real>;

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

export interface FieldSpec {
  /** `items` is a list of inputs. A `step` shows only in the working, and a `constant` only as its value there. */
  readonly role: 'input' | 'items' | 'result' | 'step' | 'constant';
  readonly measure: Measure;
  readonly range: Range;
  /** Catches a slip in typing, and is not applied to a result. */
  readonly typedRange?: Range;
  /** What a blank means. */
  readonly fallback?: (settings: Settings) => Real | undefined;
  /** A measurement, which gives way only to another. */
  readonly measured?: boolean;
  /** Optional, and spoken for by the form's own notes, so that it is never asked for or called unused. */
  readonly aside?: boolean;
  readonly column?: 'now' | 'next';
  /** A limit, which is rounded this way so that it can be typed back in. */
  readonly rounds?: 'toZero' | 'up';
  /** Two values that differ by this much mean the same. */
  readonly period?: number;
  /** Under other choices it keeps its value, but is out of sight and has no say. */
  readonly when?: Condition;
  readonly varies?: (choices: Choices) => Partial<FieldSpec>;
  /** One of the form's labels, which is said of a list. */
  readonly remark?: string;
  /** Another field whose words it takes, for these values. */
  readonly namedAs?: (values: Values) => string | undefined;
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
export const items = withRole('items', ANY);
export const result = withRole('result', ANY);
export const step = withRole('step', ANY);

export const always =
  (value: Numeric): FieldSpec['fallback'] =>
  () =>
    real(value);

export const constant = (measure: Measure, value: Numeric): FieldSpec =>
  withRole('constant', ANY)(measure, { fallback: always(value) });

export const takesTyping = ({ role }: FieldSpec): boolean =>
  role === 'input' || role === 'items';
