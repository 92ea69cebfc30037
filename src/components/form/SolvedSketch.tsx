import { memo, ReactElement } from 'react';
import { Answers } from '../../state/forms/present/answers';
import { solvedSketch } from '../../state/forms/sketch/sketches';
import { useStrings } from '../../state/stores/data';
import { GUTTER, usePageWidth } from '../theme';
import { Sketch } from './Sketch';

interface Props {
  readonly answers: Answers;
  readonly height: number;
}

export const SolvedSketch = memo(
  ({ answers, height }: Props): ReactElement | null => {
    const width = usePageWidth() - 2 * GUTTER;
    const sketch = solvedSketch(answers, width, height, useStrings());
    return sketch && <Sketch sketch={sketch} />;
  },
);
