/** A form on screen, as plain state: its sheet, the focus, the folds and the last Solve. */
import { Undoable, withoutUndo } from '../../entry/undo';
import { remembered } from '../../remembered';
import { Settings } from '../../settings';
import { Field } from '../define/field';
import { Form } from '../define/form';
import { fieldIn, foldsIn, idsIn, variantOf } from '../define/layout';
import { cellsOf, EMPTY_SHEET, isFilled, Place, Sheet } from '../sheet';
import { Failure } from '../solve/failure';
import { outcomeOf, Solution } from '../solve/solve';

export interface Editor extends Undoable<Editor> {
  readonly sheet: Sheet;
  /** At the `end` no field is left to type. After a Solve it is `away`, unless that asks for something. */
  readonly focus: Place | 'start' | 'end' | 'away';
  /** The focused value is selected: a new number replaces it. */
  readonly selected: boolean;
  /** ± was pressed on the selected value, so a new number starts negative. */
  readonly signed: boolean;
  readonly openFolds: readonly string[];
  /** The sheet that Solve was pressed on, and the one it left. It lasts only as long as that, so a stale answer can't be shown. */
  readonly solve: { readonly submitted: Sheet; readonly left: Sheet } | null;
  /** The last whole problem, which new values are typed over. */
  readonly lastProblem: Sheet | null;
  /** What is being typed is known to belong to the same job. */
  readonly isSameJob: boolean;
}

export const BLANK_EDITOR: Editor = {
  sheet: EMPTY_SHEET,
  focus: 'start',
  selected: true,
  signed: false,
  openFolds: [],
  solve: null,
  lastProblem: null,
  isSameJob: false,
  undo: [],
};

export const isSolved = ({ solve, sheet }: Editor): boolean =>
  solve?.left === sheet;

export const shownOutcome = (
  form: Form,
  editor: Editor,
  settings: Settings,
): Solution | Failure | null =>
  editor.solve && isSolved(editor)
    ? outcomeOf(form, editor.solve.submitted, settings)
    : null;

/** The folds around a field, outermost first. */
export const foldsHolding = (form: Form, id: string): string[] =>
  foldsIn(form.layout).flatMap(fold =>
    idsIn(fold.blocks).includes(id) ? fold.id : [],
  );

/** An optional column is folded away under its own name until it is opened or has a value. */
export const isShown = ({ sheet, openFolds }: Editor, field: Field): boolean =>
  !(field.table && field.optional) ||
  openFolds.includes(field.id) ||
  cellsOf(sheet, field.id).length > 0;

const foldedAway = remembered(
  (openFolds: readonly string[], form: Form): string[] =>
    idsIn(foldsIn(form.layout).filter(({ id }) => !openFolds.includes(id))),
);

const isInSight = (form: Form, editor: Editor, field: Field): boolean =>
  !foldedAway(editor.openFolds, form).includes(field.id) &&
  isShown(editor, field);

/** The inputs that are in sight, in order. */
export const reachable = (form: Form, editor: Editor): Field[] =>
  variantOf(form, editor.sheet.choices).inputs.filter(field =>
    isInSight(form, editor, field),
  );

/** A column is entered at its first blank cell. */
export function placeOf({ id, table }: Field, sheet: Sheet): Place {
  const cells = cellsOf(sheet, id);
  const blank = cells.findIndex(cell => !isFilled(cell));
  return table ? { id, row: blank < 0 ? cells.length : blank } : { id };
}

export interface Focus {
  readonly field: Field;
  readonly place: Place;
}

/** Where keys go. The keypad is away only while a whole answer is showing. */
export function focusOf(
  form: Form,
  editor: Editor,
  settings: Settings,
): Focus | 'end' | 'away' {
  const { focus, sheet } = editor;
  const variant = variantOf(form, sheet.choices);
  const outcome =
    focus === 'away' ? shownOutcome(form, editor, settings) : null;
  const place =
    outcome instanceof Failure
      ? outcome.place
      : outcome?.wanted
        ? placeOf(fieldIn(variant, outcome.wanted), sheet)
        : focus;
  if (outcome && place === 'away') {
    return place;
  }
  if (typeof place !== 'string') {
    const field = variant.fields.get(place.id);
    return field &&
      (field.offLayout ||
        (variant.inputs.includes(field) && isInSight(form, editor, field)))
      ? { field, place }
      : 'end';
  }
  const [first] = reachable(form, editor);
  return first && place === 'start'
    ? { field: first, place: placeOf(first, sheet) }
    : 'end';
}

/** Ends any typing, so that the next digit starts a new number. */
export const reselect = (editor: Editor): Editor => ({
  ...withoutUndo(editor),
  selected: true,
  signed: false,
});

export const focusOn = (editor: Editor, focus: Editor['focus']): Editor => ({
  ...reselect(editor),
  focus,
});

/** Focuses a field, and opens the folds that it is in. */
export function goTo(form: Form, editor: Editor, place: Place): Editor {
  const field = variantOf(form, editor.sheet.choices).fields.get(place.id);
  return {
    ...focusOn(
      editor,
      field && place.row === undefined ? placeOf(field, editor.sheet) : place,
    ),
    openFolds: [
      ...new Set([...editor.openFolds, ...foldsHolding(form, place.id)]),
    ],
  };
}

/** Opening a fold while typing moves on to its first field. */
export function toggleFold(form: Form, editor: Editor, id: string): Editor {
  const openFolds = editor.openFolds.filter(open => open !== id);
  if (openFolds.length < editor.openFolds.length) {
    return { ...reselect(editor), openFolds };
  }
  const opened = { ...reselect(editor), openFolds: [...openFolds, id] };
  const first = reachable(form, opened).find(
    field => field.id === id || foldsHolding(form, field.id).includes(id),
  );
  const isTyping = editor.focus !== 'away' || !isSolved(editor);
  return first && isTyping
    ? focusOn(opened, placeOf(first, editor.sheet))
    : opened;
}
