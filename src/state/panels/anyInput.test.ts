/** What must hold of every form, whatever is typed. */
import fc from 'fast-check';
import { evaluate } from 'mathjs';
import { between, figure, outcomeFor } from '../../../tests/helpers';
import { choicesIn, variantOf } from '../forms/define/layout';
import { BLANK_EDITOR, shownOutcome } from '../forms/edit/editor';
import { fill } from '../forms/edit/script';
import { submit } from '../forms/edit/submit';
import { answersAsText } from '../forms/present/tables';
import { answersOf } from '../forms/present/answers';
import { failureMessage, messagesOf } from '../forms/present/messages';
import { usedOutOfSight, workingOf } from '../forms/present/working';
import { filledFields } from '../forms/sheet';
import { solvedSketch } from '../forms/sketch/sketches';
import { Failure } from '../forms/solve/failure';
import { DEFAULT_SETTINGS } from '../settings';
import { CATALOGUE } from '../strings/catalogue';
import { chart } from './fan/fanLaws/chart';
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
  const fields = form.fields.filter(({ role }) => role === 'input');
  const entry = fc
    .constantFrom(...fields)
    .chain(({ id, table }) =>
      fc.tuple(
        fc.constant(id),
        table ? fc.array(anyKeys, { maxLength: 3 }) : anyKeys,
      ),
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
          const typeAndSolve = (editor, script) =>
            submit(
              form,
              { ...editor, sheet: fill(form, script, settings, editor.sheet) },
              settings,
            );
          const first = typeAndSolve(BLANK_EDITOR, earlier);
          for (const editor of [first, typeAndSolve(first, inputs)]) {
            const { submitted: before } = editor.solve;
            const variant = variantOf(form, before.choices);
            const outcome = shownOutcome(form, editor, settings);
            if (outcome instanceof Failure) {
              expect(filledFields(variant, editor.sheet)).toEqual(
                filledFields(variant, before),
              );
              expect(
                failureMessage(form, before, outcome, settings, strings).advice,
              ).not.toMatch(/undefined|[{}]| {2}/);
              continue;
            }
            answered++;
            const answers = answersOf(outcome);
            const messages = messagesOf(answers, before, strings);
            const shown = usedOutOfSight(answers, [], strings);
            const words = [
              answers.lead?.text,
              [...answers.results.values()].map(({ text }) => text),
              workingOf(answers, strings),
              shown,
              answersAsText(answers, strings),
              messages.map(({ headline, advice }) => [headline, advice]),
            ];
            expect(words.flat(2).join('\n')).not.toMatch(
              /NaN|Infinity|undefined|[{}]| {2}/,
            );
            expect(
              JSON.stringify([
                (form.id === 'fanLaws' &&
                  chart(outcome.known, settings)?.curve) ??
                  [],
                solvedSketch(answers, 300, 184, strings)?.paths ?? [],
              ]),
            ).not.toMatch('null');

            const { replaced, used, values, wanted, notes } = outcome;
            const named = notes.flatMap(({ names = [] }) => names);
            for (const id of filledFields(variant, before)) {
              const isAccountedFor = editor.sheet.values[id]
                ? used.has(id) ||
                  variant.fields.get(id).optional ||
                  named.includes(id) ||
                  wanted !== null
                : replaced.includes(id)
                  ? before.values[id].kept
                  : values.has(id);
              expect([id, isAccountedFor]).toEqual([id, true]);
            }
            expect(messages.some(({ id }) => id === 'replaced')).toBe(
              replaced.length > 0,
            );
          }
        },
      ),
      { numRuns: form.id === 'fanLaws' ? 500 : 150 },
    );
    expect(answered).toBeGreaterThan(10);
  },
);

/** Each unit in SI, for mathjs, which knows nothing of the forms. */
const UNITS = {
  'IN/100 FT': 248.84 / 30.48,
  '/IN·FPM': 1 / (0.0254 * 0.00508),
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
    .filter(([sum, result]) => result && !/Σ|Colebrook/.test(sum));
  expect(sums.length).toBeGreaterThan(0);
  for (const [sum, result] of sums) {
    const [worked, shown] = [sum, result].map(text =>
      evaluate(forMathjs(text), IN_DEGREES),
    );
    expect({
      sum,
      isRight:
        Math.abs(worked - shown) <=
        0.005 * Math.abs(shown) + (/\d IN$/.test(result) ? 0.0254 / 128 : 0),
    }).toEqual({ sum, isRight: true });
  }
});
