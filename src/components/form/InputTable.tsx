import { memo, ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { cutTo } from '../../state/format/textWidth';
import { measureAt } from '../../state/forms/cells';
import { Field, Table } from '../../state/forms/define/field';
import { Form } from '../../state/forms/define/form';
import { columnsOf } from '../../state/forms/define/layout';
import { scaleNow } from '../../state/forms/define/measure';
import { isShown } from '../../state/forms/edit/editor';
import { rowsIn } from '../../state/forms/edit/next';
import {
  labelOf,
  placeName,
  rowName,
  tagOf,
  wordsOf,
} from '../../state/forms/present/names';
import { differOnlyInDigits } from '../../state/forms/present/redraw';
import { cellOf, viewOf } from '../../state/forms/present/view';
import { cellsOf, MOST_ROWS } from '../../state/forms/sheet';
import { useSettings, useStrings } from '../../state/stores/data';
import { useEditor } from '../../state/stores/jobs';
import { Tappable, TextButton } from '../Button';
import { Fitted } from '../Fitted';
import { GUTTER, usePageWidth } from '../theme';
import { FormActions } from './actions';
import { Heading, TableCell } from './TableCell';
import { TableLines } from './TableLines';
import { useNearLines } from './useNearLines';

const NAME_SIZE = 15;
const SMALLEST_NAME = 11;

/** A row's name or number, which opens what can be done to the row. */
export const RowName = memo(
  (props: {
    readonly testID: string;
    readonly label: string;
    readonly text: string;
    readonly width: number;
    readonly table: Table;
    readonly row: number;
    readonly actions: FormActions;
    readonly caption?: string;
  }): ReactElement => {
    const text = cutTo(props.text, (props.width - 4) / SMALLEST_NAME);
    return (
      <Tappable
        testID={props.testID}
        label={props.label}
        printed={[text, props.caption].filter(Boolean).join(' ')}
        onPress={() => props.actions.openRow(props.table, props.row)}
        style={[styles.name, { width: props.width }]}
      >
        <Fitted bold size={NAME_SIZE} width={props.width - 4} tone="blue">
          {text}
        </Fitted>
        {props.caption && (
          <Fitted bold size={10} width={props.width} tone="muted">
            {props.caption}
          </Fitted>
        )}
      </Tappable>
    );
  },
);

const AddColumn = memo(
  (props: {
    readonly id: string;
    readonly name: string;
    readonly actions: FormActions;
  }): ReactElement => (
    <TextButton
      testID={`fold-${props.id}`}
      label={`+ ${props.name}`}
      onPress={() => props.actions.toggleFold(props.id)}
    />
  ),
);

interface Props {
  readonly form: Form;
  readonly table: Table;
  readonly actions: FormActions;
}

/** A table of typed columns, with a blank row at its end. It follows its cells by itself, so that the form around it need not. */
export function InputTable({ form, table, actions }: Props): ReactElement {
  const strings = useStrings();
  const settings = useSettings();
  const editor = useEditor(form, differOnlyInDigits);
  const room = usePageWidth() - 2 * GUTTER;
  const view = viewOf(form, editor, settings);
  const { variant, focus, failure } = view;
  const { sheet } = editor;
  const all = columnsOf(variant, table);
  const typed = all.filter(({ role }) => role === 'input');
  const columns = typed.filter(field => isShown(editor, field));
  const names = all.find(({ role }) => role === 'text')?.id ?? '';
  const at = focus?.field.table === table ? (focus.place.row ?? 0) : -1;
  const count = Math.min(
    MOST_ROWS,
    Math.max(rowsIn(form, sheet, table), at) + 1,
  );
  const isNear = useNearLines(count, at);
  const width = Math.floor(room / (columns.length + 0.8));
  const nameWidth = room - width * columns.length;
  const unitOf = (field: Field): string =>
    scaleNow(field.measure, settings).label;

  function cell(field: Field, row: number): ReactElement {
    const unit = scaleNow(
      measureAt(variant, sheet, field, row),
      settings,
    ).label;
    return (
      <TableCell
        key={field.id}
        id={field.id}
        row={row}
        name={placeName(form, sheet, { id: field.id, row }, strings)}
        {...cellOf(view, field, row)}
        unit={unit}
        caption={unit === unitOf(field) ? '' : unit}
        width={width}
        actions={actions}
      />
    );
  }

  const line = (row: number): ReactElement => (
    <>
      <RowName
        testID={`field-${names}-${row}`}
        label={rowName(form, sheet, table, row, strings)}
        text={tagOf(form, sheet, table, row)}
        width={nameWidth}
        table={table}
        row={row}
        actions={actions}
      />
      {columns.map(field => cell(field, row))}
    </>
  );
  const cells = columns.map(({ id }) => cellsOf(sheet, id));
  const lines = Array.from({ length: count }, (_, row) => ({
    from: [
      settings,
      strings,
      width,
      failure,
      sheet.texts,
      row === at && editor,
      ...cells.map(column => column[row]),
    ],
    reveal: row === at && focus?.field,
    draw: isNear(row) ? () => line(row) : undefined,
  }));
  return (
    <View testID={`table-${table.id}`}>
      <View style={styles.heads}>
        <Heading
          text={wordsOf(form, names, strings)[0]}
          isCurrent={false}
          width={nameWidth}
        />
        {columns.map(field => (
          <Heading
            key={field.id}
            text={`${wordsOf(form, field.id, strings)[0]}, ${unitOf(field)}`}
            isCurrent={field === focus?.field}
            width={width}
          />
        ))}
      </View>
      <TableLines lines={lines} />
      {typed
        .filter(field => !columns.includes(field))
        .map(({ id }) => (
          <AddColumn
            key={id}
            id={id}
            name={labelOf(form, id, strings)}
            actions={actions}
          />
        ))}
    </View>
  );
}

const styles = StyleSheet.create({
  heads: { flexDirection: 'row', paddingBottom: 2 },
  name: { justifyContent: 'center', paddingLeft: 2 },
});
