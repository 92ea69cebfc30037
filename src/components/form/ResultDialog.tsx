import { ReactElement } from 'react';
import { lengthLine } from '../../state/calculator/displayLines';
import { Result } from '../../state/panels/present';
import { useSettings, useStrings } from '../../state/stores/data';
import { fullFieldName } from '../../state/strings/describe';
import { TextButton } from '../Button';
import { Dialog } from '../Dialog';
import { Words } from '../Words';

interface Props {
  readonly result: Result;
  readonly onSend: () => void;
  /** Absent for a result that can't be typed. */
  readonly onTypeOver?: () => void;

  readonly onClose: () => void;
}

export function ResultDialog(props: Props): ReactElement {
  const { field, text, quantity } = props.result;
  const strings = useStrings();
  const { panel } = strings;
  const detail = lengthLine(quantity, useSettings(), strings, true);
  return (
    <Dialog title={fullFieldName(field, strings)} onCancel={props.onClose}>
      <Words bold size={26} tone="blue">
        {text}
      </Words>
      {detail !== '' && <Words tone="muted">{detail}</Words>}
      <TextButton
        testID="result-send"
        filled
        label={panel.send}
        onPress={props.onSend}
      />
      {props.onTypeOver && (
        <TextButton
          testID="result-type"
          label={panel.typeOver}
          onPress={props.onTypeOver}
        />
      )}
    </Dialog>
  );
}
