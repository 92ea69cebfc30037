/** The typed cells of a form's tables as values, and the measure that each place has because of them. */
import { Fault } from '../math/fault';
import { hasSameItems } from '../sameItems';
import { Column, ColumnOf, Field } from './define/field';
import { fieldIn, Variant } from './define/layout';
import { Measure } from './define/measure';
import { valueIn } from './input';
import { Cells, cellsOf, isFilled, Sheet } from './sheet';

const read = new WeakMap<Cells, { of: readonly unknown[]; column: Column }>();

/** A cell that can't be read counts as blank. */
export const typedColumns =
  (variant: Variant, sheet: Sheet): ColumnOf =>
  id => {
    const field = fieldIn(variant, id);
    const cells = cellsOf(sheet, id);
    const of = [field, field.measureBy && sheet.columns];
    const known = read.get(cells);
    if (known && hasSameItems(known.of, of)) {
      return known.column;
    }
    const column = cells.map((cell, row) => {
      const value = isFilled(cell)
        ? valueIn(cell.input, measureAt(variant, sheet, field, row))
        : undefined;
      return value instanceof Fault ? undefined : value;
    });
    read.set(cells, { of, column });
    return column;
  };

export const measureAt = (
  variant: Variant,
  sheet: Sheet,
  { measure, measureBy }: Field,
  row = 0,
): Measure => measureBy?.(typedColumns(variant, sheet), row) ?? measure;
