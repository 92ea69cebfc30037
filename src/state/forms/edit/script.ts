/** Fills a form from written keys, as a user would: for Help's examples, the cases and benchmarks. */
import { shownValue } from '../../calculator/draft';
import { parseKeys } from '../../calculator/keys';
import { pressAll } from '../../calculator/reducer';
import { isEntryKey } from '../../entry/entryKeys';
import { Settings } from '../../settings';
import { Form, Script } from '../define/form';
import { choicesIn, variantOf } from '../define/layout';
import { Input } from '../input';
import {
  EMPTY_SHEET,
  MOST_ROWS,
  Place,
  Sheet,
  withInput,
  without,
  withText,
} from '../sheet';
import { recalledInput, typeInto, Typing, typingAt } from './typing';

/** Keys that the panel's keypad lacks are worked on the calculator, and recalled. */
function inputFrom(text: string, typing: Typing): Input | null {
  const keys = parseKeys(text);
  if (!keys.every(key => key === 'back' || isEntryKey(key))) {
    const value = shownValue(
      pressAll([...keys, '='], typing.settings).calculation,
    );
    return value && recalledInput(value, typing);
  }
  const afterEach = keys.reduce<(Input | null)[]>((inputs, key) => {
    const input = inputs[inputs.length - 1] ?? null;
    const next = key === 'back' ? null : typeInto(input, key, typing);
    return next === null
      ? inputs.slice(0, -1)
      : [...inputs, typeof next === 'string' ? input : next];
  }, []);
  return afterEach.pop() ?? null;
}

/** Choices are made first. A column replaces the whole of the one that is there. */
export function fill(
  form: Form,
  script: Script,
  settings: Settings,
  start: Sheet = EMPTY_SHEET,
): Sheet {
  const isChoice = ([id, given]: [string, unknown]): boolean =>
    choicesIn(form.layout).some(
      choice => choice.id === id && choice.options.some(name => name === given),
    );
  const entries = Object.entries(script);
  const choices = {
    ...start.choices,
    ...(Object.fromEntries(entries.filter(isChoice)) as Sheet['choices']),
  };
  const { fields } = variantOf(form, choices);
  const type = (sheet: Sheet, place: Place, keys: string): Sheet =>
    withInput(
      sheet,
      place,
      inputFrom(keys, typingAt(form, sheet, place, settings)),
    );

  return entries
    .filter(entry => !isChoice(entry))
    .reduce<Sheet>(
      (sheet, [id, given = '']) => {
        const field = form.fields.find(
          other => other.id === id && /input|text/.test(other.role),
        );
        if (!field || Boolean(field.table) === (typeof given === 'string')) {
          throw new Error(`${form.id} does not take ${id}: ${given}`);
        }
        if (given.length > MOST_ROWS && field.table) {
          throw new Error(`${id} holds ${MOST_ROWS}`);
        }
        if (!fields.has(id)) {
          return sheet;
        }
        return typeof given === 'string'
          ? type(sheet, { id }, given)
          : given.reduce(
              (next, keys, row) =>
                field.role === 'text'
                  ? withText(next, id, row, keys)
                  : type(next, { id, row }, keys),
              without(sheet, [id]),
            );
      },
      { ...start, choices },
    );
}
