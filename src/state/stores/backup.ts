/** Back up and Restore. */
import { Progress } from '../progress';
import { DEFAULT_SETTINGS, SETTING_NAMES } from '../settings';
import {
  backupLines,
  BackupRefusal,
  MAX_BACKUP_BYTES,
  missingFrom,
  readBackup,
} from '../storage/backup';
import { MAX_SAVED } from '../storage/database';
import { SavedRecord } from '../storage/rows';
import { currentSettings, database } from './data';
import { currentFirm } from './firm';

/** Rejects unless all of Saved could be read, since half a backup would pass for a whole one. */
async function allSaved(): Promise<ReadonlyMap<string, SavedRecord>> {
  await database.saved.sync('open');
  const { values, isOpen } = database.saved.store.getState();
  if (!isOpen) {
    throw new Error('Saved could not be read');
  }
  return values;
}

export const makeBackup = async (progress: Progress): Promise<string[]> =>
  backupLines(
    {
      settings: currentSettings(),
      firm: currentFirm(),
      items: await allSaved(),
    },
    progress,
  );

export interface Restored {
  readonly added: number;
  /** Of those added, how many stand beside an item that differs. */
  readonly differing: number;
  readonly already: number;
  readonly settings: number;
}

/** Adds what is missing, and removes nothing. A setting is missing while it is at its default. Resolves once all is written. */
export async function restore(file: {
  size: number;
  text: () => Promise<string>;
}): Promise<Restored | BackupRefusal> {
  const backup =
    file.size > MAX_BACKUP_BYTES ? 'tooLarge' : readBackup(await file.text());
  if (typeof backup === 'string') {
    return backup;
  }
  const { added, differing } = missingFrom(await allSaved(), backup.items);
  if (database.saved.ids().length + added.size > MAX_SAVED) {
    return 'tooMany';
  }
  const names = SETTING_NAMES.filter(
    name =>
      currentSettings()[name] === DEFAULT_SETTINGS[name] &&
      backup.settings[name] !== DEFAULT_SETTINGS[name],
  );
  if (names.length > 0) {
    database.setSettings(
      Object.fromEntries(names.map(name => [name, backup.settings[name]])),
    );
  }
  if (backup.firm && !currentFirm()) {
    database.setFirm(backup.firm);
  }
  await database.putSaved(added);
  return {
    added: added.size,
    differing,
    already: backup.items.size - added.size,
    settings: names.length,
  };
}
