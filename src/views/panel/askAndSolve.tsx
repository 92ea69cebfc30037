/** Solve, with the questions that it may have to ask first. */
import { ReactElement } from 'react';
import { OptionsDialog } from '../../components/dialogs/OptionsDialog';
import { StillUseDialog } from '../../components/dialogs/StillUseDialog';
import { Words } from '../../components/Words';
import { Form } from '../../state/forms/define/form';
import { answerQuestion, Question } from '../../state/forms/job/solveJob';
import { Line, linesOf, typedFigures } from '../../state/forms/present/names';
import { mapValues } from '../../state/forms/sheet';
import { currentSettings, currentStrings } from '../../state/stores/data';
import { solveForm, Solver } from '../../state/stores/forms';
import { editorOf } from '../../state/stores/jobs';
import { PanelId } from '../../state/strings/catalogue';
import { closeDialog, showDialog } from '../DialogScreen';
import { askToUpdateEnded } from '../saving/askToUpdate';

/** A panel's own way to ask whether kept values are still to be used. */
export type AskStillUse = (
  form: Form,
  lines: readonly Line[],
  solve: (solver: Solver) => void,
) => ReactElement;

function keptValues(
  form: Form,
  { ids }: Question,
): (readonly [string, Line])[] {
  const kept = mapValues(editorOf(form).sheet, value =>
    value.kept ? value : null,
  );
  const figures = typedFigures(form, kept, currentSettings());
  return ids.flatMap(id =>
    linesOf(
      form,
      figures.filter(figure => figure.id === id),
      currentStrings(),
    ).map(line => [id, line] as const),
  );
}

export function askAndSolve(
  panel: PanelId,
  form: Form,
  askStillUse?: AskStillUse,
  solver?: Solver,
): void {
  const { question, ended } = solveForm(panel, form, solver);
  if (ended) {
    askToUpdateEnded(panel, form, ended);
  }
  if (!question) {
    return;
  }
  const { form: words } = currentStrings();
  const values = keptValues(form, question);
  const solve = (next: Solver): void =>
    askAndSolve(panel, form, askStillUse, next);
  const answer = (leftOut: readonly string[]): void =>
    solve((job, _, settings) =>
      answerQuestion(job, form, question, leftOut, settings),
    );
  showDialog(
    question.asks === 'stillUse' ? (
      (askStillUse?.(
        form,
        values.map(([, line]) => line),
        solve,
      ) ?? (
        <StillUseDialog
          values={values}
          onAnswer={answer}
          onClose={closeDialog}
        />
      ))
    ) : (
      <OptionsDialog
        title={words.whichGivesWay}
        onClose={closeDialog}
        options={values.map(([id, line]) => ({
          testID: `drop-${id}`,
          label: line.join(' '),
          onPress: () => answer([id]),
        }))}
      >
        <Words tone="muted">{words.oneTooMany}</Words>
      </OptionsDialog>
    ),
  );
}
