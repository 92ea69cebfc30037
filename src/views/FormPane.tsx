import { ReactElement, useEffect } from 'react';
import { StyleSheet } from 'react-native';
import { TextButton } from '../components/Button';
import { RevealingScroll } from '../components/form/RevealingScroll';
import { Words } from '../components/Words';
import { reselect } from '../state/panels/editor';
import { Form } from '../state/panels/form';
import { useStrings } from '../state/stores/data';
import { clearForm, edit } from '../state/stores/panels';
import { FormDock } from './FormDock';
import { FormFields } from './FormFields';

interface Props {
  readonly form: Form;
  readonly onSent: () => void;
}

/** One tab of a panel: the form's fields above its docked keypad. */
export function FormPane({ form, onSent }: Props): ReactElement {
  const { forms, panel } = useStrings();
  // Coming back to a form, a digit starts a new number and never joins an old one.
  useEffect(() => () => edit(form, reselect), [form]);
  return (
    <>
      <RevealingScroll>
        <Words size={13} tone="muted">
          {forms[form.id][1]}
        </Words>
        <FormFields form={form} onSent={onSent} />
        <TextButton
          testID="clear-form"
          style={styles.clear}
          label={panel.clearForm}
          onPress={() => clearForm(form)}
        />
      </RevealingScroll>
      <FormDock form={form} />
    </>
  );
}

// On the far side from Solve.
const styles = StyleSheet.create({
  clear: { alignSelf: 'flex-start', paddingLeft: 0 },
});
