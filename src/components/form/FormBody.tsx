import { ReactElement, useDeferredValue } from 'react';
import { Message } from '../../state/forms/present/messages';
import { wordsOf } from '../../state/forms/present/names';
import { placementOf } from '../../state/forms/present/view';
import { usedOutOfSight } from '../../state/forms/present/working';
import { useStrings } from '../../state/stores/data';
import { Phrases } from '../Phrases';
import { Words } from '../Words';
import { PartProps } from './actions';
import { AnswerRows } from './AnswerRows';
import { Blocks } from './Blocks';
import { Chart } from './Chart';
import { Marks } from './Marks';
import { Messages } from './Messages';
import { Remark } from './Remark';
import { SolvedSketch } from './SolvedSketch';

/** The first frame after Solve has this many of the other answers. The rest are below the fold, and follow it. */
const FIRST_ROWS = 2;

/** While the keypad is up, the inputs come first. Once it is away, the answers do. */
export function FormBody({
  messages,
  ...part
}: PartProps & { readonly messages: readonly Message[] }): ReactElement {
  const { view, actions } = part;
  const { form, answers, answered } = view;
  const strings = useStrings();
  const words = form.words[strings.language];
  const { top, rest } = placementOf(view);
  const moved = answered ? [...top, ...rest] : [];
  const isSettled = useDeferredValue(answered);
  const shown = answered ? answers : null;
  // A table of Now and New is an answer as much as an input, so it stays near the top.
  const table = form.layout.slice(0, form.layout[0]?.type === 'pairs' ? 1 : 0);

  return (
    <>
      {shown ? (
        <AnswerRows leads ids={top} {...part} />
      ) : (
        <Remark text={words.needs} />
      )}
      <Messages messages={messages} {...part} />
      <Blocks blocks={table} moved={moved} {...part} />
      {shown && (
        <>
          <SolvedSketch answers={shown} height={form.listing ? 130 : 184} />
          <Phrases
            testID="using"
            label={strings.form.using}
            lines={usedOutOfSight(shown, strings)}
            tone="muted"
          />
          <AnswerRows
            ids={isSettled ? rest : rest.slice(0, FIRST_ROWS)}
            {...part}
          />
          {[...shown.lists].map(([id, marks]) => (
            <Marks
              key={id}
              id={id}
              words={wordsOf(form, id, strings)}
              marks={marks}
              onShare={actions.share}
            />
          ))}
          <Chart answers={shown} />
          <Words role="heading" aria-level={2} bold size={13} tone="muted">
            {strings.form.inputs}
          </Words>
        </>
      )}
      <Blocks
        blocks={form.layout.slice(table.length)}
        moved={moved}
        {...part}
      />
      {answers && !answered && <AnswerRows ids={rest} {...part} />}
    </>
  );
}
