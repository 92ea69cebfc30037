/** A form on screen, as plain state: its sheet, the focus, the folds and the last Solve. */
import type { FoldId } from '../strings/types';
import { Choices, Field, Form } from './form';
import { hasValue } from './input';
import { choicesOf, flatten, inputsOf } from './layout';
import { EMPTY_SHEET, Place, READINGS, Sheet } from './sheet';
import { Failure, Solution, solve } from './solve';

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

export function reachable(form: Form, { sheet, openFolds }: Editor): Field[] {
  const open = form.layout.filter(
    block => block.type !== 'fold' || openFolds.includes(block.id),
  );
  return inputsOf(open, choicesOf(form, sheet.choices));
}

/** A list is entered at its end. */
export const placeOf = ({ id }: Field, { readings }: Sheet): Place =>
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

/** Ends any typing, so that the next digit starts a new number. */
export const reselect = (editor: Editor): Editor => ({
  ...editor,
  selected: true,
  signed: false,
});

export const focusOn = (editor: Editor, focus: Place): Editor => ({
  ...reselect(editor),
  focus,
});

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
    ...reselect(editor),
    sheet,
    focus: null,
    solved: { sheet, outcome },
  };
}

/** Opening a fold while typing moves on to its first field. */
export function toggleFold(form: Form, editor: Editor, id: FoldId): Editor {
  const openFolds = editor.openFolds.filter(open => open !== id);
  if (openFolds.length < editor.openFolds.length) {
    return { ...reselect(editor), openFolds };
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
