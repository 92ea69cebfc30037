/**
 * Values that are stored one to a key, so that a change writes only itself. Changes are held as
 * functions until they land, and so merge with a read that comes late, or with another browser tab's.
 */
import { createStore, StoreApi } from 'zustand/vanilla';
import { decode, encode, Format } from './format';
import { KeyValueStorage } from './keyValueStorage';

export type Trouble =
  'couldNotSave' | 'couldNotRead' | 'unreadable' | 'newerData';

/** Undefined is no value. Must give the same when applied twice: a write can land and still reject. */
export type Change<Value> = (value: Value | undefined) => Value | undefined;

export interface Contents<Value> {
  /** By id: those read so far, with every change made to them. */
  readonly values: ReadonlyMap<string, Value>;
  readonly unsaved: ReadonlySet<string>;
  /** Every value has been read. */
  readonly isOpen: boolean;
  /** The last attempt failed, and another is due. */
  readonly isFailing: boolean;
}

export interface Shelf<Value> {
  readonly store: StoreApi<Contents<Value>>;
  /** Of all its values, read or not. */
  ids(): string[];
  /** Shows at once, and is written by the next `sync`. Resolves when it has landed. */
  change(id: string, change: Change<Value>): Promise<void>;
  /** Writes what has changed, after finding which keys there are or reading them all. Retries, and never rejects. */
  sync(first?: 'list' | 'open'): Promise<void>;
}

export interface Plan<Value> {
  /** An id's key is `<prefix><id>`. A shelf of one value has the empty id. */
  readonly prefix: string;
  readonly format: Format<Value>;
  /** A key that once held all of the values, and how to take them from it. */
  readonly root?: {
    readonly key: string;
    readonly format: Format<ReadonlyMap<string, Value>>;
  };
  /** Each change replaces the whole value, so only the last one for an id need be kept. */
  readonly replaces?: boolean;
}

interface Pending<Value> {
  readonly id: string;
  readonly change: Change<Value>;
  /** Absent for a value that is only being moved from the root. */
  readonly landed?: () => void;
}

const FIRST_RETRY_MS = 500;
const LAST_RETRY_MS = 4000;
/** SQLite takes fewer than 1,000 keys in a query. */
const BATCH = 250;
const COPY = '.unreadable';

export function createShelf<Value>(
  storage: KeyValueStorage,
  { prefix, format, root, replaces }: Plan<Value>,
  report: (trouble: Trouble) => void,
): Shelf<Value> {
  const store = createStore<Contents<Value>>(() => ({
    values: new Map(),
    unsaved: new Set(),
    isOpen: false,
    isFailing: false,
  }));
  /** What each key held when it was last read or written. */
  const stored = new Map<
    string,
    { text: string | null; value?: Value; isNewer?: boolean }
  >();
  const uncopied = new Map<string, string>();
  const wanted = new Set<'list' | 'open'>();
  let listed: Set<string> | undefined;
  let pending: Pending<Value>[] = [];
  let rootIsOld = false;
  let queue = Promise.resolve();
  let retry: ReturnType<typeof setTimeout> | undefined;
  let retryMs = FIRST_RETRY_MS;

  const valueOf = (
    id: string,
    changes: readonly Pending<Value>[],
  ): Value | undefined =>
    changes.reduce(
      (value, next) => (next.id === id ? next.change(value) : value),
      stored.get(id)?.value,
    );

  function publish(
    ids: Iterable<string>,
    more?: Partial<Contents<Value>>,
  ): void {
    const values = new Map(store.getState().values);
    for (const id of ids) {
      const value = valueOf(id, pending);
      if (value === undefined) {
        values.delete(id);
      } else {
        values.set(id, value);
      }
    }
    store.setState({
      values,
      unsaved: new Set(pending.flatMap(({ id, landed }) => (landed ? id : []))),
      ...more,
    });
  }

  function inspect<Held>(
    key: string,
    text: string | null,
    as: Format<Held>,
  ): ReturnType<typeof decode<Held>> {
    const reading = decode(as, text);
    if (reading.state === 'newer') {
      report('newerData');
    } else if (reading.state === 'damaged' && text !== null) {
      uncopied.set(key, text);
    }
    return reading;
  }

  async function read(ids: readonly string[]): Promise<void> {
    for (let start = 0; start < ids.length; start += BATCH) {
      const batch = ids.slice(start, start + BATCH);
      const texts = await storage.getMany(batch.map(id => prefix + id));
      for (const id of batch) {
        const text = texts[prefix + id] ?? null;
        if (text !== stored.get(id)?.text) {
          const { value, state } = inspect(prefix + id, text, format);
          stored.set(id, { text, value, isNewer: state === 'newer' });
        }
      }
    }
  }

  async function list(): Promise<void> {
    const keys = prefix.endsWith('/') ? await storage.getAllKeys() : [prefix];
    if (root && !rootIsOld && keys.includes(root.key)) {
      const { value } = inspect(
        root.key,
        (await storage.getMany([root.key]))[root.key] ?? null,
        root.format,
      );
      // A value that has its own key by now was moved before, and may have been changed since.
      const moves = [...(value ?? [])].map(([id, old]): Pending<Value> => ({
        id,
        change: moved => moved ?? old,
      }));
      pending = [...moves, ...pending];
      rootIsOld = moves.length > 0 || uncopied.has(root.key);
    }
    listed = new Set(
      keys
        .filter(key => key.startsWith(prefix) && !key.includes(COPY))
        .map(key => key.slice(prefix.length)),
    );
  }

  /** An earlier copy is never overwritten. */
  async function keepCopy(
    key: string,
    text: string,
    number = 1,
  ): Promise<void> {
    const name = key + COPY + (number > 1 ? `.${number}` : '');
    const copy = (await storage.getMany([name]))[name] ?? null;
    if (copy === null) {
      await storage.setMany({ [name]: text });
      report('unreadable');
    } else if (copy !== text) {
      await keepCopy(key, text, number + 1);
    }
  }

  async function write(changes: readonly Pending<Value>[]): Promise<void> {
    for (const [key, text] of uncopied) {
      await keepCopy(key, text);
      uncopied.delete(key);
    }
    const writable = changes.filter(({ id }) => !stored.get(id)?.isNewer);
    const next = [...new Set(writable.map(({ id }) => id))].map(id => {
      const value = valueOf(id, writable);
      return {
        id,
        value,
        text: value === undefined ? null : encode(format, value),
      };
    });
    const removed = next.flatMap(({ id, text }) =>
      text === null ? prefix + id : [],
    );
    // The root is emptied last, so that a move which is cut off is made again.
    const written = [
      ...next.flatMap(({ id, text }) =>
        text === null ? [] : [[prefix + id, text]],
      ),
      ...(root && rootIsOld ? [[root.key, encode(root.format, null)]] : []),
    ];
    if (removed.length > 0) {
      await storage.removeMany(removed);
    }
    if (written.length > 0) {
      await storage.setMany(Object.fromEntries(written));
    }
    rootIsOld = false;
    for (const { id, value, text } of next) {
      stored.set(id, { text, value });
      listed?.[text === null ? 'delete' : 'add'](id);
    }
    const done = new Set(writable);
    pending = pending.filter(change => !done.has(change));
    publish([]);
    writable.forEach(({ landed }) => landed?.());
  }

  async function attempt(): Promise<void> {
    const opens = wanted.has('open');
    if (wanted.size > 0 || !listed) {
      await list();
    }
    const changes = [...pending];
    const changed = changes.map(({ id }) => id);
    const ids = [
      ...new Set(
        opens ? [...changed, ...(listed ?? []), ...stored.keys()] : changed,
      ),
    ];
    await read(ids);
    wanted.delete('list');
    if (opens) {
      wanted.delete('open');
    }
    publish(ids, opens ? { isOpen: true } : {});
    await write(changes);
    retryMs = FIRST_RETRY_MS;
    if (store.getState().isFailing) {
      store.setState({ isFailing: false });
    }
  }

  function fail(): void {
    if (!store.getState().isFailing) {
      report(pending.length > 0 ? 'couldNotSave' : 'couldNotRead');
    }
    store.setState({ isFailing: true });
    clearTimeout(retry);
    retry = setTimeout(sync, retryMs);
    retryMs = Math.min(2 * retryMs, LAST_RETRY_MS);
  }

  /** One at a time, so that writes never overtake each other. */
  function sync(first?: 'list' | 'open'): Promise<void> {
    if (first) {
      wanted.add(first);
    }
    queue = queue.then(attempt).catch(fail);
    return queue;
  }

  return {
    store,
    sync,
    ids() {
      const { values, unsaved } = store.getState();
      return [...new Set([...(listed ?? []), ...values.keys()])].filter(
        id => values.has(id) || !unsaved.has(id),
      );
    },
    change: (id, change) =>
      new Promise(landed => {
        pending = [
          ...pending.filter(other => !replaces || other.id !== id),
          { id, change, landed },
        ];
        publish([id]);
        if (stored.get(id)?.isNewer && !replaces) {
          report('newerData');
        }
      }),
  };
}
