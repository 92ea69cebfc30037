import { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { TextButton } from '../../components/Button';
import { Dialog } from '../../components/dialogs/Dialog';
import { pickFile } from '../../components/platform/pickFile';
import { Words } from '../../components/Words';
import { FORMS } from '../../state/panels';
import { dayOf } from '../../state/panels/fan/report/report';
import { makeBackup, restore } from '../../state/stores/backup';
import { currentStrings, useStrings } from '../../state/stores/data';
import { useMayLoseData } from '../../state/stores/keepingData';
import { closeDialog, showDialog } from '../DialogScreen';
import { afterUpdating } from '../saving/askToUpdate';
import { sendFile } from '../sharing';

const backUp = (): void =>
  afterUpdating(FORMS, () =>
    sendFile(
      `${currentStrings().appName} ${dayOf(new Date().toISOString())}.json`,
      'application/json',
      makeBackup,
    ),
  );

async function pickAndRestore(): Promise<void> {
  const outcome = await pickFile()
    .then(file => file && restore(file))
    .catch(() => 'unreadable' as const);
  const { backup } = currentStrings();
  if (outcome === null) {
    return;
  }
  const lines =
    typeof outcome === 'string'
      ? [backup.refusals[outcome], backup.unchanged]
      : [
          backup.added(outcome.added),
          outcome.differing > 0 && backup.differing(outcome.differing),
          outcome.already > 0 && backup.already(outcome.already),
          outcome.settings > 0 && backup.settings(outcome.settings),
        ];
  showDialog(
    <Dialog
      informs
      title={typeof outcome === 'string' ? backup.refused : backup.restored}
      onCancel={closeDialog}
    >
      <Words testID="restore-outcome">{lines.filter(Boolean).join(' ')}</Words>
    </Dialog>,
  );
}

export function BackupButtons(): ReactElement {
  const { backup } = useStrings();
  const mayLoseData = useMayLoseData();
  return (
    <View style={styles.part}>
      <Words bold size={14} tone="muted">
        {backup.title}
      </Words>
      <View style={styles.buttons}>
        <TextButton
          testID="back-up"
          washed
          label={backup.backUp}
          onPress={backUp}
          style={styles.button}
        />
        <TextButton
          testID="restore"
          washed
          label={backup.restore}
          onPress={pickAndRestore}
          style={styles.button}
        />
      </View>
      <Words size={13} tone="muted">
        {mayLoseData ? `${backup.hint} ${backup.advice}` : backup.hint}
      </Words>
    </View>
  );
}

const styles = StyleSheet.create({
  part: { gap: 4 },
  buttons: { flexDirection: 'row', flexWrap: 'wrap', gap: 6 },
  button: { flexGrow: 1 },
});
