import fc from 'fast-check';
import {
  between,
  expectNear,
  keysFor,
  solved,
  valuesOf,
} from '../../../tests/helpers';
import { DEFAULT_SETTINGS } from '../settings';
import { CATALOGUE } from '../strings/catalogue';
import { failureLine } from '../strings/describe';
import { FORMS } from './catalogue';
import { choiceList, inputsOf } from './layout';
import { powerCurve } from './powerCurve';
import { present } from './present';
import { fill } from './script';
import { Failure, solve } from './solve';

const { PI, sin, cos, tan, atan, hypot, sqrt, acos } = Math;
const rad = degrees => (degrees * PI) / 180;
const deg = radians => (radians * 180) / PI;
const pairs = (...ids) =>
  ids.flatMap((a, index) => ids.slice(index + 1).map(b => [a, b]));
const singles = (...ids) => ids.map(id => [id]);
const each = (firsts, seconds) => firsts.flatMap(a => seconds.map(b => [a, b]));

/** Each figure from two sizes and an acute angle, in inches and degrees, and the sets of inputs that fix it. */
const FIGURES = {
  polar: [
    (r, _, t) => ({
      x: r * cos(rad(t)),
      y: r * sin(rad(t)),
      radius: r,
      angle: t,
    }),
    pairs('x', 'y', 'radius', 'angle'),
  ],
  segment: [
    (r, _, t) => ({
      radius: r,
      angle: 2 * t,
      chord: 2 * r * sin(rad(t)),
      rise: r - r * cos(rad(t)),
      arc: r * rad(2 * t),
      sectorArea: r * r * rad(t),
      segmentArea: r * r * (rad(t) - sin(rad(t)) * cos(rad(t))),
    }),
    [
      ...pairs('chord', 'rise', 'radius', 'angle'),
      ...each(['arc'], ['radius', 'angle']),
    ],
  ],
  ratios: [
    (_, __, t) => ({
      angle: t,
      sin: sin(rad(t)),
      cos: cos(rad(t)),
      tan: tan(rad(t)),
    }),
    singles('angle', 'sin', 'cos', 'tan'),
  ],
  rightTriangle: [
    (run, _, t) => ({
      run,
      rise: run * tan(rad(t)),
      diagonal: run / cos(rad(t)),
      angle: t,
    }),
    pairs('run', 'rise', 'diagonal', 'angle'),
  ],
  triangle: [
    (a, b, t) => {
      const angleC = 1.9 * t;
      const c = hypot(a - b * cos(rad(angleC)), b * sin(rad(angleC)));
      const angleA = deg(acos((b - a * cos(rad(angleC))) / c));
      const s = (a + b + c) / 2;
      return {
        a,
        b,
        c,
        angleA,
        angleB: 180 - angleA - angleC,
        angleC,
        area: sqrt(s * (s - a) * (s - b) * (s - c)),
      };
    },
    [
      'a b c',
      'a b angleC',
      'b c angleA',
      'a c angleB',
      'a angleB angleC',
      'a angleA angleB',
    ].map(ids => ids.split(' ')),
  ],
  offset: [
    (width, extra, angle) => {
      const radius = width;
      const offset = 2 * radius + extra;
      // Each elbow moves the duct over by R(1 − cos θ) and along by R sin θ.
      const straight =
        (offset - 2 * radius * (1 - cos(rad(angle)))) / sin(rad(angle));
      return {
        offset,
        angle,
        radius,
        width,
        straight,
        overall: 2 * radius * sin(rad(angle)) + straight * cos(rad(angle)),
        heelWrapper: 1.5 * radius * rad(angle),
        throatWrapper: 0.5 * radius * rad(angle),
      };
    },
    [['offset', 'angle', 'radius', 'width']],
  ],
  ogee: [
    (radius, _, t) => ({
      radius,
      bendAngle: t,
      length: 2 * radius * sin(rad(t)),
      offset: 2 * radius * (1 - cos(rad(t))),
      wrapper: 2 * radius * rad(t),
    }),
    [['length', 'offset']],
  ],
  box: [
    (length, width, height) => ({
      length,
      width,
      height,
      area: length * width,
      volume: length * width * height,
    }),
    [['length', 'width', 'height']],
  ],
  circle: [
    d => ({
      diameter: d,
      radius: d / 2,
      circumference: PI * d,
      area: (PI * d * d) / 4,
    }),
    singles('diameter', 'radius', 'circumference', 'area'),
  ],
  column: [
    (r, height) => ({
      radius: r,
      diameter: 2 * r,
      height,
      area: 2 * PI * r * (r + height),
      volume: PI * r * r * height,
    }),
    each(['radius', 'diameter'], ['height']),
  ],
  cone: [
    (r, height) => ({
      radius: r,
      diameter: 2 * r,
      height,
      lateralArea: PI * r * hypot(r, height),
      volume: (PI * r * r * height) / 3,
    }),
    each(['radius', 'diameter'], ['height']),
  ],
  rafter: [
    (run, rise) => ({
      run,
      rise,
      span: 2 * run,
      pitch: (12 * rise) / run,
      common: hypot(run, rise),
      level: deg(atan(run / rise)),
      hip: hypot(run, run, rise),
      hipPlumb: deg(atan(rise / run / sqrt(2))),
      cheek: 45,
    }),
    [['pitch', 'rise'], ...each(['pitch', 'rise'], ['run', 'span'])],
  ],
  slope: [
    (run, drop) => ({
      run,
      drop,
      slope: (12 * drop) / run,
      percent: (100 * drop) / run,
      angle: deg(atan(drop / run)),
    }),
    [['run', 'drop'], ...each(['run', 'drop'], ['slope', 'percent', 'angle'])],
  ],
  squareUp: [
    (length, width) => ({ length, width, diagonal: hypot(length, width) }),
    pairs('length', 'width', 'diagonal'),
  ],
};

function inchPower(id) {
  if (/angle|plumb|level|cheek|^(sin|cos|tan|percent)$/i.test(id)) {
    return 0;
  }
  return id === 'volume' ? 3 : /area/i.test(id) ? 2 : 1;
}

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
          const figure = figureOf(first, second, angle);
          for (const set of sets) {
            const values = valuesOf(
              id,
              Object.fromEntries(
                set.map(name => [name, keysFor(figure[name])]),
              ),
            );
            for (const [name, wanted] of Object.entries(figure)) {
              expectNear(
                values[name],
                wanted * 0.0254 ** inchPower(name),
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

test.each([
  [
    'the oldest value gives way',
    'rightTriangle',
    { run: '9', rise: '3', diagonal: '5' },
    {},
    { run: '4 IN' },
  ],
  [
    'radius and span are not typed twice',
    'rafter',
    { run: '9', pitch: '5', span: '24' },
    {},
    { common: '13 IN' },
  ],
  [
    'a bare length is millimetres under metric',
    'squareUp',
    { length: '3', width: '4' },
    { dimensionFormat: 'metric' },
    { diagonal: '5 MM' },
  ],
  [
    'slope stays in inches under metric',
    'slope',
    { run: '48 m', slope: '1 / 4' },
    { dimensionFormat: 'metric' },
    { drop: '1 M' },
  ],
  [
    'a bare angle follows the mode',
    'segment',
    { radius: '10', angle: '2' },
    { angleMode: 'rad' },
    { arc: '20 IN' },
  ],
  [
    'a slash with no numerator divides',
    'squareUp',
    { length: '6 ft / 2', width: '4 ft' },
    {},
    { diagonal: '5 FT' },
  ],
  [
    'a point behind the origin',
    'polar',
    { x: '3 neg', y: '4 neg' },
    {},
    { angle: '-126.8699°' },
  ],
  [
    'a right angle has a sine',
    'ratios',
    { angle: '90' },
    {},
    { sin: '1', cos: '0' },
  ],
  [
    'the riser can be finer than 1/32',
    'stair',
    { rise: '100', maxRiser: '7.5' },
    { fractionDenominator: 64 },
    { riser: '7-9/64 IN' },
  ],
])('%s', (_, id, inputs, settings, results) => {
  expect(solved(id, inputs, settings).results).toMatchObject(results);
});

test.each([
  ['segment', { chord: '30', radius: '10' }, 'error', "Chord: Can't be longer"],
  ['segment', { chord: '24', rise: '0' }, 'error', 'Rise: Must be above zero'],
  [
    'rafter',
    { pitch: '7 / 12', run: '10 ft' },
    'error',
    'Pitch: Type the inches alone',
  ],
  ['triangle', { a: '1', b: '2', c: '3' }, 'triangle', 'Side c: Each side'],
  [
    'rightTriangle',
    { diagonal: '3', run: '4' },
    'triangle',
    'Diagonal: Must be the longest',
  ],
  [
    'offset',
    { offset: '12', angle: '0' },
    'error',
    'Elbow angle: Must be above zero',
  ],
  [
    'ogee',
    { length: '12', offset: '12', width: '13' },
    'error',
    "Duct width: The radius can't",
  ],
  [
    'box',
    { length: '2 ft ft', width: '3' },
    'mismatch',
    'Length: Needs a length, not an area',
  ],
  [
    'fanLaws',
    { sp1: '0.5 in', cfm1: '1', cfm2: '2' },
    'mismatch',
    'Static (Now): Needs a pressure, not a length',
  ],
  [
    'fanLaws',
    { cfm1: '2000', rpm2: '1200' },
    'needMore',
    'Fan speed (Now): No value yet',
  ],
  ['fanLaws', { motorHp: '5' }, 'needMore', 'Airflow (Now)'],
  [
    'velocity',
    { vp: '1', altitude: '20001' },
    'error',
    'Altitude: Must be from',
  ],
  ['velocity', { cfm: '500', velocity: '0' }, 'error', 'Velocity: '],
  ['velocity', {}, 'needMore', 'Velocity pressure: No value yet'],
  [
    'traverse',
    { readings: ['0.2', '1 / 0'] },
    'error',
    "Reading 2: Can't divide",
  ],
])('%s with %j names the field', (id, inputs, headline, line) => {
  const failure = solve(FORMS[id], fill(FORMS[id], inputs, DEFAULT_SETTINGS));
  expect(failure.fault.headline).toBe(headline);
  expect(failureLine(FORMS[id], failure, CATALOGUE.en)).toContain(line);
});

const anyKeys = fc.oneof(
  { weight: 12, arbitrary: between(0.01, 100).map(String) },
  fc.constantFrom(
    '0',
    '1',
    '90',
    '180',
    '360',
    '3 neg',
    '2 ft',
    '1 / 0',
    '1 ee 300',
    '1 ee 300 neg',
    '5 m m',
    '30 dms',
    'neg',
  ),
);

test.each(Object.values(FORMS).map(form => [form.id, form]))(
  '%s survives random input',
  (id, form) => {
    const fields = [...new Set(inputsOf(form.layout).map(field => field.id))];
    const entry = fc
      .constantFrom(...fields)
      .chain(name =>
        fc.tuple(
          fc.constant(name),
          name === 'readings' ? fc.array(anyKeys) : anyKeys,
        ),
      );
    const chosen = fc.record(
      Object.fromEntries(
        choiceList(form).map(c => [c.id, fc.constantFrom(...c.options)]),
      ),
    );
    let answered = 0;
    fc.assert(
      fc.property(
        chosen,
        fc.array(entry, { maxLength: fields.length + 1, size: 'max' }),
        (choices, entries) => {
          const outcome = solve(
            form,
            fill(
              form,
              { ...choices, ...Object.fromEntries(entries) },
              DEFAULT_SETTINGS,
            ),
          );
          if (outcome instanceof Failure) {
            expect(fields).toContain(outcome.place.id);
            return;
          }
          answered++;
          const { results, steps, textOf } = present(
            form,
            outcome,
            DEFAULT_SETTINGS,
          );
          const shown = [...results.values(), ...steps];
          const words = [
            ...shown.map(({ text, working }) => `${text} ${working ?? ''}`),
            ...outcome.notes.flatMap(note => CATALOGUE.en.notes[note](textOf)),
          ];
          expect(words.join('\n')).not.toMatch(
            /NaN|Infinity|undefined|[{}]| {2}/,
          );
          const lengths = shown.filter(
            ({ field }) => field.measure.setsUnit && !/^[xy]$/.test(field.id),
          );
          expect(lengths.filter(({ text }) => text.startsWith('-'))).toEqual(
            [],
          );
          expect(
            JSON.stringify(
              powerCurve(outcome.values, DEFAULT_SETTINGS)?.curve ?? [],
            ),
          ).not.toMatch('null');
        },
      ),
      { numRuns: id === 'fanLaws' ? 1500 : 250 },
    );
    expect(answered).toBeGreaterThan(10);
  },
);

test("the working shows the user's own numbers", () => {
  const workings = (id, inputs) => {
    const form = FORMS[id];
    const { results } = present(
      form,
      solve(form, fill(form, inputs, DEFAULT_SETTINGS)),
      DEFAULT_SETTINGS,
    );
    return [...results.values()].map(({ working }) => working);
  };
  expect(
    workings('fanLaws', { rpm1: '1000', sp1: '0.5', rpm2: '1200' }),
  ).toContain('0.5 IN WC × 1.2² = 0.72 IN WC');
  expect(workings('velocity', { vp: '0.25' })).toContain(
    '4005 × √(0.25 IN WC) = 2002.5 FPM',
  );
});
