/** What is wrong with each reading, beside the others. */
import { typedColumns } from '../../../forms/cells';
import { fieldIn, variantOf } from '../../../forms/define/layout';
import { cellsOf, isFilled, Sheet } from '../../../forms/sheet';
import { outOfRange } from '../../../forms/solve/failure';
import { Real } from '../../../math/real';
import { remembered } from '../../../remembered';
import { areVelocities, traverse } from './form';
import { asPressures, whichAreGood, whichAreOdd } from './readings';

/** Null for a blank. */
export type Flag = 'invalid' | 'odd' | 'weak' | 'good' | null;

export const isWrong = (flag: Flag | undefined): boolean =>
  flag === 'odd' || flag === 'invalid';

export const flagsOf = remembered((sheet: Sheet): Flag[] => {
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
    return odd[at] ? 'odd' : good[at] ? 'good' : 'weak';
  });
});
