import { AppState } from 'react-native';
import { findBestLanguageTag } from 'react-native-localize';
import { create, useStore } from 'zustand';
import { DEFAULT_SETTINGS, Settings } from '../settings';
import { createDatabase, ONLY } from '../storage/database';
import { deviceStorage } from '../storage/device';
import { Work } from '../storage/work';
import { CATALOGUE, LANGUAGES } from '../strings/catalogue';
import type { Language, Strings } from '../strings/types';
import { notify } from './notices';

export const database = createDatabase(deviceStorage, trouble =>
  notify(trouble),
);

const deviceLanguage = (): Language =>
  findBestLanguageTag(LANGUAGES)?.languageTag ?? 'en';

interface App {
  readonly settings: Settings;
  readonly deviceLanguage: Language;
  /** Some change could not be written, and is being retried. */
  readonly isBehind: boolean;
}

const useApp = create<App>(() => ({
  settings: DEFAULT_SETTINGS,
  deviceLanguage: deviceLanguage(),
  isBehind: false,
}));

export const currentSettings = (): Settings => useApp.getState().settings;

// The same settings stay the same object, since solved forms are remembered by it.
database.settings.store.subscribe(({ values }) => {
  const settings = values.get(ONLY) ?? DEFAULT_SETTINGS;
  if (JSON.stringify(settings) !== JSON.stringify(currentSettings())) {
    useApp.setState({ settings });
  }
});

const STORES = [
  database.history,
  database.saved,
  database.settings,
  database.firm,
  database.memory,
  database.work,
].map(({ store }) => store);

for (const store of STORES) {
  store.subscribe(() => {
    const isBehind = STORES.some(
      other => other.getState().isFailing && other.getState().unsaved.size > 0,
    );
    if (isBehind !== useApp.getState().isBehind) {
      useApp.setState({ isBehind });
    }
  });
}

/** Android restarts the screen on a change of language, but not this code. */
function catchUp(): void {
  useApp.setState({ deviceLanguage: deviceLanguage() });
  database.load();
}

/** Loads now and on each return to the foreground, and writes on leaving it. Gives the way to stop. */
export function keepDataInSync(): () => void {
  catchUp();
  const subscription = AppState.addEventListener('change', state =>
    state === 'active' ? catchUp() : database.flush(),
  );
  return () => subscription.remove();
}

/** Calls back once, with the work that the app was left with. */
export function whenWorkIsRead(
  restore: (work: ReadonlyMap<string, Work>) => void,
): void {
  const { store } = database.work;
  if (store.getState().isOpen) {
    restore(store.getState().values);
    return;
  }
  const stop = store.subscribe(({ isOpen, values }) => {
    if (isOpen) {
      stop();
      restore(values);
    }
  });
}

/** A form waits for its stored values, unless they can't be read. */
export const useWorkIsRead = (): boolean =>
  useStore(database.work.store, ({ isOpen, isFailing }) => isOpen || isFailing);

export const useSettings = (): Settings => useApp(({ settings }) => settings);

export const useIsBehind = (): boolean => useApp(({ isBehind }) => isBehind);

const stringsIn = (app: App): Strings =>
  CATALOGUE[
    app.settings.language === 'system'
      ? app.deviceLanguage
      : app.settings.language
  ];

export const currentStrings = (): Strings => stringsIn(useApp.getState());

export const useStrings = (): Strings => useApp(stringsIn);

export const useKeyClick = (): boolean =>
  useApp(({ settings }) => settings.keyClick);
