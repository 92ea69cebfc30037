/** How each answer came about, and what went into it. */
import { namesIn } from '../../math/formula';
import type { Strings } from '../../strings/types';
import {
  changedIn,
  choicesIn,
  fieldIn,
  foldsIn,
  idsIn,
} from '../define/layout';
import { AnswerTexts } from './answers';
import { Line, linesOf, nameOf } from './names';

/** Each step with the user's own numbers, in the order worked. A column shows one of its rows. */
export function workingOf(
  { solution, textOf, results }: AnswerTexts,
  strings: Strings,
): Line[] {
  const { form, variant, values, steps, context } = solution;
  function termOf(id: string, row?: number): string {
    const value = values.get(id);
    const { measure, table } = fieldIn(variant, id);
    const own =
      value && !table ? measure.inWorking?.(value, context) : undefined;
    return own ?? textOf(id, row) ?? '';
  }
  const isShown = (id: string): boolean =>
    variant.fields.get(id)?.role !== 'step' ||
    [...steps].some(
      ([other, { rule }]) => rule.needs.includes(id) && isShown(other),
    );

  return [...steps].flatMap(([id, { rule, working, row }]): Line[] => {
    // A step that only copies a value, or states one, has nothing to show.
    if (!working || !isShown(id) || /^({\w+}|[\d%]+)$/.test(working)) {
      return [];
    }
    const sum = working.replace(
      /{(\w+)}([²³]?)/g,
      (_, name: string, power: string, at: number) => {
        const term = termOf(name, row);
        const needsBrackets = power
          ? /[^\d.]/.test(term)
          : term.startsWith('-') && at > 0;
        return (needsBrackets ? `(${term})` : term) + power;
      },
    );
    const name = nameOf(form, results.get(id)?.nameId ?? id, strings);
    return [
      [
        [
          name,
          rule.estimate && strings.form.estimated,
          row !== undefined && strings.form.inRow(row + 1),
        ]
          .filter(Boolean)
          .join(', '),
        `${sum} ${rule.rounded ? '≈' : '='} ${textOf(id, row)}`,
      ],
    ];
  });
}

/** What changed the answers and is not in view: values and choices in a closed fold, and defaults other than zero. */
export function usedOutOfSight(
  { solution, textOf }: AnswerTexts,
  openFolds: readonly string[],
  strings: Strings,
): Line[] {
  const { form, variant, known, steps, values, used } = solution;
  const closed = foldsIn(form.layout).filter(
    ({ id }) => !openFolds.includes(id),
  );
  const folded = idsIn(closed);
  const inWorking = [...steps.values()].flatMap(({ working = '' }) =>
    namesIn(working),
  );
  const isAssumed = (id: string): boolean =>
    !steps.has(id) && inWorking.includes(id) && values.get(id)?.sign() !== 0;
  // A pattern's inputs lie under its tables, and an offset is easily left from the last fitting.
  const offsets = choicesIn(form.layout).filter(({ presets }) => presets);
  const options = [
    ...new Set([
      ...changedIn(closed, variant.choices),
      ...changedIn(form.layout, variant.choices).filter(choice =>
        offsets.includes(choice),
      ),
    ]),
  ].map(({ id }) => ({
    id,
    text: variant.choices[id] ?? '',
  }));
  const figures = variant.inputs
    .filter(({ id }) =>
      known.typed(id)
        ? (folded.includes(id) ||
            offsets.some(({ presets }) => presets === id)) &&
          used.has(id)
        : isAssumed(id),
    )
    .map(({ id, wordsOf = id }) => ({ id: wordsOf, text: textOf(id) ?? '' }));
  return linesOf(form, [...options, ...figures], strings);
}
