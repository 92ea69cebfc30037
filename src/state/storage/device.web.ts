/** The database that async-storage makes in a browser. That library never opens a closed connection again. */
import { createStore, getMany, keys, promisifyRequest } from 'idb-keyval';
import { DATABASE_NAME, KeyValueStorage } from './keyValueStorage';

let store = createStore(DATABASE_NAME, 'entries');

async function reconnecting<Out>(work: () => Promise<Out>): Promise<Out> {
  try {
    return await work();
  } catch (problem) {
    store = createStore(DATABASE_NAME, 'entries');
    throw problem;
  }
}

/** Committed outright, so that it lands even if the page is closing. */
const write = (change: (entries: IDBObjectStore) => void): Promise<void> =>
  reconnecting(() =>
    store('readwrite', entries => {
      change(entries);
      entries.transaction.commit();
      return promisifyRequest(entries.transaction);
    }),
  );

export const deviceStorage: KeyValueStorage = {
  getAllKeys: () => reconnecting(() => keys<string>(store)),
  async getMany(names) {
    const texts = await reconnecting(() =>
      getMany<string | undefined>(names, store),
    );
    return Object.fromEntries(
      names.map((name, index) => [name, texts[index] ?? null]),
    );
  },
  setMany: texts =>
    write(entries =>
      Object.entries(texts).forEach(([name, text]) => entries.put(text, name)),
    ),
  removeMany: names =>
    write(entries => names.forEach(name => entries.delete(name))),
};

/** A page that is not served over HTTPS can't ask. */
export const askToKeepData = async (): Promise<boolean> =>
  (await navigator.storage?.persist()) ?? false;
