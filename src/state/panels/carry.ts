import { DIMENSIONS } from '../math/dimension';
import { quantity } from '../math/quantity';
import { Settings } from '../settings';
import { hasValue } from './input';
import { AIRFLOW } from './airMeasures';
import { Sheet, withInput } from './sheet';
import { Solution } from './solve';
import { recalledInput } from './typing';

/** Takes a traverse to the fan laws: measured airflow as Now, and design as New. */
export function carryAirflow(
  traverse: Solution,
  fan: Sheet,
  settings: Settings,
): Sheet {
  const measured = traverse.values.get('cfm');
  const now =
    measured &&
    recalledInput(quantity(measured, DIMENSIONS.flow), AIRFLOW, settings);
  const withNow = withInput(fan, { id: 'cfm1' }, now ?? null);
  const design = traverse.sheet.typed.designCfm;
  return design && hasValue(design)
    ? withInput(withNow, { id: 'cfm2' }, design)
    : withNow;
}
