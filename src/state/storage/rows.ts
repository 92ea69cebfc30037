/** The rows of History and Saved. docs/storage.md describes them. */
import * as v from 'valibot';
import { Format, validBy } from './format';
import { movesSchema } from './storedCalculator';
import { quantitySchema } from './storedQuantity';
import { sheetSchema } from './storedSheet';

export const timeSchema = v.pipe(
  v.string(),
  v.check(text => !isNaN(Date.parse(text))),
);

const figures = v.array(v.object({ field: v.string(), text: v.string() }));

/** A form's inputs, with those of the rest of its job. */
const inputs = {
  panel: v.nullable(v.string()),
  form: v.string(),
  sheets: v.array(sheetSchema),
  before: v.array(sheetSchema),
};

const value = { text: v.string(), result: quantitySchema };

const calculated = v.object({
  kind: v.literal('calculation'),
  expression: v.string(),
  radians: v.boolean(),
  tape: v.optional(movesSchema),
  ...value,
});
const solved = v.object({
  kind: v.literal('solve'),
  ...inputs,
  typed: figures,
  results: figures,
  notes: v.array(
    v.object({ note: v.string(), tone: v.picklist(['red', 'amber']) }),
  ),
});
const savedResult = v.object({ kind: v.literal('result'), ...value });
const savedInputs = v.object({ kind: v.literal('inputs'), ...inputs });

const made = { createdAt: timeSchema };
const named = {
  ...made,
  name: v.string(),
  note: v.string(),
  updatedAt: timeSchema,
};

const historySchema = v.variant('kind', [
  v.object({ ...calculated.entries, ...made }),
  v.object({ ...solved.entries, ...made }),
]);
const savedSchema = v.variant('kind', [
  v.object({ ...savedResult.entries, ...named }),
  v.object({ ...savedInputs.entries, ...named }),
]);

export type StoredInputs = Omit<v.InferOutput<typeof savedInputs>, 'kind'>;
export type HistoryContent = v.InferOutput<typeof calculated | typeof solved>;
export type HistoryRecord = v.InferOutput<typeof historySchema>;
export type SavedContent = v.InferOutput<
  typeof savedResult | typeof savedInputs
>;
export type SavedRecord = v.InferOutput<typeof savedSchema>;
export type Naming = Pick<SavedRecord, 'name' | 'note'>;

export const HISTORY_ROW: Format<HistoryRecord> = {
  version: 2,
  readers: { 2: validBy(historySchema) },
};
export const SAVED_ROW: Format<SavedRecord> = {
  version: 2,
  readers: { 2: validBy(savedSchema) },
};

const PLACE_DIGITS = 9;

/** An id starts with its row's place in the list, so that a list's order is known without reading it. */
export const rowId = (place: number, unique: string): string =>
  `${place.toString(36).padStart(PLACE_DIGITS, '0')}-${unique}`;

export const placeIn = (id: string): number =>
  parseInt(id.slice(0, PLACE_DIGITS), 36) || 0;

export const newestFirst = (ids: Iterable<string>): string[] =>
  [...ids].sort().reverse();
