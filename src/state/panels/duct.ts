/** A duct in section: its sizes, its area and its sketch. */
import { choice, Choices, is } from '../forms/define/choice';
import { input } from '../forms/define/field';
import { fields, pills } from '../forms/define/form';
import { gives, onlyIf, Rule } from '../forms/define/rule';
import {
  arc,
  dimension,
  rectangle,
  Shape,
  stroke,
} from '../forms/define/shapes';
import { DUCT_AREA, DUCT_SIZE } from './airMeasures';

export const shape = choice('shape', ['rectangle', 'round', 'oval']);

const measured = true;
const hasSides = is(shape, 'rectangle', 'oval');

export const DUCT_FIELDS = {
  width: input(DUCT_SIZE, { measured, when: hasSides }),
  height: input(DUCT_SIZE, { measured, when: hasSides }),
  diameter: input(DUCT_SIZE, { measured, when: is(shape, 'round') }),
  area: input(DUCT_AREA, { measured }),
};

export const DUCT_BLOCKS = [
  pills(shape),
  fields('width', 'height', 'diameter', 'area'),
];

type Id = keyof typeof DUCT_FIELDS;

export const SIDES = [
  ['width', 'height'],
  ['height', 'width'],
] as const;

const ROUND = [
  gives('area', 'π × {diameter}² ÷ 4'),
  gives('diameter', '√(4 × {area} ÷ π)'),
];

const RECTANGLE = [
  gives('area', '{width} × {height}'),
  ...SIDES.map(([side, known]) => gives(side, `{area} ÷ {${known}}`)),
];

/** Two half circles and the flat between them, whichever way up the duct hangs. */
const OVAL = SIDES.flatMap(([major, lesser]) => [
  onlyIf(
    `{${major}} ≥ {${lesser}}`,
    gives(
      'area',
      `π × {${lesser}}² ÷ 4 + {${lesser}} × ({${major}} − {${lesser}})`,
    ),
  ),
  onlyIf(
    `{area} ≥ π × {${lesser}}² ÷ 4`,
    gives(major, `{area} ÷ {${lesser}} + (1 − π ÷ 4) × {${lesser}}`),
  ),
  onlyIf(
    `{area} < π × {${major}}² ÷ 4`,
    gives(
      lesser,
      `2 × {area} ÷ ({${major}} + √({${major}}² − (4 − π) × {area}))`,
    ),
  ),
]);

export const ductRules = (choices: Choices): Rule<Id>[] =>
  is(shape, 'round')(choices)
    ? ROUND
    : is(shape, 'oval')(choices)
      ? OVAL
      : RECTANGLE;

/** The duct in section, with a corner, or the corner of the square around it, at the origin. */
export function ductShapes(
  { width, height, diameter }: Partial<Record<Id, number>>,
  choices: Choices,
): Shape<Id>[] {
  if (diameter !== undefined) {
    const radius = diameter / 2;
    return [
      stroke('filled', arc([radius, radius], radius, 0, 360), 'area'),
      dimension('diameter', [diameter, 0], [diameter, diameter], -1),
    ];
  }
  if (width === undefined || height === undefined) {
    return [];
  }
  const end = Math.min(width, height) / 2;
  const turn = width > height ? 90 : 180;
  const oval = [
    ...arc([end, end], end, turn, turn + 180),
    ...arc([width - end, height - end], end, turn + 180, turn + 360),
  ];
  return [
    stroke(
      'filled',
      is(shape, 'oval')(choices) ? oval : rectangle(width, height),
      'area',
    ),
    dimension('width', [0, height], [width, height], 1),
    dimension('height', [width, 0], [width, height], -1),
  ];
}
