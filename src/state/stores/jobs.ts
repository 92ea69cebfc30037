/** Every form's values, by job, and the tab that each panel is on. */
import { create } from 'zustand';
import { Form } from '../forms/define/form';
import { Editor } from '../forms/edit/editor';
import { BLANK_JOB, editorIn, isBlankJob, Job, withEditor } from '../forms/job';
import { formById, jobIdOf, panelOf } from '../panels';
import { StoredInputs } from '../storage/rows';
import { PanelId } from '../strings/catalogue';
import type { Notice } from '../strings/types';
import { currentSettings, database, whenWorkIsRead } from './data';
import { keepUnsolved } from './jobHistory';
import { notify, withdrawUndo } from './notices';
import { packWork, unpackInputs, unpackWork } from './storedJob';

interface Jobs {
  readonly jobs: Readonly<Record<string, Job>>;
  readonly tabs: Readonly<Record<string, string>>;
}

const TABS_ID = 'tabs';

const useJobs = create<Jobs>(() => ({ jobs: {}, tabs: {} }));

whenWorkIsRead(work => {
  const left = work.get(TABS_ID);
  const jobs = [...work].flatMap(([id, job]) =>
    job.kind === 'job' ? [[id, unpackWork(job)] as const] : [],
  );
  useJobs.setState(state => ({
    jobs: { ...Object.fromEntries(jobs), ...state.jobs },
    tabs: { ...(left?.kind === 'tabs' && left.tabs), ...state.tabs },
  }));
});

database.whenWorkIsDisplaced(work => {
  if (work.kind === 'job' && keepUnsolved(unpackWork(work), 1)) {
    notify('keptInHistory');
  }
});

const jobIn = ({ jobs }: Jobs, form: Form): Job =>
  jobs[jobIdOf(form)] ?? BLANK_JOB;

export const jobOf = (form: Form): Job => jobIn(useJobs.getState(), form);

export const editorOf = (form: Form): Editor => editorIn(jobOf(form), form);

export const useJob = <Part>(form: Form, part: (job: Job) => Part): Part =>
  useJobs(state => part(jobIn(state, form)));

export const useEditor = (form: Form): Editor =>
  useJob(form, job => editorIn(job, form));

export const useTab = (panel: PanelId): string | undefined =>
  useJobs(({ tabs }) => tabs[panel]);

export function showTab(panel: PanelId, tab: string): void {
  const tabs = { ...useJobs.getState().tabs, [panel]: tab };
  withdrawUndo();
  useJobs.setState({ tabs });
  database.keepWork(TABS_ID, () => ({ kind: 'tabs', tabs }));
}

export function setJob(form: Form, job: Job): void {
  const id = jobIdOf(form);
  useJobs.setState(({ jobs }) => ({ jobs: { ...jobs, [id]: job } }));
  database.keepWork(id, () => packWork(job));
}

export function edit(form: Form, change: (editor: Editor) => Editor): void {
  const editor = editorOf(form);
  const next = change(editor);
  // Undo would also take back later typing, so the offer ends with the next edit.
  if (next.sheet !== editor.sheet) {
    withdrawUndo();
  }
  if (next !== editor) {
    setJob(form, withEditor(jobOf(form), form, next));
  }
}

/** Offers the job back, if it held anything. */
export function replaceJob(form: Form, notice: Notice, next: Job): void {
  const job = jobOf(form);
  setJob(form, next);
  if (!isBlankJob(job)) {
    notify(notice, () => setJob(form, job));
  }
}

/** Brings back a whole job from History or Saved. Gives the panel to show. */
export function openInputs(
  inputs: StoredInputs,
  saved: Job['saved'] = null,
): PanelId | null {
  const form = formById(inputs.form);
  if (!form) {
    return null;
  }
  const panel = panelOf(form, inputs.panel);
  showTab(panel, form.id);
  keepUnsolved(jobOf(form));
  replaceJob(form, 'formReplaced', {
    ...unpackInputs(inputs, currentSettings()),
    saved,
  });
  return panel;
}
