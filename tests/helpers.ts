import { replayCase } from '../scripts/replayCase';

export const display = (keys, settings) =>
  replayCase({ keys, settings }).display;

export const solved = (panel, inputs, settings) =>
  replayCase({ panel, inputs, settings });

/** The figure in a displayed text: inches, for a fraction. */
export function figure(text) {
  const parts =
    /^(-)?(?:(\d+) FT ?)?(?:(\d+)-?)??(?:(\d+)\/(\d+))?( IN)?$/.exec(text);
  if (!parts || !/FT|IN/.test(text)) {
    return parseFloat(text);
  }
  const [, minus, feet = 0, inches = 0, top = 0, bottom = 1] = parts;
  return (minus ? -1 : 1) * (feet * 12 + Number(inches) + top / bottom);
}
