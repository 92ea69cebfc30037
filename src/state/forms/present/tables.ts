/** A solved form's tables of results, as they read and as they are shared. */
import { Settings } from '../../settings';
import type { Strings } from '../../strings/types';
import { across, Listing } from '../define/form';
import { fieldIn } from '../define/layout';
import { answersOf, AnswerTexts } from './answers';
import {
  figureIn,
  labelOf,
  linesOf,
  nameOf,
  sharedUnitOf,
  typedFigures,
  withPrimes,
  wordsOf,
} from './names';

export interface ResultRow {
  readonly name: string;
  /** A cell of a column has that column's `id` and its `row` there. */
  readonly cells: readonly {
    id: string;
    row?: number;
    text: string;
    /** Without any unit that its column has. */
    figure: string;
  }[];
}

export interface ResultTable {
  readonly id: string;
  readonly title: string;
  readonly hint: string | undefined;
  readonly heads: readonly string[];
  /** Each column's. They are blank where the cells say their own. */
  readonly units: readonly string[];
  readonly rows: readonly ResultRow[];
}

export function listingsOf({ solution, columns }: AnswerTexts): Listing[] {
  const { form, variant, known } = solution;
  const tableOf = (id: string): string => fieldIn(variant, id).table?.id ?? '';
  const ids = [...columns.keys()];
  return (
    form.listings?.(known) ??
    [...new Set(ids.map(tableOf))].map(table =>
      across(
        table,
        known,
        ids.filter(id => tableOf(id) === table),
      ),
    )
  ).flatMap(listing => (listing && listing.rows.length > 0 ? listing : []));
}

/** A tenth of a millimetre, in each metric unit. */
const TAPE_DECIMALS: Partial<Record<string, Settings['decimals']>> = {
  mm: 1,
  cm: 2,
};

/** A pattern is marked with a tape, so its tables read no finer than one does. */
function toTape(answers: AnswerTexts): AnswerTexts {
  const { context } = answers.solution;
  const decimals = TAPE_DECIMALS[context.unit ?? ''];
  return decimals !== undefined && decimals < context.settings.decimals
    ? answersOf({
        ...answers.solution,
        context: { ...context, settings: { ...context.settings, decimals } },
      })
    : answers;
}

/** A table of one column goes by that column's name. */
export function resultTablesOf(
  answers: AnswerTexts,
  strings: Strings,
): ResultTable[] {
  const { form } = answers.solution;
  const { textOf } = form.pattern ? toTape(answers) : answers;
  const label = (id: string): string => labelOf(form, id, strings);
  return listingsOf(answers).map(({ id, heads, rows }) => {
    const names = (rows[0]?.cells ?? []).map(cell =>
      wordsOf(form, cell.id, strings),
    );
    const [title, hint] =
      names.length === 1 && names[0] ? names[0] : [label(id)];
    const written = rows.map(({ name, cells }) => ({
      name: label(name),
      cells: cells.map(cell => ({
        ...cell,
        text: textOf(cell.id, cell.row) ?? '',
      })),
    }));
    const units = names.map((_, column) =>
      sharedUnitOf(written.map(({ cells }) => cells[column]?.text ?? '')),
    );
    const isMixed = units.includes(null);
    return {
      id,
      units: units.map(unit => (isMixed ? '' : (unit ?? ''))),
      title,
      hint,
      heads: heads?.map(label) ?? names.map(([name]) => name),
      rows: written.map(({ name, cells }) => ({
        name,
        cells: cells.map(cell => ({
          ...cell,
          figure: (isMixed ? withPrimes : figureIn)(cell.text),
        })),
      })),
    };
  });
}

/** What was typed, the answers and every table. */
export function answersAsText(answers: AnswerTexts, strings: Strings): string {
  const { form, sheet, context } = answers.solution;
  const { name, footnote } = form.words[strings.language];
  const tables = resultTablesOf(answers, strings).map(
    ({ title, hint, heads, rows }) => [
      [title, hint].filter(Boolean).join(', '),
      ...rows.map(row => {
        const cells = row.cells.flatMap(({ text }, column) =>
          text ? (heads.length > 1 ? `${heads[column]} ${text}` : text) : [],
        );
        return `${row.name && `${row.name}. `}${cells.join(', ')}`;
      }),
    ],
  );
  return [
    [
      name,
      ...linesOf(
        form,
        typedFigures(form, sheet, context.settings),
        strings,
      ).map(line => line.join(' ')),
    ],
    answers.listed
      .flatMap(id => answers.results.get(id) ?? [])
      .map(({ nameId, text }) => `${nameOf(form, nameId, strings)} ${text}`),
    ...tables,
    ...(footnote ? [[footnote]] : []),
  ]
    .map(lines => lines.join('\n'))
    .join('\n\n');
}
