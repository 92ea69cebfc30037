/** Reports as a PDF: black on white, with real text. It is loaded only when one is asked for. */
import { CellDef } from 'jspdf-autotable';
import { Progress } from '../../../progress';
import { Settings } from '../../../settings';
import type { Strings } from '../../../strings/types';
import { Finding, sentencesOf } from './findings';
import { sectionsOf } from './layout';
import { cell, GAP, GREY, MARGIN, Pages } from './pdfPages';
import { Report } from './report';
import { Section } from './sections';
import { REPORT_WORDS } from './words';

const FIGURE_WIDTH = 88;
/** In rows. */
const SHORT_TABLE = 16;
const ROWS_AT_ONCE = 20;

const MOST_COLUMNS = 10;
type Words = (typeof REPORT_WORDS)['en'];

const BOLD = { fontStyle: 'bold' } as const;
const RIGHT = { halign: 'right' } as const;

function drawHead(
  pages: Pages,
  company: string,
  date: string,
  words: Words,
): void {
  const line = {
    lineColor: 0,
    lineWidth: { bottom: 1.5 },
    valign: 'bottom',
  } as const;
  pages.table(
    {
      body: [
        ...(company ? [[cell(company, { ...BOLD, fontSize: 11 }, 2)]] : []),
        [
          cell(words.title, { ...BOLD, ...line, fontSize: 19 }),
          cell(date, { ...RIGHT, ...line, fontSize: 10 }),
        ],
      ],
      styles: { cellPadding: { vertical: 3, horizontal: 0 } },
      columnStyles: {
        0: { cellWidth: pages.width - 150 },
        1: { cellWidth: 150 },
      },
    },
    GAP / 2,
  );
}

const findingCell = ({ tone, text }: Finding): CellDef =>
  cell(`${tone === 'red' ? '■' : '•'} ${text}`, tone === 'red' ? BOLD : {});

/** A short table stays on one page, and a long one is drawn a page at a time. */
async function drawSection(
  pages: Pages,
  { title, heads, rows }: Section,
  pause: () => Promise<void>,
): Promise<void> {
  const width = Math.min(
    FIGURE_WIDTH,
    (pages.width - (heads.length > 7 ? 100 : 140)) / heads.length,
  );
  const columnStyles = Object.fromEntries(
    [pages.width - width * heads.length, ...heads.map(() => width)].map(
      (cellWidth, column) => [column, { cellWidth }],
    ),
  );
  const head = [cell(title), ...heads.map(text => cell(text, RIGHT))];
  let rest = rows;
  while (rest.length > 0) {
    if (pages.rowsLeft <= Math.min(rest.length, SHORT_TABLE)) {
      pages.turn();
    }
    const here = rest.slice(0, pages.rowsLeft - 1);
    rest = rest.slice(here.length);
    const body = here.map(({ name, unit, figures, isTotal }) => [
      cell([name, unit].filter(Boolean).join(', '), isTotal ? BOLD : {}),
      ...figures.map(figure =>
        cell(figure ?? '', { ...RIGHT, ...(isTotal && BOLD) }),
      ),
    ]);
    for (let first = 0; first < body.length; first += ROWS_AT_ONCE) {
      const end = first + ROWS_AT_ONCE;
      pages.ruled(
        head,
        body.slice(first, end),
        { columnStyles, showHead: first === 0 ? 'everyPage' : 'never' },
        end < body.length ? 0 : GAP,
      );
      await pause();
    }
  }
}

async function drawFan(
  pages: Pages,
  report: Report,
  words: Words,
  pause: () => Promise<void>,
): Promise<void> {
  const { name, note, date, details, findings, summary, foundBefore } = report;
  const facts = [
    ...(['project', 'equipment', 'technician', 'instruments'] as const).map(
      id => [words.details[id], details[id]] as const,
    ),
    [words.note, note] as const,
  ].filter(([, text]) => text);
  drawHead(pages, details.company, date, words);
  await pause();
  pages.table({
    body: [
      [cell(name || words.untitled, { ...BOLD, fontSize: 14 }, 2)],
      ...facts.map(([label, text]) => [
        cell(label, { textColor: GREY }),
        cell(text),
      ]),
    ],
    styles: { cellPadding: { vertical: 1.8, horizontal: 0 } },
    columnStyles: {
      0: { cellWidth: FIGURE_WIDTH },
      1: { cellWidth: pages.width - FIGURE_WIDTH },
    },
  });
  const box = (title: string, lines: CellDef[]): void =>
    pages.table({
      body: [cell(title, BOLD), ...lines].map(line => [line]),
      pageBreak: 'avoid',
      tableLineColor: 0,
      tableLineWidth: 0.75,
      styles: {
        fontSize: 9.5,
        cellPadding: { vertical: 3, horizontal: 7 },
        cellWidth: pages.width,
      },
    });
  box(words.asLeft, [
    ...findings.map(findingCell),
    ...(summary ? [cell(summary)] : []),
  ]);
  await pause();
  for (const section of sectionsOf(report, MOST_COLUMNS)) {
    await drawSection(pages, section, pause);
  }
  if (foundBefore.length > 0) {
    box(
      words.asFound,
      foundBefore.map(({ text }) => cell(text)),
    );
  }
}

interface Spot {
  readonly page: number;
  readonly y: number;
}

/** In lines, of a fan with many findings. */
const TALL_ROW = 5;

/** Gives the place of each fan's page number, which is not yet known. */
async function drawSummary(
  pages: Pages,
  reports: readonly Report[],
  words: Words,
  pause: () => Promise<void>,
): Promise<Spot[]> {
  const distinct = (texts: string[]): string[] => [
    ...new Set(texts.filter(Boolean)),
  ];
  const dates = distinct(reports.map(({ date }) => date)).sort();
  const projects = distinct(reports.map(({ details }) => details.project));
  const isOneProject = reports.every(
    ({ details }) => details.project === projects[0],
  );
  const spots: Spot[] = [];
  drawHead(
    pages,
    distinct(reports.map(({ details }) => details.company))
      .slice(0, 3)
      .join(' · '),
    distinct([dates[0] ?? '', dates[dates.length - 1] ?? '']).join(' – '),
    words,
  );
  pages.table({
    body: [
      [
        cell(
          [words.summary, isOneProject && projects[0]]
            .filter(Boolean)
            .join(': '),
          { ...BOLD, fontSize: 14 },
        ),
      ],
    ],
    styles: {
      cellPadding: { vertical: 1.8, horizontal: 0 },
      cellWidth: pages.width,
    },
  });
  const widths = [120, 66, 62, pages.width - 290, 42];
  for (const [index, report] of reports.entries()) {
    const { name, details, date, ofDesign, findings } = report;
    const isFull = pages.rowsLeft < TALL_ROW;
    if (isFull) {
      pages.turn();
    }
    pages.ruled(
      [
        cell(words.fan),
        cell(words.date),
        cell(words.ofDesign, RIGHT),
        cell(words.asLeft),
        cell(words.pageHead, RIGHT),
      ],
      [
        [
          cell(
            [name, !isOneProject && details.project].filter(Boolean).join('\n'),
          ),
          cell(date),
          cell(ofDesign, RIGHT),
          cell(
            findings
              .map(({ text }) => `${sentencesOf(text).headline}.`)
              .join(' ') || words.nothingWrong,
            findings[0]?.tone === 'red' ? BOLD : {},
          ),
          cell(''),
        ],
      ],
      {
        showHead: index === 0 || isFull ? 'everyPage' : 'never',
        columnStyles: Object.fromEntries(
          widths.map((cellWidth, column) => [column, { cellWidth }]),
        ),
        didDrawCell: ({ section, column, cell: { y } }) => {
          if (section === 'body' && column.index === widths.length - 1) {
            spots.push({ page: pages.count, y: y + 9.65 });
          }
        },
      },
      0,
    );
    await pause();
  }
  return spots;
}

export async function pdfOf(
  reports: readonly Report[],
  {
    withSummary,
    settings,
    strings,
  }: { withSummary: boolean; settings: Settings; strings: Strings },
  progress: Progress,
): Promise<Iterable<Uint8Array<ArrayBuffer>>> {
  const words = REPORT_WORDS[strings.language];
  await progress(0);
  const pages = new Pages(settings.airUnits === 'si' ? 'a4' : 'letter');
  const { doc, width, bottom } = pages;
  await progress(0);
  const spots = withSummary
    ? await drawSummary(pages, reports, words, () => progress(0))
    : [];
  const footers = Array<string>(withSummary ? pages.count : 0).fill(
    words.summary,
  );
  const starts = [];
  for (const [index, report] of reports.entries()) {
    if (footers.length > 0) {
      pages.turn();
    }
    starts.push(pages.count);
    await drawFan(pages, report, words, () => progress(index / reports.length));
    const footer = [report.name, report.details.project]
      .filter(Boolean)
      .join(' · ');
    footers.push(...Array<string>(pages.count - footers.length).fill(footer));
  }
  for (const [index, { page, y }] of spots.entries()) {
    pages.note(page, String(starts[index]), MARGIN + width - 4, y, 'right', 9);
  }
  for (const [index, footer] of footers.entries()) {
    pages.note(index + 1, footer, MARGIN, bottom + 2 * GAP, 'left');
    pages.note(
      index + 1,
      words.page(index + 1, footers.length),
      MARGIN + width,
      bottom + 2 * GAP,
      'right',
    );
    await progress(1);
  }
  doc.setLanguage(strings.language).setProperties({ title: words.title });
  return pages.bytes();
}
