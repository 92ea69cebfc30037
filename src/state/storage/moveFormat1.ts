/** Moves each row of a format 1 list to a key of its own, so that a shelf need know only today's layout. */
import { decode, encode, Format } from './format';
import { KeyValueStorage } from './keyValueStorage';
import { Trouble } from './shelf';
import { keepCopy } from './unreadable';

/** The storage as it is once the list under `root` has moved. Until the move lands, its rows are read from the list. */
export function withListMoved(
  storage: KeyValueStorage,
  root: string,
  list: Format<ReadonlyMap<string, unknown>>,
  report: (trouble: Trouble) => void,
): KeyValueStorage {
  /** By key. Null once there is nothing left to move. */
  let unmoved: Record<string, string> | null = {};

  async function move(): Promise<void> {
    const text = (await storage.getMany([root]))[root] ?? null;
    const { value, state } = decode(list, text);
    if (state === 'newer') {
      report('newerData');
    }
    if (text === null || state === 'newer' || (!value && state === 'whole')) {
      unmoved = null;
      return;
    }
    const rows = [...(value ?? [])].map(
      ([id, row]) => [`${root}/${id}`, encode(list, row)] as const,
    );
    unmoved = Object.fromEntries(rows);
    if (state === 'damaged' && (await keepCopy(storage, root, text))) {
      report('unreadable');
    }
    // A row that has its own key was moved before, and may have been changed since.
    const keys = new Set(await storage.getAllKeys());
    // The list is emptied last, so that a move which is cut off is made again.
    await storage.setMany({
      ...Object.fromEntries(rows.filter(([key]) => !keys.has(key))),
      [root]: encode(list, null),
    });
    unmoved = null;
  }

  const afterMove =
    <Given>(write: (given: Given) => Promise<void>) =>
    async (given: Given): Promise<void> => {
      if (unmoved) {
        await move();
      }
      await write(given);
    };

  return {
    async getAllKeys() {
      if (unmoved) {
        // Rows that were read can be shown, even on a full disk.
        await move().catch(problem => {
          if (Object.keys(unmoved ?? {}).length === 0) {
            throw problem;
          }
        });
      }
      return [...(await storage.getAllKeys()), ...Object.keys(unmoved ?? {})];
    },
    async getMany(keys) {
      const texts = await storage.getMany(keys);
      return Object.fromEntries(
        keys.map(key => [key, texts[key] ?? unmoved?.[key] ?? null]),
      );
    },
    setMany: afterMove(entries => storage.setMany(entries)),
    removeMany: afterMove(keys => storage.removeMany(keys)),
  };
}
