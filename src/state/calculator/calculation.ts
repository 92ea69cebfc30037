/** One calculation, as the chain of moves that made it. The tape and storage both read that chain. */
import { takesBar, typeKey } from '../entry/entry';
import {
  DIGITS,
  isEntryKey,
  memberOf,
  UNIT_KEYS,
  UnitKey,
} from '../entry/entryKeys';
import { ARC_CONSTANT, quantity, Quantity } from '../math/quantity';
import { PI } from '../math/real';
import { DEFAULT_SETTINGS, Settings } from '../settings';
import { Draft, editing, Refusal, shownValue } from './draft';
import { EMPTY_SUM, operand, Sign } from './expression';
import {
  close,
  enterConstant,
  finish,
  fromSubtotal,
  open,
  operate,
  recall,
  receive,
  startEntry,
  startTerm,
} from './expressionKeys';
import { EditKey, FUNCTIONS, OPERATORS } from './keys';
import {
  apply,
  attachUnit,
  changeSign,
  convert,
  percent,
  settle,
} from './valueKeys';

export const MAX_KEYS = 500;

/** `carry` stands for the finished parts that were folded away, and `term` starts a line of the tape. */
export type Move =
  | EditKey
  | { readonly type: 'convert'; readonly unit: UnitKey }
  | { readonly type: 'recall' | 'send' | 'carry'; readonly value: Quantity }
  | { readonly type: 'term'; readonly sign: Sign };

/** A move keeps the settings that it was made under, so that it means the same when made again. */
export interface KeyPress {
  readonly move: Move;
  readonly settings: Settings;
}

export interface Calculation extends Draft, KeyPress {
  readonly previous: Calculation | null;
  readonly count: number;
}

export const BLANK: Calculation = {
  phase: 'editing',
  sum: EMPTY_SUM,
  entry: null,
  move: '0',
  settings: DEFAULT_SETTINGS,
  previous: null,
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

function edit(draft: Draft, move: Move, settings: Settings): Draft | Refusal {
  const { entry } = draft;
  if (entry && isEntryKey(move) && (move !== '/' || takesBar(entry))) {
    const typed = typeKey(entry, move, settings.fractionDenominator);
    if (typeof typed === 'string') {
      return typed;
    }
    return typed === entry ? draft : editing(draft.sum, typed);
  }
  if (typeof move === 'string') {
    return EDITS[move](draft, settings);
  }
  switch (move.type) {
    case 'convert':
      return convert(draft, move.unit, settings);
    case 'term':
      return startTerm(draft, move.sign);
    case 'recall':
      return recall(draft, move.value);
    case 'send':
      return receive(draft, move.value);
    case 'carry':
      return fromSubtotal(move.value, null);
  }
}

/** Gives back the same calculation for a move that means nothing there. */
export function step(
  from: Calculation,
  move: Move,
  settings: Settings,
): Calculation | Refusal {
  const { terms } = from.sum;
  const draft =
    from.move === '=' && terms ? fromSubtotal(terms.total, terms) : from;
  const next = edit(draft, move, settings);
  if (typeof next === 'string') {
    return next;
  }
  return next === draft
    ? from
    : { ...next, move, settings, previous: from, count: from.count + 1 };
}

/** Each state after the blank one, first to last. */
export function chainOf(end: Calculation): Calculation[] {
  const chain = [];
  for (let at = end; at.previous; at = at.previous) {
    chain.push(at);
  }
  return chain.reverse();
}

export const replay = (
  presses: readonly KeyPress[],
  from: Calculation = BLANK,
): Calculation =>
  presses.reduce<Calculation>((calculation, { move, settings }) => {
    const next = step(calculation, move, settings);
    return typeof next === 'string' ? calculation : next;
  }, from);

export const endsPart = ({ move }: KeyPress): boolean =>
  move === '=' || typeOf(move) === 'carry';

export const isAnswer = (calculation: Calculation): boolean =>
  calculation.phase === 'finished' && endsPart(calculation);

/** Folds the oldest finished parts into their subtotal until the rest fits. Null if it can't. */
export function withinLimit(calculation: Calculation): Calculation | null {
  if (calculation.count <= MAX_KEYS) {
    return calculation;
  }
  const chain = chainOf(calculation);
  const end = chain.find(
    at => at.move === '=' && calculation.count - at.count < MAX_KEYS,
  );
  const value = end && shownValue(end);
  return value
    ? replay([
        { move: { type: 'carry', value }, settings: end.settings },
        ...chain.slice(end.count),
      ])
    : null;
}

/** Whether losing it would cost more than is quickly keyed again. */
export const holdsSeveralValues = (calculation: Calculation): boolean =>
  chainOf(calculation).filter(({ move, previous }) =>
    previous?.entry && isEntryKey(move)
      ? false
      : move !== '(' && (startsValue(typeOf(move)) || typeOf(move) === 'carry'),
  ).length > 1;
