import { memo, ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { nameOf, wordsOf } from '../../state/forms/present/names';
import { cellOf } from '../../state/forms/present/view';
import { useStrings } from '../../state/stores/data';
import { GUTTER, usePageWidth } from '../theme';
import { Words } from '../Words';
import { PartProps } from './actions';
import { FieldBox } from './FieldBox';
import { FieldLabel } from './FieldLabel';

const GAP = 5;

const useBoxWidth = (count: number): number =>
  Math.floor((usePageWidth() - 2 * GUTTER) * (count === 1 ? 0.52 : 0.355));

/** A label, and its one field or its Now and New. */
export function FieldRow({
  ids,
  moved,
  view,
  actions,
}: PartProps & {
  readonly ids: readonly [string, ...string[]];
  readonly moved?: readonly string[];
}): ReactElement {
  const strings = useStrings();
  const width = useBoxWidth(ids.length);
  const { form, variant, answers } = view;
  const words = wordsOf(form, ids[0], strings);
  return (
    <View style={styles.row}>
      <FieldLabel
        words={
          answers?.results.get(ids[0])?.estimated
            ? [words[0], strings.form.estimated]
            : words
        }
        room={ids.length === 1 ? 118 : 74}
      />
      <View style={styles.boxes}>
        {ids.map(id => {
          const field = variant.fields.get(id);
          return field &&
            (field.role === 'input' || answers?.results.has(id)) ? (
            <FieldBox
              key={id}
              {...cellOf(view, field)}
              id={id}
              testID={`${moved?.includes(id) ? 'repeat' : 'field'}-${id}`}

              name={nameOf(form, id, strings)}
              width={width}
              actions={actions}
            />
          ) : (
            <View key={id} style={{ width }} />
          );
        })}
      </View>
    </View>
  );
}

export const ColumnHeads = memo((): ReactElement => {
  const { form } = useStrings();
  const width = useBoxWidth(2);
  return (
    <View aria-hidden style={styles.boxes}>
      {[form.now, form.next].map(head => (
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
  boxes: { flexDirection: 'row', justifyContent: 'flex-end', gap: GAP },
  head: { paddingRight: 9, textAlign: 'right' },
});
