/** A calculation as a tape of added and subtracted lines, with a subtotal wherever it went on past equals. */
import { attempt, Fault } from '../math/fault';
import { Settings } from '../settings';
import {
  BLANK,
  Calculation,
  chainOf,
  endsPart,
  KeyPress,
  replay,
} from './calculation';
import { committed, Draft } from './draft';
import { asAnswer, closeAll, product } from './evaluate';
import { listTerms, Outcome, outermost, Token } from './expression';
import { openText, operandText, termText } from './expressionText';

/** The moves of each line. All but the first of a part begin by starting a term, so each can follow any other. */
export type Tape = readonly (readonly KeyPress[])[];

export interface Line {
  /** Its place in the tape, where some moves make no line. */
  readonly index: number;
  readonly isSubtotal: boolean;
  readonly text: string;
  /** What a percent comes to. */
  readonly amount: Outcome | null;
  /** Null for a line with no value yet. */
  readonly total: Outcome | null;
  readonly fault: Fault | null;
}

const termsBefore = (at: Calculation): number =>
  endsPart(at) ? 0 : listTerms(outermost(at.sum).terms).length;

export function tapeOf(end: Calculation): Tape {
  const tape: KeyPress[][] = [[]];
  let fewest = Infinity;
  // From the end, since × after + takes the keys between back into the line before.
  for (const at of chainOf(end).reverse()) {
    const { sign } = at.sum;
    fewest = Math.min(fewest, termsBefore(at));
    if (endsPart(at)) {
      tape.unshift([], [at]);
      fewest = Infinity;
    } else if (sign && termsBefore(at.previous ?? BLANK) < fewest) {
      tape[0]?.unshift({ ...at, move: { type: 'term', sign } });
      tape.unshift([]);
    } else {
      tape[0]?.unshift(at);
    }
  }
  return tape.filter(line => line.length > 0);
}

export function totalOf(draft: Draft): Outcome | null {
  const end = closeAll(committed(draft));
  return end && asAnswer(end.total);
}

/** The subtotal that a part starts from, in whatever unit. */
const isCarried = (token: Token | undefined): boolean =>
  token?.type === 'operand' &&
  (token.source?.type === 'subtotal' ||
    (token.source?.type === 'converted' && isCarried(token.source.to)));

const isPercent = (token: Token): boolean =>
  token.type === 'operand' &&
  token.source?.type === 'applied' &&
  token.source.name === 'pct';

/** The line that ends here. While it `isOpen`, it shows an operator or a parenthesis that waits. */
function lineAt(
  end: Calculation,
  isOpen: boolean,
  settings: Settings,
): Omit<Line, 'index'> {
  if (endsPart(end)) {
    const total = totalOf(end);
    return { isSubtotal: true, text: '', amount: null, total, fault: null };
  }
  const sum = committed(end);
  const closed = closeAll(sum);
  const term = closed === outermost(sum).terms ? null : closed;
  const text =
    term && !isOpen ? termText(term, settings) : openText(sum, settings);
  const [first] = term?.tokens ?? [];
  const carried =
    first?.type === 'operand' && isCarried(first)
      ? operandText(first, settings)
      : '';
  return {
    isSubtotal: false,
    text: text.slice(carried.length).trimStart(),
    amount: term?.tokens.some(isPercent) ? attempt(product, term.tokens) : null,
    total: term?.total ?? null,
    fault: term?.fault ?? null,
  };
}

/** A line with nothing in it shows only while it is `chosen`. The last equals is the total, and no subtotal. */
export function linesOf(tape: Tape, settings: Settings, chosen = -1): Line[] {
  let end = BLANK;
  const lines = tape.map((moves, index): Line => {
    const start = end;
    end = replay(moves, start);
    const isOpen = index === chosen || index === tape.length - 1;
    const line = { ...lineAt(end, isOpen, settings), index };
    return end === start
      ? { ...line, isSubtotal: false, text: '', total: null }
      : line;
  });
  const shown = lines.filter(
    ({ index, isSubtotal, text, total }) =>
      index === chosen || isSubtotal || (text !== '' && total !== null),
  );
  return shown.length > 1 && end.move === '=' && shown.at(-1)?.isSubtotal
    ? shown.slice(0, -1)
    : shown;
}

export const withoutLine = (tape: Tape, index: number): Calculation =>
  replay(tape.filter((_, at) => at !== index).flat());
