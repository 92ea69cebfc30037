/** Where end 2 sits inside a rectangular end 1, as seen from end 1. */
import { Choices, presetChoice } from '../../forms/define/choice';
import { ANY, input, step } from '../../forms/define/field';
import { fields, pills, Situation } from '../../forms/define/form';
import { LENGTH } from '../../forms/define/measure';
import { gives, Rule } from '../../forms/define/rule';
import {
  dimension,
  moved,
  Point,
  rectangle,
  Shape,
  stroke,
} from '../../forms/define/shapes';

const sideways = presetChoice(
  'sideways',
  ['centered', 'flatLeft', 'flatRight'],
  'left',
);
const upright = presetChoice(
  'upright',
  ['centered', 'flatTop', 'flatBottom'],
  'top',
);

export const PLACEMENT_FIELDS = {
  left: input(LENGTH, { range: ANY }),
  top: input(LENGTH, { range: ANY }),
  right: step(LENGTH),
  bottom: step(LENGTH),
};

export const PLACEMENT_BLOCKS = [
  pills(sideways),
  fields('left'),
  pills(upright),
  fields('top'),
];

type Id = keyof typeof PLACEMENT_FIELDS;
type Sizes<Size> = readonly [outer: Size, inner: Size];

/** A pill is a rule and no value, so that it stays true when a size changes. */
export function placementRules<Size extends string>(
  { choices, typed }: Situation<Id>,
  widths: Sizes<Size>,
  heights: Sizes<Size>,
): (Rule<Id | Size> | false)[] {
  const along = (
    near: Id,
    far: Id,
    [outer, inner]: Sizes<string>,
    option: Choices[string] | undefined,
  ): (Rule | false)[] => {
    const spare = `{${outer}} − {${inner}}`;
    const usual =
      option === 'centered'
        ? `(${spare}) ÷ 2`
        : option === 'flatLeft' || option === 'flatTop'
          ? '0'
          : spare;
    return [
      !typed(near) && gives(near, usual),
      gives(far, `${spare} − {${near}}`),
    ];
  };
  return [
    ...along('left', 'right', widths, choices[sideways.id]),
    ...along('top', 'bottom', heights, choices[upright.id]),
  ] as (Rule<Id | Size> | false)[];
}

/** The fitting from end 1, and beside that from its side. `inset` is end 2's lower left corner. */
export function endAndSide(
  [width, height]: Point,
  [innerWidth, innerHeight]: Point,
  { left = 0, top = 0, length = 0 }: Partial<Record<Id | 'length', number>>,
): { inset: Point; shapes: Shape<Id | 'length'>[] } {
  const bottom = height - top - innerHeight;
  const start = Math.max(width, left + innerWidth) + width / 2;
  const [x, y] = [left + innerWidth / 2, bottom + innerHeight / 2];
  return {
    inset: [left, bottom],
    shapes: [
      stroke('filled', rectangle(width, height)),
      stroke(
        'filled',
        moved(
          [
            [0, 0],
            [length, bottom],
            [length, bottom + innerHeight],
            [0, height],
          ],
          [start, 0],
        ),
      ),
      dimension('length', [start, 0], [start + length, 0], -1),
      dimension('left', [0, y], [left, y], 0),
      dimension('top', [x, height], [x, height - top], 0),
    ],
  };
}

export const PLACEMENT_WORDS = {
  en: {
    fields: {
      left: ['In from the left', 'from end 1; below 0 is out'],
      top: ['Down from the top', 'from end 1; below 0 is up'],
      right: ['In from the right'],
      bottom: ['Up from the bottom'],
    },
    labels: {
      sideways: 'Side to side',
      upright: 'Top to bottom',
      centered: 'Centered',
      flatLeft: 'Flat left',
      flatRight: 'Flat right',
      flatTop: 'Flat top',
      flatBottom: 'Flat bottom',
    },
  },
  es: {
    fields: {
      left: ['Desde la izquierda', 'desde la boca 1; negativo sale'],
      top: ['Desde arriba', 'desde la boca 1; negativo sube'],
      right: ['Desde la derecha'],
      bottom: ['Desde abajo'],
    },
    labels: {
      sideways: 'Lado plano',
      upright: 'Cara plana',
      centered: 'Centrada',
      flatLeft: 'Izquierda',
      flatRight: 'Derecha',
      flatTop: 'Arriba',
      flatBottom: 'Abajo',
    },
  },
} as const;
