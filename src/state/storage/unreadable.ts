import { KeyValueStorage } from './keyValueStorage';

export const COPY = '.unreadable';

/** Keeps a text that could not be read in full. An earlier copy is never overwritten. Says whether this one is new. */
export async function keepCopy(
  storage: KeyValueStorage,
  key: string,
  text: string,
  number = 1,
): Promise<boolean> {
  const name = key + COPY + (number > 1 ? `.${number}` : '');
  const copy = (await storage.getMany([name]))[name] ?? null;
  if (copy === null) {
    await storage.setMany({ [name]: text });
    return true;
  }
  return copy !== text && keepCopy(storage, key, text, number + 1);
}
