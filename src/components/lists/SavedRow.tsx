import { memo, ReactElement } from 'react';
import { View } from 'react-native';
import { SavedRecord } from '../../state/storage/rows';
import { useSettings, useStrings } from '../../state/stores/data';
import { Row } from '../../state/stores/lists';
import { inputsSummary } from '../../state/stores/summaries';
import { timeOf } from '../../state/strings/describe';
import { spoken } from '../../state/strings/spoken';
import { IconButton } from '../Button';
import { Words } from '../Words';
import { ListRow } from './ListRow';
import { RowTime } from './RowTime';
import { SummaryLines, summaryText } from './SummaryLines';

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
    const isResult = record.kind === 'result';
    const summaries = isResult ? [] : inputsSummary(record, settings, strings);
    const time = timeOf(record.updatedAt, strings);
    const answer = isResult
      ? record.text
      : summaries
          .flatMap(({ title, lead = [] }) => [title, ...lead])
          .join(', ');
    // Its line breaks would let one note fill the screen.
    const note = record.note.replace(/\s+/g, ' ');
    return (
      <ListRow
        testID="saved-row"
        label={`${name}: ${spoken(answer, strings)}`}
        printed={[
          time,
          unsaved && strings.lists.unsaved,
          name,
          isResult && record.text,
          ...summaries.map(summaryText),
          note,
        ]
          .filter(Boolean)
          .join(' ')}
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
        <RowTime text={time} unsaved={unsaved} />
        <Words bold size={17}>
          {name}
        </Words>
        {isResult && (
          <Words bold size={19} tone="blue">
            {record.text}
          </Words>
        )}
        {summaries.map(summary => (
          <SummaryLines key={summary.title} summary={summary} />
        ))}
        {note !== '' && (
          <Words size={14} tone="muted" numberOfLines={5}>
            {note}
          </Words>
        )}
      </ListRow>
    );
  },
);
