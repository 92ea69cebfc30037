/** Turns each key's text into its value, keeping all that can be read. */
import { Allow, parse as parsePartial } from 'partial-json';
import * as v from 'valibot';
import {
  DEFAULT_SETTINGS,
  SETTING_NAMES,
  SETTING_OPTIONS,
  Settings,
} from '../settings';
import { historySchema, quantitySchema, savedSchema } from './schemas';
import { StoredQuantity } from './storedQuantity';

const VERSION = 1;

export interface Reading<Value> {
  readonly value: Value;
  /** False if any of the text was left out. */
  readonly whole: boolean;
}

export interface Format<Value> {
  readonly empty: Value;
  readonly read: (data: unknown) => Reading<Value>;
}

function rows<Row>(schema: v.GenericSchema<Row>): Format<readonly Row[]> {
  return {
    empty: [],
    read(data) {
      const all = Array.isArray(data) ? data : [undefined];
      const value = all.filter(row => v.is(schema, row));
      return { value, whole: value.length === all.length };
    },
  };
}

export const HISTORY_FORMAT = rows(historySchema);
export const SAVED_FORMAT = rows(savedSchema);

const anyObject = v.record(v.string(), v.unknown());

export const SETTINGS_FORMAT: Format<Settings> = {
  empty: DEFAULT_SETTINGS,
  read(data) {
    if (!v.is(anyObject, data)) {
      return { value: DEFAULT_SETTINGS, whole: false };
    }
    const good = SETTING_NAMES.filter(name =>
      SETTING_OPTIONS[name].some(option => option === data[name]),
    );
    const stored = Object.fromEntries(good.map(name => [name, data[name]]));
    return {
      value: { ...DEFAULT_SETTINGS, ...stored },
      whole: good.length === Object.keys(data).length,
    };
  },
};

export const MEMORY_FORMAT: Format<StoredQuantity | null> = {
  empty: null,
  read: data =>
    v.is(quantitySchema, data)
      ? { value: data, whole: true }
      : { value: null, whole: data === null },
};

export const encode = (data: unknown): string =>
  JSON.stringify({ version: VERSION, data });

/** A string or number that was cut short is dropped, never guessed at. */
const salvage = (text: string): unknown => parsePartial(text, Allow.COLLECTION);

function parseWith(parser: (text: string) => unknown, text: string): unknown {
  try {
    return parser(text);
  } catch {
    return undefined;
  }
}

export function decode<Value>(
  format: Format<Value>,
  text: string | null,
): Reading<Value> {
  if (text === null) {
    return { value: format.empty, whole: true };
  }
  const intact = parseWith(JSON.parse, text);
  const envelope = intact ?? parseWith(salvage, text);
  if (!v.is(anyObject, envelope) || !('data' in envelope)) {
    return { value: format.read(envelope).value, whole: false };
  }
  const { value, whole } = format.read(envelope.data);
  const current = intact !== undefined && envelope.version === VERSION;
  return { value, whole: whole && current };
}
