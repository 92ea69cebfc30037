/** The display in words, ready to draw and to speak. */
import { fractionRounding } from '../format/fraction';
import { formatExtent, fractionUnit, resolutionOf } from '../format/quantity';
import { Fault } from '../math/fault';
import { kindOf, Quantity } from '../math/quantity';
import { remembered } from '../remembered';
import { Settings } from '../settings';
import { causeOf } from '../strings/describe';
import { spoken } from '../strings/spoken';
import type { Strings } from '../strings/types';
import { Calculation } from './calculation';
import { Draft, shownValue } from './draft';
import { listTerms, outermost, Sum } from './expression';
import { openText, termText } from './expressionText';
import { mainLine, workedText } from './readout';
import { Calculator } from './reducer';

/** A stretch of the expression. A term that will be an error is marked. */
export interface Piece {
  readonly text: string;
  readonly marked: boolean;
}

export interface DisplayLines {
  readonly phase: Draft['phase'];
  /** The last finished calculation. */
  readonly previous: string;
  readonly expression: readonly Piece[];
  readonly main: string;
  readonly detail: string;
  readonly detailIs: 'note' | 'prompt' | 'cause';
  readonly spoken: string;
}

/** Decimal inches and millimetres for a length. One that reads as typed was not rounded. */
export function lengthLine(
  q: Quantity | null,
  settings: Settings,
  strings: Strings,
  asTyped: boolean,
): string {
  if (!q || kindOf(q) !== 'length') {
    return '';
  }
  const exact = (['in', 'mm'] as const)
    .map(unit => formatExtent(q.value, unit, 1, settings.decimals))
    .join(' · ');
  const rounding =
    !asTyped && fractionUnit(q, settings)
      ? fractionRounding(q.value, resolutionOf(q, settings))
      : 0;
  const { roundedUp, roundedDown } = strings.calculator;
  return rounding === 0
    ? exact
    : `${rounding > 0 ? roundedUp : roundedDown} · ${exact}`;
}

/** A digit goes into the entry, and leaves the sum as it is. */
const piecesOf = remembered(
  (sum: Sum, phase: Draft['phase'], settings: Settings): Piece[] =>
    [
      ...listTerms(outermost(sum).terms).map(term => ({
        text: termText(term, settings),
        marked: term.fault !== null,
      })),
      { text: openText(sum, settings).trim(), marked: phase === 'error' },
      { text: phase === 'editing' ? '' : '=', marked: false },
    ].filter(({ text }) => text !== ''),
);

const lineOf = remembered((done: Calculation, settings: Settings): string => {
  const value = done.phase === 'finished' && mainLine(done, settings);
  if (typeof value !== 'string') {
    return '';
  }
  const worked = workedText(done, settings);
  return worked ? `${worked} = ${value}` : value;
});

function previousLine(
  { calculation, lastFinished }: Calculator,
  settings: Settings,
): string {
  let at = calculation.previous;
  while (at && at.move !== '=') {
    at = at.previous;
  }
  const previous = at ?? lastFinished;
  return previous ? lineOf(previous, settings) : '';
}

export function displayLines(
  state: Calculator,
  settings: Settings,
  strings: Strings,
): DisplayLines {
  const { calculation, awaiting, shifted } = state;
  const { phase, sum } = calculation;
  const line = mainLine(calculation, settings);
  const failed = line instanceof Fault;
  const main = failed ? strings.headlines[line.headline] : line;
  const fault = failed ? line : outermost(sum).terms?.total;
  const cause = fault instanceof Fault && causeOf(fault, strings);
  const prompt =
    awaiting &&
    strings.calculator[
      awaiting === 'help' && shifted
        ? 'helpFnPrompt'
        : (`${awaiting}Prompt` as const)
    ];
  return {
    phase: failed ? 'error' : phase,
    previous: previousLine(state, settings),
    expression:
      phase === 'finished' && workedText(calculation, settings) === null
        ? []
        : piecesOf(sum, phase, settings),
    main,
    detail:
      prompt ||
      cause ||
      lengthLine(
        shownValue(calculation),
        settings,
        strings,
        calculation.entry !== null,
      ),
    detailIs: prompt ? 'prompt' : cause ? 'cause' : 'note',
    spoken: failed ? `${main}. ${cause}` : spoken(main, strings),
  };
}
