import { Quantity } from '../math/quantity';
import { Settings } from '../settings';
import { Draft, EMPTY_DRAFT } from './draft';
import { finish } from './editing';
import { Refusal } from './entry';
import { EDITS } from './keyEdits';
import { isFunctionKey, isUnitKey, Key, SHIFTED } from './keys';
import { convert, settle, shownValue } from './shownValue';

const MAX_KEYS = 500;

/** What the last key asks of the app around the calculator. */
export type Effect =
  | { readonly type: 'worked' | 'stored' }
  | { readonly type: 'refused'; readonly refusal: Refusal }
  | { readonly type: 'help'; readonly key: Key };

export interface Calculator {
  readonly draft: Draft;
  readonly memory: Quantity | null;
  readonly shifted: boolean;
  /** The key that is waiting for a second key. */
  readonly awaiting: 'conv' | 'help' | null;
  readonly effect: Effect | null;
}

export const NEW_CALCULATOR: Calculator = {
  draft: EMPTY_DRAFT,
  memory: null,
  shifted: false,
  awaiting: null,
  effect: null,
};

const WORKED: Effect = { type: 'worked' };
const STORED: Effect = { type: 'stored' };

const after = (
  { draft, memory }: Calculator,
  next: Draft | Refusal,
): Calculator =>
  typeof next === 'string'
    ? {
        ...NEW_CALCULATOR,
        draft,
        memory,
        effect: { type: 'refused', refusal: next },
      }
    : { draft: next, memory, shifted: false, awaiting: null, effect: null };

/** For the keys that can finish a calculation. */
function afterWork(state: Calculator, next: Draft | Refusal): Calculator {
  const result = after(state, next);
  const isNew = result.draft !== state.draft && result.draft.phase === 'answer';
  return isNew ? { ...result, effect: WORKED } : result;
}

function store(state: Calculator): Calculator {
  const result = after(state, settle(state.draft));
  const memory = shownValue(result.draft);
  return memory ? { ...result, memory, effect: STORED } : result;
}

/** The keys that add nothing to an expression. */
function command(state: Calculator, key: Key): Calculator {
  const { draft, awaiting } = state;
  switch (key) {
    case '=':
      return afterWork(state, finish(draft));
    case 'fn':
      return { ...state, shifted: !state.shifted, effect: null };
    case 'help':
      return { ...state, awaiting: key, effect: null };
    case 'conv':
      return { ...after(state, draft), awaiting: awaiting ? null : key };
    case 'back':
      return after(state, awaiting ? draft : (draft.before ?? draft));
    case 'store':
      return store(state);
    default:
      return after(state, EMPTY_DRAFT);
  }
}

/** A key that follows Fn, Conv or Help. */
function pressSecond(
  state: Calculator,
  pressed: Key,
  settings: Settings,
): Calculator {
  const { draft, shifted, awaiting } = state;
  const key = shifted ? (SHIFTED[pressed] ?? pressed) : pressed;
  // Fn passes through Help once, so that shifted functions have topics too.
  if (awaiting === 'help' && (key !== 'fn' || shifted)) {
    return { ...after(state, draft), effect: { type: 'help', key } };
  }
  if (awaiting === 'conv' && isUnitKey(key)) {
    return afterWork(state, convert(draft, key, settings));
  }
  return EDITS.has(key)
    ? press(after(state, draft), key, settings)
    : command(state, key);
}

export function press(
  state: Calculator,
  key: Key,
  settings: Settings,
): Calculator {
  if (state.shifted || state.awaiting) {
    return pressSecond(state, key, settings);
  }
  const edit = EDITS.get(key);
  if (edit === undefined) {
    return command(state, key);
  }
  const { draft } = state;
  // Even at the limit, a key may lead out of an error.
  const full =
    draft.keyCount >= MAX_KEYS &&
    (draft.phase !== 'error' || isFunctionKey(key));
  return after(
    state,
    full ? 'tooManyKeys' : edit(draft, settings, state.memory),
  );
}
