/** A form's list of inputs, as the table or the run of places that the screen draws. */
import { Fault } from '../../math/fault';
import { Real } from '../../math/real';
import type { Strings } from '../../strings/types';
import { Field } from '../define/field';
import { Form } from '../define/form';
import { scaleNow } from '../define/measure';
import { valueIn } from '../input';
import { isFilled, Sheet } from '../sheet';
import { outOfRange } from '../solve/failure';
import { Grid, gridOf } from '../solve/grid';
import { answersOf } from './answers';
import { itemName, labelOf } from './names';
import { Cell, FormView } from './view';

export interface ListView {
  readonly grid: Grid | null;
  readonly places: number;
  readonly unit: string;
  /** Where each row and column is, as they read. */
  readonly rowMarks: readonly string[];
  readonly columnMarks: readonly string[];
  readonly markUnit: string;
  readonly marks: readonly Cell['mark'][];
}

const NONE: readonly string[] = [];

const judged = new WeakMap<Sheet, Cell['mark'][]>();

/** Each item is judged as it is typed. */
function marksOf(
  { form, editor: { sheet }, variant }: FormView,
  { measure, typedRange = {} }: Field,
): Cell['mark'][] {
  const values = sheet.items.map(held =>
    isFilled(held) ? valueIn(held.input, measure) : null,
  );
  const isGood = (value: Real | Fault | null): value is Real =>
    value instanceof Real && !outOfRange(value, typedRange, { id: '' });
  const marks =
    form.listing?.marks(values.filter(isGood), variant.choices) ?? [];
  let at = 0;
  return values.map(value =>
    isGood(value) ? (marks[at++] ?? null) : value && 'invalid',
  );
}

export function listViewOf(view: FormView, field: Field): ListView {
  const { form, settings, focus, editor } = view;
  const { sheet } = editor;
  const grid = gridOf(form, sheet, settings);
  const lists = grid && answersOf(grid.solution).lists;
  const marks = judged.get(sheet) ?? marksOf(view, field);
  judged.set(sheet, marks);
  const wanted = Math.max(
    grid ? Math.max(grid.points, sheet.items.length) : sheet.items.length + 1,
    (focus?.place.index ?? 0) + 1,
  );
  return {
    grid,
    places: Math.min(wanted, form.listing?.most ?? wanted),
    unit: scaleNow(field.measure, settings).label,
    rowMarks: (grid && lists?.get(grid.rowMarks)) ?? NONE,
    columnMarks: (grid && lists?.get(grid.columnMarks)) ?? NONE,
    markUnit:
      lists
        ?.get(grid?.columnMarks ?? '')?.[0]
        ?.split(' ')
        .pop() ?? '',
    marks,
  };
}

/** A point in the table, or a number in the list. */
export function placeName(
  form: Form,
  grid: Grid | null,
  index: number,
  strings: Strings,
): string {
  if (!grid || index >= grid.points) {
    return itemName(form, index, strings);
  }
  return labelOf(form, 'point', strings)
    .replace('{n}', String(Math.floor(index / grid.columns) + 1))
    .replace(
      '{mark}',
      answersOf(grid.solution).lists.get(grid.columnMarks)?.[
        index % grid.columns
      ] ?? '',
    );
}

/** For a heading, whose unit is given once. */
export const shortMark = (mark: string): string =>
  mark.replace(/ FT ?/, '′').replace(/ [A-Z]+$/, '');
