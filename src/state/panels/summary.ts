/** A form's values as a list of labelled lines, for History, Saved and Help. */
import { Settings } from '../settings';
import { SavedContent } from '../storage/schemas';
import {
  failureLine,
  fieldName,
  formTitle,
  fullFieldName,
} from '../strings/describe';
import { spoken } from '../strings/spoken';
import type { Strings } from '../strings/types';
import { FORMS } from './catalogue';
import { Field, Form } from './form';
import { FormView } from './formView';
import { choiceList, fieldsOf } from './layout';
import { inputText } from './present';
import { READINGS, readingsField, Sheet, typedFields } from './sheet';

/** By field or choice id. A choice's text is its option's id. */
export type Texts = readonly (readonly [id: string, text: string])[];

/** What was typed, and any choice that is not the default. A list counts its readings. */
export function typedTexts(
  form: Form,
  sheet: Sheet,
  settings: Settings,
): Texts {
  const chosen = choiceList(form).flatMap(({ id, options }): Texts => {
    const option = sheet.choices[id] ?? options[0];
    return option === options[0] ? [] : [[id, option]];
  });
  const typed = typedFields(form, sheet).map(
    ([{ id, measure }, input]) =>
      [id, inputText(input, measure, settings)] as const,
  );
  const count = readingsField(form, sheet) ? sheet.readings.length : 0;
  const readings: Texts = count > 0 ? [[READINGS, String(count)]] : [];
  return [...chosen, ...typed, ...readings];
}

export function labelled(form: Form, texts: Texts, strings: Strings): Texts {
  const fields = fieldsOf(form.layout);
  const nameOf = ({ label }: Field): string => strings.fields[label][0];
  return texts.flatMap(([id, text]): Texts => {
    const choice = choiceList(form).find(candidate => candidate.id === id);
    const option = choice?.options.find(name => name === text);
    if (choice && option) {
      return [[strings.choices[choice.id], strings.options[option]]];
    }
    const field = fields.find(candidate => candidate.id === id);
    if (!field) {
      return [];
    }
    const isShared = fields.some(
      other => other.id !== id && nameOf(other) === nameOf(field),
    );
    return [[(isShared ? fullFieldName : fieldName)(field, strings), text]];
  });
}

export function savedSummary(
  content: SavedContent,
  settings: Settings,
  strings: Strings,
): string {
  if (content.kind === 'result') {
    return content.displayText;
  }
  const { functionKey, values } = content;
  const typed = typedFields(FORMS[functionKey], values).map(([field, input]) =>
    inputText(input, field.measure, settings),
  );
  const count = values.readings.length;
  const readings = count > 0 ? [`${strings.fields.readings[0]}: ${count}`] : [];
  return [formTitle(functionKey, strings), ...typed, ...readings].join(' · ');
}

/** What a screen reader says after Solve: the error, or the warnings and then the results. */
export function outcomeInWords(
  form: Form,
  { failure, solution, shown }: FormView,
  strings: Strings,
): string {
  if (failure) {
    return `${strings.headlines[failure.fault.headline]}. ${failureLine(form, failure, strings)}`;
  }
  if (!solution || !shown) {
    return '';
  }
  const warnings = solution.notes.flatMap(note =>
    strings.notes[note](shown.textOf),
  );
  const results = [...shown.results].map(
    ([id, { text }]) => [id, text] as const,
  );
  const lines = labelled(form, results, strings).map(line => line.join(' '));
  return spoken(
    [...warnings, ...lines].map(line => line.replace(/\.$/, '')).join('. '),
    strings,
  );
}
