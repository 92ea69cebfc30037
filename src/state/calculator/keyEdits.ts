/** Which edit each key makes. A table, because a phone's interpreter walks a switch case by case. */
import { ARC_CONSTANT, quantity, Quantity } from '../math/quantity';
import { PI } from '../math/real';
import { Settings } from '../settings';
import { Draft, edited } from './draft';
import {
  apply,
  begin,
  changeSign,
  close,
  operate,
  startEntry,
} from './editing';
import { takesBar, Refusal, typistOf } from './entry';
import { DIGITS, EntryKey, FUNCTIONS, Key, OPERATORS, UNIT_KEYS } from './keys';
import { attachUnit } from './shownValue';
import { operand } from './tokens';

const CONSTANTS = { pi: quantity(PI), arck: ARC_CONSTANT };

type Edit = (
  draft: Draft,
  settings: Settings,
  memory: Quantity | null,
) => Draft | Refusal;

const each = <Name extends Key>(
  names: readonly Name[],
  editFor: (name: Name) => Edit,
): [Key, Edit][] => names.map(name => [name, editFor(name)]);

/** A key that goes into an open entry, and does something else where there is none. */
function typedOr(key: EntryKey, otherwise: Edit): Edit {
  const typist = typistOf(key);
  return (draft, settings, memory) => {
    const { entry } = draft;
    if (entry === null) {
      return otherwise(draft, settings, memory);
    }
    const next = typist(entry, settings.fractionDenominator);
    if (typeof next === 'string') {
      return next;
    }
    return next === entry ? draft : edited(draft, draft.tokens, next);
  };
}

const fractionBar = typedOr('/', draft => draft);

/** The keys that add to an expression. */
export const EDITS = new Map<Key, Edit>([
  ...each([...DIGITS, '.', 'ee'], key =>
    typedOr(key, draft => startEntry(draft, key)),
  ),
  ...each(UNIT_KEYS, key => typedOr(key, draft => attachUnit(draft, key))),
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
      begin(draft, operand(CONSTANTS[name], { type: 'constant', name })),
  ),
  [
    '/',
    (draft, settings, memory) =>
      draft.entry && takesBar(draft.entry)
        ? fractionBar(draft, settings, memory)
        : operate(draft, 'div'),
  ],
  ['neg', typedOr('neg', draft => changeSign(draft))],
  ['(', draft => begin(draft, { type: 'open' })],
  [')', draft => close(draft)],
  [
    'recall',
    (draft, _, memory) =>
      memory ? begin(draft, operand(memory)) : 'emptyMemory',
  ],
]);
