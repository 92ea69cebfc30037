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
import { found } from '../state/search';
import { SavedRecord } from '../state/storage/rows';
import { database, useStrings } from '../state/stores/data';
import { useMayLoseData } from '../state/stores/keepingData';
import { useList } from '../state/stores/lists';
import { isFan } from '../state/stores/reports';
import { deleteItem, rename } from '../state/stores/saving';
import { closeDialog, showDialog } from './DialogScreen';
import { askToShareFans } from './fan/askToShareFans';
import { Notices, Page } from './Page';
import { reopen } from './reopen';
import { ScreenProps } from './routes';
import { useSubject } from './saving/askToSave';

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
      onConfirm={() => deleteItem(id)}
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
  const { saved, backup } = useStrings();
  const mayLoseData = useMayLoseData();
  const { rows, state } = useList(database.saved);
  const [query, setQuery] = useState('');
  const shown = found(query, rows, ({ record }) => [
    record.name,
    record.note,
    (record.kind === 'inputs' && record.details.project) || '',
  ]);
  const fans = shown.filter(({ record }) => isFan(record)).map(({ id }) => id);
  const onOpen = useCallback(
    (id: string, record: SavedRecord) => reopen(navigation, id, record),
    [navigation],
  );
  return (
    <Page
      title={saved.title}
      actions={[
        state === 'read' && fans.length > 0 && (
          <IconButton
            key="share"
            testID="share-fans"
            icon="share-variant-outline"
            label={saved.shareFans}
            onPress={() => askToShareFans(fans)}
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
        rows={shown}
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
              hint={
                mayLoseData
                  ? `${saved.emptyHint}\n\n${backup.advice}`
                  : saved.emptyHint
              }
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
