import { create } from 'zustand';
import { BLANK, Calculation, chainOf, replay } from '../calculator/calculation';
import { committed, shownValue } from '../calculator/draft';
import { last } from '../calculator/expression';
import { Key } from '../calculator/keys';
import { workedText } from '../calculator/readout';
import {
  Calculator,
  make,
  NEW_CALCULATOR,
  press,
  pressAll,
} from '../calculator/reducer';
import { holdsSeveralValues } from '../calculator/tape';
import { formatQuantity } from '../format/quantity';
import { Quantity } from '../math/quantity';
import { ONLY } from '../storage/database';
import { pack, unpack } from '../storage/storedQuantity';
import { packCalculation, unpackCalculation } from '../storage/work';
import type { Notice } from '../strings/types';
import { currentSettings, database, whenWorkIsRead } from './data';
import { notify, withdrawUndo } from './notices';

const WORK_ID = 'calculator';

export const useCalculator = create<Calculator>(() => NEW_CALCULATOR);

database.memory.store.subscribe(({ values }, before) => {
  const stored = values.get(ONLY);
  if (stored !== before.values.get(ONLY)) {
    useCalculator.setState({ memory: stored ? unpack(stored) : null });
  }
});

whenWorkIsRead(work => {
  const left = work.get(WORK_ID);
  if (
    left?.kind === 'calculation' &&
    useCalculator.getState().calculation === BLANK
  ) {
    useCalculator.setState({ calculation: unpackCalculation(left) });
  }
});

database.whenWorkIsDisplaced(work => {
  const left = work.kind === 'calculation' && unpackCalculation(work);
  if (left && holdsSeveralValues(left)) {
    record(replay([{ move: '=', settings: left.settings }], left));
    notify('keptInHistory');
  }
});

function show(next: Calculator): void {
  const { calculation } = next;
  if (calculation !== useCalculator.getState().calculation) {
    withdrawUndo();
    database.keepWork(WORK_ID, () => packCalculation(calculation));
  }
  useCalculator.setState(next, true);
}

export const showCalculation = (
  calculation: Calculation,
  earlier = useCalculator.getState().earlier,
): void =>
  show({
    ...NEW_CALCULATOR,
    memory: useCalculator.getState().memory,
    calculation,
    earlier,
  });

export function replaceWithUndo(
  notice: Notice,
  next: Calculation,
  kept?: readonly Calculation[],
): void {
  const { calculation, earlier } = useCalculator.getState();
  showCalculation(next, kept);
  notify(notice, () => showCalculation(calculation, earlier));
}

export const displayValue = (): Quantity | null =>
  shownValue(useCalculator.getState().calculation);

const isTrig = (move: unknown): boolean =>
  typeof move === 'string' && /^a?(sin|cos|tan)$/.test(move);

/** Puts a finished value in History, if anything was worked. */
export function record(calculation: Calculation): void {
  const settings = currentSettings();
  const value = calculation.phase === 'finished' && shownValue(calculation);
  const expression = value && workedText(calculation, settings);
  if (value && expression) {
    const radians = chainOf(calculation).some(
      stroke => isTrig(stroke.move) && stroke.settings.angleMode === 'rad',
    );
    database.addHistory({
      kind: 'calculation',
      expression,
      radians,
      text: formatQuantity(value, settings),
      result: pack(value),
    });
  }
}

/** Gives the key that Help was asked about, if it was. */
export function pressKey(key: Key): Key | null {
  const state = useCalculator.getState();
  const next = press(state, key, currentSettings());
  const { effect, calculation, memory } = next;
  if (
    key === 'clear' &&
    calculation === BLANK &&
    holdsSeveralValues(state.calculation)
  ) {
    replaceWithUndo('cleared', BLANK, []);
    return null;
  }
  show(next);
  if (effect?.type === 'worked') {
    record(calculation);
  } else if (effect?.type === 'stored') {
    notify(memory ? 'stored' : 'memoryCleared');
    database.setMemory(memory && pack(memory));
  } else if (effect?.type === 'refused') {
    notify(effect.refusal);
  }
  return effect?.type === 'help' ? effect.key : null;
}

export function sendToCalculator(value: Quantity): void {
  const state = useCalculator.getState();
  const next = make(state, { type: 'send', value }, currentSettings());
  const { calculation } = state;
  const takesPlaceOfTerm =
    holdsSeveralValues(calculation) &&
    calculation.phase === 'editing' &&
    last(committed(calculation).tokens)?.type === 'operand';
  if (next.effect?.type === 'refused') {
    notify(next.effect.refusal);
  } else if (takesPlaceOfTerm) {
    replaceWithUndo('valueReplaced', next.calculation);
  } else {
    show(next);
  }
}

/** The memory stays as it is, whatever the example does with it. */
export const loadKeys = (keys: readonly Key[]): void =>
  replaceWithUndo(
    'exampleLoaded',
    pressAll(keys, currentSettings()).calculation,
    [],
  );

export const resetCalculator = (): void => showCalculation(BLANK, []);
