/** A form's notes and errors, in words. */
import { Settings } from '../../settings';
import { causeOf } from '../../strings/describe';
import { spoken } from '../../strings/spoken';
import type { Strings } from '../../strings/types';
import { Field } from '../define/field';
import { Form, Note } from '../define/form';
import { variantOf } from '../define/layout';
import { NoteWords } from '../define/words';
import { Editor, isSolved } from '../edit/editor';
import { inputText } from '../input';
import { isFilled, Sheet, typedIn } from '../sheet';
import { Failure } from '../solve/failure';
import { contextOf, Solution } from '../solve/solve';
import { Answers, safely } from './answers';
import { inOneLine, itemName, nameOf } from './names';

export interface Message extends Pick<Note, 'id' | 'tone' | 'meter'> {
  readonly headline: string;
  readonly advice: string;
}

type TextOf = (id: string) => string | undefined;

/** Null if a value in it is not known. */
function filled(sentence: string, textOf: TextOf): string | null {
  let isWhole = true;
  const text = sentence.replace(/{([\w,]+)}/g, (_, ids: string) => {
    const known = ids.split(',').flatMap(id => textOf(id) ?? []);
    isWhole &&= known.length > 0;
    return known.join(', ');
  });
  return isWhole ? text : null;
}

export function noteMessage(
  form: Form,
  note: Note,
  textOf: TextOf,
  strings: Strings,
): Message {
  const shared: Partial<Record<string, NoteWords>> = strings.form.notes;
  const [headline, ...advice] = form.words[strings.language].notes?.[note.id] ??
    shared[note.id] ?? [note.id];
  const names = note.names?.map(id => nameOf(form, id, strings)).join(', ');
  const lookup: TextOf = id => (id === 'names' ? names : textOf(id));
  return {
    ...note,
    headline: filled(headline, lookup) ?? headline.replace(/:? ?{\w+}/g, ''),
    advice: advice
      .flatMap(sentence => filled(sentence, lookup) ?? [])
      .join(' '),
  };
}

/** The notes that are worth keeping with an answer: the form's own, and not the good news. */
export const ownWarnings = ({
  form,
  notes,
}: Solution): (Note & { tone: 'red' | 'amber' })[] =>
  notes.flatMap(note =>
    note.tone !== 'good' && form.words.en.notes?.[note.id]
      ? { ...note, tone: note.tone }
      : [],
  );

/** What the last Solve made of the values that were left from the one before. */
function leftOverMessages(
  { solution }: Answers,
  editor: Editor,
  strings: Strings,
): Message[] {
  const { form, variant, context } = solution;
  const { replaced = [], before } = (isSolved(editor) && editor.solve) || {};
  const were = inOneLine(
    replaced.map(({ id, input }) => [
      nameOf(form, id, strings),
      inputText(
        input,
        (variant.fields.get(id) as Field).measure,
        context.settings,
      ),
    ]),
  );
  const items = before?.items.filter(isFilled) ?? [];
  const kept = items.filter(({ age }) => age === 'old').length;
  const facts: Partial<Record<string, string>> = {
    were,
    kept: String(kept),
    count: String(items.length),
  };
  // One new item is a correction. More may be a new job that was left half done.
  return [
    were && 'replaced',
    kept > 0 && items.length - kept > 1 && 'keptItems',
  ].flatMap(id =>
    id
      ? noteMessage(form, { id, tone: 'amber' }, name => facts[name], strings)
      : [],
  );
}

/** While a value is still needed the keypad stays, so what is known so far is said with it. */
function solvedMessage(
  { solution: { form }, textOf, lead }: Answers,
  note: Note,
  strings: Strings,
): Message {
  const message = noteMessage(form, note, textOf, strings);
  return note.id === 'needsMore' && lead
    ? {
        ...message,
        advice: `${nameOf(form, lead.nameId, strings)}: ${lead.text}`,
      }
    : message;
}

export const messagesOf = (
  answers: Answers,
  editor: Editor,
  strings: Strings,
): Message[] => [
  ...answers.solution.notes.map(note => solvedMessage(answers, note, strings)),
  ...leftOverMessages(answers, editor, strings),
];

export function failureMessage(
  form: Form,
  sheet: Sheet,
  failure: Failure,
  settings: Settings,
  strings: Strings,
): Message {
  const { fault, place, more } = failure;
  const words = form.words[strings.language];
  const variant = variantOf(form, sheet.choices);
  const { measure } = variant.fields.get(place.id) as Field;
  const context = contextOf(variant, typedIn(variant, sheet), settings);
  const [first = '', second = ''] = (more.figures ?? []).map(
    (figure, index) => {
      const inward =
        fault.reason === 'notBetween' && measure.converts
          ? index === 0
            ? 'up'
            : 'toZero'
          : undefined;
      return measure.text(
        safely(figure, { measure, rounds: inward }, context),
        context,
      );
    },
  );
  const others =
    more.others?.map(id => nameOf(form, id, strings)).join(', ') ||
    strings.form.otherValues;
  const cause = (
    words.problems?.[more.problem ?? ''] ?? causeOf(fault, strings)
  )
    .replace('{first}', first)
    .replace('{second}', second)
    .replace('{others}', others);
  const name =
    place.index === undefined
      ? nameOf(form, place.id, strings)
      : itemName(form, place.index, strings);
  const ending =
    fault.reason === 'blank'
      ? `. ${words.needs}`
      : cause.endsWith('?')
        ? ''
        : '.';
  return {
    id: 'error',
    tone: 'red',
    headline: strings.headlines[fault.headline],
    advice: `${name}: ${cause}${ending}`,
  };
}

/** What a screen reader says after Solve: the messages, and then the main answers. */
export function inSpeech(
  messages: readonly Message[],
  answers: Answers | null,
  strings: Strings,
): string {
  const { form } = answers?.solution ?? {};
  const main = [
    answers?.lead,
    ...(form?.beside ?? []).map(id => answers?.results.get(id)),
  ];
  const sentences = [
    ...messages.flatMap(({ headline, meter, advice }) => [
      headline,
      meter && answers?.textOf(meter),
      advice,
    ]),
    ...[...new Set(main)].map(
      result =>
        result &&
        form &&
        `${nameOf(form, result.nameId, strings)} ${result.text}`,
    ),
  ];
  return spoken(
    sentences
      .flatMap(sentence => (sentence ? sentence.replace(/\.$/, '') : []))
      .join('. '),
    strings,
  );
}
