import { create } from 'zustand';
import { receive } from '../calculator/editing';
import { expressionText } from '../calculator/expressionText';
import { Key } from '../calculator/keys';
import { Calculator, NEW_CALCULATOR, press } from '../calculator/reducer';
import { shownValue } from '../calculator/shownValue';
import { formatQuantity } from '../format/quantity';
import { Quantity } from '../math/quantity';
import { pack, unpack } from '../storage/storedQuantity';
import { currentSettings, database } from './data';
import { notify } from './notices';

export const useCalculator = create<Calculator>(() => NEW_CALCULATOR);

database.memory.subscribe(stored =>
  useCalculator.setState({ memory: stored && unpack(stored) }),
);

export const displayValue = (): Quantity | null =>
  shownValue(useCalculator.getState().draft);

/** Gives the key that Help was asked about, if it was. */
export function pressKey(key: Key): Key | null {
  const settings = currentSettings();
  const next = press(useCalculator.getState(), key, settings);
  useCalculator.setState(next, true);
  const { effect, draft, memory } = next;
  const answer = effect?.type === 'worked' && shownValue(draft);
  if (answer) {
    database.addHistory({
      expression: expressionText(draft.worked ?? [], settings),
      displayText: formatQuantity(answer, settings),
      result: pack(answer),
      solve: null,
    });
  } else if (effect?.type === 'stored' && memory) {
    database.setMemory(pack(memory));
    notify('stored');
  } else if (effect?.type === 'refused') {
    notify(effect.refusal);
  }
  return effect?.type === 'help' ? effect.key : null;
}

export const sendToCalculator = (value: Quantity): void =>
  useCalculator.setState(({ draft }) => ({
    draft: receive(draft, value),
    shifted: false,
    awaiting: null,
  }));

export const resetCalculator = (): void =>
  useCalculator.setState(({ memory }) => ({ ...NEW_CALCULATOR, memory }));
