/**
 * Values that are stored one to a key, so that a change writes only itself. Changes are held as
 * functions until they land, and so merge with a read that comes late, or with another browser tab's.
 */
import { createStore, StoreApi } from 'zustand/vanilla';
import { decode, encode, Format } from './format';
import { KeyValueStorage } from './keyValueStorage';
import { COPY, keepCopy } from './unreadable';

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

/** Finding which keys there are; reading them all, or those not yet read; or reading one again. */
type Look = 'list' | 'open' | 'unread' | { readonly id: string };

export interface Shelf<Value> {
  readonly store: StoreApi<Contents<Value>>;
  /** Of all its values, read or not. */
  ids(): string[];
  /** Shows at once, and is written by the next `sync`. Resolves when it has landed. */
  change(id: string, change: Change<Value>): Promise<void>;
  /** Writes what has changed, after any look that is asked for. Retries, and never rejects. */
  sync(first?: Look): Promise<void>;
}

export interface Plan<Value> {
  /** An id's key is `<prefix><id>`. A shelf of one value has the empty id. */
  readonly prefix: string;
  readonly format: Format<Value>;
  /** Each change replaces the whole value, so only the last one for an id need be kept. */
  readonly replaces?: boolean;
}

interface Pending<Value> {
  readonly id: string;
  readonly change: Change<Value>;
  readonly landed: () => void;
}

const FIRST_RETRY_MS = 500;
const LAST_RETRY_MS = 4000;
/** Few enough that checking them never holds up the screen. SQLite takes fewer than 1,000 keys in a query. */
const BATCH = 50;

export function createShelf<Value>(
  storage: KeyValueStorage,
  { prefix, format, replaces }: Plan<Value>,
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
  const wanted = new Set<Look>();
  let listed: Set<string> | undefined;
  let pending: Pending<Value>[] = [];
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
      unsaved: new Set(pending.map(({ id }) => id)),
      ...more,
    });
  }

  async function read(ids: readonly string[]): Promise<void> {
    for (let start = 0; start < ids.length; start += BATCH) {
      const batch = ids.slice(start, start + BATCH);
      const texts = await storage.getMany(batch.map(id => prefix + id));
      for (const id of batch) {
        const text = texts[prefix + id] ?? null;
        if (text !== stored.get(id)?.text) {
          const { value, state } = decode(format, text);
          if (state === 'newer') {
            report('newerData');
          } else if (state === 'damaged' && text !== null) {
            uncopied.set(prefix + id, text);
          }
          stored.set(id, { text, value, isNewer: state === 'newer' });
        }
      }
    }
  }

  async function list(): Promise<void> {
    const keys = prefix.endsWith('/') ? await storage.getAllKeys() : [prefix];
    listed = new Set(
      keys
        .filter(key => key.startsWith(prefix) && !key.includes(COPY))
        .map(key => key.slice(prefix.length)),
    );
  }

  async function write(changes: readonly Pending<Value>[]): Promise<void> {
    for (const [key, text] of uncopied) {
      if (await keepCopy(storage, key, text)) {
        report('unreadable');
      }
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
    const written = next.flatMap(({ id, text }) =>
      text === null ? [] : [[prefix + id, text]],
    );
    if (removed.length > 0) {
      await storage.removeMany(removed);
    }
    if (written.length > 0) {
      await storage.setMany(Object.fromEntries(written));
    }
    for (const { id, value, text } of next) {
      stored.set(id, { text, value });
      listed?.[text === null ? 'delete' : 'add'](id);
    }
    const done = new Set(writable);
    pending = pending.filter(change => !done.has(change));
    publish([]);
    writable.forEach(({ landed }) => landed());
  }

  async function attempt(): Promise<void> {
    const asked = [...wanted];
    const opens = asked.includes('open') || asked.includes('unread');
    if (asked.length > 0 || !listed) {
      await list();
    }
    const changes = [...pending];
    const all = [...(listed ?? []), ...stored.keys()];
    const ids = [
      ...new Set([
        ...changes.map(({ id }) => id),
        ...asked.flatMap(reading =>
          typeof reading === 'string' ? [] : reading.id,
        ),
        ...(asked.includes('open') ? all : []),
        ...(opens ? all.filter(id => !stored.has(id)) : []),
      ]),
    ];
    await read(ids);
    asked.forEach(reading => wanted.delete(reading));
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
  function sync(first?: Look): Promise<void> {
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
