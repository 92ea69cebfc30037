/** The rows of History and Saved. docs/storage.md describes them. */
import * as v from 'valibot';
import { movesSchema } from './storedCalculator';
import { quantitySchema } from './storedQuantity';
import { sheetSchema, timeSchema } from './storedSheet';

export const figuresSchema = v.array(
  v.object({ field: v.string(), text: v.string() }),
);
export const notesSchema = v.array(
  v.object({ note: v.string(), tone: v.picklist(['red', 'amber']) }),
);

/** A whole job, and where to open it. */
const job = v.object({
  panel: v.nullable(v.string()),
  form: v.string(),
  /** Where that is not the form's own. */
  tab: v.optional(v.string()),
  sheets: v.array(sheetSchema),
  before: v.array(sheetSchema),
  details: v.record(v.string(), v.string()),
});

const value = { text: v.string(), result: quantitySchema };
const naming = { name: v.string(), note: v.string() };

const calculated = v.object({
  kind: v.literal('calculation'),
  expression: v.string(),
  radians: v.boolean(),
  tape: v.optional(movesSchema),
  ...value,
});
const solved = v.object({
  kind: v.literal('solve'),
  ...job.entries,
  ...naming,
  unfinished: v.boolean(),
  typed: figuresSchema,
  results: figuresSchema,
  notes: notesSchema,
});
const savedResult = v.object({
  kind: v.literal('result'),
  ...value,
  /** Which answer of which form it was. */
  source: v.optional(v.object({ form: v.string(), field: v.string() })),
});
const savedJob = v.object({ kind: v.literal('inputs'), ...job.entries });

const made = { createdAt: timeSchema };
const named = { ...made, ...naming, updatedAt: timeSchema };

export const calculationRowSchema = v.object({
  ...calculated.entries,
  ...made,
});
export const resultItemSchema = v.object({ ...savedResult.entries, ...named });

export const historySchema = v.variant('kind', [
  calculationRowSchema,
  v.object({ ...solved.entries, ...made }),
]);
export const savedSchema = v.variant('kind', [
  resultItemSchema,
  v.object({ ...savedJob.entries, ...named }),
]);

export type StoredJob = v.InferOutput<typeof job>;
export type HistoryContent = v.InferOutput<typeof calculated | typeof solved>;
export type HistoryRecord = v.InferOutput<typeof historySchema>;
export type SavedContent = v.InferOutput<typeof savedResult | typeof savedJob>;
export type SavedRecord = v.InferOutput<typeof savedSchema>;
export type SavedJob = Extract<SavedRecord, { kind: 'inputs' }>;
export type Naming = Pick<SavedRecord, 'name' | 'note'>;

const PLACE_DIGITS = 9;

/** An id starts with its row's place in the list, so that a list's order is known without reading it. */
export const rowId = (place: number, unique: string): string =>
  `${place.toString(36).padStart(PLACE_DIGITS, '0')}-${unique}`;

export const placeIn = (id: string): number =>
  parseInt(id.slice(0, PLACE_DIGITS), 36) || 0;

export const newestFirst = (ids: Iterable<string>): string[] =>
  [...ids].sort().reverse();
