/** Which changes to an editor a part of the screen need not be drawn again for. */
import { remembered } from '../../remembered';
import { hasSameItems } from '../../sameItems';
import { Settings } from '../../settings';
import { Form } from '../define/form';
import { choicesIn, variantOf } from '../define/layout';
import { Editor, isSolved } from '../edit/editor';
import { Cells, isFilled, isOverridden, valueAt } from '../sheet';
import { lastMetricUnit } from '../units';

export type Likeness = (
  one: Editor,
  other: Editor,
  form: Form,
  settings: Settings,
) => boolean;

/** All that a form shows, outside its tables and the field in hand. */
const surroundings = remembered(
  (editor: Editor, form: Form, settings: Settings): unknown[] => {
    const { sheet, focus } = editor;
    const inHand = typeof focus === 'string' ? focus : focus.id;
    return [
      inHand,
      editor.openFolds,
      isSolved(editor) && editor.solve,
      sheet.choices,
      sheet.defaultsFor,
      lastMetricUnit(variantOf(form, sheet.choices), sheet, settings),
      ...choicesIn(form.layout).map(choice => isOverridden(choice, sheet)),
      ...Object.entries(sheet.values).flatMap(entry =>
        entry[0] === inHand ? [] : entry,
      ),
    ];
  },
);

export const differOnlyInTyping: Likeness = (one, other, form, settings) =>
  typeof one.focus !== 'string' &&
  hasSameItems(
    surroundings(one, form, settings),
    surroundings(other, form, settings),
  );

/** No column has gained its first cell, or lost its last. */
const hasSameColumns = (one: Editor, other: Editor): boolean =>
  Object.keys(one.sheet.columns).length ===
  Object.keys(other.sheet.columns).length;

export const differOnlyInCells: Likeness = (one, other, form, settings) =>
  hasSameColumns(one, other) && differOnlyInTyping(one, other, form, settings);

function differOnlyAt(one: Cells = [], other: Cells = [], row = -1): boolean {
  const longer = one.length > other.length ? one : other;
  return (
    one === other ||
    longer.every(
      (_, at) => at === row || (one[at] ?? null) === (other[at] ?? null),
    )
  );
}

/** The same place is in hand, and no other cell has changed. */
export const differOnlyInHand: Likeness = (one, other, form, settings) => {
  const [{ focus, sheet }, { focus: next, sheet: after }] = [one, other];
  return (
    typeof focus !== 'string' &&
    typeof next !== 'string' &&
    focus.row === next.row &&
    sheet.texts === after.texts &&
    differOnlyInTyping(one, other, form, settings) &&
    Object.keys({ ...sheet.columns, ...after.columns }).every(id =>
      differOnlyAt(
        sheet.columns[id],
        after.columns[id],
        id === focus.id ? focus.row : undefined,
      ),
    )
  );
};

/** A cell that is filled or emptied can add a row, or change the unit of its neighbour. */
export const differOnlyInDigits: Likeness = (one, other, form, settings) =>
  typeof one.focus !== 'string' &&
  isFilled(valueAt(one.sheet, one.focus)) ===
    isFilled(valueAt(other.sheet, one.focus)) &&
  hasSameColumns(one, other) &&
  differOnlyInHand(one, other, form, settings);
