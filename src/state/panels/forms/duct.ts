/** The duct and the air in it, which Velocity and Traverse share. */
import { radiusOfArea, twice } from '../../math/circles';
import { flatOvalArea, flatOvalSize, roundArea } from '../../math/ducts';
import {
  Block,
  choice,
  Choices,
  field,
  inputs,
  isAbove,
  product,
  quotient,
  Rule,
  rule,
  Working,
} from '../form';
import { DENSITY, DUCT_AREA, DUCT_SIZE } from '../airMeasures';
import { altitude, densityRule, temperature } from './air';

const measured = true;

export const DUCT_BLOCKS: Block[] = [
  choice('shape', 'rectangle', 'round', 'oval'),
  {
    ...inputs(
      field('width', DUCT_SIZE, { measured, label: 'insideWidth' }),
      field('height', DUCT_SIZE, { measured, label: 'insideHeight' }),
    ),
    when: ({ shape }) => shape !== 'round',
  },
  {
    ...inputs(
      field('diameter', DUCT_SIZE, { measured, label: 'insideDiameter' }),
    ),
    when: ({ shape }) => shape === 'round',
  },
  inputs(field('area', DUCT_AREA, { measured })),
];

export const AIR_FOLD: Block = {
  type: 'fold',
  id: 'air',
  blocks: [
    inputs(altitude, temperature),
    { type: 'outputs', fields: [field('density', DENSITY)] },
  ],
};

const SIDES = [
  ['width', 'height'],
  ['height', 'width'],
] as const;

const ovalAreaWorking: Working = values => {
  const [major, minor] =
    SIDES[isAbove(values, 'width', values.get('height')) ? 0 : 1];
  return `π × ({${minor}})² ÷ 4 + {${minor}} × ({${major}} − {${minor}})`;
};

const ROUND_RULES = [
  rule('area', ['diameter'], roundArea, 'π × ({diameter})² ÷ 4'),
  rule(
    'diameter',
    ['area'],
    area => twice(radiusOfArea(area)),
    '√(4 × {area} ÷ π)',
  ),
];

const RECTANGLE_RULES = [
  rule('area', ['width', 'height'], product, '{width} × {height}'),
  ...SIDES.map(([side, known]) =>
    rule(side, ['area', known], quotient, `{area} ÷ {${known}}`),
  ),
];

const OVAL_RULES = [
  rule('area', ['width', 'height'], flatOvalArea, ovalAreaWorking),
  ...SIDES.map(([side, known]) =>
    rule(side, ['area', known], flatOvalSize, values =>
      isAbove(values, side, values.get(known))
        ? `{area} ÷ {${known}} + (1 − π ÷ 4) × {${known}}`
        : `2 × {area} ÷ ({${known}} + √(({${known}})² − (4 − π) × {area}))`,
    ),
  ),
];

export const ductRules = ({ shape }: Choices): Rule[] => [
  densityRule('density', 'altitude', 'temp'),
  ...(shape === 'round'
    ? ROUND_RULES
    : shape === 'oval'
      ? OVAL_RULES
      : RECTANGLE_RULES),
  rule('cfm', ['velocity', 'area'], product, '{velocity} × {area}'),
];
