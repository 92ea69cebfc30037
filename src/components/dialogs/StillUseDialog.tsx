import { ReactElement, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { Line } from '../../state/forms/present/names';
import { useStrings } from '../../state/stores/data';
import { Tappable } from '../Button';
import { Icon } from '../Icon';
import { Words } from '../Words';
import { OptionsDialog } from './OptionsDialog';

interface Props {
  /** By field. */
  readonly values: readonly (readonly [id: string, line: Line])[];
  readonly onAnswer: (leftOut: readonly string[]) => void;
  readonly onClose: () => void;
}

/** Values from the last problem: use them, or leave out some or all. */
export function StillUseDialog({
  values,
  onAnswer,
  onClose,
}: Props): ReactElement {
  const { form } = useStrings();
  const [leftOut, setLeftOut] = useState<readonly string[]>([]);
  const toggle = (id: string): void =>
    setLeftOut(
      leftOut.includes(id)
        ? leftOut.filter(other => other !== id)
        : [...leftOut, id],
    );
  return (
    <OptionsDialog
      title={form.stillUse}
      onClose={onClose}
      options={[
        {
          testID: 'use-kept',
          label: leftOut.length > 0 ? form.useTicked : form.useKept,
          onPress: () => onAnswer(leftOut),
        },
        {
          testID: 'drop-kept',
          label: form.dropKept,
          onPress: () => onAnswer(values.map(([id]) => id)),
        },
      ]}
    >
      <Words tone="muted">{form.fromLastProblem}</Words>
      <View>
        {values.map(([id, line]) => {
          const isUsed = !leftOut.includes(id);
          return (
            <Tappable
              key={id}
              testID={`kept-${id}`}
              role="checkbox"
              aria-checked={isUsed}
              label={line.join(' ')}
              onPress={() => toggle(id)}
              style={styles.value}
            >
              <Icon
                name={isUsed ? 'checkbox-marked' : 'checkbox-blank-outline'}
                tone={isUsed ? 'blue' : 'muted'}
              />
              <Words
                bold={isUsed}
                tone={isUsed ? 'ink' : 'muted'}
                style={styles.words}
              >
                {line.join(' ')}
              </Words>
            </Tappable>
          );
        })}
      </View>
    </OptionsDialog>
  );
}

const styles = StyleSheet.create({
  value: { flexDirection: 'row', alignItems: 'center', gap: 10 },
  words: { flex: 1 },
});
