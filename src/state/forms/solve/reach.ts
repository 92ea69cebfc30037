/** What follows from what, decided from the names of the known fields alone. */
import { Real } from '../../math/real';
import { Settings } from '../../settings';
import { Form, goalsOf } from '../define/form';
import { Variant, variantOf } from '../define/layout';
import { Check, Rule } from '../define/rule';
import { Sheet } from '../sheet';

/** A form under its choices and the settings. */
export interface Frame {
  readonly form: Form;
  readonly variant: Variant;
  /** The constants, and what each blank means. */
  readonly defaults: ReadonlyMap<string, Real>;
}

export function frameOf(
  form: Form,
  { choices, defaultsFor }: Sheet,
  settings: Settings,
): Frame {
  const variant = variantOf(form, choices);
  const defaults = new Map<string, Real>();
  variant.fields.forEach(({ id, fallback }) => {
    const value = fallback?.(defaultsFor ?? settings.airUnits);
    if (value) {
      defaults.set(id, value);
    }
  });
  return { form, variant, defaults };
}

export function rulesFor(
  { form, variant }: Frame,
  typed: readonly string[],
): { rules: Rule[]; checks: Check[] } {
  const rules: Rule[] = [];
  const checks: Check[] = [];
  for (const item of form.rules({
    choices: variant.choices,
    typed: id => typed.includes(id),
  })) {
    if (item && !('gives' in item)) {
      checks.push(item);
    } else if (item && variant.fields.has(item.gives)) {
      rules.push(item);
    }
  }
  return { rules, checks };
}

function closure(
  { defaults }: Frame,
  rules: readonly Rule[],
  given: readonly string[],
): Set<string> {
  const known = new Set([...defaults.keys(), ...given]);
  const isKnown = (id: string): boolean => known.has(id);
  for (let size = -1; size < known.size;) {
    size = known.size;
    for (const { gives, needs } of rules) {
      if (!known.has(gives) && needs.every(isKnown)) {
        known.add(gives);
      }
    }
  }
  return known;
}

/** All that these typed fields would give. Unless it may `assume`, no estimate or last resort counts. */
export const reach = (
  frame: Frame,
  typed: readonly string[],
  assume = true,
): Set<string> =>
  closure(
    frame,
    rulesFor(frame, typed).rules.filter(
      rule => assume || !(rule.estimate || rule.lastResort),
    ),
    typed,
  );

/** The form's goals that these typed fields reach. */
export function goalsReached(
  frame: Frame,
  typed: readonly string[],
): (readonly string[])[] {
  const known = reach(frame, typed);
  return goalsOf(frame.form).filter(goal => goal.every(id => known.has(id)));
}

/** The typed fields that the others already determine. */
export function determined(frame: Frame, typed: readonly string[]): string[] {
  const rules = rulesFor(frame, typed).rules.filter(rule => !rule.lastResort);
  const given = new Set(rules.map(rule => rule.gives));
  return typed.filter(
    id =>
      given.has(id) &&
      closure(
        frame,
        rules,
        typed.filter(other => other !== id),
      ).has(id),
  );
}

/** Whether the field, if it were typed too, would be one value too many. */
export const isSurplus = (
  frame: Frame,
  typed: readonly string[],
  id: string,
): boolean => {
  const clashing = determined(frame, [...typed, id]).length;
  return clashing > 0 && clashing > determined(frame, typed).length;
};

/** The first blank field that would bring this about: alone, or with the one after it. */
export function missingFor(
  frame: Frame,
  typed: readonly string[],
  isEnough: (typed: readonly string[]) => boolean,
): string | undefined {
  const known = reach(frame, typed);
  const blanks = frame.variant.inputs
    .filter(({ id, optional }) => !optional && !known.has(id))
    .map(({ id }) => id);
  const gives = (...more: string[]): boolean =>
    isEnough([...typed, ...more]) &&
    determined(frame, [...typed, ...more]).length === 0;
  return blanks.find((id, index) => {
    const next = blanks[index + 1];
    return gives(id) || (next !== undefined && gives(id, next) && !gives(next));
  });
}
