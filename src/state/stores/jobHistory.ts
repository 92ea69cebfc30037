/** A job's rows in History. */
import { Form } from '../forms/define/form';
import { shownOutcome } from '../forms/edit/editor';
import {
  editorIn,
  isBlankJob,
  isEdited,
  Job,
  signatureOf,
} from '../forms/job/job';
import { answersOf } from '../forms/present/answers';
import { ownWarnings } from '../forms/present/messages';
import { Figure, typedFigures } from '../forms/present/names';
import { isEmpty, isFilled } from '../forms/sheet';
import { Failure } from '../forms/solve/failure';
import { Solution } from '../forms/solve/solve';
import { formById, panelOf } from '../panels';
import { currentSettings, database } from './data';
import { packJob } from './storedJob';

const stored = (
  figures: readonly Figure[],
): { field: string; text: string }[] =>
  figures.map(({ id, text }) => ({ field: id, text }));

function solutionIn(job: Job, form: Form): Solution | null {
  const outcome = shownOutcome(form, editorIn(job, form), currentSettings());
  return outcome instanceof Failure ? null : outcome;
}

const isInHistory = (job: Job): boolean =>
  job.inHistory?.signature === signatureOf(job) &&
  database.history.ids().includes(job.inHistory.id);

function withRow(job: Job, form: Form, panel?: string): Job {
  const solution = solutionIn(job, form);
  const answers = solution && answersOf(solution);
  const id = database.addHistory({
    kind: 'solve',
    ...packJob(panelOf(form, panel), form.id, job),
    name: job.name,
    note: job.note,
    unfinished: !solution || solution.wanted !== null,
    typed: stored(
      typedFigures(form, editorIn(job, form).sheet, currentSettings()),
    ),
    results: stored(
      (answers?.listed ?? [])
        .flatMap(one => answers?.results.get(one) ?? [])
        .map(({ nameId, text }) => ({ id: nameId, text })),
    ),
    notes: (solution ? ownWarnings(solution) : []).map(note => ({
      note: note.wordsOf ?? note.id,
      tone: note.tone,
    })),
  });
  return { ...job, inHistory: { id, signature: signatureOf(job) } };
}

/** A Solve that asks what the last one asked adds no row. */
export const withSolveRecorded = (job: Job, form: Form, panel: string): Job =>
  solutionIn(job, form) && !isInHistory(job) ? withRow(job, form, panel) : job;

/** Gives a job that is being left a row, unless History or Saved holds it as it is. */
export function keptInHistory(job: Job): Job {
  const isSaved =
    job.saved && !isEdited(job) && database.saved.ids().includes(job.saved.id);
  if (isSaved || isBlankJob(job) || isInHistory(job)) {
    return job;
  }
  const forms = Object.keys(job.editors).flatMap(id => formById(id) ?? []);
  const hasNewValues = (form: Form): boolean => {
    const { values, columns } = editorIn(job, form).sheet;
    return [...Object.values(values), ...Object.values(columns).flat()].some(
      value => isFilled(value) && !value.kept,
    );
  };
  const form =
    forms.find(hasNewValues) ??
    forms.find(one => solutionIn(job, one)) ??
    forms.find(one => !isEmpty(editorIn(job, one).sheet)) ??
    forms[0];
  return form ? withRow(job, form) : job;
}
