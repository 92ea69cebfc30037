/** A form as it stands under its choices. */
import { Choice, Choices } from './choice';
import { Field, takesTyping } from './field';
import { Block, Form } from './form';

export const flatten = (blocks: readonly Block[]): Block[] =>
  blocks.flatMap(block =>
    block.type === 'fold' ? flatten(block.blocks) : block,
  );

export const choicesIn = (blocks: readonly Block[]): Choice[] =>
  flatten(blocks).flatMap(block =>
    block.type === 'choice' ? block.choice : [],
  );

/** The choices that have a say and are not at their default. */
export const changedIn = (
  blocks: readonly Block[],
  choices: Choices,
): Choice[] =>
  choicesIn(blocks).filter(
    ({ id, options, when }) =>
      choices[id] !== options[0] && (when?.(choices) ?? true),
  );

/** In the order that Next takes: down the Now column, then down the New. */
export const idsIn = (blocks: readonly Block[]): string[] =>
  flatten(blocks).flatMap(block => {
    if (block.type === 'pairs') {
      return [
        ...block.rows.map(([now]) => now),
        ...block.rows.map(([, next]) => next),
      ];
    }
    return block.type === 'fields' ? block.ids : [];
  });

export interface Variant {
  /** Every choice, with the default where none was made. */
  readonly choices: Choices;
  /** By id, those that have a say. */
  readonly fields: ReadonlyMap<string, Field>;
  /** Those that take typing, in order. */
  readonly inputs: readonly Field[];
  readonly list: Field | undefined;
}

function buildVariant(form: Form, made: Choices): Variant {
  const choices = Object.fromEntries(
    choicesIn(form.layout).map(({ id, options }) => [
      id,
      options.find(option => option === made[id]) ?? options[0],
    ]),
  );
  const fields = new Map(
    form.fields
      .filter(field => field.when?.(choices) ?? true)
      .map(field => [field.id, { ...field, ...field.varies?.(choices) }]),
  );
  const inputs = idsIn(form.layout)
    .flatMap(id => fields.get(id) ?? [])
    .filter(takesTyping);
  return {
    choices,
    fields,
    inputs,
    list: inputs.find(({ role }) => role === 'items'),
  };
}

const variants = new Map<string, Variant>();

/** The same object for the same choices, so that rows which are drawn from it need not be drawn again. */
export function variantOf(form: Form, made: Choices): Variant {
  const key = form.id + JSON.stringify(made);
  const variant = variants.get(key) ?? buildVariant(form, made);
  variants.set(key, variant);
  return variant;
}
