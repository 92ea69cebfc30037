/** Fills a form from written keys, as a user would: for Help's examples, the cases and benchmarks. */
import { isEntryKey, isKey, Key, splitKeys } from '../calculator/keys';
import { Calculator, NEW_CALCULATOR, press } from '../calculator/reducer';
import { shownValue } from '../calculator/shownValue';
import { Settings } from '../settings';
import { Field, Form } from './form';
import { Input } from './input';
import { choiceList, inputsOf } from './layout';
import { EMPTY_SHEET, MAX_READINGS, Sheet, withInput } from './sheet';
import { recalledInput, typeInto } from './typing';

/** By field or choice, in the order typed: keys, a choice's name, or a list of keys. */
export type Script = Readonly<Record<string, string | readonly string[]>>;

export function parseKeys(text: string): Key[] {
  return splitKeys(text).map(name => {
    if (!isKey(name)) {
      throw new Error(`There is no key named "${name}"`);
    }
    return name;
  });
}

export const pressAll = (
  keys: readonly Key[],
  settings: Settings,
  from: Calculator = NEW_CALCULATOR,
): Calculator => keys.reduce((state, key) => press(state, key, settings), from);

/** Keys that the panel's keypad lacks are worked on the calculator, and recalled. */
function inputFrom(
  text: string,
  field: Field,
  settings: Settings,
): Input | null {
  const keys = parseKeys(text);
  if (keys.every(key => key === 'back' || isEntryKey(key))) {
    return keys.reduce<Input | null>((input, key) => {
      const next = typeInto(input, key, field.measure, settings);
      return typeof next === 'string' ? input : next;
    }, null);
  }
  const value = shownValue(pressAll([...keys, '='], settings).draft);
  return value && recalledInput(value, field.measure, settings);
}

export function fill(form: Form, script: Script, settings: Settings): Sheet {
  return Object.entries(script).reduce<Sheet>((sheet, [id, given]) => {
    const option = choiceList(form)
      .find(choice => choice.id === id)
      ?.options.find(name => name === given);
    if (option) {
      return { ...sheet, choices: { ...sheet.choices, [id]: option } };
    }
    const field = inputsOf(form.layout).find(input => input.id === id);
    if (!field) {
      throw new Error(`${form.id} does not take ${id}: ${given}`);
    }
    if (typeof given === 'string') {
      return withInput(sheet, { id }, inputFrom(given, field, settings));
    }
    if (given.length > MAX_READINGS) {
      throw new Error(`A traverse holds ${MAX_READINGS} readings`);
    }
    const readings = given.flatMap(
      keys => inputFrom(keys, field, settings) ?? [],
    );
    return { ...sheet, readings };
  }, EMPTY_SHEET);
}
