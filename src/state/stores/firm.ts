/** Who measures, and what a fan's report says of its job. */
import { useStore } from 'zustand';
import { Form } from '../forms/define/form';
import { editorIn, withEditor } from '../forms/job/job';
import { fanLaws } from '../panels/fan/fanLaws/form';
import { FAN_JOB } from '../panels/fan/job/link';
import { Details } from '../panels/fan/report/report';
import { ONLY } from '../storage/database';
import { Firm } from '../storage/formats';
import { database } from './data';
import { jobOf, setJob } from './jobs';

export const currentFirm = (): Firm | undefined =>
  database.firm.store.getState().values.get(ONLY);

export const useFirm = (): Firm | undefined =>
  useStore(database.firm.store, ({ values }) => values.get(ONLY));

/** Who measures is kept for the fans that follow, where it was changed. */
export function setDetails(details: Details): void {
  const job = jobOf(fanLaws);
  const shown = { ...currentFirm(), ...job.details };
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
