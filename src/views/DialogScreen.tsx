/** A dialog is a screen of the stack, so that every kind of Back closes it and nothing else. */
import { ReactElement, useEffect, useRef } from 'react';
import { create } from 'zustand';
import { BackContext } from '../components/dialogs/BackContext';
import { ScreenProps, stack } from './routes';

const useDialog = create<{ element: ReactElement | null }>(() => ({
  element: null,
}));

export function showDialog(element: ReactElement): void {
  if (stack.getCurrentRoute()?.name !== 'Dialog') {
    useDialog.setState({ element });
    stack.navigate('Dialog');
  }
}

export const isDialogOpen = (element: ReactElement): boolean =>
  useDialog.getState().element === element;

export function closeDialog(): void {
  if (stack.getCurrentRoute()?.name === 'Dialog') {
    useDialog.setState({ element: null });
    stack.goBack();
  }
}

export function DialogScreen({
  navigation,
}: ScreenProps<'Dialog'>): ReactElement {
  const { element } = useDialog();
  const onBack = useRef<() => void>(null);
  useEffect(
    () =>
      navigation.addListener('beforeRemove', event => {
        if (useDialog.getState().element && onBack.current) {
          event.preventDefault();
          onBack.current();
        } else {
          useDialog.setState({ element: null });
        }
      }),
    [navigation],
  );
  // A browser's Forward comes back to a dialog that is over.
  useEffect(() => {
    if (element === null) {
      closeDialog();
    }
  }, [element]);
  return <BackContext value={onBack}>{element}</BackContext>;
}
