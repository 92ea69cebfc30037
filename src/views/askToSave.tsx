import { ReactElement } from 'react';
import { NameDialog } from '../components/dialogs/NameDialog';
import { SavedContent } from '../state/storage/rows';
import { useSettings, useStrings } from '../state/stores/data';
import { displayToSave, save, ToSave } from '../state/stores/saving';
import { inputsSummary } from '../state/stores/summaries';
import { closeDialog, showDialog } from './DialogScreen';

export function useSubject(content: SavedContent): string {
  const [settings, strings] = [useSettings(), useStrings()];
  return content.kind === 'result'
    ? content.text
    : inputsSummary(content, settings, strings)
        .map(({ title, lead }) =>
          [title, lead?.join(' ')].filter(Boolean).join(' · '),
        )
        .join('\n');
}

function SaveDialog({ toSave }: { readonly toSave: ToSave }): ReactElement {
  const { saved } = useStrings();
  const { content, earlier } = toSave;
  return (
    <NameDialog
      title={content.kind === 'result' ? saved.saveResult : saved.saveInputs}
      subject={useSubject(content)}
      naming={earlier}
      mayUpdate={earlier !== null}
      onSave={(naming, updates) => save(toSave, naming, updates)}
      onClose={closeDialog}
    />
  );
}

/** Asks for a name, if there is anything to save. */
export function askToSave(toSave: ToSave | null): void {
  if (toSave) {
    showDialog(<SaveDialog toSave={toSave} />);
  }
}

export const saveDisplay = (): void => askToSave(displayToSave());
