/** What the keypad can start without. `deferred.tsx` loads it after the first paint. */
export { PanelsDialog } from '../components/dialogs/PanelsDialog';
export { LongPress } from '../components/keypad/LongPress';
export { HelpScreen } from './HelpScreen';
export { HistoryScreen } from './HistoryScreen';
export { PanelScreen } from './panel/PanelScreen';
export { SavedScreen } from './SavedScreen';
export { saveDisplay } from './saving/askToSave';
export { SettingsScreen } from './settings/SettingsScreen';
export { TapeScreen } from './TapeScreen';
