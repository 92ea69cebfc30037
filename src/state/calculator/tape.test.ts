import fc from 'fast-check';
import { display } from '../../../tests/helpers';
import { DEFAULT_SETTINGS as settings } from '../settings';
import { parseKeys } from './keys';
import { mainLine } from './readout';
import { NEW_CALCULATOR, pressAll } from './reducer';
import {
  holdsSeveralValues,
  linesOf,
  retype,
  retyped,
  startRetyping,
  withoutLine,
} from './tape';

const keyed = keys => pressAll(parseKeys(keys), settings).calculation;

function answer(calculation, keys = '=') {
  const line = mainLine(
    pressAll(parseKeys(keys), settings, { ...NEW_CALCULATOR, calculation })
      .calculation,
    settings,
  );
  return typeof line === 'string'
    ? line
    : { error: 'Error', mismatch: 'Unit mismatch' }[line.headline];
}

const withLine = (calculation, index, keys) =>
  retyped(
    parseKeys(keys).reduce(
      (state, key) => retype(state, key, settings, null),
      startRetyping(calculation, index),
    ),
  );

const n = fc.integer({ min: 1, max: 40 });
const term = fc.oneof(
  {
    weight: 4,
    arbitrary: fc
      .tuple(n, n)
      .map(([feet, inches]) => `${feet} ft ${inches} in 3 / 8`),
  },
  n.map(count => `${count} * 3 ft 2`),
  n.map(inches => `( ${inches} in + 1 / 2 ) div 2`),
  n.map(mm => `${mm} mm`),
  n.map(area => `${area} ft ft sqrt`),
  n.map(share => `${share} pct`),
  n.map(String),
);
const sum = fc.array(fc.tuple(fc.constantFrom('+', '-'), term), {
  minLength: 2,
  maxLength: 8,
});
const keysOf = lines =>
  lines
    .map(([sign, keys], index) => (index === 0 ? keys : `${sign} ${keys}`))
    .join(' ');

test('retyping a line equals keying the corrected sum afresh, pending or answered', () => {
  fc.assert(
    fc.property(
      sum,
      fc.nat(),
      term,
      fc.constantFrom('', '=', '+'),
      (lines, pick, keys, ending) => {
        const index = pick % lines.length;
        // A share of something that can't be worked is a function's error, which a new number clears.
        fc.pre(keyed(keysOf(lines)).count === parseKeys(keysOf(lines)).length);
        const corrected = keysOf(
          lines.map((line, at) => (at === index ? [line[0], keys] : line)),
        );
        expect(
          answer(withLine(keyed(`${keysOf(lines)} ${ending}`), index, keys)),
        ).toBe(display(`${corrected} =`));
      },
    ),
    { numRuns: 600 },
  );
});

test('removing a line equals keying the sum without it', () => {
  fc.assert(
    fc.property(sum, fc.nat(), (lines, pick) => {
      const index = 1 + (pick % (lines.length - 1));
      expect(answer(withoutLine(keyed(`${keysOf(lines)} =`), index))).toBe(
        display(`${keysOf(lines.filter((_, at) => at !== index))} =`),
      );
    }),
    { numRuns: 300 },
  );
});

test('a line that becomes the first keeps its meaning', () => {
  expect(answer(withoutLine(keyed('1 - 60 cos + 2 sq pi'), 0))).toBe('12.0664');
  expect(answer(withoutLine(keyed('1 + 2 sq pi'), 0))).toBe('12.5664');
});

test('each line has the total so far', () => {
  const lines = linesOf(keyed('12 + * 2 + ( 3 - 1 ) - 4 * ( 1 +'), settings);
  expect(
    lines.map(({ text, total }) => [text, total.value.toNumber()]),
  ).toEqual([
    ['12 × 2', 24],
    ['+ (3 − 1)', 26],
    ['− 4 × (1 + ', 22],
  ]);
});

test('± changes a line’s sign, other keys amend it, and + adds a line after it', () => {
  const cuts = keyed('10 ft + 3 + 1 ft =');
  expect(answer(withLine(cuts, 1, 'in'))).toBe('11 FT 3 IN');
  expect(answer(withLine(cuts, 1, 'neg 2 ft'))).toBe('9 FT');
  expect(answer(withLine(cuts, 1, 'ft + 6 in'))).toBe('14 FT 6 IN');
  expect(answer(withLine(keyed('10 + 3'), 0, 'neg'))).toBe('-7');
});

test('after an edit, Backspace still takes back the last key of the sum', () => {
  expect(answer(withLine(keyed('10 + 35'), 0, '20'), 'back =')).toBe('23');
});

test('Clear is worth an Undo only where several values are pending', () => {
  expect(
    ['5 ft 3 in 1 / 2', '5 +', '5 + 3', '5 + 3 =', '5 = * 2'].map(keys =>
      holdsSeveralValues(keyed(keys)),
    ),
  ).toEqual([false, false, true, false, true]);
});

test.each([
  ['- 5 + 3 =', '8'],
  ['5 + 3 =', '-2'],
])('± flips the first line of %s', (keys, wanted) => {
  expect(answer(withLine(keyed(keys), 0, 'neg'))).toBe(wanted);
});
