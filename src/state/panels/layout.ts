/** Questions about a form's blocks. */
import { Block, Choice, Choices, Field, Form } from './form';

export const flatten = (blocks: readonly Block[]): Block[] =>
  blocks.flatMap(block =>
    block.type === 'fold' ? flatten(block.blocks) : block,
  );

export const choiceList = (form: Form): Choice[] =>
  flatten(form.layout).flatMap(block =>
    block.type === 'choice' ? block.choice : [],
  );

/** Every choice of the form, with the default where none of its options was made. */
export const choicesOf = (form: Form, made: Choices): Choices =>
  Object.fromEntries(
    choiceList(form).map(({ id, options }) => [
      id,
      options.find(option => option === made[id]) ?? options[0],
    ]),
  );

/** With no choices given, every block counts. */
export const shownBlocks = (
  blocks: readonly Block[],
  choices?: Choices,
): Block[] =>
  blocks.filter(block => !choices || (block.when?.(choices) ?? true));

/** In the order that Next takes: down the Now column, then down the New. */
export const inputsOf = (
  blocks: readonly Block[],
  choices?: Choices,
): Field[] =>
  shownBlocks(blocks, choices).flatMap(block => {
    switch (block.type) {
      case 'inputs':
        return block.fields;
      case 'pairs':
        return [
          ...block.rows.map(([now]) => now),
          ...block.rows.map(([, next]) => next),
        ];
      case 'readings':
        return block.field;
      case 'fold':
        return inputsOf(block.blocks, choices);
      default:
        return [];
    }
  });

/** Every field that can show a value: inputs, then results. */
export const fieldsOf = (
  blocks: readonly Block[],
  choices?: Choices,
): Field[] => [
  ...inputsOf(blocks, choices),
  ...shownBlocks(flatten(blocks), choices).flatMap(block =>
    block.type === 'outputs' || block.type === 'answers' ? block.fields : [],
  ),
];
