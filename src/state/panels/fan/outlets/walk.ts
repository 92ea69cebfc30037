/** Balance, as the steps that the screen leads through. */
import { filledIn } from '../../../forms/define/rule';
import { Sheet } from '../../../forms/sheet';
import { Solution } from '../../../forms/solve/solve';

export type Step =
  | { readonly does: 'openKey' | 'finish' }
  /** `turn` counts from 0 along the order. */
  | { readonly does: 'set'; readonly row: number; readonly turn: number };

export const outletTag = ({ texts }: Sheet, row: number): string =>
  texts.tags?.[row] || String(row + 1);

/** Counts from 0, and is −1 where there is no key. */
export const keyRowOf = ({ values }: Solution): number =>
  Number(values.get('key')?.round() ?? 0) - 1;

export const rowsToSet = ({ columns }: Solution): number[] =>
  filledIn(columns.get('order')).map(number => Number(number.round()) - 1);

const isLaterPass = ({ columns }: Solution): boolean =>
  (columns.get('firstFlows') ?? []).some(
    (first, row) => first && columns.get('flows')?.[row]?.compare(first) !== 0,
  );

/**
 * On a later pass the key may have been throttled, so it is first opened as far as the next lowest.
 * Opening it fully would raise every target, and undo the pass before.
 */
export const stepsOf = (solution: Solution): Step[] => [
  ...(isLaterPass(solution) ? [{ does: 'openKey' } as const] : []),
  ...rowsToSet(solution).map(
    (row, turn) => ({ does: 'set', row, turn }) as const,
  ),
  { does: 'finish' },
];
