import { ReactElement, useCallback, useEffect, useMemo, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { TextButton } from '../components/Button';
import { FormActions } from '../components/form/actions';
import { Blocks } from '../components/form/Blocks';
import { FormPad, FormPadKey } from '../components/form/FormPad';
import { ResultDialog } from '../components/form/ResultDialog';
import { RevealingScroll } from '../components/form/RevealingScroll';
import { Warning } from '../components/form/Warning';
import { announce } from '../components/platform/screenReader';
import { Words } from '../components/Words';
import { isEntryKey, Key } from '../state/calculator/keys';
import {
  choose,
  focusOn,
  solutionOf,
  toggleFold,
} from '../state/panels/editor';
import { Form } from '../state/panels/form';
import { formView } from '../state/panels/formView';
import { inputsOf } from '../state/panels/layout';
import { present } from '../state/panels/present';
import { outcomeInWords } from '../state/panels/summary';
import { sendToCalculator } from '../state/stores/calculator';
import { useSettings, useStrings } from '../state/stores/data';
import {
  carryToFanLaws,
  clearForm,
  edit,
  pressPadKey,
  solveForm,
  useEditor,
} from '../state/stores/panels';
import { saveResult } from '../state/stores/saving';
import { failureLine } from '../state/strings/describe';
import { useKeyboard } from './useKeyboard';

const KEYBOARD_KEYS: Partial<Record<Key, FormPadKey>> = {
  '=': 'solve',
  '+': 'next',
  '-': 'neg',
  back: 'back',
  clear: 'clear',
};

function pressOn(form: Form, key: FormPadKey): void {
  if (key === 'solve') {
    solveForm(form);
  } else {
    pressPadKey(form, key === 'remove' ? 'clear' : key);
  }
}

interface Props {
  readonly form: Form;
  readonly onSent: () => void;
}

/** One tab of a panel: the form's blocks above its docked keypad. */
export function FormPane({ form, onSent }: Props): ReactElement {
  const strings = useStrings();
  const settings = useSettings();
  const editor = useEditor(form);
  const [opened, setOpened] = useState<string | null>(null);

  const solution = solutionOf(editor);
  const shown = useMemo(
    () => solution && present(form, solution, settings),
    [form, solution, settings],
  );
  const view = formView(form, editor, settings, shown);
  const { focus, failure } = view;

  const news = outcomeInWords(form, view, strings);
  useEffect(() => {
    if (news) {
      announce(news);
    }
  }, [news]);

  // Coming back to a form, a digit starts a new number and never joins an old one.
  useEffect(
    () => () => edit(form, left => ({ ...left, selected: true })),
    [form],
  );

  const onKey = useCallback((key: FormPadKey) => pressOn(form, key), [form]);
  useKeyboard(
    useCallback(
      key => {
        const padKey = isEntryKey(key) ? key : KEYBOARD_KEYS[key];
        if (padKey) {
          onKey(padKey);
        }
      },
      [onKey],
    ),
  );

  const actions = useMemo(
    (): FormActions => ({
      focus: place => edit(form, current => focusOn(current, place)),
      choose: choices => edit(form, current => choose(form, current, choices)),
      toggleFold: id => edit(form, current => toggleFold(form, current, id)),
      carry: carryToFanLaws,
      openResult: setOpened,
      saveResult: id => {
        const held = shown?.results.get(id);
        if (held) {
          saveResult(held.quantity, held.text);
        }
      },
    }),
    [form, shown],
  );

  const result = opened === null ? undefined : shown?.results.get(opened);
  const closing = (action: () => void) => (): void => {
    setOpened(null);
    action();
  };

  return (
    <>
      <RevealingScroll>
        <Words size={13} tone="muted">
          {strings.forms[form.id][1]}
        </Words>
        <Blocks blocks={form.layout} view={view} actions={actions} />
        <TextButton
          testID="clear-form"
          label={strings.panel.clearForm}
          onPress={() => clearForm(form)}
        />
      </RevealingScroll>
      {failure && (
        <View style={styles.failure}>
          <Warning
            testID="error"
            headline={strings.headlines[failure.fault.headline]}
            advice={failureLine(form, failure, strings)}
          />
        </View>
      )}
      {focus && (
        <FormPad
          kind={focus.field.measure.kind}
          removes={focus.place.index !== undefined}
          onKey={onKey}
        />
      )}
      {result && (
        <ResultDialog
          result={result}
          onClose={() => setOpened(null)}
          onSave={closing(() => actions.saveResult(result.field.id))}
          onSend={closing(() => {
            sendToCalculator(result.quantity);
            onSent();
          })}
          onTypeOver={
            inputsOf(form.layout).includes(result.field)
              ? closing(() => actions.focus({ id: result.field.id }))
              : undefined
          }
        />
      )}
    </>
  );
}

const styles = StyleSheet.create({ failure: { padding: 4 } });
