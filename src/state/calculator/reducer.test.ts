import fc from 'fast-check';
import { display } from '../../../tests/helpers';
import { parseKeys, pressAll } from '../panels/script';
import { DEFAULT_SETTINGS, SETTING_OPTIONS } from '../settings';
import { en } from '../strings/en';
import { displayLines } from './displayLines';
import { receive } from './editing';
import { KEYS } from './keys';
import { NEW_CALCULATOR, press } from './reducer';
import { shownValue } from './shownValue';

const after = (keys, settings = {}, from = NEW_CALCULATOR) =>
  pressAll(parseKeys(keys), { ...DEFAULT_SETTINGS, ...settings }, from);
const lines = keys => displayLines(after(keys), DEFAULT_SETTINGS, en);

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
  ['5 ft 3.5 / 2 =', '2 FT 7-3/4 IN'],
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
  ['2 + 3 = asin 0.5 =', '30°'],
  ['2 + 3 = sqrt ( 9 + 16 ) =', '5'],
  ['2 + 3 = sin neg 30 =', '-0.5'],
  ['2 + 3 = sq pi =', '78.5398'],
  ['1 div 0 = sqrt 16 =', '4'],
  ['30 fn 7', '0.5'],
  ['30 fn fn 7', '307'],
  // Errors and Backspace
  ['4 neg sqrt sq', 'Error'],
  ['4 neg sqrt neg conv m store', 'Error'],
  ['5 ft + 3 = back in =', '5 FT 3 IN'],
  ['2 + 3 = 7 back', '0'],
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
  const { draft } = after('=', changed, after('3 / div sin 30'));
  expect(shownValue(draft).value.toNumber()).toBe(0.009525);
});

test('a value sent from elsewhere replaces the one shown, or fills the place that waits', () => {
  const sent = shownValue(after('20 in').draft);
  const then = keys =>
    displayLines(
      after(
        '=',
        {},
        { ...NEW_CALCULATOR, draft: receive(after(keys).draft, sent) },
      ),
      DEFAULT_SETTINGS,
      en,
    ).main;
  expect([then('24'), then('3 *'), then('3 * 7')]).toEqual([
    '20 IN',
    '60 IN',
    '60 IN',
  ]);
});

test('no run of keys throws, or shows what must never be shown', () => {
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
        const { phase, main, expression, detail } = displayLines(
          state,
          settings,
          en,
        );
        const broken = /NaN|Infinity|undefined|null|^$/.test(
          `${main}${expression}${detail}`,
        );
        const misread =
          phase === 'answer' &&
          /^-0(?: |°?$)|\b(\d+)\/\1\b|FT 12 IN|\b60['"]/.test(main);
        return broken || misread ? main : [];
      });
      expect(bad).toEqual([]);
    }),
    { numRuns: 2500 },
  );
});
