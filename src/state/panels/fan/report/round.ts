/** One round of a fan's measurements, with no planned change in it. */
import equal from 'fast-deep-equal';
import { Form } from '../../../forms/define/form';
import { fieldIn, variantOf } from '../../../forms/define/layout';
import { valueIn } from '../../../forms/input';
import { Sheets } from '../../../forms/job/job';
import {
  cellsOf,
  EMPTY_SHEET,
  filledFields,
  inputAt,
  Sheet,
  withColumn,
  without,
} from '../../../forms/sheet';
import { Failure } from '../../../forms/solve/failure';
import { Solution, solve } from '../../../forms/solve/solve';
import { Real } from '../../../math/real';
import { Settings } from '../../../settings';
import { fanLaws } from '../fanLaws/form';
import { relinked, SOURCES } from '../job/link';
import { asMeasured, isMeasured } from '../job/rounds';
import { outlets } from '../outlets/form';
import { traverse } from '../traverse/form';
import { unit } from '../unit/form';

export interface Reading {
  readonly form: Form;
  readonly sheet: Sheet;
  readonly outcome: Solution | Failure;
  readonly solution: Solution | null;
  /** A value that was typed, even in a form that has an error. */
  readonly typed: (id: string) => Real | undefined;
  /** That, or else one that follows from what was typed. */
  readonly known: (id: string) => Real | undefined;
}

export interface Round {
  readonly laws: Reading;
  readonly traverse: Reading;
  readonly outlets: Reading;
  readonly unit: Reading;
  readonly airflow: Real | undefined;
  /** The table that gave it, unless it was typed. */
  readonly airflowFrom: Form | undefined;
  readonly isMeasured: boolean;
}

/** Nothing is remembered, since what a thousand fans would leave behind stalls the garbage collector. */
function readingOf(form: Form, sheet: Sheet, settings: Settings): Reading {
  const outcome = solve(form, sheet, settings);
  const solution = outcome instanceof Failure ? null : outcome;
  const variant = variantOf(form, sheet.choices);
  const filled = filledFields(variant, sheet);
  function typed(id: string): Real | undefined {
    const input = filled.includes(id) && inputAt(sheet, { id });
    const value = input && valueIn(input, fieldIn(variant, id).measure);
    return value instanceof Real ? value : undefined;
  }
  const known = (id: string): Real | undefined =>
    typed(id) ??
    (solution?.steps.has(id) ? solution.values.get(id) : undefined);
  return { form, sheet, outcome, solution, typed, known };
}

/**
 * The first round, with what the job has learnt since: the site's air, and the first pass
 * of outlets whose readings had been blanked for the next.
 */
export function asFound(
  before: Sheets,
  last: Sheets,
  settings: Settings,
): Sheets {
  const duct = before[traverse.id] ?? EMPTY_SHEET;
  const { altitude, temp } = last[traverse.id]?.values ?? {};
  const values = {
    ...(temp && { temp }),
    ...duct.values,
    ...(altitude && { altitude }),
  };
  const found =
    duct.values.density || duct.values.barometer || equal(values, duct.values)
      ? before
      : relinked(
          { ...before, [traverse.id]: { ...duct, values } },
          before,
          settings,
        );
  const pass = found[outlets.id] ?? EMPTY_SHEET;
  const firsts = cellsOf(pass, 'firstFlows');
  return {
    ...found,
    [outlets.id]: isMeasured(pass, outlets)
      ? pass
      : firsts.length > 0
        ? withColumn(without(pass, ['factors']), 'readings', firsts)
        : EMPTY_SHEET,
  };
}

export function roundOf(sheets: Sheets, settings: Settings): Round {
  const read = (form: Form, change = (sheet: Sheet) => sheet): Reading =>
    readingOf(form, change(sheets[form.id] ?? EMPTY_SHEET), settings);
  const forms = {
    laws: read(fanLaws, asMeasured),
    traverse: read(traverse),
    outlets: read(outlets),
    unit: read(unit),
  };
  const [traversed, totalled] = [
    forms.traverse.known('cfm'),
    forms.outlets.known('total'),
  ];
  const source = SOURCES.find(
    ({ form }) => form.id === forms.laws.sheet.values.cfm1?.from,
  );
  const airflow =
    (source?.form === outlets ? totalled : undefined) ??
    traversed ??
    forms.laws.typed('cfm1') ??
    totalled;
  return {
    ...forms,
    airflow,
    airflowFrom:
      airflow &&
      (airflow === traversed
        ? traverse
        : airflow === totalled
          ? outlets
          : undefined),
    isMeasured: Object.values(forms).some(({ form, sheet }) =>
      isMeasured(sheet, form),
    ),
  };
}

export const shareOfDesign = (
  { airflow }: Round,
  design: Real | undefined,
): Real | undefined => (design?.sign() ? airflow?.over(design) : undefined);
