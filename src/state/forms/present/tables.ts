/** A solved form's tables of results, as they read and as they are shared. */
import type { Strings } from '../../strings/types';
import { Table } from '../define/field';
import { columnsOf, fieldIn } from '../define/layout';
import { AnswerTexts } from './answers';
import { labelOf, linesOf, nameOf, typedFigures, wordsOf } from './names';

export interface ResultColumn {
  readonly id: string;
  readonly name: string;
  readonly cells: readonly string[];
}

export interface ResultTable {
  readonly id: string;
  readonly title: string;
  readonly hint: string | undefined;
  readonly rowNames: readonly string[];
  readonly columns: readonly ResultColumn[];
}

/** A table of one column goes by that column's name. */
export function resultTablesOf(
  { solution, columns }: AnswerTexts,
  strings: Strings,
): ResultTable[] {
  const { form, variant } = solution;
  const tables = new Set(
    [...columns.keys()].map(id => fieldIn(variant, id).table as Table),
  );
  return [...tables].map(table => {
    const own = columnsOf(variant, table).flatMap(({ id }) => {
      const cells = columns.get(id);
      return cells ? { id, name: wordsOf(form, id, strings)[0], cells } : [];
    });
    const rows = Math.max(...own.map(({ cells }) => cells.length));
    const [title, hint] =
      own.length === 1 && own[0]
        ? wordsOf(form, own[0].id, strings)
        : [labelOf(form, table.id, strings)];
    return {
      id: table.id,
      title,
      hint,
      rowNames: Array.from(
        { length: rows },
        (_, row) => table.rowName?.(row, rows) ?? String(row + 1),
      ),
      columns: own,
    };
  });
}

/** What was typed, the answers and every table. */
export function answersAsText(answers: AnswerTexts, strings: Strings): string {
  const { form, sheet, context } = answers.solution;
  const { name } = form.words[strings.language];
  const tables = resultTablesOf(answers, strings).map(
    ({ title, hint, rowNames, columns }) => [
      [title, hint].filter(Boolean).join(', '),
      ...rowNames.map((rowName, row) => {
        const cells = columns.flatMap(
          ({ name: head, cells: { [row]: cell } }) =>
            cell ? (columns.length > 1 ? `${head} ${cell}` : cell) : [],
        );
        return `${rowName}. ${cells.join(', ')}`;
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
    [...answers.results.values()].map(
      ({ nameId, text }) => `${nameOf(form, nameId, strings)} ${text}`,
    ),
    ...tables,
  ]
    .map(lines => lines.join('\n'))
    .join('\n\n');
}
