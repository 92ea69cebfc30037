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
