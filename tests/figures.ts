const { PI, sin, cos, tan, atan, hypot, sqrt, acos } = Math;
const rad = degrees => (degrees * PI) / 180;
const deg = radians => (radians * 180) / PI;
const pairs = (...ids) =>
  ids.flatMap((a, index) => ids.slice(index + 1).map(b => [a, b]));
const singles = (...ids) => ids.map(id => [id]);
const each = (firsts, seconds) => firsts.flatMap(a => seconds.map(b => [a, b]));

/** Each figure from two sizes and an acute angle, in inches and degrees, and the sets of inputs that fix it. */
export const FIGURES = {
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
        travel: offset / sin(rad(angle)),
        run: offset / tan(rad(angle)),
        overall: 2 * radius * sin(rad(angle)) + straight * cos(rad(angle)),
        heelWrapper: 1.5 * radius * rad(angle),
        throatWrapper: 0.5 * radius * rad(angle),
      };
    },
    [...pairs('offset', 'angle', 'travel', 'run'), ['offset', 'overall']].map(
      ids => [...ids, 'radius', 'width'],
    ),
  ],
  ogee: [
    (radius, _, t) => ({
      radius,
      bendAngle: t,
      length: 2 * radius * sin(rad(t)),
      offset: 2 * radius * (1 - cos(rad(t))),
      wrapper: 2 * radius * rad(t),
    }),
    pairs('length', 'offset', 'radius'),
  ],
  box: [
    (length, width, height) => ({
      length,
      width,
      height,
      area: length * width,
      volume: length * width * height,
    }),
    [
      'length width height',
      'length width volume',
      'length height volume',
      'width area height',
      'length area volume',
    ].map(ids => ids.split(' ')),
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
    [
      ...each(['radius', 'diameter'], ['height', 'volume']),
      ['height', 'volume'],
    ],
  ],
  cone: [
    (r, height) => ({
      radius: r,
      diameter: 2 * r,
      height,
      slant: hypot(r, height),
      lateralArea: PI * r * hypot(r, height),
      volume: (PI * r * r * height) / 3,
    }),
    [...each(['radius', 'diameter'], ['height', 'slant']), ['height', 'slant']],
  ],
  rafter: [
    (run, rise) => ({
      run,
      rise,
      span: 2 * run,
      pitch: (12 * rise) / run,
      common: hypot(run, rise),
      plumb: deg(atan(rise / run)),
      level: deg(atan(run / rise)),
      hip: hypot(run, run, rise),
      hipPlumb: deg(atan(rise / run / sqrt(2))),
      cheek: 45,
    }),
    [
      ...each(['pitch', 'plumb'], ['rise', 'common']),
      ...each(['pitch', 'plumb', 'rise', 'common'], ['run', 'span']),
      ['rise', 'common'],
    ],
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
  spacing: [
    (length, margin) => ({
      length: length + 2 * margin,
      margin,
      spaces: 7,
      maxSpacing: length / 6.5,
      spacing: length / 7,
    }),
    [
      ['length', 'margin', 'spaces'],
      ['length', 'margin', 'maxSpacing'],
    ],
  ],
  squareUp: [
    (length, width) => ({ length, width, diagonal: hypot(length, width) }),
    pairs('length', 'width', 'diagonal'),
  ],
};

export function inchPower(id) {
  if (
    /angle|plumb|level|cheek|^(sin|cos|tan|percent|pitch|slope|spaces)$/i.test(
      id,
    )
  ) {
    return 0;
  }
  return id === 'volume' ? 3 : /area/i.test(id) ? 2 : 1;
}
