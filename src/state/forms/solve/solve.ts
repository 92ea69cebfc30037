import { Fault } from '../../math/fault';
import { Real } from '../../math/real';
import { hasSameItems } from '../../sameItems';
import { Settings } from '../../settings';
import { measureAt } from '../cells';
import { Column } from '../define/field';
import { Form, goalsOf, KnownValues, Note } from '../define/form';
import { columnsOf, fieldIn, Variant } from '../define/layout';
import { Context } from '../define/measure';
import { Columns } from '../define/rule';
import { finenessOf, Input, valueIn } from '../input';
import {
  allKept,
  cellsOf,
  filledColumns,
  filledFields,
  inputAt,
  isFilled,
  Place,
  rowCount,
  Sheet,
  without,
} from '../sheet';
import { contextOf } from '../units';
import { derive, RuleResults } from './derive';
import { Failure, orFailure, outOfRange } from './failure';
import { Frame, frameOf, goalsReached, missingFor } from './reach';
import { reconcile } from './reconcile';

export interface Solution extends RuleResults {
  readonly form: Form;
  readonly variant: Variant;
  readonly context: Context;
  /** The sheet as the Solve leaves it. */
  readonly sheet: Sheet;
  readonly known: KnownValues;
  readonly notes: readonly Note[];
  /** The kept values that gave way. */
  readonly replaced: readonly string[];
  /** The field that would give the main answer, while that is missing. */
  readonly wanted: string | null;
}

function read(variant: Variant, sheet: Sheet, place: Place): Real {
  const field = fieldIn(variant, place.id);
  const value = valueIn(
    inputAt(sheet, place) as Input,
    measureAt(variant, sheet, field, place.row),
  );
  if (value instanceof Fault) {
    throw new Failure(value, place);
  }
  const failure =
    outOfRange(value, field.range, place) ??
    outOfRange(value, field.typedRange ?? {}, place);
  if (failure) {
    throw failure;
  }
  return value;
}

function readColumns(variant: Variant, sheet: Sheet): Columns {
  const columns = new Map<string, Column>();
  variant.fields.forEach(({ table, inEveryRow }, id) => {
    if (!table) {
      return;
    }
    const cells = cellsOf(sheet, id);
    const all = columnsOf(variant, table).map(column => column.id);
    const rows = inEveryRow ? rowCount(sheet, all) : cells.length;
    const cellAt = (_: unknown, row: number): Real | undefined => {
      if (inEveryRow && !isFilled(cells[row])) {
        throw new Failure(new Fault('blank'), { id, row });
      }
      return isFilled(cells[row])
        ? read(variant, sheet, { id, row })
        : undefined;
    };
    columns.set(id, Array.from({ length: rows }, cellAt));
  });
  return columns;
}

/** Names the typed values that gave nothing. */
function unusedNote(
  { variant }: Frame,
  basis: readonly string[],
  { used }: RuleResults,
): Note | false {
  const names = basis.filter(id => {
    const { optional, role } = fieldIn(variant, id);
    return !used.has(id) && !optional && role === 'input';
  });
  return names.length > 0 && { id: 'notUsed', tone: 'amber', names };
}

function run(form: Form, sheet: Sheet, settings: Settings): Solution {
  const frame = frameOf(form, sheet, settings);
  const { variant } = frame;
  const typed = filledFields(variant, sheet);
  const kept = typed.filter(id => sheet.values[id]?.kept);
  const valueOf = (id: string): Real => read(variant, sheet, { id });
  // A kept value is read only if it stays, so that one which was refused can give way.
  typed.filter(id => !kept.includes(id)).forEach(valueOf);
  const typedColumns = readColumns(variant, sheet);

  const from = (ids: readonly string[]): RuleResults =>
    derive(frame, new Map(ids.map(id => [id, valueOf(id)])), typedColumns);
  const typedAt = (id: string): { value: Real; fineness: Real } => ({
    value: valueOf(id),
    fineness: finenessOf(
      inputAt(sheet, { id }) as Input,
      fieldIn(variant, id).measure,
    ),
  });
  const { basis, replaced } = reconcile({ frame, from, typedAt }, typed, kept);
  const results = from(basis);
  const { values, columns, steps, behind } = results;

  const given = [...basis, ...filledColumns(variant, sheet)];
  const isComplete = goalsOf(form).some(goal =>
    goal.every(id => values.has(id)),
  );
  const missing = isComplete
    ? null
    : (missingFor(frame, given, ids => goalsReached(frame, ids).length > 0) ??
      variant.inputs.find(({ id, optional }) => !optional && !values.has(id))
        ?.id ??
      null);
  const hasResult = [...steps.keys()].some(
    id => fieldIn(variant, id).role !== 'step' && behind.get(id)?.length,
  );
  if (!hasResult) {
    const id = missing ?? variant.inputs[0]?.id ?? '';
    throw new Failure(new Fault('blank'), {
      id,
      row: fieldIn(variant, id).table && 0,
    });
  }

  const known: KnownValues = {
    choices: variant.choices,
    typed: id => given.includes(id),
    values: Object.fromEntries(values),
    columns: Object.fromEntries(columns),
  };
  const ownNotes = (form.notes?.(known) ?? []).flatMap(note => note || []);
  const asked = ownNotes.find(({ wants }) => wants)?.wants;
  const lastNote: Note | false = missing
    ? !asked && {
        id: 'needsMore',
        tone: 'amber',
        names: [missing],
        wants: missing,
      }
    : unusedNote(frame, basis, results);
  const left = allKept(
    without(
      sheet,
      typed.filter(id => !basis.includes(id)),
    ),
  );
  return {
    ...results,
    form,
    variant,
    context: contextOf(variant, left, settings),
    sheet: left,
    known,
    notes: lastNote ? [...ownNotes, lastNote] : ownNotes,
    replaced,
    wanted: asked ?? missing,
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
    const again = { ...outcome, replaced: [] };
    outcomes.set(outcome.sheet, { form, settings, outcome: again });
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

let latest: { of: readonly unknown[]; solution: Solution | null } | undefined;

/** What the form's other fields give with its tables blank. Typing in a table leaves it as it is. */
export function solutionWithoutTables(
  form: Form,
  sheet: Sheet,
  settings: Settings,
): Solution | null {
  const of = [form, sheet.values, sheet.choices, settings];
  if (!latest || !hasSameItems(latest.of, of)) {
    const outcome = solve(form, { ...sheet, columns: {} }, settings);
    latest = { of, solution: outcome instanceof Failure ? null : outcome };
  }
  return latest.solution;
}
