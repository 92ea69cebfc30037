import { constant, input, result, step } from '../../../forms/define/field';
import { defineForm } from '../../../forms/define/form';
import { ANGLE, AREA, LENGTH, NUMBER } from '../../../forms/define/measure';
import {
  computes,
  gives,
  inDoubles,
  must,
  onlyIf,
} from '../../../forms/define/rule';
import {
  arc,
  corner,
  dimension,
  ORIGIN,
  stroke,
  toward,
} from '../../../forms/define/shapes';
import {
  angleByChord,
  angleByRise,
  GREATEST_RISE_SHARE,
  widerAngleByRise,
} from './angle';
import { words } from './words';

export const segment = defineForm({
  id: 'segment',
  words,
  fields: {
    chord: input(LENGTH),
    rise: input(LENGTH),
    radius: input(LENGTH),
    angle: input(ANGLE, { range: { above: 0, under: 360 } }),
    arc: input(LENGTH),
    sectorArea: result(AREA),
    segmentArea: result(AREA),
    otherAngle: step(ANGLE),
  },
  constants: { MOST_RISE: constant(NUMBER, GREATEST_RISE_SHARE) },
  rules: ({ typed }) => [
    typed('arc') &&
      typed('chord') &&
      must('{arc} > {chord}', 'arc', 'arcUnderChord'),
    typed('arc') &&
      typed('rise') &&
      must('{rise} ≤ {MOST_RISE} × {arc}', 'arc', 'arcUnderRise'),
    must('{chord} ≤ 2 × {radius}', 'chord', 'chordTooLong'),
    must('{rise} < 2 × {radius}', 'rise', 'riseTooHigh'),
    must('{arc} < 2 × π × {radius}', 'arc', 'arcTooLong'),
    gives('radius', '({chord}² ÷ 4 + {rise}²) ÷ (2 × {rise})'),
    gives('radius', '{chord} ÷ (2 × sin({angle} ÷ 2))'),
    gives('radius', '{rise} ÷ (1 − cos({angle} ÷ 2))'),
    gives('radius', '{arc} ÷ ({angle} × ArcK)'),
    // The rise tells a major arc from a minor one, so it goes before the chord.
    gives('angle', '2 × cos⁻¹(1 − {rise} ÷ {radius})'),
    gives('angle', '2 × sin⁻¹({chord} ÷ (2 × {radius}))'),
    gives('angle', '{arc} ÷ ({radius} × ArcK)'),
    inDoubles(computes('angle', ['chord', 'arc'], angleByChord)),
    inDoubles(computes('angle', ['rise', 'arc'], angleByRise)),
    typed('rise') &&
      typed('arc') &&
      inDoubles(
        onlyIf(
          'π × {rise} > {arc}',
          computes('otherAngle', ['rise', 'arc'], widerAngleByRise),
        ),
      ),
    gives('chord', '2 × {radius} × sin({angle} ÷ 2)'),
    gives('rise', '{radius} × (1 − cos({angle} ÷ 2))'),
    gives('arc', '{radius} × {angle} × ArcK'),
    gives('sectorArea', 'π × {radius}² × {angle} ÷ 360°'),
    gives('segmentArea', '{sectorArea} − {radius}² × sin {angle} ÷ 2'),
  ],
  notes: ({ values }) => [
    values.otherAngle && { id: 'twoArcs', tone: 'amber' },
  ],
  goal: ['radius', 'angle'],
  lead: ['radius', 'arc', 'chord'],
  sketch: ({ radius = 0, angle = 0, rise = 0 }) => {
    const [right, left] = [
      toward(ORIGIN, radius, 90 - angle / 2),
      toward(ORIGIN, radius, 90 + angle / 2),
    ];
    const edge = angle > 180 ? -radius : left[0];
    const curve = arc(ORIGIN, radius, 90 - angle / 2, 90 + angle / 2);
    return [
      stroke('filled', curve),
      stroke('solid', curve, 'arc'),
      stroke('dashed', [left, ORIGIN, right]),
      stroke('dots', [ORIGIN]),
      dimension('chord', [left[0], radius], [right[0], radius], 1),
      dimension('radius', ORIGIN, right, -1),
      dimension('rise', [edge, radius - rise], [edge, radius], 1),
      corner('angle', ORIGIN, right, left),
    ];
  },
  example: {
    inputs: { chord: '24', rise: '6' },
    results: { radius: '15 IN', angle: '106.2602°', arc: '27-13/16 IN' },
  },
});
