/** All that is stored, and every change that the app makes to it. */
import debounce from 'lodash.debounce';
import { DEFAULT_SETTINGS, Settings } from '../settings';
import { HISTORY_ROOT, SAVED_ROOT } from './format1';
import { Firm, FIRM, HISTORY_ROW, MEMORY, SAVED_ROW, WORK } from './formats';
import { KeyValueStorage } from './keyValueStorage';
import { withListMoved } from './moveFormat1';
import {
  HistoryContent,
  HistoryRecord,
  Naming,
  newestFirst,
  placeIn,
  rowId,
  SavedContent,
  SavedRecord,
} from './rows';
import { Change, createShelf, Shelf, Trouble } from './shelf';
import { StoredQuantity } from './storedQuantity';
import { SETTINGS } from './storedSettings';
import { Work } from './work';

const MAX_HISTORY = 200;
export const MAX_SAVED = 1000;
/** Long enough for a key to paint first, on a slow phone too. */
const WORK_WAIT_MS = 60;

/** The id on a shelf of one value. */
export const ONLY = '';

export interface Database {
  readonly history: Shelf<HistoryRecord>;
  readonly saved: Shelf<SavedRecord>;
  readonly settings: Shelf<Settings>;
  readonly firm: Shelf<Firm>;
  readonly memory: Shelf<StoredQuantity | null>;
  readonly work: Shelf<Work>;
  /** Reads what a start needs. History and Saved are only listed, until they are opened. */
  load(): Promise<void>;
  flush(): Promise<void>;
  /** Gives the row's id. */
  addHistory(content: HistoryContent): string;
  /** Takes rows by name, so that Clear All spares rows that the user has not seen. */
  deleteHistory(ids: readonly string[]): void;
  restoreHistory(rows: ReadonlyMap<string, HistoryRecord>): void;
  isSavedFull(): boolean;
  /** With the id of an item, takes its place. Null when Saved is full. */
  save(
    content: SavedContent,
    naming: Naming,
    id?: string,
  ): { id: string; updatedAt: string; landed: Promise<void> } | null;
  /** Gives the time of the change. */
  editSaved(id: string, naming: Naming): string;
  /** Puts whole items under their ids, and resolves when all have landed. */
  putSaved(items: ReadonlyMap<string, SavedRecord>): Promise<void>;
  deleteSaved(id: string): void;
  setSettings(changed: Partial<Settings>): void;
  setFirm(firm: Firm): void;
  setMemory(value: StoredQuantity | null): void;
  /** `pack` is called only when the work is written. */
  keepWork(id: string, pack: () => Work): void;
  /** Calls back before a write takes the place of work that was never shown here: another tab's, or one read late. */
  whenWorkIsDisplaced(keep: (work: Work) => void): void;
}

const now = (): string => new Date().toISOString();

/** After every other row, even if the clock has been set back. */
function newId(shelf: Pick<Shelf<unknown>, 'ids'>): string {
  const last = shelf
    .ids()
    .reduce((latest, id) => (id > latest ? id : latest), '');
  return rowId(
    Math.max(Date.now(), placeIn(last) + 1),
    Math.random().toString(36).slice(2, 10),
  );
}

function write<Value>(
  shelf: Shelf<Value>,
  id: string,
  change: Change<Value>,
): Promise<void> {
  const landed = shelf.change(id, change);
  shelf.sync();
  return landed;
}

export function createDatabase(
  storage: KeyValueStorage,
  report: (trouble: Trouble) => void,
): Database {
  const history = createShelf(
    withListMoved(storage, 'history', HISTORY_ROOT, report),
    { prefix: 'history/', format: HISTORY_ROW },
    report,
  );
  const saved = createShelf(
    withListMoved(storage, 'saved', SAVED_ROOT, report),
    { prefix: 'saved/', format: SAVED_ROW },
    report,
  );
  const firm = createShelf(storage, { prefix: 'firm', format: FIRM }, report);
  const settings = createShelf(
    storage,
    { prefix: 'settings', format: SETTINGS },
    report,
  );
  const memory = createShelf(
    storage,
    { prefix: 'memory', format: MEMORY },
    report,
  );
  const work = createShelf(
    storage,
    { prefix: 'memory/', format: WORK, replaces: true },
    report,
  );

  const unpacked = new Map<string, () => Work>();
  const shown = new WeakSet<Work>();
  const keepers: ((work: Work) => void)[] = [];
  work.store.subscribe(({ isOpen, values }, before) => {
    if (isOpen && !before.isOpen) {
      values.forEach((left, id) => unpacked.has(id) || shown.add(left));
    }
  });
  function writeWork(): Promise<void> {
    unpacked.forEach((pack, id) => {
      const packed = pack();
      shown.add(packed);
      work.change(id, old => {
        if (old && !shown.has(old)) {
          shown.add(old);
          keepers.forEach(keep => keep(old));
        }
        return packed;
      });
    });
    unpacked.clear();
    return work.sync();
  }
  const writeWorkSoon = debounce(writeWork, WORK_WAIT_MS, {
    maxWait: 5 * WORK_WAIT_MS,
  });

  function changeHistory(
    changes: readonly (readonly [string, HistoryRecord | undefined])[],
  ): void {
    changes.forEach(([id, row]) => history.change(id, () => row));
    newestFirst(history.ids())
      .slice(MAX_HISTORY)
      .forEach(id => history.change(id, () => undefined));
    history.sync();
  }

  const isSavedFull = (): boolean => saved.ids().length >= MAX_SAVED;

  return {
    history,
    saved,
    settings,
    firm,
    memory,
    work,
    async load() {
      await Promise.all([
        ...[settings, firm, memory, work].map(shelf => shelf.sync('open')),
        ...[history, saved].map(shelf =>
          shelf.sync(shelf.store.getState().isOpen ? 'open' : 'list'),
        ),
      ]);
    },
    async flush() {
      await Promise.all([
        writeWork(),
        ...[settings, firm, memory, history, saved].map(shelf => shelf.sync()),
      ]);
    },
    addHistory(content) {
      const id = newId(history);
      changeHistory([[id, { ...content, createdAt: now() }]]);
      return id;
    },
    deleteHistory: ids => changeHistory(ids.map(id => [id, undefined])),
    restoreHistory: rows => changeHistory([...rows]),
    isSavedFull,
    save(content, naming, id = newId(saved)) {
      if (isSavedFull() && !saved.ids().includes(id)) {
        return null;
      }
      const updatedAt = now();
      return {
        id,
        updatedAt,
        landed: write(saved, id, old => ({
          ...content,
          ...naming,
          createdAt: old?.createdAt ?? updatedAt,
          updatedAt,
        })),
      };
    },
    editSaved(id, naming) {
      const updatedAt = now();
      write(saved, id, item => item && { ...item, ...naming, updatedAt });
      return updatedAt;
    },
    async putSaved(items) {
      const landed = [...items].map(([id, item]) =>
        saved.change(id, () => item),
      );
      saved.sync();
      await Promise.all(landed);
    },
    deleteSaved: id => write(saved, id, () => undefined),
    setFirm: value => write(firm, ONLY, () => value),
    setSettings: changed =>
      write(settings, ONLY, (current = DEFAULT_SETTINGS) => ({
        ...current,
        ...changed,
      })),
    setMemory: value => write(memory, ONLY, () => value),
    keepWork(id, pack) {
      unpacked.set(id, pack);
      writeWorkSoon();
    },
    whenWorkIsDisplaced: keep => keepers.push(keep),
  };
}
