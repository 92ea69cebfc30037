/** A form on screen, as a pure reducer: the docked keypad, the focus and Solve. */
import { Refusal } from '../calculator/entry';
import { EntryKey, isUnitKey } from '../calculator/keys';
import { Quantity } from '../math/quantity';
import { Settings } from '../settings';
import type { FoldId } from '../strings/types';
import { Choices, Field, Form } from './form';
import { hasValue, Input } from './input';
import { choicesOf, flatten, inputsOf } from './layout';
import {
  EMPTY_SHEET,
  inputAt,
  MAX_READINGS,
  Place,
  READINGS,
  Sheet,
  typedFields,
  withInput,
} from './sheet';
import { plan } from './plan';
import { Failure, Solution, solve } from './solve';
import { recalledInput, typeInto } from './typing';

export type PadKey = EntryKey | 'back' | 'clear' | 'next' | 'recall';
export type PadRefusal = Refusal | 'tooManyReadings' | 'nothingToRecall';

export interface Editor {
  readonly sheet: Sheet;
  readonly focus: Place | null;
  /** The focused value is selected: a new number replaces it. */
  readonly selected: boolean;
  /** ± was pressed on the selected value, so a new number starts negative. */
  readonly signed: boolean;
  readonly openFolds: readonly FoldId[];
  /** The last Solve, with the sheet that it belongs to. */
  readonly solved: {
    readonly sheet: Sheet;
    readonly outcome: Solution | Failure;
  } | null;
}

export const BLANK_EDITOR: Editor = {
  sheet: EMPTY_SHEET,
  focus: null,
  selected: true,
  signed: false,
  openFolds: [],
  solved: null,
};

/** An outcome lasts only as long as its sheet, so a stale one can't be shown. */
const outcomeOf = ({ solved, sheet }: Editor): Solution | Failure | null =>
  solved?.sheet === sheet ? solved.outcome : null;

export function solutionOf(editor: Editor): Solution | null {
  const outcome = outcomeOf(editor);
  return outcome instanceof Failure ? null : outcome;
}

export function failureOf(editor: Editor): Failure | null {
  const outcome = outcomeOf(editor);
  return outcome instanceof Failure ? outcome : null;
}

function reachable(form: Form, { sheet, openFolds }: Editor): Field[] {
  const open = form.layout.filter(
    block => block.type !== 'fold' || openFolds.includes(block.id),
  );
  return inputsOf(open, choicesOf(form, sheet.choices));
}

/** A list is entered at its end. */
const placeOf = ({ id }: Field, { readings }: Sheet): Place =>
  id === READINGS ? { id, index: readings.length } : { id };

export interface Focus {
  readonly field: Field;
  readonly place: Place;
}

/** Where keys go. Null after a good Solve, when the keypad is put away. */
export function focusOf(form: Form, editor: Editor): Focus | null {
  const { focus, sheet } = editor;
  const fields = reachable(form, editor);
  const chosen = fields.find(({ id }) => id === focus?.id);
  if (chosen && focus) {
    const inList = (focus.index ?? Infinity) <= sheet.readings.length;
    return { field: chosen, place: inList ? focus : placeOf(chosen, sheet) };
  }
  const field = fields[0];
  return field && !solutionOf(editor)
    ? { field, place: placeOf(field, sheet) }
    : null;
}

export const focusOn = (editor: Editor, focus: Place): Editor => ({
  ...editor,
  focus,
  selected: true,
  signed: false,
});

/** Whether the typed measurements already give this one, as a duct's sides give its area. */
function isSettled(form: Form, sheet: Sheet, field: Field): boolean {
  const measured = typedFields(form, sheet)
    .filter(([typed]) => typed.measured)
    .map(([{ id }]) => id);
  const rules = form.rules({
    choices: choicesOf(form, sheet.choices),
    typed: new Set(measured),
    readings: [],
  });
  return plan(rules, measured).some(
    ({ gives }) => field.measured && gives === field.id,
  );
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

const foldsHolding = (form: Form, ids: readonly string[]): FoldId[] =>
  form.layout.flatMap(block =>
    block.type === 'fold' &&
    inputsOf(block.blocks).some(({ id }) => ids.includes(id))
      ? block.id
      : [],
  );

/** Opens the folds that hold any of the sheet's values. */
export const editorFor = (form: Form, sheet: Sheet): Editor => ({
  ...BLANK_EDITOR,
  sheet,
  openFolds: foldsHolding(form, Object.keys(sheet.typed)),
});

export function submit(form: Form, editor: Editor): Editor {
  const readings = editor.sheet.readings.filter(hasValue);
  const tidy = { ...editor.sheet, readings };
  const outcome = solve(form, tidy);
  if (outcome instanceof Failure) {
    const folds = foldsHolding(form, [outcome.place.id]);
    return {
      ...focusOn(editor, outcome.place),
      sheet: tidy,
      openFolds: [...editor.openFolds, ...folds],
      solved: { sheet: tidy, outcome },
    };
  }
  const { sheet } = outcome;
  return {
    ...editor,
    sheet,
    focus: null,
    selected: true,
    signed: false,
    solved: { sheet, outcome },
  };
}

/** Opening a fold while typing moves on to its first field. */
export function toggleFold(form: Form, editor: Editor, id: FoldId): Editor {
  const openFolds = editor.openFolds.filter(open => open !== id);
  if (openFolds.length < editor.openFolds.length) {
    return { ...editor, openFolds, selected: true };
  }
  const opened = { ...editor, openFolds: [...openFolds, id] };
  const [first] = inputsOf(
    form.layout.filter(block => block.type === 'fold' && block.id === id),
    choicesOf(form, editor.sheet.choices),
  );
  return first && focusOf(form, editor)
    ? focusOn(opened, { id: first.id })
    : opened;
}

/** Typing goes on at the first field after the choice. */
export function choose(form: Form, editor: Editor, made: Choices): Editor {
  const choices = { ...editor.sheet.choices, ...made };
  const sheet = { ...editor.sheet, choices };
  const blocks = flatten(form.layout);
  const at = blocks.findIndex(
    block => block.type === 'choice' && block.choice.id in made,
  );
  const [first] = inputsOf(blocks.slice(at), choicesOf(form, choices));
  const chosen = { ...editor, sheet };
  return first ? focusOn(chosen, placeOf(first, sheet)) : chosen;
}
