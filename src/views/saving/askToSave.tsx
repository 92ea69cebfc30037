import { ReactElement } from 'react';
import { NameDialog } from '../../components/dialogs/NameDialog';
import { Naming, SavedContent } from '../../state/storage/rows';
import {
  currentStrings,
  database,
  useSettings,
  useStrings,
} from '../../state/stores/data';
import { jobOf } from '../../state/stores/jobs';
import { useMayLoseData } from '../../state/stores/keepingData';
import {
  displayToSave,
  freeName,
  itemNamed,
  itemOf,
  readSavedNames,
  save,
  ToSave,
} from '../../state/stores/saving';
import { savedSummary, Summary } from '../../state/stores/summaries';
import { closeDialog, showDialog } from '../DialogScreen';
import { askToReplace, update } from './askToUpdate';

/** What is being named, as Saved will show it. */
export function useSubject(content: SavedContent): Summary {
  const time = new Date().toISOString();
  const item = {
    ...content,
    name: '',
    note: '',
    createdAt: time,
    updatedAt: time,
  };
  return savedSummary(item, useSettings(), useStrings());
}

async function saveAs(toSave: ToSave, naming: Naming): Promise<void> {
  const other = await itemNamed(naming.name);
  if (other) {
    askToReplace(
      currentStrings().saved.nameInUse(naming.name),
      toSave,
      naming,
      other,
    );
  } else {
    save(toSave, naming);
  }
}

function SaveDialog({ toSave }: { readonly toSave: ToSave }): ReactElement {
  const { saved, backup } = useStrings();
  const { content, form } = toSave;
  const isFirst = useMayLoseData() && database.saved.ids().length === 0;
  return (
    <NameDialog
      title={content.kind === 'result' ? saved.saveResult : saved.saveInputs}
      subject={useSubject(content)}
      advice={isFirst && backup.advice}
      naming={form && jobOf(form)}
      mayUpdate={itemOf(toSave) !== null}
      onSave={(naming, how) => {
        if (how === 'update') {
          update(toSave, naming);
        } else if (how === 'copy') {
          save(toSave, { ...naming, name: freeName(naming.name) });
        } else {
          saveAs(toSave, naming);
        }
      }}
      onClose={closeDialog}
    />
  );
}

/** Asks for a name, if there is anything to save. */
export function askToSave(toSave: ToSave | null): void {
  if (toSave) {
    showDialog(<SaveDialog toSave={toSave} />);
    readSavedNames();
  }
}

export const saveDisplay = (): void => askToSave(displayToSave());
