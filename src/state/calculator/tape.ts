/** A calculation as a tape of added and subtracted lines, any of which can be keyed again. */
import { isEntryKey } from '../entry/entryKeys';
import { Fault } from '../math/fault';
import { Quantity } from '../math/quantity';
import { Settings } from '../settings';
import {
  BLANK,
  Calculation,
  chainOf,
  isAnswer,
  MAX_KEYS,
  Move,
  replay,
  startsValue,
  step,
  Stroke,
  typeOf,
} from './calculation';
import { committed, Draft, Refusal } from './draft';
import { asAnswer, closeAll } from './evaluate';
import { listTerms, Outcome, outermost } from './expression';
import { openText, termText } from './expressionText';
import { EditKey } from './keys';

export interface Line {
  readonly text: string;
  /** Null for a line with no value yet. */
  readonly total: Outcome | null;
  readonly fault: Fault | null;
}

export function linesOf(draft: Draft, settings: Settings): Line[] {
  const sum = committed(draft);
  const { terms } = outermost(sum);
  const lines = listTerms(terms).map((term): Line => ({
    text: termText(term, settings),
    total: term.total,
    fault: term.fault,
  }));
  const text = openText(sum, settings);
  const end = closeAll(sum);
  const open = end === terms ? null : end;
  return text
    ? [
        ...lines,
        { text, total: open?.total ?? null, fault: open?.fault ?? null },
      ]
    : lines;
}

export function totalOf(draft: Draft): Outcome | null {
  const end = closeAll(committed(draft));
  return end && asAnswer(end.total);
}

/** The strokes of each line. All but the first begin by starting a term, so each can follow any other. */
function strokesByLine(end: Calculation): Stroke[][] {
  const lines: Stroke[][] = [];
  let line = Infinity;
  // From the end, since × after + takes the keys between back into the line before.
  for (const at of chainOf(end).reverse()) {
    line = Math.min(line, listTerms(outermost(at.sum).terms).length);
    const previous =
      at.before && listTerms(outermost(at.before.sum).terms).length;
    const { sign } = at.sum;
    const starts = sign && previous !== null && previous < line;
    (lines[line] ??= []).unshift(
      starts ? { ...at, move: { type: 'term', sign } } : at,
    );
  }
  return Array.from(lines, strokes => strokes ?? []);
}

/** A line being keyed again, between the lines around it. */
export interface Retyping {
  readonly index: number;
  /** The lines before it, and its sign. */
  readonly start: Calculation;
  /** The same, and the line as it now stands. */
  readonly line: Calculation;
  /** What the line was, while a new value would still replace it whole. */
  readonly original: Calculation;
  readonly after: readonly Stroke[];
  readonly linesAfter: number;
}

export function startRetyping(
  calculation: Calculation,
  index: number,
): Retyping {
  const answered = calculation.move === '=' ? calculation.before : null;
  const lines = strokesByLine(answered ?? calculation);
  const own = lines[index] ?? [];
  const above = replay(lines.slice(0, index).flat());
  const line = replay(own, above);
  const { sign } = outermost(line.sum);
  const { settings } = calculation;
  const below = lines.slice(index + 1);
  return {
    index,
    start: sign
      ? replay([{ move: { type: 'term', sign }, settings }], above)
      : above,
    line,
    original: line,
    after: [...below.flat(), ...(answered ? [calculation] : [])],
    linesAfter: linesOf(calculation, settings).length - index - 1,
  };
}

/** The whole calculation, with the line as it now stands. */
export const retyped = ({ line, after }: Retyping): Calculation =>
  replay(after, line);

/** A line's start, without its sign. */
const linesAbove = (start: Calculation): Calculation =>
  typeOf(start.move) === 'term' ? (start.before ?? BLANK) : start;

export function withoutLine(
  calculation: Calculation,
  index: number,
): Calculation {
  const { start, after } = startRetyping(calculation, index);
  return replay(after, linesAbove(start));
}

/** The same keys under the other sign. */
function flipped({ start, line }: Retyping, settings: Settings): Calculation {
  const above = linesAbove(start);
  const keys = chainOf(line).slice(above.count);
  // The first line has no sign of its own, and may start with a minus instead.
  const sign = (outermost(line.sum).sign ?? keys[0]?.move) === '-' ? '+' : '-';
  const first = keys.findIndex(
    ({ sum, entry, move }) =>
      move !== '-' && (entry || sum.outer || sum.tokens.length > 0),
  );
  return replay(
    [
      { move: { type: 'term', sign }, settings },
      ...(first < 0 ? [] : keys.slice(first)),
    ],
    above,
  );
}

/** On a line just chosen, a new value replaces it, ± changes its sign, and any other key amends it. */
export function retype(
  retyping: Retyping,
  key: EditKey | 'back' | 'recall',
  settings: Settings,
  memory: Quantity | null,
): Retyping | Refusal {
  const { start, line, original } = retyping;
  const untouched = line === original;
  if (key === 'back') {
    const before =
      line.before && line.before.count > start.count ? line.before : original;
    return { ...retyping, line: before };
  }
  if (key === 'neg' && untouched) {
    const next = flipped(retyping, settings);
    return {
      ...retyping,
      start: chainOf(next)[Math.max(start.count, 1) - 1] ?? start,
      line: next,
      original: next,
    };
  }
  const move: Move | null =
    key === 'recall' ? memory && { type: key, value: memory } : key;
  if (move === null) {
    return 'emptyMemory';
  }
  const next = step(
    untouched && startsValue(key) ? start : line,
    move,
    settings,
  );
  if (typeof next === 'string') {
    return next;
  }
  const keys = retyping.after.filter(stroke => stroke.move !== '=');
  return replay(keys, next).count > MAX_KEYS
    ? 'tooManyKeys'
    : { ...retyping, line: next };
}

/** The tape while a line is being keyed: that line as it stands, even if it is not yet complete. */
export function linesWhile(
  retyping: Retyping,
  settings: Settings,
): { lines: Line[]; chosen: number } {
  const above = linesOf(retyping.line, settings);
  const all = linesOf(retyped(retyping), settings);
  return {
    lines: [...above, ...all.slice(all.length - retyping.linesAfter)],
    chosen: above.length - 1,
  };
}

/** Whether Clear would lose more than is quickly keyed again. An answer is in History. */
export function holdsSeveralValues(calculation: Calculation): boolean {
  const values = chainOf(calculation).filter(({ move, before }) =>
    before?.entry && isEntryKey(move)
      ? false
      : move !== '(' && (startsValue(typeOf(move)) || typeOf(move) === 'carry'),
  );
  return !isAnswer(calculation) && values.length > 1;
}
