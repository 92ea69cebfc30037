import { memo, ReactElement } from 'react';
import { AnswerTexts } from '../../state/forms/present/answers';
import { solvedSketch } from '../../state/forms/sketch/sketches';
import { useStrings } from '../../state/stores/data';
import { GUTTER, usePageWidth } from '../theme';
import { Sketch } from './Sketch';

interface Props {
  readonly answers: AnswerTexts;
  readonly height: number;
  /** The `rowKey` of the row of results to light. */
  readonly row?: string;
}

export const SolvedSketch = memo(
  ({ answers, height, row }: Props): ReactElement | null => {
    const width = usePageWidth() - 2 * GUTTER;
    const sketch = solvedSketch(answers, width, height, useStrings(), row);
    return sketch && <Sketch sketch={sketch} />;
  },
);
