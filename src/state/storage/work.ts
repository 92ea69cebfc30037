/** Work in progress: the calculation on the display, each job's forms, and the app's place among them. */
import * as v from 'valibot';
import {
  Calculation,
  chainOf,
  Move,
  replay,
  Stroke,
} from '../calculator/calculation';
import { isEditKey } from '../calculator/keys';
import { UNIT_KEYS } from '../entry/entryKeys';
import { DEFAULT_SETTINGS } from '../settings';
import { Format, validBy } from './format';
import { pack, quantitySchema, unpack } from './storedQuantity';
import { readSettings } from './storedSettings';
import { sheetSchema } from './storedSheet';

/** Settings hold for the moves that follow them. */
const moveSchema = v.union([
  v.custom<Extract<Move, string>>(isEditKey),
  v.object({ type: v.literal('convert'), unit: v.picklist(UNIT_KEYS) }),
  v.object({
    type: v.picklist(['recall', 'send', 'carry']),
    value: quantitySchema,
  }),
  v.object({ type: v.literal('term'), sign: v.picklist(['+', '-']) }),
  v.object({ type: v.literal('settings'), settings: v.unknown() }),
]);

const place = v.object({
  field: v.string(),
  index: v.nullable(
    v.pipe(v.number(), v.integer(), v.minValue(0), v.maxValue(200)),
  ),
});

const workSchema = v.variant('kind', [
  v.object({ kind: v.literal('calculation'), moves: v.array(moveSchema) }),
  v.object({
    kind: v.literal('job'),
    forms: v.array(
      v.object({
        sheet: sheetSchema,
        solved: v.boolean(),
        focus: v.nullable(place),
        folds: v.array(v.string()),
      }),
    ),
    before: v.array(sheetSchema),
    saved: v.nullable(
      v.object({ id: v.string(), name: v.string(), note: v.string() }),
    ),
  }),
  v.object({ kind: v.literal('tabs'), tabs: v.record(v.string(), v.string()) }),
  v.object({ kind: v.literal('told') }),
]);

export type Work = v.InferOutput<typeof workSchema>;
export type WorkOf<Kind extends Work['kind']> = Extract<Work, { kind: Kind }>;

export const WORK: Format<Work> = {
  version: 1,
  readers: { 1: validBy(workSchema) },
};

export const packCalculation = (
  calculation: Calculation,
): WorkOf<'calculation'> => ({
  kind: 'calculation',
  moves: chainOf(calculation).flatMap(
    ({ move, settings, before }): WorkOf<'calculation'>['moves'] => [
      ...(before?.before && before.settings === settings
        ? []
        : [{ type: 'settings' as const, settings }]),
      typeof move !== 'string' && 'value' in move
        ? { type: move.type, value: pack(move.value) }
        : move,
    ],
  ),
});

export function unpackCalculation({
  moves,
}: WorkOf<'calculation'>): Calculation {
  let settings = DEFAULT_SETTINGS;
  return replay(
    moves.flatMap((move): Stroke[] => {
      if (typeof move !== 'string' && move.type === 'settings') {
        settings = readSettings(move.settings).value ?? settings;
        return [];
      }
      return [
        {
          settings,
          move:
            typeof move !== 'string' && 'value' in move
              ? { type: move.type, value: unpack(move.value) }
              : move,
        },
      ];
    }),
  );
}
