import { ReactElement, useCallback } from 'react';
import { StyleSheet, View } from 'react-native';
import {
  FormPad,
  FormPadKey,
  SecondTapGuard,
} from '../components/form/FormPad';
import { Warning } from '../components/form/Warning';
import { isEntryKey, Key } from '../state/calculator/keys';
import { failureOf, focusOf } from '../state/panels/editor';
import { Form } from '../state/panels/form';
import { useStrings } from '../state/stores/data';
import { pressPadKey, solveForm, useEditor } from '../state/stores/panels';
import { failureLine } from '../state/strings/describe';
import { useKeyboard } from './useKeyboard';

const FROM_KEYBOARD: Partial<Record<Key, FormPadKey>> = {
  '=': 'solve',
  '+': 'next',
  '-': 'neg',
  div: '/',
  back: 'back',
  clear: 'clear',
};

/** The keypad, and above it any error, where scrolling can't hide it. */
export function FormDock({ form }: { readonly form: Form }): ReactElement {
  const strings = useStrings();
  const editor = useEditor(form);
  const focus = focusOf(form, editor);
  const failure = failureOf(editor);

  const onKey = useCallback(
    (key: FormPadKey) =>
      key === 'solve'
        ? solveForm(form)
        : pressPadKey(form, key === 'remove' ? 'clear' : key),
    [form],
  );
  useKeyboard(
    useCallback(
      key => {
        const padKey = isEntryKey(key) ? key : FROM_KEYBOARD[key];
        if (padKey) {
          onKey(padKey);
        }
      },
      [onKey],
    ),
    '+',
  );

  return (
    <>
      {failure && (
        <View style={styles.failure}>
          <Warning
            testID="error"
            docked
            headline={strings.headlines[failure.fault.headline]}
            advice={failureLine(form, failure, strings)}
          />
        </View>
      )}
      {focus ? (
        <FormPad
          kind={focus.field.measure.kind}
          removes={focus.place.index !== undefined}
          onKey={onKey}
        />
      ) : (
        <SecondTapGuard />
      )}
    </>
  );
}

const styles = StyleSheet.create({ failure: { padding: 4 } });
