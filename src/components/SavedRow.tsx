import { memo, ReactElement } from 'react';
import { SavedItem } from '../state/storage/schemas';
import { useSettings, useStrings } from '../state/stores/data';
import { savedSummary } from '../state/panels/summary';
import { spoken } from '../state/strings/spoken';
import { IconButton } from './Button';
import { ListRow } from './ListRow';
import { Words } from './Words';

interface Props {
  readonly item: SavedItem;
  readonly onOpen: (item: SavedItem) => void;
  readonly onEdit: (item: SavedItem) => void;
  readonly onDelete: (item: SavedItem) => void;
}

export const SavedRow = memo((props: Props): ReactElement => {
  const { item } = props;
  const strings = useStrings();
  const summary = savedSummary(item, useSettings(), strings);
  const isResult = item.kind === 'result';
  return (
    <ListRow
      testID="saved-row"
      label={`${item.name}: ${spoken(summary, strings)}`}
      printed={`${item.name} ${summary} ${item.note}`}
      onPress={() => props.onOpen(item)}
      trailing={
        <>
          <IconButton
            testID="saved-edit"
            icon="pencil-outline"
            tone="muted"
            label={`${strings.saved.edit}: ${item.name}`}
            onPress={() => props.onEdit(item)}
          />
          <IconButton
            testID="saved-delete"
            icon="trash-can-outline"
            tone="muted"
            label={`${strings.common.delete}: ${item.name}`}
            onPress={() => props.onDelete(item)}
          />
        </>
      }
    >
      <Words bold size={16}>
        {item.name}
      </Words>
      <Words bold={isResult} size={isResult ? 19 : 14} tone="blue">
        {summary}
      </Words>
      {item.note !== '' && (
        <Words size={14} tone="muted">
          {item.note}
        </Words>
      )}
    </ListRow>
  );
});
