/** The display in words, ready to draw and to speak. */
import { fractionRounding } from '../format/fraction';
import { formatExtent, fractionUnit } from '../format/quantity';
import { Fault } from '../math/fault';
import { kindOf, Quantity } from '../math/quantity';
import { Settings } from '../settings';
import { causeOf } from '../strings/describe';
import { spoken } from '../strings/spoken';
import type { Strings } from '../strings/types';
import { Draft } from './draft';
import { expressionLine, mainLine } from './readout';
import { Calculator } from './reducer';
import { shownValue } from './shownValue';

export interface DisplayLines {
  readonly phase: Draft['phase'];
  readonly expression: string;
  readonly main: string;
  readonly detail: string;
  /** The detail line is asking for a second key. */
  readonly prompting: boolean;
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
      ? fractionRounding(q.value, settings.fractionDenominator)
      : 0;
  const { roundedUp, roundedDown } = strings.calculator;
  return rounding === 0
    ? exact
    : `${rounding > 0 ? roundedUp : roundedDown} · ${exact}`;
}

export function displayLines(
  { draft, awaiting }: Pick<Calculator, 'draft' | 'awaiting'>,
  settings: Settings,
  strings: Strings,
): DisplayLines {
  const line = mainLine(draft, settings);
  const failed = line instanceof Fault;
  const main = failed ? strings.headlines[line.headline] : line;
  const detail = failed
    ? causeOf(line, strings)
    : lengthLine(shownValue(draft), settings, strings, draft.entry !== null);
  return {
    phase: failed ? 'error' : draft.phase,
    expression: expressionLine(draft, settings),
    main,
    detail: awaiting ? strings.calculator[`${awaiting}Prompt`] : detail,
    prompting: awaiting !== null,
    spoken: failed ? `${main}. ${detail}` : spoken(main, strings),
  };
}
