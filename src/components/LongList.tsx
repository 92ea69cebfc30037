import { ReactElement } from 'react';
import { FlatList } from 'react-native';

interface Props<Item> {
  readonly items: readonly Item[];
  readonly renderRow: (item: Item) => ReactElement;
}

/** Draws about a screenful at first, so that a full list opens as fast as a short one. */
export function LongList<Item extends { id: string }>({
  items,
  renderRow,
}: Props<Item>): ReactElement {
  return (
    <FlatList
      data={items}
      renderItem={({ item }) => renderRow(item)}
      initialNumToRender={7}
      maxToRenderPerBatch={6}
      windowSize={5}
    />
  );
}
