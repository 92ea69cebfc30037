/** Reports as spreadsheets: one with a row for each fan, and one with a row for each outlet. Their columns never move. */
import Papa from 'papaparse';
import { wordsOf } from '../../../forms/present/names';
import type { Strings } from '../../../strings/types';
import { outlets } from '../outlets/form';
import { traverse } from '../traverse/form';
import { DETAILS, Report } from './report';
import { REPORT_WORDS } from './words';

type Cell = readonly [heading: string, value: string];

/** One report's rows. `decimalMark` is the phone's. */
export type CsvRows = (
  report: Report,
  strings: Strings,
  decimalMark: string,
) => Cell[][];

const MONTH =
  '(jan|ene|feb|mar|apr|abr|may|jun|jul|aug|ago|sep|oct|nov|dec|dic)(uary|ruary|ch|il|e|y|ust|t|tember|ober|ember|ro|rero|zo|o|io|sto|tiembre|ubre|iembre)?\\.?';

/** What a spreadsheet would take for a formula, an error, a truth value, a number, a time or a date. */
const NOT_TEXT = [
  /^\s*[=+\-@#']|^[\t\r]/,
  /^(true|false|verdadero|falso)$/i,
  /^[\s$€(.,]*\d[\d\s.,:/%$€)-]*(e[+-]?\d+|[ap]m?)?$/i,
  new RegExp(`^[\\d\\s,./-]*${MONTH}[\\d\\s,./-]*$`, 'i'),
];

const asText = (text: string): string =>
  NOT_TEXT.some(pattern => pattern.test(text)) ? `'${text}` : text;

const asNumber = (figure: string, decimalMark: string): string =>
  /^-?[\d.]+(E-?\d+)?%?$/.test(figure)
    ? figure.replace('.', decimalMark).replace('%', '')
    : figure;

const fanCells = (
  { name, date, details }: Report,
  { language }: Strings,
): Cell[] => [
  [REPORT_WORDS[language].name, asText(name)],
  [REPORT_WORDS[language].details.project, asText(details.project)],
  [REPORT_WORDS[language].date, date],
];

export const fanRows: CsvRows = (report, strings, decimalMark) => {
  const words = REPORT_WORDS[strings.language];
  const { details, findings, summary, note, figures, grids } = report;
  const rounds = [words.before, words.after];
  const sections = Object.values(figures).flatMap(section =>
    section.rows.flatMap(({ name, unit, figures: own }) =>
      own.flatMap((figure, index): Cell[] => {
        const head =
          section.heads[index] === words.measured
            ? words.before
            : section.heads[index];
        const of =
          section === figures.traverse ? `${section.title}, ${name}` : name;
        return figure === null
          ? []
          : [
              [
                `${head && `${head}: `}${of}${unit && ` (${unit})`}`,
                asNumber(figure, decimalMark),
              ],
            ];
      }),
    ),
  );
  const readings = rounds.map((round, index): Cell => {
    const { title = '', rows = [] } = grids[index] ?? {};
    const holes = rows.map(row =>
      row.figures.map(figure => asNumber(figure || '–', decimalMark)).join(' '),
    );
    return [
      `${round}: ${wordsOf(traverse, 'readings', strings)[0]}`,
      holes.length > 0
        ? `${title.split(', ').pop()}: ${holes.join(' | ')}`
        : '',
    ];
  });
  return [
    [
      ...fanCells(report, strings),
      ...DETAILS.slice(1).map((id): Cell => [
        words.details[id],
        asText(details[id]),
      ]),
      [words.note, asText(note)],
      [
        words.asLeft,
        asText([...findings.map(({ text }) => text), summary].join(' ').trim()),
      ],
      ...sections,
      ...readings,
    ],
  ];
};

/** The total is left to the spreadsheet. */
export const outletRows: CsvRows = (report, strings, decimalMark) => {
  const { title, heads, rows } = report.outlets;
  const units = [
    '',
    ...Array<string>(3).fill(` (${title.split(', ').pop()})`),
    ' (%)',
  ];
  return rows
    .filter(({ isTotal }) => !isTotal)
    .map(({ name, figures }, row) => [
      ...fanCells(report, strings),
      [
        wordsOf(outlets, 'tags', strings)[0],
        name === String(row + 1) ? name : asText(name),
      ],
      ...figures.map((figure, index): Cell => [
        `${heads[index]}${units[index]}`,
        asNumber(figure ?? '', decimalMark),
      ]),
    ]);
};

/** Takes reports one at a time, so that a thousand never hold up the screen at once. */
export function startCsv(
  rowsOf: CsvRows,
  strings: Strings,
  decimalMark: string,
): { add: (report: Report) => void; finish: () => string[] } {
  const lines: string[] = [];
  const write = (cells: readonly string[]): unknown =>
    lines.push(
      `${Papa.unparse([cells], { delimiter: decimalMark === ',' ? ';' : ',' })}\r\n`,
    );
  return {
    add(report) {
      for (const row of rowsOf(report, strings, decimalMark)) {
        if (lines.length === 0) {
          write(row.map(([heading]) => heading));
        }
        write(row.map(([, value]) => value));
      }
    },
    // The byte order mark tells a spreadsheet that the accents are UTF-8.
    finish: () => ['\uFEFF', ...lines],
  };
}
