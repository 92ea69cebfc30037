import type { Strings } from './types';

/** A figure, and the unit that follows it. */
const MEASUREMENT =
  /([\d./-]*\d)( °[FC]| IN\/100 FT|[°'"%]| [A-Z][A-Z/ ]*[A-Z]| [A-Z]\b)/g;

/** `8 FT 1-1/4 IN` as "8 feet 1 and 1/4 inches". */
export function spoken(text: string, { speech }: Strings): string {
  const units: Record<string, readonly string[] | undefined> = speech.units;
  return text
    .replace(/ 0-(?=\d+\/)/g, ' ')
    .replace(MEASUREMENT, (whole: string, figure: string, unit: string) => {
      const single = /^-?(1|\d+\/\d+)$/.test(figure);
      const words = units[unit.trim()]?.[single ? 0 : 1];
      return words ? `${figure} ${words} ` : whole;
    })
    .replace(/(\d)E(?=[\d-])/g, `$1 ${speech.exponent} `)
    .replace(/(\d)-(?=\d)/g, `$1 ${speech.and} `)
    .replace(/-(?=\d)/g, `${speech.minus} `)
    .replace(/ +(?=[ ,.)]|$)/g, '');
}
