/** One line of the tape being keyed again, between the lines around it. */
import { Settings } from '../settings';
import {
  Calculation,
  chainOf,
  endsPart,
  KeyPress,
  MAX_KEYS,
  Move,
  replay,
  startsValue,
  step,
  typeOf,
} from './calculation';
import { committed, Refusal } from './draft';
import { outermost, Sign } from './expression';
import { openText } from './expressionText';
import { Tape, tapeOf } from './tape';

export interface Retyping {
  readonly above: Calculation;
  /** The lines above, and this one as it now stands. */
  readonly line: Calculation;
  readonly below: Tape;
  /** A new value would replace the line whole. */
  readonly selected: boolean;
  readonly isChanged: boolean;
}

const movesOf = ({ above, line }: Retyping): Calculation[] =>
  chainOf(line).slice(above.count);

const signMove = (sign: Sign, settings: Settings): KeyPress => ({
  move: { type: 'term', sign },
  settings,
});

/** The first line's minus is its sign, unless a function has taken it in. */
function withOwnSign(line: Calculation): Calculation {
  const [first, ...rest] = chainOf(line);
  return first?.move === '-' &&
    openText(committed(line), line.settings).startsWith('−')
    ? replay([signMove('-', first.settings), ...rest])
    : line;
}

export function startRetyping(tape: Tape, index: number): Retyping {
  const above = replay(tape.slice(0, index).flat());
  const line = replay(tape[index] ?? [], above);
  return {
    above,
    line: index === 0 ? withOwnSign(line) : line,
    below: tape.slice(index + 1),
    selected: true,
    isChanged: false,
  };
}

/** The whole calculation, with the line as it now stands. */
export const retyped = ({ line, below }: Retyping): Calculation =>
  replay(below.flat(), line);

/** The tape with the line as it stands, even if it is empty, and its place there. */
export function tapeWhile({ above, line, below }: Retyping): {
  tape: Tape;
  chosen: number;
} {
  const through = [...tapeOf(line), ...(line.count > above.count ? [] : [[]])];
  return { tape: [...through, ...below], chosen: through.length - 1 };
}

/** What joins the line to those above: its sign, or the × or ÷ after a subtotal. */
function leadIn(retyping: Retyping): Calculation | undefined {
  const [first] = movesOf(retyping);
  return first && ['term', '*', 'div', '/'].includes(typeOf(first.move))
    ? first
    : undefined;
}

function withSign(
  retyping: Retyping,
  sign: Sign,
  settings: Settings,
): Calculation {
  const moves = movesOf(retyping).slice(leadIn(retyping) ? 1 : 0);
  const first = moves.findIndex(
    ({ sum, entry }) => entry || sum.outer || sum.tokens.length > 0,
  );
  return replay(
    [signMove(sign, settings), ...(first < 0 ? [] : moves.slice(first))],
    retyping.above,
  );
}

function emptied(retyping: Retyping, settings: Settings): Calculation {
  const { above, line } = retyping;
  const { sign } = outermost(line.sum);
  return sign || (endsPart(above) && !leadIn(retyping))
    ? replay([signMove(sign ?? '+', settings)], above)
    : (leadIn(retyping) ?? above);
}

/** On a line just chosen, a new value replaces it, + − or ± sets its sign, and any other key amends it. */
export function retype(
  retyping: Retyping,
  move: Move,
  settings: Settings,
): Retyping | Refusal {
  const { line, selected } = retyping;
  if (selected && (move === '+' || move === '-' || move === 'neg')) {
    const flipped = outermost(line.sum).sign === '-' ? '+' : '-';
    const sign = move === 'neg' ? flipped : move;
    return {
      ...retyping,
      line: withSign(retyping, sign, settings),
      isChanged: true,
    };
  }
  const start =
    selected && startsValue(typeOf(move)) ? emptied(retyping, settings) : line;
  const next = step(start, move, settings);
  if (typeof next === 'string') {
    return next;
  }
  const keys = retyping.below.flat().filter(press => press.move !== '=');
  if (next.count > line.count && next.count + keys.length > MAX_KEYS) {
    return 'tooManyKeys';
  }
  return next === line
    ? retyping
    : { ...retyping, line: next, selected: false, isChanged: true };
}

/** Backspace on a line just chosen. Its sign stays. */
export function withoutLastKey(retyping: Retyping): Retyping {
  const { previous, count } = retyping.line;
  return previous && count > (leadIn(retyping) ?? retyping.above).count
    ? { ...retyping, line: previous, selected: false, isChanged: true }
    : retyping;
}
