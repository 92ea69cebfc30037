/** A form as it stands under its choices. */
import { remembered } from '../../remembered';
import { Choice, Choices } from './choice';
import { Field, Table, takesTyping } from './field';
import { Block, Form } from './form';

export const flatten = (blocks: readonly Block[]): Block[] =>
  blocks.flatMap(block =>
    block.type === 'fold' ? flatten(block.blocks) : block,
  );

export const choicesIn = remembered(
  (blocks: readonly Block[]): readonly Choice[] =>
    flatten(blocks).flatMap(block =>
      block.type === 'choice' ? block.choice : [],
    ),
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

/** In the order that Next takes. */
export const idsIn = (blocks: readonly Block[]): string[] =>
  flatten(blocks).flatMap(block => {
    if (block.type === 'grid') {
      return block.heads.length > 0
        ? block.heads.flatMap((_, at) =>
            block.rows.flatMap(row => row[at] ?? []),
          )
        : block.rows.flat();
    }
    return block.type === 'fields' ? block.ids : [];
  });

/** Every fold, with those inside others. */
export const foldsIn = (
  blocks: readonly Block[],
): Extract<Block, { type: 'fold' }>[] =>
  blocks.flatMap(block =>
    block.type === 'fold' ? [block, ...foldsIn(block.blocks)] : [],
  );

export interface Variant {
  /** Every choice, with the default where none was made. */
  readonly choices: Choices;
  /** By id, those that have a say. */
  readonly fields: ReadonlyMap<string, Field>;
  /** Those that take typing, in order. */
  readonly inputs: readonly Field[];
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
  return { choices, fields, inputs };
}

const variants = new Map<string, Variant>();

/** The same object for the same choices, so that rows which are drawn from it need not be drawn again. */
export function variantOf(form: Form, made: Choices): Variant {
  const key = form.id + JSON.stringify(made);
  const variant = variants.get(key) ?? buildVariant(form, made);
  variants.set(key, variant);
  return variant;
}

export const fieldIn = ({ fields }: Variant, id: string): Field =>
  fields.get(id) as Field;

export const columnsOf = ({ fields }: Variant, of: Table): Field[] =>
  [...fields.values()].filter(({ table }) => table === of);
