/** What a tap does on the tape. Its keys go through the calculator, where each shows at once. */
import { Calculation } from '../calculator/calculation';
import { Calculator } from '../calculator/reducer';
import { startRetyping, tapeWhile } from '../calculator/retyping';
import { Tape, tapeOf, withoutLine } from '../calculator/tape';
import {
  record,
  replaceWithUndo,
  show,
  showing,
  useCalculator,
} from './calculator';
import { notify } from './notices';

/** `chosen` is −1 while no line is. */
export const tapeIn = ({
  calculation,
  retyping,
}: Calculator): { tape: Tape; chosen: number } =>
  retyping ? tapeWhile(retyping) : { tape: tapeOf(calculation), chosen: -1 };

export function finishRetyping(): void {
  const { calculation, retyping } = useCalculator.getState();
  if (retyping?.isChanged) {
    record(calculation);
  }
  if (retyping) {
    show(showing(calculation));
  }
}

/** It does not outlive a restart, which a line in hand does. */
let beforeRetyping: Calculation | undefined;

/** Done, with the line as it was on offer. */
export function confirmLine(): void {
  const [{ retyping }, before] = [useCalculator.getState(), beforeRetyping];
  finishRetyping();
  if (retyping?.isChanged) {
    notify('lineRetyped', before && (() => show(showing(before))));
  }
}

export function chooseLine(index: number): void {
  const state = useCalculator.getState();
  beforeRetyping = state.calculation;
  finishRetyping();
  show({
    ...showing(state.calculation),
    retyping: startRetyping(tapeIn(state).tape, index),
  });
}

export function removeLine(index: number): void {
  const next = withoutLine(tapeIn(useCalculator.getState()).tape, index);
  replaceWithUndo('lineRemoved', showing(next));
  record(next);
}
