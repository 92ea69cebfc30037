/** What Solve does to a form, once nothing is left to ask. */
import { Settings } from '../../settings';
import { Form } from '../define/form';
import { choicesIn, variantOf } from '../define/layout';
import {
  allKept,
  filledColumns,
  filledFields,
  isEmpty,
  isOverridden,
  mapValues,
  Sheet,
  withoutChoices,
} from '../sheet';
import { Failure } from '../solve/failure';
import { frameOf, goalsReached } from '../solve/reach';
import { outcomeOf } from '../solve/solve';
import { BLANK_EDITOR, Editor, focusOn, goTo, isSolved } from './editor';

/** The form's goals that the sheet has enough values for. */
export function goalsIn(
  form: Form,
  sheet: Sheet,
  settings: Settings,
): (readonly string[])[] {
  const frame = frameOf(form, sheet, settings);
  return goalsReached(frame, [
    ...filledFields(frame.variant, sheet),
    ...filledColumns(frame.variant, sheet),
  ]);
}

/** A choice that a typed value has replaced is forgotten, and a default that only one system of units has is fixed in the job. */
function settled(form: Form, typed: Sheet, { airUnits }: Settings): Sheet {
  const sheet = withoutChoices(
    typed,
    choicesIn(form.layout).flatMap(choice =>
      isOverridden(choice, typed) ? choice.id : [],
    ),
  );
  const dependsOnUnits = [
    ...variantOf(form, sheet.choices).fields.values(),
  ].some(({ fallback }) => fallback && !fallback('ip') !== !fallback('si'));
  return dependsOnUnits && !sheet.defaultsFor
    ? { ...sheet, defaultsFor: airUnits }
    : sheet;
}

/** The values are kept even where one is refused, so that the next problem can be typed over them. */
export function submit(form: Form, editor: Editor, settings: Settings): Editor {
  const submitted =
    editor.solve && isSolved(editor)
      ? editor.solve.submitted
      : settled(form, editor.sheet, settings);
  const outcome = outcomeOf(form, submitted, settings);
  const failed = outcome instanceof Failure;
  const isShort = failed && outcome.fault.reason === 'blank';
  const left = isShort
    ? submitted
    : failed
      ? allKept(submitted)
      : outcome.sheet;
  const isWhole = !isShort && goalsIn(form, left, settings).length > 0;
  const place = failed
    ? outcome.place
    : outcome.wanted && { id: outcome.wanted };
  const solved: Editor = {
    ...editor,
    sheet: left,
    solve: { submitted, left },
    lastProblem: isWhole ? left : editor.lastProblem,
    isSameJob: editor.isSameJob && Boolean(place),
  };
  return place ? goTo(form, solved, place) : focusOn(solved, 'away');
}

/** Shows a whole sheet: solved if it solves, unless it was left part way through being typed over. */
export function editorFor(
  form: Form,
  sheet: Sheet,
  settings: Settings,
): Editor {
  const isTypedOver = [true, false].every(
    kept =>
      !isEmpty(
        mapValues({ ...sheet, texts: {} }, value =>
          value.kept === kept ? value : null,
        ),
      ),
  );
  const editor = {
    ...BLANK_EDITOR,
    sheet,
    lastProblem: isTypedOver ? allKept(sheet) : null,
  };
  return isTypedOver || outcomeOf(form, sheet, settings) instanceof Failure
    ? editor
    : submit(form, editor, settings);
}

/** Brings back what the last Solve replaced, with the keypad on the first of it. */
export function undoReplaced(
  form: Form,
  editor: Editor,
  settings: Settings,
): Editor {
  const sheet = editor.solve?.submitted;
  const outcome = sheet && outcomeOf(form, sheet, settings);
  const id = outcome instanceof Failure ? undefined : outcome?.replaced[0];
  return sheet && id
    ? goTo(form, { ...editor, sheet, solve: null, isSameJob: true }, { id })
    : editor;
}
