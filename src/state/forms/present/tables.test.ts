import { outcomeFor } from '../../../../tests/helpers';
import { CATALOGUE } from '../../strings/catalogue';
import { solvedSketch } from '../sketch/sketches';
import { answersOf } from './answers';
import { resultTablesOf } from './tables';

const { en } = CATALOGUE;
const transition = (height1, height2) =>
  answersOf(
    outcomeFor('transition', {
      width1: '24 in',
      height1,
      width2: '16 in',
      height2,
      length: '18 in',
    }),
  );

test.each([
  ['12 in', '10 in', 'IN', ['24', '12', '24', '12']],
  ['300 mm', '250 mm', '', ['24″', '300 MM', '24″', '300 MM']],
  ['1 ft', '10 in', '', ['24″', '1′', '24″', '1′']],
])(
  'with heights of %s and %s, a figure loses its unit only to a heading that has it',
  (first, second, unit, figures) => {
    const answers = transition(first, second);
    const [{ units, rows }] = resultTablesOf(answers, en);
    expect([units[0], rows.map(({ cells }) => cells[0].figure)]).toEqual([
      unit,
      figures,
    ]);
    expect(
      JSON.stringify(solvedSketch(answers, 340, 200, en).labels),
    ).toContain(`"${figures[1]}"`);
  },
);
