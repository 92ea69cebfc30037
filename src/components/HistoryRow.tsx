import { memo, ReactElement } from 'react';
import { solveRecord } from '../state/panels/historyRecord';
import { HistoryEntry } from '../state/storage/schemas';
import { useStrings } from '../state/stores/data';
import { timeOf } from '../state/strings/describe';
import { spoken } from '../state/strings/spoken';
import type { Strings } from '../state/strings/types';
import { IconButton } from './Button';
import { Figure } from './Fitted';
import { ListRow } from './ListRow';
import { SwipeToDelete } from './SwipeToDelete';
import { TOUCH, usePageWidth } from './theme';
import { ValueLines } from './ValueLines';
import { Words } from './Words';

interface Props {
  readonly entry: HistoryEntry;
  readonly onRecall: (entry: HistoryEntry) => void;
  readonly onDelete: (entry: HistoryEntry) => void;
}

interface Content {
  readonly heading: string;
  readonly answer: string;
  readonly printed: string;
  readonly body: ReactElement;
}

function calculation(entry: HistoryEntry, width: number): Content {
  const given = `${entry.expression} =`;
  return {
    heading: '',
    answer: entry.displayText,
    printed: `${given} ${entry.displayText}`,
    body: (
      <>
        <Words size={14} tone="muted">
          {given}
        </Words>
        <Figure bold size={24} width={width}>
          {entry.displayText}
        </Figure>
      </>
    ),
  };
}

function solved(
  entry: HistoryEntry,
  solve: NonNullable<HistoryEntry['solve']>,
  strings: Strings,
): Content {
  const { title, typed, results, warnings } = solveRecord(
    entry,
    solve,
    strings,
  );
  return {
    heading: ` · ${title}`,
    answer: [title, ...warnings, ...results.flat()].join(', '),
    printed: [...typed.flat(), ...results.flat(), ...warnings].join(' '),
    body: (
      <>
        <ValueLines lines={typed} />
        <ValueLines lines={results} solved />
        {warnings.map(warning => (
          <Words key={warning} bold size={14} tone="red">
            {warning}
          </Words>
        ))}
      </>
    ),
  };
}

export const HistoryRow = memo(
  ({ entry, onRecall, onDelete }: Props): ReactElement => {
    const strings = useStrings();
    const width = usePageWidth() - TOUCH - 20;
    const { heading, answer, printed, body } = entry.solve
      ? solved(entry, entry.solve, strings)
      : calculation(entry, width);
    const label = spoken(answer, strings);
    const top = timeOf(entry.createdAt, strings) + heading;
    return (
      <SwipeToDelete onDelete={() => onDelete(entry)}>
        {wasDragged => (
          <ListRow
            testID="history-row"
            label={label}
            printed={`${top} ${printed}`}
            accessibilityHint={strings.history.recallHint}
            onPress={() => wasDragged() || onRecall(entry)}
            trailing={
              <IconButton
                testID="history-delete"
                icon="trash-can-outline"
                tone="muted"
                label={`${strings.common.delete}: ${label}`}
                onPress={() => wasDragged() || onDelete(entry)}
              />
            }
          >
            <Words size={12} tone="muted">
              {top}
            </Words>
            {body}
          </ListRow>
        )}
      </SwipeToDelete>
    );
  },
);
