import { memo, ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Sketch } from '../../components/form/Sketch';
import { SolvedSketch } from '../../components/form/SolvedSketch';
import { GUTTER, usePageHeight, usePageWidth } from '../../components/theme';
import { Choices } from '../../state/forms/define/choice';
import { Form } from '../../state/forms/define/form';
import { foldsHolding } from '../../state/forms/edit/editor';
import { fieldSketch } from '../../state/forms/sketch/sketches';
import { useStrings } from '../../state/stores/data';
import { useFormView } from './useFormView';

/** The height of the header, the tabs, the keypad and two fields. The small sketch has what is left. */
const WITHOUT_SKETCH = 450;
const MESSAGE_HEIGHT = 80;
const PATTERN_SHARE = 0.32;

const FieldSketch = memo(
  (props: {
    readonly form: Form;
    readonly choices: Choices;
    readonly id: string;
    readonly height: number;
  }): ReactElement | null => {
    const width = usePageWidth() - 2 * GUTTER;
    const sketch = fieldSketch(
      props.form,
      props.choices,
      props.id,
      width,
      props.height,
      useStrings(),
    );
    return (
      sketch && (
        <View style={styles.sketch}>
          <Sketch sketch={sketch} />
        </View>
      )
    );
  },
);

/** Above a form: which dimension the field in hand is, or a solved pattern, which stays in view over its table. */
export function LiveSketch({ form }: { readonly form: Form }): ReactNode {
  const { view, docked } = useFormView(form);
  const id = view.focus?.field.id ?? '';
  const pageHeight = usePageHeight();
  if (view.answered && view.answers && form.pattern) {
    return (
      <View style={styles.sketch}>
        <SolvedSketch
          answers={view.answers}
          height={Math.round(PATTERN_SHARE * pageHeight)}
        />
      </View>
    );
  }
  const height = Math.min(
    96,
    pageHeight - WITHOUT_SKETCH - (docked ? MESSAGE_HEIGHT : 0),
  );
  return (
    !view.answered &&
    height >= 44 &&
    foldsHolding(form, id).length === 0 && (
      <FieldSketch
        form={form}
        choices={view.variant.choices}
        id={id}
        height={height}
      />
    )
  );
}

const styles = StyleSheet.create({
  sketch: { paddingHorizontal: GUTTER, paddingTop: 4, paddingBottom: 2 },
});
