/** One round of a fan's measurements, with no planned change in it. */
import { Form } from '../../../forms/define/form';
import { fieldIn, variantOf } from '../../../forms/define/layout';
import { valueIn } from '../../../forms/input';
import { Sheets } from '../../../forms/job/job';
import {
  EMPTY_SHEET,
  filledFields,
  inputAt,
  Sheet,
} from '../../../forms/sheet';
import { Failure } from '../../../forms/solve/failure';
import { outcomeOf, Solution } from '../../../forms/solve/solve';
import { Real } from '../../../math/real';
import { Settings } from '../../../settings';
import { fanLaws } from '../fanLaws/form';
import { SOURCES } from '../job/link';
import { asMeasured, isMeasured } from '../job/steps';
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
  readonly isMeasured: boolean;
}

function readingOf(form: Form, sheet: Sheet, settings: Settings): Reading {
  const outcome = outcomeOf(form, sheet, settings);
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
  return {
    ...forms,
    airflow:
      (source?.form === outlets ? totalled : undefined) ??
      traversed ??
      forms.laws.typed('cfm1') ??
      totalled,
    isMeasured: Object.values(forms).some(({ form, sheet }) =>
      isMeasured(sheet, form),
    ),
  };
}
