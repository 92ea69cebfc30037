/** A fan's report as data, from measured values only. The screen, the text, the PDF and the CSV all draw it. */
import { dateOf, Sheets } from '../../../forms/job/job';
import { Settings } from '../../../settings';
import type { Strings } from '../../../strings/types';
import { figureSections } from './figures';
import { Finding, ofDesign, verdictOn } from './findings';
import { gridSection, outletsSection } from './readings';
import { asFound, Round, roundOf, shareOfDesign } from './round';
import { Section } from './sections';
import { REPORT_WORDS } from './words';

export const DETAILS = [
  'project',
  'equipment',
  'company',
  'technician',
  'instruments',
] as const;
export type Details = Record<(typeof DETAILS)[number], string>;

export interface Fan {
  readonly name: string;
  readonly note: string;
  readonly details: Partial<Details>;
  readonly sheets: Sheets;
  readonly before: Sheets | null;
  /** In ISO 8601, for a fan with no measurement to date it. */
  readonly time: string;
}

export interface Report {
  readonly name: string;
  readonly note: string;
  readonly details: Details;
  /** The day of its last measurement, where the user is. */
  readonly date: string;
  /** What is wrong as the system was left, red first. */
  readonly findings: readonly Finding[];
  /** That nothing is, if so, and what is right. */
  readonly summary: string;
  /** The airflow as left, as a percent of design. */
  readonly ofDesign: string;
  /** What was wrong Before, where there is an After. */
  readonly foundBefore: readonly Finding[];
  /** These have the same rows for every fan, blank or not. */
  readonly figures: Readonly<
    Record<'fan' | 'nameplate' | 'drive' | 'unit' | 'traverse', Section>
  >;
  readonly outlets: Section;
  /** The traverse's readings, Before and After. */
  readonly grids: readonly Section[];
}

export function dayOf(time: string): string {
  const date = new Date(time);
  return new Date(date.getTime() - date.getTimezoneOffset() * 60_000)
    .toISOString()
    .slice(0, 10);
}

export function reportOf(
  fan: Fan,
  settings: Settings,
  strings: Strings,
): Report {
  const words = REPORT_WORDS[strings.language];
  const last = roundOf(fan.sheets, settings);
  const first = fan.before
    ? roundOf(asFound(fan.before, fan.sheets, settings), settings)
    : last;
  const rounds: readonly Round[] = fan.before ? [first, last] : [last];
  const design = [last, first]
    .flatMap(({ traverse, laws }) => [
      traverse.typed('designCfm'),
      laws.typed('designCfm'),
    ])
    .concat(last.outlets.known('totalDesign'))
    .find(Boolean);
  const { facts, findings } = last.isMeasured
    ? verdictOn(last, design, first, settings, strings)
    : {
        facts: [],
        findings: [
          {
            tone: 'amber',
            text: fan.before ? words.notMeasuredAgain : words.empty,
          } as const,
        ],
      };
  const share = shareOfDesign(last, design);
  const page = { rounds, design, settings, strings };
  return {
    name: fan.name,
    note: fan.note,
    details: Object.fromEntries(
      DETAILS.map(id => [id, fan.details[id] ?? '']),
    ) as Details,
    date: dayOf(dateOf(fan.sheets, fan.before) ?? fan.time),
    findings,
    summary: [
      ...(findings.length > 0 ? [] : [words.nothingWrong]),
      ...facts,
    ].join(' '),
    ofDesign: share ? ofDesign(last, share, settings) : '',
    foundBefore: fan.before
      ? verdictOn(first, design, first, settings, strings).findings
      : [],
    figures: figureSections(page),
    outlets: outletsSection(page),
    // A row of Saved needs all but these, which take the longest.
    get grids() {
      return rounds.map((round, index) => gridSection(page, round, index));
    },
  };
}
