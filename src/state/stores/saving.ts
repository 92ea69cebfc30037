import { mainLine } from '../calculator/readout';
import { Form } from '../forms/define/form';
import { isBlankJob, Job } from '../forms/job';
import { FORMS } from '../panels';
import { Quantity } from '../math/quantity';
import { askToKeepData } from '../storage/device';
import { Naming, SavedContent } from '../storage/rows';
import { pack } from '../storage/storedQuantity';
import { PanelId } from '../strings/catalogue';
import { displayValue, useCalculator } from './calculator';
import { currentSettings, database } from './data';
import { jobOf, setJob } from './jobs';
import { notify } from './notices';
import { packInputs } from './storedJob';

/** What is waiting for its name. */
export interface ToSave {
  readonly content: SavedContent;
  /** The item that it may update. */
  readonly earlier: Job['saved'];
  readonly form?: Form;
}

const TOLD_ID = 'homeScreen';

const isKept = askToKeepData();

/** Refuses before the name is typed, not after. */
function offer(toSave: ToSave | null): ToSave | null {
  const refusal = !toSave
    ? 'nothingToSave'
    : database.isSavedFull() && !toSave.earlier && 'savedFull';
  if (refusal) {
    notify(refusal);
  }
  return refusal ? null : toSave;
}

export const resultToSave = (value: Quantity, text: string): ToSave | null =>
  offer({
    content: { kind: 'result', result: pack(value), text },
    earlier: null,
  });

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

export function inputsToSave(panel: PanelId, form: Form): ToSave | null {
  const job = jobOf(form);
  const earlier =
    job.saved && database.saved.ids().includes(job.saved.id) ? job.saved : null;
  return offer(
    isBlankJob(job)
      ? null
      : {
          content: { kind: 'inputs', ...packInputs(panel, form.id, job) },
          earlier,
          form,
        },
  );
}

/** Says "Saved" only once it is written. */
export async function save(
  { content, earlier, form }: ToSave,
  naming: Naming,
  updates: boolean,
): Promise<void> {
  const saving = database.save(
    content,
    naming,
    updates ? earlier?.id : undefined,
  );
  if (!saving) {
    notify('savedFull');
    return;
  }
  if (form) {
    setJob(form, { ...jobOf(form), saved: { id: saving.id, ...naming } });
  }
  await saving.landed;
  notify('saved');
  if (!(await isKept) && !database.work.store.getState().values.has(TOLD_ID)) {
    notify('savedForNow');
    database.keepWork(TOLD_ID, () => ({ kind: 'told' }));
  }
}

/** A job that is open goes by the new name too. */
export function rename(id: string, naming: Naming): void {
  database.editSaved(id, naming);
  FORMS.filter(form => jobOf(form).saved?.id === id).forEach(form =>
    setJob(form, { ...jobOf(form), saved: { id, ...naming } }),
  );
}
