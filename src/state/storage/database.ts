/** The four stored keys, and every change that the app makes to them. */
import debounce from 'lodash.debounce';
import { StoreApi } from 'zustand/vanilla';
import { Settings } from '../settings';
import {
  HISTORY_FORMAT,
  MEMORY_FORMAT,
  SAVED_FORMAT,
  SETTINGS_FORMAT,
} from './formats';
import { KeyValueStorage } from './keyValueStorage';
import { Change, createPersisted, Persisted, Trouble } from './persisted';
import { HistoryEntry, SavedContent, SavedItem } from './schemas';
import { StoredQuantity } from './storedQuantity';

const MAX_HISTORY = 200;
const MAX_SAVED = 1000;
const QUICK_WRITE_MS = 100;
const FIRST_RETRY_MS = 500;

export type Naming = Pick<SavedItem, 'name' | 'note'>;

export interface Database {
  readonly history: StoreApi<readonly HistoryEntry[]>;
  readonly saved: StoreApi<readonly SavedItem[]>;
  readonly settings: StoreApi<Settings>;
  readonly memory: StoreApi<StoredQuantity | null>;
  /** Reads every key, and goes on retrying any that rejects. */
  load(): Promise<void>;
  flush(): Promise<void>;
  addHistory(entry: Omit<HistoryEntry, 'id' | 'createdAt'>): void;
  restoreHistory(entry: HistoryEntry): void;
  /** Takes rows by name, so that Clear All spares rows that the user has not seen. */
  deleteHistory(entries: readonly HistoryEntry[]): void;
  isSavedFull(): boolean;
  /** False when Saved is full. */
  addSaved(content: SavedContent, naming: Naming): boolean;
  editSaved(id: string, naming: Naming): void;
  deleteSaved(id: string): void;
  setSettings(changed: Partial<Settings>): void;
  setMemory(value: StoredQuantity): void;
}

const now = (): string => new Date().toISOString();
const newId = (): string =>
  Date.now().toString(36) + Math.random().toString(36).slice(2, 10);

const except = <Row extends { id: string }>(
  rows: readonly Row[],
  id: string,
): Row[] => rows.filter(row => row.id !== id);

export function createDatabase(
  storage: KeyValueStorage,
  report: (trouble: Trouble) => void,
): Database {
  const history = createPersisted(storage, 'history', HISTORY_FORMAT, report);
  const saved = createPersisted(storage, 'saved', SAVED_FORMAT, report);
  const settings = createPersisted(
    storage,
    'settings',
    SETTINGS_FORMAT,
    report,
  );
  const memory = createPersisted(storage, 'memory', MEMORY_FORMAT, report);
  const all = [settings, memory, history, saved];
  type Part = (typeof all)[number];

  const dirty = (): Part[] => all.filter(part => part.isDirty());
  // Any change retries every write that failed.
  const writeNow = (): void => dirty().forEach(part => part.sync());
  // A lone change is written at once, and a burst of them once more at its end.
  const debounced = (): (() => void) =>
    debounce(writeNow, QUICK_WRITE_MS, {
      leading: true,
      maxWait: 5 * QUICK_WRITE_MS,
    });

  const changer =
    <Value>(part: Persisted<Value>, write: () => void) =>
    (change: Change<Value>): void => {
      part.change(change);
      write();
    };
  const changeHistory = changer(history, debounced());
  const changeMemory = changer(memory, debounced());
  const changeSettings = changer(settings, writeNow);
  const changeSaved = changer(saved, writeNow);

  const isSavedFull = (): boolean => saved.store.getState().length >= MAX_SAVED;

  async function load(parts: Part[], retryMs: number): Promise<void> {
    await Promise.all(parts.map(part => part.sync()));
    const unread = parts.filter(part => !part.hasBeenRead());
    if (unread.length > 0) {
      setTimeout(() => load(unread, retryMs * 2), retryMs);
    }
  }

  return {
    history: history.store,
    saved: saved.store,
    settings: settings.store,
    memory: memory.store,
    load: () => load(all, FIRST_RETRY_MS),
    async flush() {
      await Promise.all(dirty().map(part => part.flush()));
    },
    addHistory(content) {
      const entry = { id: newId(), ...content, createdAt: now() };
      changeHistory(rows =>
        [entry, ...except(rows, entry.id)].slice(0, MAX_HISTORY),
      );
    },
    restoreHistory(entry) {
      changeHistory(rows => {
        const others = except(rows, entry.id);
        const newer = others.filter(row => row.createdAt > entry.createdAt);
        others.splice(newer.length, 0, entry);
        return others.slice(0, MAX_HISTORY);
      });
    },
    deleteHistory(entries) {
      const ids = new Set(entries.map(entry => entry.id));
      changeHistory(rows => rows.filter(row => !ids.has(row.id)));
    },
    isSavedFull,
    addSaved(content, naming) {
      if (isSavedFull()) {
        return false;
      }
      const times = { createdAt: now(), updatedAt: now() };
      const item = { id: newId(), ...naming, ...content, ...times };
      changeSaved(items => [item, ...except(items, item.id)]);
      return true;
    },
    editSaved(id, naming) {
      const edit = { ...naming, updatedAt: now() };
      changeSaved(items =>
        items.map(item => (item.id === id ? { ...item, ...edit } : item)),
      );
    },
    deleteSaved: id => changeSaved(items => except(items, id)),
    setSettings: changed =>
      changeSettings(current => ({ ...current, ...changed })),
    setMemory: value => changeMemory(() => value),
  };
}
