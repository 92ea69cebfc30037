import { memo, ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { Field } from '../../state/panels/form';
import { Cell } from '../../state/panels/formView';
import { Input } from '../../state/panels/input';
import { scaleOf } from '../../state/panels/measures';
import { inputText } from '../../state/panels/present';
import { MAX_READINGS } from '../../state/panels/sheet';
import { useSettings, useStrings } from '../../state/stores/data';
import { GUTTER, usePageWidth } from '../theme';
import { Words } from '../Words';
import { FormActions } from './actions';
import { FieldBox } from './FieldBox';
import { PartProps } from './FieldRow';

const COLUMNS = 4;
const GAP = 4;
/** Readings are drawn in blocks, so that a key press redraws one however long the list is. */
const BLOCK = 3 * COLUMNS;

interface BlockProps {
  readonly field: Field;
  readonly start: number;
  /** Null is the place for a new reading. */
  readonly inputs: readonly (Input | null)[];
  readonly focused: number | undefined;
  readonly focus: Cell['focus'];
  readonly invalid: number | undefined;
  readonly actions: FormActions;
}

const sameBlock = (a: BlockProps, b: BlockProps): boolean =>
  a.field === b.field &&
  a.focused === b.focused &&
  a.focus === b.focus &&
  a.invalid === b.invalid &&
  a.actions === b.actions &&
  a.inputs.length === b.inputs.length &&
  a.inputs.every((input, index) => input === b.inputs[index]);

const ReadingBlock = memo((props: BlockProps): ReactElement => {
  const { id, measure } = props.field;
  const { panel } = useStrings();
  const settings = useSettings();
  const row = usePageWidth() - 2 * GUTTER;
  const unit = ` ${scaleOf(measure, measure.usesSi(settings)).label}`;
  return (
    <View style={styles.block}>
      {props.inputs.map((input, offset) => {
        const index = props.start + offset;
        const focus = index === props.focused ? props.focus : 'none';
        const text =
          input && inputText(input, measure, settings, focus === 'typing');
        return (
          <FieldBox
            key={index}
            id={id}
            index={index}
            name={panel.reading(index + 1)}
            text={text?.replace(unit, '') ?? ''}
            placeholder={input ? '' : panel.newReading}
            solved={false}
            focus={focus}
            invalid={index === props.invalid}
            width={Math.floor((row + GAP) / COLUMNS - GAP)}
            actions={props.actions}
          />
        );
      })}
    </View>
  );
}, sameBlock);

export function Readings({
  field,
  view,
  actions,
}: PartProps & { readonly field: Field }): ReactElement {
  const { fields } = useStrings();
  const { sheet, selected } = view.editor;
  const { label } = scaleOf(field.measure, field.measure.usesSi(view.settings));
  const at = view.focus?.place.index;
  const canAdd = sheet.readings.length < MAX_READINGS || at === MAX_READINGS;
  const places = canAdd ? [...sheet.readings, null] : sheet.readings;
  const blocks: ReactElement[] = [];
  for (let start = 0; start < places.length; start += BLOCK) {
    const here = at !== undefined && at >= start && at < start + BLOCK;
    blocks.push(
      <ReadingBlock
        key={start}
        field={field}
        start={start}
        inputs={places.slice(start, start + BLOCK)}
        focused={here ? at : undefined}
        focus={here && !selected ? 'typing' : 'selected'}
        invalid={view.failure?.place.index}
        actions={actions}
      />,
    );
  }
  return (
    <View testID={`field-${field.id}`} style={styles.list}>
      <Words bold>{`${fields.readings[0]} (${label})`}</Words>
      {blocks}
    </View>
  );
}

const styles = StyleSheet.create({
  list: { gap: GAP },
  block: { flexDirection: 'row', flexWrap: 'wrap', gap: GAP },
});
