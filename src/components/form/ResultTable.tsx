import { Fragment, memo, ReactElement, useMemo } from 'react';
import { View } from 'react-native';
import { emsOf } from '../../state/format/textWidth';
import { rowKey } from '../../state/forms/define/shapes';
import {
  ResultRow,
  ResultTable as TableText,
} from '../../state/forms/present/tables';
import { useStrings } from '../../state/stores/data';
import { spoken } from '../../state/strings/spoken';
import { Tappable } from '../Button';
import { Card, CARD_PADDING, useCardWidth } from '../Card';
import { Fitted } from '../Fitted';
import { themed } from '../theme';
import { Words } from '../Words';
import { FieldLabel } from './FieldLabel';

const NAME_SIZE = 14;
const WIDEST_NAME = 60;
/** The heads are said again this often, so that some are always in view. */
const ROWS_UNDER_HEADS = 7;

/** It is one text, so that 200 marks draw as quickly as 5. */
function OneColumn({ id, rows }: TableText): ReactElement {
  const styles = useStyles();
  return (
    <View style={styles.marks}>
      <Words
        aria-hidden
        size={18}
        tone="muted"
        maxFontSizeMultiplier={1.5}
        style={styles.numbers}
      >
        {rows.map(({ name }) => name).join('\n')}
      </Words>
      <Words
        testID={`field-${id}`}
        bold
        size={18}
        tone="blue"
        maxFontSizeMultiplier={1.5}
        style={styles.column}
      >
        {rows.map(({ cells }) => cells[0]?.text).join('\n')}
      </Words>
    </View>
  );
}

interface RowProps {
  readonly row: ResultRow;
  readonly id: string;
  readonly heads: readonly string[];
  readonly nameWidth: number;
  readonly widths: readonly number[];
  readonly isLit: boolean;
  readonly onLight?: (row: string) => void;
}

const Row = memo(
  ({
    row,
    id,
    heads,
    nameWidth,
    widths,
    isLit,
    onLight,
  }: RowProps): ReactElement => {
    const styles = useStyles();
    const strings = useStrings();
    const { name, cells } = row;
    const label = spoken(
      [name, ...cells.map(({ text }, at) => text && `${heads[at]} ${text}`)]
        .filter(Boolean)
        .join(', '),
      strings,
    );
    const content = (
      <>
        <Fitted
          bold
          size={NAME_SIZE}
          width={nameWidth}
          style={{ width: nameWidth }}
        >
          {name}
        </Fitted>
        {cells.map((cell, at) => (
          <Fitted
            key={at}
            testID={
              cell.row === undefined
                ? undefined
                : `field-${cell.id}-${cell.row}`
            }
            bold
            size={16}
            width={(widths[at] ?? 0) - 6}
            tone="blue"
            style={[styles.cell, { width: widths[at] }]}
          >
            {cell.figure}
          </Fitted>
        ))}
      </>
    );
    return onLight ? (
      <Tappable
        testID={`row-${id.replace(' ', '-')}`}
        label={label}
        printed={[name, ...cells.map(({ figure }) => figure)].join(' ')}
        aria-expanded={isLit}
        onPress={() => onLight(id)}
        style={[styles.row, isLit && styles.lit]}
      >
        {content}
      </Tappable>
    ) : (
      <View accessible style={styles.row}>
        {content}
      </View>
    );
  },
);

interface Props {
  readonly table: TableText;
  /** How many rows to draw so far. */
  readonly most?: number;
  /** The `rowKey` of the row whose line is lit on the pattern. */
  readonly lit?: string;
  readonly onLight?: (row: string) => void;
}

/** Each column's share of the room goes by its longest text. */
function shared(room: number, { heads, rows }: TableText): number[] {
  const needs = heads.map(
    (head, at) =>
      1 +
      Math.max(
        0.7 * emsOf(head),
        ...rows.map(({ cells }) => emsOf(cells[at]?.figure ?? '')),
      ),
  );
  const all = needs.reduce((sum, need) => sum + need);
  return needs.map(need => Math.floor((room * need) / all));
}

export function ResultTable({
  table,
  most,
  lit,
  onLight,
}: Props): ReactElement {
  const styles = useStyles();
  const room = useCardWidth();
  const { id, title, hint, heads, units, rows } = table;
  const nameWidth = Math.min(
    WIDEST_NAME,
    Math.ceil(NAME_SIZE * Math.max(...rows.map(({ name }) => emsOf(name)))),
  );
  const widths = useMemo(
    () => shared(room - nameWidth, table),
    [room, nameWidth, table],
  );
  const sharedUnit = new Set(units).size === 1 && units[0];
  if (heads.length === 1 && !onLight) {
    return (
      <Card style={styles.card}>
        <View style={styles.marks}>
          <FieldLabel words={[title, hint]} />
        </View>
        <OneColumn {...table} />
      </Card>
    );
  }
  const headLine = (
    <View aria-hidden style={styles.heads}>
      {heads.map((head, at) => (
        <View key={at} style={{ width: widths[at] }}>
          {[head, ...(sharedUnit || !units[at] ? [] : [units[at]])].map(
            (line, index) => (
              <Fitted
                key={index}
                bold={index === 0}
                size={12}
                width={(widths[at] ?? 0) - 3}
                tone="muted"
                style={styles.cell}
              >
                {line}
              </Fitted>
            ),
          )}
        </View>
      ))}
    </View>
  );
  return (
    <Card style={styles.card}>
      <Words role="heading" aria-level={2} bold>
        {sharedUnit ? `${title}, ${sharedUnit}` : title}
      </Words>
      {rows.slice(0, most).map((row, index) => (
        <Fragment key={index}>
          {index % ROWS_UNDER_HEADS === 0 &&
            (index === 0 || index < rows.length - 1) &&
            headLine}
          <Row
            row={row}
            id={rowKey(id, index)}
            heads={heads}
            nameWidth={nameWidth}
            widths={widths}
            isLit={lit === rowKey(id, index)}
            onLight={onLight}
          />
        </Fragment>
      ))}
    </Card>
  );
}

const useStyles = themed(theme => ({
  card: { paddingTop: 8, paddingBottom: 6 },
  marks: { flexDirection: 'row', alignItems: 'flex-start' },
  numbers: { lineHeight: 32 },
  column: { flex: 1, textAlign: 'right', lineHeight: 32 },
  heads: {
    flexDirection: 'row',
    alignItems: 'flex-end',
    justifyContent: 'flex-end',
    paddingBottom: 3,
  },
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'space-between',
    marginHorizontal: -CARD_PADDING,
    paddingHorizontal: CARD_PADDING,
    paddingVertical: 7,
    borderTopWidth: 1,
    borderColor: theme.line,
  },
  lit: { backgroundColor: theme.blueWash },
  cell: { textAlign: 'right' },
}));
