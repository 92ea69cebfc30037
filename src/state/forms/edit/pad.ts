/** What each key of the docked keypad does to the editor. */
import { Refusal } from '../../entry/entry';
import { EntryKey, isUnitKey } from '../../entry/entryKeys';
import { Quantity } from '../../math/quantity';
import { Settings } from '../../settings';
import { Form } from '../define/form';
import { hasValue, Input } from '../input';
import { inputAt, Place, withInput } from '../sheet';
import { Editor, Focus, focusOf, focusOn } from './editor';
import { next } from './next';
import { recalledInput, typeInto } from './typing';

export type PadKey = EntryKey | 'back' | 'clear' | 'next' | 'recall';

type PadRefusal = Refusal | 'listFull' | 'nothingToRecall' | 'noField';

const put = (
  editor: Editor,
  place: Place,
  input: Input | Refusal,
): Editor | Refusal =>
  typeof input === 'string'
    ? input
    : {
        ...editor,
        sheet: withInput(editor.sheet, place, input),
        focus: place,
        selected: 'recalled' in input,
        signed: false,
      };

function type(
  editor: Editor,
  { field: { measure }, place }: Focus,
  key: EntryKey | 'back',
  settings: Settings,
): Editor | Refusal {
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
  const focus = focusOf(form, editor, settings);
  if (typeof focus === 'string') {
    return focus === 'away' || key === 'next' ? editor : 'noField';
  }
  const { place, field } = focus;
  const current = inputAt(editor.sheet, place);
  if (key === 'next') {
    return next(form, editor, focus, settings);
  }
  if (current === null && (key === 'clear' || key === 'back')) {
    return editor;
  }
  if (key === 'clear') {
    return focusOn(
      { ...editor, sheet: withInput(editor.sheet, place, null) },
      place,
    );
  }
  if (form.listing && place.index === form.listing.most) {
    return 'listFull';
  }
  if (key === 'recall') {
    return display
      ? put(editor, place, recalledInput(display, field.measure, settings))
      : 'nothingToRecall';
  }
  return type(editor, focus, key, settings);
}
