/** Which rules apply, decided from the names of the known fields alone. */
import { Field, Rule } from './form';

/** The rules to run, in order, to derive all that can be derived. */
export function plan(rules: readonly Rule[], given: Iterable<string>): Rule[] {
  const known = new Set(given);
  const isKnown = (id: string): boolean => known.has(id);
  const isReady = (rule: Rule): boolean =>
    !known.has(rule.gives) && rule.needs.every(isKnown);
  const steps: Rule[] = [];
  for (let next = rules.find(isReady); next; next = rules.find(isReady)) {
    steps.push(next);
    known.add(next.gives);
  }
  return steps;
}

/**
 * The typed fields, oldest first, that the rest already determine. Measurements
 * go first and answer only to each other, so that nothing else displaces one.
 */
export function overDetermined(
  rules: readonly Rule[],
  typed: readonly Field[],
  assumed: readonly string[],
): Field[] {
  const displaced: Field[] = [];
  const inTurn = [
    ...typed.filter(field => field.measured),
    ...typed.filter(field => !field.measured),
  ];
  for (const field of inTurn) {
    const others = typed
      .filter(other => other !== field && !displaced.includes(other))
      .filter(other => other.measured || !field.measured)
      .map(other => other.id);
    const steps = plan(rules, [...others, ...assumed]);
    if (steps.some(step => step.gives === field.id)) {
      displaced.push(field);
    }
  }
  return displaced;
}

/** For each field that rests on typed values, the newest of those values. */
export function origins(
  steps: readonly Rule[],
  typed: readonly string[],
): Map<string, string> {
  const origin = new Map(typed.map(id => [id, id]));
  for (const { gives, needs } of steps) {
    const behind = needs.map(id => origin.get(id));
    const newest = typed.filter(id => behind.includes(id)).pop();
    if (newest) {
      origin.set(gives, newest);
    }
  }
  return origin;
}
