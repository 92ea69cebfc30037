/** A report as plain text, and any number of them as a spreadsheet. */
import Papa from 'papaparse';
import { withLabel } from '../../../format/scales';
import { inOneLine, Line, wordsOf } from '../../../forms/present/names';
import type { Strings } from '../../../strings/types';
import { traverse } from '../traverse/form';
import { Fact, Report, Round } from './report';
import { JOB_WORDS } from './words';

export interface NamedReport {
  readonly name: string;
  readonly note: string;
  /** ISO 8601. */
  readonly time: string;
  readonly report: Report;
}

export const factLines = (facts: readonly Fact[]): Line[] =>
  facts.map(({ name, figure, unit }) => [name, withLabel(figure, unit)]);

const factsText = (facts: readonly Fact[]): string =>
  inOneLine(factLines(facts));

/** One hole to a line. */
export function readingsText(
  { readings, perHole = 5 }: Round,
  strings: Strings,
): string {
  const lines = Array.from(
    { length: Math.ceil(readings.length / perHole) },
    (_, line) =>
      readings
        .slice(line * perHole, (line + 1) * perHole)
        .map(({ figure }) => figure || '–')
        .join('  '),
  );
  return lines.length > 0
    ? `${wordsOf(traverse, 'readings', strings)[0]}: ${readings.filter(({ figure }) => figure).length} (${readings[0]?.unit})\n${lines.join('\n')}`
    : '';
}

/** The day where the user is. */
function dayOf(time: string): string {
  const date = new Date(time);
  return new Date(date.getTime() - date.getTimezoneOffset() * 60_000)
    .toISOString()
    .slice(0, 10);
}

export function reportText(
  { name, note, time, report }: NamedReport,
  strings: Strings,
): string {
  const words = JOB_WORDS[strings.language];
  const { heads, rows, nameplate, rounds } = report;
  const table = rows.map(row => {
    const cells = row.figures.flatMap((figure, index) =>
      figure ? `${heads[index]} ${withLabel(figure, row.unit)}` : [],
    );
    return `${row.name}: ${cells.join(', ')}`;
  });
  const paragraphs = [
    [name || words.untitled, dayOf(time), note],
    table,
    [nameplate.length > 0 ? `${words.nameplate}: ${factsText(nameplate)}` : ''],
    ...rounds.map(round => {
      const lines = [
        factsText(round.facts),
        readingsText(round, strings),
        ...round.warnings.map(warning => `! ${warning}`),
      ];
      return lines.some(Boolean) ? [round.title, ...lines] : [];
    }),
  ];
  return paragraphs
    .map(lines => lines.filter(Boolean).join('\n'))
    .filter(Boolean)
    .join('\n\n');
}

type Cell = readonly [heading: string, value: string | number];

const cellOf = (prefix: string, { name, unit, figure }: Fact): Cell => [
  `${prefix}${name}${unit && ` (${unit})`}`,
  figure === '' || isNaN(Number(figure)) ? figure : Number(figure),
];

/** What a spreadsheet would take for a formula, a number, a date or a truth value. */
const NOT_TEXT = /^\s*[=+\-@]|^[\t\r]|^[\d\s.,:/%$()eE-]+$|^(true|false)$/i;

/** A row for each report, with the readings last. */
export function reportsCsv(
  reports: readonly NamedReport[],
  strings: Strings,
): string {
  const words = JOB_WORDS[strings.language];
  const sections = reports.map(
    ({
      name,
      note,
      time,
      report: { heads, rows, nameplate, rounds },
    }): Cell[][] => [
      [
        [words.name, name],
        [words.note, note],
        [words.date, dayOf(time)],
      ],
      rows.flatMap(row =>
        row.figures.flatMap((figure, index) =>
          figure ? [cellOf(`${heads[index]}: `, { ...row, figure })] : [],
        ),
      ),
      nameplate.map(fact => cellOf('', fact)),
      rounds.flatMap(({ title, facts, warnings }): Cell[] => [
        ...facts.map(fact => cellOf(`${title}: `, fact)),
        [`${title}: ${words.warnings}`, warnings.join(' ')],
      ]),
      ...[0, 1].map(
        index =>
          rounds[index]?.readings.map(fact =>
            cellOf(`${rounds[index]?.title}: `, fact),
          ) ?? [],
      ),
    ],
  );
  const headings = [
    ...new Set(
      (sections[0] ?? []).flatMap((_, index) =>
        sections.flatMap(row => row[index]?.map(([heading]) => heading) ?? []),
      ),
    ),
  ];
  const asText = (heading: string, value: Cell[1]): Cell[1] =>
    typeof value === 'string' && heading !== words.date && NOT_TEXT.test(value)
      ? `'${value}`
      : value;
  const data = sections.map(row => {
    const cells = new Map(row.flat());
    return headings.map(heading => asText(heading, cells.get(heading) ?? ''));
  });
  // The byte order mark tells a spreadsheet that the accents are UTF-8.
  return `\uFEFF${Papa.unparse({ fields: headings, data })}\r\n`;
}
