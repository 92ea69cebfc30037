import { ReactElement, useMemo, useState } from 'react';
import { FormActions } from '../components/form/actions';
import { Blocks } from '../components/form/Blocks';
import { ResultDialog } from '../components/form/ResultDialog';
import { useAnnouncement } from '../components/useAnnouncement';
import { focusOn, solutionOf, toggleFold } from '../state/panels/editor';
import { Form } from '../state/panels/form';
import { formView } from '../state/panels/formView';
import { inputsOf } from '../state/panels/layout';
import { present } from '../state/panels/present';
import { outcomeInWords } from '../state/panels/summary';
import { sendToCalculator } from '../state/stores/calculator';
import { useSettings, useStrings } from '../state/stores/data';
import {
  carryToFanLaws,
  chooseOption,
  edit,
  useEditor,
} from '../state/stores/panels';
import { saveResult } from '../state/stores/saving';

interface Props {
  readonly form: Form;
  readonly onSent: () => void;
}

/** A form's blocks, and what a tap on one of its results offers. */
export function FormFields({ form, onSent }: Props): ReactElement {
  const settings = useSettings();
  const editor = useEditor(form);
  const [opened, setOpened] = useState<string | null>(null);

  const solution = solutionOf(editor);
  const shown = useMemo(
    () => solution && present(form, solution, settings),
    [form, solution, settings],
  );
  const view = formView(form, editor, settings, shown);
  useAnnouncement(outcomeInWords(form, view, useStrings()));

  const actions = useMemo(
    (): FormActions => ({
      focus: place => edit(form, current => focusOn(current, place)),
      choose: choices => chooseOption(form, choices),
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
      <Blocks blocks={form.layout} view={view} actions={actions} />
      {result && (
        <ResultDialog
          result={result}
          onClose={() => setOpened(null)}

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
