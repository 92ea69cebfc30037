import { Settings } from '../settings';
import { Choice, Choices } from './define/choice';
import { Variant } from './define/layout';
import { hasValue, Input } from './input';

export const MOST_ROWS = 200;

export interface TypedValue {
  readonly input: Input;
  /** It was there at the last Solve. Otherwise it is new. */
  readonly kept: boolean;
  /** What it follows, elsewhere in the same job. It is blank while that has no value. */
  readonly from?: string;
}

export type Cells = readonly (TypedValue | null)[];

/** Everything typed into a form. An edit makes a new sheet. */
export interface Sheet {
  /** By field, in the order typed. */
  readonly values: Readonly<Record<string, TypedValue>>;
  readonly choices: Choices;
  readonly columns: Readonly<Record<string, Cells>>;
  /** The columns that hold names. */
  readonly texts: Readonly<Record<string, readonly string[]>>;
  /** When its last measurement was typed, in ISO 8601. */
  readonly measuredAt: string | null;
  /** The units that its defaults were first used under, after which no setting moves them. */
  readonly defaultsFor: Settings['airUnits'] | null;
}

export const EMPTY_SHEET: Sheet = {
  values: {},
  choices: {},
  columns: {},
  texts: {},
  measuredAt: null,
  defaultsFor: null,
};

/** A field, or with a row, a cell of a table. */
export interface Place {
  readonly id: string;
  readonly row?: number;
}

const NO_CELLS: Cells = [];

export const cellsOf = ({ columns }: Sheet, id: string): Cells =>
  columns[id] ?? NO_CELLS;

export const valueAt = (sheet: Sheet, { id, row }: Place): TypedValue | null =>
  (row === undefined ? sheet.values[id] : cellsOf(sheet, id)[row]) ?? null;

export const inputAt = (sheet: Sheet, place: Place): Input | null =>
  valueAt(sheet, place)?.input ?? null;

export const isFilled = (
  value: TypedValue | null | undefined,
): value is TypedValue => Boolean(value && hasValue(value.input));

const omit = <Value>(
  record: Readonly<Record<string, Value>>,
  ids: readonly string[],
): Record<string, Value> =>
  Object.fromEntries(
    Object.entries(record).filter(([id]) => !ids.includes(id)),
  );

/** Blanks fields, and whole columns. */
export const without = (sheet: Sheet, ids: readonly string[]): Sheet => ({
  ...sheet,
  values: omit(sheet.values, ids),
  columns: omit(sheet.columns, ids),
});

/** A column ends at its last filled cell, and one with none is not there. */
function withCells<Cell>(
  columns: Readonly<Record<string, readonly Cell[]>>,
  id: string,
  cells: readonly Cell[],
): Record<string, readonly Cell[]> {
  let end = cells.length;
  while (end > 0 && !cells[end - 1]) {
    end--;
  }
  return end > 0
    ? { ...columns, [id]: cells.slice(0, end) }
    : omit(columns, [id]);
}

function withCell<Cell>(
  cells: readonly Cell[],
  row: number,
  cell: Cell,
  blank: Cell,
): Cell[] {
  const next = cells.concat(Array(Math.max(0, row - cells.length)).fill(blank));
  next[row] = cell;
  return next;
}

export const withColumn = (sheet: Sheet, id: string, cells: Cells): Sheet => ({
  ...sheet,
  columns: withCells(sheet.columns, id, cells),
});

/** The value becomes the last typed. Null blanks the place. */
export function withValue(
  sheet: Sheet,
  { id, row }: Place,
  value: TypedValue | null,
): Sheet {
  if (row !== undefined) {
    return withColumn(
      sheet,
      id,
      withCell(cellsOf(sheet, id), row, value, null),
    );
  }
  const rest = omit(sheet.values, [id]);
  return { ...sheet, values: value ? { ...rest, [id]: value } : rest };
}

export const withInput = (
  sheet: Sheet,
  place: Place,
  input: Input | null,
): Sheet => withValue(sheet, place, input && { input, kept: false });

export const withText = (
  sheet: Sheet,
  id: string,
  row: number,
  text: string,
): Sheet => ({
  ...sheet,
  texts: withCells(
    sheet.texts,
    id,
    withCell(sheet.texts[id] ?? [], row, text, ''),
  ),
});

export const rowCount = (sheet: Sheet, ids: readonly string[]): number =>
  Math.max(
    0,
    ...ids.map(id => (sheet.columns[id] ?? sheet.texts[id])?.length ?? 0),
  );

/** Puts a blank row in at `row`, or takes that row out, across these columns. */
export function withRowMoved(
  sheet: Sheet,
  ids: readonly string[],
  row: number,
  change: 'insert' | 'remove',
): Sheet {
  const moved = <Cell>(
    columns: Readonly<Record<string, readonly Cell[]>>,
    blank: Cell,
  ): Readonly<Record<string, readonly Cell[]>> =>
    ids.reduce((all, id) => {
      const cells = all[id] ?? [];
      const rest =
        change === 'insert'
          ? [blank, ...cells.slice(row)]
          : cells.slice(row + 1);
      return withCells(all, id, [...cells.slice(0, row), ...rest]);
    }, columns);
  return {
    ...sheet,
    columns: moved(sheet.columns, null),
    texts: moved(sheet.texts, ''),
  };
}

/** Changes every value and cell. Null blanks it. */
export const mapValues = (
  sheet: Sheet,
  change: (value: TypedValue, id: string) => TypedValue | null,
): Sheet =>
  Object.entries(sheet.columns).reduce(
    (next, [id, cells]) =>
      withColumn(
        next,
        id,
        cells.map(cell => cell && change(cell, id)),
      ),
    {
      ...sheet,
      values: Object.fromEntries(
        Object.entries(sheet.values).flatMap(([id, value]) => {
          const changed = change(value, id);
          return changed ? [[id, changed]] : [];
        }),
      ),
    } as Sheet,
  );

/** As a Solve leaves it. */
export const allKept = (sheet: Sheet): Sheet =>
  mapValues(sheet, value =>
    isFilled(value as TypedValue | null) || value.from
      ? value.kept
        ? value
        : { ...value, kept: true }
      : null,
  );

/** The fields with a value that has a say under the form's choices, in the order typed. */
export const filledFields = ({ fields }: Variant, sheet: Sheet): string[] =>
  Object.keys(sheet.values).filter(
    id =>
      /input|given/.test(fields.get(id)?.role ?? '') &&
      isFilled(sheet.values[id]),
  );

export const filledColumns = ({ fields }: Variant, sheet: Sheet): string[] =>
  Object.keys(sheet.columns).filter(
    id => fields.has(id) && cellsOf(sheet, id).some(isFilled),
  );

/** Whether nothing was typed in it. What follows another form doesn't count. */
export const isEmpty = ({ values, columns, texts }: Sheet): boolean =>
  !Object.values(values).some(value => isFilled(value) && !value.from) &&
  !Object.values(columns).some(cells => cells.some(isFilled)) &&
  Object.keys(texts).length === 0;

/** Whether a typed value has taken the place of the choice. */
export const isOverridden = ({ presets = '' }: Choice, sheet: Sheet): boolean =>
  isFilled(sheet.values[presets]);

/** Puts these choices back to their defaults. */
export const withoutChoices = (sheet: Sheet, ids: readonly string[]): Sheet =>
  ids.some(id => id in sheet.choices)
    ? { ...sheet, choices: omit(sheet.choices, ids) }
    : sheet;

/** Without the values that follow another form. */
export const typedOnly = (sheet: Sheet): Sheet =>
  mapValues(sheet, value => (value.from ? null : value));
