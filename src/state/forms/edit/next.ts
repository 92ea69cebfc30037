import { Settings } from '../../settings';
import { Field } from '../define/field';
import { Form } from '../define/form';
import { isFilled, typedIn } from '../sheet';
import { gridOf } from '../solve/grid';
import { frameOf, isSurplus } from '../solve/reach';
import { Editor, Focus, focusOn, placeOf, reachable } from './editor';

const pointsIn = (form: Form, { sheet }: Editor, settings: Settings): number =>
  gridOf(form, sheet, settings)?.points ?? 0;

/** The next point, typed or not. Past the list's end, a blank place is not left behind. */
function nextItem(
  form: Form,
  editor: Editor,
  { id, index = 0 }: Focus['place'],
  settings: Settings,
): Editor {
  const { items } = editor.sheet;
  const places = Math.max(items.length, pointsIn(form, editor, settings));
  const goesOn = isFilled(items[index]) || index + 1 < places;
  return focusOn(editor, { id, index: goesOn ? index + 1 : index });
}

/** The next field that is worth typing. It wraps round only to a blank one that the form can't do without. */
export function next(
  form: Form,
  editor: Editor,
  { field, place }: Focus,
  settings: Settings,
): Editor {
  if (field.role === 'items') {
    return nextItem(form, editor, place, settings);
  }
  const { sheet } = editor;
  const frame = frameOf(form, sheet, settings);
  const fields = reachable(form, editor);
  const ahead = fields.slice(fields.indexOf(field) + 1);
  const typed = typedIn(frame.variant, sheet);
  // An old value further on may be about to be typed over, so it settles nothing.
  const settled = typed
    .filter(
      ({ id, age }) => age === 'new' || !ahead.some(other => other.id === id),
    )
    .map(({ id }) => id);
  const isWorthTyping = ({ id }: Field): boolean =>
    !isSurplus(
      frame,
      settled.filter(other => other !== id),
      id,
    ) || typed.some(held => held.id === id && held.age === 'new');
  const isWanted = ({ id, aside }: Field): boolean =>
    id !== field.id &&
    !aside &&
    !frame.defaults.has(id) &&
    !typed.some(held => held.id === id);
  const following =
    ahead.find(isWorthTyping) ?? fields.filter(isWanted).find(isWorthTyping);
  const to = following && placeOf(following, sheet);
  const points = to?.index ? pointsIn(form, editor, settings) : 0;
  // A full grid is typed over if it is left from the last Solve, and is never added to.
  if (points > 0 && (to?.index ?? 0) >= points) {
    const isLeft = sheet.items[0]?.age === 'old';
    return focusOn(editor, to && isLeft ? { ...to, index: 0 } : 'end');
  }
  return focusOn(editor, to ?? 'end');
}
