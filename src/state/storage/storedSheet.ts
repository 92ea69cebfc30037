/** A form's inputs as JSON. */
import * as v from 'valibot';
import { ENTRY_KEYS } from '../entry/entryKeys';
import { Input } from '../forms/input';
import { Sheet } from '../forms/sheet';
import { SETTING_OPTIONS } from '../settings';
import { pack, quantitySchema, unpack } from './storedQuantity';

const MOST_ITEMS = 200;
const USUAL_RESOLUTION = 16;

const ENTRY_SCRIPT = new RegExp(
  `^( |${ENTRY_KEYS.map(key => (/[a-z]/.test(key) ? `${key}\\b` : `[${key}]`)).join('|')})*$`,
);

const keysSchema = v.pipe(v.string(), v.regex(ENTRY_SCRIPT));

export const fullInputSchema = v.union([
  v.object({
    keys: keysSchema,
    per: v.picklist(SETTING_OPTIONS.fractionDenominator),
    si: v.boolean(),
  }),
  v.object({ recalled: quantitySchema, si: v.boolean() }),
]);

type StoredInput = string | v.InferOutput<typeof fullInputSchema>;

/** Keys alone stand for keys typed in inch-pound units, at 1/16. Saved can hold 400,000 of them. */
const isInput = (data: unknown): boolean =>
  typeof data === 'string'
    ? ENTRY_SCRIPT.test(data)
    : v.is(fullInputSchema, data);

export const sheetSchema = v.object({
  form: v.string(),
  /** Oldest first. */
  typed: v.array(
    v.object({
      field: v.string(),
      input: v.custom<StoredInput>(isInput),
      age: v.picklist(['new', 'old', 'carried']),
    }),
  ),
  choices: v.record(v.string(), v.string()),
  items: v.custom<(StoredInput | null)[]>(
    data =>
      Array.isArray(data) &&
      data.length <= MOST_ITEMS &&
      data.every(item => item === null || isInput(item)),
  ),
  /** Those typed since the last Solve. */
  newItems: v.array(v.number()),
});

export type StoredSheet = v.InferOutput<typeof sheetSchema>;

export const shortened = (
  input: v.InferOutput<typeof fullInputSchema>,
): StoredInput =>
  'keys' in input && !input.si && input.per === USUAL_RESOLUTION
    ? input.keys
    : input;

const packInput = (input: Input): StoredInput =>
  'keys' in input
    ? shortened({ keys: input.keys, per: input.per as 16, si: input.si })
    : { recalled: pack(input.recalled), si: input.si };

function unpackInput(stored: StoredInput): Input {
  if (typeof stored === 'string') {
    return { keys: stored, per: USUAL_RESOLUTION, si: false };
  }
  return 'keys' in stored
    ? stored
    : { recalled: unpack(stored.recalled), si: stored.si };
}

export const packSheet = (
  form: string,
  { typed, choices, items }: Sheet,
): StoredSheet => ({
  form,
  typed: typed.map(({ id, input, age }) => ({
    field: id,
    input: packInput(input),
    age,
  })),
  choices,
  items: items.map(held => held && packInput(held.input)),
  newItems: items.flatMap((held, index) => (held?.age === 'new' ? index : [])),
});

export const unpackSheet = ({
  typed,
  choices,
  items,
  newItems,
}: StoredSheet): Sheet => ({
  typed: typed.map(({ field, input, age }) => ({
    id: field,
    input: unpackInput(input),
    age,
  })),
  choices,
  items: items.map((input, index) =>
    input === null
      ? null
      : {
          input: unpackInput(input),
          age: newItems.includes(index) ? 'new' : 'old',
        },
  ),
});
