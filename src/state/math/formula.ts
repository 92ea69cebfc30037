/**
 * A formula as a textbook writes it, so that one line is both the sum and its working.
 *
 *   sum     = product { ( + | − ) product }
 *   product = unary { ( × | ÷ ) unary }
 *   unary   = ( − | function ) unary | atom [ ² | ³ | ^ atom ]
 *   atom    = number [ ° | % ] | π | ArcK | {name} | ( sum )
 *
 * Angles are in degrees.
 */
import { power } from './power';
import { decimal, PI, Real } from './real';
import { acos, ARC_K, asin, atan, cos, sin, tan } from './trig';

export type Lookup = (name: string) => Real;
type Compiled = (lookup: Lookup) => Real;

const TOKEN = /{\w+}|[\d.]+[°%]?|³√|(?:sin|cos|tan)(?:⁻¹)?|ArcK|\S/g;

const CONSTANTS: Partial<Record<string, Real>> = { π: PI, ArcK: ARC_K };

const BEFORE: Partial<Record<string, (x: Real) => Real>> = {
  '−': x => x.negated(),
  '√': x => x.sqrt(),
  '³√': x => x.cbrt(),
  sin,
  cos,
  tan,
  'sin⁻¹': asin,
  'cos⁻¹': acos,
  'tan⁻¹': atan,
};

const AFTER: Partial<Record<string, (x: Real) => Real>> = {
  '²': x => x.squared(),
  '³': x => x.cubed(),
};

type Operators = Partial<Record<string, 'plus' | 'minus' | 'times' | 'over'>>;

function compile(text: string): Compiled {
  const tokens: string[] = text.match(TOKEN) ?? [];

  function atom(): Compiled {
    const token = tokens.shift() ?? '';
    if (token === '(') {
      const inner = sum();
      if (tokens.shift() === ')') {
        return inner;
      }
    }
    if (token.startsWith('{')) {
      const name = token.slice(1, -1);
      return lookup => lookup(name);
    }
    const value = /^\d/.test(token)
      ? decimal(token.replace(/[°%]/, '')).over(token.endsWith('%') ? 100 : 1)
      : CONSTANTS[token];
    if (!value) {
      throw new Error(`Can't read "${token}" in ${text}`);
    }
    return () => value;
  }

  function unary(): Compiled {
    const before = BEFORE[tokens[0] ?? ''];
    if (before) {
      tokens.shift();
    }
    const operand = before ? unary() : atom();
    if (!before && tokens[0] === '^') {
      tokens.shift();
      const exponent = atom();
      return lookup => power(operand(lookup), exponent(lookup));
    }
    const apply = before ?? AFTER[tokens[0] ?? ''];
    if (apply && !before) {
      tokens.shift();
    }
    return apply ? lookup => apply(operand(lookup)) : operand;
  }

  function chain(
    operators: Operators,
    part: () => Compiled,
    left = part(),
  ): Compiled {
    const method = operators[tokens[0] ?? ''];
    if (!method) {
      return left;
    }
    tokens.shift();
    const right = part();
    return chain(operators, part, lookup =>
      left(lookup)[method](right(lookup)),
    );
  }

  const product = (): Compiled => chain({ '×': 'times', '÷': 'over' }, unary);
  const sum = (): Compiled => chain({ '+': 'plus', '−': 'minus' }, product);

  const whole = sum();
  if (tokens.length > 0) {
    throw new Error(`Can't read "${tokens[0]}" in ${text}`);
  }
  return whole;
}

const compiled = new Map<string, Compiled>();

export function evaluate(formula: string, lookup: Lookup): Real {
  const work = compiled.get(formula) ?? compile(formula);
  compiled.set(formula, work);
  return work(lookup);
}

/** Two formulas with one of > ≥ < ≤ between them. */
export function holds(comparison: string, lookup: Lookup): boolean {
  const [left = '', relation, right = ''] = comparison.split(/ ([>≥<≤]) /);
  const order = evaluate(left, lookup).compare(evaluate(right, lookup));
  const strict = relation === '>' || relation === '<';
  return order === 0
    ? !strict
    : order > 0 === (relation === '>' || relation === '≥');
}

const named = new Map<string, string[]>();

export function namesIn(text: string): string[] {
  const names =
    named.get(text) ??
    (text.match(/{\w+}/g) ?? []).map(name => name.slice(1, -1));
  named.set(text, names);
  return names;
}
