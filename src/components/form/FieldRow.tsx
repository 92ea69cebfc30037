import { memo, ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { Field } from '../../state/panels/form';
import { cellOf, FormView, looksTheSame } from '../../state/panels/formView';
import { useStrings } from '../../state/stores/data';
import { fullFieldName } from '../../state/strings/describe';
import type { Label } from '../../state/strings/types';
import { textScale } from '../platform/textScale';
import { GUTTER, usePageWidth } from '../theme';
import { Words } from '../Words';
import { FormActions } from './actions';
import { FieldBox } from './FieldBox';

const GAP = 5;
/** A label narrower than this goes above its fields. */
const LABEL_WIDTH = 74;

export interface PartProps {
  readonly view: FormView;
  readonly actions: FormActions;
}

function useBoxWidth(count: number): number {
  const row = usePageWidth() - 2 * GUTTER;
  return Math.floor(row * (count === 1 ? 0.52 : 0.355));
}

const FieldLabel = memo(
  (props: { readonly label: Label; readonly room: number }): ReactElement => {
    const [name, hint] = useStrings().fields[props.label];
    const flexBasis = props.room * textScale();
    return (
      <View style={[styles.label, { flexBasis }]}>
        <Words bold>{name}</Words>
        {hint && (
          <Words size={12} tone="muted">
            {hint}
          </Words>
        )}
      </View>
    );
  },
);

interface RowProps extends PartProps {
  readonly fields: readonly [Field, ...Field[]];
}

/** A label, its one field or its Now and New, and the working of any that is solved. */
function Row({ fields, view, actions }: RowProps): ReactElement {
  const strings = useStrings();
  const width = useBoxWidth(fields.length);
  const results = fields.flatMap(({ id }) => view.shown?.results.get(id) ?? []);
  return (
    <View style={styles.row}>
      <FieldLabel
        label={fields[0].label}
        room={fields.length === 1 ? 1.6 * LABEL_WIDTH : LABEL_WIDTH}
      />
      <View style={styles.boxes}>
        {fields.map(field => (
          <FieldBox
            key={field.id}
            {...cellOf(view, field)}
            id={field.id}
            name={fullFieldName(field, strings)}
            width={width}
            actions={actions}
          />
        ))}
      </View>
      {results.map(
        ({ field, working, estimated }) =>
          working && (
            <Working key={field.id} id={field.id}>
              {estimated ? `${strings.panel.estimated}: ${working}` : working}
            </Working>
          ),
      )}
    </View>
  );
}

export const FieldRow = memo(
  Row,
  (a, b) =>
    a.fields[0] === b.fields[0] &&
    a.actions === b.actions &&
    looksTheSame(a.fields, a.view, b.view),
);

export function Working(props: {
  readonly id: string;
  readonly children: string;
}): ReactElement {
  return (
    <Words
      testID={`working-${props.id}`}
      size={12}
      tone="muted"
      style={styles.working}
    >
      {props.children}
    </Words>
  );
}

export const ColumnHeads = memo((): ReactElement => {
  const { panel } = useStrings();
  const width = useBoxWidth(2);
  return (
    <View aria-hidden style={styles.boxes}>
      {[panel.now, panel.next].map(head => (
        <Words
          key={head}
          bold
          size={13}
          tone="muted"
          style={[styles.head, { width }]}
        >
          {head}
        </Words>
      ))}
    </View>
  );
});

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'flex-end',
    columnGap: GAP,
    rowGap: 2,
  },
  label: { flexGrow: 1, flexShrink: 1 },
  boxes: { flexDirection: 'row', justifyContent: 'flex-end', gap: GAP },
  head: { paddingRight: 9, textAlign: 'right' },
  working: { width: '100%', textAlign: 'right' },
});
