import fc from 'fast-check';
import {
  between,
  expectNear,
  keysFor,
  solved,
  valuesOf,
} from '../../../../../tests/helpers';

const ROUGHNESS = { metal: 0.0003, lined: 0.003, flex: 0.01 };
const IN_SI = {
  cfm: 0.3048 ** 3 / 60,
  friction: 248.84 / 30.48,
  velocity: 0.00508,
  diameter: 0.0254,
  width: 0.0254,
  height: 0.0254,
};

/** Colebrook by plain repetition, in inch-pound units. */
function frictionOf(cfm, inches, material) {
  const fpm = cfm / ((Math.PI * inches ** 2) / 576);
  let f = 0.02;
  for (let step = 0; step < 60; step++) {
    f =
      (-2 *
        Math.log10(
          (12 * ROUGHNESS[material]) / (3.7 * inches) +
            2.51 / (8.5 * inches * fpm * Math.sqrt(f)),
        )) **
      -2;
  }
  return ((1200 * f) / inches) * (fpm / 4005) ** 2;
}

function sectionOf(shape, a, b) {
  if (shape === 'round') {
    return [(Math.PI * a ** 2) / 4, a];
  }
  const [minor, major] = [Math.min(a, b), Math.max(a, b)];
  const oval = (Math.PI * minor ** 2) / 4 + minor * (major - minor);
  return shape === 'oval'
    ? [
        oval,
        (1.55 * oval ** 0.625) /
          (Math.PI * minor + 2 * (major - minor)) ** 0.25,
      ]
    : [a * b, (1.3 * (a * b) ** 0.625) / (a + b) ** 0.25];
}

test("friction agrees with an independent Colebrook, and each direction gives back the others' inputs", () => {
  fc.assert(
    fc.property(
      fc.constantFrom('round', 'rectangle', 'oval'),
      fc.constantFrom('metal', 'lined', 'flex'),
      between(4, 60),
      between(0.3, 2),
      between(300, 4000),
      (shape, material, side, aspect, velocity) => {
        const height = side / aspect;
        const [area, equivalent] = sectionOf(shape, side, height);
        const cfm = (velocity * area) / 144;
        const size = shape === 'round' ? 'diameter' : 'width';
        const duct = {
          cfm,
          velocity,
          friction: frictionOf(cfm, equivalent, material),
          [size]: side,
        };
        const names = Object.keys(duct);
        for (const pair of names.flatMap((first, at) =>
          names.slice(at + 1).map(second => [first, second]),
        )) {
          const values = valuesOf('ductSize', {
            shape,
            material,
            height: keysFor(height),
            ...Object.fromEntries(
              pair.map(name => [name, keysFor(duct[name])]),
            ),
          });
          names.forEach(name =>
            expectNear(values[name], duct[name] * IN_SI[name], 1e-6),
          );
        }
      },
    ),
    { numRuns: 60 },
  );
});

test.each([
  [
    { cfm: '1200', friction: '0.1' },
    'ip',
    {
      stockSizes: ['14 IN', '16 IN'],
      widths: ['14 IN', '16 IN', '20 IN', '26 IN'],
      heights: ['14 IN', '12 IN', '10 IN', '8 IN'],
    },
  ],
  [
    { cfm: '200', friction: '0.1' },
    'ip',
    {
      stock: '8 IN',
      stockSizes: ['7 IN', '8 IN'],
      stockVelocities: ['748 FPM', '573 FPM'],
    },
  ],
  [
    { cfm: '500', friction: '1' },
    'si',
    { stock: '400 MM', stockSizes: ['315 MM', '400 MM'] },
  ],
])('%j in %s has these stock sizes', (inputs, airUnits, results) => {
  expect(solved('ductSize', inputs, { airUnits }).results).toMatchObject(
    results,
  );
});

test.each([
  [14.02, '14.02 IN', '16 IN'],
  [14.06, '14.1 IN', '16 IN'],
  [13.98, '14 IN', '14 IN'],
])(
  'a duct of %d in reads %s beside its stock size, %s',
  (inches, diameter, stock) => {
    const friction = keysFor(frictionOf(1100, inches, 'metal'));
    expect(solved('ductSize', { cfm: '1100', friction })).toMatchObject({
      results: { diameter, stock },
    });
  },
);

test('a size that was typed, or that is past the largest made, has no stock size', () => {
  expect(
    solved('ductSize', { cfm: '400', diameter: '10' }).results.stock,
  ).toBeUndefined();
  expect(
    solved('ductSize', { cfm: '40000', friction: '1' }, { airUnits: 'si' })
      .results.stock,
  ).toBeUndefined();
});
