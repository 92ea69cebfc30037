import { ReactElement, ReactNode } from 'react';
import { TextButton } from '../Button';
import { Action } from '../ButtonRow';
import { Dialog } from './Dialog';

interface Props {
  readonly title: string;
  readonly children?: ReactNode;
  readonly options: readonly (Action | false)[];
  readonly onClose: () => void;
}

/** A question, with a button for each answer. */
export function OptionsDialog({
  title,
  children,
  options,
  onClose,
}: Props): ReactElement {
  return (
    <Dialog title={title} onCancel={onClose}>
      {children}
      {options.map(
        option =>
          option && (
            <TextButton
              key={option.testID}
              {...option}
              washed
              onPress={() => {
                onClose();
                option.onPress();
              }}
            />
          ),
      )}
    </Dialog>
  );
}
