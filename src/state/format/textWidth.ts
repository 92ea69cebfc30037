/** Inter SemiBold's widths in ems, rounded up by groups, so that text is sized without a layout pass. */
const GROUPS: [characters: string, ems: number][] = [
  [" il.,:;'|!·jIí", 0.31],
  ['/()1-frt°²³¹⁻"', 0.47],
  ['abcdeghknopqsuvxyzáéñóúEFJL', 0.62],
  ['023456789+−×÷=π√?', 0.67],
  ['mwMW%…', 1.02],
];
const OTHER_EMS = 0.77;

const WIDTHS = new Map(
  GROUPS.flatMap(([characters, ems]) =>
    [...characters].map(character => [character, ems] as const),
  ),
);

const widthOf = (character: string): number =>
  WIDTHS.get(character) ?? OTHER_EMS;

export function emsOf(text: string): number {
  let ems = 0;
  for (const character of text) {
    ems += widthOf(character);
  }
  return ems;
}

/** Shortened in the middle, since names often differ only at their end. */
export function cutTo(text: string, ems: number): string {
  const characters = [...text.replace(/\s+/g, ' ')];
  let kept = Math.min(characters.length, Math.ceil(4 * ems));
  const cut = (): string =>
    kept >= characters.length
      ? characters.join('')
      : `${characters.slice(0, Math.ceil(kept / 2)).join('')}…${characters.slice(characters.length - Math.floor(kept / 2)).join('')}`;
  while (kept > 2 && emsOf(cut()) > ems) {
    kept--;
  }
  return cut();
}

/** Breaks after the last word that fits, and cuts the rest. */
export function inTwoLines(text: string, ems: number): string {
  const characters = [...text];
  let end = 0;
  while (
    end < characters.length &&
    emsOf(characters.slice(0, end + 1).join('')) <= ems
  ) {
    end++;
  }
  const space = characters.lastIndexOf(' ', end);
  const at = space > 0 ? space : end;
  return `${characters.slice(0, at).join('')}\n${cutTo(characters.slice(at).join('').trim(), ems)}`;
}

/** As many as fit on one line. None is cut but a long text, since half a length reads as a length. */
export function phrasesWithin(phrases: readonly string[], ems: number): string {
  let line = '';
  for (const phrase of phrases.filter(Boolean)) {
    const start = line && `${line} · `;
    const room = ems - emsOf(`${start} …`);
    if (emsOf(phrase) > room) {
      return emsOf(phrase) > ems / 2 &&
        room > ems / 3 &&
        !/\d \S+$/.test(phrase)
        ? start + cutTo(phrase, room)
        : `${line} …`;
    }
    line = start + phrase.replace(/\s+/g, ' ');
  }
  return line;
}
