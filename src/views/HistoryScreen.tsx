import { ReactElement, useCallback, useState } from 'react';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { useStore } from 'zustand';
import { TextButton } from '../components/Button';
import { ConfirmDialog } from '../components/Dialog';
import { EmptyState } from '../components/EmptyState';
import { HistoryRow } from '../components/HistoryRow';
import { LongList } from '../components/LongList';
import { HistoryEntry } from '../state/storage/schemas';
import { database, useStrings } from '../state/stores/data';
import { notify } from '../state/stores/notices';
import { Page } from './Page';
import { recall } from './recall';
import { ScreenProps } from './routes';

function deleteRow(entry: HistoryEntry): void {
  database.deleteHistory([entry]);
  notify('rowDeleted', () => database.restoreHistory(entry));
}

export function HistoryScreen({
  navigation,
}: ScreenProps<'History'>): ReactElement {
  const { history } = useStrings();
  const entries = useStore(database.history);
  const [clearing, setClearing] = useState(false);
  const onRecall = useCallback(
    (entry: HistoryEntry) => recall(navigation, entry.solve ?? entry),
    [navigation],
  );
  return (
    <Page title={history.title}>
      {entries.length === 0 ? (
        <EmptyState
          icon="history"
          title={history.empty}
          hint={history.emptyHint}
        />
      ) : (
        <GestureHandlerRootView>
          <LongList
            items={entries}
            renderRow={entry => (
              <HistoryRow
                entry={entry}
                onRecall={onRecall}
                onDelete={deleteRow}
              />
            )}
          />
          <TextButton
            testID="history-clear"
            tone="red"
            label={history.clearAll}
            onPress={() => setClearing(true)}
          />
        </GestureHandlerRootView>
      )}
      {clearing && (
        <ConfirmDialog
          question={history.clearQuestion}
          warning={history.clearWarning}
          verb={history.clearAll}
          onConfirm={() => database.deleteHistory(entries)}
          onClose={() => setClearing(false)}
        />
      )}
    </Page>
  );
}
