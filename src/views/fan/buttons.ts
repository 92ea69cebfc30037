/** The fan job's buttons. Once a form is solved, the main one is the job's next step. */
import { Action } from '../../components/ButtonRow';
import { FormView } from '../../state/forms/present/view';
import { cellsOf } from '../../state/forms/sheet';
import { fanLaws } from '../../state/panels/fan/fanLaws/form';
import { SOURCES } from '../../state/panels/fan/job/link';
import { JOB_WORDS } from '../../state/panels/fan/job/words';
import { outlets } from '../../state/panels/fan/outlets/form';
import { rowsToSet } from '../../state/panels/fan/outlets/walk';
import { startBalancing } from '../../state/stores/balance';
import { clearReadingsOf, startNewFan } from '../../state/stores/fan';
import { showTab } from '../../state/stores/jobs';
import type { Language } from '../../state/strings/types';
import { Buttons } from '../panel/FormPane';
import { afterUpdating } from '../saving/askToUpdate';
import { askAndMeasureAgain, askAndReadAgain, askAndTake } from './questions';

export const REPORT = 'report';

export function jobActions(
  language: Language,
): Record<
  'newFan' | 'measureAgain' | 'readAgain' | 'balance' | 'report',
  Action
> {
  const words = JOB_WORDS[language];
  return {
    newFan: {
      testID: 'new-fan',
      label: words.newFan,
      onPress: () => afterUpdating([fanLaws], startNewFan),
    },
    measureAgain: {
      testID: 'measure-again',
      label: words.measureAgain,
      onPress: () => askAndMeasureAgain(),
    },
    readAgain: {
      testID: 'read-again',
      label: words.readAgain,
      onPress: askAndReadAgain,
    },
    balance: {
      testID: 'balance',
      label: words.balance,
      onPress: startBalancing,
    },
    report: {
      testID: 'open-report',
      label: words.report,
      onPress: () => showTab('fan', REPORT),
    },
  };
}

const present = (...actions: (Action | false | null | undefined)[]): Action[] =>
  actions.flatMap(action => action || []);

export function fanButtons(
  { form, answers, editor }: FormView,
  working: Action | null,
  language: Language,
): Buttons {
  const words = JOB_WORDS[language];
  const { newFan, measureAgain, readAgain, balance, report } =
    jobActions(language);
  const clear = cellsOf(editor.sheet, 'readings').length > 0 && {
    testID: 'clear-readings',
    label: words.clearReadings,
    onPress: () => clearReadingsOf(form),
  };
  if (!working || !answers) {
    return { main: [], more: present(clear, newFan) };
  }
  const source = SOURCES.find(
    one => one.form === form && answers.results.has(one.answer),
  );
  const take = source && {
    testID: 'carry',
    label: words.carry,
    onPress: () => askAndTake(source),
  };
  const has = (note: string): boolean =>
    answers.solution.notes.some(({ id }) => id === note);
  const mayBalance =
    form === outlets && rowsToSet(answers.solution).length > 0 && balance;
  const next =
    form === fanLaws
      ? measureAgain
      : (has('deadOutlet') && readAgain) ||
        (has('outOfProportion') && mayBalance) ||
        (has('balanced') ? report : (take ?? report));
  const first = form === outlets && next !== readAgain ? readAgain : working;
  return {
    main: [first, { ...next, filled: true }],
    more: present(mayBalance, take, working, clear, newFan).filter(
      action => action !== first && action !== next,
    ),
  };
}
