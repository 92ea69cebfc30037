import { createNavigationContainerRef } from '@react-navigation/native';
import { NativeStackScreenProps } from '@react-navigation/native-stack';
import { PanelId } from '../state/strings/catalogue';

export type Routes = {
  Calculator: undefined;
  Tape: undefined;
  Panel: { panel: PanelId };
  History: undefined;
  Saved: undefined;
  Settings: undefined;
  /** With no topic, the list of them all. `panel` is the one that it was opened from, or asked about. */
  Help: { topic?: string; panel?: PanelId };
  Dialog: undefined;
};

export type ScreenProps<Name extends keyof Routes> = NativeStackScreenProps<
  Routes,
  Name
>;

export const stack = createNavigationContainerRef<Routes>();
