import { memo, ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { Field } from '../../state/forms/define/field';
import { listViewOf, placeName } from '../../state/forms/present/listView';
import { labelOf } from '../../state/forms/present/names';
import { FormView } from '../../state/forms/present/view';
import { isFilled } from '../../state/forms/sheet';
import { useStrings } from '../../state/stores/data';
import { Fitted, grown } from '../Fitted';
import { GUTTER, SEALED, usePageWidth } from '../theme';
import { useAnnouncement } from '../useAnnouncement';

interface Props {
  readonly view: FormView;
  readonly field: Field;
  readonly index: number;
}

const Lines = memo(
  ({
    place,
    tally,
    warning,
  }: Record<'place' | 'tally' | 'warning', string>): ReactElement => {
    const width = usePageWidth() - 2 * GUTTER;
    return (
      <View style={styles.lines}>
        {warning !== '' && (
          <Fitted testID="item-warning" size={13} width={width} tone="red">
            {warning}
          </Fitted>
        )}
        <View style={{ height: Math.ceil(grown(17) * 1.25) }}>
          <View style={styles.row}>
            <Fitted testID="place" bold size={17} width={width * 0.76}>
              {place}
            </Fitted>
            <Fitted size={13} width={width * 0.22} tone="muted">
              {tally}
            </Fitted>
          </View>
        </View>
      </View>
    );
  },
);

/** Above the keypad: the place being typed, and any item that looks wrong. */
export function PlaceLine({ view, field, index }: Props): ReactElement {
  const strings = useStrings();
  const { form, editor, failure } = view;
  const { grid, marks } = listViewOf(view, field);
  const count = editor.sheet.items.filter(isFilled).length;
  const place = placeName(form, grid, index, strings);
  const isWrong = (mark: (typeof marks)[number] | undefined): boolean =>
    mark === 'odd' || mark === 'invalid';
  const wrong = isWrong(marks[index]) ? index : marks.findIndex(isWrong);
  const warning =
    wrong < 0 || failure
      ? ''
      : labelOf(form, marks[wrong] ?? '', strings).replace(
          '{place}',
          placeName(form, grid, wrong, strings),
        );
  useAnnouncement([place, warning].filter(Boolean).join('. '), null);
  const tally = grid ? strings.form.countOf(count, grid.points) : String(count);
  return <Lines place={place} tally={tally} warning={warning} />;
}

const styles = StyleSheet.create({
  lines: { paddingHorizontal: GUTTER },
  row: {
    ...SEALED,
    flexDirection: 'row',
    alignItems: 'baseline',
    justifyContent: 'space-between',
  },
});
