/** Typed values, put into words. */
import { Fault } from '../math/fault';
import { panelOf } from '../panels/panels';
import { Field, Form, FormId } from '../panels/form';
import { inputsOf } from '../panels/layout';
import { Failure } from '../panels/solve';
import type { Strings } from './types';

export const causeOf = (fault: Fault, { reasons, kinds }: Strings): string =>
  reasons[fault.reason]
    .replace('{given}', kinds[fault.given ?? 'other'])
    .replace('{wanted}', kinds[fault.wanted ?? 'other']);

/** Tells the field from the others in its form, away from its row. */
export function fieldName(field: Field, strings: Strings): string {
  const [name] = strings.fields[field.label];
  return field.column ? `${name} (${strings.panel[field.column]})` : name;
}

/** The same, with the small line that tells apart two results of one name. */
export function fullFieldName(field: Field, strings: Strings): string {
  const [, hint] = strings.fields[field.label];
  const name = fieldName(field, strings);
  return hint && !field.column ? `${name} (${hint})` : name;
}

export function failureLine(
  form: Form,
  { fault, place }: Failure,
  strings: Strings,
): string {
  const field = inputsOf(form.layout).find(({ id }) => id === place.id);
  const name =
    place.index === undefined
      ? field && fieldName(field, strings)
      : strings.panel.reading(place.index + 1);
  const [, needs] = strings.forms[form.id];
  const advice = fault.reason === 'blank' ? ` ${needs}` : '';
  return `${name}: ${causeOf(fault, strings)}.${advice}`;
}

export const formTitle = (id: FormId, strings: Strings): string =>
  `${strings.panels[panelOf(id)]}: ${strings.forms[id][0]}`;

const clocks = new Map<string, Intl.DateTimeFormat>();

export function timeOf(timestamp: string, { locale }: Strings): string {
  const clock =
    clocks.get(locale) ??
    new Intl.DateTimeFormat(locale, {
      month: 'short',
      day: 'numeric',
      hour: 'numeric',
      minute: '2-digit',
    });
  clocks.set(locale, clock);
  return clock.format(new Date(timestamp));
}
