import { memo, ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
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
import { TextButton } from '../Button';
import { GUTTER, usePageWidth } from '../theme';
import { FormActions } from './actions';
import { RowName } from './RowName';
import { Heading, TableCell } from './TableCell';
import { TableLines } from './TableLines';
import { useNearLines } from './useNearLines';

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
    const shown = cellOf(view, field, row);
    return (
      <TableCell
        key={field.id}
        id={field.id}
        row={row}
        name={placeName(form, sheet, { id: field.id, row }, strings)}
        {...shown}
        caption={shown.unit === unitOf(field) ? '' : shown.unit}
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
});
