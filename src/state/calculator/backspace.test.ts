import fc from 'fast-check';
import { restarted } from '../../../tests/helpers';
import { DEFAULT_SETTINGS as settings } from '../settings';
import { pack } from '../storage/storedQuantity';
import { en } from '../strings/en';
import { displayLines } from './displayLines';
import { KEYS, parseKeys } from './keys';
import { NEW_CALCULATOR, press, pressAll, withoutEquals } from './reducer';
import { startRetyping } from './retyping';
import { linesOf, tapeOf } from './tape';

const after = (keys, from = NEW_CALCULATOR) =>
  pressAll(parseKeys(keys), settings, from);

const seen = state => ({
  display: displayLines(state, settings, en),
  tape: linesOf(tapeOf(state.calculation), settings).map(({ text }) => text),
  memory: state.memory && pack(state.memory),
});

const n = fc.integer({ min: 1, max: 40 });
const value = fc.oneof(
  n.map(feet => `${feet} ft 6 in 1 / 2`),
  n.map(inches => `${inches} in`),
  n.map(count => `${count} * ( 2 ft - 3 in )`),
  n.map(angle => `${angle} fn 7 * 10 in`),
  fc.constant('recall'),
);
const calculation = fc
  .tuple(
    value,
    fc.array(
      fc.tuple(fc.constantFrom('+', '-', '= +', '=', 'store +'), value),
      {
        maxLength: 4,
      },
    ),
  )
  .map(([first, rest]) => parseKeys([first, ...rest.flat()].join(' ')));

const slips = fc.array(
  fc.record({
    at: fc.nat(),
    keys: fc.array(
      fc.constantFrom(...KEYS.filter(key => !/^(=|clear|back)$/.test(key))),
      { minLength: 1, maxLength: 4 },
    ),
    restarts: fc.boolean(),
  }),
  { minLength: 1, maxLength: 3 },
);

function keyed(start, keys, keypad, slipped = []) {
  const pressEach = (from, some) =>
    some.reduce((state, key) => press(state, key, settings, keypad), from);
  return [...keys, null].reduce((state, key, index) => {
    const mended = slipped
      .filter(({ at }) => at % (keys.length + 1) === index)
      .reduce((from, slip) => {
        const strayed = pressEach(from, slip.keys);
        return pressEach(
          slip.restarts ? restarted(strayed) : strayed,
          slip.keys.map(() => 'back'),
        );
      }, state);
    return pressEach(mended, key ? [key] : []);
  }, start);
}

test('on the calculator, any keys taken back leave the same display, tape and memory, across a restart too', () => {
  const start = after('7 ft store clear');
  fc.assert(
    fc.property(calculation, slips, (keys, slipped) => {
      expect(seen(keyed(start, keys, 'calculator', slipped))).toEqual(
        seen(keyed(start, keys, 'calculator')),
      );
    }),
    { numRuns: 1500 },
  );
});

test("and so on the tape's keypad", () => {
  const list = after('7 ft store 1 ft + 2 ft - 3 ft = + 4 ft');
  fc.assert(
    fc.property(
      fc.constantFrom(0, 1, 2, 4),
      value,
      slips,
      (index, keys, slipped) => {
        const start = {
          ...list,
          undo: [],
          retyping: startRetyping(tapeOf(list.calculation), index),
        };
        expect(seen(keyed(start, parseKeys(keys), 'tape', slipped))).toEqual(
          seen(keyed(start, parseKeys(keys), 'tape')),
        );
      },
    ),
    { numRuns: 600 },
  );
});

test('after =, Backspace offers to undo it, and the sum goes on as if it had not been pressed', () => {
  const asked = after('2 + 3 = = back');
  expect(asked.effect).toEqual({ type: 'answerKept' });
  expect(seen(after('0 * 2 =', withoutEquals(asked))).display.main).toBe('62');
});

test('Backspace stops at Clear, and beyond what it remembers it still removes keys', () => {
  expect(seen(after('12 clear back')).display.main).toBe('0');
  expect(
    seen(after(`${'1 + '.repeat(150)} ${'back '.repeat(280)} =`)).display.main,
  ).toBe('10');
});
