/** A row of History or Saved, in at most four lines. */
import { withLabel } from '../format/scales';
import { Form } from '../forms/define/form';
import { answersOf } from '../forms/present/answers';
import { noteMessage, ownWarnings } from '../forms/present/messages';
import {
  Figure,
  figureIn,
  linesOf,
  nameOf,
  sharedUnitOf,
  typedFigures,
} from '../forms/present/names';
import { solutionOf } from '../forms/solve/solve';
import { formById, panelOf } from '../panels';
import { JOB_WORDS } from '../panels/fan/job/words';
import { sentencesOf } from '../panels/fan/report/findings';
import { reportOf } from '../panels/fan/report/report';
import { remembered } from '../remembered';
import { Settings } from '../settings';
import { HistoryRecord, SavedJob, SavedRecord } from '../storage/rows';
import { unpackSheet } from '../storage/storedSheet';
import { dayText, timeOf } from '../strings/describe';
import type { Strings } from '../strings/types';
import { isFan, savedFan } from './reports';

export interface Summary {
  readonly title: string;
  /** The title is a sum, and no name. */
  readonly isExpression?: boolean;
  /** Beside the title. */
  readonly time?: string;
  readonly answer: string;
  readonly warning?: { readonly tone: 'red' | 'amber'; readonly text: string };
  /** For the last line, which shows as many as fit. */
  readonly phrases: readonly string[];
}

const phrasesOf = (
  form: Form,
  figures: readonly Figure[],
  strings: Strings,
): string[] => linesOf(form, figures, strings).map(line => line.join(' '));

/** A fitting is known by its sizes, and has too many to name each. */
function inputPhrases(
  form: Form,
  typed: readonly Figure[],
  strings: Strings,
): string[] {
  const sizes = typed.filter(
    ({ text }) => form.pattern && /\d (IN|FT|[CM]?M)$/.test(text),
  );
  const isOneUnit = sharedUnitOf(sizes.map(({ text }) => text)) !== null;
  return [
    sizes
      .map(({ text }, at) =>
        isOneUnit && at < sizes.length - 1 ? figureIn(text) : text,
      )
      .join(' × '),
    ...phrasesOf(
      form,
      typed.filter(figure => !sizes.includes(figure)),
      strings,
    ),
  ];
}

const titleOf = (form: Form, panel: string | null, strings: Strings): string =>
  `${strings.panels[panelOf(form, panel)]}: ${form.words[strings.language].name}`;

const worst = <Warning extends { tone: string }>(
  warnings: readonly Warning[],
): Warning | undefined =>
  warnings.find(({ tone }) => tone === 'red') ?? warnings[0];

/** As it read when it was solved. */
export function historySummary(
  record: HistoryRecord,
  strings: Strings,
): Summary {
  const time = timeOf(record.createdAt, strings);
  if (record.kind === 'calculation') {
    return {
      title: `${record.expression} =`,
      isExpression: true,
      answer: record.text,
      phrases: [time, record.radians ? 'RAD' : ''],
    };
  }
  const form = formById(record.form);
  if (!form) {
    return { title: record.name || record.form, answer: '', phrases: [time] };
  }
  const [typed = [], results = []] = [record.typed, record.results].map(
    stored => stored.map(({ field, text }): Figure => ({ id: field, text })),
  );
  const textOf = (id: string): string | undefined =>
    [...typed, ...results].find(figure => figure.id === id)?.text;
  const main =
    form.lead.flatMap(
      id => results.find(figure => figure.id === id) ?? [],
    )[0] ?? results[0];
  const note = worst(record.notes);
  return {
    title: record.name || titleOf(form, record.panel, strings),
    time,
    answer:
      record.unfinished || !main
        ? strings.lists.unfinished
        : phrasesOf(form, [main], strings).join(),
    warning: note && {
      tone: note.tone,
      text: noteMessage(
        form,
        { id: note.note, tone: note.tone },
        textOf,
        strings,
      ).headline,
    },
    phrases: [
      record.details.project ?? '',
      ...inputPhrases(form, typed, strings),
    ],
  };
}

/** As the fan was left, with no planned change. */
function fanSummary(
  item: SavedJob,
  settings: Settings,
  strings: Strings,
): Omit<Summary, 'title'> {
  const report = reportOf(savedFan(item), settings, strings);
  const [measured] = report.figures.fan.rows.flatMap(
    ({ name, unit, figures }) => {
      const figure = figures.slice(1).filter(Boolean).pop();
      return figure && unit && unit !== '%'
        ? `${name} ${withLabel(figure, unit)}`
        : [];
    },
  );
  const [finding] = report.findings;
  return {
    answer: report.ofDesign
      ? JOB_WORDS[strings.language].ofDesign(report.ofDesign)
      : (measured ?? strings.panels.fan),
    warning: finding && {
      ...finding,
      text: sentencesOf(finding.text).headline,
    },
    phrases: [dayText(report.date, strings), report.details.project, item.note],
  };
}

/** As it would read now. */
function jobSummary(
  item: SavedJob,
  settings: Settings,
  strings: Strings,
): Omit<Summary, 'title'> {
  const [stored] = item.sheets;
  const form = formById(stored?.form);
  if (!stored || !form) {
    return { answer: '', phrases: [item.note] };
  }
  const sheet = unpackSheet(stored);
  const solution = solutionOf(form, sheet, settings);
  const answers = solution && answersOf(solution);
  const note = solution && worst(ownWarnings(solution));
  return {
    answer: answers?.lead
      ? `${nameOf(form, answers.lead.nameId, strings)} ${answers.lead.text}`
      : strings.lists.unfinished,
    warning:
      note && answers
        ? {
            tone: note.tone,
            text: noteMessage(form, note, answers.textOf, strings).headline,
          }
        : undefined,
    phrases: [
      form.words[strings.language].name,
      item.note,
      ...inputPhrases(
        form,
        typedFigures(form, solution?.sheet ?? sheet, settings),
        strings,
      ),
    ],
  };
}

function itemSummary(
  item: SavedRecord,
  settings: Settings,
  strings: Strings,
): Summary {
  if (item.kind === 'inputs') {
    return {
      title: item.name,
      ...(isFan(item as SavedRecord) ? fanSummary : jobSummary)(
        item,
        settings,
        strings,
      ),
    };
  }
  const form = formById(item.source?.form);
  return {
    title: item.name,
    answer: item.text,
    phrases: [
      form && item.source
        ? `${form.words[strings.language].name}: ${nameOf(form, item.source.field, strings)}`
        : timeOf(item.createdAt, strings),
      item.note,
    ],
  };
}

/** A fan's takes its whole report, and a row is drawn anew on each visit, search or scroll. */
export const savedSummary = remembered(itemSummary);
