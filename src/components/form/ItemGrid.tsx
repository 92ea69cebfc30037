import { memo, ReactElement, useDeferredValue, useMemo } from 'react';
import { StyleSheet, View } from 'react-native';
import { Field } from '../../state/forms/define/field';
import { answersOf } from '../../state/forms/present/answers';
import {
  listViewOf,
  placeName,
  shortMark,
} from '../../state/forms/present/listView';
import { labelOf, wordsOf } from '../../state/forms/present/names';
import { useStrings } from '../../state/stores/data';
import { GUTTER, TOUCH, usePageWidth } from '../theme';
import { Words } from '../Words';
import { PartProps } from './actions';
import { Heading, HEADING_WIDTH, Item, ItemLine } from './ItemLine';
import { Remark } from './Remark';
import { SolvedSketch } from './SolvedSketch';

const PLAIN_COLUMNS = 5;
/** The first frame has only the items this near the one being typed. The rest follow it. */
const NEAR = 28;

const range = (from: number, to: number, step = 1): number[] => {
  const numbers = [];
  for (let at = from; at < to; at += step) {
    numbers.push(at);
  }
  return numbers;
};

const RowTitle = memo(
  (props: {
    readonly text: string;
    readonly isCurrent: boolean;
  }): ReactElement => (
    <Words
      bold
      size={12}
      tone={props.isCurrent ? 'blue' : 'muted'}
      style={styles.title}
    >
      {props.text}
    </Words>
  ),
);

/** A table where its columns fit a gloved finger. Where they don't, each row wraps under its own title. */
export function ItemGrid({
  field,
  view,
  actions,
}: PartProps & { readonly field: Field }): ReactElement {
  const strings = useStrings();
  const room = usePageWidth() - 2 * GUTTER;
  const isWhole = useDeferredValue(true, false);
  const { form, editor, settings, focus, answers, failure } = view;
  const list = listViewOf(view, field);
  const { grid, places, rowMarks, columnMarks } = list;
  const { rows = 0, points = 0, columns = PLAIN_COLUMNS } = grid ?? {};
  const isTable = grid !== null && columns * TOUCH + HEADING_WIDTH <= room;
  const perLine = Math.ceil(columns / Math.ceil((columns * TOUCH) / room));
  const width = Math.floor((isTable ? room - HEADING_WIDTH : room) / perLine);
  const at = focus?.place.index ?? -1;
  const labels = useMemo(
    () =>
      range(0, places).map(index => ({
        name: placeName(form, grid, index, strings),
        caption:
          index >= points
            ? String(index + 1)
            : isTable
              ? ''
              : shortMark(columnMarks[index % columns] ?? ''),
      })),
    [form, grid, places, strings, points, isTable, columnMarks, columns],
  );

  function item(index: number): Item {
    const mark = list.marks[index] ?? null;
    return {
      index,
      input: editor.sheet.items[index]?.input,
      name: labels[index]?.name ?? '',
      caption: labels[index]?.caption ?? '',
      focus: index !== at ? 'none' : editor.selected ? 'selected' : 'typing',
      mark:
        failure?.place.index === index
          ? 'invalid'
          : mark === 'weak' && !answers
            ? null
            : mark,
    };
  }
  const lines = (from: number, to: number, heading: string): ReactElement[] =>
    range(from, to, perLine).map(first => (
      <ItemLine
        key={first}
        heading={isTable ? heading : null}
        items={
          isWhole || Math.abs(first - at) < NEAR
            ? range(first, Math.min(to, first + perLine)).map(item)
            : []
        }
        field={field}
        settings={settings}
        width={width}
        actions={actions}
      />
    ));
  function row(number: number): ReactElement[] {
    const mark = rowMarks[number];
    const name = labelOf(form, 'row', strings).replace(
      '{n}',
      String(number + 1),
    );
    const own = lines(
      number * columns,
      (number + 1) * columns,
      mark ? shortMark(mark) : name,
    );
    return isTable
      ? own
      : [
          <RowTitle
            key={name}
            text={mark ? `${name} · ${mark}` : name}
            isCurrent={Math.floor(at / columns) === number}
          />,
          ...own,
        ];
  }

  return (
    <View testID={`field-${field.id}`} style={styles.list}>
      {grid && !view.answered && (
        <SolvedSketch answers={answersOf(grid.solution)} height={116} />
      )}
      <Remark
        text={[
          `${wordsOf(form, field.id, strings)[0]} (${list.unit}).`,
          field.remark && labelOf(form, field.remark, strings),
          grid &&
            labelOf(form, 'gridHint', strings).replace('{unit}', list.markUnit),
        ]
          .filter(Boolean)
          .join(' ')}
      />
      <View>
        {isTable && (
          <View style={styles.columns}>
            {columnMarks.map((mark, column) => (
              <Heading
                key={column}
                text={shortMark(mark)}
                isCurrent={at >= 0 && at < points && at % columns === column}
                width={width}
              />
            ))}
          </View>
        )}
        {range(0, rows).flatMap(row)}
        {lines(points, places, '')}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  list: { gap: 4 },
  columns: { flexDirection: 'row', paddingLeft: HEADING_WIDTH },
  title: { paddingTop: 3 },
});
