import fc from 'fast-check';
import { FIGURES } from '../../../../tests/figures';
import {
  between,
  expectNear,
  keysFor,
  outcomeFor,
} from '../../../../tests/helpers';
import { formById, FORMS } from '../../panels';
import { CATALOGUE } from '../../strings/catalogue';
import { variantOf } from '../define/layout';
import { answersOf } from '../present/answers';
import { fieldSketch, shapesOf, solvedSketch } from './sketches';

const size = fc.oneof(between(5, 200), between(0.05, 2), between(500, 9000));

const PROBLEMS = {
  ...Object.fromEntries(
    Object.entries(FIGURES).map(([id, [figureOf, [set]]]) => [
      id,
      fc
        .tuple(size, size, between(1, 89))
        .map(given =>
          Object.fromEntries(
            set.map(name => [name, keysFor(figureOf(...given)[name])]),
          ),
        ),
    ]),
  ),
  stair: fc.record({
    rise: between(8, 400).map(String),
    maxRiser: between(4, 8).map(String),
    tread: between(1, 90).map(String),
  }),
  traverse: fc.record({ width: size.map(String), height: size.map(String) }),
};

/** These are drawn to show a meaning, and the box's width runs back at half its size. */
const SHARE = {
  'box width': 0.5,
  'rafter pitch': 0,
  'spacing maxSpacing': 0,
  'stair maxRiser': 0,
};

const bearing = ([x, y], [toX, toY]) =>
  (Math.atan2(toY - y, toX - x) * 180) / Math.PI;

test.each(Object.keys(PROBLEMS))(
  'the sketch of %s measures what was solved, and its labels keep apart and inside',
  id => {
    fc.assert(
      fc.property(
        PROBLEMS[id],
        fc.constantFrom('en', 'es'),
        fc.constantFrom(276, 340),
        (inputs, language, width) => {
          const solution = outcomeFor(id, inputs);
          const shapes = shapesOf(solution);
          for (const shape of shapes.filter(({ type }) => type !== 'stroke')) {
            const value = Math.abs(
              solution.values.get(shape.id)?.toNumber() ?? 0,
            );
            const share = SHARE[`${id} ${shape.id}`] ?? 1;
            const { at, from, to } = shape;
            if (share > 0 && value > 0) {
              expectNear(
                at
                  ? (bearing(at, to) - bearing(at, from) + 360) % 360
                  : Math.hypot(to[0] - from[0], to[1] - from[1]),
                value * share,
                1e-5,
              );
            }
          }
          const sketch = solvedSketch(
            answersOf(solution),
            width,
            184,
            CATALOGUE[language],
          );
          const { labels, height, toScale, paths } = sketch;
          const main = shapes.filter(
            shape => shape.type !== 'stroke' && !shape.minor,
          );
          expect(labels).toHaveLength(main.length + (toScale ? 0 : 1));
          const isInside = ([x, y]) =>
            x >= 0 && x <= width && y >= 0 && y <= height;
          expect(
            labels
              .flatMap(box => [
                [box.left, box.top],
                [box.left + box.width, box.top + box.height],
              ])
              .every(isInside),
          ).toBe(true);
          expect(paths.flatMap(({ points }) => points).every(isInside)).toBe(
            true,
          );
          const apart = (a, b) =>
            a.left + a.width <= b.left || a.top + a.height <= b.top;
          expect(
            labels.every((a, index) =>
              labels.slice(index + 1).every(b => apart(a, b) || apart(b, a)),
            ),
          ).toBe(true);
        },
      ),
      { numRuns: 60 },
    );
  },
);

test('a shape is drawn to scale, unless it is too thin to read, and then it says so', () => {
  const drawn = (length, width) =>
    solvedSketch(
      answersOf(outcomeFor('squareUp', { length, width })),
      340,
      184,
      CATALOGUE.en,
    );
  const [[left, bottom], , [right, top]] = drawn('30', '10').paths[0].points;
  expectNear((right - left) / (bottom - top), 3);
  expect(drawn('30', '10').description).toBe(
    'Sketch. Diagonal 31 and 5/8 inches. Length 30 inches. Width 10 inches',
  );
  expect(drawn('300', '1').description).toMatch('Not to scale');
});

test('elbows that overlap are not drawn', () => {
  expect(
    shapesOf(
      outcomeFor('offset', {
        offset: '6',
        angle: '60',
        radius: '18',
        width: '12',
      }),
    ),
  ).toEqual([]);
});

// A duct's airflow and friction are no part of its shape.
const PLAIN = FORMS.filter(
  ({ id, layout }) =>
    id !== 'ductSize' && layout.every(({ type }) => type !== 'fold'),
);

test.each([
  ...PLAIN.map(({ id }) => [id, {}]),
  ['rafter', { roof: 'irregular' }],
])('every field of %s is picked out on the small sketch', (id, choices) => {
  const form = formById(id);
  const unmarked = variantOf(form, choices).inputs.filter(
    field =>
      !fieldSketch(form, choices, field.id, 340, 80, CATALOGUE.en).paths.some(
        ({ strong }) => strong,
      ),
  );
  expect(unmarked.map(field => field.id)).toEqual([]);
});
