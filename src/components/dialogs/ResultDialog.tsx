import { ReactElement } from 'react';
import { lengthLine } from '../../state/calculator/displayLines';
import { Result } from '../../state/forms/present/answers';
import { useSettings, useStrings } from '../../state/stores/data';
import { Words } from '../Words';
import { OptionsDialog } from './OptionsDialog';

interface Props {
  readonly name: string;
  readonly result: Result;
  readonly onSend: () => void;
  /** Absent for a result that can't be typed. */
  readonly onTypeOver?: () => void;
  readonly onClose: () => void;
}

export function ResultDialog({
  name,
  result,
  onSend,
  onTypeOver,
  onClose,
}: Props): ReactElement {
  const strings = useStrings();
  const detail = lengthLine(result.quantity, useSettings(), strings, true);
  return (
    <OptionsDialog
      title={name}
      onClose={onClose}
      options={[
        {
          testID: 'result-send',
          filled: true,
          label: strings.form.send,
          onPress: onSend,
        },
        onTypeOver !== undefined && {
          testID: 'result-type',
          label: strings.form.typeOver,
          onPress: onTypeOver,
        },
      ]}
    >
      <Words bold size={26} tone="blue">
        {result.text}
      </Words>
      {detail !== '' && <Words tone="muted">{detail}</Words>}
    </OptionsDialog>
  );
}
