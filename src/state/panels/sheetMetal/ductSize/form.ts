import { choice, is } from '../../../forms/define/choice';
import {
  always,
  constant,
  FieldSpec,
  input,
  result,
  step,
  table,
} from '../../../forms/define/field';
import { across, defineForm, fields, pills } from '../../../forms/define/form';
import { NUMBER } from '../../../forms/define/measure';
import {
  computes,
  eachRow,
  filledIn,
  gives,
  inDoubles,
  must,
  onlyIf,
} from '../../../forms/define/rule';
import {
  dimension,
  moved,
  rectangle,
  stroke,
} from '../../../forms/define/shapes';
import { scale } from '../../../format/scales';
import { ONE, real } from '../../../math/real';
import { FPM, INCH_OF_WATER, METRES } from '../../../math/units';
import {
  air,
  decimalLength,
  DUCT_AREA,
  RATIO,
  WHOLE_AIRFLOW,
  WHOLE_VELOCITY,
} from '../../airMeasures';
import { ductRules, ductShapes } from '../../duct';
import { AIR_CONSTANTS } from '../../fan/air';
import {
  flowAt,
  frictionAt,
  frictionFactor,
  leastSize,
  ovalSection,
  rectangleSection,
  REYNOLDS,
  roundSection,
  sideAtSpeed,
  sideFor,
  worked,
} from './friction';
import { equalRectangles, roundsBeside } from './stock';
import { words } from './words';

const shape = choice('shape', ['round', 'rectangle', 'oval']);
const material = choice('material', ['metal', 'lined', 'flex']);
const isRound = is(shape, 'round');
const isOval = is(shape, 'oval');
const hasSides = is(shape, 'rectangle', 'oval');

const ROUGHNESS_IN_FEET: Partial<Record<string, number>> = {
  metal: 0.0003,
  lined: 0.003,
  flex: 0.01,
};

const SIZE = decimalLength(1, 0);
const FRICTION = air('none', {
  ip: scale('IN/100 FT', INCH_OF_WATER.over(METRES.ft.times(100)), 3),
  si: scale('PA/M', ONE, 2),
});
const PER_SIZE_AND_SPEED = air('none', {
  ip: scale('/IN·FPM', ONE.over(METRES.in.times(FPM)), 2),
  si: scale('/MM·M/S', ONE.over(METRES.mm), 2),
});

const size = (options: Partial<FieldSpec>): FieldSpec =>
  input(SIZE, {
    typedRange: { from: METRES.in, upTo: METRES.in.times(400) },
    ...options,
  });

const SIDES = [
  ['width', 'height'],
  ['height', 'width'],
] as const;

export const ductSize = defineForm({
  id: 'ductSize',
  words,
  fields: {
    cfm: input(WHOLE_AIRFLOW),
    friction: input(FRICTION),
    diameter: size({ when: isRound }),
    width: size({ when: hasSides }),
    height: size({ when: hasSides }),
    velocity: input(WHOLE_VELOCITY),
    fitHeight: size({ optional: true }),
    equivalent: result(SIZE),
    fitWidth: result(SIZE),
    stock: result(SIZE),
    ...table(
      { id: 'stockSizes' },
      {
        stockSizes: result(SIZE),
        stockFrictions: result(FRICTION),
        stockVelocities: result(WHOLE_VELOCITY),
      },
    ),
    ...table(
      { id: 'rectangles' },
      { widths: result(SIZE), heights: result(SIZE) },
    ),
    area: step(DUCT_AREA),
    perimeter: step(SIZE),
    roundVelocity: step(WHOLE_VELOCITY),
    reynolds: step(
      air('none', { ip: scale('', ONE, 0), si: scale('', ONE, 0) }),
    ),
    factor: step(air('none', { ip: scale('', ONE, 5), si: scale('', ONE, 5) })),
  },
  constants: {
    PITOT: AIR_CONSTANTS.PITOT,
    UNIT_VP: AIR_CONSTANTS.UNIT_VP,
    REYNOLDS: constant(PER_SIZE_AND_SPEED, REYNOLDS),
    ROUGHNESS: {
      ...constant(RATIO, 0),
      varies: choices => ({
        fallback: always(
          METRES.ft.times(ROUGHNESS_IN_FEET[choices[material.id] ?? ''] ?? 0),
        ),
      }),
    },
    IS_METRIC: {
      ...constant(NUMBER, 0),
      fallback: units => real(Number(units === 'si')),
    },
  },
  layout: [
    pills(shape),
    fields('cfm', 'friction', 'diameter', 'width', 'height', 'velocity'),
    fields('fitHeight'),
    pills(material),
  ],
  rules: ({ choices, typed }) => {
    const section = isOval(choices) ? ovalSection : rectangleSection;
    const round = isRound(choices);
    const sized = round && !typed('diameter');
    return [
      must(
        '{reynolds} ≥ 4000',
        (['cfm', 'velocity'] as const).find(typed) ?? 'friction',
        'tooSlow',
      ),
      ...ductRules(choices),
      gives('velocity', '{cfm} ÷ {area}'),
      gives('cfm', '{velocity} × {area}'),
      gives('area', '{cfm} ÷ {velocity}'),
      round && gives('equivalent', '{diameter}'),
      round && gives('diameter', '{equivalent}'),
      ...SIDES.map(([major, minor]) =>
        onlyIf(
          `{${major}} ≥ {${minor}}`,
          gives('perimeter', `π × {${minor}} + 2 × ({${major}} − {${minor}})`),
        ),
      ),
      isOval(choices)
        ? gives('equivalent', '1.55 × ({area}) ^ 0.625 ÷ ({perimeter}) ^ 0.25')
        : gives(
            'equivalent',
            '1.3 × ({width} × {height}) ^ 0.625 ÷ ({width} + {height}) ^ 0.25',
          ),
      gives('roundVelocity', '{cfm} ÷ (π × {equivalent}² ÷ 4)'),
      gives('reynolds', '{REYNOLDS} × {equivalent} × {roundVelocity}'),
      gives(
        'friction',
        '{factor} ÷ {equivalent} × {UNIT_VP} × ({roundVelocity} ÷ {PITOT})²',
      ),
      ...[
        computes(
          'factor',
          ['ROUGHNESS', 'equivalent', 'reynolds'],
          (e, d, re) =>
            worked(frictionFactor(e.over(d).toNumber(), re.toNumber())),
          'Colebrook ({reynolds})',
        ),
        computes(
          'cfm',
          ['friction', 'equivalent', 'ROUGHNESS'],
          (s, d, e) => worked(flowAt(s.toNumber(), d.toNumber(), e.toNumber())),
          'Colebrook ({friction}, {equivalent})',
        ),
        computes(
          'equivalent',
          ['friction', 'cfm', 'ROUGHNESS'],
          (s, q, e) =>
            worked(
              leastSize(
                d => flowAt(s.toNumber(), d, e.toNumber()) - q.toNumber(),
              ),
            ),
          'Colebrook ({friction}, {cfm})',
        ),
        computes(
          'diameter',
          ['friction', 'velocity', 'ROUGHNESS'],
          (s, v, e) => sideAtSpeed(roundSection, s, v, e, ONE),
          'Colebrook ({friction}, {velocity})',
        ),
        ...SIDES.flatMap(([side, other]) => [
          computes(side, ['equivalent', other], (d, known) =>
            sideFor(section, d, known),
          ),
          computes(
            side,
            ['friction', 'velocity', 'ROUGHNESS', other],
            (s, v, e, known) => sideAtSpeed(section, s, v, e, known),
            'Colebrook ({friction}, {velocity})',
          ),
        ]),
        computes('fitWidth', ['equivalent', 'fitHeight'], (d, height) =>
          sideFor(rectangleSection, d, height),
        ),
      ].map(inDoubles),
      sized &&
        computes('stockSizes', ['diameter', 'IS_METRIC'], (d, metric) =>
          roundsBeside(d, metric.exceeds(0)),
        ),
      {
        gives: 'stock',
        needs: ['stockSizes', 'diameter'],
        work: (lookup, columns) => {
          const value = filledIn(columns.get('stockSizes')).pop();
          return value && !lookup('diameter').exceeds(value) ? { value } : null;
        },
      },
      eachRow(
        computes(
          'stockFrictions',
          ['cfm', 'stockSizes', 'ROUGHNESS'],
          (q, d, e) =>
            worked(frictionAt(q.toNumber(), d.toNumber(), e.toNumber())),
        ),
      ),
      eachRow(gives('stockVelocities', '{cfm} ÷ (π × {stockSizes}² ÷ 4)')),
      ...(['widths', 'heights'] as const).map(id =>
        computes(
          id,
          ['equivalent', 'IS_METRIC'],
          (d, metric) => equalRectangles(d, metric.exceeds(0))[id],
        ),
      ),
    ];
  },
  notes: ({ values, typed, choices }) => [
    hasSides(choices) &&
      !values.height &&
      typed('velocity') && { id: 'needsSide', tone: 'amber', wants: 'height' },
  ],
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
