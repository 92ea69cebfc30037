import { choice, Choices, Condition, is } from '../../../forms/define/choice';
import {
  always,
  ANY,
  constant,
  FieldSpec,
  input,
  NOT_NEGATIVE,
  result,
  step,
  Table,
  table,
} from '../../../forms/define/field';
import { defineForm, fields, fold, pills } from '../../../forms/define/form';
import {
  computes,
  filledIn,
  gives,
  must,
  Rule,
  totals,
} from '../../../forms/define/rule';
import { Point, stroke } from '../../../forms/define/shapes';
import { MOST_ROWS } from '../../../forms/sheet';
import { Real, real, ZERO } from '../../../math/real';
import {
  AIRFLOW,
  DUCT_SIZE,
  RATIO,
  SHARE,
  VELOCITY,
  VELOCITY_PRESSURE,
} from '../../airMeasures';
import {
  DUCT_BLOCKS,
  DUCT_FIELDS,
  ductRules,
  ductShapes,
  shape,
} from '../../duct';
import {
  AIR_CONSTANTS,
  AIR_FIELDS,
  AIR_FOLD,
  densityRules,
  hasOwnAir,
  PITOT_RANGE,
  pitotRules,
  standardFlowRule,
} from '../air';
import { isWithin, limitFor, TOLERANCE } from '../tolerance';
import { Method, placesOf, pointsAcross, pointsAlong } from './points';
import {
  asPressures,
  meanPressure,
  meanVelocity,
  whichAreGood,
  whichAreOdd,
} from './readings';
import { words } from './words';

const EVEN_ABOVE = 0.75;

const reading = choice('reading', ['vp', 'velocity']);
const method = choice(
  'method',
  ['logT', 'equalArea', 'list'],
  is(shape, 'rectangle', 'round'),
);

export const areVelocities = is(reading, 'velocity');
export const isRound = is(shape, 'round');
const isLaidOut: Condition = choices =>
  is(method, 'logT', 'equalArea')(choices) && !is(shape, 'oval')(choices);
const hasHoles: Condition = choices => isLaidOut(choices) && !isRound(choices);
const methodOf = (choices: Choices): Method =>
  is(method, 'logT')(choices) ? 'logT' : 'equalArea';

const count = (when: Condition): FieldSpec =>
  input(RATIO, {
    when,
    optional: true,
    varies: choices => {
      const [from, upTo] =
        methodOf(choices) === 'equalArea'
          ? [1, 20]
          : isRound(choices)
            ? [6, 10]
            : [5, 7];
      return { range: { from, upTo, whole: true } };
    },
  });

const marks = (size: Real, points: Real, choices: Choices): Real[] =>
  placesOf(size, points, methodOf(choices), isRound(choices));

function marksRule<
  Id extends string,
  Size extends string,
  Count extends string,
>(
  id: Id,
  size: Size,
  points: Count,
  choices: Choices,
): Rule<Id | Size | Count | 'wall'> {
  return {
    gives: id,
    needs: [size, points, 'wall'],
    work: lookup => ({
      value: marks(lookup(size), lookup(points), choices).map(place =>
        place.plus(lookup('wall')),
      ),
    }),
  };
}

export const READINGS: Table = { id: 'readings', rowCount: 'points' };

export const traverse = defineForm({
  id: 'traverse',
  words,
  fields: {
    ...table(READINGS, {
      readings: input(VELOCITY_PRESSURE, {
        measured: true,
        range: ANY,
        typedRange: PITOT_RANGE,
        varies: choices =>
          areVelocities(choices) ? { measure: VELOCITY, typedRange: ANY } : {},
      }),
    }),
    cfm: result(AIRFLOW),
    percentOfDesign: result(SHARE),
    velocity: result(VELOCITY),
    scfm: result(AIRFLOW),
    goodReadings: result(SHARE),
    ...DUCT_FIELDS,
    designCfm: input(AIRFLOW, { optional: true }),
    tolerance: TOLERANCE,
    holeCount: count(hasHoles),
    depthCount: count(isLaidOut),
    wall: input(DUCT_SIZE, {
      range: NOT_NEGATIVE,
      optional: true,
      fallback: always(0),
      when: isLaidOut,
    }),
    ...table({ id: 'holes' }, { holes: result(DUCT_SIZE, { when: hasHoles }) }),
    ...table(
      { id: 'depths' },
      { depths: result(DUCT_SIZE, { when: isLaidOut }) },
    ),
    ...AIR_FIELDS,
    pitot: { ...AIR_FIELDS.pitot, when: is(reading, 'vp') },
    vp: step(VELOCITY_PRESSURE),
    good: step(RATIO),
    points: step(RATIO),
  },
  constants: {
    ...AIR_CONSTANTS,
    MOST_READINGS: constant(RATIO, MOST_ROWS),
  },
  layout: [
    ...DUCT_BLOCKS,
    fields('designCfm'),
    pills(reading),
    fields('readings'),
    fold('layout', pills(method), fields('holeCount', 'depthCount', 'wall')),
    AIR_FOLD,
    fold('tolerance', fields('tolerance')),
  ],
  rules: ({ choices, typed }) => [
    must('{points} ≤ {MOST_READINGS}', 'depthCount', 'tooManyPoints'),
    isRound(choices) && {
      needs: ['depthCount'],
      passes: lookup => lookup('depthCount').over(2).isWhole(),
      blames: 'depthCount',
      problem: 'oddCount',
    },
    ...densityRules(typed),
    ...ductRules(choices),
    !typed('holeCount') &&
      computes('holeCount', ['width'], side =>
        pointsAlong(side, methodOf(choices)),
      ),
    !typed('depthCount') &&
      computes('depthCount', ['height'], side =>
        pointsAlong(side, methodOf(choices)),
      ),
    !typed('depthCount') && computes('depthCount', ['diameter'], pointsAcross),
    gives(
      'points',
      isRound(choices) ? '2 × {depthCount}' : '{holeCount} × {depthCount}',
    ),
    areVelocities(choices)
      ? totals('velocity', 'readings', meanVelocity, 'ΣV ÷ {readings}')
      : totals('vp', 'readings', meanPressure, '(Σ√VP ÷ {readings})²'),
    pitotRules(typed).velocity,
    gives('cfm', '{velocity} × {area}'),
    standardFlowRule(typed),
    gives('percentOfDesign', '{cfm} ÷ {designCfm}'),
    totals('good', 'readings', readings =>
      real(
        whichAreGood(asPressures(readings, areVelocities(choices))).filter(
          Boolean,
        ).length,
      ),
    ),
    gives('goodReadings', '{good} ÷ {readings}'),
    marksRule('holes', 'width', 'holeCount', choices),
    marksRule(
      'depths',
      isRound(choices) ? 'diameter' : 'height',
      'depthCount',
      choices,
    ),
  ],
  notes: ({
    values: { percentOfDesign, tolerance = ZERO, goodReadings, points },
    columns,
    choices,
    typed,
  }) => {
    const readings = filledIn(columns.readings);
    return [
      readings.some(value => value.sign() < 0) && {
        id: 'reverseFlow',
        tone: 'red',
      },
      whichAreOdd(asPressures(readings, areVelocities(choices))).includes(
        true,
      ) && { id: 'oddReading', tone: 'red' },
      goodReadings?.exceeds(EVEN_ABOVE) === false && {
        id: 'unevenTraverse',
        tone: 'red',
      },
      percentOfDesign &&
        !isWithin(percentOfDesign, tolerance) && {
          id: 'offDesign',
          tone: 'red',
          passes: ['percentOfDesign', limitFor(percentOfDesign, tolerance)],
        },
      readings.length > 0 &&
        points &&
        points.compare(readings.length) !== 0 && {
          id: 'incompleteTraverse',
          tone: 'amber',
        },
      readings.length > 0 &&
        areVelocities(choices) &&
        hasOwnAir(typed) && { id: 'notCorrected', tone: 'amber' },
    ];
  },
  goal: ['cfm'],
  lead: ['cfm', 'velocity'],
  beside: ['percentOfDesign', 'velocity'],
  sketch: (
    sizes,
    { values: { width, height, diameter, holeCount, depthCount }, choices },
  ) => {
    const inside = (size?: Real, points?: Real): number[] =>
      size && points
        ? marks(size, points, choices).map(place => place.toNumber())
        : [];
    const depths = inside(diameter ?? height, depthCount);
    const [across, middle] = [
      sizes.diameter ?? sizes.height ?? 0,
      (sizes.diameter ?? 0) / 2,
    ];
    const holes = diameter ? [middle] : inside(width, holeCount);
    const probes: Point[][] = [
      ...holes.map(x => [-across / 8, ...depths].map((y): Point => [x, y])),
      ...(diameter
        ? [[-across / 8, ...depths].map((x): Point => [x, middle])]
        : []),
    ];
    const laidOut = depths.length > 0 ? probes : [];
    return [
      ...ductShapes(sizes, choices),
      ...laidOut.flatMap(probe => [
        stroke('centre', probe, 'holeCount'),
        stroke('dots', probe.slice(1), 'depthCount'),
      ]),
    ];
  },
  example: {
    inputs: {
      method: 'list',
      width: '24',
      height: '12',
      designCfm: '4200',
      readings: ['0.16', '0.25', '0.36'],
    },
    results: {
      cfm: '4005 CFM',
      velocity: '2002.5 FPM',
      percentOfDesign: '95.4%',
    },
  },
});

export type TraverseId = keyof typeof words.en.fields;
