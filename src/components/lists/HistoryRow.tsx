import { memo, ReactElement } from 'react';
import { HistoryRecord } from '../../state/storage/rows';
import { useStrings } from '../../state/stores/data';
import { Row } from '../../state/stores/lists';
import { historySummary } from '../../state/stores/summaries';
import { spoken } from '../../state/strings/spoken';
import { IconButton } from '../Button';
import { ListRow } from './ListRow';
import { useSummaryLines } from './SummaryLines';
import { SwipeToDelete } from './SwipeToDelete';

interface Props extends Row<HistoryRecord> {
  readonly onRecall: (id: string, record: HistoryRecord) => void;
  readonly onDelete: (id: string, record: HistoryRecord) => void;
}

export const HistoryRow = memo(
  ({ id, record, unsaved, onRecall, onDelete }: Props): ReactElement => {
    const strings = useStrings();
    const summary = historySummary(record, strings);
    const { lines, printed } = useSummaryLines(summary, unsaved);
    const label = spoken(
      record.kind === 'calculation'
        ? record.text
        : `${summary.title}, ${summary.answer}`,
      strings,
    );
    return (
      <SwipeToDelete onDelete={() => onDelete(id, record)}>
        {wasDragged => (
          <ListRow
            testID="history-row"
            label={label}
            printed={printed}
            accessibilityHint={strings.history.recallHint}
            onPress={() => wasDragged() || onRecall(id, record)}
            trailing={
              <IconButton
                testID="history-delete"
                icon="trash-can-outline"
                tone="muted"
                label={`${strings.common.delete}: ${label}`}
                onPress={() => wasDragged() || onDelete(id, record)}
              />
            }
          >
            {lines}
          </ListRow>
        )}
      </SwipeToDelete>
    );
  },
);
