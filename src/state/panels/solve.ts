import { attempt, Fault } from '../math/fault';
import { Real, real } from '../math/real';
import type { Note } from '../strings/types';
import { Field, Form, Rule, Situation, Values } from './form';
import { hasValue, Input, readInput } from './input';
import { choicesOf, fieldsOf, inputsOf } from './layout';
import { origins, overDetermined, plan } from './plan';
import {
  Place,
  READINGS,
  readingsField,
  Sheet,
  typedFields,
  without,
} from './sheet';

export interface Solution {
  /** The sheet without the typed values that turned into results. */
  readonly sheet: Sheet;
  readonly values: Values;
  /** The rule behind each result. */
  readonly derived: ReadonlyMap<string, Rule>;
  readonly notes: readonly Note[];
}

export class Failure {
  constructor(
    readonly fault: Fault,
    readonly place: Place,
  ) {}
}

function at<Out>(place: Place, work: () => Out): Out {
  const result = attempt(work, undefined);
  if (result instanceof Fault) {
    throw new Failure(result, place);
  }
  return result;
}

const read = (field: Field, input: Input, index?: number): Real =>
  at({ id: field.id, index }, () => {
    const value = readInput(input, field.measure).checked();
    const reason = field.range(value);
    if (reason) {
      throw new Fault(reason);
    }
    return value;
  });

function readReadings(form: Form, sheet: Sheet): Real[] {
  const field = readingsField(form, sheet);
  return sheet.readings.flatMap((input, index) =>
    field && hasValue(input) ? read(field, input, index) : [],
  );
}

/** Whether these typed fields would give any result that the form shows. */
function yieldsResult(
  form: Form,
  situation: Situation,
  assumed: readonly string[],
): boolean {
  const typed = [...situation.typed];
  const steps = plan(form.rules(situation), [...typed, ...assumed]);
  const origin = origins(steps, typed);
  return fieldsOf(form.layout, situation.choices).some(
    ({ id }) => origin.has(id) && !situation.typed.has(id),
  );
}

/** Names a blank field that would let the form solve, or failing that the first. */
function needMore(
  form: Form,
  situation: Situation,
  assumed: readonly string[],
): Failure {
  const blanks = inputsOf(form.layout, situation.choices)
    .map(field => field.id)
    .filter(id => !situation.typed.has(id) && !assumed.includes(id));
  const unlocks = (id: string): boolean =>
    yieldsResult(
      form,
      { ...situation, typed: new Set([...situation.typed, id]) },
      assumed,
    );
  const id = blanks.find(unlocks) ?? blanks[0] ?? '';
  return new Failure(new Fault('blank'), {
    id,
    index: id === READINGS ? 0 : undefined,
  });
}

function derive(rule: Rule, values: Values, field?: Field): Real | Note | null {
  const given = rule.needs.flatMap(id => values.get(id) ?? []);
  if (given.length < rule.needs.length) {
    return null;
  }
  const result = rule.formula(...given);
  if (typeof result === 'string') {
    return result;
  }
  const value = result.checked();
  if (field?.range(value)) {
    throw new Fault('doesNotFit');
  }
  return value;
}

function run(form: Form, sheet: Sheet): Solution {
  const choices = choicesOf(form, sheet.choices);
  const shown = inputsOf(form.layout, choices);
  const entries = typedFields(form, sheet);
  const values = new Map(
    entries.map(([field, input]) => [field.id, read(field, input)]),
  );
  const readings = readReadings(form, sheet);
  if (readings.length > 0) {
    values.set(READINGS, real(readings.length));
  }
  const typed = new Set(values.keys());
  const situation = { choices, typed, readings };

  const assumed: string[] = [];
  for (const { id, fallback } of shown) {
    if (fallback && !values.has(id)) {
      values.set(id, fallback);
      assumed.push(id);
    }
  }

  const rules = form.rules(situation);
  const fields = entries.map(([field]) => field);
  const displaced = overDetermined(rules, fields, assumed).map(({ id }) => id);
  for (const id of displaced) {
    values.delete(id);
    typed.delete(id);
  }
  if (!yieldsResult(form, situation, assumed)) {
    throw needMore(form, situation, assumed);
  }

  const steps = plan(rules, values.keys());
  const origin = origins(steps, [...typed]);
  const derived = new Map<string, Rule>();
  const notes: Note[] = [];
  for (const rule of steps) {
    const { gives, blame = '' } = rule;
    const id = typed.has(blame) ? blame : (origin.get(gives) ?? gives);
    const target = shown.find(field => field.id === gives);
    const result = at({ id }, () => derive(rule, values, target));
    if (typeof result === 'string') {
      notes.push(result);
    } else if (result) {
      values.set(gives, result);
      derived.set(gives, rule);
    }
  }
  return {
    sheet: without(sheet, displaced),
    values,
    derived,
    notes: [...notes, ...(form.notes?.(values, situation) ?? [])],
  };
}

/** Needs no settings: every input carries its own units. */
export function solve(form: Form, sheet: Sheet): Solution | Failure {
  try {
    return run(form, sheet);
  } catch (thrown) {
    if (thrown instanceof Failure) {
      return thrown;
    }
    throw thrown;
  }
}
