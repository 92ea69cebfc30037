import { Fragment, ReactElement, ReactNode } from 'react';
import { Block } from '../../state/forms/define/form';
import { labelOf } from '../../state/forms/present/names';
import { foldContents } from '../../state/forms/present/view';
import { isOverridden } from '../../state/forms/sheet';
import { useStrings } from '../../state/stores/data';
import { PartProps } from './actions';
import { ChoiceRow } from './ChoiceRow';
import { ColumnHeads, FieldRow } from './FieldRow';
import { Fold } from './Fold';
import { InputTable } from './InputTable';

interface Props extends PartProps {
  /** Results that stand among the answers, and so are left out here, except from a grid. */
  readonly moved: readonly string[];
  readonly drawTable?: (part: PartProps) => ReactNode;
}

function BlockView({
  block,
  moved,
  drawTable,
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
      return fields.map(({ id, table }, index) =>
        table ? (
          table !== fields[index - 1]?.table && (
            <Fragment key={id}>
              {drawTable?.(part) ?? (
                <InputTable form={form} table={table} actions={actions} />
              )}
            </Fragment>
          )
        ) : (
          <FieldRow key={id} ids={[id]} {...part} />
        ),
      );
    }
    case 'grid': {
      const rows = block.rows.filter(([id = '']) => variant.fields.has(id));
      return (
        <>
          {block.heads.length > 0 && rows.length > 0 && (
            <ColumnHeads
              heads={block.heads.map(head => labelOf(form, head, strings))}
            />
          )}
          {rows.map(([first = '', ...others]) => (
            <FieldRow
              key={first}
              ids={[first, ...others]}
              moved={moved}
              {...part}
            />
          ))}
        </>
      );
    }
    case 'choice':
      return (
        block.choice.when?.(variant.choices) !== false && (
          <ChoiceRow
            form={form}
            choice={block.choice}
            chosen={
              isOverridden(block.choice, editor.sheet)
                ? undefined
                : variant.choices[block.choice.id]
            }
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
          {open && (
            <Blocks
              blocks={block.blocks}
              moved={moved}
              drawTable={drawTable}
              {...part}
            />
          )}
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
