import { readingOn } from '../../format/scales';
import { Fault } from '../../math/fault';
import { quantity } from '../../math/quantity';
import { Settings } from '../../settings';
import { Form } from '../define/form';
import { flatten, idsIn, variantOf } from '../define/layout';
import { Measure, scaleNow } from '../define/measure';
import { hasValue, Input, isConverted, valueIn } from '../input';
import { Editor, focusOn, placeOf, reachable } from './editor';

/** The number that is showing, with no tie to the measure that it was read in. */
function bareNumber(input: Input, measure: Measure, settings: Settings): Input {
  const asTyped =
    !hasValue(input) ||
    ('keys' in input && !isConverted(input, measure, settings));
  const value = asTyped ? null : valueIn(input, measure);
  return value === null || value instanceof Fault
    ? input
    : {
        recalled: quantity(readingOn(scaleNow(measure, settings), value)),
        si: measure.usesSi(settings),
      };
}

/** Typing goes on at the first field after the choice. A list whose measure changes keeps its numbers. */
export function choose(
  form: Form,
  editor: Editor,
  id: string,
  option: string,
  settings: Settings,
): Editor {
  const was = variantOf(form, editor.sheet.choices);
  const choices = { ...editor.sheet.choices, [id]: option };
  const measure = was.list?.measure;
  const items =
    measure && measure !== variantOf(form, choices).list?.measure
      ? editor.sheet.items.map(
          held =>
            held && {
              ...held,
              input: bareNumber(held.input, measure, settings),
            },
        )
      : editor.sheet.items;
  const chosen =
    was.choices[id] === option
      ? editor
      : { ...editor, sheet: { ...editor.sheet, choices, items } };
  const blocks = flatten(form.layout);
  const after = idsIn(
    blocks.slice(
      blocks.findIndex(
        block => block.type === 'choice' && block.choice.id === id,
      ),
    ),
  );
  const first = reachable(form, chosen).find(field => after.includes(field.id));
  return focusOn(chosen, first ? placeOf(first, chosen.sheet) : 'end');
}
