import fc from 'fast-check';
import { all, create } from 'mathjs';
import { pressureRatio } from './air';
import { decimal, PI, real, Real } from './real';
import { acos, asin, atan, cos, sin, tan } from './trig';
import { METRES } from './units';

const big = create(all, { number: 'BigNumber', precision: 80 });

function expectWithinBound(value, formula) {
  const off = big.evaluate(
    `abs(${value.top} / ${value.bottom} - (${formula}))`,
  );
  expect(off.toNumber()).toBeLessThanOrEqual(value.error + 1e-70);
  expect(value.error).toBeLessThan(
    1e-35 * Math.max(1, Math.abs(value.toNumber())),
  );
}

const thousandths = (min, max) =>
  fc.integer({ min: min * 1000, max: max * 1000 });

test.each([
  ['sqrt(x)', x => x.sqrt(), 0, 1e6],
  ['cbrt(x)', x => x.cbrt(), -1e6, 1e6],
  ['sin(x * pi / 180)', sin, -1000, 1000],
  ['cos(x * pi / 180)', cos, -1000, 1000],
  ['tan(x * pi / 180)', tan, -89, 89],
  ['asin(x) * 180 / pi', asin, -1, 1],
  ['acos(x) * 180 / pi', acos, -1, 1],
  ['atan(x) * 180 / pi', atan, -50, 50],
  [
    '(sqrt(x) + pi) / (cbrt(x) + 1) * pi',
    x => x.sqrt().plus(PI).over(x.cbrt().plus(1)).times(PI),
    0,
    99,
  ],
  [
    '(1 - 6.8754e-6 * x) ^ 5.2559',
    x => pressureRatio(x.times(METRES.ft)),
    -1500,
    20000,
  ],
])(
  '%s is within its error bound of 80-digit arithmetic',
  (formula, ours, min, max) => {
    fc.assert(
      fc.property(thousandths(min, max), n =>
        expectWithinBound(
          ours(new Real(BigInt(n), 1000n)),
          formula.replace(/x/g, `(${n} / 1000)`),
        ),
      ),
      { numRuns: 40 },
    );
  },
);

test('a perfect power has an exact root', () => {
  expect(decimal('1.728').cbrt().compact()).toEqual(new Real(6n, 5n, 0));
});

test('a tie reached through irrational numbers still rounds away from zero', () => {
  for (const n of [2, 3, 5, 7, 11, 13]) {
    const tie = real(n).sqrt().squared().plus(0.5);
    expect([tie.round(), tie.negated().round()]).toEqual([
      BigInt(n + 1),
      BigInt(-n - 1),
    ]);
    expect(real(n).sqrt().squared().ceil().toNumber()).toBe(n);
  }
});

test('a fraction that outgrows its limit keeps its value to 40 digits', () => {
  let value = real(1);
  for (let step = 0; step < 200; step++) {
    value = value.times(decimal('1.00000000000001'));
  }
  expect(value.error).toBeGreaterThan(0);
  expectWithinBound(value, '1.00000000000001 ^ 200');
});
