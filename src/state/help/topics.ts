/** Help's topics for the keys, and their worked examples. A test runs each example through the engine. */
import { Key, KEYS, parseKeys, SHIFTED } from '../calculator/keys';
import { DIGITS } from '../entry/entryKeys';

export interface KeyTopic {
  readonly covers: readonly Key[];
  readonly keys: string;
  readonly shows: string;
}

const topic = (covers: Key[], keys: string, shows: string): KeyTopic => ({
  covers,
  keys,
  shows,
});

export const KEY_TOPICS = {
  lengths: topic(
    ['ft', 'in'],
    '5 ft 3 in 1 / 2 + 2 ft 9 in 3 / 4 =',
    '8 FT 1-1/4 IN',
  ),
  fractions: topic(['/'], '3 in 1 / 2 + 5 / 8 =', '4-1/8 IN'),
  metric: topic(['m', 'cm', 'mm'], '1 m 50 cm + 300 mm =', '1.8 M'),
  convert: topic(['conv'], '10 ft conv m', '3.048 M'),
  digits: topic([...DIGITS, '.'], '12.5 * 4 =', '50'),
  arithmetic: topic(['+', '-', '*', 'div'], '2 ft * 18 in =', '3 SQ FT'),
  equals: topic(['='], '10 ft div 7 = * 7 =', '10 FT'),
  tape: topic([], '12 ft 4 in + 8 ft 7 in - 3 in =', '20 FT 8 IN'),
  percent: topic(['pct'], '120 ft ft + 10 pct =', '132 SQ FT'),
  parentheses: topic(['(', ')'], '( 3 + 4 ) * 2 =', '14'),
  sign: topic(['neg'], '5 ft 3 in neg =', '-5 FT 3 IN'),
  powers: topic(['sq', 'cube'], '12 in sq =', '144 SQ IN'),
  roots: topic(['sqrt', 'cbrt'], '144 ft ft sqrt =', '12 FT'),
  trig: topic(['sin', 'cos', 'tan'], '10 in div 30 sin =', '20 IN'),
  inverseTrig: topic(
    ['asin', 'acos', 'atan'],
    '( 6 in div 1 ft ) atan =',
    '26.5651°',
  ),
  degrees: topic(['dms'], '30 dms 15 dms 30 conv dms', '30.2583°'),
  pi: topic(['pi'], '10 in * pi =', '31-7/16 IN'),
  arcConstant: topic(['arck'], '10 in * 90 * arck =', '15-11/16 IN'),
  exponent: topic(['ee'], '1.5 ee 7 neg =', '1.5E-7'),
  memory: topic(['store', 'recall'], '16 in store 3 * recall =', '48 IN'),
  backspace: topic(['back'], '123 back', '12'),
  clear: topic(['clear'], '5 + 3 clear 4 =', '4'),
  shift: topic(['fn'], '30 sin', '0.5'),
  help: topic(['help'], '12 help + 3', '123'),
};

export type KeyTopicId = keyof typeof KEY_TOPICS;

export const KEY_TOPIC_IDS = Object.keys(KEY_TOPICS) as KeyTopicId[];

export const isKeyTopic = (id: string): id is KeyTopicId => id in KEY_TOPICS;

export const topicOfKey = (key: Key): KeyTopicId | undefined =>
  KEY_TOPIC_IDS.find(id => KEY_TOPICS[id].covers.includes(key));

/** The keys as they are tapped: Clear first, and Fn before a corner function. */
export const exampleKeys = (id: KeyTopicId): Key[] =>
  parseKeys(`clear ${KEY_TOPICS[id].keys}`).flatMap((key): Key[] =>
    KEYS.some(base => SHIFTED[base] === key) ? ['fn', key] : [key],
  );

export type KeyHelp = Record<
  KeyTopicId,
  { title: string; text: string; formula: readonly string[] }
>;
