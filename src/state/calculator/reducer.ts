import { isUnitKey } from '../entry/entryKeys';
import { Quantity } from '../math/quantity';
import { Settings } from '../settings';
import {
  BLANK,
  Calculation,
  isAnswer,
  MAX_KEYS,
  Move,
  startsValue,
  step,
  typeOf,
} from './calculation';
import { Refusal, shownValue } from './draft';
import { EditKey, Key, SHIFTED } from './keys';

/** How many finished calculations Backspace can go back through. */
const MOST_EARLIER = 10;

/** What the last key asks of the app around the calculator. */
export type Effect =
  | { readonly type: 'worked' | 'stored' | 'ignored' }
  | { readonly type: 'refused'; readonly refusal: Refusal }
  | { readonly type: 'help'; readonly key: Key };

export interface Calculator {
  readonly calculation: Calculation;
  /** Newest first. */
  readonly earlier: readonly Calculation[];
  readonly memory: Quantity | null;
  readonly shifted: boolean;
  /** The key that is waiting for a second key. */
  readonly awaiting: 'conv' | 'help' | null;
  readonly effect: Effect | null;
}

export const NEW_CALCULATOR: Calculator = {
  calculation: BLANK,
  earlier: [],
  memory: null,
  shifted: false,
  awaiting: null,
  effect: null,
};

const WORKED: Effect = { type: 'worked' };

const unchanged = (
  state: Calculator,
  effect: Effect | null = null,
): Calculator => ({
  ...state,
  shifted: false,
  awaiting: null,
  effect,
});

/** A finished value or an error makes way for a new value, and an answer goes on as its value alone. */
function startFor(
  calculation: Calculation,
  move: Move,
  settings: Settings,
): Calculation {
  const type = typeOf(move);
  const repeats = type === 'recall' && typeOf(calculation.move) === type;
  if (
    (startsValue(type) && !repeats) ||
    (type === 'neg' && calculation.phase === 'error')
  ) {
    return BLANK;
  }
  const value = calculation.move === '=' && shownValue(calculation);
  return value
    ? (step(BLANK, { type: 'carry', value }, settings) as Calculation)
    : calculation;
}

export function make(
  state: Calculator,
  move: Move,
  settings: Settings,
): Calculator {
  const { calculation, earlier, memory } = state;
  const isOver = calculation.phase !== 'editing';
  // Neither adds anything to a value that is already finished.
  const ends = move === '=' || move === 'store';
  if (ends && isAnswer(calculation)) {
    return unchanged(state);
  }
  const start = isOver ? startFor(calculation, move, settings) : calculation;
  const next = step(start, move, settings);
  if (typeof next === 'string') {
    return unchanged(state, { type: 'refused', refusal: next });
  }
  if (next === start) {
    return unchanged(state, isOver ? null : { type: 'ignored' });
  }
  // Equals is always taken, so that an expression at the limit can end.
  if (next.count > MAX_KEYS && move !== '=') {
    return unchanged(state, { type: 'refused', refusal: 'tooManyKeys' });
  }
  return {
    calculation: next,
    earlier:
      start === calculation
        ? earlier
        : [calculation, ...earlier].slice(0, MOST_EARLIER),
    memory,
    shifted: false,
    awaiting: null,
    effect:
      next.phase === 'finished' && !(ends && isOver) && move !== 'store'
        ? WORKED
        : null,
  };
}

function back(state: Calculator): Calculator {
  const { calculation, earlier, effect } = state;
  const { before } = calculation;
  // A stray key that did nothing is taken back like any other, so that no good key goes in its place.
  if (before === null || isAnswer(calculation) || effect?.type === 'ignored') {
    return unchanged(state);
  }
  const [previous, ...rest] = earlier;
  return previous && (before === BLANK || typeOf(before.move) === 'carry')
    ? { ...unchanged(state), calculation: previous, earlier: rest }
    : { ...unchanged(state), calculation: before };
}

/** Storing zero, as a blank display shows, empties the memory. */
function store(state: Calculator, settings: Settings): Calculator {
  const next = make(state, 'store', settings);
  const value = shownValue(next.calculation);
  if (value === null && next.calculation !== BLANK) {
    return next.calculation.phase === 'error'
      ? next
      : unchanged(state, { type: 'refused', refusal: 'numberFirst' });
  }
  return {
    ...next,
    memory: value?.value.sign() ? value : null,
    effect: { type: 'stored' },
  };
}

type Control = (state: Calculator, settings: Settings) => Calculator;

/** The keys that do more than add to the calculation. */
const CONTROLS: Record<Exclude<Key, EditKey> | 'store', Control> = {
  store,
  fn: state => ({ ...state, shifted: !state.shifted, effect: null }),
  help: state => ({ ...state, awaiting: 'help', effect: null }),
  conv: state => ({
    ...unchanged(state),
    awaiting: state.awaiting ? null : 'conv',
  }),
  recall: (state, settings) =>
    state.memory
      ? make(state, { type: 'recall', value: state.memory }, settings)
      : unchanged(state, { type: 'refused', refusal: 'emptyMemory' }),
  back: state =>
    state.shifted || state.awaiting
      ? { ...unchanged(state), awaiting: state.shifted ? state.awaiting : null }
      : back(state),
  clear: ({ memory }) => ({ ...NEW_CALCULATOR, memory }),
};

const CONTROL_OF = new Map(Object.entries(CONTROLS));

export function press(
  state: Calculator,
  pressed: Key,
  settings: Settings,
): Calculator {
  const { shifted, awaiting } = state;
  const key = shifted ? (SHIFTED[pressed] ?? pressed) : pressed;
  // Fn passes through Help once, so that shifted functions have topics too.
  if (awaiting === 'help' && (key !== 'fn' || shifted)) {
    return unchanged(state, { type: 'help', key });
  }
  if (awaiting === 'conv' && isUnitKey(key)) {
    return make(state, { type: 'convert', unit: key }, settings);
  }
  return (
    CONTROL_OF.get(key)?.(state, settings) ??
    make(state, key as EditKey, settings)
  );
}

export function pressAll(
  keys: readonly Key[],
  settings: Settings,
  from: Calculator = NEW_CALCULATOR,
): Calculator {
  let state = from;
  for (let at = 0; at < keys.length; at++) {
    state = press(state, keys[at] as Key, settings);
  }
  return state;
}
