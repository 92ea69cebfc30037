/** What must hold of every form, whatever is typed. */
import fc from 'fast-check';
import { evaluate } from 'mathjs';
import { FIGURES } from '../../../tests/figures';
import {
  between,
  figure,
  keysFor,
  outcomeFor,
  solved,
} from '../../../tests/helpers';
import { choicesIn, variantOf } from '../forms/define/layout';
import { BLANK_EDITOR, shownOutcome } from '../forms/edit/editor';
import { answersOf } from '../forms/present/answers';
import { failureMessage, messagesOf } from '../forms/present/messages';
import { usedOutOfSight, workingOf } from '../forms/present/working';
import { typedIn } from '../forms/sheet';
import { solvedSketch } from '../forms/sketch/sketches';
import { Failure } from '../forms/solve/failure';
import { DEFAULT_SETTINGS } from '../settings';
import { CATALOGUE } from '../strings/catalogue';
import { typeAndSolve } from '../../../scripts/replayCase';
import { FORMS } from '.';

const EXTREMES = [
  '0',
  '1',
  '90',
  '180',
  '360',
  '3 neg',
  '2 ft',
  '1 / 0',
  '1 ee 300',
  '1 ee 300 neg',
  '1 ee 150',
  '1 ee 40 neg',
  '5 m m',
  '30 dms',
  'neg',
];
const anyKeys = fc.oneof(
  { weight: 10, arbitrary: between(0.01, 30).map(String) },
  fc.constantFrom(...EXTREMES),
);

function anyScript(form) {
  const fields = form.fields.filter(
    ({ role }) => role === 'input' || role === 'items',
  );
  const entry = fc
    .constantFrom(...fields)
    .chain(({ id, role }) =>
      fc.tuple(fc.constant(id), role === 'items' ? fc.array(anyKeys) : anyKeys),
    );
  const choices = fc.record(
    Object.fromEntries(
      choicesIn(form.layout).map(({ id, options }) => [
        id,
        fc.constantFrom(...options),
      ]),
    ),
  );
  return fc
    .tuple(
      choices,
      fc.array(entry, {
        minLength: 1,
        maxLength: Math.min(fields.length, 9),
        size: 'max',
      }),
    )
    .map(([made, entries]) => ({ ...made, ...Object.fromEntries(entries) }));
}

test.each(FORMS)(
  '$id never hangs or babbles, and accounts for every value typed',
  form => {
    let answered = 0;
    fc.assert(
      fc.property(
        anyScript(form),
        anyScript(form),
        fc.constantFrom('en', 'es'),
        fc.constantFrom('ip', 'si'),
        (earlier, inputs, language, airUnits) => {
          const [settings, strings] = [
            { ...DEFAULT_SETTINGS, airUnits },
            CATALOGUE[language],
          ];
          const first = typeAndSolve(form, BLANK_EDITOR, earlier, settings);
          for (const editor of [
            first,
            typeAndSolve(form, first, inputs, settings),
          ]) {
            const { before } = editor.solve;
            const outcome = shownOutcome(form, editor, settings);
            if (outcome instanceof Failure) {
              expect(editor.sheet).toBe(before);
              expect(
                failureMessage(form, before, outcome, settings, strings).advice,
              ).not.toMatch(/undefined|[{}]| {2}/);
              continue;
            }
            answered++;
            const answers = answersOf(outcome);
            const messages = messagesOf(answers, editor, strings);
            const shown = usedOutOfSight(answers, strings);
            const words = [
              answers.lead?.text,
              [...answers.results.values()].map(({ text }) => text),
              workingOf(answers, strings),
              shown,
              messages.map(({ headline, advice }) => [headline, advice]),
            ];
            expect(words.flat(2).join('\n')).not.toMatch(
              /NaN|Infinity|undefined|[{}]| {2}/,
            );
            expect(
              JSON.stringify([
                form.chart?.(outcome.solved, settings)?.curve ?? [],
                solvedSketch(answers, 300, 184, strings)?.paths ?? [],
              ]),
            ).not.toMatch('null');

            const variant = variantOf(form, before.choices);
            const replaced = editor.solve.replaced.map(({ id }) => id);
            const named = messages.flatMap(({ names = [] }) => names);
            for (const { id, age } of typedIn(variant, before)) {
              const isUsed =
                outcome.used.has(id) ||
                outcome.confirmed.includes(id) ||
                variant.fields.get(id).aside;
              const stays = editor.sheet.typed.some(held => held.id === id);
              expect(
                stays
                  ? isUsed || named.includes(id) || outcome.wanted !== null
                  : replaced.includes(id) && age !== 'new',
              ).toBe(true);
            }
            expect(messages.some(({ id }) => id === 'replaced')).toBe(
              replaced.length > 0,
            );
          }
        },
      ),
      { numRuns: form.fields.length > 20 ? 500 : 200 },
    );
    expect(answered).toBeGreaterThan(10);
  },
);

test.each(Object.keys(FIGURES))(
  'in %s, a problem typed over a solved one gives what a blank form gives',
  id => {
    const [figureOf, sets] = FIGURES[id];
    const problem = fc
      .tuple(
        between(5, 200),
        between(5, 200),
        between(5, 85),
        fc.constantFrom(...sets),
      )
      .map(([first, second, angle, set]) => {
        const shape = figureOf(first, second, angle);
        return Object.fromEntries(
          set.map(name => [name, keysFor(shape[name])]),
        );
      });
    fc.assert(
      fc.property(problem, problem, (earlier, inputs) => {
        expect(solved(id, inputs, {}, earlier).results).toEqual(
          solved(id, inputs).results,
        );
      }),
      { numRuns: 40 },
    );
  },
);

/** Each unit in SI, for mathjs, which knows nothing of the forms. */
const UNITS = {
  'IN/FT': 1 / 12,
  'IN WC': 248.84,
  'IN HG': 3386.39,
  'LB/CU FT': 16.018463,
  'KG/CU M': 1,
  'SQ FT': 0.09290304,
  'SQ IN': 0.00064516,
  'SQ M': 1,
  'CU FT': 0.028316847,
  'CU IN': 1.6387064e-5,
  'L/S': 0.001,
  'M/S': 1,
  '/FT': 1 / 0.3048,
  '/M': 1,
  CFM: 0.00047194745,
  FPM: 0.00508,
  KPA: 1000,
  PA: 1,
  BHP: 745.7,
  HP: 745.7,
  KW: 1000,
  RPM: 1,
  HZ: 1,
  MM: 0.001,
  FT: 0.3048,
  IN: 0.0254,
  '°R': 5 / 9,
  K: 1,
  M: 1,
  A: 1,
  V: 1,
};

const forMathjs = text =>
  text
    .replace(
      /(\d+ FT )?(\d+-)?\d+\/\d+ IN(?!\/)|\d+ FT \d+ IN/g,
      length => `${figure(length)} IN`,
    )
    .replace(
      new RegExp(`([\\d.]+(?:/\\d+)?) (${Object.keys(UNITS).join('|')})`, 'g'),
      (_, amount, unit) => `(${amount} * ${UNITS[unit]})`,
    )
    .replace(/([\d.]+)%/g, '($1 / 100)')
    .replace(/(sin|cos|tan) ([\d.]+°)/g, '$1($2)')
    .replace(/(sin|cos|tan)⁻¹/g, 'a$1D')
    .replace(/\b(sin|cos|tan)\(/g, '$1D(')
    .replace(
      /³√|[√²³×÷−π°]|ArcK/g,
      sign =>
        ({
          '³√': 'cbrt',
          '√': 'sqrt',
          '²': '^2',
          '³': '^3',
          '×': '*',
          '÷': '/',
          '−': '-',
          π: 'pi',
          '°': '',
          ArcK: '(pi / 180)',
        })[sign],
    );

const IN_DEGREES = Object.fromEntries(
  ['sin', 'cos', 'tan'].flatMap(name => [
    [`${name}D`, angle => Math[name]((angle * Math.PI) / 180)],
    [`a${name}D`, ratio => (Math[`a${name}`](ratio) * 180) / Math.PI],
  ]),
);

test.each([
  ...FORMS.map(({ id, example }) => [id, example.inputs, 'ip']),
  [
    'velocity',
    {
      vp: '62',
      altitude: '1600',
      temp: '35',
      humidity: '60',
      ductStatic: '500 neg',
      pitot: '.84',
      area: '.5',
    },
    'si',
  ],
  ['velocity', { velocity: '2000', altitude: '5280', temp: '95' }, 'ip'],
  [
    'fanLaws',
    {
      drive: 'vfd',
      hz1: '45',
      hz2: '51',
      sp1: '2',
      motorHp: '40',
      ratedAmps: '50',
      amps1: '30',
      temp2: '200',
      altitude2: '3000',
    },
    'ip',
  ],
  [
    'fanLaws',
    {
      cfm1: '2000',
      cfm2: '2200',
      sheave1: '120',
      fanSheave1: '220',
      centers: '560',
      motorRpm: '1450',
      perTurn: '5',
    },
    'si',
  ],
])('the working of %s adds up, as it reads (%#)', (id, inputs, airUnits) => {
  const lines = workingOf(
    answersOf(outcomeFor(id, inputs, { airUnits, fractionDenominator: 64 })),
    CATALOGUE.en,
  );
  const sums = lines
    .map(([, line]) => line.split(' = '))
    .filter(([sum, result]) => result && !sum.includes('Σ'));
  expect(sums.length).toBeGreaterThan(0);
  for (const [sum, result] of sums) {
    const [worked, shown] = [sum, result].map(text =>
      evaluate(forMathjs(text), IN_DEGREES),
    );
    expect({
      sum,
      isRight: Math.abs(worked - shown) <= 0.003 * Math.abs(shown),
    }).toEqual({ sum, isRight: true });
  }
});
