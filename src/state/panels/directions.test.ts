import fc from 'fast-check';
import { FIGURES, inchPower } from '../../../tests/figures';
import {
  between,
  expectNear,
  figure,
  keysFor,
  solved,
  valuesOf,
} from '../../../tests/helpers';

test.each(Object.keys(FIGURES))(
  '%s gives the same figure from every set of inputs',
  id => {
    const [figureOf, sets] = FIGURES[id];
    fc.assert(
      fc.property(
        between(5, 200),
        between(5, 200),
        between(5, 85),
        (first, second, angle) => {
          const shape = figureOf(first, second, angle);
          for (const set of sets) {
            const values = valuesOf(
              id,
              Object.fromEntries(set.map(name => [name, keysFor(shape[name])])),
            );
            for (const [name, wanted] of Object.entries(shape).filter(
              ([other]) => other !== 'maxSpacing',
            )) {
              expectNear(
                values[name],
                (wanted * 0.0254 ** inchPower(name)) /
                  ({ pitch: 12, slope: 12, percent: 100 }[name] ?? 1),
                1e-6,
              );
            }
          }
        },
      ),
      { numRuns: 25 },
    );
  },
);

test('stair counts are right at every multiple of the riser, and 1/16 in to either side', () => {
  const keys = sixteenths =>
    `${Math.floor(sixteenths / 16)} in ${sixteenths % 16} / 16`;
  const wrong = [];
  for (let riser = 6 * 16; riser <= 8.25 * 16; riser++) {
    for (let count = 1; count <= 25; count++) {
      const counts = [-1, 0, 1].map(
        off =>
          solved('stair', {
            rise: keys(riser * count + off),
            maxRiser: keys(riser),
          }).results.risers,
      );
      if (String(counts) !== String([count, count, count + 1])) {
        wrong.push({ riser, count, counts });
      }
    }
  }
  expect(wrong).toEqual([]);
});

test('two sides and an opposite angle give both triangles', () => {
  fc.assert(
    fc.property(
      between(5, 80),
      between(10, 100),
      between(0.05, 0.95),
      (angleA, b, share) => {
        const radians = (angleA * Math.PI) / 180;
        const height = b * Math.sin(radians);
        const a = height + share * (b - height);
        for (const [which, sign] of [
          ['larger', 1],
          ['smaller', -1],
        ]) {
          const inputs = {
            a: keysFor(a),
            b: keysFor(b),
            angleA: keysFor(angleA),
            which,
          };
          expectNear(
            valuesOf('triangle', inputs).c / 0.0254,
            b * Math.cos(radians) + sign * Math.sqrt(a * a - height * height),
            1e-6,
          );
          expect(solved('triangle', inputs).caveats).toEqual(['twoTriangles']);
        }
      },
    ),
    { numRuns: 40 },
  );
  expect(
    solved('triangle', { a: '14', b: '10', angleA: '35' }).caveats,
  ).toBeUndefined();
  expect(
    solved('triangle', { a: '5', b: '10', angleA: '30' }).caveats,
  ).toBeUndefined();
});

test('no mark drifts, however many there are', () => {
  const { marks } = solved('spacing', {
    length: '1000',
    spaces: '199',
  }).results;
  expect(marks).toHaveLength(200);
  marks.forEach((mark, index) =>
    expect(figure(mark)).toBe(Math.round((16000 * index) / 199) / 16),
  );
});
