/** The open fan and the saved ones, as reports. */
import { Job, sheetsOf } from '../forms/job/job';
import { formById } from '../panels';
import { FAN_JOB } from '../panels/fan/job/link';
import { Fan } from '../panels/fan/report/report';
import { SavedJob, SavedRecord } from '../storage/rows';
import { database } from './data';
import { currentFirm } from './firm';
import { unpackAll } from './storedJob';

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

/** The project of the fan that was saved last, among those that have been read. */
export const lastProject = (): string | undefined =>
  [...database.saved.store.getState().values.values()]
    .filter(isFan)
    .sort((a, b) => (a.updatedAt < b.updatedAt ? 1 : -1))
    .find(({ details }) => details.project)?.details.project;
