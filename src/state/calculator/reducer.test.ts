import fc from 'fast-check';
import { display, restarted } from '../../../tests/helpers';
import { DEFAULT_SETTINGS, SETTING_OPTIONS } from '../settings';
import { en } from '../strings/en';
import { displayLines } from './displayLines';
import { shownValue } from './draft';
import { KEYS, parseKeys } from './keys';
import { make, NEW_CALCULATOR, press, pressAll } from './reducer';

const after = (keys, settings = {}, from = NEW_CALCULATOR) =>
  pressAll(parseKeys(keys), { ...DEFAULT_SETTINGS, ...settings }, from);
function linesOf(state, settings = DEFAULT_SETTINGS) {
  const all = displayLines(state, settings, en);
  return {
    ...all,
    expression: all.expression.map(({ text }) => text).join(' '),
  };
}
const lines = keys => linesOf(after(keys));

test.each([
  // Typing
  ['3 / 32', '3/32 IN'],
  ['5 ft 3 in 1 / 2', '5 FT 3-1/2 IN'],
  ['1 . 2 . 3', '1.23'],
  ['. 5', '0.5'],
  ['007', '7'],
  ['0 neg', '0'],
  ['neg 5 ft 3 =', '-5 FT 3 IN'],
  ['1 m 50 cm =', '1.5 M'],
  ['2 m m m =', '2 CU M'],
  ['3 / 2 =', '1-1/2 IN'],
  ['10 ft 6 / 2 =', 'Error'],
  ['5 ft 6 in 3 / 2 =', 'Error'],
  ['25 + 13 ) back =', '38'],
  ['25 + 13 ) back back =', '26'],
  ['1.5 . back 5 =', '1.55'],
  ['- 3 neg sq =', '9'],
  ['5 ft 3.5 / 2 =', '2 FT 7-3/4 IN'],
  ['1 1 / 2 ft =', '1 FT 6 IN'],
  ['10 1 / 2 in =', '10-1/2 IN'],
  ['35 / 2 in =', 'Error'],
  ['3 in 11 / 2 =', 'Error'],
  ['22 / 7 =', 'Error'],
  ['100 / 12 =', '8.3333'],
  ['1 m 50 =', 'Error'],
  ['3 in 5 =', 'Error'],
  ['5 ft 3 ft =', 'Error'],
  ['5 ft 3 in in =', 'Unit mismatch'],
  ['2 + 3 = ft', '5 FT'],
  ['2 + 3 = ft ft', '5 SQ FT'],
  ['3 in 1 / / 2 =', '3-1/2 IN'],
  // Exactness and range
  [`1 ${'atan tan '.repeat(20)}`, '1'],
  ['999999999.999999 - 999999999.999998 =', '0.000001'],
  ['1 ee 30 + 1 - 1 ee 30 =', '1'],
  ['2 sqrt sq - 2 =', '0'],
  ['9999999999.99999 =', '1E10'],
  ['123456789012 =', '1.2346E11'],
  ['1 ee 12 ft =', '1E12 FT'],
  ['1 ee 308 =', '1E308'],
  ['1 ee 308 * 10 =', 'Error'],
  ['1 ee 200 neg sq', 'Error'],
  ['1 ee 60 * pi + 1 - 1 ee 60 * pi =', 'Error'],
  ['1 ee 60 neg sin', '1.7453E-62'],
  ['27 neg cbrt', '-3'],
  // Operators and functions
  ['5 + - 3 =', '2'],
  ['2 * - + 3 =', '5'],
  ['* 3 =', '0'],
  ['+ 5 ft =', '5 FT'],
  ['( 2 + ) * 3 =', '6'],
  ['2 pi =', '6.2832'],
  ['sin - 30 =', '-0.5'],
  ['2 + 3 = sq * pi =', '78.5398'],
  ['2 + 9 sqrt 55 =', 'Error'],
  ['2 + 9 sin neg 30 =', 'Error'],
  ['2 * 9 sqrt pi =', '18.8496'],
  ['- 3 sq sq', '81'],
  ['2 * - 3 sq', '-9'],
  ['- ( 1 + 2 ) sq =', '-9'],
  ['- 4 sqrt', 'Error'],
  ['2 * ( 3 + 4 +', '7'],
  ['200 - 10 pct =', '180'],
  ['200 + 2 * 10 pct =', '200.2'],
  ['10 ft + 5 ft pct', 'Unit mismatch'],
  ['5 ft + 3 = * 1 ft =', 'Unit mismatch'],
  ['30 fn 7', '0.5'],
  ['30 fn fn 7', '307'],
  // Errors and Backspace
  ['4 neg sqrt sq', 'Error'],
  ['4 neg sqrt conv m store', 'Error'],
  ['5 ft + 3 = back in =', '5 FT 3 IN'],
  ['2 + 3 = 7 back', '5'],
  ['2 + 3 = 7 sq 8 back back back', '5'],
  ['10 ft + * back 2 ft =', '12 FT'],
  ['144 sqrt back', '144'],
  ['12 conv fn back ft', '12 FT'],
  ['4 neg sqrt sqrt 9 =', '3'],
  ['7 store clear 5 store back clear recall', '7'],
  ['12 help back 3', '123'],
  ['2 + 3 = = back back', '5'],
  ['1.5 ee + 1 =', '2.5'],
  ['2 + 3 = * back', '5'],
  // Conv and memory
  ['5.25 ft conv ft', '5 FT 3 IN'],
  ['11 in 63 / 64 = conv ft', '1 FT'],
  ['11 in 63 / 64 + 0 ft = conv in', '12 IN'],
  ['6 in conv ft', '0.5 FT'],
  ['10 ft conv m 7', '7'],
  ['1 m m m conv mm', '1000000000 CU MM'],
  ['0.5 asin conv m', 'Unit mismatch'],
  ['5 store 3 + recall =', '8'],
  ['5 ft + 3 in + store clear recall', '5 FT 3 IN'],
  ['5 ft + 3 in + conv m 2 m =', '3.6002 M'],
  // Angles
  ['0.5 neg conv dms', '-0°30\'0"'],
  ['30 dms 15 + 1 =', '31°15\'0"'],
  ['0.5 asin * 10 in * arck =', '5-1/4 IN'],
  ['0.5 asin * arck =', '0.5236'],
  ['5 ft sin', 'Unit mismatch'],
])('%s reads %s', (keys, wanted) => {
  expect(display(keys)).toBe(wanted);
});

test.each([
  ['pi sin', '0'],
  [`1 ${'cos '.repeat(100)}`, '0.7391'],
  ['( pi div 2 ) tan', 'Error'],
  ['30 dms sin', '0.5'],
  ['10 in * 1 atan * arck =', '7-7/8 IN'],
  ['arck * 1 atan * 10 in =', '7-7/8 IN'],
  // An arc of 10 over 30° has a radius of 19.099.
  ['10 in div arck div . 5 asin =', '19-1/8 IN'],
  ['1 atan + 45 dms =', '90°0\'0"'],
])('in radians, %s reads %s', (keys, wanted) => {
  expect(display(keys, { angleMode: 'rad' })).toBe(wanted);
});

test('the small lines give the expression, the rounding and the cause', () => {
  expect(lines('( 12 ft 4 in 1 / 2 - 3 in ) div 7 =')).toMatchObject({
    expression: '(12 FT 4-1/2 IN − 3 IN) ÷ 7 =',
    detail: 'rounded up · 20.7857 IN · 527.9571 MM',
    spoken: '1 foot 8 and 13/16 inches',
  });
  expect(lines('2 ( 3 neg sq').expression).toBe('2 × ((-3)²');
  expect(lines('2 ft ft + 5 ft =').detail).toBe(
    "Can't add a length to an area",
  );
  expect(lines('5 ft - 3 =').detail).toBe(
    "Can't take a plain number from a length",
  );
  expect(lines('2 + 3 = 4 +').previous).toBe('2 + 3 = 5');
  expect(lines('help fn').detail).toMatch('corner function');
  expect(lines('3 1 / 2 =').detail).toMatch('3 Inch 1 / 2');
});

test('a key past a limit is refused, and nothing is lost', () => {
  const digits = after('1234567890123456');
  expect(digits.effect).toEqual({ type: 'refused', refusal: 'tooManyDigits' });
  expect(display('1234567890123456')).toBe('123456789012345');
  const sum = '1 + '.repeat(250);
  expect(after(`${sum} 1`).effect).toEqual({
    type: 'refused',
    refusal: 'tooManyKeys',
  });
  expect(display(`${sum} 1 =`)).toBe('250');
});

test('a setting changed in mid-expression leaves what was typed alone', () => {
  const changed = { fractionDenominator: 4, angleMode: 'rad' };
  const { calculation } = after('=', changed, after('3 / div sin 30'));
  expect(shownValue(calculation).value.toNumber()).toBe(0.009525);
});

test('a value sent from elsewhere replaces the one shown, or fills the place that waits', () => {
  const value = shownValue(after('20 in').calculation);
  const then = keys =>
    linesOf(
      after(
        '=',
        {},
        make(after(keys), { type: 'send', value }, DEFAULT_SETTINGS),
      ),
    ).main;
  expect([then('24'), then('3 *'), then('3 * 7')]).toEqual([
    '20 IN',
    '60 IN',
    '60 IN',
  ]);
});

test('no run of keys throws, shows what must never be shown, or reads differently after a restart', () => {
  const anySettings = fc.record(
    Object.fromEntries(
      Object.entries(SETTING_OPTIONS).map(([name, options]) => [
        name,
        fc.constantFrom(...options),
      ]),
    ),
  );
  const anyKeys = fc.array(fc.constantFrom(...KEYS, '1', '2', '9', '=', '*'), {
    maxLength: 60,
    size: 'max',
  });
  fc.assert(
    fc.property(anyKeys, anySettings, (keys, settings) => {
      let state = NEW_CALCULATOR;
      const bad = keys.flatMap(key => {
        state = press(state, key, settings);
        const { phase, main, expression, detail } = linesOf(state, settings);
        const broken = /NaN|Infinity|undefined|null|^$/.test(
          `${main}${expression}${detail}`,
        );
        const misread =
          phase === 'finished' &&
          /^-0(?: |°?$)|\b(\d+)\/\1\b|FT 12 IN|\b60['"]/.test(main);
        return broken || misread ? main : [];
      });
      expect(bad).toEqual([]);
      expect(linesOf(restarted(state), settings)).toEqual(
        linesOf(state, settings),
      );
    }),
    { numRuns: 2500 },
  );
});

test('a term that will be an error is marked as soon as it is complete', () => {
  const marked = keys =>
    displayLines(after(keys), DEFAULT_SETTINGS, en)
      .expression.filter(piece => piece.marked)
      .map(({ text }) => text);
  expect(marked('5 ft + 3')).toEqual([]);
  expect(marked('5 ft + 3 + 2 ft')).toEqual(['+ 3']);
});

test('storing zero empties the memory', () => {
  expect(after('7 store').memory).not.toBeNull();
  expect([
    after('7 store 0 store').memory,
    after('7 store clear store').memory,
  ]).toEqual([null, null]);
});

const number = fc.integer({ min: 1, max: 99 }).map(String);
const value = fc.oneof(
  number,
  number.map(n => `${n} ft 3 in 1 / 2`),
  number.map(n => `.${n}`),
  number.map(n => `( ${n} + 1 )`),
  fc.constantFrom('pi', 'arck', 'recall', '5 / 12', '30 dms'),
);
const calculation = fc
  .tuple(
    value,
    fc.array(
      fc.tuple(
        fc.constantFrom('+', '-', '*', 'div', 'sq +', 'sqrt *', 'neg -'),
        value,
      ),
      { maxLength: 4 },
    ),
  )
  .map(([first, rest]) => [first, ...rest.flat()].join(' '));
const ending = fc.constantFrom(
  ...[
    '',
    'sq',
    'sqrt',
    'sin',
    'atan',
    'neg',
    'conv m',
    'in',
    'pct',
    'sq sq neg',
  ].map(keys => `= ${keys}`),
);

test('a calculation keyed after a finished one gets what it gets after Clear', () => {
  fc.assert(
    fc.property(
      calculation,
      ending,
      calculation,
      ending,
      (first, firstEnd, second, end) => {
        // After an error, ±, a root or a trig key starts afresh and waits for its value.
        fc.pre(lines(`7 store ${first} ${firstEnd}`).phase !== 'editing');
        const [straight, cleared] = ['', 'clear'].map(between =>
          display(`7 store ${first} ${firstEnd} ${between} ${second} ${end}`),
        );
        expect(straight).toBe(cleared);
      },
    ),
    { numRuns: 1500 },
  );
});
