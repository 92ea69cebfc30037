import { ReactElement, useState } from 'react';
import { View } from 'react-native';
import { isVisible, MAX_NAME, MAX_NOTE, tidied } from '../../state/naming';
import { Naming } from '../../state/storage/rows';
import { useStrings } from '../../state/stores/data';
import { Summary } from '../../state/stores/summaries';
import { lengthProblem } from '../../state/strings/describe';
import { TextButton } from '../Button';
import { TextField } from '../TextField';
import { Words } from '../Words';
import { Dialog } from './Dialog';

interface Props {
  readonly title: string;
  /** What is being named. */
  readonly subject: Summary;
  readonly advice?: string | false;
  readonly naming?: Naming | null;
  /** While it keeps its name, it takes the place of the item that it came from, unless saved as new. */
  readonly mayUpdate?: boolean;
  readonly onSave: (naming: Naming, how: 'save' | 'update' | 'copy') => void;
  readonly onClose: () => void;
}

export function NameDialog(props: Props): ReactElement {
  const strings = useStrings();
  const { saved, common } = strings;
  const { answer, warning } = props.subject;
  const given = props.naming ?? { name: '', note: '' };
  const [name, setName] = useState(given.name);
  const [note, setNote] = useState(given.note);
  const [tried, setTried] = useState(false);
  const naming = { name: tidied(name), note: note.trim() };
  const updates =
    Boolean(props.mayUpdate) && naming.name === props.naming?.name;

  const nameProblem = isVisible(naming.name)
    ? lengthProblem(naming.name, MAX_NAME, strings)
    : saved.nameMissing;
  const noteProblem = lengthProblem(naming.note, MAX_NOTE, strings);

  function save(
    how: 'save' | 'update' | 'copy' = updates ? 'update' : 'save',
  ): void {
    setTried(true);
    if (!nameProblem && !noteProblem) {
      props.onClose();
      props.onSave(naming, how);
    }
  }

  return (
    <Dialog
      typing
      isEdited={name !== given.name || note !== given.note}
      title={props.title}
      onCancel={props.onClose}
      action={
        <TextButton
          testID="save-confirm"
          filled
          label={updates ? saved.update : common.save}
          onPress={() => save()}
        />
      }
    >
      <View testID="save-subject">
        <Words tone="muted">{answer}</Words>
        {warning && (
          <Words bold size={13} tone={warning.tone}>
            {warning.text}
          </Words>
        )}
      </View>
      <TextField
        testID="save-name"
        label={saved.name}
        problem={tried || naming.name ? nameProblem : null}
        value={name}
        onChangeText={setName}
        autoFocus={!props.mayUpdate}
        returnKeyType="done"
        onSubmitEditing={() => save()}
      />
      <TextField
        testID="save-note"
        label={saved.note}
        problem={noteProblem}
        value={note}
        onChangeText={setNote}
        multiline
        numberOfLines={2}
      />
      {updates && (
        <TextButton
          testID="save-new"
          washed
          label={saved.saveAsNew}
          onPress={() => save('copy')}
        />
      )}
      {props.advice && (
        <Words testID="keep-advice" size={13} tone="muted">
          {props.advice}
        </Words>
      )}
    </Dialog>
  );
}
