/** Fits a sketch to its frame, with its dimension lines and labels. */
import { Callout, Dimension, ORIGIN, Point, Shape } from '../define/shapes';
import { boxAround, cornersOf, Drawing, Label, Path } from './drawing';
import { labelAt, spread } from './labels';

const MARGIN = 6;
/** How far one step out puts a dimension line. */
const STEP = 11;
/** A label on a line this short takes two rows. */
const SHORT = 110;
const CAPTION = 14;
const TICK = 3.5;
const CORNER_RADIUS = 20;
/** A shape thinner than this is stretched to it. */
const THINNEST = 1 / 7;

export interface Options {
  readonly width: number;
  readonly height: number;
  /** The name and value of each dimension that is to be drawn. */
  readonly wordsFor: (
    id: string,
    isMinor: boolean,
  ) => readonly string[] | undefined;
  /** Nothing, for a callout that is left out. */
  readonly textFor: (callout: Callout) => string | undefined;
  /** A field, or the `rowKey` of a row of results. */
  readonly strong: string | undefined;
  readonly outOfScale: string;
  /** A pattern is never stretched, and says which face is up. */
  readonly faceUp?: string;
  /** Takes no more of its height than it needs. */
  readonly trims?: boolean;
}

interface Parts {
  readonly paths: Path[];
  readonly labels: Label[];
}

const along = ([x, y]: Point, [dx, dy]: Point, distance: number): Point => [
  x + dx * distance,
  y + dy * distance,
];

function dimensionParts(
  from: Point,
  to: Point,
  { away }: Dimension,
  words: readonly string[],
  strong: boolean,
  room: number,
): Parts {
  const length = Math.hypot(to[0] - from[0], to[1] - from[1]);
  const [dx, dy] =
    length > 0
      ? [(to[0] - from[0]) / length, (to[1] - from[1]) / length]
      : [1, 0];
  const turn = away < 0 ? -1 : 1;
  const side: Point = [dy * turn, -dx * turn];
  const [start, end] = [
    along(from, side, Math.abs(away) * STEP),
    along(to, side, Math.abs(away) * STEP),
  ];
  const tick = (at: Point): Path => ({
    points: [along(at, side, -TICK), along(at, side, TICK)],
    style: 'measure',
    strong,
  });
  const lines =
    Math.abs(dx) > 0.9 && length > SHORT ? [words.join(' ')] : words;
  return {
    paths: [
      { points: [from, start], style: 'guide', strong: false },
      { points: [to, end], style: 'guide', strong: false },
      { points: [start, end], style: 'measure', strong },
      tick(start),
      tick(end),
    ],
    labels: [
      labelAt(along(start, [dx, dy], length / 2), side, lines, strong, room),
    ],
  };
}

function cornerParts(
  at: Point,
  from: Point,
  to: Point,
  words: readonly string[],
  strong: boolean,
  room: number,
): Parts {
  const bearing = ([x, y]: Point): number => Math.atan2(at[1] - y, x - at[0]);
  const start = bearing(from);
  const sweep = (bearing(to) - start + 2 * Math.PI) % (2 * Math.PI);
  const heading = (share: number): Point => [
    Math.cos(start + sweep * share),
    -Math.sin(start + sweep * share),
  ];
  const points = Array.from({ length: 17 }, (_, index) =>
    along(at, heading(index / 16), CORNER_RADIUS),
  );
  // The angle's mark says what it is, so its value alone will do.
  const lines = words.slice(-1);
  return {
    paths: [{ points, style: 'measure', strong }],
    labels: [
      labelAt(
        along(at, heading(0.5), CORNER_RADIUS),
        heading(0.5),
        lines,
        strong,
        room,
      ),
    ],
  };
}

function partsOf(
  shape: Shape,
  place: (point: Point) => Point,
  { wordsFor, textFor, strong, width }: Options,
): Parts {
  const room = width - 2 * MARGIN;
  if (shape.type === 'stroke') {
    const isStrong = [...shape.ids, ...(shape.rows ?? [])].some(
      id => id === strong,
    );
    return {
      paths: [
        {
          points: shape.points.map(place),
          style: shape.style,
          strong: isStrong,
        },
      ],
      labels: [],
    };
  }
  if (shape.type === 'callout') {
    const { at, side, id, rows = [] } = shape;
    const text = textFor(shape);
    const isStrong = [id, ...rows].some(one => one && one === strong);
    return {
      paths: [],
      labels: text
        ? [
            {
              ...labelAt(
                place(at),
                [side[0], -side[1]],
                [text],
                isStrong,
                room,
              ),
              pinned: true,
            },
          ]
        : [],
    };
  }
  const words = wordsFor(shape.id, Boolean(shape.minor));
  if (!words) {
    return { paths: [], labels: [] };
  }
  const [from, to] = [place(shape.from), place(shape.to)];
  return shape.type === 'corner'
    ? cornerParts(place(shape.at), from, to, words, shape.id === strong, room)
    : dimensionParts(from, to, shape, words, shape.id === strong, room);
}

/** Null for sizes that a double can't hold. */
export function draw(
  shapes: readonly Shape[],
  options: Options,
): Drawing | null {
  const { width, height: mostHeight } = options;
  const model = boxAround(
    shapes.flatMap(shape => (shape.type === 'stroke' ? shape.points : [])),
  );
  const longest = Math.max(model.width, model.height);
  const thinnest = options.faceUp ? 0 : THINNEST;
  const [wide, tall] = [model.width, model.height].map(size =>
    Math.max(size / longest, thinnest),
  ) as [number, number];
  const toScale = Math.min(model.width, model.height) / longest >= thinnest;
  const note = toScale ? options.faceUp : options.outOfScale;

  function layOut(size: number, [left, top]: Point): Parts {
    const place = ([x, y]: Point): Point => [
      left + ((x - model.left) / model.width) * wide * size,
      top - ((y - model.top) / model.height) * tall * size,
    ];
    const all = shapes.map(shape => partsOf(shape, place, options));
    return {
      paths: all.flatMap(({ paths }) => paths),
      labels: all.flatMap(({ labels }) => labels),
    };
  }
  const extentOf = ({ paths, labels }: Parts): ReturnType<typeof boxAround> =>
    boxAround([
      ...paths.flatMap(({ points }) => points),
      ...labels.flatMap(cornersOf),
    ]);

  // The labels keep their size, so the shape gives up what they take, down to a third of the frame.
  const [roomX, roomY] = [
    width - 2 * MARGIN,
    mostHeight - 2 * MARGIN - (note === undefined ? 0 : CAPTION),
  ];
  const largest = Math.min(roomX / wide, roomY / tall);
  let size = largest;
  let extent = extentOf(layOut(size, [0, 0]));
  for (
    let pass = 0;
    pass < 3 && (extent.width > roomX || extent.height > roomY);
    pass++
  ) {
    size = Math.max(
      largest / 3,
      size -
        Math.max((extent.width - roomX) / wide, (extent.height - roomY) / tall),
    );
    extent = extentOf(layOut(size, [0, 0]));
  }
  if (!Number.isFinite(extent.width + extent.height)) {
    return null;
  }
  const spare = options.trims
    ? Math.max(0, roomY - extent.height - 2 * MARGIN)
    : 0;
  const height = mostHeight - spare;
  const { paths, labels } = layOut(size, [
    MARGIN + (roomX - extent.width) / 2 - extent.left,
    MARGIN + (roomY - spare - extent.height) / 2 - extent.top,
  ]);
  const caption =
    note === undefined
      ? []
      : [
          {
            ...labelAt(ORIGIN, ORIGIN, [note], false, roomX),
            left: MARGIN,
            top: height,
          },
        ];
  const isLit = ({ pinned, strong }: Label): number =>
    Number(pinned && strong) || 0;
  return {
    width,
    height,
    paths,
    toScale,
    labels: spread(
      [...labels.sort((a, b) => isLit(b) - isLit(a)), ...caption],
      width,
      height,
    ),
  };
}
