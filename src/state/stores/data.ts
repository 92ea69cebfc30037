import { createAsyncStorage } from '@react-native-async-storage/async-storage';
import { AppState } from 'react-native';
import { findBestLanguageTag } from 'react-native-localize';
import { useStore } from 'zustand';
import { Settings } from '../settings';
import { createDatabase } from '../storage/database';
import { CATALOGUE, Language, LANGUAGES } from '../strings/catalogue';
import type { Strings } from '../strings/types';
import { warn } from './notices';

export const database = createDatabase(createAsyncStorage('trade-math'), warn);

/** Loads now and on each return to the foreground, and writes on leaving it. Gives the way to stop. */
export function keepDataInSync(): () => void {
  database.load();
  const subscription = AppState.addEventListener('change', state =>
    state === 'active' ? database.load() : database.flush(),
  );
  return () => subscription.remove();
}

export const currentSettings = (): Settings => database.settings.getState();
export const useSettings = (): Settings => useStore(database.settings);

const deviceLanguage = findBestLanguageTag(LANGUAGES)?.languageTag ?? 'en';

export const useLanguage = (): Language =>
  useStore(database.settings, ({ language }) =>
    language === 'system' ? deviceLanguage : language,
  );

export const useStrings = (): Strings => CATALOGUE[useLanguage()];

export const useKeyClick = (): boolean =>
  useStore(database.settings, settings => settings.keyClick);
