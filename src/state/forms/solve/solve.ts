import { Fault } from '../../math/fault';
import { Real, real } from '../../math/real';
import { leadingUnit, LengthUnit } from '../../math/units';
import { Settings } from '../../settings';
import { Field } from '../define/field';
import { Form, Note, Solved } from '../define/form';
import { Variant } from '../define/layout';
import { Context } from '../define/measure';
import { Input, unitSetBy, valueIn } from '../input';
import { aged, isFilled, Place, Sheet, Typed, typedIn } from '../sheet';
import { Derivation, derive } from './derive';
import { Failure, orFailure, outOfRange } from './failure';
import { Frame, frameOf, missingFor, reach } from './reach';
import { basisOf } from './reconcile';

export interface Solution extends Derivation {
  readonly form: Form;
  readonly variant: Variant;
  readonly context: Context;
  /** The sheet as the Solve leaves it. */
  readonly sheet: Sheet;
  readonly solved: Solved;
  readonly lists: ReadonlyMap<string, readonly Real[]>;
  readonly notes: readonly Note[];
  /** Values that stay as typed, though the others give the same. */
  readonly confirmed: readonly string[];
  readonly replaced: readonly Typed[];
  /** The field that would give the main answer, while that is missing. */
  readonly wanted: string | null;
}

function read(
  { measure, range, typedRange = {} }: Field,
  input: Input,
  place: Place,
): Real {
  const value = valueIn(input, measure);
  if (value instanceof Fault) {
    throw new Failure(value, place);
  }
  const failure =
    outOfRange(value, range, place) ?? outOfRange(value, typedRange, place);
  if (failure) {
    throw failure;
  }
  return value;
}

export function contextOf(
  { fields }: Variant,
  typed: readonly Typed[],
  settings: Settings,
): Context {
  const unit = typed
    .map(({ id, input }) =>
      unitSetBy(input, (fields.get(id) as Field).measure, settings),
    )
    .reduce<LengthUnit | null>(leadingUnit, null);
  return { settings, unit };
}

function readsTheSame(
  { measure, period }: Field,
  typed: Real,
  value: Real,
  context: Context,
): boolean {
  const turns =
    period && new Real(typed.minus(value).over(period).round()).times(period);
  return (
    measure.text(turns ? value.plus(turns) : value, context) ===
    measure.text(typed, context)
  );
}

/** Names the typed values that gave nothing. */
function unusedNote(
  frame: Frame,
  basis: readonly string[],
  { used }: Derivation,
): Note | false {
  const names = basis.filter(
    id => !used.has(id) && !frame.variant.fields.get(id)?.aside,
  );
  return names.length > 0 && { id: 'notUsed', tone: 'amber', names };
}

function run(form: Form, sheet: Sheet, settings: Settings): Solution {
  const frame = frameOf(form, sheet, settings);
  const { variant } = frame;
  const { choices, fields, list } = variant;
  const fieldOf = (id: string): Field => fields.get(id) as Field;
  const typed = typedIn(variant, sheet);
  const given = new Map(
    typed.map(({ id, input }) => [id, read(fieldOf(id), input, { id })]),
  );
  const items = sheet.items.flatMap((held, index) =>
    list && isFilled(held)
      ? read(list, held.input, { id: list.id, index })
      : [],
  );
  const counted: [string, Real][] =
    list && items.length > 0 ? [[list.id, real(items.length)]] : [];

  const from = (ids: readonly string[]): Derivation =>
    derive(
      frame,
      new Map([...[...given].filter(([id]) => ids.includes(id)), ...counted]),
      items,
    );
  const asTyped = contextOf(variant, typed, settings);
  const agrees = (id: string, value: Real | undefined): boolean =>
    value !== undefined &&
    readsTheSame(fieldOf(id), given.get(id) as Real, value, asTyped);

  const basis = basisOf(frame, typed, { from, agrees });
  const derivation = from(basis);
  const { values, steps, behind } = derivation;
  const spare = typed.filter(({ id }) => !basis.includes(id));
  const confirmed = spare.filter(
    ({ id, age }) =>
      age === 'new' || (steps.has(id) && agrees(id, values.get(id))),
  );
  confirmed.forEach(
    ({ id }) => fieldOf(id).period && values.set(id, given.get(id) as Real),
  );

  const known = [...basis, ...counted.map(([id]) => id)];
  const isComplete = form.goal.every(id => values.has(id));
  const reachesGoal = (ids: readonly string[]): boolean => {
    const reached = reach(frame, ids);
    return form.goal.every(id => reached.has(id));
  };
  const wanted = isComplete
    ? null
    : (missingFor(frame, known, reachesGoal) ??
      variant.inputs.find(({ id, aside }) => !aside && !values.has(id))?.id ??
      null);
  const hasResult = [...steps.keys()].some(
    id => fieldOf(id).role !== 'step' && behind.get(id)?.length,
  );
  if (!hasResult) {
    const id = wanted ?? variant.inputs[0]?.id ?? '';
    throw new Failure(new Fault('blank'), {
      id,
      index: id === list?.id ? 0 : undefined,
    });
  }

  const solved: Solved = {
    choices,
    typed: id => known.includes(id),
    values: Object.fromEntries(values),
    items,
  };
  // A value that only repeats the others goes first, so that it is the one set aside next time too.
  const staying = [
    ...confirmed,
    ...sheet.typed.filter(held => !spare.includes(held)),
  ];
  return {
    ...derivation,
    form,
    variant,
    context: contextOf(
      variant,
      typed.filter(({ id }) => basis.includes(id)),
      settings,
    ),
    sheet: aged({ ...sheet, typed: staying }),
    solved,
    lists: new Map(
      Object.entries(form.lists ?? {}).flatMap(([id, listOf]) => {
        const marks = fields.has(id) && listOf?.(solved);
        return marks ? [[id, marks] as const] : [];
      }),
    ),
    notes: [
      ...(form.notes?.(solved) ?? []),
      wanted
        ? { id: 'needsMore', tone: 'amber' as const, names: [wanted] }
        : unusedNote(frame, basis, derivation),
    ].filter(note => note !== false && note !== undefined),
    confirmed: confirmed.map(({ id }) => id),
    replaced: spare.filter(held => !confirmed.includes(held)),
    wanted,
  };
}

export const solve = (
  form: Form,
  sheet: Sheet,
  settings: Settings,
): Solution | Failure => orFailure(() => run(form, sheet, settings));

const outcomes = new WeakMap<
  Sheet,
  { form: Form; settings: Settings; outcome: Solution | Failure }
>();

/** The same object for the same sheet and settings, so that the screen can ask on every redraw. */
export function outcomeOf(
  form: Form,
  sheet: Sheet,
  settings: Settings,
): Solution | Failure {
  const known = outcomes.get(sheet);
  if (known?.form === form && known.settings === settings) {
    return known.outcome;
  }
  const outcome = solve(form, sheet, settings);
  outcomes.set(sheet, { form, settings, outcome });
  if (!(outcome instanceof Failure)) {
    outcomes.set(outcome.sheet, { form, settings, outcome });
  }
  return outcome;
}

/** Null for a sheet that does not solve. */
export function solutionOf(
  form: Form,
  sheet: Sheet,
  settings: Settings,
): Solution | null {
  const outcome = outcomeOf(form, sheet, settings);
  return outcome instanceof Failure ? null : outcome;
}
