/** Format 2 gave each value an age, and each form one list. This reads its rows and its work as today's. */
import * as v from 'valibot';
import {
  calculationRowSchema,
  figuresSchema,
  HistoryRecord,
  notesSchema,
  resultItemSchema,
  SavedRecord,
  StoredJob,
} from './rows';
import {
  cellsSchema,
  inputSchema,
  StoredInput,
  StoredSheet,
  timeSchema,
} from './storedSheet';
import { otherWorkSchemas, rowSchema, Work } from './work';

const sheetSchema = v.object({
  form: v.string(),
  typed: v.array(
    v.object({
      field: v.string(),
      input: inputSchema,
      age: v.picklist(['new', 'old', 'carried']),
    }),
  ),
  choices: v.record(v.string(), v.string()),
  items: cellsSchema,
  newItems: v.array(v.number()),
});
type Sheet2 = v.InferOutput<typeof sheetSchema>;

const job = v.object({
  panel: v.nullable(v.string()),
  form: v.string(),
  sheets: v.array(sheetSchema),
  before: v.array(sheetSchema),
});

export const history2 = v.variant('kind', [
  calculationRowSchema,
  v.object({
    kind: v.literal('solve'),
    ...job.entries,
    typed: figuresSchema,
    results: figuresSchema,
    notes: notesSchema,
    createdAt: timeSchema,
  }),
]);

export const saved2 = v.variant('kind', [
  resultItemSchema,
  v.object({
    kind: v.literal('inputs'),
    ...job.entries,
    name: v.string(),
    note: v.string(),
    createdAt: timeSchema,
    updatedAt: timeSchema,
  }),
]);

export const work2 = v.variant('kind', [
  ...otherWorkSchemas,
  v.object({
    kind: v.literal('job'),
    forms: v.array(
      v.object({
        sheet: sheetSchema,
        solved: v.boolean(),
        focus: v.nullable(v.object({ field: v.string(), index: rowSchema })),
        folds: v.array(v.string()),
      }),
    ),
    before: v.array(sheetSchema),
    saved: v.nullable(
      v.object({ id: v.string(), name: v.string(), note: v.string() }),
    ),
  }),
]);

export type Job2 = v.InferOutput<typeof job>;
export type History2 = v.InferOutput<typeof history2>;
export type Saved2 = v.InferOutput<typeof saved2>;

const PERCENT_FIELDS = ['percent', 'humidity', 'tolerance'];

/** A plain number recalled into one of those was so many percent. */
const upgradeInput = (field: string, input: StoredInput): StoredInput =>
  PERCENT_FIELDS.includes(field) &&
  typeof input === 'object' &&
  'recalled' in input
    ? {
        ...input,
        recalled: { ...input.recalled, label: input.recalled.label ?? '%' },
      }
    : input;

function upgradeSheet(old: Sheet2, measuredAt: string | null): StoredSheet {
  const { form, typed, choices, items, newItems } = old;
  const hertz = typed.find(({ field }) => field === 'hz1')?.input;
  return {
    form,
    values: typed.map(({ field, input, age }) => ({
      field,
      input: upgradeInput(field, input),
      kept: age !== 'new',
    })),
    choices,
    columns:
      items.length > 0
        ? [{ field: 'readings', cells: items, newRows: newItems }]
        : [],
    texts: {},
    measuredAt,
    defaultsFor: hertz
      ? typeof hertz === 'object' && hertz.si
        ? 'si'
        : 'ip'
      : null,
  };
}

/** A sheet that was never solved has nothing that was typed over. */
function upgradeJob(
  { panel, form, sheets, before }: Job2,
  time: string,
): StoredJob {
  const upgrade = (sheet: Sheet2): StoredSheet =>
    upgradeSheet(
      sheet.typed.some(({ age }) => age === 'old')
        ? sheet
        : {
            ...sheet,
            typed: sheet.typed.map(value => ({ ...value, age: 'old' })),
            newItems: [],
          },
      time,
    );
  return {
    panel,
    form,
    sheets: sheets.map(upgrade),
    before: before.map(upgrade),
    details: {},
  };
}

export const upgradeHistory2 = (old: History2): HistoryRecord =>
  old.kind === 'solve'
    ? {
        ...old,
        ...upgradeJob(old, old.createdAt),
        name: '',
        note: '',
        unfinished: old.results.length === 0,
      }
    : old;

/** Its report was dated by its last change. */
export const upgradeSaved2 = (old: Saved2): SavedRecord =>
  old.kind === 'inputs' ? { ...old, ...upgradeJob(old, old.updatedAt) } : old;

/** Whether it had changes that Saved lacks was not kept, so it counts as having some. */
export const upgradeWork2 = (old: v.InferOutput<typeof work2>): Work =>
  old.kind === 'job'
    ? {
        kind: 'job',
        forms: old.forms.map(({ sheet, solved, focus, folds }) => ({
          sheet: upgradeSheet(sheet, null),
          solved,
          lastProblem: solved || sheet.typed.some(({ age }) => age === 'old'),
          isSameJob: false,
          focus: focus && { field: focus.field, row: focus.index },
          folds,
          undo: [],
        })),
        before: old.before.map(sheet => upgradeSheet(sheet, null)),
        details: {},
        name: old.saved?.name ?? '',
        note: old.saved?.note ?? '',
        saved: old.saved && { id: old.saved.id, signature: '', updatedAt: '' },
        inHistory: null,
      }
    : old;
