/** A form on screen, as plain state: its sheet, the focus, the folds and the last Solve. */
import { Undoable } from '../../entry/undo';
import { Settings } from '../../settings';
import { Field } from '../define/field';
import { Form } from '../define/form';
import { idsIn, variantOf } from '../define/layout';
import { EMPTY_SHEET, isFilled, Place, Sheet, Typed } from '../sheet';
import { Failure } from '../solve/failure';
import { outcomeOf, Solution } from '../solve/solve';

export interface Editor extends Undoable<Editor> {
  readonly sheet: Sheet;
  /** At the `end` no field is left to type. After a good Solve the keypad is put `away`. */
  readonly focus: Place | 'start' | 'end' | 'away';
  /** The focused value is selected: a new number replaces it. */
  readonly selected: boolean;
  /** ± was pressed on the selected value, so a new number starts negative. */
  readonly signed: boolean;
  readonly openFolds: readonly string[];
  /** The last Solve. It lasts only as long as its sheet, so a stale answer can't be shown. */
  readonly solve: {
    readonly sheet: Sheet;
    /** The sheet as it was before, and what the Solve took from it. */
    readonly before: Sheet;
    readonly replaced: readonly Typed[];
  } | null;
}

export const BLANK_EDITOR: Editor = {
  sheet: EMPTY_SHEET,
  focus: 'start',
  selected: true,
  signed: false,
  openFolds: [],
  solve: null,
  undo: [],
};

export const isSolved = ({ solve, sheet }: Editor): boolean =>
  solve?.sheet === sheet;

export const shownOutcome = (
  form: Form,
  editor: Editor,
  settings: Settings,
): Solution | Failure | null =>
  isSolved(editor) ? outcomeOf(form, editor.sheet, settings) : null;

/** The inputs that are in sight, in order. */
export function reachable(form: Form, { sheet, openFolds }: Editor): Field[] {
  const folded = idsIn(
    form.layout.filter(
      block => block.type === 'fold' && !openFolds.includes(block.id),
    ),
  );
  return variantOf(form, sheet.choices).inputs.filter(
    ({ id }) => !folded.includes(id),
  );
}

/** A list is entered at its first blank place. */
export function placeOf({ id, role }: Field, { items }: Sheet): Place {
  const blank = items.findIndex(held => !isFilled(held));
  return role === 'items'
    ? { id, index: blank < 0 ? items.length : blank }
    : { id };
}

export interface Focus {
  readonly field: Field;
  readonly place: Place;
}

/** Where keys go. The keypad is away only while an answer is showing. */
export function focusOf(
  form: Form,
  editor: Editor,
  settings: Settings,
): Focus | 'end' | 'away' {
  const { focus, sheet } = editor;
  const outcome =
    focus === 'away' ? shownOutcome(form, editor, settings) : null;
  if (outcome && !(outcome instanceof Failure)) {
    return 'away';
  }
  const fields = reachable(form, editor);
  const place = outcome?.place ?? focus;
  if (typeof place !== 'string') {
    const field = fields.find(({ id }) => id === place.id);
    return field ? { field, place } : 'end';
  }
  const [first] = fields;
  return first && place !== 'end'
    ? { field: first, place: placeOf(first, sheet) }
    : 'end';
}

/** Ends any typing, so that the next digit starts a new number. */
export const reselect = (editor: Editor): Editor => ({
  ...editor,
  selected: true,
  signed: false,
  undo: [],
});

export const focusOn = (editor: Editor, focus: Editor['focus']): Editor => ({
  ...reselect(editor),
  focus,
});

export const foldsHolding = (form: Form, ids: readonly string[]): string[] =>
  form.layout.flatMap(block =>
    block.type === 'fold' && idsIn(block.blocks).some(id => ids.includes(id))
      ? block.id
      : [],
  );

/** Focuses a field, and opens the fold that it is in. */
export function goTo(form: Form, editor: Editor, place: Place): Editor {
  const field = variantOf(form, editor.sheet.choices).fields.get(place.id);
  return {
    ...focusOn(
      editor,
      field && place.index === undefined ? placeOf(field, editor.sheet) : place,
    ),
    openFolds: [
      ...new Set([...editor.openFolds, ...foldsHolding(form, [place.id])]),
    ],
  };
}

export function submit(form: Form, editor: Editor, settings: Settings): Editor {
  const before = editor.sheet;
  const outcome = outcomeOf(form, before, settings);
  if (outcome instanceof Failure) {
    return goTo(
      form,
      { ...editor, solve: { sheet: before, before, replaced: [] } },
      outcome.place,
    );
  }
  const { sheet, replaced, wanted } = outcome;
  const solved =
    isSolved(editor) && sheet === before
      ? editor
      : { ...editor, sheet, solve: { sheet, before, replaced } };
  return wanted ? goTo(form, solved, { id: wanted }) : focusOn(solved, 'away');
}

/** Shows a whole sheet, solved if it solves. */
export function editorFor(
  form: Form,
  sheet: Sheet,
  settings: Settings,
): Editor {
  const editor = { ...BLANK_EDITOR, sheet };
  return outcomeOf(form, sheet, settings) instanceof Failure
    ? editor
    : submit(form, editor, settings);
}

/** Brings back what the last Solve replaced, with the keypad on the first of it. */
export function undoReplaced(form: Form, editor: Editor): Editor {
  const id = editor.solve?.replaced[0]?.id;
  return id
    ? goTo(form, { ...editor, sheet: editor.solve.before, solve: null }, { id })
    : editor;
}

/** Opening a fold while typing moves on to its first field. */
export function toggleFold(form: Form, editor: Editor, id: string): Editor {
  const openFolds = editor.openFolds.filter(open => open !== id);
  if (openFolds.length < editor.openFolds.length) {
    return { ...reselect(editor), openFolds };
  }
  const opened = { ...editor, openFolds: [...openFolds, id] };
  const first = reachable(form, opened).find(field =>
    foldsHolding(form, [field.id]).includes(id),
  );
  const isTyping = editor.focus !== 'away' || !isSolved(editor);
  return first && isTyping ? focusOn(opened, { id: first.id }) : opened;
}
