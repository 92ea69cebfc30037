/** The keys that act at once on the value shown: functions, percent, ±, a unit, Conv and Store. */
import { UnitKey } from '../entry/entryKeys';
import { attempt, Fault } from '../math/fault';
import {
  angleOf,
  divide,
  expectKind,
  extent,
  kindOf,
  multiply,
  quantity,
  Quantity,
} from '../math/quantity';
import { real } from '../math/real';
import { Settings } from '../settings';
import { converted } from './conversion';
import { committed, Draft, editing, gave, Refusal, shownIn } from './draft';
import { asAnswer, negated } from './evaluate';
import {
  last,
  lastOperand,
  operand,
  Operand,
  Prefix,
  replaceLastOperand,
  Sum,
  valueOf,
} from './expression';
import { append, dropLast, endsInNeg } from './expressionKeys';
import { ACTIONS } from './functions';

const HUNDRED = quantity(real(100));

const replaced = (sum: Sum, result: Operand): Draft =>
  gave(result.value, replaceLastOperand(sum, result));

function applied({ name, mode }: Prefix, to: Operand): Operand {
  const value = attempt(given => ACTIONS[name](valueOf(given), mode), to.value);
  return operand(value, { type: 'applied', name, to });
}

const opposite = (to: Operand): Operand =>
  operand(negated(to.value), { type: 'applied', name: 'neg', to });

export function apply(draft: Draft, prefix: Prefix): Draft {
  const sum = committed(draft);
  const to = last(sum.tokens);
  if (to?.type !== 'operand') {
    return editing(append(sum, prefix));
  }
  const isPower = prefix.name === 'sq' || prefix.name === 'cube';
  const showsMinus = !(to.value instanceof Fault) && to.value.value.sign() < 0;
  return replaced(
    sum,
    isPower &&
      showsMinus &&
      to.source?.type === 'signed' &&
      draft.phase === 'editing'
      ? opposite(applied(prefix, to.source.to))
      : applied(prefix, to),
  );
}

export function percent(draft: Draft): Draft | Refusal {
  const sum = committed(draft);
  const to = last(sum.tokens);
  if (to?.type !== 'operand') {
    return 'numberFirst';
  }
  const whole = sum.tokens.length === 1 ? sum.terms?.total : undefined;
  const value = attempt((given): Quantity => {
    const share = divide(valueOf(given), HUNDRED);
    return whole ? multiply(valueOf(whole), expectKind(share, 'none')) : share;
  }, to.value);
  return replaced(sum, operand(value, { type: 'applied', name: 'pct', to }));
}

/** ± with no entry open: on the value before it, or else on the next. */
export function changeSign(draft: Draft): Draft {
  const { sum } = draft;
  const to = last(sum.tokens);
  if (to?.type === 'operand') {
    return {
      phase: draft.phase,
      sum: replaceLastOperand(sum, opposite(to)),
      entry: null,
    };
  }
  return editing(
    endsInNeg(sum) ? dropLast(sum) : append(sum, { type: 'sign', name: 'neg' }),
  );
}

/** A unit key after a worked-out number gives it that unit, and again squares the unit. */
export function attachUnit(draft: Draft, unit: UnitKey): Draft | Refusal {
  const to = last(draft.sum.tokens);
  if (to?.type !== 'operand') {
    return 'numberFirst';
  }
  const attached = to.source?.type === 'attached' ? to.source : null;
  const again = attached?.unit === unit && attached.power < 3;
  if (!again && !(to.value instanceof Fault) && kindOf(to.value) !== 'none') {
    return 'useConv';
  }
  const bare = again ? attached.to : to;
  const power = again ? attached.power + 1 : 1;
  const value = attempt(given => {
    const amount = valueOf(given).value;
    return unit === 'dms' ? angleOf(amount, unit) : extent(amount, unit, power);
  }, bare.value);
  const result = operand(value, { type: 'attached', unit, power, to: bare });
  return {
    phase: draft.phase,
    sum: replaceLastOperand(draft.sum, result),
    entry: null,
  };
}

export function convert(
  draft: Draft,
  unit: UnitKey,
  settings: Settings,
): Draft | Refusal {
  const sum = committed(draft);
  const shown = shownIn(sum);
  if (shown === null) {
    return 'numberFirst';
  }
  const value = attempt(
    given => converted(valueOf(given), unit, draft.entry, settings),
    asAnswer(shown),
  );
  const to = lastOperand(sum.tokens);
  return to
    ? replaced(sum, operand(value, { type: 'converted', to }))
    : gave(value, {
        ...sum,
        terms: sum.terms && { ...sum.terms, total: value },
      });
}

/** Store ends the entry. */
export function settle(draft: Draft): Draft {
  const sum = committed(draft);
  const shown = shownIn(sum);
  if (shown === null) {
    return draft;
  }
  const value = asAnswer(shown);
  const to = lastOperand(sum.tokens);
  return to && value instanceof Fault
    ? replaced(sum, { ...to, value })
    : gave(value, sum);
}
