import { createStore, StoreApi } from 'zustand/vanilla';
import { decode, encode, Format } from './formats';
import { KeyValueStorage } from './keyValueStorage';

export type Trouble = 'couldNotSave' | 'couldNotRead' | 'unreadable';

/** Must give the same value when applied twice: a write can land and still reject. */
export type Change<Value> = (value: Value) => Value;

export interface Persisted<Value> {
  readonly store: StoreApi<Value>;
  /** Shows at once, and is written by the next `sync` or `flush`. */
  change(change: Change<Value>): void;
  isDirty(): boolean;
  hasBeenRead(): boolean;
  /** Reads the key, lays the unwritten changes over it, and writes. Never rejects. */
  sync(): Promise<void>;
  /** The same for an app that is closing, which has no time to read again. */
  flush(): Promise<void>;
}

/** True if this text had no copy yet. An earlier copy is never overwritten. */
async function keepCopy(
  storage: KeyValueStorage,
  key: string,
  text: string,
): Promise<boolean> {
  for (let number = 1; ; number++) {
    const name = `${key}.unreadable${number > 1 ? `.${number}` : ''}`;
    const copy = await storage.getItem(name);
    if (copy === text) {
      return false;
    }
    if (copy === null) {
      await storage.setItem(name, text);
      return true;
    }
  }
}

/**
 * One stored key. Changes are held as functions until they are written, so they
 * merge with a read that comes late, or with what another browser tab wrote.
 */
export function createPersisted<Value>(
  storage: KeyValueStorage,
  key: string,
  format: Format<Value>,
  report: (trouble: Trouble) => void,
): Persisted<Value> {
  const store = createStore<Value>(() => format.empty);
  const unwritten: Change<Value>[] = [];
  /** Undefined until the key has been read. */
  let storedText: string | null | undefined;
  let uncopied: string | null = null;
  let queue = Promise.resolve();

  async function read(): Promise<void> {
    const text = await storage.getItem(key);
    if (text !== storedText) {
      const { value, whole } = decode(format, text);
      storedText = text;
      uncopied = whole ? null : text;
      store.setState(
        unwritten.reduce((merged, change) => change(merged), value),
        true,
      );
    }
  }

  async function write(): Promise<void> {
    if (uncopied !== null && (await keepCopy(storage, key, uncopied))) {
      report('unreadable');
    }
    uncopied = null;
    const count = unwritten.length;
    if (count > 0) {
      const text = encode(store.getState());
      await storage.setItem(key, text);
      storedText = text;
      unwritten.splice(0, count);
    }
  }

  /** One at a time, so that writes never overtake each other. */
  function enqueue(readAgain: boolean): Promise<void> {
    queue = queue
      .then(() => (readAgain || storedText === undefined ? read() : undefined))
      .then(write)
      .catch(() =>
        report(unwritten.length > 0 ? 'couldNotSave' : 'couldNotRead'),
      );
    return queue;
  }

  return {
    store,
    change(change) {
      unwritten.push(change);
      store.setState(change(store.getState()), true);
    },
    isDirty: () => unwritten.length > 0,
    hasBeenRead: () => storedText !== undefined,
    sync: () => enqueue(true),
    flush: () => enqueue(false),
  };
}
