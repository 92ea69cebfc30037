/** Typed values, put into words. */
import { Fault } from '../math/fault';
import { lengthOf } from '../naming';
import type { Strings } from './types';

export const causeOf = (fault: Fault, { reasons, kinds }: Strings): string =>
  reasons[fault.reason]
    .replace('{given}', kinds[fault.given ?? 'other'])
    .replace('{wanted}', kinds[fault.wanted ?? 'other']);

const clocks = new Map<string, Intl.DateTimeFormat>();

/** With the year, unless it is this one. */
export function timeOf(timestamp: string, { language }: Strings): string {
  const time = new Date(timestamp);
  const year =
    time.getFullYear() === new Date().getFullYear() ? undefined : 'numeric';
  const clock =
    clocks.get(language + year) ??
    new Intl.DateTimeFormat(language, {
      year,
      month: 'short',
      day: 'numeric',
      hour: 'numeric',
      minute: '2-digit',
    });
  clocks.set(language + year, clock);
  return clock.format(time);
}

/** `day` is a date with no time, in ISO 8601. */
export const dayText = (day: string, { language }: Strings): string =>
  new Date(`${day}T12:00`)
    .toLocaleDateString(language, {
      year: 'numeric',
      month: 'short',
      day: 'numeric',
    })
    .replace(/ /g, '\u00A0');

/** Null for a text that is within the limit. */
export const lengthProblem = (
  text: string,
  most: number,
  { saved }: Strings,
): string | null =>
  lengthOf(text) > most ? saved.tooLong(most, lengthOf(text)) : null;
