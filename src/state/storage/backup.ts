/** One file with all of Saved and the settings, and what restoring one adds. */
import equal from 'fast-deep-equal';
import * as v from 'valibot';
import { unusedName } from '../naming';
import { Progress } from '../progress';
import { Settings } from '../settings';
import { MAX_SAVED } from './database';
import { parseWith } from './format';
import { Firm, firmSchema, SAVED_ROW } from './formats';
import { SavedRecord } from './rows';
import { readSettings } from './storedSettings';

const APP = 'trade-math-backup';
const VERSION = 1;
export const MAX_BACKUP_BYTES = 100_000_000;

/** By id. */
type Items = ReadonlyMap<string, SavedRecord>;

export interface Backup {
  readonly settings: Settings;
  readonly firm?: Firm;
  readonly items: Items;
}

export type BackupRefusal =
  'foreign' | 'damaged' | 'newer' | 'tooLarge' | 'tooMany';

/** An item to a line, each with the version of its own format. */
export async function backupLines(
  { settings, firm, items }: Backup,
  progress: Progress,
): Promise<string[]> {
  const lines = [];
  for (const [id, data] of items) {
    const line = JSON.stringify({ id, version: SAVED_ROW.version, data });
    lines.push(`${line}${lines.length + 1 < items.size ? ',' : ''}\n`);
    await progress(lines.length / items.size);
  }
  const head = JSON.stringify({
    format: APP,
    version: VERSION,
    settings,
    firm,
  });
  return [`${head.slice(0, -1)},"items":[\n`, ...lines, ']}\n'];
}

const envelopeSchema = v.object({
  format: v.literal(APP),
  version: v.number(),
});

const backupSchema = v.object({
  version: v.literal(VERSION),
  settings: v.unknown(),
  firm: v.optional(firmSchema),
  items: v.array(
    v.object({
      id: v.pipe(v.string(), v.regex(/^[\w-]{1,100}$/)),
      version: v.number(),
      data: v.unknown(),
    }),
  ),
});

/** A file is taken whole or not at all. */
export function readBackup(text: string): Backup | BackupRefusal {
  const file = parseWith(JSON.parse, text.trim());
  if (!v.is(envelopeSchema, file)) {
    return text.includes(`"${APP}"`) ? 'damaged' : 'foreign';
  }
  if (file.version > VERSION) {
    return 'newer';
  }
  if (!v.is(backupSchema, file)) {
    return 'damaged';
  }
  if (file.items.length > MAX_SAVED) {
    return 'tooMany';
  }
  if (file.items.some(({ version }) => version > SAVED_ROW.version)) {
    return 'newer';
  }
  const { value: settings, state } = readSettings(file.settings);
  const items = new Map(
    file.items.flatMap(({ id, version, data }) => {
      const item = SAVED_ROW.readers[version]?.(data).value;
      return item ? [[id, item] as const] : [];
    }),
  );
  return settings && state === 'whole' && items.size === file.items.length
    ? { settings, firm: file.firm, items }
    : 'damaged';
}

/** As storage would give it back, with nothing undefined in it. */
const asStored = (item: SavedRecord): unknown =>
  JSON.parse(JSON.stringify(item));

/** What `saved` lacks. An item that differs from the one under its id goes beside it, under an id that a second restore finds again. */
export function missingFrom(
  saved: Items,
  items: Items,
): { added: Map<string, SavedRecord>; differing: number } {
  const added = new Map<string, SavedRecord>();
  const names = [...saved.values()].map(({ name }) => name);
  let differing = 0;
  items.forEach((item, ownId) => {
    for (let id = ownId; ; id += '-b') {
      const there = saved.get(id) ?? added.get(id);
      const isCopy = id !== ownId;
      if (!there) {
        const name = isCopy ? unusedName(item.name, names) : item.name;
        names.push(name);
        added.set(id, { ...item, name });
        differing += Number(isCopy);
        return;
      }
      if (
        equal(
          asStored(there),
          asStored(isCopy ? { ...item, name: there.name } : item),
        )
      ) {
        return;
      }
    }
  });
  return { added, differing };
}
