/** What each key of the docked keypad does to the editor. */
import { Refusal } from '../calculator/entry';
import { EntryKey, isUnitKey } from '../calculator/keys';
import { Quantity } from '../math/quantity';
import { Settings } from '../settings';
import { Editor, Focus, focusOf, focusOn, placeOf, reachable } from './editor';
import { Field, Form } from './form';
import { hasValue, Input } from './input';
import { choicesOf } from './layout';
import { plan } from './plan';
import {
  inputAt,
  MAX_READINGS,
  Place,
  READINGS,
  Sheet,
  typedFields,
  withInput,
} from './sheet';
import { recalledInput, typeInto } from './typing';

export type PadKey = EntryKey | 'back' | 'clear' | 'next' | 'recall';
type PadRefusal = Refusal | 'tooManyReadings' | 'nothingToRecall';

/** Whether the typed measurements already give this one, as a duct's sides give its area. */
function isSettled(form: Form, sheet: Sheet, field: Field): boolean {
  if (!field.measured) {
    return false;
  }
  const measured = typedFields(form, sheet)
    .filter(([typed]) => typed.measured)
    .map(([{ id }]) => id);
  const rules = form.rules({
    choices: choicesOf(form, sheet.choices),
    typed: new Set(measured),
    readings: [],
  });
  return plan(rules, measured).some(({ gives }) => gives === field.id);
}

/** Never lands where a slip of the thumb would overwrite a reading or displace a duct size. */
function next(form: Form, editor: Editor, { field }: Focus): Editor {
  const { sheet } = editor;
  const fields = reachable(form, editor);
  const after = fields.indexOf(field) + 1;
  const following =
    field.id === READINGS
      ? field
      : [...fields.slice(after), ...fields].find(
          other => !isSettled(form, sheet, other),
        );
  return focusOn(editor, placeOf(following ?? field, sheet));
}

function put(
  editor: Editor,
  place: Place,
  input: Input | PadRefusal,
): Editor | PadRefusal {
  if (typeof input === 'string') {
    return input;
  }
  if (place.index === MAX_READINGS) {
    return 'tooManyReadings';
  }
  const sheet = withInput(editor.sheet, place, input);
  return {
    ...editor,
    sheet,
    focus: place,
    selected: 'recalled' in input,
    signed: false,
  };
}

function clear(editor: Editor, { field, place }: Focus): Editor {
  const sheet = withInput(editor.sheet, place, null);
  return focusOn({ ...editor, sheet }, placeOf(field, sheet));
}

function type(
  editor: Editor,
  { field: { measure }, place }: Focus,
  key: EntryKey | 'back',
  settings: Settings,
): Editor | PadRefusal {
  const current = inputAt(editor.sheet, place);
  const selected = editor.selected && current !== null && hasValue(current);
  if (selected && key !== 'back' && key !== 'neg' && !isUnitKey(key)) {
    const sign = editor.signed
      ? typeInto(null, 'neg', measure, settings)
      : null;
    return typeof sign === 'string'
      ? sign
      : put(editor, place, typeInto(sign, key, measure, settings));
  }
  const typed = put(editor, place, typeInto(current, key, measure, settings));
  return selected && key === 'neg' && typeof typed !== 'string'
    ? { ...typed, selected, signed: !editor.signed }
    : typed;
}

export function pressPad(
  form: Form,
  editor: Editor,
  key: PadKey,
  settings: Settings,
  display: Quantity | null,
): Editor | PadRefusal {
  const focus = focusOf(form, editor);
  if (focus === null) {
    return editor;
  }
  const { place, field } = focus;
  const current = inputAt(editor.sheet, place);
  switch (key) {
    case 'next':
      return next(form, editor, focus);
    case 'clear':
      return current ? clear(editor, focus) : editor;
    case 'recall':
      return display
        ? put(editor, place, recalledInput(display, field.measure, settings))
        : 'nothingToRecall';
    default:
      return key === 'back' && current === null
        ? editor
        : type(editor, focus, key, settings);
  }
}
