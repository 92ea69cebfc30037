/** The traverse's readings as the screen lays them out: a row for each hole, and a column for each depth. */
import { typedColumns } from '../../../forms/cells';
import { fieldIn, variantOf } from '../../../forms/define/layout';
import { answersOf, AnswerTexts } from '../../../forms/present/answers';
import { labelOf, rowName } from '../../../forms/present/names';
import { cellsOf, isFilled, Sheet } from '../../../forms/sheet';
import { outOfRange } from '../../../forms/solve/failure';
import { solutionWithoutTables } from '../../../forms/solve/solve';
import { Real } from '../../../math/real';
import { Settings } from '../../../settings';
import type { Strings } from '../../../strings/types';
import { areVelocities, READINGS, traverse } from './form';
import { asPressures, whichAreGood, whichAreOdd } from './readings';

/** How many readings go on a line where there is no layout. */
export const PLAIN_COLUMNS = 5;

export interface ProbeGrid {
  /** The traverse without its readings. */
  readonly layout: AnswerTexts;
  readonly points: number;
  /** As they read. A round duct's holes have no marks. */
  readonly holes: readonly string[];
  readonly depths: readonly string[];
}

/** Null for a plain list, and until the duct's size is known. */
export function probeGridOf(
  sheet: Sheet,
  settings: Settings,
): ProbeGrid | null {
  const solution = solutionWithoutTables(traverse, sheet, settings);
  const layout = solution && answersOf(solution);
  const points = solution?.values.get('points');
  const depths = layout?.columns.get('depths');
  return layout && points && depths
    ? {
        layout,
        points: Number(points.round()),
        holes: layout.columns.get('holes') ?? [],
        depths,
      }
    : null;
}

/** A point in the grid, or a number in the list. */
export const pointName = (
  grid: ProbeGrid | null,
  sheet: Sheet,
  row: number,
  strings: Strings,
): string =>
  grid && row < grid.points
    ? labelOf(traverse, 'point', strings)
        .replace('{n}', String(Math.floor(row / grid.depths.length) + 1))
        .replace('{mark}', grid.depths[row % grid.depths.length] ?? '')
    : rowName(traverse, sheet, READINGS, row, strings);

export type Flag = 'invalid' | 'odd' | 'weak' | null;

const judged = new WeakMap<Sheet, Flag[]>();

function judge(sheet: Sheet): Flag[] {
  const variant = variantOf(traverse, sheet.choices);
  const { typedRange = {} } = fieldIn(variant, 'readings');
  const values = typedColumns(variant, sheet)('readings');
  const isUsable = (value: Real | undefined): value is Real =>
    value !== undefined && !outOfRange(value, typedRange, { id: '' });
  const pressures = asPressures(
    values.filter(isUsable),
    areVelocities(variant.choices),
  );
  const [good, odd] = [whichAreGood(pressures), whichAreOdd(pressures)];
  let at = -1;
  return cellsOf(sheet, 'readings').map((cell, row): Flag => {
    if (!isUsable(values[row])) {
      return isFilled(cell) ? 'invalid' : null;
    }
    at++;
    return odd[at] ? 'odd' : good[at] ? null : 'weak';
  });
}

/** What is wrong with each reading, beside the others. */
export function flagsOf(sheet: Sheet): Flag[] {
  const flags = judged.get(sheet) ?? judge(sheet);
  judged.set(sheet, flags);
  return flags;
}
