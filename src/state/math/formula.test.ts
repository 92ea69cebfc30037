import { evaluate, holds } from './formula';
import { real } from './real';

const lookup = name => real({ a: 3, b: 4 }[name]);

test.each([
  ['√({a}² + {b}²)', 5],
  ['10 − {a} − {b}', 3],
  ['24 ÷ {a} ÷ {b} + 1', 3],
  ['−{a}²', -9],
  ['³√({a}³ × 8)', 6],
  ['sin 30° ÷ 2', 0.25],
  ['2 × cos⁻¹(50%)', 120],
  ['180 × ArcK ÷ π', 1],
])('%s is %d', (formula, wanted) => {
  expect(evaluate(formula, lookup).compare(wanted)).toBe(0);
});

test('a comparison is strict or not as written', () => {
  const results = ['>', '≥', '<', '≤'].map(relation =>
    [2, 3, 4]
      .map(n => holds(`{a} ${relation} ${n}`, lookup))
      .map(Number)
      .join(''),
  );
  expect(results).toEqual(['100', '110', '001', '011']);
});

test.each(['{a} * {b}', '({a} + 1', '{a} {b}', '{a} +'])(
  '%s is refused',
  formula => {
    expect(() => evaluate(formula, lookup)).toThrow("Can't read");
  },
);
