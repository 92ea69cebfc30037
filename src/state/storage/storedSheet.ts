/** A form's inputs as JSON. */
import * as v from 'valibot';
import { ENTRY_KEYS } from '../entry/entryKeys';
import { Input } from '../forms/input';
import { MOST_ROWS, Sheet, TypedValue } from '../forms/sheet';
import { LENGTH_UNITS } from '../math/units';
import { SETTING_OPTIONS } from '../settings';
import { pack, quantitySchema, unpack } from './storedQuantity';

const USUAL_DENOMINATOR = 16;

const ENTRY_SCRIPT = new RegExp(
  `^( |${ENTRY_KEYS.map(key => (/[a-z]/.test(key) ? `${key}\\b` : `[${key}]`)).join('|')})*$`,
);

export const timeSchema = v.pipe(
  v.string(),
  v.check(text => !isNaN(Date.parse(text))),
);

const bareUnit = {
  si: v.boolean(),
  unit: v.optional(v.picklist(LENGTH_UNITS)),
};

export const fullInputSchema = v.union([
  v.object({
    keys: v.pipe(v.string(), v.regex(ENTRY_SCRIPT)),
    /** The denominator of a bare `3 /`. */
    per: v.picklist(SETTING_OPTIONS.fractionDenominator),
    ...bareUnit,
  }),
  v.object({ recalled: quantitySchema, ...bareUnit }),
]);

export type StoredInput = string | v.InferOutput<typeof fullInputSchema>;

/** Keys alone stand for keys typed in inch-pound units, at 1/16. Saved can hold 400,000 of them. */
const isInput = (data: unknown): boolean =>
  typeof data === 'string'
    ? ENTRY_SCRIPT.test(data)
    : v.is(fullInputSchema, data);

export const inputSchema = v.custom<StoredInput>(isInput);

export const cellsSchema = v.custom<(StoredInput | null)[]>(
  data =>
    Array.isArray(data) &&
    data.length <= MOST_ROWS &&
    data.every(cell => cell === null || isInput(cell)),
);

export const valueSchema = v.object({
  input: inputSchema,
  kept: v.boolean(),
  from: v.optional(v.string()),
});

export const sheetSchema = v.object({
  form: v.string(),
  /** In the order typed. */
  values: v.array(v.object({ field: v.string(), ...valueSchema.entries })),
  choices: v.record(v.string(), v.string()),
  columns: v.array(
    v.object({
      field: v.string(),
      cells: cellsSchema,
      newRows: v.array(v.number()),
    }),
  ),
  texts: v.record(
    v.string(),
    v.pipe(v.array(v.string()), v.maxLength(MOST_ROWS)),
  ),
  measuredAt: v.nullable(timeSchema),
  defaultsFor: v.nullable(v.picklist(SETTING_OPTIONS.airUnits)),
});

export type StoredSheet = v.InferOutput<typeof sheetSchema>;
type StoredValue = v.InferOutput<typeof valueSchema>;

export const shortened = (
  input: v.InferOutput<typeof fullInputSchema>,
): StoredInput =>
  'keys' in input && !input.si && !input.unit && input.per === USUAL_DENOMINATOR
    ? input.keys
    : input;

function packInput(input: Input): StoredInput {
  if ('recalled' in input) {
    return { ...input, recalled: pack(input.recalled) };
  }
  const { defaultDenominator, ...rest } = input;
  return shortened({ ...rest, per: defaultDenominator as 16 });
}

const MOST_SHARED = 2000;
const shared = new Map<string, Input>();

/** Readings repeat, and an input is worked out once for each object. A thousand fans would otherwise stall the collector. */
function sharedInput(keys: string): Input {
  const input = shared.get(keys) ?? {
    keys,
    defaultDenominator: USUAL_DENOMINATOR,
    si: false,
  };
  if (shared.size >= MOST_SHARED) {
    shared.clear();
  }
  shared.set(keys, input);
  return input;
}

function unpackInput(stored: StoredInput): Input {
  if (typeof stored === 'string') {
    return sharedInput(stored);
  }
  if ('recalled' in stored) {
    return { ...stored, recalled: unpack(stored.recalled) };
  }
  const { per, ...rest } = stored;
  return { ...rest, defaultDenominator: per };
}

export const packValue = (value: TypedValue): StoredValue => ({
  ...value,
  input: packInput(value.input),
});

export const unpackValue = (stored: StoredValue): TypedValue => ({
  ...stored,
  input: unpackInput(stored.input),
});

export const packSheet = (form: string, sheet: Sheet): StoredSheet => ({
  ...sheet,
  form,
  values: Object.entries(sheet.values).map(([field, value]) => ({
    field,
    ...packValue(value),
  })),
  columns: Object.entries(sheet.columns).map(([field, cells]) => ({
    field,
    cells: cells.map(cell => cell && packInput(cell.input)),
    newRows: cells.flatMap((cell, row) => (cell?.kept === false ? row : [])),
  })),
  texts: sheet.texts as StoredSheet['texts'],
});

export const unpackSheet = ({
  values,
  choices,
  columns,
  texts,
  measuredAt,
  defaultsFor,
}: StoredSheet): Sheet => ({
  values: Object.fromEntries(
    values.map(({ field, ...value }) => [field, unpackValue(value)]),
  ),
  choices,
  columns: Object.fromEntries(
    columns.map(({ field, cells, newRows }) => [
      field,
      cells.map((input, row) =>
        input === null
          ? null
          : unpackValue({ input, kept: !newRows.includes(row) }),
      ),
    ]),
  ),
  texts,
  measuredAt,
  defaultsFor,
});
