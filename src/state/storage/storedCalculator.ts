/** A calculation as its moves, and the calculator as a starting point and the keys pressed since. */
import * as v from 'valibot';
import { chainOf, KeyPress, Move, replay } from '../calculator/calculation';
import { isEditKey, KEYS } from '../calculator/keys';
import { Calculator, NEW_CALCULATOR, press } from '../calculator/reducer';
import { UNIT_KEYS } from '../entry/entryKeys';
import { DEFAULT_SETTINGS, Settings } from '../settings';
import { pack, quantitySchema, unpack } from './storedQuantity';
import { readSettings } from './storedSettings';

/** They hold for the moves or keys that follow. */
const settingsSchema = v.object({
  type: v.literal('settings'),
  settings: v.unknown(),
});
type StoredSettings = v.InferOutput<typeof settingsSchema>;

export const movesSchema = v.array(
  v.union([
    v.custom<Extract<Move, string>>(isEditKey),
    v.object({ type: v.literal('convert'), unit: v.picklist(UNIT_KEYS) }),
    v.object({
      type: v.picklist(['recall', 'send', 'carry']),
      value: quantitySchema,
    }),
    v.object({ type: v.literal('term'), sign: v.picklist(['+', '-']) }),
    settingsSchema,
  ]),
);
export type StoredMoves = v.InferOutput<typeof movesSchema>;

const keySchema = v.picklist(KEYS);

export const calculatorSchema = v.object({
  kind: v.literal('calculation'),
  moves: movesSchema,
  lastFinished: v.optional(movesSchema),
  memory: v.optional(quantitySchema),
  shifted: v.optional(v.boolean()),
  awaiting: v.optional(v.picklist(['conv', 'help'])),
  retyping: v.optional(
    v.object({
      line: movesSchema,
      movesAbove: v.number(),
      below: v.array(movesSchema),
      selected: v.boolean(),
      isChanged: v.boolean(),
    }),
  ),
  keys: v.optional(
    v.array(
      v.union([
        keySchema,
        v.object({ type: v.literal('tape'), key: keySchema }),
        settingsSchema,
      ]),
    ),
  ),
});
type StoredCalculator = v.InferOutput<typeof calculatorSchema>;

function packWithSettings<Item extends { settings: Settings }, Stored>(
  items: readonly Item[],
  packItem: (item: Item) => Stored,
): (Stored | StoredSettings)[] {
  return items.flatMap((item, index) =>
    item.settings === items[index - 1]?.settings
      ? [packItem(item)]
      : [{ type: 'settings', settings: item.settings }, packItem(item)],
  );
}

function unpackWithSettings<Stored>(
  stored: readonly (Stored | StoredSettings)[],
): [Stored, Settings][] {
  let settings = DEFAULT_SETTINGS;
  return stored.flatMap((item): [Stored, Settings][] => {
    if (typeof item !== 'object' || !v.is(settingsSchema, item)) {
      return [[item as Stored, settings]];
    }
    settings = readSettings(item.settings).value ?? settings;
    return [];
  });
}

export const packMoves = (presses: readonly KeyPress[]): StoredMoves =>
  packWithSettings(presses, ({ move }) =>
    typeof move !== 'string' && 'value' in move
      ? { type: move.type, value: pack(move.value) }
      : move,
  );

export const unpackMoves = (moves: StoredMoves): KeyPress[] =>
  unpackWithSettings<Exclude<StoredMoves[number], StoredSettings>>(moves).map(
    ([move, settings]) => ({
      settings,
      move:
        typeof move !== 'string' && 'value' in move
          ? { type: move.type, value: unpack(move.value) }
          : move,
    }),
  );

export function packCalculator(state: Calculator): StoredCalculator {
  const [start = state, ...since] = [...state.undo, state];
  const { calculation, lastFinished, memory, retyping } = start;
  return {
    kind: 'calculation',
    moves: packMoves(chainOf(calculation)),
    lastFinished: lastFinished ? packMoves(chainOf(lastFinished)) : undefined,
    memory: memory ? pack(memory) : undefined,
    shifted: start.shifted,
    awaiting: start.awaiting ?? undefined,
    retyping: retyping
      ? {
          line: packMoves(chainOf(retyping.line)),
          movesAbove: retyping.above.count,
          below: retyping.below.map(packMoves),
          selected: retyping.selected,
          isChanged: retyping.isChanged,
        }
      : undefined,
    keys: packWithSettings(
      since.flatMap(({ pressed }) => pressed ?? []),
      ({ key, keypad }) => (keypad === 'tape' ? { type: keypad, key } : key),
    ),
  };
}

export function unpackCalculator(stored: StoredCalculator): Calculator {
  const { lastFinished, memory, retyping, keys = [] } = stored;
  const line = unpackMoves(retyping?.line ?? []);
  const start: Calculator = {
    ...NEW_CALCULATOR,
    calculation: replay(unpackMoves(stored.moves)),
    lastFinished: lastFinished ? replay(unpackMoves(lastFinished)) : null,
    memory: memory ? unpack(memory) : null,
    shifted: stored.shifted ?? false,
    awaiting: stored.awaiting ?? null,
    retyping: retyping
      ? {
          above: replay(line.slice(0, retyping.movesAbove)),
          line: replay(line),
          below: retyping.below.map(unpackMoves),
          selected: retyping.selected,
          isChanged: retyping.isChanged,
        }
      : null,
  };
  return unpackWithSettings<Exclude<(typeof keys)[number], StoredSettings>>(
    keys,
  ).reduce(
    (state, [key, settings]) =>
      typeof key === 'string'
        ? press(state, key, settings)
        : press(state, key.key, settings, 'tape'),
    start,
  );
}
