import {
  always,
  input,
  NOT_NEGATIVE,
  result,
} from '../../../forms/define/field';
import { defineForm } from '../../../forms/define/form';
import { ANGLE, LENGTH } from '../../../forms/define/measure';
import { gives, must } from '../../../forms/define/rule';
import {
  arc,
  callout,
  corner,
  dimension,
  minor,
  ORIGIN,
  Point,
  rowKey,
  rowLine,
  Shape,
  stroke,
  toward,
} from '../../../forms/define/shapes';
import { words } from './words';

type Sizes = Partial<
  Record<'width' | 'throatRadius' | 'angle' | 'straight', number>
>;

/** The cheek, with its throat's edge and its heel's. */
function cheekOf({
  width = 0,
  throatRadius = 0,
  angle = 0,
  straight = 0,
}: Sizes): {
  edges: [Point[], Point[]];
  shapes: Shape<keyof Sizes>[];
} {
  const edgeAt = (radius: number): Point[] => [
    [radius, -straight],
    ...arc(ORIGIN, radius, 0, angle),
    toward(toward(ORIGIN, radius, angle), straight, angle + 90),
  ];
  const heelRadius = throatRadius + width;
  const [throat, heel] = [edgeAt(throatRadius), edgeAt(heelRadius)];
  const end = toward(ORIGIN, heelRadius, angle);
  return {
    edges: [throat, heel],
    shapes: [
      stroke('filled', [...throat, ...[...heel].reverse()]),
      stroke('thin', [[heelRadius, 0], ORIGIN, end]),
      stroke('dots', [ORIGIN]),
      dimension(
        'width',
        [throatRadius, -straight],
        [heelRadius, -straight],
        -1,
      ),
      minor(dimension('throatRadius', ORIGIN, [throatRadius, 0], 0)),
      minor(corner('angle', ORIGIN, [heelRadius, 0], end)),
      straight > 0 &&
        dimension('straight', [heelRadius, -straight], [heelRadius, 0], -1),
    ].filter(shape => shape !== false),
  };
}

export const elbow = defineForm({
  id: 'elbow',
  words,
  fields: {
    width: input(LENGTH),
    throatRadius: input(LENGTH, { range: NOT_NEGATIVE }),
    angle: input(ANGLE, {
      range: { above: 0, upTo: 180 },
      fallback: always(90),
    }),
    straight: input(LENGTH, { range: NOT_NEGATIVE, fallback: always(0) }),
    heelWrapper: result(LENGTH),
    throatWrapper: result(LENGTH),
    heelRadius: result(LENGTH),
    throatCurve: result(LENGTH),
    heelCurve: result(LENGTH),
  },
  rules: () => [
    must('{throatRadius} + {straight} > 0', 'throatRadius', 'noThroat'),
    gives('heelRadius', '{throatRadius} + {width}'),
    gives('heelCurve', '{heelRadius} × {angle} × ArcK'),
    gives('heelWrapper', '{heelCurve} + 2 × {straight}'),
    gives('throatCurve', '{throatRadius} × {angle} × ArcK'),
    gives('throatWrapper', '{throatCurve} + 2 × {straight}'),
  ],
  goal: ['heelWrapper'],
  lead: ['heelWrapper'],
  unlisted: () => ['throatCurve', 'heelCurve'] as const,
  listings: _ => [
    {
      id: 'edges',
      heads: ['radius', 'curve', 'wrapper'],
      rows: (['throat', 'heel'] as const).map(edge => ({
        name: edge,
        cells: [
          { id: `${edge}Radius` },
          { id: `${edge}Curve` },
          { id: `${edge}Wrapper` },
        ],
      })),
    },
  ],
  sketch: sizes => cheekOf(sizes).shapes,
  pattern: sizes => {
    const { edges, shapes } = cheekOf(sizes);
    const { width = 0, angle = 0, throatRadius = 0, heelRadius = 0 } = sizes;
    return [
      ...shapes,
      ...edges.flatMap((edge, row) => [
        rowLine('seam', edge, rowKey('edges', row)),
        callout(
          toward(ORIGIN, row ? heelRadius : throatRadius, angle / 2),
          toward(ORIGIN, row === 0 && throatRadius > width ? -1 : 1, angle / 2),
          { text: row ? 'heel' : 'throat', rows: [rowKey('edges', row)] },
        ),
      ]),
    ];
  },
  example: {
    inputs: { width: '12', throatRadius: '6', straight: '2' },
    results: { heelWrapper: '32-1/4 IN', throatWrapper: '13-7/16 IN' },
  },
});
