/** What each key of the docked keypad does to the editor. */
import { Refusal } from '../../entry/entry';
import { EntryKey, isUnitKey } from '../../entry/entryKeys';
import { afterKey, takeBack } from '../../entry/undo';
import { Quantity } from '../../math/quantity';
import { Settings } from '../../settings';
import { Form } from '../define/form';
import { hasValue, Input } from '../input';
import { inputAt, MOST_ROWS, withInput } from '../sheet';
import { Editor, Focus, focusOf, focusOn } from './editor';
import { next } from './next';
import { recalledInput, typeInto, Typing, typingAt } from './typing';

export type PadKey = EntryKey | 'back' | 'clear' | 'next' | 'recall';

export type PadRefusal = Refusal | 'tableFull' | 'nothingToRecall' | 'noField';

/** What a key needs of the world outside the form. */
export interface Surroundings {
  readonly settings: Settings;
  /** The calculator's, for Recall. */
  readonly display: Quantity | null;
  /** In ISO 8601. */
  readonly now: string;
}

function put(
  editor: Editor,
  { field, place }: Focus,
  input: Input | null,
  now: string,
): Editor {
  const typed = input && 'keys' in input && input.keys === '' ? null : input;
  const sheet = withInput(editor.sheet, place, typed);
  return {
    ...editor,
    sheet: field.measured && typed ? { ...sheet, measuredAt: now } : sheet,
    focus: place,
    selected: typed === null || 'recalled' in typed,
    signed: false,
  };
}

function type(
  editor: Editor,
  focus: Focus,
  key: EntryKey | 'back',
  typing: Typing,
  now: string,
): Editor | Refusal {
  const current = inputAt(editor.sheet, focus.place);
  const selected = editor.selected && current !== null && hasValue(current);
  const replaces =
    selected && key !== 'back' && key !== 'neg' && !isUnitKey(key);
  const start = replaces
    ? editor.signed
      ? (typeInto(null, 'neg', typing) as Input)
      : null
    : current;
  const input = typeInto(start, key, typing);
  if (typeof input === 'string') {
    return input;
  }
  if (input === current) {
    return editor;
  }
  const typed = put(editor, focus, input, now);
  return selected && key === 'neg'
    ? { ...typed, selected, signed: !editor.signed }
    : typed;
}

function enter(
  editor: Editor,
  focus: Focus,
  key: EntryKey | 'recall',
  typing: Typing,
  { display, now }: Surroundings,
): Editor | PadRefusal {
  if (focus.place.row === MOST_ROWS) {
    return 'tableFull';
  }
  if (key !== 'recall') {
    return type(editor, focus, key, typing, now);
  }
  return display
    ? put(editor, focus, recalledInput(display, typing), now)
    : 'nothingToRecall';
}

/** A key that is refused still counts as pressed, for Backspace. */
export function pressPad(
  form: Form,
  editor: Editor,
  key: PadKey,
  around: Surroundings,
): { editor: Editor; refusal?: PadRefusal } {
  const { settings, now } = around;
  const orRefusal = (
    outcome: Editor | PadRefusal,
  ): ReturnType<typeof pressPad> =>
    typeof outcome === 'string'
      ? { editor, refusal: outcome }
      : { editor: outcome };
  const focus = focusOf(form, editor, settings);
  if (typeof focus === 'string') {
    return orRefusal(focus === 'away' || key === 'next' ? editor : 'noField');
  }
  const { place } = focus;
  const isBlank = inputAt(editor.sheet, place) === null;
  const typing = typingAt(form, editor.sheet, place, settings);
  switch (key) {
    case 'next':
      return orRefusal(next(form, editor, focus, settings));
    case 'clear':
      return orRefusal(
        focusOn(isBlank ? editor : put(editor, focus, null, now), place),
      );
    case 'back':
      return orRefusal(
        takeBack(editor) ??
          (isBlank ? editor : type(editor, focus, key, typing, now)),
      );
    default: {
      const pressed = orRefusal(enter(editor, focus, key, typing, around));
      return {
        ...pressed,
        editor: afterKey(editor, { ...pressed.editor, focus: place }),
      };
    }
  }
}
