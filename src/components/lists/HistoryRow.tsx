import { memo, ReactElement } from 'react';
import { HistoryRecord } from '../../state/storage/rows';
import { useStrings } from '../../state/stores/data';
import { Row } from '../../state/stores/lists';
import { solveSummary } from '../../state/stores/summaries';
import { timeOf } from '../../state/strings/describe';
import { spoken } from '../../state/strings/spoken';
import { IconButton } from '../Button';
import { Figure } from '../Fitted';
import { TOUCH, usePageWidth } from '../theme';
import { Words } from '../Words';
import { ListRow } from './ListRow';
import { RowTime } from './RowTime';
import { SummaryLines, summaryText } from './SummaryLines';
import { SwipeToDelete } from './SwipeToDelete';

interface Props extends Row<HistoryRecord> {
  readonly onRecall: (record: HistoryRecord) => void;
  readonly onDelete: (id: string, record: HistoryRecord) => void;
}

export const HistoryRow = memo(
  ({ id, record, unsaved, onRecall, onDelete }: Props): ReactElement => {
    const strings = useStrings();
    const width = usePageWidth() - TOUCH - 20;
    const isSum = record.kind === 'calculation';
    const summaries = isSum ? [] : solveSummary(record, strings);
    const time =
      timeOf(record.createdAt, strings) +
      (isSum && record.radians ? ' · RAD' : '');
    const label = spoken(
      isSum
        ? record.text
        : summaries
            .flatMap(({ title, lead = [] }) => [title, ...lead])
            .join(', '),
      strings,
    );
    const printed = isSum
      ? `${record.expression} = ${record.text}`
      : summaries.map(summaryText).join(' ');
    return (
      <SwipeToDelete onDelete={() => onDelete(id, record)}>
        {wasDragged => (
          <ListRow
            testID="history-row"
            label={label}
            printed={`${time} ${unsaved ? `${strings.lists.unsaved} ` : ''}${printed}`}
            accessibilityHint={strings.history.recallHint}
            onPress={() => wasDragged() || onRecall(record)}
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
            <RowTime text={time} unsaved={unsaved} />
            {isSum && (
              <>
                <Words size={14} tone="muted">{`${record.expression} =`}</Words>
                <Figure bold size={24} width={width}>
                  {record.text}
                </Figure>
              </>
            )}
            {summaries.map(summary => (
              <SummaryLines key={summary.title} summary={summary} />
            ))}
          </ListRow>
        )}
      </SwipeToDelete>
    );
  },
);
