import { useFocusEffect, useIsFocused } from '@react-navigation/native';
import { ReactElement, useCallback } from 'react';
import { NameDialog } from '../components/NameDialog';
import { savedSummary } from '../state/panels/summary';
import { useSettings, useStrings } from '../state/stores/data';
import { cancelSave, finishSave, usePendingSave } from '../state/stores/saving';

/** Asks for the name of whatever is about to be saved. */
export function SaveDialog(): ReactElement | null {
  const strings = useStrings();
  const settings = useSettings();
  const content = usePendingSave(state => state.content);
  // A dialog belongs to the screen that it was opened on.
  useFocusEffect(useCallback(() => cancelSave, []));
  if (!useIsFocused() || !content) {
    return null;
  }
  const { saveResult, saveInputs } = strings.saved;
  return (
    <NameDialog
      title={content.kind === 'result' ? saveResult : saveInputs}
      subject={savedSummary(content, settings, strings)}
      onSave={naming => finishSave(content, naming)}
      onClose={cancelSave}
    />
  );
}
