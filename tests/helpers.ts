import fc from 'fast-check';
import { replayCase } from '../scripts/replayCase';
import { fill } from '../src/state/forms/edit/script';
import { Failure } from '../src/state/forms/solve/failure';
import { solve } from '../src/state/forms/solve/solve';
import { formById } from '../src/state/panels';
import { DEFAULT_SETTINGS } from '../src/state/settings';
import {
  packCalculator,
  unpackCalculator,
} from '../src/state/storage/storedCalculator';

/** The calculator, as it comes back from storage. */
export const restarted = state =>
  unpackCalculator(JSON.parse(JSON.stringify(packCalculator(state))));

export const display = (keys, settings) =>
  replayCase({ keys, settings }).display;

export const solved = (panel, inputs, settings, earlier) =>
  replayCase({ panel, inputs, settings, earlier });

export const sheetFor = (id, inputs, settings) =>
  fill(formById(id), inputs, { ...DEFAULT_SETTINGS, ...settings });

export const outcomeFor = (id, inputs, settings) =>
  solve(formById(id), sheetFor(id, inputs, settings), {
    ...DEFAULT_SETTINGS,
    ...settings,
  });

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

/** A form's values as doubles in SI units. */
export function valuesOf(id, inputs, settings = {}) {
  const outcome = outcomeFor(id, inputs, settings);
  if (outcome instanceof Failure) {
    throw new Error(`${outcome.place.id}: ${outcome.fault.reason}`);
  }
  return Object.fromEntries(
    [...outcome.values].map(([name, value]) => [name, value.toNumber()]),
  );
}

/** Keys for a double, to twelve digits. */
export function keysFor(number) {
  const [mantissa, exponent] = Math.abs(number).toExponential(11).split('e');
  const power = `${Math.abs(exponent)}${exponent < 0 ? ' neg' : ''}`;
  return `${number < 0 ? 'neg ' : ''}${mantissa} ee ${power}`;
}

export function expectNear(actual, wanted, share = 1e-7) {
  expect(Math.abs(actual - wanted)).toBeLessThanOrEqual(
    share * Math.abs(wanted),
  );
}

/** Numbers with two decimals. */
export const between = (low, high) =>
  fc
    .integer({ min: Math.round(low * 100), max: Math.round(high * 100) })
    .map(n => n / 100);
