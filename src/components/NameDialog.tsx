import { ReactElement, useState } from 'react';
import { TextInput, TextInputProps, View } from 'react-native';
import { Naming } from '../state/storage/database';
import { lengthOf, MAX_NAME, MAX_NOTE } from '../state/storage/schemas';
import { useStrings } from '../state/stores/data';
import { TextButton } from './Button';
import { Dialog } from './Dialog';
import { scalable } from './platform/textScale';
import { FONTS, RADIUS, themed, TOUCH } from './theme';
import { Words } from './Words';

interface Props {
  readonly title: string;
  /** What is being named. */
  readonly subject: string;
  readonly naming?: Naming;
  readonly onSave: (naming: Naming) => void;
  readonly onClose: () => void;
}

export function NameDialog(props: Props): ReactElement {
  const { saved, common } = useStrings();
  const [name, setName] = useState(props.naming?.name ?? '');
  const [note, setNote] = useState(props.naming?.note ?? '');
  const [tried, setTried] = useState(false);
  const naming = { name: name.trim(), note: note.trim() };

  const overLimit = (text: string, limit: number): string | null =>
    lengthOf(text) > limit ? saved.tooLong(limit, lengthOf(text)) : null;
  const nameProblem = naming.name
    ? overLimit(naming.name, MAX_NAME)
    : saved.nameMissing;
  const noteProblem = overLimit(naming.note, MAX_NOTE);

  function save(): void {
    setTried(true);
    if (!nameProblem && !noteProblem) {
      props.onSave(naming);
      props.onClose();
    }
  }

  return (
    <Dialog
      typing
      title={props.title}
      onCancel={props.onClose}
      action={
        <TextButton
          testID="save-confirm"
          filled
          label={common.save}
          onPress={save}
        />
      }
    >
      <Words tone="muted">{props.subject}</Words>
      <TextField
        testID="save-name"
        label={saved.name}
        problem={tried || naming.name ? nameProblem : null}
        value={name}
        onChangeText={setName}
        autoFocus
        returnKeyType="done"
        onSubmitEditing={save}
      />
      <TextField
        testID="save-note"
        label={saved.note}
        problem={noteProblem}
        value={note}
        onChangeText={setNote}
        multiline
        numberOfLines={3}
      />
    </Dialog>
  );
}

interface FieldProps extends TextInputProps {
  readonly label: string;
  readonly problem: string | null;
}

function TextField({ label, problem, ...rest }: FieldProps): ReactElement {
  const styles = useStyles();
  return (
    <View style={styles.field}>
      <Words size={13} bold>
        {label}
      </Words>
      <TextInput
        {...rest}
        aria-label={label}
        style={[styles.input, problem !== null && styles.invalid]}
      />
      {problem && (
        <Words role="alert" size={13} tone="red">
          {problem}
        </Words>
      )}
    </View>
  );
}

const useStyles = themed(theme => ({
  field: { gap: 4 },
  input: {
    minHeight: TOUCH,
    padding: 10,
    textAlignVertical: 'top',
    borderWidth: 1,
    borderRadius: RADIUS,
    borderColor: theme.outline,
    color: theme.ink,
    fontFamily: FONTS.regular,
    fontSize: scalable(16),
  },
  invalid: { borderColor: theme.red },
}));
