/** A slip in a form's definition fails `tsc`. */
import path from 'node:path';
import ts from 'typescript';

const FILE = path.resolve(__dirname, '../src/state/forms/define/trial.ts');

const RIGHT = `
import { input, result } from './field';
import { defineForm } from './form';
import { LENGTH } from './measure';
import { computes, gives, must } from './rule';
import { dimension, ORIGIN } from './shapes';
import { defineWords } from './words';

const en = { name: '', needs: '', help: { title: '', text: '', formula: [] }, fields: { side: [''], girth: [''] }, problems: { short: '' } } as const;
export default defineForm({
  id: 'square',
  words: defineWords(en, en),
  fields: { side: input(LENGTH), girth: result(LENGTH) },
  rules: () => [gives('girth', '4 × {side}'), computes('side', ['girth'], girth => girth.over(4)), must('{side} > 0', 'side', 'short')],
  goal: ['girth'],
  lead: ['girth'],
  sketch: ({ side = 0 }) => [dimension('side', ORIGIN, [side, 0], 1)],
  example: { inputs: { side: '1' }, results: {} },
});`;

const SLIPS = [
  ["gives('girth'", "gives('grith'"],
  ['4 × {side}', '4 × {sied}'],
  ["['girth'], girth", "['girth', 'side'], girth"],
  ['girth => girth.over(4)', '(girth, side) => girth.over(side)'],
  ["'side', 'short'", "'side', 'long'"],
  ["dimension('side'", "dimension('edge'"],
  ["side: [''], girth: ['']", "side: ['']"],
];

test('a misspelt field, a rule with the wrong number of inputs, or missing words', () => {
  const sources = [RIGHT, ...SLIPS.map(slip => RIGHT.replace(...slip))];
  const files = new Map(
    sources.map((text, index) => [
      FILE.replace('trial', `trial${index}`),
      text,
    ]),
  );
  const options = {
    strict: true,
    noEmit: true,
    target: ts.ScriptTarget.ES2022,
    moduleResolution: ts.ModuleResolutionKind.Bundler,
    types: [],
  };
  const host = ts.createCompilerHost(options);
  const program = ts.createProgram([...files.keys()], options, {
    ...host,
    getSourceFile: (name, version) =>
      files.has(name)
        ? ts.createSourceFile(name, files.get(name), version)
        : host.getSourceFile(name, version),
  });
  const fails = [...files.keys()].map(
    name =>
      program.getSemanticDiagnostics(program.getSourceFile(name)).length > 0,
  );
  expect(fails).toEqual([false, ...SLIPS.map(() => true)]);
}, 60_000);
