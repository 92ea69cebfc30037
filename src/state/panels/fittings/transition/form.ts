import { input, result } from '../../../forms/define/field';
import { defineForm, fields } from '../../../forms/define/form';
import { LENGTH } from '../../../forms/define/measure';
import { gives } from '../../../forms/define/rule';
import {
  dimension,
  moved,
  ORIGIN,
  rectangle,
  stroke,
} from '../../../forms/define/shapes';
import {
  endAndSide,
  PLACEMENT_BLOCKS,
  PLACEMENT_FIELDS,
  placementRules,
} from '../placement';
import { BLANKS, transitionPattern } from './pattern';
import { words } from './words';

export const transition = defineForm({
  id: 'transition',
  words,
  fields: {
    width1: input(LENGTH),
    height1: input(LENGTH),
    width2: input(LENGTH),
    height2: input(LENGTH),
    length: input(LENGTH),
    ...PLACEMENT_FIELDS,
    topLength: result(LENGTH),
    bottomLength: result(LENGTH),
    leftLength: result(LENGTH),
    rightLength: result(LENGTH),
  },
  layout: [
    fields('width1', 'height1', 'width2', 'height2', 'length'),
    ...PLACEMENT_BLOCKS,
  ],
  rules: situation => [
    ...placementRules(situation, ['width1', 'width2'], ['height1', 'height2']),
    ...BLANKS.map(({ side }) =>
      gives(`${side}Length`, `√({length}² + {${side}}²)`),
    ),
  ],
  goal: ['topLength', 'bottomLength', 'leftLength', 'rightLength'],
  lead: ['topLength'],
  unlisted: () => ['left', 'top'] as const,
  listings: _ => [
    {
      id: 'blanks',
      heads: ['end1', 'end2', 'slant', 'inset'],
      rows: BLANKS.map(({ side, size, inset }) => ({
        name: side,
        cells: [
          { id: `${size}1` },
          { id: `${size}2` },
          { id: `${side}Length` },
          { id: inset },
        ],
      })),
    },
  ],
  sketch: sizes => {
    const { width1 = 0, height1 = 0, width2 = 0, height2 = 0 } = sizes;
    const { inset, shapes } = endAndSide(
      [width1, height1],
      [width2, height2],
      sizes,
    );
    const end2 = moved(rectangle(width2, height2), inset);
    const [corner = ORIGIN, right = ORIGIN, above = ORIGIN] = end2;
    return [
      ...shapes,
      stroke('solid', [...end2, corner]),
      ...rectangle(width1, height1).map((point, at) =>
        stroke('thin', [point, end2[at] ?? point]),
      ),
      dimension('width1', ORIGIN, [width1, 0], -1),
      dimension('height1', ORIGIN, [0, height1], 1),
      dimension('width2', corner, right, 0),
      dimension('height2', right, above, 0),
    ];
  },
  pattern: transitionPattern,
  example: {
    inputs: {
      width1: '24',
      height1: '12',
      width2: '16',
      height2: '8',
      length: '18',
    },
    results: { topLength: '18-1/8 IN', leftLength: '18-7/16 IN' },
  },
});
