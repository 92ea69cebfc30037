import { Situation } from '../../../forms/define/form';
import {
  Check,
  computes,
  eachRow,
  filledIn,
  gives,
  inDoubles,
  must,
  onlyIf,
  Rule,
} from '../../../forms/define/rule';
import { ONE } from '../../../math/real';
import { ductRules, SIDES } from '../../duct';
import { Id, isOval, isRound } from './fields';
import {
  flowAt,
  frictionAt,
  frictionFactor,
  leastSize,
  ovalSection,
  rectangleSection,
  roundSection,
  sideAtSpeed,
  sideFor,
  worked,
} from './friction';
import { equalRectangles, roundsBeside } from './stock';

export function sizingRules({
  choices,
  typed,
}: Situation<Id>): (Rule<Id> | Check<Id, 'tooSlow'> | false)[] {
  const section = isOval(choices) ? ovalSection : rectangleSection;
  const round = isRound(choices);
  const sized = round && !typed('diameter');
  return [
    must(
      '{reynolds} ≥ 4000',
      (['cfm', 'velocity'] as const).find(typed) ?? 'friction',
      'tooSlow',
    ),
    ...ductRules(choices),
    gives('velocity', '{cfm} ÷ {area}'),
    gives('cfm', '{velocity} × {area}'),
    gives('area', '{cfm} ÷ {velocity}'),
    round && gives('equivalent', '{diameter}'),
    round && gives('diameter', '{equivalent}'),
    ...SIDES.map(([major, minor]) =>
      onlyIf(
        `{${major}} ≥ {${minor}}`,
        gives('perimeter', `π × {${minor}} + 2 × ({${major}} − {${minor}})`),
      ),
    ),
    isOval(choices)
      ? gives('equivalent', '1.55 × ({area}) ^ 0.625 ÷ ({perimeter}) ^ 0.25')
      : gives(
          'equivalent',
          '1.3 × ({width} × {height}) ^ 0.625 ÷ ({width} + {height}) ^ 0.25',
        ),
    gives('roundVelocity', '{cfm} ÷ (π × {equivalent}² ÷ 4)'),
    gives('reynolds', '{REYNOLDS} × {equivalent} × {roundVelocity}'),
    gives(
      'friction',
      '{factor} ÷ {equivalent} × {UNIT_VP} × ({roundVelocity} ÷ {PITOT})²',
    ),
    ...[
      computes(
        'factor',
        ['ROUGHNESS', 'equivalent', 'reynolds'],
        (e, d, re) =>
          worked(frictionFactor(e.over(d).toNumber(), re.toNumber())),
        'Colebrook ({reynolds})',
      ),
      computes(
        'cfm',
        ['friction', 'equivalent', 'ROUGHNESS'],
        (s, d, e) => worked(flowAt(s.toNumber(), d.toNumber(), e.toNumber())),
        'Colebrook ({friction}, {equivalent})',
      ),
      computes(
        'equivalent',
        ['friction', 'cfm', 'ROUGHNESS'],
        (s, q, e) =>
          worked(
            leastSize(
              d => flowAt(s.toNumber(), d, e.toNumber()) - q.toNumber(),
            ),
          ),
        'Colebrook ({friction}, {cfm})',
      ),
      computes(
        'diameter',
        ['friction', 'velocity', 'ROUGHNESS'],
        (s, v, e) => sideAtSpeed(roundSection, s, v, e, ONE),
        'Colebrook ({friction}, {velocity})',
      ),
      ...SIDES.flatMap(([side, other]) => [
        computes(side, ['equivalent', other], (d, known) =>
          sideFor(section, d, known),
        ),
        computes(
          side,
          ['friction', 'velocity', 'ROUGHNESS', other],
          (s, v, e, known) => sideAtSpeed(section, s, v, e, known),
          'Colebrook ({friction}, {velocity})',
        ),
      ]),
      computes('fitWidth', ['equivalent', 'fitHeight'], (d, height) =>
        sideFor(rectangleSection, d, height),
      ),
    ].map(inDoubles),
    sized &&
      computes('stockSizes', ['diameter', 'IS_METRIC'], (d, metric) =>
        roundsBeside(d, metric.exceeds(0)),
      ),
    {
      gives: 'stock',
      needs: ['stockSizes', 'diameter'],
      work: (lookup, columns) => {
        const value = filledIn(columns.get('stockSizes')).pop();
        return value && !lookup('diameter').exceeds(value) ? { value } : null;
      },
    },
    eachRow(
      computes(
        'stockFrictions',
        ['cfm', 'stockSizes', 'ROUGHNESS'],
        (q, d, e) =>
          worked(frictionAt(q.toNumber(), d.toNumber(), e.toNumber())),
      ),
    ),
    eachRow(gives('stockVelocities', '{cfm} ÷ (π × {stockSizes}² ÷ 4)')),
    ...(['widths', 'heights'] as const).map(id =>
      computes(
        id,
        ['equivalent', 'IS_METRIC'],
        (d, metric) => equalRectangles(d, metric.exceeds(0))[id],
      ),
    ),
  ];
}
