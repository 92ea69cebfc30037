import { ReactElement, ReactNode, useState } from 'react';
import { tidied } from '../../state/naming';
import { useStrings } from '../../state/stores/data';
import { lengthProblem } from '../../state/strings/describe';
import { TextButton } from '../Button';
import { Action } from '../ButtonRow';
import { Pill } from '../Pills';
import { TextField } from '../TextField';
import { Words } from '../Words';
import { Dialog } from './Dialog';

export interface TextQuestion<Id> {
  readonly id: Id;
  readonly label: string;
  readonly most: number;
  /** Said above the field. */
  readonly remark?: string;
  readonly placeholder?: string;
  /** Offered while the field is blank. */
  readonly suggestion?: string;
}

interface Props<Id extends string> {
  readonly title: string;
  /** The test ID of each field is this, a dash and its id. */
  readonly testID: string;
  readonly questions: readonly TextQuestion<Id>[];
  readonly texts: Readonly<Record<Id, string>>;
  /** Other things to do, which keep what was typed too. */
  readonly options?: readonly Action[];
  readonly onSave: (texts: Record<Id, string>) => void;
  readonly onClose: () => void;
}

/** Asks for a few lines of text, any of which may be left blank. */
export function TextsDialog<Id extends string>(props: Props<Id>): ReactElement {
  const strings = useStrings();
  const { common } = strings;
  const [texts, setTexts] = useState(props.texts);
  const set = (id: Id, text: string): void =>
    setTexts(all => ({ ...all, [id]: text }));
  const problemOf = ({ id, most }: TextQuestion<Id>): string | null =>
    lengthProblem(tidied(texts[id]), most, strings);

  function save(then?: () => void): void {
    if (!props.questions.some(problemOf)) {
      props.onClose();
      props.onSave(
        Object.fromEntries(
          props.questions.map(({ id }) => [id, tidied(texts[id])]),
        ) as Record<Id, string>,
      );
      then?.();
    }
  }

  const field = (question: TextQuestion<Id>): ReactNode[] => {
    const { id, label, remark, placeholder, suggestion } = question;
    return [
      remark && (
        <Words key={`${id} remark`} size={13} tone="muted">
          {remark}
        </Words>
      ),
      <TextField
        key={id}
        testID={`${props.testID}-${id}`}
        label={label}
        placeholder={placeholder}
        problem={problemOf(question)}
        value={texts[id]}
        onChangeText={text => set(id, text)}
        autoCorrect={false}
        returnKeyType="done"
        onSubmitEditing={
          props.questions.length === 1 ? () => save() : undefined
        }
      />,
      suggestion && texts[id] === '' && (
        <Pill
          key={`${id} suggestion`}
          testID={`suggest-${id}`}
          filled={false}
          label={suggestion}
          onPress={() => set(id, suggestion)}
        />
      ),
    ];
  };
  return (
    <Dialog
      typing
      isEdited={props.questions.some(({ id }) => texts[id] !== props.texts[id])}
      title={props.title}
      onCancel={props.onClose}
      action={
        <TextButton
          testID="save-confirm"
          filled
          label={common.save}
          onPress={() => save()}
        />
      }
    >
      {props.questions.flatMap(field)}
      {props.options?.map(({ onPress, ...option }) => (
        <TextButton
          key={option.testID}
          {...option}
          washed
          onPress={() => save(onPress)}
        />
      ))}
    </Dialog>
  );
}
