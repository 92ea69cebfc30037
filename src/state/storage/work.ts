/** Work in progress: the calculator, each job's forms, and the app's place among them. */
import * as v from 'valibot';
import { MOST_ROWS } from '../forms/sheet';
import { calculatorSchema } from './storedCalculator';
import { sheetSchema, timeSchema, valueSchema } from './storedSheet';

export const rowSchema = v.nullable(
  v.pipe(v.number(), v.integer(), v.minValue(0), v.maxValue(MOST_ROWS)),
);

const editorSchema = v.object({
  sheet: sheetSchema,
  solved: v.boolean(),
  /** The sheet that the last Solve was pressed on, and the one that it left, while Backspace can reach them. */
  solve: v.optional(
    v.object({ submitted: sheetSchema, left: v.optional(sheetSchema) }),
  ),
  /** True where it is the sheet itself. */
  lastProblem: v.union([v.boolean(), sheetSchema]),
  isSameJob: v.boolean(),
  focus: v.nullable(v.object({ field: v.string(), row: rowSchema })),
  folds: v.array(v.string()),
  /** The focused place before each key that Backspace can take back. */
  undo: v.array(
    v.object({
      value: v.nullable(valueSchema),
      measuredAt: v.nullable(timeSchema),
      selected: v.boolean(),
      signed: v.boolean(),
      solved: v.boolean(),
    }),
  ),
});

const copy = { id: v.string(), signature: v.string() };

export const otherWorkSchemas = [
  calculatorSchema,
  v.object({ kind: v.literal('tabs'), tabs: v.record(v.string(), v.string()) }),
  // Only format 2 wrote this.
  v.object({ kind: v.literal('told') }),
] as const;

export const workSchema = v.variant('kind', [
  ...otherWorkSchemas,
  v.object({
    kind: v.literal('job'),
    forms: v.array(editorSchema),
    before: v.array(sheetSchema),
    details: v.record(v.string(), v.string()),
    name: v.string(),
    note: v.string(),
    saved: v.nullable(v.object({ ...copy, updatedAt: v.string() })),
    inHistory: v.nullable(v.object(copy)),
  }),
]);

export type Work = v.InferOutput<typeof workSchema>;
export type WorkOf<Kind extends Work['kind']> = Extract<Work, { kind: Kind }>;
export type StoredEditor = v.InferOutput<typeof editorSchema>;
