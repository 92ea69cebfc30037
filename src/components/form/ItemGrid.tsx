import { memo, ReactElement, useMemo } from 'react';
import { StyleSheet, View } from 'react-native';
import { Field } from '../../state/forms/define/field';
import { answersOf } from '../../state/forms/present/answers';
import {
  listViewOf,
  placeName,
  shortMark,
} from '../../state/forms/present/listView';
import { labelOf, wordsOf } from '../../state/forms/present/names';
import { solvedSketch } from '../../state/forms/sketch/sketches';
import { Solution } from '../../state/forms/solve/solve';
import { useStrings } from '../../state/stores/data';
import { Fitted } from '../Fitted';
import { GUTTER, TOUCH, usePageWidth } from '../theme';
import { Words } from '../Words';
import { PartProps } from './actions';
import { ItemCell } from './ItemCell';
import { Sketch } from './Sketch';

const HEADING = 46;
const PLAIN_COLUMNS = 5;

const range = (from: number, to: number): number[] =>
  Array.from({ length: Math.max(0, to - from) }, (_, index) => from + index);

const GridSketch = memo(
  ({
    solution,
    width,
  }: {
    readonly solution: Solution;
    readonly width: number;
  }): ReactElement | null => {
    const sketch = solvedSketch(answersOf(solution), width, 116, useStrings());
    return sketch && <Sketch sketch={sketch} />;
  },
);

/** A table where its columns fit a gloved finger. Where they don't, each row wraps under its own heading. */
export function ItemGrid({
  field,
  view,
  actions,
}: PartProps & { readonly field: Field }): ReactElement {
  const strings = useStrings();
  const room = usePageWidth() - 2 * GUTTER;
  const { form, editor, settings, focus, answers, failure } = view;
  const list = listViewOf(view, field);
  const { grid, places, rowMarks, columnMarks } = list;
  const { rows = 0, columns = PLAIN_COLUMNS } = grid ?? {};
  const isTable = columns * TOUCH + HEADING <= room;
  const perLine = Math.ceil(columns / Math.ceil((columns * TOUCH) / room));
  const width = Math.floor(
    isTable && grid ? (room - HEADING) / columns : room / perLine,
  );
  const at = focus?.place.index ?? -1;
  const [name] = wordsOf(form, field.id, strings);
  const names = useMemo(
    () => range(0, places).map(index => placeName(form, grid, index, strings)),
    [form, grid, places, strings],
  );

  const cells = (
    indexes: number[],
    caption: (index: number) => string,
  ): ReactElement[] =>
    indexes.map(index => {
      const mark = list.marks[index] ?? null;
      return (
        <ItemCell
          key={index}
          field={field}
          index={index}
          input={editor.sheet.items[index]?.input}
          settings={settings}
          name={names[index] ?? ''}
          caption={caption(index)}
          focus={
            index !== at ? 'none' : editor.selected ? 'selected' : 'typing'
          }
          mark={
            failure?.place.index === index
              ? 'invalid'
              : mark === 'weak' && !answers
                ? null
                : mark
          }
          width={width}
          actions={actions}
        />
      );
    });
  const heading = (
    text: string,
    isCurrent: boolean,
    size: number,
  ): ReactElement => (
    <Fitted
      key={text}
      aria-hidden
      bold
      size={11}
      width={size - 3}
      tone={isCurrent ? 'blue' : 'muted'}
      style={[styles.heading, { width: size }]}
    >
      {text}
    </Fitted>
  );
  const rowName = (row: number): string =>
    labelOf(form, 'row', strings).replace('{n}', String(row + 1));

  return (
    <View testID={`field-${field.id}`} style={styles.list}>
      {grid && !view.answered && (
        <GridSketch solution={grid.solution} width={room} />
      )}
      <Words size={13} tone="muted">
        {[
          `${name} (${list.unit}).`,
          field.remark && labelOf(form, field.remark, strings),
          grid &&
            labelOf(form, 'gridHint', strings).replace('{unit}', list.markUnit),
        ]
          .filter(Boolean)
          .join(' ')}
      </Words>
      <View>
        {grid && isTable && (
          <View style={[styles.line, styles.columns]}>
            {columnMarks.map((mark, column) =>
              heading(
                shortMark(mark),
                at >= 0 && at < rows * columns && at % columns === column,
                width,
              ),
            )}
          </View>
        )}
        {range(0, rows).map(row => {
          const mark = rowMarks[row];
          const isCurrent = Math.floor(at / columns) === row;
          return (
            <View key={row} style={styles.line}>
              {isTable ? (
                heading(
                  mark ? shortMark(mark) : rowName(row),
                  isCurrent,
                  HEADING,
                )
              ) : (
                <Words
                  bold
                  size={12}
                  tone={isCurrent ? 'blue' : 'muted'}
                  style={styles.rowHeading}
                >
                  {mark ? `${rowName(row)} · ${mark}` : rowName(row)}
                </Words>
              )}
              {cells(range(row * columns, (row + 1) * columns), index =>
                isTable ? '' : shortMark(columnMarks[index % columns] ?? ''),
              )}
            </View>
          );
        })}
        <View style={[styles.line, grid && isTable && styles.columns]}>
          {cells(range(rows * columns, places), index => String(index + 1))}
        </View>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  list: { gap: 4 },
  line: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center' },
  columns: { paddingLeft: HEADING },
  heading: { textAlign: 'center' },
  rowHeading: { width: '100%', paddingTop: 3 },
});
