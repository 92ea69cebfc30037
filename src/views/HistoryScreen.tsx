import { ReactElement, useCallback } from 'react';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { TextButton } from '../components/Button';
import { ConfirmDialog } from '../components/dialogs/Dialog';
import { EmptyState } from '../components/lists/EmptyState';
import { HistoryRow } from '../components/lists/HistoryRow';
import { LongList } from '../components/lists/LongList';
import { HistoryRecord } from '../state/storage/rows';
import { database, useStrings } from '../state/stores/data';
import { deleteHistoryRow, useList } from '../state/stores/lists';
import { closeDialog, showDialog } from './DialogScreen';
import { Notices, Page } from './Page';
import { reopen } from './reopen';
import { ScreenProps } from './routes';

export function HistoryScreen({
  navigation,
}: ScreenProps<'History'>): ReactElement {
  const { history } = useStrings();
  const list = useList(database.history);
  const onRecall = useCallback(
    (id: string, record: HistoryRecord) => reopen(navigation, id, record),
    [navigation],
  );
  const askToClear = (): void =>
    showDialog(
      <ConfirmDialog
        question={history.clearQuestion}
        warning={history.clearWarning}
        verb={history.clearAll}
        onConfirm={() => database.deleteHistory(list.rows.map(({ id }) => id))}
        onClose={closeDialog}
      />,
    );
  return (
    <Page title={history.title}>
      <GestureHandlerRootView>
        <LongList
          {...list}
          renderRow={row => (
            <HistoryRow
              {...row}
              onRecall={onRecall}
              onDelete={deleteHistoryRow}
            />
          )}
          empty={
            <EmptyState
              icon="history"
              title={history.empty}
              hint={history.emptyHint}
            />
          }
        />
      </GestureHandlerRootView>
      <Notices />
      {list.rows.length > 0 && (
        <TextButton
          testID="history-clear"
          tone="red"
          label={history.clearAll}
          onPress={askToClear}
        />
      )}
    </Page>
  );
}
