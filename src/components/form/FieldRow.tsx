import equal from 'fast-deep-equal';
import { memo, ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { FieldWords } from '../../state/forms/define/words';
import { nameOf, wordsOf } from '../../state/forms/present/names';
import { cellOf } from '../../state/forms/present/view';
import { useStrings } from '../../state/stores/data';
import { GUTTER, usePageWidth } from '../theme';
import { Words } from '../Words';
import { FormActions, PartProps } from './actions';
import { Box, FieldBox } from './FieldBox';
import { FieldLabel } from './FieldLabel';

const GAP = 5;

/** Of the page's width, by how many boxes a row has. Three go under their label. */
const SHARES = [0, 0.52, 0.355, 0.32];

const useBoxWidth = (count: number): number =>
  Math.floor((usePageWidth() - 2 * GUTTER) * (SHARES[count] ?? 0));

const Row = memo(
  ({
    words,
    boxes,
    actions,
  }: {
    readonly words: FieldWords;
    /** Null where there is only a gap. */
    readonly boxes: readonly (Box | null)[];
    readonly actions: FormActions;
  }): ReactElement => {
    const width = useBoxWidth(boxes.length);
    return (
      <View style={styles.row}>
        <FieldLabel words={words} room={boxes.length === 2 ? 74 : 118} />
        <View style={styles.boxes}>
          {boxes.map((box, index) =>
            box ? (
              <FieldBox key={index} {...box} width={width} actions={actions} />
            ) : (
              <View key={index} style={{ width }} />
            ),
          )}
        </View>
      </View>
    );
  },
  equal,
);

/** A label, and its one field or a row of them. */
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
  const { form, variant, answers } = view;
  const [name, hint, remark] = wordsOf(
    form,
    variant.fields.get(ids[0])?.wordsOf ?? ids[0],
    strings,
  );
  const boxes = ids.map(id => {
    const field = variant.fields.get(id);
    return field && (field.role === 'input' || answers?.results.has(id))
      ? {
          ...cellOf(view, field),
          id,
          testID: `${moved?.includes(id) ? 'repeat' : 'field'}-${id}`,
          name: nameOf(form, field.wordsOf ?? id, strings),
        }
      : null;
  });
  const isEstimate = answers?.results.get(ids[0])?.estimated;
  const small = isEstimate
    ? strings.form.estimated
    : ids.length === 1
      ? hint
      : remark;
  return <Row words={[name, small]} boxes={boxes} actions={actions} />;
}

export const ColumnHeads = memo(
  ({ heads }: { readonly heads: readonly string[] }): ReactElement => {
    const width = useBoxWidth(heads.length);
    return (
      <View aria-hidden style={styles.boxes}>
        {heads.map(head => (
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
  },
  equal,
);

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
