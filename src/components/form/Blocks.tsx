import { ReactElement, ReactNode } from 'react';
import { Block } from '../../state/forms/define/form';
import { labelOf } from '../../state/forms/present/names';
import { foldContents } from '../../state/forms/present/view';
import { useStrings } from '../../state/stores/data';
import { PartProps } from './actions';
import { AnswerRows } from './AnswerRows';
import { ChoiceRow } from './ChoiceRow';
import { ColumnHeads, FieldRow } from './FieldRow';
import { Fold } from './Fold';
import { ItemGrid } from './ItemGrid';

interface Props extends PartProps {
  /** Results that stand among the answers, and so are left out here, except from a table. */
  readonly moved: readonly string[];
}

function BlockView({
  block,
  moved,
  ...part
}: Props & { readonly block: Block }): ReactNode {
  const { view, actions } = part;
  const { form, variant, editor } = view;
  const strings = useStrings();
  switch (block.type) {
    case 'fields': {
      const fields = block.ids.flatMap(id =>
        moved.includes(id) ? [] : (variant.fields.get(id) ?? []),
      );
      const results = fields
        .filter(({ role }) => role === 'result')
        .map(({ id }) => id);
      return (
        <>
          {fields.map(field =>
            field.role === 'items' ? (
              <ItemGrid key={field.id} field={field} {...part} />
            ) : (
              field.role === 'input' && (
                <FieldRow key={field.id} ids={[field.id]} {...part} />
              )
            ),
          )}
          {view.answers && <AnswerRows ids={results} {...part} />}
        </>
      );
    }
    case 'pairs':
      return (
        <>
          <ColumnHeads />
          {block.rows.map(
            row =>
              variant.fields.has(row[0]) && (
                <FieldRow key={row[0]} ids={row} moved={moved} {...part} />
              ),
          )}
        </>
      );
    case 'choice':
      return (
        block.choice.when?.(variant.choices) !== false && (
          <ChoiceRow
            form={form}
            choice={block.choice}
            chosen={variant.choices[block.choice.id]}
            onChoose={actions.choose}
          />
        )
      );
    case 'fold': {
      const open = editor.openFolds.includes(block.id);
      const { options, values } = foldContents(view, open ? [] : block.blocks);
      return (
        <>
          <Fold
            id={block.id}
            title={labelOf(form, block.id, strings)}
            summary={[
              ...options.map(option => labelOf(form, option, strings)),
              ...values,
            ].join(' · ')}
            open={open}
            onToggle={actions.toggleFold}
          />
          {open && <Blocks blocks={block.blocks} moved={moved} {...part} />}
        </>
      );
    }
  }
}

export function Blocks({
  blocks,
  ...rest
}: Props & { readonly blocks: readonly Block[] }): ReactElement[] {
  return blocks.map((block, index) => (
    <BlockView key={index} block={block} {...rest} />
  ));
}
