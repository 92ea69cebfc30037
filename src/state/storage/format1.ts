/** Format 1 kept all of History under one key, and all of Saved under another. This reads their rows as format 2's. */
import * as v from 'valibot';
import { Format, Reading } from './format';
import { History2, Job2, Saved2 } from './format2';
import { rowId } from './rows';
import { quantitySchema, StoredQuantity } from './storedQuantity';
import { fullInputSchema, shortened, timeSchema } from './storedSheet';

const inputs = {
  functionKey: v.string(),
  values: v.object({
    typed: v.record(v.string(), fullInputSchema),
    choices: v.record(v.string(), v.string()),
    readings: v.pipe(v.array(fullInputSchema), v.maxLength(200)),
  }),
};
const value = { displayText: v.string(), result: quantitySchema };
const row = { id: v.string(), createdAt: timeSchema };
const named = {
  ...row,
  name: v.string(),
  note: v.string(),
  updatedAt: timeSchema,
};

const historySchema = v.object({
  ...row,
  ...value,
  expression: v.string(),
  solve: v.nullable(v.object({ ...inputs, notes: v.array(v.string()) })),
});
const savedInputs = v.object({
  ...named,
  ...inputs,
  kind: v.literal('inputSet'),
});
const savedSchema = v.variant('kind', [
  v.object({ ...named, ...value, kind: v.literal('result') }),
  savedInputs,
]);

function upgradeInputs({
  functionKey: form,
  values,
}: Pick<v.InferOutput<typeof savedInputs>, keyof typeof inputs>): Job2 {
  const sheet = {
    form,
    typed: Object.entries(values.typed).map(([field, input]) => ({
      field,
      input: shortened(input),
      age: 'old' as const,
    })),
    // A traverse had no layout.
    choices:
      form === 'traverse'
        ? { ...values.choices, method: 'list' }
        : values.choices,
    items: values.readings.map(shortened),
    newItems: [],
  };
  return { panel: null, form, sheets: [sheet], before: [] };
}

/** Only its text told a speed from a plain number, or a riser from a length at 1/16. */
function upgradeResult(result: StoredQuantity, text: string): StoredQuantity {
  if (result.unitKind === 'none') {
    const label = /^[\d.E-]+ ?(%|[^\d]+)$/.exec(text)?.[1];
    return label ? { ...result, label } : result;
  }
  return result.style === null && /\/(32|64) IN$/.test(text)
    ? { ...result, style: 'fine' }
    : result;
}

const figuresIn = (list: string): { field: string; text: string }[] =>
  list.split('; ').flatMap(pair => {
    const [field, text] = pair.split('=');
    return field && text ? { field, text } : [];
  });

const RENAMED_NOTES: Partial<Record<string, string>> = {
  overAmps: 'overloadedNow',
  ampsOnVfd: 'ampsNotChecked',
  noFrequency: 'motorNotChecked',
};

function upgradeHistory({
  expression,
  displayText: text,
  result,
  solve,
  createdAt,
}: v.InferOutput<typeof historySchema>): History2 {
  if (solve === null) {
    return {
      kind: 'calculation',
      expression,
      radians: false,
      text,
      result,
      createdAt,
    };
  }
  const notes = solve.notes.map(note => ({
    note: RENAMED_NOTES[note] ?? note,
    tone: /^(ampsOnVfd|noFrequency|noTangent)$/.test(note)
      ? ('amber' as const)
      : ('red' as const),
  }));
  return {
    kind: 'solve',
    ...upgradeInputs(solve),
    typed: figuresIn(expression),
    results: figuresIn(text),
    notes,
    createdAt,
  };
}

function upgradeSaved(old: v.InferOutput<typeof savedSchema>): Saved2 {
  const { name, note, createdAt, updatedAt } = old;
  const naming = { name, note, createdAt, updatedAt };
  return old.kind === 'result'
    ? {
        kind: 'result',
        text: old.displayText,
        result: upgradeResult(old.result, old.displayText),
        ...naming,
      }
    : { kind: 'inputs', ...upgradeInputs(old), ...naming };
}

/** From version 2 the root holds nothing but its version. */
function rootFormat<Old extends { id: string }, Row>(
  schema: v.GenericSchema<Old>,
  upgrade: (old: Old) => Row,
): Format<ReadonlyMap<string, Row>> {
  function readList(data: unknown): Reading<ReadonlyMap<string, Row>> {
    const all: unknown[] = Array.isArray(data) ? data : [undefined];
    const rows = all.flatMap((old, index) =>
      v.is(schema, old)
        ? [
            [
              rowId(all.length - index, old.id.replace(/\W/g, '')),
              upgrade(old),
            ] as const,
          ]
        : [],
    );
    return {
      value: new Map(rows),
      state: rows.length === all.length ? 'whole' : 'damaged',
    };
  }
  return {
    version: 2,
    readers: {
      1: readList,
      2: data => ({
        value: undefined,
        state: data === null ? 'whole' : 'damaged',
      }),
    },
  };
}

export const HISTORY_ROOT = rootFormat(historySchema, upgradeHistory);
export const SAVED_ROOT = rootFormat(savedSchema, upgradeSaved);
