/** The open fan and the saved ones, as reports. */
import { useStore } from 'zustand';
import { Form } from '../forms/define/form';
import { editorIn, Job, sheetsOf, withEditor } from '../forms/job/job';
import { formById } from '../panels';
import { fanLaws } from '../panels/fan/fanLaws/form';
import { FAN_JOB } from '../panels/fan/job/link';
import { Details, Fan } from '../panels/fan/report/report';
import { ONLY } from '../storage/database';
import { Firm } from '../storage/formats';
import { SavedJob, SavedRecord } from '../storage/rows';
import { database } from './data';
import { jobOf, setJob } from './jobs';
import { unpackAll } from './storedJob';

export const currentFirm = (): Firm | undefined =>
  database.firm.store.getState().values.get(ONLY);

export const useFirm = (): Firm | undefined =>
  useStore(database.firm.store, ({ values }) => values.get(ONLY));

/** A fan that was measured before the firm was typed takes today's. */
export const openFan = (job: Job, firm = currentFirm()): Fan => ({
  ...job,
  details: { ...firm, ...job.details },
  sheets: sheetsOf(job),
  time: new Date().toISOString(),
});

export const savedFan = (item: SavedJob): Fan => ({
  ...item,
  details: { ...currentFirm(), ...item.details },
  sheets: unpackAll(item.sheets) ?? {},
  before: unpackAll(item.before),
  time: item.createdAt,
});

export const isFan = (record: SavedRecord): record is SavedJob =>
  record.kind === 'inputs' &&
  FAN_JOB.forms.some(form => form === formById(record.form));

/** Who measures is kept for the fans that follow, where it was changed. */
export function setDetails(details: Details): void {
  const job = jobOf(fanLaws);
  const shown = openFan(job).details;
  const changed = (['company', 'technician', 'instruments'] as const).filter(
    id => details[id] !== (shown[id] ?? ''),
  );
  if (changed.length > 0) {
    database.setFirm({
      company: '',
      technician: '',
      instruments: '',
      ...currentFirm(),
      ...Object.fromEntries(changed.map(id => [id, details[id]])),
    });
  }
  const entries = Object.entries(details).filter(([, text]) => text !== '');
  // With a form of its own, a fan that has only its details can go to History.
  setJob(fanLaws, {
    ...withEditor(job, fanLaws, editorIn(job, fanLaws)),
    details: Object.fromEntries(entries),
  });
}

/** A fan keeps the firm that it was first measured under. */
export function stampFirm(form: Form): void {
  const job = jobOf(form);
  const missing = Object.entries(currentFirm() ?? {}).filter(
    ([id, text]) => text && !job.details[id],
  );
  if (FAN_JOB.forms.includes(form) && missing.length > 0) {
    setJob(form, {
      ...job,
      details: { ...job.details, ...Object.fromEntries(missing) },
    });
  }
}

/** The project of the fan that was saved last, among those that have been read. */
export const lastProject = (): string | undefined =>
  [...database.saved.store.getState().values.values()]
    .filter(isFan)
    .sort((a, b) => (a.updatedAt < b.updatedAt ? 1 : -1))
    .find(({ details }) => details.project)?.details.project;
