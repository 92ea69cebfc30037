import fc from 'fast-check';
import { all, create } from 'mathjs';
import { findRoot } from './findRoot';
import { integrate } from './integrate';
import { ln, power } from './power';
import { approximately, decimal, PI, real, Real } from './real';
import { acos, asin, atan, cos, sin, tan } from './trig';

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
  ['log(x)', ln, 0.001, 1e6],
  ['x ^ 5.2559', x => power(x, real(5.2559)), 0.001, 50],
  ['x ^ -0.625', x => power(x, real(-0.625)), 0.001, 1e4],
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

test('a double of any size becomes a value, and one with an error bound rounds a near tie away from zero', () => {
  expect(real(1.5e-7).times(1e7).compare(1.5)).toBe(0);
  expect(
    [1e-9, 1e-15].map(error => approximately(2.5 - 1e-12, error).round()),
  ).toEqual([3n, 2n]);
  expect(() => approximately(NaN, 0)).toThrow();
});

test('a root is found to the last digits, large or small, or refused', () => {
  for (const square of [2e-12, 2, 2e12]) {
    expect(
      findRoot(x => x * x - square, 1e-9, 1e9) / Math.sqrt(square),
    ).toBeCloseTo(1, 14);
  }
  expect(() => findRoot(x => x + 1, 1, 2)).toThrow();
});

test('an area is found under a smooth curve, and under a sharp peak', () => {
  expect(integrate(Math.sin, 0, Math.PI)).toBeCloseTo(2, 10);
  expect(integrate(x => 0.01 / (1e-4 + x * x), -0.3, 0.2)).toBeCloseTo(
    Math.atan(30) + Math.atan(20),
    8,
  );
});
