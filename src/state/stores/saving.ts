import { create } from 'zustand';
import { mainLine } from '../calculator/readout';
import { Quantity } from '../math/quantity';
import { Form } from '../panels/form';
import { isEmpty, ownPart, Sheet } from '../panels/sheet';
import { Naming } from '../storage/database';
import { SavedContent } from '../storage/schemas';
import { pack } from '../storage/storedQuantity';
import { displayValue, useCalculator } from './calculator';
import { currentSettings, database } from './data';
import { notify } from './notices';

/** What is waiting for its name. */
export const usePendingSave = create<{ content: SavedContent | null }>(() => ({
  content: null,
}));

/** Refuses before the name is typed, not after. */
function startSave(content: SavedContent): void {
  if (database.isSavedFull()) {
    notify('savedFull');
  } else {
    usePendingSave.setState({ content });
  }
}

export const saveResult = (value: Quantity, displayText: string): void =>
  startSave({ kind: 'result', result: pack(value), displayText });

export function saveDisplay(): void {
  const value = displayValue();
  const text = mainLine(useCalculator.getState().draft, currentSettings());
  if (value && typeof text === 'string') {
    saveResult(value, text);
  } else {
    notify('nothingToSave');
  }
}

export function saveInputs(form: Form, sheet: Sheet): void {
  const values = ownPart(form, sheet);
  if (isEmpty(values)) {
    notify('nothingToSave');
  } else {
    startSave({ kind: 'inputSet', functionKey: form.id, values });
  }
}

export const finishSave = (content: SavedContent, naming: Naming): void =>
  notify(database.addSaved(content, naming) ? 'saved' : 'savedFull');

export const cancelSave = (): void =>
  usePendingSave.setState({ content: null });
