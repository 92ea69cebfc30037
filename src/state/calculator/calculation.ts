/** One calculation, as the chain of moves that made it. Backspace, the tape and storage all read that chain. */
import { takesBar, TYPISTS } from '../entry/entry';
import { DIGITS, memberOf, UNIT_KEYS, UnitKey } from '../entry/entryKeys';
import { ARC_CONSTANT, quantity, Quantity } from '../math/quantity';
import { PI } from '../math/real';
import { DEFAULT_SETTINGS, Settings } from '../settings';
import {
  apply,
  attachUnit,
  changeSign,
  convert,
  percent,
  settle,
} from './acting';
import {
  close,
  enterConstant,
  finish,
  open,
  operate,
  recall,
  receive,
  startEntry,
  startTerm,
} from './building';
import { Draft, Refusal } from './draft';
import { EMPTY_SUM, operand, Sign } from './expression';
import { EditKey, FUNCTIONS, OPERATORS } from './keys';

export const MAX_KEYS = 500;

/** `carry` takes the last answer into the next calculation, and `term` starts a line of the tape. */
export type Move =
  | EditKey
  | { readonly type: 'convert'; readonly unit: UnitKey }
  | { readonly type: 'recall' | 'send' | 'carry'; readonly value: Quantity }
  | { readonly type: 'term'; readonly sign: Sign };

/** A move keeps the settings that it was made under, so that it means the same when made again. */
export interface Stroke {
  readonly move: Move;
  readonly settings: Settings;
}

export interface Calculation extends Draft, Stroke {
  readonly before: Calculation | null;
  readonly count: number;
}

export const BLANK: Calculation = {
  phase: 'editing',
  sum: EMPTY_SUM,
  entry: null,
  move: '0',
  settings: DEFAULT_SETTINGS,
  before: null,
  count: 0,
};

export const typeOf = (move: Move): string =>
  typeof move === 'string' ? move : move.type;

/** The keys that start a value. */
export const startsValue = memberOf([
  ...DIGITS,
  '.',
  'ee',
  '(',
  'pi',
  'arck',
  'recall',
  'send',
]);

const mayFollowError = memberOf([...OPERATORS, 'term']);

type Edit = (draft: Draft, settings: Settings) => Draft | Refusal;

const each = <Name extends EditKey>(
  names: readonly Name[],
  editFor: (name: Name) => Edit,
): Record<Name, Edit> =>
  Object.fromEntries(names.map(name => [name, editFor(name)])) as Record<
    Name,
    Edit
  >;

const CONSTANTS = { pi: quantity(PI), arck: ARC_CONSTANT };

/** What each key does, unless it goes into an open entry. */
const EDITS: Record<EditKey, Edit> = {
  ...each([...DIGITS, '.', 'ee'], key => draft => startEntry(draft, key)),
  ...each(UNIT_KEYS, key => draft => attachUnit(draft, key)),
  ...each(OPERATORS, key => draft => operate(draft, key)),
  ...each(
    FUNCTIONS,
    name =>
      (draft, { angleMode }) =>
        apply(draft, { type: 'prefix', name, mode: angleMode }),
  ),
  ...each(
    ['pi', 'arck'],
    name => draft =>
      enterConstant(
        draft,
        operand(CONSTANTS[name], { type: 'constant', name }),
      ),
  ),
  '/': draft => operate(draft, 'div'),
  neg: changeSign,
  pct: percent,
  '(': open,
  ')': close,
  '=': finish,
  store: settle,
};

const EDIT_OF = new Map(Object.entries(EDITS));

function edit(
  from: Calculation,
  move: Exclude<Move, EditKey>,
  settings: Settings,
): Draft | Refusal {
  switch (move.type) {
    case 'convert':
      return convert(from, move.unit, settings);
    case 'recall':
      return typeOf(from.move) === 'recall' ? from : recall(from, move.value);
    case 'term':
      return startTerm(from, move.sign);
    default:
      return receive(from, move.value);
  }
}

/** Gives back the same calculation for a move that means nothing there. */
export function step(
  from: Calculation,
  move: Move,
  settings: Settings,
): Calculation | Refusal {
  const typist = from.entry && TYPISTS.get(move);
  if (typist && (move !== '/' || takesBar(from.entry))) {
    const entry = typist(from.entry, settings.fractionDenominator);
    if (typeof entry === 'string') {
      return entry;
    }
    return entry === from.entry
      ? from
      : {
          phase: 'editing',
          sum: from.sum,
          entry,
          move,
          settings,
          before: from,
          count: from.count + 1,
        };
  }
  if (
    from.phase === 'error' &&
    move !== '/' &&
    !mayFollowError(typeOf(move)) &&
    !startsValue(typeOf(move))
  ) {
    return from;
  }
  const next =
    typeof move === 'string'
      ? (EDIT_OF.get(move) as Edit)(from, settings)
      : edit(from, move, settings);
  if (typeof next === 'string') {
    return next;
  }
  if (next === from) {
    return from;
  }
  const { phase, sum, entry } = next;
  return {
    phase,
    sum,
    entry,
    move,
    settings,
    before: from,
    count: from.count + 1,
  };
}

/** Each state after the blank one, first to last. */
export function chainOf(end: Calculation): Calculation[] {
  const chain = [];
  for (let at = end; at.before; at = at.before) {
    chain.push(at);
  }
  return chain.reverse();
}

export const replay = (
  strokes: readonly Stroke[],
  from: Calculation = BLANK,
): Calculation =>
  strokes.reduce<Calculation>((calculation, { move, settings }) => {
    const next = step(calculation, move, settings);
    return typeof next === 'string' ? calculation : next;
  }, from);

export const isAnswer = ({ phase, move }: Calculation): boolean =>
  phase === 'finished' && (move === '=' || typeOf(move) === 'carry');
