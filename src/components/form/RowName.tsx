import { memo, ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { cutTo } from '../../state/format/textWidth';
import { Table } from '../../state/forms/define/field';
import { Tappable } from '../Button';
import { Fitted } from '../Fitted';
import { FormActions } from './actions';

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

const styles = StyleSheet.create({
  name: { justifyContent: 'center', paddingLeft: 2 },
});
