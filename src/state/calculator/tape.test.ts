import fc from 'fast-check';
import { display } from '../../../tests/helpers';
import { DEFAULT_SETTINGS as settings } from '../settings';
import { holdsSeveralValues } from './calculation';
import { parseKeys } from './keys';
import { mainLine, outcomeText } from './readout';
import { NEW_CALCULATOR, press, pressAll } from './reducer';
import { startRetyping } from './retyping';
import { linesOf, tapeOf, withoutLine as removed } from './tape';

const withoutLine = (calculation, index) => removed(tapeOf(calculation), index);
const read = calculation =>
  linesOf(tapeOf(calculation), settings).map(({ text, total, amount }) =>
    [
      text || 'Subtotal',
      ...[amount, total].map(value => value && outcomeText(value, settings)),
    ].filter(Boolean),
  );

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
  parseKeys(keys).reduce((state, key) => press(state, key, settings, 'tape'), {
    ...NEW_CALCULATOR,
    calculation,
    retyping: startRetyping(tapeOf(calculation), index),
  }).calculation;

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
  expect(read(keyed('12 + * 2 + ( 3 - 1 ) - 4 * ( 1 +'))).toEqual([
    ['12 × 2', '24'],
    ['+ (3 − 1)', '26'],
    ['− 4 × (1 + ', '22'],
  ]);
});

test('a list goes on past =, under a subtotal, and a percent shows its amount', () => {
  const list = keyed('4 ft + 6 ft = + 10 pct = * 2 = conv m');
  expect(read(list)).toEqual([
    ['4 FT', '4 FT'],
    ['+ 6 FT', '10 FT'],
    ['Subtotal', '10 FT'],
    ['+ 10%', '1 FT', '11 FT'],
    ['Subtotal', '11 FT'],
    ['× 2', '22 FT'],
    ['Subtotal', '22 FT'],
  ]);
  expect(answer(withLine(list, 0, '14 ft'))).toBe('13.4112 M');
  expect(answer(withLine(list, 5, '3'), 'conv ft')).toBe('33 FT');
  expect(read(keyed('4 ft + 6 ft = 3 ft +'))).toEqual([['3 FT', '3 FT']]);
});

test('what follows a line is still there once an error in that line is mended', () => {
  const broken = withLine(keyed('2 + 49 sqrt = sqrt * 2 ='), 1, '4 neg sqrt');
  expect(answer(broken)).toBe('Error');
  expect(answer(withLine(broken, 1, '14'))).toBe('8');
});

test('past 500 keys, the oldest finished parts fold into their subtotal', () => {
  const list = keyed(`1 ${'+ 1 + 1 + 1 = '.repeat(200)}`);
  expect(list.count).toBeLessThanOrEqual(501);
  expect([read(list)[0][0], answer(list)]).toEqual(['Subtotal', '601']);
  expect(read(list).length).toBeGreaterThan(270);
});

test.each([
  ['+ 6 ft', '16 FT'],
  ['- 6 ft', '4 FT'],
  ['-', '8 FT'],
  ['12 ft ) back 6 in', '22 FT 6 IN'],
  ['back in', '10 FT 2 IN'],
])('%s on the line + 2 FT leaves one line', (keys, wanted) => {
  const list = withLine(keyed('10 ft + 2 ft ='), 1, keys);
  expect([read(list).length, answer(list)]).toEqual([2, wanted]);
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

test('Clear is worth an Undo where there are several values', () => {
  expect(
    ['5 ft 3 in 1 / 2', '5 +', '5 + 3', '5 + 3 =', '5 = * 2'].map(keys =>
      holdsSeveralValues(keyed(keys)),
    ),
  ).toEqual([false, false, true, true, true]);
});

test.each([
  ['- 5 + 3 =', '8'],
  ['5 + 3 =', '-2'],
])('± flips the first line of %s', (keys, wanted) => {
  expect(answer(withLine(keyed(keys), 0, 'neg'))).toBe(wanted);
});
