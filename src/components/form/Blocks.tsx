import { memo, ReactElement, ReactNode } from 'react';
import { Block } from '../../state/panels/form';
import { foldSummary, looksTheSame } from '../../state/panels/formView';
import { inputsOf, shownBlocks } from '../../state/panels/layout';
import { useStrings } from '../../state/stores/data';

import { PillChoice } from '../Pills';
import { Words } from '../Words';
import { Answers, Outputs } from './Answers';
import { ColumnHeads, FieldRow, PartProps } from './FieldRow';
import { Fold } from './Fold';
import { PowerChart } from './PowerChart';
import { Readings } from './Readings';

function BlockView({
  block,
  ...part
}: PartProps & { readonly block: Block }): ReactNode {
  const { view, actions } = part;
  const { solution, shown } = view;
  const strings = useStrings();
  switch (block.type) {
    case 'inputs':
      return block.fields.map(field => (
        <FieldRow key={field.id} fields={[field]} {...part} />
      ));
    case 'pairs':
      return (
        <>
          <ColumnHeads />
          {block.rows.map(row => (
            <FieldRow key={row[0].id} fields={row} {...part} />
          ))}
        </>
      );
    case 'readings':
      return <Readings field={block.field} {...part} />;
    case 'choice': {
      const { id, options } = block.choice;
      return (
        <PillChoice
          testID={`choice-${id}`}
          label={strings.choices[id]}
          options={options}
          chosen={view.choices[id]}
          nameOf={option => strings.options[option]}
          onChoose={option => actions.choose({ [id]: option })}
        />
      );
    }
    case 'outputs':
      return <Outputs fields={block.fields} {...part} />;
    case 'answers':
      return <Answers {...block} {...part} />;
    case 'fold':
      return (
        <Fold
          id={block.id}
          summary={
            foldSummary(view, block.blocks) ||
            (block.id === 'air' ? strings.panel.standardAir : '')
          }
          open={view.editor.openFolds.includes(block.id)}
          onToggle={actions.toggleFold}
        >
          <Blocks blocks={block.blocks} {...part} />
        </Fold>
      );
    case 'chart':
      return (
        solution &&
        shown && (
          <>
            <PowerChart solution={solution} shown={shown} />
            <Words size={13} tone="muted">
              {strings.panel.sameFan}
            </Words>
          </>
        )
      );
  }
}

const StableBlock = memo(
  BlockView,
  (a, b) =>
    a.block === b.block &&
    a.actions === b.actions &&
    looksTheSame(inputsOf([a.block]), a.view, b.view),
);

export function Blocks({
  blocks,
  ...part
}: PartProps & { readonly blocks: readonly Block[] }): ReactElement {
  return (
    <>
      {shownBlocks(blocks, part.view.choices).map(block => (
        <StableBlock key={blocks.indexOf(block)} block={block} {...part} />
      ))}
    </>
  );
}
