import { parseKeys } from '../src/state/calculator/keys';
import { mainLine } from '../src/state/calculator/readout';
import { pressAll } from '../src/state/calculator/reducer';
import { Form, Script } from '../src/state/forms/define/form';
import { shownOutcome } from '../src/state/forms/edit/editor';
import { fill } from '../src/state/forms/edit/script';
import {
  BLANK_JOB,
  editorIn,
  Job,
  withEditor,
} from '../src/state/forms/job/job';
import {
  answerQuestion,
  solveJob,
  Solving,
} from '../src/state/forms/job/solveJob';
import { answersOf } from '../src/state/forms/present/answers';
import { messagesOf } from '../src/state/forms/present/messages';
import { Failure } from '../src/state/forms/solve/failure';
import { Solution } from '../src/state/forms/solve/solve';
import { Fault } from '../src/state/math/fault';
import { formById, FORMS } from '../src/state/panels';
import { DEFAULT_SETTINGS, Settings } from '../src/state/settings';
import { CATALOGUE } from '../src/state/strings/catalogue';

export interface Case {
  readonly keys?: string;
  readonly panel?: string;
  /** Typed and solved first, with no New after. */
  readonly earlier?: Script;
  readonly inputs?: Script;
  /** Answers a question with the kept values to leave out. */
  readonly drop?: readonly string[];
  readonly settings?: Partial<Settings>;
}

export type Reply =
  | { display: string }
  | { error: string }
  | { asks: readonly string[] }
  | {
      results: Record<string, string | readonly string[]>;
      notes: string[];
      caveats?: string[];
    };

function typeAndSolve(
  form: Form,
  job: Job,
  script: Script,
  settings: Settings,
): Solving {
  const editor = editorIn(job, form);
  const sheet = fill(form, script, settings, editor.sheet);
  return solveJob(withEditor(job, form, { ...editor, sheet }), form, settings);
}

/** Runs one case, from a fresh start, through what the screens use. */
export function replayCase(given: Case): Reply {
  const settings = { ...DEFAULT_SETTINGS, ...given.settings };
  const strings = CATALOGUE[settings.language === 'es' ? 'es' : 'en'];
  if (given.keys !== undefined) {
    const line = mainLine(
      pressAll(parseKeys(given.keys), settings).calculation,
      settings,
    );
    return {
      display: line instanceof Fault ? strings.headlines[line.headline] : line,
    };
  }
  const form = formById(given.panel);
  if (!form) {
    throw new Error(
      `A case needs keys, or a panel: ${FORMS.map(({ id }) => id).join(', ')}`,
    );
  }
  const { earlier, inputs = {}, drop } = given;
  const start = earlier
    ? typeAndSolve(form, BLANK_JOB, earlier, settings).job
    : BLANK_JOB;
  const first = typeAndSolve(form, start, inputs, settings);
  const { job, question } =
    first.question && drop
      ? answerQuestion(first.job, form, first.question, drop, settings)
      : first;
  if (question) {
    return { asks: question.ids };
  }
  const editor = editorIn(job, form);
  const outcome = shownOutcome(form, editor, settings) as Solution | Failure;
  if (outcome instanceof Failure) {
    return { error: strings.headlines[outcome.fault.headline] };
  }
  const answers = answersOf(outcome);
  const messages = messagesOf(
    answers,
    editor.solve?.submitted ?? editor.sheet,
    strings,
  );
  const inTone = (wanted: string): string[] =>
    messages.filter(({ tone }) => tone === wanted).map(({ id }) => id);
  return {
    results: Object.fromEntries([
      ...[...answers.results].map(([id, { text }]) => [id, text]),
      ...answers.columns,
    ]),
    notes: inTone('red'),
    ...(inTone('amber').length > 0 && { caveats: inTone('amber') }),
  };
}
