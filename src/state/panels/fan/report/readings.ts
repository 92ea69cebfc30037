/** The report's tables of readings: the outlets, and each traverse's grid. */
import { measureAt, typedColumns } from '../../../forms/cells';
import { fieldIn, variantOf } from '../../../forms/define/layout';
import { scaleNow } from '../../../forms/define/measure';
import { filledIn } from '../../../forms/define/rule';
import { figureIn, labelOf, wordsOf } from '../../../forms/present/names';
import { isEmpty } from '../../../forms/sheet';
import { Real } from '../../../math/real';
import { sum } from '../../../math/statistics';
import { DUCT_AREA, WHOLE_AIRFLOW } from '../../airMeasures';
import { flowOf } from '../outlets/balance';
import { outlets } from '../outlets/form';
import { outletTag } from '../outlets/walk';
import { areVelocities, traverse } from '../traverse/form';
import { PLAIN_COLUMNS, probeGridOf } from '../traverse/probeGrid';
import { ofDesign } from './findings';
import { Round } from './round';
import { figureOf, Page, roundHeads, Row, Section } from './sections';
import { REPORT_WORDS } from './words';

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
          outletTag(sheet, row),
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
