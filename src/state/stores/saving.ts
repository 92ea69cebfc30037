/** Putting results and jobs in Saved, and keeping an open job's tie to its item true. */
import { mainLine } from '../calculator/readout';
import { Form } from '../forms/define/form';
import { isBlankJob, Job, signatureOf } from '../forms/job/job';
import { mayBeAnotherProblem } from '../forms/job/solveJob';
import { Quantity } from '../math/quantity';
import { isSameName, unusedName } from '../naming';
import { FORMS, jobKindOf } from '../panels';
import { Naming, SavedContent, SavedRecord } from '../storage/rows';
import { pack } from '../storage/storedQuantity';
import { displayValue, useCalculator } from './calculator';
import { currentSettings, database } from './data';
import { editorOf, jobOf, linked, setJob } from './jobs';
import { notify } from './notices';
import { packJob } from './storedJob';

/** What is waiting for its name. */
export interface ToSave {
  readonly content: SavedContent;
  /** For a job, one of its forms. */
  readonly form?: Form;
  /** For a job that is no longer open, the item that it came from. */
  readonly item?: Job['saved'];
}

export const savedItem = (id: string): SavedRecord | undefined =>
  database.saved.store.getState().values.get(id);

const mayBeAnotherJob = (form: Form): boolean =>
  jobKindOf(form).forms.some(one =>
    mayBeAnotherProblem(one, editorOf(one), currentSettings()),
  );

/** The item that a job may update. It has none while another job may have been typed over it. */
export const itemOf = ({
  form,
  item,
}: Omit<ToSave, 'content'>): Job['saved'] => {
  const saved = form ? !mayBeAnotherJob(form) && jobOf(form).saved : item;
  return saved && database.saved.ids().includes(saved.id) ? saved : null;
};

/** Refuses before the name is typed, not after. */
function offer(toSave: ToSave | null): ToSave | null {
  const refusal = !toSave
    ? 'nothingToSave'
    : database.isSavedFull() && !itemOf(toSave) && 'savedFull';
  if (refusal) {
    notify(refusal);
  }
  return refusal ? null : toSave;
}

export const resultToSave = (
  value: Quantity,
  text: string,
  source?: { form: string; field: string },
): ToSave | null =>
  offer({ content: { kind: 'result', result: pack(value), text, source } });

export function displayToSave(): ToSave | null {
  const value = displayValue();
  const text = mainLine(
    useCalculator.getState().calculation,
    currentSettings(),
    false,
  );
  return value && typeof text === 'string'
    ? resultToSave(value, text)
    : offer(null);
}

export function jobToSave(
  panel: string,
  form: Form,
  tab?: string,
): ToSave | null {
  const job = linked(form, jobOf(form));
  setJob(form, job);
  return offer(
    isBlankJob(job)
      ? null
      : {
          content: { kind: 'inputs', ...packJob(panel, form.id, job), tab },
          form,
        },
  );
}

export const endedJobToSave = (
  panel: string,
  form: Form,
  job: Job,
): ToSave => ({
  content: { kind: 'inputs', ...packJob(panel, form.id, job) },
  item: job.saved,
});

/** Whether something else, such as another browser tab, has changed the item since the job was opened. */
export async function hasChangedElsewhere({
  id,
  updatedAt,
}: NonNullable<Job['saved']>): Promise<boolean> {
  await database.saved.sync({ id });
  return (
    updatedAt !== '' && (savedItem(id)?.updatedAt ?? updatedAt) !== updatedAt
  );
}

/** Starts early, so that the names are in by the time that one has been typed. */
export const readSavedNames = (): Promise<void> =>
  database.saved.sync('unread');

/** Among the items that have been read. */
function idNamed(name: string): string | undefined {
  const items = [...database.saved.store.getState().values];
  return items.find(([, item]) => isSameName(item.name, name))?.[0];
}

export async function itemNamed(name: string): Promise<string | undefined> {
  if (!database.saved.store.getState().isOpen) {
    await readSavedNames();
  }
  return idNamed(name);
}

export const freeName = (name: string): string =>
  unusedName(
    name,
    [...database.saved.store.getState().values.values()].map(item => item.name),
  );

function changeJobsOf(id: string, change: (job: Job) => Job): void {
  for (const form of FORMS) {
    if (jobOf(form).saved?.id === id) {
      setJob(form, change(jobOf(form)));
    }
  }
}

const untie = (job: Job): Job => ({ ...job, name: '', note: '', saved: null });

/** With an `id`, it takes that item's place, with Undo. Says "Saved" only once it is written. */
export async function save(
  { content, form }: ToSave,
  naming: Naming,
  id?: string,
): Promise<void> {
  const old = id === undefined ? undefined : savedItem(id);
  const saving = database.save(content, naming, id);
  if (!saving) {
    notify('savedFull');
    return;
  }
  const job = form && jobOf(form);
  changeJobsOf(saving.id, untie);
  if (form && job) {
    const saved = {
      id: saving.id,
      signature: signatureOf(job),
      updatedAt: saving.updatedAt,
    };
    setJob(form, { ...job, ...naming, saved });
  }
  const undo = (item: SavedRecord): void => {
    database.putSaved(new Map([[saving.id, item]]));
    changeJobsOf(saving.id, open => ({
      ...open,
      name: job?.name ?? '',
      note: job?.note ?? '',
      saved: job?.saved ?? null,
    }));
  };
  await saving.landed;
  // A job that has been left since is in no History, so the Undo that brings it back stays.
  const isLeft = form && jobOf(form).saved?.id !== saving.id;
  if (!(old && isLeft)) {
    notify(old ? 'updated' : 'saved', old && (() => undo(old)));
  }
}

/** A name that another item has gets a number. A job that is open goes by the new name too. */
export function rename(id: string, { name, note }: Naming): void {
  const isTaken = idNamed(name) !== undefined;
  const isNew = !isSameName(savedItem(id)?.name ?? '', name);
  const naming = { name: isTaken && isNew ? freeName(name) : name, note };
  const was = savedItem(id)?.updatedAt;
  const updatedAt = database.editSaved(id, naming);
  changeJobsOf(id, job => ({
    ...job,
    ...naming,
    saved:
      job.saved && job.saved.updatedAt === was
        ? { ...job.saved, updatedAt }
        : job.saved,
  }));
}

/** A job that is open keeps its values, and loses the name. */
export function deleteItem(id: string): void {
  database.deleteSaved(id);
  changeJobsOf(id, untie);
}
