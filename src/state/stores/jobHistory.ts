/** A job's rows in History. */
import { Job } from '../forms/job';
import { answersOf } from '../forms/present/answers';
import { ownWarnings } from '../forms/present/messages';
import { Figure, typedFigures } from '../forms/present/names';
import { isFilled } from '../forms/sheet';
import { Solution } from '../forms/solve/solve';
import { formById, panelOf } from '../panels';
import { PanelId } from '../strings/catalogue';
import { currentSettings, database } from './data';
import { packInputs } from './storedJob';

/** Fewer values than this are quickly typed again. */
const WORTH_KEEPING = 4;

const stored = (
  figures: readonly Figure[],
): { field: string; text: string }[] =>
  figures.map(({ id, text }) => ({ field: id, text }));

export function recordSolve(
  panel: PanelId,
  job: Job,
  solution: Solution,
): void {
  const { form, sheet, context } = solution;
  const results = [...answersOf(solution).results.values()].map(
    ({ nameId, text }) => ({ id: nameId, text }),
  );
  database.addHistory({
    kind: 'solve',
    ...packInputs(panel, form.id, job),
    typed: stored(typedFigures(form, sheet, context.settings)),
    results: stored(results),
    notes: ownWarnings(solution).map(({ id, tone }) => ({ note: id, tone })),
  });
}

/** Gives a job that is being replaced a row, if it has more than a few values that no Solve has recorded. */
export function keepUnsolved(job: Job, least = WORTH_KEEPING): boolean {
  const [id = '', editor] =
    Object.entries(job.editors).find(
      ([, { sheet }]) =>
        [...sheet.typed, ...sheet.items].filter(
          held => isFilled(held) && held.age === 'new',
        ).length >= least,
    ) ?? [];
  const form = formById(id);
  if (form && editor) {
    database.addHistory({
      kind: 'solve',
      ...packInputs(panelOf(form), id, job),
      typed: stored(typedFigures(form, editor.sheet, currentSettings())),
      results: [],
      notes: [],
    });
  }
  return form !== undefined;
}
