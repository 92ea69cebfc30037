/** Work in progress: the calculation on the display, each job's forms, and the app's place among them. */
import * as v from 'valibot';
import { Format, validBy } from './format';
import { calculatorSchema } from './storedCalculator';
import { sheetSchema } from './storedSheet';

const place = v.object({
  field: v.string(),
  index: v.nullable(
    v.pipe(v.number(), v.integer(), v.minValue(0), v.maxValue(200)),
  ),
});

const workSchema = v.variant('kind', [
  calculatorSchema,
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
