import { memo, ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { fieldIn } from '../../state/forms/define/layout';
import { scaleNow } from '../../state/forms/define/measure';
import { figureIn, labelOf, wordsOf } from '../../state/forms/present/names';
import {
  differOnlyInDigits,
  differOnlyInHand,
  Likeness,
} from '../../state/forms/present/redraw';
import { cellOf, viewOf } from '../../state/forms/present/view';
import { cellsOf, MOST_ROWS } from '../../state/forms/sheet';
import { Flag, isWrong } from '../../state/panels/fan/traverse/flags';
import { areVelocities, traverse } from '../../state/panels/fan/traverse/form';
import {
  PLAIN_COLUMNS,
  pointName,
  probeGridOf,
} from '../../state/panels/fan/traverse/probeGrid';
import { useSettings, useStrings } from '../../state/stores/data';
import { useEditor } from '../../state/stores/jobs';
import { FormActions } from '../form/actions';
import { Remark } from '../form/Remark';
import { SolvedSketch } from '../form/SolvedSketch';
import { Heading, TableCell } from '../form/TableCell';
import { Line, TableLines } from '../form/TableLines';
import { useNearLines } from '../form/useNearLines';
import { GUTTER, TOUCH, usePageWidth } from '../theme';
import { Words } from '../Words';
import { useFlags } from './useFlags';

const HEADING_WIDTH = 46;

const range = (from: number, to: number, step = 1): number[] =>
  Array.from(
    { length: Math.max(0, Math.ceil((to - from) / step)) },
    (_, at) => from + at * step,
  );

/** A plain list ends in a blank, and so grows with the first digit of its last reading. */
const hasSamePlaces: Likeness = (one, other, form, settings) =>
  (probeGridOf(other.sheet, settings) ? differOnlyInHand : differOnlyInDigits)(
    one,
    other,
    form,
    settings,
  );

/** A good reading looks like one not yet judged, and so draws nothing again. */
const flaggedRows = (flags: readonly Flag[]): Record<number, Flag> =>
  Object.fromEntries(
    [...flags.entries()].filter(([, flag]) => flag && flag !== 'good'),
  );

const HoleTitle = memo(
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

/** Holes down and depths across, where the columns fit a gloved finger. Where they don't, each hole wraps under its own title. */
export function ProbeGrid({
  actions,
}: {
  readonly actions: FormActions;
}): ReactElement {
  const strings = useStrings();
  const settings = useSettings();
  const editor = useEditor(traverse, hasSamePlaces);
  const room = usePageWidth() - 2 * GUTTER;
  const view = viewOf(traverse, editor, settings);
  const { sheet } = editor;
  const { variant, focus, answers, failure } = view;
  const field = fieldIn(variant, 'readings');
  const cells = cellsOf(sheet, field.id);
  const grid = probeGridOf(sheet, settings);
  const { points = 0, holes = [], depths = [] } = grid ?? {};
  const flags = useFlags(flaggedRows);
  const at = focus?.place.row ?? -1;
  const places = Math.min(
    MOST_ROWS,
    Math.max(grid ? Math.max(points, cells.length) : cells.length + 1, at + 1),
  );
  const columns = depths.length || PLAIN_COLUMNS;
  const isTable = grid !== null && columns * TOUCH + HEADING_WIDTH <= room;
  const perLine = Math.ceil(columns / Math.ceil((columns * TOUCH) / room));
  const width = Math.floor((isTable ? room - HEADING_WIDTH : room) / perLine);
  const isNear = useNearLines(places / perLine, at / perLine);
  const unit = scaleNow(field.measure, settings).label;

  const flagAt = (row: number): 'wrong' | 'weak' | null =>
    isWrong(flags[row])
      ? 'wrong'
      : answers && flags[row] === 'weak'
        ? 'weak'
        : null;

  function cell(row: number): ReactElement {
    return (
      <TableCell
        key={row}
        id={field.id}
        row={row}
        name={pointName(grid, sheet, row, strings)}
        {...cellOf(view, field, row)}
        caption={
          row >= points
            ? String(row + 1)
            : isTable
              ? ''
              : figureIn(depths[row % columns] ?? '')
        }
        flag={flagAt(row)}
        width={width}
        actions={actions}
      />
    );
  }
  function line(first: number, end: number, heading: string): Line {
    const isCurrent = at >= first && at < end;
    const draw = (): ReactNode => [
      isTable && (
        <Heading
          key="heading"
          text={heading}
          isCurrent={isCurrent}
          width={HEADING_WIDTH}
        />
      ),
      range(first, end).map(cell),
    ];
    return {
      from: [
        grid?.layout,
        field,
        settings,
        strings,
        width,
        end,
        failure,
        answers,
        isCurrent && editor,
        ...cells.slice(first, end),
        ...range(first, end).map(flagAt),
      ],
      reveal: isCurrent,
      draw: isNear(first / perLine) ? draw : undefined,
    };
  }
  const lines = (from: number, to: number, heading: string): ReactElement => (
    <TableLines
      key={from}
      lines={range(from, to, perLine).map(first =>
        line(first, Math.min(to, first + perLine), heading),
      )}
    />
  );
  function hole(number: number): ReactElement[] {
    const mark = holes[number];
    const name = labelOf(traverse, 'row', strings).replace(
      '{n}',
      String(number + 1),
    );
    const own = lines(
      number * columns,
      (number + 1) * columns,
      mark ? figureIn(mark) : name,
    );
    return isTable
      ? [own]
      : [
          <HoleTitle
            key={name}
            text={mark ? `${name} · ${mark}` : name}
            isCurrent={Math.floor(at / columns) === number}
          />,
          own,
        ];
  }

  return (
    <View testID={`field-${field.id}`} style={styles.list}>
      {grid && !view.answered && (
        <SolvedSketch answers={grid.layout} height={116} />
      )}
      <Remark
        text={[
          `${wordsOf(traverse, field.id, strings)[0]} (${unit}).`,
          areVelocities(variant.choices) &&
            labelOf(traverse, 'velocityHint', strings),
          grid &&
            labelOf(traverse, 'gridHint', strings).replace(
              '{unit}',
              depths[0]?.split(' ').pop() ?? '',
            ),
        ]
          .filter(Boolean)
          .join(' ')}
      />
      <View>
        {isTable && (
          <View style={styles.columns}>
            {depths.map((mark, column) => (
              <Heading
                key={column}
                text={figureIn(mark)}
                isCurrent={at >= 0 && at < points && at % columns === column}
                width={width}
              />
            ))}
          </View>
        )}
        {range(0, points / columns).flatMap(hole)}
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
