/** Where the user is in Balance. */
import { focusOn } from '../forms/edit/editor';
import { submit } from '../forms/edit/submit';
import { inputKey } from '../forms/input';
import { cellsOf, isFilled } from '../forms/sheet';
import { solutionOf } from '../forms/solve/solve';
import { outlets } from '../panels/fan/outlets/form';
import { keepFirstPass } from '../panels/fan/outlets/passes';
import { stepsOf } from '../panels/fan/outlets/walk';
import { currentSettings } from './data';
import { fanJob } from './fan';
import { edit, editorOf, setJob, setTab, tabOf, useTab } from './jobs';
import { notify } from './notices';

/** Where Balance keeps its step. */
export const BALANCE = 'balance';
/** The table that the step is for. */
const BALANCED = 'balanced';

const stepIn = (tab = '0'): number => Number(tab);

export const useBalanceStep = (): number => stepIn(useTab(BALANCE));

/** Balance is on for as long as the keypad is on the key's reading. */
export function goToBalanceStep(step: number): void {
  setTab(BALANCE, String(step));
  edit(outlets, editor =>
    focusOn({ ...editor, isSameJob: true }, { id: 'keyAgain' }),
  );
}

/** Goes on from where it stopped, unless the table has changed since. Dampers are about to move, so the first pass is kept. */
export function startBalancing(): void {
  const table = ['designs', 'factors', 'readings']
    .flatMap(id => cellsOf(editorOf(outlets).sheet, id))
    .map(cell => cell && inputKey(cell.input))
    .join();
  const solution = solutionOf(
    outlets,
    editorOf(outlets).sheet,
    currentSettings(),
  );
  const at = stepIn(tabOf(BALANCE));
  const goesOn =
    tabOf(BALANCED) === table &&
    solution &&
    stepsOf(solution)[at]?.does === 'set';
  setTab(BALANCED, table);
  setJob(outlets, keepFirstPass(fanJob(), currentSettings()));
  goToBalanceStep(goesOn ? at : 0);
}

/** A reading that is being typed is taken first, so that the target it gives is seen before the next damper. */
export function advanceBalance(): void {
  const { sheet, selected } = editorOf(outlets);
  const solution = solutionOf(outlets, sheet, currentSettings());
  const at = stepIn(tabOf(BALANCE));
  const does = solution && stepsOf(solution)[at]?.does;
  // Every target rests on what the key reads once it has been opened.
  const needsKey = does === 'openKey' && !isFilled(sheet.values.keyAgain);
  const staysHere = !solution || needsKey || (!selected && does === 'set');
  if (needsKey) {
    notify('readKeyFirst');
  }
  goToBalanceStep(staysHere ? at : at + 1);
}

export const stopBalancing = (): void =>
  edit(outlets, editor => ({
    ...submit(outlets, editor, currentSettings()),
    isSameJob: true,
  }));
