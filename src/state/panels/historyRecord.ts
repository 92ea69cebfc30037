/** A Solve as a History row. Its texts go by field id, so that it reads in any language. */
import { Settings } from '../settings';
import { HistoryEntry } from '../storage/schemas';
import { pack } from '../storage/storedQuantity';
import { formTitle } from '../strings/describe';
import type { Strings } from '../strings/types';
import { FORMS } from './catalogue';
import { Form } from './form';
import { present } from './present';
import { ownPart } from './sheet';
import { Solution } from './solve';
import { labelled, Texts, typedTexts } from './summary';

const packTexts = (texts: Texts): string =>
  texts.map(text => text.join('=')).join('; ');

const unpackTexts = (packed: string): Texts =>
  packed.split('; ').map(pair => {
    const [id = '', text = ''] = pair.split('=');
    return [id, text];
  });

/** Null if the Solve gave notes and no result. */
export function historyEntryOf(
  form: Form,
  solution: Solution,
  settings: Settings,
): Omit<HistoryEntry, 'id' | 'createdAt'> | null {
  const results = [...present(form, solution, settings).results.values()];
  const values = ownPart(form, solution.sheet);
  return results[0]
    ? {
        expression: packTexts(typedTexts(form, values, settings)),
        displayText: packTexts(
          results.map(({ field, text }) => [field.id, text]),
        ),
        result: pack(results[0].quantity),
        solve: { functionKey: form.id, values, notes: [...solution.notes] },
      }
    : null;
}

export function solveRecord(
  { expression, displayText }: HistoryEntry,
  { functionKey, notes }: NonNullable<HistoryEntry['solve']>,
  strings: Strings,
): { title: string; typed: Texts; results: Texts; warnings: string[] } {
  const form = FORMS[functionKey];
  const typed = unpackTexts(expression);
  const results = unpackTexts(displayText);
  const texts = new Map([...typed, ...results]);
  return {
    title: formTitle(functionKey, strings),
    typed: labelled(form, typed, strings),
    results: labelled(form, results, strings),
    warnings: notes.map(note => strings.notes[note](id => texts.get(id))[0]),
  };
}
