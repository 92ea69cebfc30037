import { input } from '../../forms/define/field';
import { LENGTH } from '../../forms/define/measure';
import { gives } from '../../forms/define/rule';
import { dimension, minor, ORIGIN, Shape } from '../../forms/define/shapes';

export const ROUND_FIELDS = { diameter: input(LENGTH), radius: input(LENGTH) };

export const ROUND_RULES = [
  gives('radius', '{diameter} ÷ 2'),
  gives('diameter', '2 × {radius}'),
];

/** How flat a level circle looks from a little above. */
export const TILT = 0.25;

export const baseDimensions = (
  radius: number,
  below: number,
): Shape<'diameter' | 'radius'>[] => [
  dimension('diameter', [-radius, -below], [radius, -below], -1),
  minor(dimension('radius', ORIGIN, [radius, 0], 0)),
];
