/** Slips in a form's definition that `tsc` can't see. Each check is shown to catch its slip. */
import { choicesIn, idsIn, variantOf } from '../forms/define/layout';
import { gives } from '../forms/define/rule';
import { fill } from '../forms/edit/script';
import { EMPTY_SHEET } from '../forms/sheet';
import { shapesOf } from '../forms/sketch/sketches';
import { frameOf, rulesFor } from '../forms/solve/reach';
import { solutionOf } from '../forms/solve/solve';
import { attempt, Fault } from '../math/fault';
import { real, Real } from '../math/real';
import { DEFAULT_SETTINGS as settings } from '../settings';
import { formById, FORMS } from '.';

const repeated = ids => ids.filter((id, index) => ids.indexOf(id) !== index);

const everyChoice = form =>
  choicesIn(form.layout).reduce(
    (all, { id, options }) =>
      all.flatMap(made => options.map(option => ({ ...made, [id]: option }))),
    [{}],
  );

const examplesOf = form =>
  everyChoice(form).flatMap(choices =>
    [form.example.inputs, ...(form.otherExamples ?? [])].flatMap(
      inputs =>
        solutionOf(
          form,
          fill(form, inputs, settings, { ...EMPTY_SHEET, choices }),
          settings,
        ) ?? [],
    ),
  );

/** These are drawn to show a meaning, and the box's width runs back at half its size. */
const DRAWN_AT = {
  'box width': 0.5,
  'rafter pitch': 0,
  'rafter pitch2': 0,
  'spacing maxSpacing': 0,
  'stair maxRiser': 0,
};

/** Two sides and an angle opposite one of them may give the other triangle. */
const TWO_TRIANGLES = /^[abc] from [abc],angle[ABC],[abc],/;

const bearing = ([x, y], [toX, toY]) =>
  (Math.atan2(toY - y, toX - x) * 180) / Math.PI;
const differ = (one, other) =>
  Math.abs(one - other) > 1e-6 * Math.abs(other) + 1e-12;

const CHECKS = {
  'an id that is used twice': form => [
    ...repeated(idsIn(form.layout)),
    ...repeated(choicesIn(form.layout).map(({ id }) => id)),
    ...FORMS.filter(
      other => other.id === form.id && other.words !== form.words,
    ).map(({ id }) => id),
  ],

  'an input that is left out of the layout': form =>
    form.fields
      .filter(
        ({ id, role, offLayout }) =>
          role === 'input' && !offLayout && !idsIn(form.layout).includes(id),
      )
      .map(({ id }) => id),

  "a formula that won't parse": form =>
    everyChoice(form).flatMap(choices => {
      const frame = frameOf(form, { ...EMPTY_SHEET, choices }, settings);
      const all = variantOf(form, choices).inputs.map(({ id }) => id);
      const columns = new Map(
        form.fields.flatMap(({ id, table }) =>
          table ? [[id, [real(2)]]] : [],
        ),
      );
      // Values that differ, both ways round, get past each rule's condition.
      const lookups = [1, -1].map(
        way => id =>
          real(2).plus(
            real(way * form.fields.findIndex(field => field.id === id)).over(
              100,
            ),
          ),
      );
      return [[], all, ...all.map(id => [id])].flatMap(typed => {
        const { rules, checks } = rulesFor(frame, typed);
        return [
          ...rules.filter(rule => !rule.inDoubles).map(({ work }) => work),
          ...checks.map(({ passes }) => passes),
        ].flatMap(work => {
          try {
            lookups.forEach(lookup => attempt(() => work(lookup, columns)));
            return [];
          } catch ({ message }) {
            return /Can't read/.test(message) ? message : [];
          }
        });
      });
    }),

  'a rule that disagrees with its inverse': form =>
    examplesOf(form).flatMap(({ sheet, values, columns, known, variant }) => {
      const typed = variant.inputs.map(({ id }) => id).filter(known.typed);
      return rulesFor(frameOf(form, sheet, settings), typed)
        .rules.filter(
          ({ gives: id, needs, lastResort, estimate }) =>
            variant.fields.get(id).role === 'input' &&
            !lastResort &&
            !estimate &&
            [id, ...needs].every(need => values.has(need)),
        )
        .filter(rule => {
          const worked = attempt(() =>
            rule.work(id => values.get(id), columns),
          );
          return (
            worked instanceof Fault ||
            (worked?.value instanceof Real &&
              differ(
                worked.value.toNumber(),
                values.get(rule.gives).toNumber(),
              ))
          );
        })
        .map(rule => `${rule.gives} from ${rule.needs}`)
        .filter(rule => !(form.id === 'triangle' && TWO_TRIANGLES.test(rule)));
    }),

  'a dimension that is not drawn at its value': form =>
    examplesOf(form).flatMap(solution =>
      [...shapesOf(solution), ...shapesOf(solution, form.pattern)]
        .filter(({ type }) => type === 'dimension' || type === 'corner')
        .filter(({ id, at, from, to }) => {
          const value =
            Math.abs(solution.values.get(id)?.toNumber() ?? 0) *
            (DRAWN_AT[`${form.id} ${id}`] ?? 1);
          const drawn = at
            ? (bearing(at, to) - bearing(at, from) + 360) % 360
            : Math.hypot(to[0] - from[0], to[1] - from[1]);
          return value > 0 && differ(drawn, value);
        })
        .map(({ id }) => id),
    ),

  "an unknown name in a note's words": form =>
    Object.values(form.words)
      .flatMap(({ notes, fields }) =>
        [...Object.values(notes ?? {}), ...Object.values(fields)].flat(),
      )
      .flatMap(text => text?.match(/{[^}]*}/g) ?? [])
      .flatMap(names => names.slice(1, -1).split(','))
      .filter(
        name => name !== 'names' && !form.fields.some(({ id }) => id === name),
      ),
};

describe.each(Object.entries(CHECKS))('%s', (_, check) => {
  test.each(FORMS)('is not in $id', form => expect(check(form)).toEqual([]));
});

const circle = formById('circle');
const withRule = rule => ({
  rules: situation => [...circle.rules(situation), rule],
});

test.each([
  [0, { id: 'box' }],
  [1, { layout: [{ type: 'fields', ids: ['diameter'] }] }],
  [2, withRule(gives('radius', '{diameter} / 2'))],
  [3, withRule(gives('diameter', '3 × {radius}'))],
  [
    4,
    {
      sketch: () => [
        { type: 'dimension', id: 'radius', from: [0, 0], to: [9, 0] },
      ],
    },
  ],
  [5, { words: { en: { fields: {}, notes: { big: ['Over {raduis}'] } } } }],
])('check %i catches its slip', (index, slip) => {
  expect(
    Object.values(CHECKS)[index]({ ...circle, id: `slip ${index}`, ...slip }),
  ).not.toEqual([]);
});
