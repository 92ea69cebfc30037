import { ReactElement, ReactNode, useDeferredValue } from 'react';
import { Message } from '../../state/forms/present/messages';
import { leadingGrid, placementOf } from '../../state/forms/present/view';
import { usedOutOfSight } from '../../state/forms/present/working';
import { useStrings } from '../../state/stores/data';
import { Phrases } from '../Phrases';
import { Words } from '../Words';
import { PartProps } from './actions';
import { AnswerRows } from './AnswerRows';
import { AnswerTiles } from './AnswerTiles';
import { Blocks } from './Blocks';
import { Messages } from './Messages';
import { Remark } from './Remark';
import { ResultTables } from './ResultTables';
import { SolvedSketch } from './SolvedSketch';

/** The first frame after Solve has this many of the other answers. The rest are below the fold, and follow it. */
const FIRST_ROWS = 2;

/** What a panel may add to the body, or draw its own way. */
export interface BodyParts {
  readonly drawTable?: (part: PartProps) => ReactNode;
  readonly afterAnswers?: (part: PartProps) => ReactNode;
}

interface Props extends PartProps, BodyParts {
  readonly messages: readonly Message[];
}

/** While the keypad is up, the inputs come first. Once it is away, the answers do, with anything red next to the main one. */
export function FormBody({
  messages,
  drawTable,
  afterAnswers,
  ...part
}: Props): ReactElement {
  const { view } = part;
  const { form, answers, answered, editor } = view;
  const strings = useStrings();
  const { top, rest } = placementOf(view);
  const isSettled = useDeferredValue(answered);
  const shown = answered ? answers : null;
  const red = messages.filter(({ tone }) => tone === 'red');
  const leads = red.length > 0 ? 1 : top.length;
  const grid = leadingGrid(form);
  const blocks = {
    ...part,
    moved: answered ? [...top, ...rest] : [],
    drawTable,
  };
  const used = shown ? usedOutOfSight(shown, editor.openFolds, strings) : [];

  const using = used.length > 0 && (
    <Phrases
      testID="using"
      label={strings.form.using}
      lines={used}
      tone="muted"
    />
  );
  const { needs, footnote } = form.words[strings.language];
  const tail = shown && (
    <>
      <ResultTables answers={shown} />
      {afterAnswers?.(part)}
      {footnote && <Remark text={footnote} />}
      <Words role="heading" aria-level={2} bold size={13} tone="muted">
        {strings.form.inputs}
      </Words>
    </>
  );
  if (shown && form.pattern) {
    return (
      <>
        <Messages messages={messages} {...part} />
        {using}
        <AnswerTiles {...part} />
        {tail}
        {isSettled && <Blocks blocks={form.layout} {...blocks} />}
      </>
    );
  }

  return (
    <>
      {shown ? (
        <AnswerRows leads ids={top.slice(0, leads)} {...part} />
      ) : (
        <Remark text={needs} />
      )}
      <Messages messages={red} {...part} />
      <AnswerRows ids={top.slice(leads)} {...part} />
      <Messages messages={messages.slice(red.length)} {...part} />
      <Blocks blocks={grid} {...blocks} />
      {shown && (
        <>
          <SolvedSketch
            answers={shown}
            height={drawTable || form.listings ? 130 : 184}
          />
          {using}
          <AnswerRows
            ids={isSettled ? rest : rest.slice(0, FIRST_ROWS)}
            {...part}
          />
          {tail}
        </>
      )}
      <Blocks blocks={form.layout.slice(grid.length)} {...blocks} />
      {answers && !answered && <AnswerRows ids={rest} {...part} />}
    </>
  );
}
