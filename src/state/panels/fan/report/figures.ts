/** The report's tables of single figures. Nothing assumed or estimated goes into them. */
import { Form } from '../../../forms/define/form';
import { variantOf } from '../../../forms/define/layout';
import { Measure, scaleNow } from '../../../forms/define/measure';
import { readAnswers } from '../../../forms/present/answers';
import { labelOf, nameOf, wordsOf } from '../../../forms/present/names';
import { ONE, Real } from '../../../math/real';
import { WHOLE_AIRFLOW } from '../../airMeasures';
import { hasOwnAir } from '../air';
import { Id as FanLawsId } from '../fanLaws/fields';
import { fanLaws } from '../fanLaws/form';
import { traverse, TraverseId } from '../traverse/form';
import { unit, UnitId } from '../unit/form';
import { ofDesign, shareBy } from './findings';
import { Reading, Round, shareOfDesign } from './round';
import { figureOf, Page, roundHeads, Row, Section } from './sections';
import { REPORT_WORDS } from './words';

const measureOf = (form: Form, id: string): Measure =>
  form.fields.find(field => field.id === id)?.measure as Measure;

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
      round => {
        const share = shareOfDesign(round, design);
        return share ? ofDesign(round, share, settings).replace('%', '') : '';
      },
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
      laws.sheet.choices.drive || laws.typed('sheave1')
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
          readAnswers(laws.solution).results.get('belt1')?.text) ??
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
