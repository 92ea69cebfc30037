import { ReactElement, useCallback, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { IconButton } from '../components/Button';
import { ConfirmDialog } from '../components/dialogs/Dialog';
import { NameDialog } from '../components/dialogs/NameDialog';
import { EmptyState } from '../components/lists/EmptyState';
import { LongList } from '../components/lists/LongList';
import { SavedRow } from '../components/lists/SavedRow';
import { TextField } from '../components/TextField';
import { GUTTER } from '../components/theme';
import { matcherFor } from '../state/naming';
import { reportsCsv } from '../state/panels/fan/job/export';
import { JOB_WORDS } from '../state/panels/fan/job/words';
import { SavedRecord } from '../state/storage/rows';
import { database, useSettings, useStrings } from '../state/stores/data';
import { isFanJob, savedReports } from '../state/stores/fan';
import { useList } from '../state/stores/lists';
import { rename } from '../state/stores/saving';
import { useSubject } from './askToSave';
import { closeDialog, showDialog } from './DialogScreen';
import { Notices, Page } from './Page';
import { reopen } from './reopen';
import { ScreenProps } from './routes';
import { sendCsv } from './sharing';

interface ItemProps {
  readonly id: string;
  readonly record: SavedRecord;
}

function EditDialog({ id, record }: ItemProps): ReactElement {
  return (
    <NameDialog
      title={useStrings().saved.edit}
      subject={useSubject(record)}
      naming={record}
      onSave={naming => rename(id, naming)}
      onClose={closeDialog}
    />
  );
}

function DeleteDialog({ id, record }: ItemProps): ReactElement {
  const { saved, common } = useStrings();
  return (
    <ConfirmDialog
      question={saved.deleteQuestion(record.name)}
      warning={saved.deleteWarning}
      verb={common.delete}
      onConfirm={() => database.deleteSaved(id)}
      onClose={closeDialog}
    />
  );
}

const onEdit = (id: string, record: SavedRecord): void =>
  showDialog(<EditDialog id={id} record={record} />);
const onDelete = (id: string, record: SavedRecord): void =>
  showDialog(<DeleteDialog id={id} record={record} />);

export function SavedScreen({
  navigation,
}: ScreenProps<'Saved'>): ReactElement {
  const strings = useStrings();
  const settings = useSettings();
  const { saved } = strings;
  const { rows, state } = useList(database.saved);
  const [query, setQuery] = useState('');
  const matches = matcherFor(query);
  const records = rows.map(({ record }) => record);
  const onOpen = useCallback(
    (id: string, record: SavedRecord) =>
      reopen(navigation, record, { id, name: record.name, note: record.note }),
    [navigation],
  );
  const [progress, setProgress] = useState<string>();
  async function shareFans(): Promise<void> {
    const reports = await savedReports(records, settings, strings, (done, of) =>
      setProgress(strings.form.countOf(done, of)),
    );
    setProgress(undefined);
    await sendCsv(
      JOB_WORDS[strings.language].allFans,
      reportsCsv(reports, strings),
    );
  }
  return (
    <Page
      title={saved.title}
      subtitle={progress}
      actions={[
        state === 'read' && !progress && records.some(isFanJob) && (
          <IconButton
            key="share"
            testID="share-fans"
            icon="share-variant-outline"
            label={saved.shareFans}
            onPress={shareFans}
          />
        ),
      ]}
    >
      {rows.length > 0 && state !== 'reading' && (
        <View style={styles.search}>
          <TextField
            testID="saved-search"
            label={saved.search}
            value={query}
            onChangeText={setQuery}
            autoCorrect={false}
            returnKeyType="search"
          />
        </View>
      )}
      <LongList
        state={state}
        rows={rows.filter(({ record }) =>
          matches(`${record.name} ${record.note}`),
        )}
        renderRow={row => (
          <SavedRow
            {...row}
            onOpen={onOpen}
            onEdit={onEdit}
            onDelete={onDelete}
          />
        )}
        empty={
          rows.length > 0 ? (
            <EmptyState
              icon="bookmark-outline"
              title={saved.noMatch}
              hint={saved.noMatchHint}
            />
          ) : (
            <EmptyState
              icon="bookmark-outline"
              title={saved.empty}
              hint={saved.emptyHint}
            />
          )
        }
      />
      <Notices />
    </Page>
  );
}

const styles = StyleSheet.create({
  search: { paddingHorizontal: GUTTER, paddingBottom: 8 },
});
