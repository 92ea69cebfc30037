/** The worked examples as Help shows them. */
import { Key, KEYS, SHIFTED } from '../calculator/keys';
import { FORMS } from '../panels/catalogue';
import { FormId } from '../panels/form';
import { inputText } from '../panels/present';
import { fill, parseKeys } from '../panels/script';
import { readingsField } from '../panels/sheet';
import { labelled, Texts, typedTexts } from '../panels/summary';
import { DEFAULT_SETTINGS } from '../settings';
import type { Strings } from '../strings/types';
import { FORM_TOPICS, KEY_TOPICS, KeyTopicId } from './topics';

/** The keys as they are tapped, with Fn before a corner function. */
export function keyExample(id: KeyTopicId): { keys: Key[]; shows: string } {
  const { keys, shows } = KEY_TOPICS[id];
  const tapped = parseKeys(keys).flatMap((key): Key[] =>
    KEYS.some(base => SHIFTED[base] === key) ? ['fn', key] : [key],
  );
  return { keys: tapped, shows };
}

export function formExample(
  id: FormId,
  strings: Strings,
): { typed: Texts; results: Texts } {
  const form = FORMS[id];
  const { inputs, results } = FORM_TOPICS[id];
  const sheet = fill(form, inputs, DEFAULT_SETTINGS);
  const measure = readingsField(form, sheet)?.measure;
  const typed = typedTexts(form, { ...sheet, readings: [] }, DEFAULT_SETTINGS);
  const readings = sheet.readings.flatMap((input, index): Texts =>
    measure
      ? [
          [
            strings.panel.reading(index + 1),
            inputText(input, measure, DEFAULT_SETTINGS),
          ],
        ]
      : [],
  );
  return {
    typed: [...labelled(form, typed, strings), ...readings],
    results: labelled(form, Object.entries(results), strings),
  };
}
