/** The calculator's keypad and the tape's, as keys in and the next state out. */
import { isUnitKey, memberOf } from '../entry/entryKeys';
import { afterKey, takeBack, Undoable } from '../entry/undo';
import { Quantity } from '../math/quantity';
import { Settings } from '../settings';
import {
  BLANK,
  Calculation,
  isAnswer,
  Move,
  startsValue,
  step,
  typeOf,
  withinLimit,
} from './calculation';
import { Refusal, shownValue } from './draft';
import { FUNCTIONS, isEditKey, Key, OPERATORS, SHIFTED } from './keys';
import { retype, retyped, Retyping, withoutLastKey } from './retyping';

/** What the last key asks of the app around the calculator. */
export type Effect =
  | { readonly type: 'worked' | 'stored' | 'answerKept' }
  | { readonly type: 'refused'; readonly refusal: Refusal }
  | { readonly type: 'help'; readonly key: Key };

export type Keypad = 'calculator' | 'tape';

export interface Calculator extends Undoable<Calculator> {
  readonly calculation: Calculation;
  /** The calculation that made way for this one. */
  readonly lastFinished: Calculation | null;
  readonly memory: Quantity | null;
  readonly shifted: boolean;
  /** The key that is waiting for a second key. */
  readonly awaiting: 'conv' | 'help' | null;
  /** The line of the tape that its keypad is on. */
  readonly retyping: Retyping | null;
  /** The key that led here, with all that it takes to press it again. */
  readonly pressed: {
    readonly key: Key;
    readonly keypad: Keypad;
    readonly settings: Settings;
  } | null;
  readonly effect: Effect | null;
}

export const NEW_CALCULATOR: Calculator = {
  calculation: BLANK,
  lastFinished: null,
  memory: null,
  shifted: false,
  awaiting: null,
  retyping: null,
  pressed: null,
  effect: null,
  undo: [],
};

const atRest = (
  state: Calculator,
  effect: Effect | null = null,
): Calculator => ({ ...state, shifted: false, awaiting: null, effect });

const refuse = (state: Calculator, refusal: Refusal): Calculator =>
  atRest(state, { type: 'refused', refusal });

const carriesError = memberOf([...OPERATORS, '/']);
const mayLeadValue = memberOf([
  'neg',
  ...FUNCTIONS.filter(name => name !== 'sq' && name !== 'cube'),
]);

/** A finished value or an error makes way for a new value. Any other move goes on from it. */
export function make(
  state: Calculator,
  move: Move,
  settings: Settings,
): Calculator {
  const { calculation } = state;
  const type = typeOf(move);
  const isOver = calculation.phase !== 'editing';
  const failed = calculation.phase === 'error';
  const startsAfresh =
    (isOver && startsValue(type)) || (failed && mayLeadValue(type));
  const ends = move === '=' || move === 'store';
  const isRepeat =
    (type === 'recall' || type === 'store') &&
    type === typeOf(calculation.move);
  if (
    isRepeat ||
    (ends && isAnswer(calculation)) ||
    (failed && !startsAfresh && !carriesError(type))
  ) {
    return atRest(state);
  }
  const start = startsAfresh ? BLANK : calculation;
  const stepped = step(start, move, settings);
  if (typeof stepped === 'string') {
    return refuse(state, stepped);
  }
  if (stepped === start) {
    return atRest(state);
  }
  // Equals is always taken, so that an expression at the limit can end.
  const next = move === '=' ? stepped : withinLimit(stepped);
  if (next === null) {
    return refuse(state, 'tooManyKeys');
  }
  const isWorked =
    next.phase === 'finished' && move !== 'store' && !(ends && isOver);
  return {
    ...atRest(state, isWorked ? { type: 'worked' } : null),
    calculation: next,
    lastFinished: startsAfresh ? calculation : state.lastFinished,
  };
}

/** Storing zero, as a blank display shows, empties the memory. */
function store(state: Calculator, settings: Settings): Calculator {
  const next = make(state, 'store', settings);
  const value = shownValue(next.calculation);
  if (value === null && next.calculation !== BLANK) {
    return next.calculation.phase === 'error'
      ? next
      : refuse(state, 'numberFirst');
  }
  return {
    ...next,
    memory: value?.value.sign() ? value : null,
    effect: { type: 'stored' },
  };
}

const withLine = (state: Calculator, retyping: Retyping): Calculator =>
  retyping === state.retyping
    ? atRest(state)
    : { ...atRest(state), retyping, calculation: retyped(retyping) };

function onTape(state: Calculator, move: Move, settings: Settings): Calculator {
  const next = state.retyping && retype(state.retyping, move, settings);
  if (typeof next === 'string') {
    return refuse(state, next);
  }
  return next ? withLine(state, next) : atRest(state);
}

function act(
  state: Calculator,
  key: Exclude<Key, 'back'>,
  keypad: Keypad,
  settings: Settings,
): Calculator {
  const { awaiting, memory, shifted } = state;
  const enter = keypad === 'tape' ? onTape : make;
  if (key === 'fn' && !(awaiting === 'help' && shifted)) {
    return { ...state, shifted: !shifted, effect: null };
  }
  // Fn passes through Help once, so that shifted functions have topics too.
  if (awaiting === 'help') {
    return atRest(state, { type: 'help', key });
  }
  if (key === 'recall') {
    return memory
      ? enter(state, { type: key, value: memory }, settings)
      : refuse(state, 'emptyMemory');
  }
  if (awaiting === 'conv' && isUnitKey(key)) {
    return make(state, { type: 'convert', unit: key }, settings);
  }
  if (key === 'store') {
    return store(state, settings);
  }
  if (isEditKey(key)) {
    return enter(state, key, settings);
  }
  if (keypad === 'tape') {
    return atRest(state);
  }
  return key === 'help'
    ? { ...state, awaiting: key, effect: null }
    : { ...atRest(state), awaiting: awaiting ? null : 'conv' };
}

function backspace(state: Calculator): Calculator {
  const { calculation, retyping, pressed, awaiting } = state;
  const before = takeBack(state);
  if (!retyping && isAnswer(calculation) && (!before || pressed?.key === '=')) {
    return atRest(
      state,
      calculation.move === '=' ? { type: 'answerKept' } : null,
    );
  }
  if (before) {
    const explains = awaiting === 'help' && pressed?.key === 'help';
    return {
      ...before,
      effect: explains ? { type: 'help', key: 'back' } : null,
    };
  }
  return retyping
    ? withLine(state, withoutLastKey(retyping))
    : { ...atRest(state), calculation: calculation.previous ?? BLANK };
}

/** The state before the answer's equals. */
export function withoutEquals(state: Calculator): Calculator {
  const { calculation, memory } = state;
  let at: Calculator | null = state;
  while (at?.calculation === calculation) {
    at = takeBack(at);
  }
  return at?.memory === memory
    ? atRest(at)
    : { ...NEW_CALCULATOR, memory, calculation: calculation.previous ?? BLANK };
}

export function press(
  state: Calculator,
  pressed: Key,
  settings: Settings,
  keypad: Keypad = 'calculator',
): Calculator {
  const key = state.shifted ? (SHIFTED[pressed] ?? pressed) : pressed;
  if (key === 'back') {
    return backspace(state);
  }
  if (key === 'clear' && keypad === 'calculator' && state.awaiting !== 'help') {
    return { ...NEW_CALCULATOR, memory: state.memory };
  }
  const next = act(state, key, keypad, settings);
  return afterKey(state, {
    ...next,
    retyping: keypad === 'tape' ? next.retyping : null,
    pressed: { key, keypad, settings },
  });
}

export const pressAll = (
  keys: readonly Key[],
  settings: Settings,
  from: Calculator = NEW_CALCULATOR,
): Calculator => keys.reduce((state, key) => press(state, key, settings), from);
