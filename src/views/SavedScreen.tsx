import { ReactElement, useCallback, useState } from 'react';
import { useStore } from 'zustand';
import { ConfirmDialog } from '../components/Dialog';
import { EmptyState } from '../components/EmptyState';
import { LongList } from '../components/LongList';
import { NameDialog } from '../components/NameDialog';
import { SavedRow } from '../components/SavedRow';
import { savedSummary } from '../state/panels/summary';
import { SavedItem } from '../state/storage/schemas';
import { database, useSettings, useStrings } from '../state/stores/data';
import { Page } from './Page';
import { recall } from './recall';
import { ScreenProps } from './routes';

export function SavedScreen({
  navigation,
}: ScreenProps<'Saved'>): ReactElement {
  const strings = useStrings();
  const settings = useSettings();
  const { saved, common } = strings;
  const items = useStore(database.saved);
  const [editing, setEditing] = useState<SavedItem | null>(null);
  const [deleting, setDeleting] = useState<SavedItem | null>(null);
  const onOpen = useCallback(
    (item: SavedItem) => recall(navigation, item),
    [navigation],
  );
  return (
    <Page title={saved.title}>
      {items.length === 0 ? (
        <EmptyState
          icon="bookmark-outline"
          title={saved.empty}
          hint={saved.emptyHint}
        />
      ) : (
        <LongList
          items={items}
          renderRow={item => (
            <SavedRow
              item={item}
              onOpen={onOpen}
              onEdit={setEditing}
              onDelete={setDeleting}
            />
          )}
        />
      )}
      {editing && (
        <NameDialog
          title={saved.edit}
          subject={savedSummary(editing, settings, strings)}
          naming={editing}
          onSave={naming => database.editSaved(editing.id, naming)}
          onClose={() => setEditing(null)}
        />
      )}
      {deleting && (
        <ConfirmDialog
          question={saved.deleteQuestion(deleting.name)}
          warning={saved.deleteWarning}
          verb={common.delete}
          onConfirm={() => database.deleteSaved(deleting.id)}
          onClose={() => setDeleting(null)}
        />
      )}
    </Page>
  );
}
