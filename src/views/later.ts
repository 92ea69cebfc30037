/** What the keypad can start without. `deferred.tsx` loads it after the first paint. */
export { LongPress } from '../components/LongPress';
export { PanelsDialog } from '../components/PanelsDialog';
export { HelpScreen } from './HelpScreen';
export { HistoryScreen } from './HistoryScreen';
export { PanelScreen } from './PanelScreen';
export { SavedScreen } from './SavedScreen';
export { SaveDialog } from './SaveDialog';
export { SettingsScreen } from './SettingsScreen';
