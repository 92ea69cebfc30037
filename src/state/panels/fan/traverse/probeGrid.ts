/** The traverse's readings as the screen lays them out: a row for each hole, and a column for each depth. */
import { answersOf, AnswerTexts } from '../../../forms/present/answers';
import { labelOf, rowName } from '../../../forms/present/names';
import { Sheet } from '../../../forms/sheet';
import { solutionWithoutTables } from '../../../forms/solve/solve';
import { Settings } from '../../../settings';
import type { Strings } from '../../../strings/types';
import { READINGS, traverse } from './form';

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
