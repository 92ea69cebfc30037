/** How each answer came about, and what went into it. */
import { namesIn } from '../../math/formula';
import type { Strings } from '../../strings/types';
import { Field } from '../define/field';
import { choicesIn, idsIn } from '../define/layout';
import { typedIn } from '../sheet';
import { Answers } from './answers';
import { Figure, Line, linesOf, nameOf } from './names';

/** Each step with the user's own numbers, in the order worked. */
export function workingOf(
  { solution, textOf, results }: Answers,
  strings: Strings,
): Line[] {
  const { form, variant, values, steps, context } = solution;
  function termOf(id: string): string {
    const value = values.get(id);
    const { inWorking } = (variant.fields.get(id) as Field).measure;
    return (value && inWorking?.(value, context)) ?? textOf(id) ?? '';
  }
  const isShown = (id: string): boolean =>
    variant.fields.get(id)?.role !== 'step' ||
    [...steps].some(
      ([other, { rule }]) => rule.needs.includes(id) && isShown(other),
    );

  return [...steps].flatMap(([id, { rule, working }]): Line[] => {
    // A step that only copies a value, or states one, has nothing to show.
    if (!working || !isShown(id) || /^({\w+}|[\d%]+)$/.test(working)) {
      return [];
    }
    const sum = working.replace(
      /{(\w+)}([²³]?)/g,
      (_, name: string, power: string, at: number) => {
        const term = termOf(name);
        const needsBrackets = power
          ? /[^\d.]/.test(term)
          : term.startsWith('-') && at > 0;
        return (needsBrackets ? `(${term})` : term) + power;
      },
    );
    const isCut = rule.rounded || variant.fields.get(id)?.rounds;
    const name = nameOf(form, results.get(id)?.nameId ?? id, strings);
    return [
      [
        rule.estimate ? `${name}, ${strings.form.estimated}` : name,
        `${sum} ${isCut ? '≈' : '='} ${textOf(id)}`,
      ],
    ];
  });
}

/** What the answers used that is not beside them: values and choices further down or in a fold, and defaults. */
export function usedOutOfSight(
  { solution, textOf }: Answers,
  strings: Strings,
): Line[] {
  const { form, variant, sheet, steps, values } = solution;
  const { choices } = variant;
  const [first] = form.layout;
  const inSight = idsIn(first?.type === 'pairs' ? [first] : []);
  const typed = typedIn(variant, sheet).map(({ id }) => id);
  const assumed = [...steps.values()].flatMap(({ rule, working = '' }) => [
    ...rule.needs,
    ...namesIn(working),
  ]);
  const figures: Figure[] = [
    ...variant.inputs
      .filter(({ id }) => !inSight.includes(id) && values.has(id))
      .filter(
        ({ id, role, aside }) =>
          typed.includes(id) ||
          role === 'items' ||
          (!steps.has(id) && (aside || assumed.includes(id))),
      )
      .map(({ id }) => ({ id, text: textOf(id) ?? '' })),
    ...choicesIn(form.layout)
      .filter(({ when }) => when?.(choices) ?? true)
      .filter(
        ({ id, options }, index) => index === 0 || choices[id] !== options[0],
      )
      .map(({ id }) => ({ id, text: choices[id] ?? '' })),
  ];
  return linesOf(form, figures, strings);
}
