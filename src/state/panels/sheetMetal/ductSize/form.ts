import { across, defineForm, fields, pills } from '../../../forms/define/form';
import { filledIn } from '../../../forms/define/rule';
import {
  dimension,
  moved,
  rectangle,
  stroke,
} from '../../../forms/define/shapes';
import { ductShapes } from '../../duct';
import {
  CONSTANTS,
  FIELDS,
  hasSides,
  isRound,
  material,
  shape,
} from './fields';
import { sizingRules } from './rules';
import { isJustOver } from './stock';
import { words } from './words';

export const ductSize = defineForm({
  id: 'ductSize',
  words,
  fields: FIELDS,
  constants: CONSTANTS,
  layout: [
    pills(shape),
    fields('cfm', 'friction', 'diameter', 'width', 'height', 'velocity'),
    fields('fitHeight'),
    pills(material),
  ],
  rules: sizingRules,
  notes: ({ values, columns, typed, choices }) => {
    const passed = filledIn(columns.stockSizes).find(
      size => values.diameter && isJustOver(values.diameter, size),
    );
    return [
      hasSides(choices) &&
        !values.height &&
        typed('velocity') && {
          id: 'needsSide',
          tone: 'amber',
          wants: 'height',
        },
      passed && { id: 'justOver', tone: 'good', passes: ['diameter', passed] },
    ];
  },
  goal: ['cfm', 'friction', 'velocity'],
  otherGoals: [['equivalent']],
  lead: ['fitWidth', 'diameter', 'width', 'height', 'friction', 'cfm'],
  beside: [
    'diameter',
    'width',
    'height',
    'stock',
    'cfm',
    'friction',
    'velocity',
    'equivalent',
  ],
  unlisted: ({ choices, values }) =>
    isRound(choices) && (values.cfm || values.fitWidth) ? ['equivalent'] : [],
  listings: known => [
    across(
      'stockSizes',
      known,
      ['stockSizes', 'stockFrictions', 'stockVelocities'],
      () => '',
    ),
    across('rectangles', known, ['widths', 'heights'], () => ''),
  ],
  sketch: (values, { choices }) => {
    const { diameter, width = diameter ?? 0, fitWidth, fitHeight = 0 } = values;
    const start = width && width + (fitWidth ?? 0) / 2;
    const end = start + (fitWidth ?? 0);
    return [
      ...ductShapes(values, choices),
      ...(fitWidth
        ? [
            stroke('filled', moved(rectangle(fitWidth, fitHeight), [start, 0])),
            dimension('fitWidth', [start, fitHeight], [end, fitHeight], 1),
            dimension('fitHeight', [end, 0], [end, fitHeight], -1),
          ]
        : []),
    ];
  },
  example: {
    inputs: { cfm: '1200', friction: '0.1' },
    results: { diameter: '14.6 IN', stock: '16 IN', velocity: '1028 FPM' },
  },
  otherExamples: [
    { diameter: '18', width: '24', height: '12', fitHeight: '8' },
  ],
});
