import { ReactElement } from 'react';
import { labelOf } from '../../state/forms/present/names';
import { FormView } from '../../state/forms/present/view';
import { Flag, isWrong } from '../../state/panels/fan/traverse/flags';
import {
  pointName,
  probeGridOf,
} from '../../state/panels/fan/traverse/probeGrid';
import { useStrings } from '../../state/stores/data';
import { PlaceLine } from '../form/PlaceLine';
import { useFlags } from './useFlags';

interface Props {
  readonly view: FormView;
  readonly row: number;
}

const allFlags = (flags: readonly Flag[]): readonly Flag[] => flags;

/** Above the keypad: the point being read, and any reading that looks wrong. */
export function ProbeLine({ view, row }: Props): ReactElement {
  const strings = useStrings();
  const { form, editor, settings, failure } = view;
  const { sheet } = editor;
  const grid = probeGridOf(sheet, settings);
  const flags = useFlags(allFlags);
  const count = flags.filter(Boolean).length;
  const place = pointName(grid, sheet, row, strings);
  const wrong = isWrong(flags[row]) ? row : flags.findIndex(isWrong);
  const warning =
    wrong < 0 || failure
      ? ''
      : labelOf(form, flags[wrong] ?? '', strings).replace(
          '{place}',
          pointName(grid, sheet, wrong, strings),
        );
  const tally = grid ? strings.form.countOf(count, grid.points) : String(count);
  return <PlaceLine place={place} tally={tally} warning={warning} />;
}
