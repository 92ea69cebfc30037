import { display, solved } from '../../../tests/helpers';
import { KEYS } from '../calculator/keys';
import { FORM_IDS } from '../panels/form';
import { PANELS } from '../panels/panels';
import { CATALOGUE } from '../strings/catalogue';
import { formExample, keyExample } from './examples';
import { HELP_TEXT } from './text';
import { FORM_TOPICS, KEY_TOPIC_IDS, topicOfKey } from './topics';

test.each(KEY_TOPIC_IDS)('the example for %s works as it is shown', id => {
  const { keys, shows } = keyExample(id);
  expect(display(keys.join(' '))).toBe(shows);
});

test.each(FORM_IDS)('the example for %s works as it is shown', id => {
  const { inputs, results } = FORM_TOPICS[id];
  expect(solved(id, inputs).results).toMatchObject(results);
  expect(formExample(id, CATALOGUE.en).results).toHaveLength(
    Object.keys(results).length,
  );
});

test('every key has a topic', () => {
  expect(KEYS.filter(key => !topicOfKey(key))).toEqual([]);
});

test('every form is on a panel, and every topic is written in both languages', () => {
  expect(new Set(Object.values(PANELS).flat())).toEqual(new Set(FORM_IDS));
  for (const id of [...KEY_TOPIC_IDS, ...FORM_IDS]) {
    const [english, spanish] = [HELP_TEXT.en[id], HELP_TEXT.es[id]];
    expect(spanish.text).not.toBe(english.text);
    expect(english.formula.length).toBeGreaterThan(0);
    expect(spanish.formula).toHaveLength(english.formula.length);
  }
});
