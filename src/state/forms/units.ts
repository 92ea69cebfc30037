/** The length units that a form takes from what was typed in it. */
import { isImperial, leadingUnit, LengthUnit } from '../math/units';
import { remembered } from '../remembered';
import { Settings } from '../settings';
import { fieldIn, Variant } from './define/layout';
import { Context } from './define/measure';
import { Input, unitSetBy } from './input';
import { filledFields, inputAt, Sheet } from './sheet';

/** In the order typed. */
const unitsIn = remembered(
  (sheet: Sheet, variant: Variant, settings: Settings): LengthUnit[] =>
    filledFields(variant, sheet).flatMap(
      id =>
        unitSetBy(
          inputAt(sheet, { id }) as Input,
          fieldIn(variant, id).measure,
          settings,
        ) ?? [],
    ),
);

/** What the answers read in. */
export const contextOf = (
  variant: Variant,
  sheet: Sheet,
  settings: Settings,
): Context => ({
  settings,
  unit: unitsIn(sheet, variant, settings).reduce<LengthUnit | null>(
    leadingUnit,
    null,
  ),
});

/** A bare length takes the unit of the last typed one, where that was metric. */
export function lastMetricUnit(
  variant: Variant,
  sheet: Sheet,
  settings: Settings,
): LengthUnit | undefined {
  const [last] = unitsIn(sheet, variant, settings).slice(-1);
  return last && !isImperial(last) ? last : undefined;
}
