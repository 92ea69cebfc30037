import { ReactElement } from 'react';
import { Modal } from 'react-native';
import type { OverlayProps } from './Overlay';

/** Keeps the keyboard's focus inside, and closes on Esc. */
export const Overlay = ({
  label,
  onEscape,
  children,
}: OverlayProps): ReactElement => (
  <Modal transparent aria-label={label} onRequestClose={onEscape}>
    {children}
  </Modal>
);
