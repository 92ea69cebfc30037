import { parseKeys } from '../src/state/calculator/keys';
import { mainLine } from '../src/state/calculator/readout';
import { pressAll } from '../src/state/calculator/reducer';
import { Form, Script } from '../src/state/forms/define/form';
import {
  BLANK_EDITOR,
  Editor,
  shownOutcome,
  submit,
} from '../src/state/forms/edit/editor';
import { fill } from '../src/state/forms/edit/script';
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
  /** Typed and solved first, with no Clear after. */
  readonly earlier?: Script;
  readonly inputs?: Script;
  readonly settings?: Partial<Settings>;
}

export type Reply =
  | { display: string }
  | { error: string }
  | {
      results: Record<string, string | readonly string[]>;
      notes: string[];
      caveats?: string[];
    };

export const typeAndSolve = (
  form: Form,
  editor: Editor,
  script: Script,
  settings: Settings,
): Editor =>
  submit(
    form,
    { ...editor, sheet: fill(form, script, settings, editor.sheet) },
    settings,
  );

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
  const start = given.earlier
    ? typeAndSolve(form, BLANK_EDITOR, given.earlier, settings)
    : BLANK_EDITOR;
  const editor = typeAndSolve(form, start, given.inputs ?? {}, settings);
  const outcome = shownOutcome(form, editor, settings) as Solution | Failure;
  if (outcome instanceof Failure) {
    return { error: strings.headlines[outcome.fault.headline] };
  }
  const answers = answersOf(outcome);
  const messages = messagesOf(answers, editor, strings);
  const inTone = (wanted: string): string[] =>
    messages.filter(({ tone }) => tone === wanted).map(({ id }) => id);
  // A value that stays as typed because the others give the same is a result all the same.
  const confirmed = outcome.confirmed.flatMap(id => {
    const value = outcome.values.get(id);
    return value
      ? [
          [
            id,
            outcome.variant.fields
              .get(id)
              ?.measure.text(value, outcome.context),
          ],
        ]
      : [];
  });
  return {
    results: Object.fromEntries([
      ...[...answers.results].map(([id, { text }]) => [id, text]),
      ...confirmed,
      ...answers.lists,
    ]),
    notes: inTone('red'),
    ...(inTone('amber').length > 0 && { caveats: inTone('amber') }),
  };
}
