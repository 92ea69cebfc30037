/** A report as plain text, for a message. */
import { withLabel } from '../../../format/scales';
import type { Strings } from '../../../strings/types';
import { Finding } from './findings';
import { sectionsOf } from './layout';
import { DETAILS, Report } from './report';
import { Row, Section } from './sections';
import { REPORT_WORDS } from './words';

function rowText(
  { heads, isGrid }: Section,
  { name, unit, figures }: Row,
): string {
  const cells = figures.flatMap((figure, index) =>
    figure ? `${heads[index]} ${withLabel(figure, unit)}`.trim() : [],
  );
  return `${name}: ${isGrid ? figures.map(figure => figure || '–').join('  ') : cells.join(', ')}`;
}

const marked = (findings: readonly Finding[]): string[] =>
  findings.map(({ text }) => `! ${text}`);

export function reportText(report: Report, strings: Strings): string {
  const words = REPORT_WORDS[strings.language];
  const { name, date, note, details, findings, summary, foundBefore } = report;
  return [
    [
      name || words.untitled,
      date,
      ...DETAILS.map(
        id => details[id] && `${words.details[id]}: ${details[id]}`,
      ),
      note,
    ],
    [words.asLeft, ...marked(findings), summary],
    ...sectionsOf(report).map(section => [
      section.title,
      ...section.rows.map(row => rowText(section, row)),
    ]),
    foundBefore.length > 0 ? [words.asFound, ...marked(foundBefore)] : [],
  ]
    .map(lines => lines.filter(Boolean).join('\n'))
    .filter(Boolean)
    .join('\n\n');
}
