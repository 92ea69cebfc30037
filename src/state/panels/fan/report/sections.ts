/** The report's tables. Nothing assumed or estimated goes into them. */
import { figureOn } from '../../../format/scales';
import { measureAt, typedColumns } from '../../../forms/cells';
import { Form } from '../../../forms/define/form';
import { fieldIn, variantOf } from '../../../forms/define/layout';
import { Measure, scaleNow } from '../../../forms/define/measure';
import { filledIn } from '../../../forms/define/rule';
import { answersOf } from '../../../forms/present/answers';
import {
  figureIn,
  labelOf,
  nameOf,
  tagOf,
  wordsOf,
} from '../../../forms/present/names';
import { isEmpty } from '../../../forms/sheet';
import { ONE, Real } from '../../../math/real';
import { sum } from '../../../math/statistics';
import { Settings } from '../../../settings';
import type { Strings } from '../../../strings/types';
import { hasOwnAir } from '../air';
import { Id as FanLawsId, onVfd } from '../fanLaws/fields';
import { fanLaws } from '../fanLaws/form';
import {
  air,
  AMPS,
  DUCT_AREA,
  WHOLE_AIRFLOW,
  WHOLE_RPM,
  WHOLE_VELOCITY,
} from '../../airMeasures';
import { flowOf } from '../outlets/balance';
import { OUTLETS, outlets } from '../outlets/form';
import { areVelocities, traverse, TraverseId } from '../traverse/form';
import { probeGridOf } from '../traverse/probeGrid';
import { unit, UnitId } from '../unit/form';
import { ofDesign, shareBy } from './findings';
import { Reading, Round } from './round';
import { REPORT_WORDS } from './words';

export interface Row {
  readonly name: string;
  readonly unit: string;
  /** One under each head: empty where it was not measured, and null where it can't be. */
  readonly figures: readonly (string | null)[];
  readonly isTotal?: boolean;
}

export interface Section {
  readonly title: string;
  readonly heads: readonly string[];
  readonly rows: readonly Row[];
  readonly isGrid?: boolean;
}

export interface Page {
  readonly rounds: readonly Round[];
  readonly design: Real | undefined;
  readonly settings: Settings;
  readonly strings: Strings;
}

/** A small motor's nameplate gives hundredths. */
const FINE_AMPS = air('none', {
  ip: { ...AMPS.scales.ip, decimals: 2 },
  si: { ...AMPS.scales.si, decimals: 2 },
});

const IN_REPORT: Partial<Record<string, Measure>> = {
  CFM: WHOLE_AIRFLOW,
  FPM: WHOLE_VELOCITY,
  RPM: WHOLE_RPM,
  A: FINE_AMPS,
};

const reported = (measure: Measure): Measure =>
  IN_REPORT[measure.scales.ip.label] ?? measure;

const figureOf = (
  measure: Measure,
  value: Real | undefined,
  { settings }: Page,
): string =>
  value ? figureOn(scaleNow(reported(measure), settings), value) : '';

const measureOf = (form: Form, id: string): Measure =>
  form.fields.find(field => field.id === id)?.measure as Measure;

const roundHeads = ({ rounds, strings }: Page): string[] => {
  const words = REPORT_WORDS[strings.language];
  return [rounds.length > 1 ? words.before : words.measured, words.after];
};

export function figureSections(
  page: Page,
): Record<'fan' | 'nameplate' | 'drive' | 'unit' | 'traverse', Section> {
  const { rounds, design, settings, strings } = page;
  const words = REPORT_WORDS[strings.language];
  const byRound = (figure: (round: Round) => string): string[] =>
    [rounds[0], rounds[1]].map(round => (round ? figure(round) : ''));
  const latest = (
    value: (round: Round) => Real | undefined,
  ): Real | undefined => rounds.map(value).filter(Boolean).pop();
  const named = (
    form: Form,
    id: string,
    name = wordsOf(form, id, strings)[0],
  ): Omit<Row, 'figures'> => ({
    name,
    unit: scaleNow(measureOf(form, id), settings).label,
  });
  const row = (
    form: Form,
    id: string,
    value: (round: Round) => Real | undefined,
    name?: string,
  ): Row => ({
    ...named(form, id, name),
    figures: byRound(round =>
      figureOf(measureOf(form, id), value(round), page),
    ),
  });
  const inWords = (
    name: string,
    figure: (round: Round) => string,
    label = '',
  ): Row => ({
    name,
    unit: label,
    figures: byRound(figure),
  });
  const withDesign = (of: Row, figure: string | null = null): Row => ({
    ...of,
    figures: [figure, ...of.figures],
  });
  const chosen = ({ form, sheet }: Reading, id: string): string =>
    labelOf(form, variantOf(form, sheet.choices).choices[id] ?? '', strings);

  const typedInLaws = (id: FanLawsId, name?: string): Row =>
    row(fanLaws, id, ({ laws }) => laws.typed(id), name);
  const workedInLaws = (id: FanLawsId): Row =>
    row(fanLaws, id, ({ laws }) => laws.known(id));
  const leg = (id: FanLawsId): Row =>
    typedInLaws(id, nameOf(fanLaws, id, strings));
  const fan = [
    inWords(
      words.airflowFrom,
      ({ airflowFrom }) => airflowFrom?.words[strings.language].name ?? '',
    ),
    inWords(
      words.ofDesign,
      round =>
        design?.sign() && round.airflow
          ? ofDesign(round, round.airflow.over(design), settings).replace(
              '%',
              '',
            )
          : '',
      '%',
    ),
    ...(['rpm1', 'sp1', 'bhp1', 'amps1'] as const).map(id => typedInLaws(id)),
    leg('ampsB'),
    leg('ampsC'),
    workedInLaws('ampsUnbalance'),
    typedInLaws('volts'),
    leg('voltsB'),
    leg('voltsC'),
    workedInLaws('voltsUnbalance'),
    inWords(
      wordsOf(fanLaws, 'loadNow', strings)[0],
      ({ laws }) => {
        const load = laws.known('loadNow');
        return load ? shareBy(ONE, load, settings).replace('%', '') : '';
      },
      '%',
    ),
  ];

  const nameplate = (
    [
      'motorHp',
      'ratedAmps',
      'noLoadAmps',
      'serviceFactor',
      'ratedVolts',
      'ratedHz',
      'motorRpm',
      'ratedRpm',
    ] as const satisfies FanLawsId[]
  ).map(id => ({
    ...named(fanLaws, id),
    figures: [
      figureOf(
        measureOf(fanLaws, id),
        latest(({ laws }) => laws.typed(id)),
        page,
      ),
    ],
  }));

  const drive = [
    inWords(labelOf(fanLaws, 'drive', strings), ({ laws }) =>
      laws.sheet.choices.drive ||
      laws.typed('sheave1') ||
      onVfd(laws.sheet.choices)
        ? chosen(laws, 'drive')
        : '',
    ),
    ...(['hz1', 'sheave1', 'fanSheave1', 'centers'] as const).map(id =>
      typedInLaws(id),
    ),
    inWords(
      words.belt,
      ({ laws }) =>
        (laws.solution &&
          answersOf(laws.solution).results.get('belt1')?.text) ??
        '',
    ),
    workedInLaws('beltLength1'),
  ];

  const DESIGNED: Partial<Record<UnitId, UnitId>> = {
    external: 'ratedStatic',
    outsideCfm: 'designOutside',
  };
  const statics = (
    [
      'inlet',
      'afterFilter',
      'fanInlet',
      'fanOutlet',
      'afterCoil',
      'external',
      'fanStatic',
      'filterDrop',
      'coilDrop',
      'returnTemp',
      'mixedTemp',
      'outsideTemp',
      'outsideShare',
      'outsideCfm',
    ] as const satisfies UnitId[]
  ).map(id => {
    const designId = DESIGNED[id];
    return withDesign(
      row(unit, id, round => round.unit.known(id)),
      designId &&
        figureOf(
          measureOf(unit, id),
          latest(round => round.unit.typed(designId)),
          page,
        ),
    );
  });

  const ifTraversed =
    <Value>(value: (reading: Reading) => Value, blank: Value) =>
    ({ traverse: reading }: Round): Value =>
      reading.sheet.columns.readings ? value(reading) : blank;
  const ofTraverse = (
    id: TraverseId,
    value: (reading: Reading) => Real | undefined,
  ): Row => row(traverse, id, ifTraversed(value, undefined));
  const traversed = [
    inWords(
      labelOf(traverse, 'shape', strings),
      ifTraversed(reading => chosen(reading, 'shape'), ''),
    ),
    inWords(
      labelOf(traverse, 'method', strings),
      ifTraversed(
        reading =>
          reading.sheet.choices.shape === 'oval'
            ? labelOf(traverse, 'list', strings)
            : chosen(reading, 'method'),
        '',
      ),
    ),
    ...(
      ['width', 'height', 'diameter', 'area', 'velocity', 'cfm'] as const
    ).map(id => ofTraverse(id, ({ known }) => known(id))),
    ...(
      [
        'altitude',
        'temp',
        'barometer',
        'ductStatic',
        'humidity',
        'pitot',
      ] as const
    ).map(id => ofTraverse(id, ({ typed }) => typed(id))),
    ...(['density', 'scfm'] as const).map(id =>
      ofTraverse(id, ({ typed, known }) =>
        hasOwnAir(name => Boolean(typed(name))) ? known(id) : undefined,
      ),
    ),
  ];

  const heads = roundHeads(page);
  const airflow = row(fanLaws, 'cfm1', round => round.airflow);
  return {
    fan: {
      title: words.fan,
      heads: [words.design, ...heads],
      rows: [
        withDesign(airflow, figureOf(WHOLE_AIRFLOW, design, page)),
        ...fan.map(one => withDesign(one)),
      ],
    },
    nameplate: { title: words.nameplate, heads: [''], rows: nameplate },
    drive: { title: labelOf(fanLaws, 'drive', strings), heads, rows: drive },
    unit: { title: words.unit, heads: [words.design, ...heads], rows: statics },
    traverse: {
      title: traverse.words[strings.language].name,
      heads,
      rows: traversed,
    },
  };
}

/** A row for each outlet, as typed: one with an error elsewhere in the table is still shown. */
export function outletsSection(page: Page): Section {
  const { rounds, settings, strings } = page;
  const words = REPORT_WORDS[strings.language];
  const round = rounds[rounds.length - 1] as Round;
  const { sheet } = round.outlets;
  const columnOf = typedColumns(variantOf(outlets, sheet.choices), sheet);
  const [designs, factors, firsts] = [
    columnOf('designs'),
    columnOf('factors'),
    columnOf('firstFlows'),
  ];
  const finals = columnOf('readings').map(
    (reading, row) => reading && flowOf(reading, factors[row]),
  );
  const count = isEmpty(sheet) ? 0 : Math.max(designs.length, finals.length);
  const line = (
    name: string,
    ...[design, factor, first, final]: (Real | undefined)[]
  ): Row => ({
    name,
    unit: '',
    figures: [
      figureOf(DUCT_AREA, factor, page),
      ...[design, first, final].map(flow =>
        figureOf(WHOLE_AIRFLOW, flow, page),
      ),
      design?.sign() && final
        ? ofDesign(round, final.over(design), settings)
        : '',
    ],
  });
  const total = (column: readonly (Real | undefined)[]): Real | undefined =>
    count > 0 && filledIn(column).length === count
      ? sum(filledIn(column))
      : undefined;
  const name = (id: string): string => wordsOf(outlets, id, strings)[0];
  return {
    title: `${outlets.words[strings.language].name}, ${scaleNow(WHOLE_AIRFLOW, settings).label}`,
    heads: [
      name('factors'),
      name('designs'),
      name('firstFlows'),
      words.final,
      name('percents'),
    ],
    rows: [
      ...Array.from({ length: count }, (_, row) =>
        line(
          tagOf(outlets, sheet, OUTLETS, row) || String(row + 1),
          designs[row],
          factors[row],
          firsts[row],
          finals[row],
        ),
      ),
      {
        ...line(
          name('total'),
          total(designs),
          undefined,
          total(firsts),
          total(finals),
        ),
        isTotal: true,
      },
    ],
  };
}

const PLAIN_COLUMNS = 5;

/** A row for each hole. Readings past the grid's last point, or in a plain list, go on in rows of the same length. */
export function gridSection(page: Page, round: Round, index: number): Section {
  const { settings, strings } = page;
  const { sheet } = round.traverse;
  const variant = variantOf(traverse, sheet.choices);
  const measure = measureAt(variant, sheet, fieldIn(variant, 'readings'));
  const readings = typedColumns(variant, sheet)('readings');
  const grid = readings.length > 0 ? probeGridOf(sheet, settings) : null;
  const heads =
    grid?.depths.map(figureIn) ?? Array<string>(PLAIN_COLUMNS).fill('');
  const kind = labelOf(
    traverse,
    areVelocities(variant.choices) ? 'velocity' : 'vp',
    strings,
  );
  const when = page.rounds.length > 1 ? `${roundHeads(page)[index]}: ` : '';
  return {
    title: `${when}${kind}, ${scaleNow(measure, settings).label}`,
    isGrid: true,
    heads,
    rows: Array.from(
      { length: Math.ceil(readings.length / heads.length) },
      (_, hole) => {
        const first = hole * heads.length;
        return {
          name:
            grid && first < grid.points
              ? labelOf(traverse, 'row', strings).replace(
                  '{n}',
                  String(hole + 1),
                )
              : `${first + 1}–${Math.min(first + heads.length, readings.length)}`,
          unit: '',
          figures: heads.map((__, depth) =>
            figureOf(measure, readings[first + depth], page),
          ),
        };
      },
    ),
  };
}
