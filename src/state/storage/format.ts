/** Turns a key's text into its value, keeping all that can be read. */
import { Allow, parse as parsePartial } from 'partial-json';
import * as v from 'valibot';

export interface Reading<Value> {
  readonly value: Value | undefined;
  /** Some of a `damaged` text was left out. A `newer` one is from a later release. */
  readonly state: 'whole' | 'damaged' | 'newer';
}

export interface Format<Value> {
  readonly version: number;
  /** Reads the data of each version that has been released, as today's value. */
  readonly readers: Readonly<
    Partial<Record<number, (data: unknown) => Reading<Value>>>
  >;
}

export const upgradedBy =
  <Old, Value>(schema: v.GenericSchema<Old>, upgrade: (old: Old) => Value) =>
  (data: unknown): Reading<Value> =>
    v.is(schema, data)
      ? { value: upgrade(data), state: 'whole' }
      : { value: undefined, state: 'damaged' };

export const validBy = <Value>(
  schema: v.GenericSchema<Value>,
): ((data: unknown) => Reading<Value>) => upgradedBy(schema, value => value);

export const encode = ({ version }: Format<unknown>, data: unknown): string =>
  JSON.stringify({ version, data });

/** A string or number that was cut short is dropped, never guessed at. */
const salvage = (text: string): unknown => parsePartial(text, Allow.COLLECTION);

export function parseWith(
  parser: (text: string) => unknown,
  text: string,
): unknown {
  try {
    return parser(text);
  } catch {
    return undefined;
  }
}

const envelopeSchema = v.object({
  version: v.pipe(v.number(), v.integer()),
  data: v.optional(v.unknown()),
});

export function decode<Value>(
  format: Format<Value>,
  text: string | null,
): Reading<Value> {
  if (text === null) {
    return { value: undefined, state: 'whole' };
  }
  const intact = parseWith(JSON.parse, text);
  const parsed = intact ?? parseWith(salvage, text);
  const hasEnvelope = v.is(envelopeSchema, parsed);
  const { version, data } = hasEnvelope ? parsed : { version: 1, data: parsed };
  if (version > format.version) {
    return { value: undefined, state: 'newer' };
  }
  const { value, state } = format.readers[version]?.(data) ?? {
    value: undefined,
    state: 'damaged',
  };
  return {
    value,
    state: hasEnvelope && intact !== undefined ? state : 'damaged',
  };
}
