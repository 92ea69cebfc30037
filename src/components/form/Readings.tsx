import { memo, ReactElement, useCallback, useRef, useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { Editor } from '../../state/panels/editor';
import { Field } from '../../state/panels/form';
import { readingCell } from '../../state/panels/formView';
import { unitLabel } from '../../state/panels/measures';
import { MAX_READINGS } from '../../state/panels/sheet';
import { useStrings } from '../../state/stores/data';
import { PillChoice } from '../Pills';
import { GUTTER, usePageWidth } from '../theme';
import { Words } from '../Words';
import { FieldBox } from './FieldBox';
import { PartProps } from './FieldRow';

const COLUMNS = 5;
const GAP = 4;
/** One page shows at a time, so that the 200th reading costs what the first does. */
const PAGE = 6 * COLUMNS;

const upTo = (length: number): number[] =>
  Array.from({ length }, (_, index) => index);

interface PagerProps {
  readonly page: number;
  readonly pages: number;
  readonly onTurn: (page: number) => void;
}

const Pager = memo(({ page, pages, onTurn }: PagerProps): ReactElement => (
  <PillChoice
    testID="readings-page"
    label={useStrings().fields.readings[0]}
    options={upTo(pages)}
    chosen={page}
    nameOf={n => `${n * PAGE + 1}–${Math.min((n + 1) * PAGE, MAX_READINGS)}`}
    onChoose={onTurn}
  />
));

export function Readings({
  field,
  view,
  actions,
}: PartProps & { readonly field: Field }): ReactElement {
  const { fields, panel } = useStrings();
  const { editor, settings, focus } = view;
  const label = unitLabel(field.measure, settings);
  const width = Math.floor((usePageWidth() - 2 * GUTTER + GAP) / COLUMNS - GAP);
  // The last place is for a new reading.
  const places = Math.min(editor.sheet.readings.length + 1, MAX_READINGS);
  // A turn of the page lasts until the next edit, which shows the reading being typed.
  const [turn, setTurn] = useState<{ page: number; editor: Editor } | null>(
    null,
  );
  const latest = useRef(editor);
  latest.current = editor;
  const onTurn = useCallback(
    (to: number) => setTurn({ page: to, editor: latest.current }),
    [],
  );
  const at = Math.min(focus?.place.index ?? places, places - 1);
  const page = turn?.editor === editor ? turn.page : Math.floor(at / PAGE);
  const pages = Math.ceil(places / PAGE);
  const indexes = upTo(places).slice(page * PAGE, (page + 1) * PAGE);
  return (
    <View testID={`field-${field.id}`} style={styles.list}>
      <Words bold>{`${fields.readings[0]} (${label})`}</Words>
      {pages > 1 && <Pager page={page} pages={pages} onTurn={onTurn} />}
      <View style={styles.grid}>
        {indexes.map(index => (
          <FieldBox
            key={index}
            {...readingCell(view, field, index)}
            id={field.id}
            index={index}
            name={panel.reading(index + 1)}
            placeholder={index in editor.sheet.readings ? '' : panel.newReading}
            width={width}
            actions={actions}
          />
        ))}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  list: { gap: GAP },
  grid: { flexDirection: 'row', flexWrap: 'wrap', gap: GAP },
});
