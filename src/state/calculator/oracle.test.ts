/** Random field calculations, beside an oracle that works in inches with fraction.js. */
import fc from 'fast-check';
import Fraction from 'fraction.js';
import { display } from '../../../tests/helpers';

const whole = (min, max) => fc.integer({ min, max });
const power = whole(1, 7).map(n => 2 ** n);
const PER_MM = new Fraction(10, 254);

const length = fc.oneof(
  fc
    .tuple(whole(0, 99), whole(0, 11), whole(1, 127), power)
    .map(([f, i, t, b]) => ({
      keys: `${f} ft ${i} in ${t % b} / ${b}`,
      value: new Fraction(t % b, b).add(f * 12 + i),
    })),
  whole(0, 99999).map(n => ({
    keys: `${n / 1000} in`,
    value: new Fraction(n, 1000),
  })),
  whole(0, 9999).map(n => ({
    keys: `${n / 100} ft`,
    value: new Fraction(n * 12, 100),
  })),
  whole(0, 9999).map(n => ({ keys: `${n} mm`, value: PER_MM.mul(n) })),
);
const number = fc
  .oneof(
    whole(1, 16).map(n => n * 10),
    whole(1, 999),
  )
  .map(n => ({
    keys: String(n / 10),
    value: new Fraction(n, 10),
  }));

const joined = (left, key, method, right) =>
  fc.tuple(left, right).map(([a, b]) => ({
    keys: `( ${a.keys} ${key} ${b.keys} )`,
    value: a.value[method](b.value),
  }));

const { expression } = fc.letrec(tie => ({
  expression: fc.oneof(
    { maxDepth: 3 },
    length,
    joined(tie('expression'), '+', 'add', tie('expression')),
    joined(tie('expression'), '-', 'sub', tie('expression')),
    joined(tie('expression'), '*', 'mul', number),
    joined(tie('expression'), 'div', 'div', number),
    // Cancellation: a far larger length goes in and comes out again.
    fc.tuple(tie('expression'), whole(3, 30)).map(([a, n]) => ({
      keys: `( 1 ee ${n} m + ${a.keys} - 1 ee ${n} m )`,
      value: a.value,
    })),
    // An irrational round trip, which must not tip a tie.
    tie('expression').map(a => ({
      keys: `( ${a.keys} * 2 sqrt * pi div 2 sqrt div pi )`,
      value: a.value,
    })),
  ),
}));

/** Each answer is carried into the next step. */
const chain = fc
  .tuple(expression, fc.array(fc.tuple(number, length), { maxLength: 2 }))
  .map(([first, steps]) =>
    steps.reduce(
      (sum, [by, more]) => ({
        keys: `${sum.keys} div ${by.keys} = + ${more.keys} = * ${by.keys} =`,
        value: sum.value.div(by.value).add(more.value).mul(by.value),
      }),
      { keys: `${first.keys} =`, value: first.value },
    ),
  );

/** An expression less itself, which leaves any residue, plus a length exactly between two marks. */
const tied = resolution =>
  fc.tuple(expression, whole(-999, 999)).map(([a, n]) => {
    const value = new Fraction(2 * n + 1, 2 * resolution);
    return {
      keys: `${a.keys} + ${2 * n + 1 < 0 ? 'neg ' : ''}${Math.abs(2 * n + 1)} in div ${2 * resolution} - ${a.keys} =`,
      value,
    };
  });

const nearest = (value, steps) =>
  value.abs().mul(steps).add(1, 2).floor().div(steps);

function feetAndInches(inches, resolution) {
  const size = nearest(inches, resolution);
  const feet = size.div(12).floor();
  const rest = size.mod(12);
  const mixed = rest.toFraction(true).replace(' ', '-');
  const parts = feet.equals(0)
    ? `${mixed} IN`
    : `${feet} FT${rest.equals(0) ? '' : ` ${rest.compare(1) < 0 ? '0-' : ''}${mixed} IN`}`;
  return (inches.compare(0) < 0 && !size.equals(0) ? '-' : '') + parts;
}

test.each([2, 4, 8, 16, 32, 64])(
  'lengths read exactly at 1/%i',
  fractionDenominator => {
    let ties = 0;
    fc.assert(
      fc.property(
        fc.oneof(chain, chain, tied(fractionDenominator)),
        ({ keys, value }) => {
          fc.pre(keys.split(' ').length < 250);
          ties += value.abs().mul(fractionDenominator).mod(1).equals(1, 2)
            ? 1
            : 0;
          expect(display(`${keys} + 0 ft =`, { fractionDenominator })).toBe(
            feetAndInches(value, fractionDenominator),
          );
        },
      ),
      { numRuns: 700 },
    );
    expect(ties).toBeGreaterThan(100);
  },
);

test.each([0, 1, 2, 3, 4, 5, 6])(
  'areas read exactly to %i decimals',
  decimals => {
    fc.assert(
      fc.property(length, length, (a, b) => {
        const area = nearest(a.value.mul(b.value), 10 ** decimals);
        fc.pre(!area.equals(0));
        expect(
          display(`${a.keys} * ${b.keys} =`, {
            decimals,
            dimensionFormat: 'decIn',
          }),
        ).toBe(`${area.toString(decimals + 1)} SQ IN`);
      }),
      { numRuns: 200 },
    );
  },
);
