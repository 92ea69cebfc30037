import { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

export interface OverlayProps {
  readonly label: string;
  readonly onEscape: () => void;
  readonly children: ReactNode;
}

/** On a phone, the dialog's own screen already keeps focus and takes the Back button. */
export const Overlay = ({ onEscape, children }: OverlayProps): ReactElement => (
  <View
    aria-modal
    onAccessibilityEscape={onEscape}
    style={StyleSheet.absoluteFill}
  >
    {children}
  </View>
);
