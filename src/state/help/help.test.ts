import fc from 'fast-check';
import { display, solved } from '../../../tests/helpers';
import { KEYS } from '../calculator/keys';
import { FORMS } from '../panels';
import { en } from './en';
import { es } from './es';
import { exampleKeys, KEY_TOPIC_IDS, KEY_TOPICS, topicOfKey } from './topics';

test('the examples work as they are shown, one after another in any order', () => {
  const order = fc.shuffledSubarray(KEY_TOPIC_IDS, {
    minLength: KEY_TOPIC_IDS.length,
  });
  fc.assert(
    fc.property(order, ids => {
      ids.forEach((id, index) => {
        expect(
          display(
            ids
              .slice(0, index + 1)
              .flatMap(exampleKeys)
              .join(' '),
          ),
        ).toBe(KEY_TOPICS[id].shows);
      });
    }),
    { numRuns: 10 },
  );
});

test.each(FORMS)(
  'the example for $id works as it is shown',
  ({ id, example }) => {
    expect(solved(id, example.inputs)).toMatchObject({
      results: example.results,
      notes: [],
    });
  },
);

test('every key has a topic', () => {
  expect(KEYS.filter(key => !topicOfKey(key))).toEqual([]);
});

test('every topic is written in both languages', () => {
  const topics = [
    ...KEY_TOPIC_IDS.map(id => [en[id], es[id]]),
    ...FORMS.map(({ words }) => [words.en.help, words.es.help]),
  ];
  for (const [english, spanish] of topics) {
    expect(spanish.text).not.toBe(english.text);
    expect(english.formula.length).toBeGreaterThan(0);
    expect(spanish.formula).toHaveLength(english.formula.length);
  }
});
