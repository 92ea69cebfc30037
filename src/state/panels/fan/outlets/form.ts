import {
  Column,
  ColumnOf,
  given,
  input,
  NOT_NEGATIVE,
  result,
  step,
  Table,
  table,
  text,
} from '../../../forms/define/field';
import { defineForm, fields, fold } from '../../../forms/define/form';
import { Measure, NUMBER } from '../../../forms/define/measure';
import {
  eachRow,
  filledIn,
  gives,
  onlyIf,
  Rule,
  totals,
} from '../../../forms/define/rule';
import { Real, real, ZERO } from '../../../math/real';
import { highest, sum } from '../../../math/statistics';
import {
  DUCT_AREA,
  SHARE,
  WHOLE_AIRFLOW,
  WHOLE_VELOCITY,
} from '../../airMeasures';
import { isWithin, TOLERANCE } from '../tolerance';
import { flowOf, Plan, planOf } from './balance';
import { words } from './words';

/** Further than this from the traverse, the outlets' total is worth a word. */
const MOST_LEAKAGE = 0.1;

/** A key that is read again at this many times under its own reading, or over the next lowest outlet's, is likely a slip. */
const FURTHEST_KEY = 3;

// One side of the system is read at a time, so a reading's sign says nothing.
const BY_HOOD: Measure = { ...WHOLE_AIRFLOW, sign: 1 };
const BY_VELOCITY: Measure = { ...WHOLE_VELOCITY, sign: 1 };

const readingIn = (columnOf: ColumnOf, row = -1): Measure =>
  columnOf('factors')[row] ? BY_VELOCITY : BY_HOOD;

const keyReadingIn = (columnOf: ColumnOf): Measure =>
  readingIn(columnOf, planOf(columnOf)?.key);

/** What a row reads at this share of its design. */
const readingAt = (columnOf: ColumnOf, row: number, share: Real): Real =>
  share
    .times(columnOf('designs')[row] ?? 0)
    .over(columnOf('factors')[row] ?? 1);

export const OUTLETS: Table = { id: 'outlets' };

const planned = <Id extends string, Need extends string = never>(
  id: Id,
  needs: readonly Need[],
  work: (
    plan: Plan,
    columnOf: ColumnOf,
    lookup: (id: Need) => Real,
  ) => Real | Column,
): Rule<Id | Need | 'percents'> => ({
  gives: id,
  needs: ['percents', ...needs],
  work(lookup, columns) {
    const columnOf: ColumnOf = name => columns.get(name) ?? [];
    const plan = planOf(columnOf);
    return plan && { value: work(plan, columnOf, lookup) };
  },
});

export const outlets = defineForm({
  id: 'outlets',
  words,
  fields: {
    total: result(WHOLE_AIRFLOW),
    totalDesign: result(WHOLE_AIRFLOW),
    percentOfDesign: result(SHARE),
    key: result(NUMBER),
    ...table(OUTLETS, {
      tags: text(),
      designs: input(WHOLE_AIRFLOW, { inEveryRow: true }),
      factors: input(DUCT_AREA, {
        optional: true,
        range: { above: 0, problem: 'needsFactor' },
      }),
      readings: input(BY_HOOD, {
        measured: true,
        range: NOT_NEGATIVE,
        measureBy: readingIn,
      }),
      firstFlows: given(BY_HOOD),
      flows: result(WHOLE_AIRFLOW),
      percents: result(SHARE),
    }),
    ...table(
      { id: 'steps' },
      {
        order: result(NUMBER),
        targets: result(BY_HOOD, {
          measureBy: (columnOf, row) =>
            readingIn(columnOf, planOf(columnOf)?.order[row]),
        }),
      },
    ),
    tolerance: TOLERANCE,
    keyAgain: input(BY_HOOD, {
      optional: true,
      offLayout: true,
      measureBy: keyReadingIn,
    }),
    traversed: given(WHOLE_AIRFLOW),
    keyShare: step(SHARE),
    keyTarget: step(BY_HOOD, { measureBy: keyReadingIn }),
  },
  layout: [
    fields('designs', 'factors', 'readings'),
    fold('tolerance', fields('tolerance')),
  ],
  rules: ({ typed }) => [
    eachRow(
      gives('flows', '{readings}'),
      gives('flows', '{readings} × {factors}'),
    ),
    eachRow(gives('percents', '{flows} ÷ {designs}')),
    totals('totalDesign', 'designs', sum, 'Σ'),
    onlyIf('{flows} ≥ {designs}', totals('total', 'flows', sum, 'Σ')),
    gives('percentOfDesign', '{total} ÷ {totalDesign}'),
    planned('key', [], ({ key }) => real(key + 1)),
    planned('order', [], ({ order }) => order.map(row => real(row + 1))),
    typed('keyAgain')
      ? planned('keyShare', ['keyAgain'], ({ key }, columnOf, lookup) =>
          flowOf(lookup('keyAgain'), columnOf('factors')[key]).over(
            columnOf('designs')[key] ?? 0,
          ),
        )
      : planned(
          'keyShare',
          [],
          ({ key }, columnOf) => columnOf('percents')[key] ?? ZERO,
        ),
    planned('targets', ['keyShare'], ({ order }, columnOf, lookup) =>
      order.map(row => readingAt(columnOf, row, lookup('keyShare'))),
    ),
    planned('keyTarget', [], ({ key, nextShare }, columnOf) =>
      readingAt(columnOf, key, nextShare),
    ),
  ],
  notes: ({
    values: {
      total,
      traversed,
      key,
      order,
      keyAgain,
      keyTarget,
      tolerance = ZERO,
    },
    columns,
  }) => {
    const shares = filledIn(columns.percents);
    const lowest = shares.reduce(
      (least, share) => least.min(share),
      highest(shares),
    );
    const isInProportion =
      lowest.exceeds(0) &&
      (order?.sign() === 0 ||
        !highest(shares).exceeds(lowest.times(tolerance.plus(1))));
    const keyRead = key && columns.readings?.[key.toNumber() - 1];
    const isDead = shares.some(share => share.sign() === 0);
    return [
      isDead && { id: 'deadOutlet', tone: 'red' },
      keyAgain &&
        keyTarget &&
        (keyAgain.exceeds(keyTarget.times(FURTHEST_KEY)) ||
          keyRead?.exceeds(keyAgain.times(FURTHEST_KEY))) && {
          id: 'oddKey',
          tone: 'amber',
        },
      !total && { id: 'unreadOutlets', tone: 'amber', wants: 'readings' },
      total &&
        (shares.every(share => isWithin(share, tolerance))
          ? { id: 'balanced', tone: 'good' }
          : {
              id: isInProportion ? 'inProportion' : 'outOfProportion',
              wordsOf: isDead ? 'notYetBalanced' : undefined,
              tone: 'amber',
            }),
      traversed &&
        total
          ?.minus(traversed)
          .abs()
          .exceeds(traversed.times(MOST_LEAKAGE)) && {
          id: 'traverseDiffers',
          tone: 'amber',
        },
    ];
  },
  goal: ['total'],
  lead: ['total'],
  example: {
    inputs: {
      designs: ['150', '100', '300', '200'],
      readings: ['185', '72', '290', '180'],
    },
    results: { total: '727 CFM', percentOfDesign: '96.9%', key: '2' },
  },
});
