import { ReactElement } from 'react';
import { Form } from '../../state/forms/define/form';
import { fill } from '../../state/forms/edit/script';
import { answersOf } from '../../state/forms/present/answers';
import { linesOf, typedFigures } from '../../state/forms/present/names';
import { workingOf } from '../../state/forms/present/working';
import { solvedSketch } from '../../state/forms/sketch/sketches';
import { solutionOf } from '../../state/forms/solve/solve';
import { DEFAULT_SETTINGS } from '../../state/settings';
import { useStrings } from '../../state/stores/data';
import { useCardWidth } from '../Card';
import { Sketch } from '../form/Sketch';
import { Working } from '../form/Working';
import { ValueLines } from '../lists/ValueLines';

export function FormExample({
  form,
}: {
  readonly form: Form;
}): ReactElement | null {
  const strings = useStrings();
  const width = useCardWidth();
  const { inputs, results } = form.example;
  const solution = solutionOf(
    form,
    fill(form, inputs, DEFAULT_SETTINGS),
    DEFAULT_SETTINGS,
  );
  if (!solution) {
    return null;
  }
  const answers = answersOf(solution);
  const sketch = solvedSketch(answers, width, 170, strings);
  const typed = typedFigures(form, solution.sheet, DEFAULT_SETTINGS).map(
    figure => {
      const given = inputs[figure.id];
      return typeof given === 'object'
        ? { ...figure, text: given.join(', ') }
        : figure;
    },
  );
  return (
    <>
      <ValueLines lines={linesOf(form, typed, strings)} />
      <ValueLines
        solved
        lines={linesOf(
          form,
          Object.entries(results).map(([id, text = '']) => ({ id, text })),
          strings,
        )}
      />
      {sketch && <Sketch sketch={sketch} />}
      <Working lines={workingOf(answers, strings)} />
    </>
  );
}
