/** Every form's values, by job, and the tab that each panel is on. */
import { useRef } from 'react';
import { create } from 'zustand';
import { Form } from '../forms/define/form';
import { Editor } from '../forms/edit/editor';
import {
  BLANK_JOB,
  editorIn,
  isBlankJob,
  Job,
  signatureOf,
  withEditor,
} from '../forms/job/job';
import { Likeness } from '../forms/present/redraw';
import { isEmpty } from '../forms/sheet';
import { formById, jobKindOf, panelOf, PANELS } from '../panels';
import { HistoryRecord, SavedJob } from '../storage/rows';
import { PanelId } from '../strings/catalogue';
import type { Notice } from '../strings/types';
import { currentSettings, database, useSettings, whenWorkIsRead } from './data';
import { keptInHistory } from './jobHistory';
import { leaveNotice, notify, withdrawUndo } from './notices';
import { packWork, unpackJob, unpackWork } from './storedJob';

interface Jobs {
  readonly jobs: Readonly<Record<string, Job>>;
  /** By panel. A screen with steps of its own keeps its place here too. */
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
  const job = work.kind === 'job' && unpackWork(work);
  if (job && keptInHistory(job) !== job) {
    notify('keptInHistory');
  }
});

const jobIn = ({ jobs }: Jobs, form: Form): Job =>
  jobs[jobKindOf(form).id] ?? BLANK_JOB;

export const jobOf = (form: Form): Job => jobIn(useJobs.getState(), form);

export const editorOf = (form: Form): Editor => editorIn(jobOf(form), form);

export const useJob = <Part>(form: Form, part: (job: Job) => Part): Part =>
  useJobs(state => part(jobIn(state, form)));

/** Stays the same editor for as long as the current one `isAlike`. */
export function useEditor(form: Form, isAlike?: Likeness): Editor {
  const settings = useSettings();
  const shown = useRef<Editor>(null);
  return useJob(form, job => {
    const editor = editorIn(job, form);
    if (
      !shown.current ||
      (editor !== shown.current &&
        !isAlike?.(shown.current, editor, form, settings))
    ) {
      shown.current = editor;
    }
    return shown.current;
  });
}

/** Calls back at each change to any job, and gives the way to stop. */
export const watchJobs: (listener: () => void) => () => void =
  useJobs.subscribe;

export const useTab = (of: string): string | undefined =>
  useJobs(({ tabs }) => tabs[of]);

export const tabOf = (of: string): string | undefined =>
  useJobs.getState().tabs[of];

export function setTab(of: string, tab: string): void {
  const tabs = { ...useJobs.getState().tabs, [of]: tab };
  useJobs.setState({ tabs });
  database.keepWork(TABS_ID, () => ({ kind: 'tabs', tabs }));
}

/** Puts a job in place just as it is. */
export function setJob(form: Form, job: Job): void {
  const { id } = jobKindOf(form);
  useJobs.setState(({ jobs }) => ({ jobs: { ...jobs, [id]: job } }));
  database.keepWork(id, () => packWork(job));
}

/** The job with its other forms brought into line with what has changed since it `was`. */
export const linked = (form: Form, job: Job, was = job, typingIn?: Form): Job =>
  jobKindOf(form).link?.(job, was, currentSettings(), typingIn) ?? job;

export function showTab(panel: PanelId, tab: string): void {
  const [form] = PANELS[panel];
  const job = linked(form, jobOf(form));
  leaveNotice();
  if (job !== jobOf(form)) {
    setJob(form, job);
  }
  setTab(panel, tab);
}

export function edit(form: Form, change: (editor: Editor) => Editor): void {
  const [job, editor] = [jobOf(form), editorOf(form)];
  const next = change(editor);
  // Undo would also take back later typing, so the offer ends with the next edit.
  if (next.sheet !== editor.sheet) {
    withdrawUndo();
  }
  const edited = withEditor(job, form, next);
  if (next.sheet !== editor.sheet || next.solve !== editor.solve) {
    setJob(form, linked(form, edited, job, form));
  } else if (next !== editor) {
    setJob(form, edited);
  }
}

/** A change within the job, with Undo. */
export function changeJob(form: Form, notice: Notice, next: Job): void {
  const job = jobOf(form);
  setJob(form, linked(form, next, job, form));
  notify(notice, () => setJob(form, job));
}

/** Leaving a job never destroys it: it goes to History, and is offered back. */
export function replaceJob(form: Form, notice: Notice, next: Job): void {
  const job = keptInHistory(jobOf(form));
  setJob(form, next);
  if (!isBlankJob(job)) {
    notify(notice, () => setJob(form, job));
  }
}

export type JobRecord = SavedJob | Extract<HistoryRecord, { kind: 'solve' }>;

/** Brings back a whole job from History or Saved. Gives the panel to show. */
export function openJob(id: string, record: JobRecord): PanelId | null {
  const stored = formById(record.form);
  if (!stored) {
    return null;
  }
  const { name, note } = record;
  const job = linked(stored, {
    ...unpackJob(record, currentSettings()),
    name,
    note,
  });
  const form =
    [stored, ...jobKindOf(stored).forms].find(
      one => !isEmpty(editorIn(job, one).sheet),
    ) ?? stored;
  const panel = panelOf(form, record.panel);
  const copy = { id, signature: signatureOf(job) };
  showTab(panel, record.tab ?? form.id);
  replaceJob(
    form,
    'jobOpened',
    record.kind === 'inputs'
      ? { ...job, saved: { ...copy, updatedAt: record.updatedAt } }
      : { ...job, inHistory: copy },
  );
  return panel;
}
