import equal from 'fast-deep-equal';
import { create } from 'zustand';
import {
  BLANK,
  Calculation,
  chainOf,
  holdsSeveralValues,
  replay,
} from '../calculator/calculation';
import { committed, shownValue } from '../calculator/draft';
import { last, standsAlone } from '../calculator/expression';
import { Key } from '../calculator/keys';
import { workedText } from '../calculator/readout';
import {
  Calculator,
  Keypad,
  make,
  NEW_CALCULATOR,
  press,
  pressAll,
  withoutEquals,
} from '../calculator/reducer';
import { withoutUndo } from '../entry/undo';
import { formatQuantity } from '../format/quantity';
import { Quantity } from '../math/quantity';
import { DEFAULT_SETTINGS } from '../settings';
import { ONLY } from '../storage/database';
import {
  packCalculator,
  packMoves,
  StoredMoves,
  unpackCalculator,
  unpackMoves,
} from '../storage/storedCalculator';
import { pack, unpack } from '../storage/storedQuantity';
import type { Notice } from '../strings/types';
import { currentSettings, database, whenWorkIsRead } from './data';
import { notify, revertible, withdrawUndo } from './notices';

const WORK_ID = 'calculator';

export const useCalculator = create<Calculator>(() => NEW_CALCULATOR);

const isSame = (one: Quantity | null, other: Quantity | null): boolean =>
  one === other || equal(one && pack(one), other && pack(other));

/** The memory has its own key, which another browser tab may have written. */
function readMemory(): void {
  const { values, isOpen } = database.memory.store.getState();
  const stored = values.get(ONLY);
  const memory = stored ? unpack(stored) : null;
  if (isOpen && !isSame(memory, useCalculator.getState().memory)) {
    useCalculator.setState({ memory, undo: [] });
  }
}

database.memory.store.subscribe(readMemory);

whenWorkIsRead(work => {
  const left = work.get(WORK_ID);
  if (
    left?.kind === 'calculation' &&
    useCalculator.getState().calculation === BLANK
  ) {
    useCalculator.setState(unpackCalculator(left));
    readMemory();
  }
});

database.whenWorkIsDisplaced(work => {
  const left =
    work.kind === 'calculation' && unpackCalculator(work).calculation;
  const isWorthKeeping =
    left && left.phase !== 'finished' && holdsSeveralValues(left);
  if (
    isWorthKeeping &&
    record(replay([{ move: '=', settings: left.settings }], left))
  ) {
    notify('keptInHistory');
  }
});

export function show(next: Calculator): void {
  const { calculation, memory } = useCalculator.getState();
  const storesAnother = !isSame(next.memory, memory);
  if (next.calculation !== calculation || storesAnother) {
    withdrawUndo();
  }
  useCalculator.setState(next, true);
  database.keepWork(WORK_ID, () => packCalculator(next));
  if (storesAnother) {
    database.setMemory(next.memory && pack(next.memory));
  }
}

/** The calculator as a tap leaves it, with no key waiting and none to take back. */
export const showing = (calculation: Calculation): Calculator => ({
  ...NEW_CALCULATOR,
  memory: useCalculator.getState().memory,
  calculation,
});

export function replaceWithUndo(notice: Notice, next: Calculator): void {
  const state = useCalculator.getState();
  show(next);
  notify(notice, () =>
    show(
      state.retyping
        ? showing(state.calculation)
        : { ...state, shifted: false, awaiting: null },
    ),
  );
}

export const displayValue = (): Quantity | null =>
  shownValue(useCalculator.getState().calculation);

const isTrig = (move: unknown): boolean =>
  typeof move === 'string' && /^a?(sin|cos|tan)$/.test(move);

/** Puts a finished value in History, if anything was worked. Gives its row. */
export function record(calculation: Calculation): string | null {
  const settings = currentSettings();
  const value = calculation.phase === 'finished' && shownValue(calculation);
  const expression = value && workedText(calculation, settings);
  if (!value || !expression) {
    return null;
  }
  const chain = chainOf(calculation);
  return database.addHistory({
    kind: 'calculation',
    expression,
    radians: chain.some(
      at => isTrig(at.move) && at.settings.angleMode === 'rad',
    ),
    tape: packMoves(chain),
    text: formatQuantity(value, settings),
    result: pack(value),
  });
}

function tellOf({ effect, memory }: Calculator, before: Calculator): void {
  if (effect?.type === 'stored') {
    const replaces = before.memory && !isSame(memory, before.memory);
    const undo = (): void =>
      show({ ...withoutUndo(useCalculator.getState()), memory: before.memory });
    notify(memory ? 'stored' : 'memoryCleared', replaces ? undo : undefined);
  } else if (effect?.type === 'answerKept') {
    withdrawUndo();
    notify('answerKept', () => show(withoutEquals(before)));
  } else if (effect?.type === 'refused') {
    notify(effect.refusal);
  }
}

/** Gives the way to make it as if the key had never been touched. */
export function pressKey(key: Key, keypad?: Keypad): () => void {
  const state = useCalculator.getState();
  const next = press(state, key, currentSettings(), keypad);
  const row = next.effect?.type === 'worked' && record(next.calculation);
  const revert = revertible(() => {
    show(state);
    if (row) {
      database.deleteHistory([row]);
    }
  });
  // An error is in no History, and a new value takes its place.
  const clears =
    key === 'clear'
      ? next.calculation === BLANK
      : state.calculation.phase === 'error' &&
        next.lastFinished === state.calculation;
  if (clears && holdsSeveralValues(state.calculation)) {
    replaceWithUndo('cleared', next);
  } else {
    // Help is left by a tap.
    show(
      next.effect?.type === 'help' && key !== 'back' ? withoutUndo(next) : next,
    );
    tellOf(next, state);
  }
  return revert;
}

/** With nothing pending, a value brings along the `tape` that made it. */
export function sendToCalculator(value: Quantity, tape?: StoredMoves): void {
  const { calculation, lastFinished } = useCalculator.getState();
  const sum = committed(calculation);
  const isPending =
    calculation.phase === 'editing' &&
    calculation !== BLANK &&
    !standsAlone(sum);
  const next =
    tape && !isPending
      ? showing(replay(unpackMoves(tape)))
      : make(
          { ...showing(calculation), lastFinished },
          { type: 'send', value },
          currentSettings(),
        );
  const displacesWork =
    holdsSeveralValues(calculation) &&
    (isPending
      ? last(sum.tokens)?.type === 'operand'
      : calculation.phase !== 'finished');
  if (next.effect?.type === 'refused') {
    notify(next.effect.refusal);
  } else if (displacesWork) {
    replaceWithUndo('valueReplaced', next);
  } else {
    show(next);
  }
}

/** An example runs under the settings that Help worked it in. */
export const loadKeys = (keys: readonly Key[]): void =>
  replaceWithUndo(
    'exampleLoaded',
    withoutUndo(pressAll(keys, DEFAULT_SETTINGS, showing(BLANK))),
  );

export const resetCalculator = (): void => show(showing(BLANK));
