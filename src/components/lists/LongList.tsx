import { ReactElement } from 'react';
import { FlatList, View } from 'react-native';
import { useStrings } from '../../state/stores/data';
import { List, Row } from '../../state/stores/lists';
import { EmptyState } from './EmptyState';

interface Props<Record> extends List<Record> {
  readonly renderRow: (row: Row<Record>) => ReactElement;
  /** Shown only once the list is known to be empty. */
  readonly empty: ReactElement;
}

const FILL = { flex: 1 };

/** Draws about a screenful at first, so that a full list opens as fast as a short one. */
export function LongList<Record>({
  rows,
  state,
  renderRow,
  empty,
}: Props<Record>): ReactElement {
  const { lists } = useStrings();
  if (rows.length === 0 || state === 'reading') {
    const unread = (
      <EmptyState icon="alert" title={lists.unread} hint={lists.unreadHint} />
    );
    return state === 'read' ? (
      empty
    ) : state === 'failing' ? (
      unread
    ) : (
      <View style={FILL} />
    );
  }
  return (
    <FlatList
      data={rows}
      renderItem={({ item }) => renderRow(item)}
      keyboardShouldPersistTaps="handled"
      initialNumToRender={6}
      maxToRenderPerBatch={6}
      windowSize={5}
    />
  );
}
