/** A form's notes and errors, in words. */
import { roundedToSafeSide } from '../../format/scales';
import { Settings } from '../../settings';
import { causeOf } from '../../strings/describe';
import { spoken } from '../../strings/spoken';
import type { Strings } from '../../strings/types';
import { measureAt } from '../cells';
import { Form, Note } from '../define/form';
import { fieldIn, variantOf } from '../define/layout';
import { scaleNow } from '../define/measure';
import { NoteWords } from '../define/words';
import { cellsOf, isFilled, Sheet } from '../sheet';
import { Failure } from '../solve/failure';
import { Solution } from '../solve/solve';
import { contextOf } from '../units';
import { AnswerTexts } from './answers';
import {
  inOneLine,
  linesOf,
  nameOf,
  placeName,
  typedFigures,
  withValues,
} from './names';

export interface Message extends Pick<Note, 'id' | 'tone' | 'meter' | 'wants'> {
  readonly headline: string;
  readonly advice: string;
}

type TextOf = (id: string) => string | undefined;

export function noteMessage(
  form: Form,
  note: Note,
  textOf: TextOf,
  strings: Strings,
): Message {
  const shared: Partial<Record<string, NoteWords>> = strings.form.notes;
  const id = note.wordsOf ?? note.id;
  const [headline, ...advice] = form.words[strings.language].notes?.[id] ??
    shared[id] ?? [id];
  const names = note.names?.map(name => nameOf(form, name, strings)).join(', ');
  const lookup: TextOf = name => (name === 'names' ? names : textOf(name));
  return {
    ...note,
    headline:
      withValues(headline, lookup) ?? headline.replace(/:? ?{\w+}/g, ''),
    advice: advice
      .flatMap(sentence => withValues(sentence, lookup) ?? [])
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

/** What the Solve made of the values that were kept from the one before. */
function keptMessages(
  { solution }: AnswerTexts,
  submitted: Sheet,
  strings: Strings,
): Message[] {
  const { form, variant, context, replaced } = solution;
  const gone = typedFigures(form, submitted, context.settings).filter(
    ({ id }) => replaced.includes(id),
  );
  const message = (id: string, facts: Record<string, unknown>): Message =>
    noteMessage(
      form,
      { id, tone: 'amber' },
      name => String(facts[name]),
      strings,
    );
  const mixed = variant.inputs.flatMap(({ id, measured }) => {
    const cells = cellsOf(submitted, id).filter(isFilled);
    const kept = cells.filter(cell => cell.kept).length;
    // One new reading is a correction. More may be a new job that was left half done.
    return measured && kept > 0 && cells.length - kept > 1
      ? message('keptRows', { kept, count: cells.length })
      : [];
  });
  return [
    ...(gone.length > 0
      ? [message('replaced', { were: inOneLine(linesOf(form, gone, strings)) })]
      : []),
    ...mixed,
  ];
}

/** While a value is still needed the keypad stays, so what is known so far is said with it. */
function solvedMessage(
  { solution: { form }, textOf, lead }: AnswerTexts,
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

const TONES = ['red', 'amber', 'good'];

/** Red comes first, and a tick last. */
export const messagesOf = (
  answers: AnswerTexts,
  submitted: Sheet,
  strings: Strings,
): Message[] =>
  [
    ...answers.solution.notes.map(note =>
      solvedMessage(answers, note, strings),
    ),
    ...keptMessages(answers, submitted, strings),
  ].sort((a, b) => TONES.indexOf(a.tone) - TONES.indexOf(b.tone));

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
  const measure = measureAt(
    variant,
    sheet,
    fieldIn(variant, place.id),
    place.row,
  );
  const context = contextOf(variant, sheet, settings);
  const [first = '', second = ''] = (more.figures ?? []).map((figure, index) =>
    measure.text(
      fault.reason === 'notBetween' && measure.converts
        ? roundedToSafeSide(
            scaleNow(measure, settings),
            figure,
            index === 0 ? 'up' : 'toZero',
          )
        : figure,
      context,
    ),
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
  const name = placeName(form, sheet, place, strings);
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
  answers: AnswerTexts | null,
  strings: Strings,
): string {
  const { form } = answers?.solution ?? {};
  const main = [
    answers?.lead,
    ...(form?.beside ?? []).map(
      id => answers?.listed.includes(id) && answers.results.get(id),
    ),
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
