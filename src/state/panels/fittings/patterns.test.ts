/** Each pattern is folded back up, against the fitting as it is built here in space. Sizes are in inches. */
import fc from 'fast-check';
import { between, keysFor, outcomeFor } from '../../../../tests/helpers';
import { answersOf } from '../../forms/present/answers';
import { solvedSketch } from '../../forms/sketch/sketches';
import { CATALOGUE } from '../../strings/catalogue';

const { PI, sin, cos, tan, hypot, abs } = Math;

function solve(id, sizes) {
  const { divisions = 12, ...rest } = sizes;
  const typed = Object.entries(rest).map(([name, size]) => [
    name,
    keysFor(size),
  ]);
  const solution = outcomeFor(id, {
    ...('divisions' in sizes && { divisions: String(divisions) }),
    ...Object.fromEntries(typed),
  });
  const inches = value => value.toNumber() / 0.0254;
  return {
    solution,
    ...Object.fromEntries(
      [...solution.values].map(([name, value]) => [name, inches(value)]),
    ),
    ...Object.fromEntries(
      [...solution.columns].map(([name, cells]) => [name, cells.map(inches)]),
    ),
  };
}

const apart = (a, b) => hypot(...a.map((value, axis) => value - b[axis]));
const zip = (xs, ys) => xs.map((x, at) => [x, ys[at]]);
const range = count => Array.from({ length: count }, (_, at) => at);
const near = (actual, wanted, within = 1e-4) =>
  expect(abs(actual - wanted)).toBeLessThanOrEqual(within);

const size = between(3, 60);
const length = fc.oneof(between(1, 6), between(6, 96));
const divisions = fc.constantFrom(12, 16, 24);
const FINE = 9600;

/** Lays a strip of thin triangles down by their sides alone, going left with end 2 up. `rungs` are pairs of points in space. */
function layDown(rungs) {
  const third = (a, b, fromA, fromB) => {
    const base = apart(a, b);
    const along = (fromA ** 2 - fromB ** 2 + base ** 2) / (2 * base);
    const out = Math.sqrt(Math.max(0, fromA ** 2 - along ** 2));
    const [dx, dy] = [(b[0] - a[0]) / base, (b[1] - a[1]) / base];
    return [a[0] + along * dx - out * dy, a[1] + along * dy + out * dx];
  };
  const flat = [
    [
      [0, 0],
      [0, apart(...rungs[0])],
    ],
  ];
  rungs.slice(1).forEach(([one, two], at) => {
    const [[lastOne, lastTwo], [a, b]] = [rungs[at], flat[at]];
    const nextA =
      apart(one, lastOne) === 0
        ? a
        : third(a, b, apart(lastOne, one), apart(lastTwo, one));
    flat.push([
      nextA,
      apart(two, lastTwo) === 0
        ? b
        : third(nextA, b, apart(one, two), apart(lastTwo, two)),
    ]);
  });
  return flat;
}

/** The same figure but for a turn and a shift, and so not its mirror image. */
function expectSameFigure(points, wanted, within) {
  const far = range(points.length).reduce((best, at) =>
    apart(wanted[at], wanted[0]) > apart(wanted[best], wanted[0]) ? at : best,
  );
  const aligned = all => {
    const [x0, y0] = all[0];
    const tilt = Math.atan2(all[far][1] - y0, all[far][0] - x0);
    return all.map(([x, y]) => [
      (x - x0) * cos(tilt) + (y - y0) * sin(tilt),
      (y - y0) * cos(tilt) - (x - x0) * sin(tilt),
    ]);
  };
  const [ours, theirs] = [aligned(points), aligned(wanted)];
  near(
    Math.max(...ours.map((point, at) => apart(point, theirs[at]))),
    0,
    within,
  );
}

function expectOnBlank(points, { blankWidth, blankHeight }) {
  expect(
    points.every(
      ([x, y]) =>
        x > -1e-6 &&
        y > -1e-6 &&
        x < blankWidth + 1e-6 &&
        y < blankHeight + 1e-6,
    ),
  ).toBe(true);
}

const anyReducer = fc
  .record({
    diameter1: size,
    diameter2: fc.option(size),
    length,
    offset: fc.oneof(fc.constant(0), between(0, 30)),
    divisions,
  })
  .map(given => ({ ...given, diameter2: given.diameter2 ?? given.diameter1 }));

test("a reducer's points are its true surface unrolled, and its true lengths are those in space", () => {
  fc.assert(
    fc.property(anyReducer, given => {
      const got = solve('reducer', given);
      const [r1, r2, count] = [
        given.diameter1 / 2,
        given.diameter2 / 2,
        given.divisions,
      ];
      const rungAt = turn => [
        [r1 * cos(turn), r1 * sin(turn), 0],
        [given.offset + r2 * cos(turn), r2 * sin(turn), given.length],
      ];
      const flat = layDown(
        range(FINE + 1).map(at => rungAt((2 * PI * at) / FINE)),
      );
      const stations = flat.filter((_, at) => at % (FINE / count) === 0);
      const whole = (xs, mirror, ys) => [
        ...zip(xs, ys),
        ...zip(mirror, ys).reverse().slice(1),
      ];
      const points = [
        ...whole(got.x1, got.mirror1, got.y1),
        ...whole(got.x2, got.mirror2, got.y2),
      ];
      expectSameFigure(
        points,
        [...stations.map(([a]) => a), ...stations.map(([, b]) => b)],
        1 / 256,
      );
      expectOnBlank(points, got);
      near(got.step1 * count, 2 * PI * r1);
      const station = at => rungAt((2 * PI * at) / count);
      expect(got.elements).toHaveLength(given.offset > 0 ? count / 2 + 1 : 0);
      got.elements.forEach((element, at) =>
        near(element, apart(...station(at))),
      );
      got.diagonals.forEach((diagonal, at) =>
        near(diagonal, apart(station(at)[0], station(at + 1)[1])),
      );
      if (got.chord) {
        near(
          got.chord,
          apart(flat[0][r1 > r2 ? 0 : 1], flat[FINE][r1 > r2 ? 0 : 1]),
          1 / 256,
        );
      }
    }),
    { numRuns: 60 },
  );
});

const gap = fc.oneof(fc.constant(0), between(-30, 40));
const anySquareToRound = fc.record({
  width: size,
  height: size,
  diameter: size,
  length,
  left: gap,
  top: gap,
  divisions,
});

test("a square-to-round's points are its true surface unrolled, inside up, and fill its blank", () => {
  fc.assert(
    fc.property(anySquareToRound, given => {
      const got = solve('squareToRound', given);
      const { width, height, diameter, left, top, divisions: count } = given;
      // Seen from end 1, x is to the right and y is up.
      const onRound = share => [
        left + (diameter / 2) * (1 + sin(2 * PI * share)),
        height - top - (diameter / 2) * (1 - cos(2 * PI * share)),
        given.length,
      ];
      const corners = {
        B: [width, height, 0],
        C: [width, 0, 0],
        D: [0, 0, 0],
        A: [0, height, 0],
      };
      const seam = [Math.min(width, Math.max(0, onRound(0)[0])), height, 0];
      const quarter = FINE / 4;
      const fans = Object.values(corners).flatMap((corner, at) =>
        range(quarter + 1).map(step => [
          corner,
          onRound((at * quarter + step) / FINE),
        ]),
      );
      const flat = layDown([[seam, onRound(0)], ...fans, [seam, onRound(1)]]);
      const end1 = [
        0,
        ...range(4).map(at => 1 + at * (quarter + 1)),
        flat.length - 1,
      ].map(at => flat[at][0]);
      const end2 = range(count + 1).map(station => {
        const step = (station * FINE) / count;
        return flat[1 + step + Math.min(3, Math.floor(step / quarter))][1];
      });
      const points = [...zip(got.x1, got.y1), ...zip(got.x2, got.y2)];
      expectSameFigure(points, [...end1, ...end2], 1 / 256);
      expectOnBlank(points, got);
      const along = flat
        .flat()
        .map(
          ([x, y]) =>
            (x * (end1[2][0] - end1[3][0]) + y * (end1[2][1] - end1[3][1])) /
            width,
        );
      near(got.blankWidth, Math.max(...along) - Math.min(...along), 1 / 256);
      near(got.seam, apart(seam, onRound(0)));
      Object.entries(corners).forEach(([name, corner], at) =>
        got[`corner${name}`].forEach((trueLength, line) =>
          near(trueLength, apart(corner, onRound(at / 4 + line / count))),
        ),
      );
    }),
    { numRuns: 60 },
  );
});

const anyTransition = fc.record({
  width1: size,
  height1: size,
  width2: size,
  height2: size,
  length,
  left: gap,
  top: gap,
});

test("a transition's blanks meet at every corner, with edges as long as those in space", () => {
  fc.assert(
    fc.property(anyTransition, given => {
      const got = solve('transition', given);
      const { width1, height1, width2, height2, left, top } = given;
      const [right, bottom] = [width1 - width2 - left, height1 - height2 - top];
      const { rows } = got.solution.form.listings(got.solution.known)[0];
      // Each blank's left and right edge, by the gaps at that corner of the fitting.
      const CORNERS = [
        [
          [top, right],
          [top, left],
        ],
        [
          [right, bottom],
          [right, top],
        ],
        [
          [bottom, left],
          [bottom, right],
        ],
        [
          [left, top],
          [left, bottom],
        ],
      ];
      rows.forEach(({ cells }, at) => {
        const [end1, end2, slant, inset] = cells.map(({ id }) => got[id]);
        near(hypot(slant, inset), hypot(given.length, ...CORNERS[at][0]));
        near(
          hypot(slant, end1 - end2 - inset),
          hypot(given.length, ...CORNERS[at][1]),
        );
      });
    }),
  );
});

const anyTee = fc
  .tuple(
    size,
    fc.oneof(fc.constant(0), between(0, 40)),
    between(15, 90),
    divisions,
  )
  .map(([diameter, more, angle, count]) => ({
    diameter,
    main: diameter + more,
    angle,
    divisions: count,
  }));

test("a tee's edge lies on its main, and the hole wraps onto that same edge", () => {
  fc.assert(
    fc.property(anyTee, given => {
      const got = solve('tee', given);
      const [r, R, lean] = [
        given.diameter / 2,
        given.main / 2,
        (given.angle * PI) / 180,
      ];
      // The main runs along x. The crotch is on its top at x = 0, and the branch leans toward +x.
      got.ordinates.forEach((ordinate, station) => {
        const turn = (2 * PI * station) / given.divisions;
        const back = r * (1 - cos(turn));
        const edge = [
          -back * sin(lean) - ordinate * cos(lean),
          r * sin(turn),
          R + back * cos(lean) - ordinate * sin(lean),
        ];
        const wrapped = got.holeAcross[station] / R;
        near(hypot(edge[1], edge[2]), R);
        near(
          apart(edge, [
            -got.holeAlong[station],
            R * sin(wrapped),
            R * cos(wrapped),
          ]),
          0,
          1e-3,
        );
        near(got.around[station], r * turn);
      });
      expect(got.ordinates).toHaveLength(given.divisions / 2 + 1);
    }),
    { numRuns: 60 },
  );
});

const anyGoredElbow = fc
  .tuple(
    size,
    between(0.5, 40),
    between(10, 170),
    fc.integer({ min: 2, max: 12 }),
    divisions,
  )
  .map(([diameter, throat, angle, pieces, count]) => ({
    diameter,
    radius: diameter / 2 + throat,
    angle,
    pieces,
    divisions: count,
  }));

test('gores laid end to end meet, and arrive at the far end of the elbow', () => {
  fc.assert(
    fc.property(anyGoredElbow, given => {
      const got = solve('goredElbow', given);
      const { radius, diameter, pieces } = given;
      const whole = (given.angle * PI) / 180;
      got.ordinates.forEach((ordinate, station) => {
        const start =
          radius - (diameter / 2) * cos((2 * PI * station) / given.divisions);
        const end = range(pieces).reduce(
          ([x, y], piece) => {
            const run =
              piece % (pieces - 1) === 0 ? ordinate : got.goreWidths[station];
            const turned = (whole * piece) / (pieces - 1);
            return [x - run * sin(turned), y + run * cos(turned)];
          },
          [start, 0],
        );
        near(apart(end, [start * cos(whole), start * sin(whole)]), 0);
      });
      near(got.heel - got.throat, 2 * diameter * tan(whole / (2 * pieces - 2)));
      near(2 * got.around.at(-1), PI * diameter);
    }),
    { numRuns: 60 },
  );
});

const anyElbow = fc.record({
  width: size,
  throatRadius: size,
  angle: between(5, 180),
  straight: between(0, 12),
});

test("an elbow's wrappers are as long as its cheek's edges", () => {
  fc.assert(
    fc.property(anyElbow, given => {
      const { solution, throatWrapper, heelWrapper } = solve('elbow', given);
      const values = Object.fromEntries(
        [...solution.values].map(([id, value]) => [id, value.toNumber()]),
      );
      const edges = solution.form
        .pattern(values, solution.known)
        .filter(({ style }) => style === 'seam');
      edges.forEach(({ points }, at) => {
        const drawn =
          points
            .slice(1)
            .reduce((sum, point, last) => sum + apart(point, points[last]), 0) /
          0.0254;
        near(drawn / [throatWrapper, heelWrapper][at], 1, 1e-3);
      });
      expect(edges).toHaveLength(2);
    }),
  );
});

test.each(
  Object.entries({
    elbow: anyElbow,
    transition: anyTransition,
    reducer: anyReducer,
    squareToRound: anySquareToRound,
    goredElbow: anyGoredElbow,
    tee: anyTee,
  }),
)(
  'on a small phone, the pattern of %s is to scale, no label covers another, and each row lights a line',
  (id, sizes) => {
    fc.assert(
      fc.property(
        sizes,
        fc.constantFrom('en', 'es'),
        fc.nat(),
        (given, language, pick) => {
          const { solution } = solve(id, given);
          const rows = solution.form
            .listings(solution.known)
            .flatMap(table => table.rows.map((_, row) => `${table.id} ${row}`));
          const { labels, paths, toScale, height } = solvedSketch(
            answersOf(solution),
            300,
            182,
            CATALOGUE[language],
            rows[pick % rows.length],
          );
          const clear = (a, b) =>
            a.left + a.width <= b.left || a.top + a.height <= b.top;
          expect({
            toScale,
            isLit: paths.some(({ strong }) => strong),
            saysFace: labels.some(
              ({ lines }) => lines[0] === CATALOGUE[language].form.insideUp,
            ),
            isInside: paths
              .flatMap(({ points }) => points)
              .every(([x, y]) => x >= 0 && x <= 300 && y >= 0 && y <= height),
            areApart: labels.every((a, at) =>
              labels.slice(at + 1).every(b => clear(a, b) || clear(b, a)),
            ),
          }).toEqual({
            toScale: true,
            isLit: true,
            saysFace: true,
            isInside: true,
            areApart: true,
          });
        },
      ),
      { numRuns: 50 },
    );
  },
);
