import { ARC_CONSTANT, quantity, Quantity } from '../math/quantity';
import { PI } from '../math/real';
import { Settings } from '../settings';
import { Draft, EMPTY_DRAFT } from './draft';
import {
  apply,
  begin,
  changeSign,
  close,
  finish,
  operate,
  type,
} from './editing';
import { hasNumerator, Refusal } from './entry';
import { isFunctionKey, isUnitKey, Key, SHIFTED } from './keys';
import { attachUnit, convert, settle, shownValue } from './shownValue';
import { operand } from './tokens';

export const MAX_KEYS = 500;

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
const CONSTANTS = { pi: quantity(PI), arck: ARC_CONSTANT };

type ExpressionKey = Exclude<
  Key,
  'fn' | 'help' | 'conv' | 'store' | 'back' | 'clear' | '='
>;

function extend(
  { draft, memory }: Calculator,
  key: ExpressionKey,
  settings: Settings,
): Draft | Refusal {
  const leavesError = draft.phase === 'error' && !isFunctionKey(key);
  if (draft.keyCount >= MAX_KEYS && !leavesError) {
    return 'tooManyKeys';
  }
  const { entry } = draft;
  const resolution = settings.fractionDenominator;
  if (isUnitKey(key)) {
    return entry ? type(draft, key, resolution) : attachUnit(draft, key);
  }
  switch (key) {
    case '/':
      return entry && hasNumerator(entry)
        ? type(draft, key, resolution)
        : operate(draft, 'div');
    case 'neg':
      return entry ? type(draft, key, resolution) : changeSign(draft);
    case '+':
    case '-':
    case '*':
    case 'div':
      return operate(draft, key);
    case '(':
      return begin(draft, { type: 'open' });
    case ')':
      return close(draft);
    case 'pi':
    case 'arck':
      return begin(
        draft,
        operand(CONSTANTS[key], { type: 'constant', name: key }),
      );
    case 'recall':
      return memory ? begin(draft, operand(memory)) : 'emptyMemory';
    default:
      return isFunctionKey(key)
        ? apply(draft, { type: 'prefix', name: key, mode: settings.angleMode })
        : type(draft, key, resolution);
  }
}

function after(state: Calculator, next: Draft | Refusal): Calculator {
  const refused = typeof next === 'string';
  return {
    draft: refused ? state.draft : next,
    memory: state.memory,
    shifted: false,
    awaiting: null,
    effect: refused ? { type: 'refused', refusal: next } : null,
  };
}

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

export function press(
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
  switch (key) {
    case 'fn':
      return { ...state, shifted: !shifted, effect: null };
    case 'help':
      return { ...state, awaiting: key, effect: null };
    case 'conv':
      return { ...after(state, draft), awaiting: awaiting ? null : key };
    case 'back':
      return after(state, awaiting ? draft : (draft.before ?? draft));
    case 'clear':
      return after(state, EMPTY_DRAFT);
    case 'store':
      return store(state);
    case '=':
      return afterWork(state, finish(draft));
    default:
      return after(state, extend(state, key, settings));
  }
}
