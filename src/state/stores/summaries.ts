/** A row of History or Saved, in words. */
import { Form, Note } from '../forms/define/form';
import { answersOf } from '../forms/present/answers';
import { Message, noteMessage } from '../forms/present/messages';
import { Figure, Line, linesOf, typedFigures } from '../forms/present/names';
import { solutionOf } from '../forms/solve/solve';
import { formById, panelOf } from '../panels';
import { Settings } from '../settings';
import { HistoryRecord, StoredInputs } from '../storage/rows';
import { unpackSheet } from '../storage/storedSheet';
import type { Strings } from '../strings/types';

export interface Summary {
  readonly title: string;
  readonly lead: Line | undefined;
  readonly typed: readonly Line[];
  readonly results: readonly Line[];
  readonly warnings: readonly Message[];
}

/** In a Saved row, so that a whole fan job still fits a small screen. */
const MOST_TYPED = 6;

function summarise(
  form: Form,
  panel: string | null,
  {
    typed,
    results,
    notes,
  }: {
    typed: readonly Figure[];
    results: readonly Figure[];
    notes: readonly Note[];
  },
  strings: Strings,
): Summary {
  const textOf = (id: string): string | undefined =>
    [...typed, ...results].find(figure => figure.id === id)?.text;
  const main =
    form.lead
      .map(id => results.find(figure => figure.id === id))
      .find(Boolean) ?? results[0];
  return {
    title: `${strings.panels[panelOf(form, panel)]}: ${form.words[strings.language].name}`,
    lead: main && linesOf(form, [main], strings)[0],
    typed: linesOf(form, typed, strings),
    results: linesOf(
      form,
      results.filter(figure => figure !== main),
      strings,
    ),
    warnings: notes.map(note => noteMessage(form, note, textOf, strings)),
  };
}

/** As it read when it was solved. */
export function solveSummary(
  record: Extract<HistoryRecord, { kind: 'solve' }>,
  strings: Strings,
): Summary[] {
  const form = formById(record.form);
  const figures = (stored: typeof record.typed): Figure[] =>
    stored.map(({ field, text }) => ({ id: field, text }));
  const notes = record.notes.map(({ note, tone }) => ({ id: note, tone }));
  return form
    ? [
        summarise(
          form,
          record.panel,
          {
            typed: figures(record.typed),
            results: figures(record.results),
            notes,
          },
          strings,
        ),
      ]
    : [];
}

/** Each form of the job, with its main answer as it would read now. */
export const inputsSummary = (
  { sheets, panel }: StoredInputs,
  settings: Settings,
  strings: Strings,
): Summary[] =>
  sheets.flatMap(stored => {
    const form = formById(stored.form);
    if (!form) {
      return [];
    }
    const sheet = unpackSheet(stored);
    const solution = solutionOf(form, sheet, settings);
    const lead = solution && answersOf(solution).lead;
    const results = lead ? [{ id: lead.nameId, text: lead.text }] : [];
    const typed = typedFigures(form, solution?.sheet ?? sheet, settings);
    const summary = summarise(
      form,
      panel,
      { typed, results, notes: [] },
      strings,
    );
    const lines = summary.typed;
    return lines.length > MOST_TYPED + 1
      ? {
          ...summary,
          typed: [
            ...lines.slice(0, MOST_TYPED),
            ['…', `+${lines.length - MOST_TYPED}`],
          ],
        }
      : summary;
  });
