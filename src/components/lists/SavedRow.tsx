import { memo, ReactElement } from 'react';
import { View } from 'react-native';
import { SavedRecord } from '../../state/storage/rows';
import { useSettings, useStrings } from '../../state/stores/data';
import { Row } from '../../state/stores/lists';
import { savedSummary } from '../../state/stores/summaries';
import { spoken } from '../../state/strings/spoken';
import { IconButton } from '../Button';
import { ListRow } from './ListRow';
import { useSummaryLines } from './SummaryLines';

type Handler = (id: string, record: SavedRecord) => void;

interface Props extends Row<SavedRecord> {
  readonly onOpen: Handler;
  readonly onEdit: Handler;
  readonly onDelete: Handler;
}

export const SavedRow = memo(
  ({ id, record, unsaved, onOpen, onEdit, onDelete }: Props): ReactElement => {
    const strings = useStrings();
    const settings = useSettings();
    const { name } = record;
    const summary = savedSummary(record, settings, strings);
    const { lines, printed } = useSummaryLines(summary, unsaved);
    return (
      <ListRow
        testID="saved-row"
        label={`${name}: ${spoken(summary.answer, strings)}`}
        printed={printed}
        onPress={() => onOpen(id, record)}
        trailing={
          <View>
            <IconButton
              testID="saved-edit"
              icon="pencil-outline"
              tone="muted"
              label={`${strings.saved.edit}: ${name}`}
              onPress={() => onEdit(id, record)}
            />
            <IconButton
              testID="saved-delete"
              icon="trash-can-outline"
              tone="muted"
              label={`${strings.common.delete}: ${name}`}
              onPress={() => onDelete(id, record)}
            />
          </View>
        }
      >
        {lines}
      </ListRow>
    );
  },
);
