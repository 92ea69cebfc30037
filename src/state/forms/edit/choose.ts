import { readingOn } from '../../format/scales';
import { Fault } from '../../math/fault';
import { quantity } from '../../math/quantity';
import { Settings } from '../../settings';
import { Choices } from '../define/choice';
import { Form } from '../define/form';
import { choicesIn, flatten, idsIn, variantOf } from '../define/layout';
import { Measure, scaleNow } from '../define/measure';
import { hasValue, Input, isConverted, valueIn } from '../input';
import { cellsOf, isFilled, Sheet, withColumn, without } from '../sheet';
import { Editor, focusOf, focusOn, reachable } from './editor';
import { entryTo } from './next';
import { submit } from './submit';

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

/** A column whose measure changes keeps its numbers. */
function withChoices(
  form: Form,
  sheet: Sheet,
  choices: Choices,
  settings: Settings,
): Sheet {
  const { fields } = variantOf(form, choices);
  return variantOf(form, sheet.choices)
    .inputs.filter(
      ({ id, table, measure }) => table && measure !== fields.get(id)?.measure,
    )
    .reduce(
      (next, { id, measure }) =>
        withColumn(
          next,
          id,
          cellsOf(sheet, id).map(
            cell =>
              cell && {
                ...cell,
                input: bareNumber(cell.input, measure, settings),
              },
          ),
        ),
      { ...sheet, choices },
    );
}

/** Typing goes on at the first field after the choice, or if that is filled, at one that the choice has brought in. */
export function choose(
  form: Form,
  editor: Editor,
  id: string,
  option: string,
  settings: Settings,
): Editor {
  const { picksAnswer, presets = '' } =
    choicesIn(form.layout).find(one => one.id === id) ?? {};
  const sheet = editor.sheet.values[presets]
    ? without(editor.sheet, [presets])
    : editor.sheet;
  const choices = { ...sheet.choices, [id]: option };
  const chosen = {
    ...editor,
    sheet:
      variantOf(form, sheet.choices).choices[id] === option
        ? sheet
        : withChoices(form, sheet, choices, settings),
  };
  if (picksAnswer && focusOf(form, editor, settings) === 'away') {
    return submit(form, chosen, settings);
  }
  const blocks = flatten(form.layout);
  const after = idsIn(
    blocks.slice(
      blocks.findIndex(
        block => block.type === 'choice' && block.choice.id === id,
      ),
    ),
  );
  const fields = reachable(form, chosen).filter(field =>
    after.includes(field.id),
  );
  const hadASay = variantOf(form, sheet.choices).fields;
  const first = isFilled(sheet.values[fields[0]?.id ?? ''])
    ? (fields.find(field => !hadASay.has(field.id)) ?? fields[0])
    : fields[0];
  return focusOn(
    chosen,
    first ? entryTo(form, chosen.sheet, first, settings) : 'end',
  );
}
