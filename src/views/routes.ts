import { NativeStackScreenProps } from '@react-navigation/native-stack';
import { TopicId } from '../state/help/topics';
import { PanelId } from '../state/panels/panels';

export type Routes = {
  Calculator: undefined;
  Panel: { panel: PanelId };
  History: undefined;
  Saved: undefined;
  Settings: undefined;
  /** With no topic, the list of them all. */
  Help: { topic?: TopicId };
};

export type ScreenProps<Name extends keyof Routes> = NativeStackScreenProps<
  Routes,
  Name
>;
