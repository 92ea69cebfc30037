/** Fills a form from written keys, as a user would: for Help's examples, the cases and benchmarks. */
import { shownValue } from '../../calculator/draft';
import { parseKeys } from '../../calculator/keys';
import { pressAll } from '../../calculator/reducer';
import { isEntryKey } from '../../entry/entryKeys';
import { Settings } from '../../settings';
import { takesTyping } from '../define/field';
import { Form, Script } from '../define/form';
import { choicesIn } from '../define/layout';
import { Measure } from '../define/measure';
import { Input } from '../input';
import { EMPTY_SHEET, Sheet, withInput } from '../sheet';
import { recalledInput, typeInto } from './typing';

/** Keys that the panel's keypad lacks are worked on the calculator, and recalled. */
function inputFrom(
  text: string,
  measure: Measure,
  settings: Settings,
): Input | null {
  const keys = parseKeys(text);
  if (keys.every(key => key === 'back' || isEntryKey(key))) {
    return keys.reduce<Input | null>((input, key) => {
      const next = typeInto(input, key, measure, settings);
      return typeof next === 'string' ? input : next;
    }, null);
  }
  const value = shownValue(pressAll([...keys, '='], settings).calculation);
  return value && recalledInput(value, measure, settings);
}

export const fill = (
  form: Form,
  script: Script,
  settings: Settings,
  start: Sheet = EMPTY_SHEET,
): Sheet =>
  Object.entries(script).reduce<Sheet>((sheet, [id, given = '']) => {
    const option = choicesIn(form.layout)
      .find(choice => choice.id === id)
      ?.options.find(name => name === given);
    if (option) {
      return { ...sheet, choices: { ...sheet.choices, [id]: option } };
    }
    const field = form.fields.find(
      other => other.id === id && takesTyping(other),
    );
    if (!field || (field.role === 'items') === (typeof given === 'string')) {
      throw new Error(`${form.id} does not take ${id}: ${given}`);
    }
    if (typeof given === 'string') {
      return withInput(
        sheet,
        { id },
        inputFrom(given, field.measure, settings),
      );
    }
    if (form.listing && given.length > form.listing.most) {
      throw new Error(`${id} holds ${form.listing.most}`);
    }
    const items = given.map(keys => {
      const input = inputFrom(keys, field.measure, settings);
      return input && { input, age: 'new' as const };
    });
    return { ...sheet, items };
  }, start);
