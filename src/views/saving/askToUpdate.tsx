/** What is asked before a Saved item is written over, or left without a job's changes. */
import { OptionsDialog } from '../../components/dialogs/OptionsDialog';
import { Words } from '../../components/Words';
import { Form } from '../../state/forms/define/form';
import { isEdited, Job } from '../../state/forms/job/job';
import { jobKindOf, panelOf } from '../../state/panels';
import { Naming } from '../../state/storage/rows';
import { currentStrings } from '../../state/stores/data';
import { jobOf } from '../../state/stores/jobs';
import {
  endedJobToSave,
  freeName,
  hasChangedElsewhere,
  itemOf,
  jobToSave,
  save,
  ToSave,
} from '../../state/stores/saving';
import { closeDialog, showDialog } from '../DialogScreen';

export function askToReplace(
  title: string,
  toSave: ToSave,
  naming: Naming,
  id: string,
  then?: () => void,
): void {
  const { saved } = currentStrings();
  const saveAs = (name: string, inPlaceOf?: string) => (): void => {
    save(toSave, { ...naming, name }, inPlaceOf);
    then?.();
  };
  showDialog(
    <OptionsDialog
      title={title}
      onClose={closeDialog}
      options={[
        {
          testID: 'keep-both',
          label: saved.keepBoth,
          onPress: saveAs(freeName(naming.name)),
        },
        {
          testID: 'replace-saved',
          label: saved.replace,
          onPress: saveAs(naming.name, id),
        },
      ]}
    >
      <Words tone="muted">{saved.replaceWarning}</Words>
    </OptionsDialog>,
  );
}

export async function update(
  toSave: ToSave,
  naming: Naming,
  then?: () => void,
): Promise<void> {
  const item = itemOf(toSave);
  if (item && (await hasChangedElsewhere(item))) {
    askToReplace(
      currentStrings().saved.changedElsewhere(naming.name),
      toSave,
      naming,
      item.id,
      then,
    );
    return;
  }
  save(toSave, naming, item?.id);
  then?.();
}

function askToUpdate(
  name: string,
  onUpdate: () => void,
  onSkip: () => void,
): void {
  const { saved } = currentStrings();
  showDialog(
    <OptionsDialog
      title={saved.updateQuestion(name)}
      onClose={closeDialog}
      options={[
        {
          testID: 'update-saved',
          label: saved.update,
          filled: true,
          onPress: onUpdate,
        },
        { testID: 'skip-update', label: saved.skipUpdate, onPress: onSkip },
      ]}
    >
      <Words tone="muted">{saved.hasChanges}</Words>
    </OptionsDialog>,
  );
}

/** Asks whether to update each of these forms' jobs that has changes, and then goes on. Cancel goes no further. */
export function afterUpdating(forms: readonly Form[], then: () => void): void {
  const form = forms.find(one => isEdited(jobOf(one)) && itemOf({ form: one }));
  if (!form) {
    then();
    return;
  }
  const { name, note } = jobOf(form);
  const goOn = (): void =>
    afterUpdating(
      forms.filter(one => jobKindOf(one).id !== jobKindOf(form).id),
      then,
    );
  const onUpdate = (): void => {
    const toSave = jobToSave(panelOf(form), form);
    if (toSave) {
      update(toSave, { name, note }, goOn);
    } else {
      goOn();
    }
  };
  askToUpdate(name, onUpdate, goOn);
}

/** For a job that another has been typed over. Its changes are in History either way. */
export function askToUpdateEnded(panel: string, form: Form, job: Job): void {
  const { name, note } = job;
  if (isEdited(job) && itemOf({ item: job.saved })) {
    askToUpdate(
      name,
      () => update(endedJobToSave(panel, form, job), { name, note }),
      () => {},
    );
  }
}
