/** The stored records. docs/storage.md describes them. */
import * as v from 'valibot';
import { ENTRY_SCRIPT } from '../calculator/keys';
import { KINDS } from '../math/dimension';
import { STYLES } from '../math/quantity';
import { ANGLE_UNITS, LENGTH_UNITS } from '../math/units';
import { FORM_IDS } from '../panels/form';
import { MAX_READINGS, Sheet } from '../panels/sheet';
import { SETTING_OPTIONS } from '../settings';
import { en } from '../strings/en';
import { StoredQuantity } from './storedQuantity';

export const MAX_NAME = 40;
export const MAX_NOTE = 200;

/** Counts code points, so that a character outside the basic plane is one. */
export const lengthOf = (text: string): number => [...text].length;

const upTo = (limit: number): v.CheckAction<string, undefined> =>
  v.check(text => text.length <= limit || lengthOf(text) <= limit);

const keyOf = <Id extends string>(
  record: Record<Id, unknown>,
): v.PicklistSchema<Id[], undefined> => v.picklist(Object.keys(record) as Id[]);

const nameSchema = v.pipe(v.string(), v.nonEmpty(), upTo(MAX_NAME));
const noteSchema = v.pipe(v.string(), upTo(MAX_NOTE));
const time = v.pipe(
  v.string(),
  v.check(text => !isNaN(Date.parse(text))),
);
const functionKey = v.picklist(FORM_IDS);

export const quantitySchema: v.GenericSchema<StoredQuantity> = v.object({
  value: v.number(),
  exact: v.pipe(v.string(), v.regex(/^-?\d{1,1000}\/[1-9]\d{0,999}$/)),
  error: v.pipe(v.number(), v.minValue(0)),
  unitKind: v.picklist(KINDS),
  unit: v.nullable(v.picklist(LENGTH_UNITS)),
  angle: v.nullable(v.picklist(ANGLE_UNITS)),
  style: v.nullable(v.picklist(STYLES)),
});

const input = v.union([
  v.object({
    keys: v.pipe(v.string(), v.regex(ENTRY_SCRIPT)),
    per: v.picklist(SETTING_OPTIONS.fractionDenominator),
    si: v.boolean(),
  }),
  v.object({ recalled: quantitySchema, si: v.boolean() }),
]);

const sheet: v.GenericSchema<Sheet> = v.object({
  typed: v.record(v.string(), input),
  choices: v.record(keyOf(en.choices), keyOf(en.options)),
  readings: v.pipe(v.array(input), v.maxLength(MAX_READINGS)),
});

export const historySchema = v.object({
  id: v.string(),
  expression: v.string(),
  displayText: v.string(),
  result: quantitySchema,
  solve: v.nullable(
    v.object({ functionKey, values: sheet, notes: v.array(keyOf(en.notes)) }),
  ),
  createdAt: time,
});

const savedFields = {
  id: v.string(),
  name: nameSchema,
  note: noteSchema,
  createdAt: time,
  updatedAt: time,
};

const savedResult = v.object({
  kind: v.literal('result'),
  displayText: v.string(),
  result: quantitySchema,
});

const savedInputs = v.object({
  kind: v.literal('inputSet'),
  functionKey,
  values: sheet,
});

export const savedSchema = v.variant('kind', [
  v.object({ ...savedResult.entries, ...savedFields }),
  v.object({ ...savedInputs.entries, ...savedFields }),
]);

export type HistoryEntry = v.InferOutput<typeof historySchema>;
export type SavedItem = v.InferOutput<typeof savedSchema>;
export type SavedContent = v.InferOutput<
  typeof savedResult | typeof savedInputs
>;
