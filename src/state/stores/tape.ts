/** The line of the tape that is being keyed again. Each key shows on the calculator at once. */
import { create } from 'zustand';
import { isEditKey, Key, SHIFTED } from '../calculator/keys';
import {
  retype,
  retyped,
  Retyping,
  startRetyping,
  withoutLine,
} from '../calculator/tape';
import {
  record,
  replaceWithUndo,
  showCalculation,
  useCalculator,
} from './calculator';
import { currentSettings } from './data';
import { notify } from './notices';

interface Tape {
  readonly retyping: Retyping | null;
  readonly shifted: boolean;
  readonly isChanged: boolean;
}

const AT_REST: Tape = { retyping: null, shifted: false, isChanged: false };

export const useTape = create<Tape>(() => AT_REST);

export function finishRetyping(): void {
  if (useTape.getState().isChanged) {
    record(useCalculator.getState().calculation);
  }
  useTape.setState(AT_REST);
}

export function chooseLine(index: number): void {
  finishRetyping();
  useTape.setState({
    retyping: startRetyping(useCalculator.getState().calculation, index),
  });
}

export function removeLine(index: number): void {
  const next = withoutLine(useCalculator.getState().calculation, index);
  useTape.setState(AT_REST);
  replaceWithUndo('lineRemoved', next);
  record(next);
}

export function pressTapeKey(pressed: Key): void {
  const { retyping, shifted } = useTape.getState();
  const key = (shifted && SHIFTED[pressed]) || pressed;
  useTape.setState({ shifted: key === 'fn' && !shifted });
  if (key === '=') {
    finishRetyping();
  } else if (
    retyping &&
    (isEditKey(key) || key === 'recall' || (key === 'back' && !shifted))
  ) {
    const next = retype(
      retyping,
      key,
      currentSettings(),
      useCalculator.getState().memory,
    );
    if (typeof next === 'string') {
      notify(next);
    } else if (next.line !== retyping.line) {
      useTape.setState({ retyping: next, isChanged: true });
      showCalculation(retyped(next));
    }
  }
}
