import { entryText } from '../../../entry/entryText';
import { entryValue } from '../../../entry/entryValue';
import { ANY, input, result } from '../../../forms/define/field';
import { defineForm } from '../../../forms/define/form';
import { ANGLE, DMS, Measure, NUMBER } from '../../../forms/define/measure';
import { gives, onlyIf } from '../../../forms/define/rule';
import {
  arc,
  corner,
  dimension,
  minor,
  ORIGIN,
  stroke,
} from '../../../forms/define/shapes';
import { Fault } from '../../../math/fault';
import { expectKind } from '../../../math/quantity';
import { words } from './words';

/** `12 / 5` is twelve fifths here, and never 1-2/5. */
const QUOTIENT: Measure = {
  ...NUMBER,
  read(given) {
    const isRecalled = 'value' in given;
    const q = expectKind(
      isRecalled ? given : entryValue(given, 'ratio'),
      'none',
    );
    if (q.label) {
      throw new Fault('wrongUnit');
    }
    return {
      value: q.value,
      text: isRecalled ? '' : entryText(given, 'ratio'),
    };
  },
};

const range = { from: -1, upTo: 1 };

export const ratios = defineForm({
  id: 'ratios',
  words,
  fields: {
    angle: input(ANGLE, { range: ANY }),
    sin: input(QUOTIENT, { range }),
    cos: input(QUOTIENT, { range }),
    tan: input(QUOTIENT, { range: ANY }),
    dms: result(DMS),
  },
  rules: () => [
    gives('angle', 'sin⁻¹({sin})'),
    gives('angle', 'cos⁻¹({cos})'),
    gives('angle', 'tan⁻¹({tan})'),
    gives('sin', 'sin {angle}'),
    gives('cos', 'cos {angle}'),
    onlyIf('(cos {angle})² > 0', gives('tan', 'tan {angle}')),
    gives('dms', '{angle}'),
  ],
  notes: ({ values }) => [!values.tan && { id: 'noTangent', tone: 'amber' }],
  goal: ['angle'],
  lead: ['angle', 'sin'],
  beside: ['sin', 'cos', 'tan'],
  sketch: ({ sin = 0, cos = 0, tan = Infinity }) => {
    const side = sin * cos < 0 ? -1 : 1;
    const hasTangent = cos > 0 && Math.abs(tan) <= 1;
    return [
      stroke(
        'dashed',
        arc(ORIGIN, 1, sin < 0 ? -90 : 0, cos < 0 ? (sin < 0 ? 360 : 180) : 90),
      ),
      stroke('centre', [ORIGIN, [1, 0]]),
      stroke('filled', [ORIGIN, [cos, 0], [cos, sin]]),
      hasTangent &&
        stroke('dashed', [
          [cos, sin],
          [1, tan],
        ]),
      dimension('cos', ORIGIN, [cos, 0], -side),
      dimension('sin', [cos, 0], [cos, sin], -side / 2),
      hasTangent && minor(dimension('tan', [1, 0], [1, tan], 0)),
      sin < 0
        ? corner('angle', ORIGIN, [cos, sin], [1, 0])
        : corner('angle', ORIGIN, [1, 0], [cos, sin]),
    ];
  },
  example: {
    inputs: { angle: '30' },
    results: { sin: '0.5', cos: '0.866', tan: '0.5774' },
  },
});
