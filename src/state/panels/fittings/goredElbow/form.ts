import {
  always,
  input,
  result,
  step,
  table,
} from '../../../forms/define/field';
import { across, defineForm, fields, pills } from '../../../forms/define/form';
import { ANGLE, LENGTH, NUMBER } from '../../../forms/define/measure';
import { computes, eachRow, gives, must } from '../../../forms/define/rule';
import {
  arc,
  callout,
  corner,
  dimension,
  ORIGIN,
  Point,
  stroke,
  toward,
  UP,
} from '../../../forms/define/shapes';
import {
  DIVISIONS,
  divisions,
  divisionsIn,
  halfWay,
  TURNS,
} from '../divisions';
import { stripShapes } from '../strip';
import { words } from './words';

export const goredElbow = defineForm({
  id: 'goredElbow',
  words,
  fields: {
    diameter: input(LENGTH),
    radius: input(LENGTH),
    angle: input(ANGLE, {
      range: { above: 0, upTo: 180 },
      fallback: always(90),
    }),
    pieces: input(NUMBER, {
      range: { from: 2, upTo: 12, whole: true, problem: 'pieceCount' },
      fallback: always(5),
    }),
    stretchOut: result(LENGTH),
    miter: result(ANGLE),
    throat: result(LENGTH),
    heel: result(LENGTH),
    ...table(
      { id: 'stations' },
      {
        turns: step(ANGLE),
        around: result(LENGTH),
        ordinates: result(LENGTH),
        goreWidths: result(LENGTH),
      },
    ),
    slope: step(NUMBER),
    gores: step(NUMBER),
  },
  constants: { DIVISIONS },
  layout: [fields('diameter', 'radius', 'angle', 'pieces'), pills(divisions)],
  rules: () => [
    must('{radius} > {diameter} ÷ 2', 'radius', 'noThroat'),
    must('{miter} < 90°', 'pieces', 'tooFewPieces'),
    gives('miter', '{angle} ÷ (2 × {pieces} − 2)'),
    gives('gores', '{pieces} − 2'),
    gives('slope', 'tan {miter}'),
    gives('stretchOut', 'π × {diameter}'),
    gives('throat', '2 × ({radius} − {diameter} ÷ 2) × {slope}'),
    gives('heel', '2 × ({radius} + {diameter} ÷ 2) × {slope}'),
    TURNS,
    computes('around', ['stretchOut', 'DIVISIONS'], halfWay),
    eachRow(
      gives('ordinates', '({radius} − {diameter} ÷ 2 × cos {turns}) × {slope}'),
    ),
    eachRow(gives('goreWidths', '2 × {ordinates}')),
  ],
  goal: ['heel'],
  lead: ['stretchOut'],
  unlisted: ({ values }) =>
    values.gores?.exceeds(0) ? [] : ['throat', 'heel'],
  listings: known => [
    across('stations', known, [
      'around',
      'ordinates',
      ...(known.values.gores?.exceeds(0) ? (['goreWidths'] as const) : []),
    ]),
  ],
  sketch: ({ diameter = 0, radius = 0, angle = 0, pieces = 0, miter = 0 }) => {
    const joints = Array.from(
      { length: pieces - 1 },
      (_, at) => (2 * at + 1) * miter,
    );
    const stretch = 1 / Math.cos((miter * Math.PI) / 180);
    const edgeAt = (distance: number): Point[] => [
      [distance, 0],
      ...joints.map(joint => toward(ORIGIN, distance * stretch, joint)),
      toward(ORIGIN, distance, angle),
    ];
    const [throat, heel] = [
      edgeAt(radius - diameter / 2),
      edgeAt(radius + diameter / 2),
    ];
    const end = toward(ORIGIN, radius, angle);
    return [
      stroke('filled', [...throat, ...[...heel].reverse()]),
      ...joints.map((_, at) =>
        stroke(
          'solid',
          [throat[at + 1] as Point, heel[at + 1] as Point],
          'pieces',
        ),
      ),
      stroke('centre', [ORIGIN, ...arc(ORIGIN, radius, 0, angle), ORIGIN]),
      dimension(
        'diameter',
        [radius - diameter / 2, 0],
        [radius + diameter / 2, 0],
        -1,
      ),
      dimension('radius', ORIGIN, [radius, 0], -1),
      corner('angle', ORIGIN, [radius, 0], end),
    ];
  },
  pattern: (
    { diameter = 0, radius = 0, slope = 0, gores = 0, stretchOut = 0, heel },
    { choices },
  ) => {
    const ordinate = (turn: number): number =>
      (radius - (diameter / 2) * Math.cos(turn)) * slope;
    const strip = {
      length: stretchOut,
      divisions: divisionsIn(choices),
      table: 'stations',
    };
    const gap = stretchOut / 12;
    const middle = 2 * ordinate(Math.PI) + gap;
    const [x, top] = [stretchOut / 2, ordinate(Math.PI)];
    return heel === undefined
      ? undefined
      : [
          ...stripShapes({
            ...strip,
            numbered: true,
            edgesAt: turn => [0, ordinate(turn)],
          }),
          callout([x, top], UP, { text: 'endPieces' }),
          ...(gores > 0
            ? [
                ...stripShapes({
                  ...strip,
                  edgesAt: turn => [
                    middle - ordinate(turn),
                    middle + ordinate(turn),
                  ],
                }),
                callout([x, middle + top], UP, {
                  text: 'wholeGores',
                  id: 'gores',
                }),
              ]
            : []),
        ];
  },
  example: {
    inputs: { diameter: '12', radius: '18' },
    results: { miter: '11.25°', throat: '4-3/4 IN', heel: '9-9/16 IN' },
  },
});
