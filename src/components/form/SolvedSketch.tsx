import { memo, ReactElement } from 'react';
import { AnswerTexts } from '../../state/forms/present/answers';
import { solvedSketch } from '../../state/forms/sketch/sketches';
import { useStrings } from '../../state/stores/data';
import { useLitRow } from '../../state/stores/litRow';
import { GUTTER, usePageWidth } from '../theme';
import { Sketch } from './Sketch';

interface Props {
  readonly answers: AnswerTexts;
  readonly height: number;
}

export const SolvedSketch = memo(
  ({ answers, height }: Props): ReactElement | null => {
    const row = useLitRow(answers);
    const width = usePageWidth() - 2 * GUTTER;
    const sketch = solvedSketch(answers, width, height, useStrings(), row);
    return sketch && <Sketch sketch={sketch} />;
  },
);
