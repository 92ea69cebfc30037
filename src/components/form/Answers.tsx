import { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { Block, Field, isCaveat } from '../../state/panels/form';
import { Result } from '../../state/panels/present';
import { useStrings } from '../../state/stores/data';
import { fieldName } from '../../state/strings/describe';
import { TextButton } from '../Button';
import { Words } from '../Words';
import { FieldRow, PartProps, Working } from './FieldRow';
import { useReveal } from './RevealingScroll';
import { Warning } from './Warning';

interface Props extends PartProps {
  readonly fields: readonly Field[];
}

/** A row for each of these fields that has a result. */
export function Outputs({ fields, ...part }: Props): ReactElement {
  return (
    <>
      {fields.map(
        field =>
          part.view.shown?.results.has(field.id) && (
            <FieldRow key={field.id} fields={[field]} {...part} />
          ),
      )}
    </>
  );
}

export function Answers({
  fields,
  recap = [],
  carries,
  ...part
}: PartProps & Extract<Block, { type: 'answers' }>): ReactElement | null {
  const strings = useStrings();
  const { shown, solution, focus } = part.view;
  const view = useReveal(!focus && solution, 'fromTop');
  if (!shown || !solution) {
    return null;
  }
  return (
    <>
      <View ref={view} collapsable={false} style={styles.answers}>
        {solution.notes.map(note => {
          const [headline, advice] = strings.notes[note](shown.textOf);
          return (
            <Warning
              key={note}
              testID={`note-${note}`}
              headline={headline}
              advice={advice}
              tone={isCaveat(note) ? 'amber' : 'red'}
            />
          );
        })}
        {recap
          .flatMap(id => shown.results.get(id) ?? [])
          .map(result => (
            <Recap key={result.field.id} result={result} />
          ))}
        <Outputs fields={fields} {...part} />
        {carries && shown.results.has('cfm') && (
          <TextButton
            testID="carry"
            filled
            label={strings.panel.carry}
            onPress={part.actions.carry}
          />
        )}
      </View>
      {shown.steps.map(({ field, working }) => (
        <Working key={field.id} id={field.id}>
          {`${fieldName(field, strings)}: ${working}`}
        </Working>
      ))}
    </>
  );
}

/** An answer whose own field is further down, in a fold. */
function Recap({ result }: { readonly result: Result }): ReactElement {
  return (
    <View testID={`recap-${result.field.id}`} style={styles.recap}>
      <Words bold style={styles.name}>
        {fieldName(result.field, useStrings())}
      </Words>
      <Words bold size={19} tone="blue">
        {result.text}
      </Words>
    </View>
  );
}

const styles = StyleSheet.create({
  answers: { gap: 4 },
  recap: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 8,
    paddingVertical: 4,
    paddingRight: 9,
  },
  name: { flex: 1 },
});
