import { outcomeFor, sheetFor, solved } from '../../../tests/helpers';
import { answersOf } from '../forms/present/answers';
import { failureMessage } from '../forms/present/messages';
import { inOneLine } from '../forms/present/names';
import { usedOutOfSight, workingOf } from '../forms/present/working';
import { DEFAULT_SETTINGS } from '../settings';
import { CATALOGUE } from '../strings/catalogue';
import { formById } from '.';

const { en } = CATALOGUE;

test.each([
  ['segment', { chord: '30', radius: '10' }, "Error. Chord: Can't be longer"],
  ['segment', { chord: '24', rise: '0' }, 'Error. Rise: Must be above zero'],
  [
    'rafter',
    { pitch: '1 / 3', run: '10 ft' },
    'Error. Pitch: Type inches per foot',
  ],
  ['triangle', { a: '1', b: '2', c: '3' }, 'Not a triangle. Side c: Each side'],
  [
    'triangle',
    { a: '3', b: '14', angleA: '35' },
    'Not a triangle. Side a: Too short',
  ],
  [
    'squareUp',
    { diagonal: '3', length: '4' },
    'Error. Diagonal: Must be longer',
  ],
  ['polar', { x: '3', angle: '90' }, "Error. Angle: Doesn't fit with x."],
  ['offset', { offset: '12', travel: '10' }, "Error. Travel: Can't be shorter"],
  [
    'offset',
    { offset: '12', overall: '20', radius: '18' },
    'Error. Overall length: Too short',
  ],
  [
    'offset',
    { offset: '12', overall: '30' },
    'or offset, overall length and radius',
  ],
  [
    'offset',
    { offset: '12', angle: '22 15 / 16' },
    'Error. Elbow angle: The fraction is unclear. Type it with a point',
  ],
  [
    'ogee',
    { length: '12', offset: '12', width: '13' },
    'Error. Duct width: Too wide',
  ],
  [
    'spacing',
    { length: '10', margin: '5', spaces: '2' },
    'Error. Margin: The two margins',
  ],
  [
    'spacing',
    { length: '10', spaces: '2.5' },
    'Error. Spaces: Must be a whole',
  ],
  [
    'spacing',
    { length: '200', maxSpacing: '1' },
    'Error. Greatest spacing: Would make more than 200',
  ],
  [
    'cone',
    { diameter: '14', radius: '42' },
    'Error. Radius: Disagrees with Diameter, by which it is 7 IN',
  ],
  [
    'box',
    { length: '2 ft ft', width: '3' },
    'Unit mismatch. Length: Needs a length, not an area',
  ],
  [
    'fanLaws',
    { cfm1: '2000', rpm2: '1200' },
    'Need more values. Fan speed (Now)',
  ],
  [
    'fanLaws',
    { sp1: '1 neg', sp2: '2' },
    'Error. Static (New): Must have the same sign',
  ],
  [
    'fanLaws',
    { sheave1: '6', fanSheave1: '10', centers: '8' },
    'Error. Centers (shaft to shaft, now): The sheaves would touch',
  ],
  [
    'velocity',
    { vp: '1', altitude: '20001' },
    'Error. Altitude: Must be from -1500 FT to 20000 FT',
  ],
  ['velocity', {}, 'Need more values. Velocity pressure: No value yet'],
  [
    'traverse',
    { readings: ['0.2', '1500'] },
    'Error. Reading 2: Over 25 IN WC. Is it a velocity?',
  ],
  [
    'traverse',
    { width: '24', height: '12', holeCount: '4' },
    'Error. Holes: Must be from 5 to 7',
  ],
  [
    'outlets',
    { designs: ['200', '', '100'], readings: ['90'] },
    'Outlet 2, Design: No value yet',
  ],
  ['unit', { inlet: '.5', afterFilter: '.2' }, 'Error. After filter:'],
  [
    'tee',
    { diameter: '12', main: '10' },
    "Error. Branch: Can't be larger than its main",
  ],
  [
    'goredElbow',
    { diameter: '12', radius: '6' },
    'Error. Centerline radius: Must be more than half',
  ],
  [
    'goredElbow',
    { diameter: '12', radius: '18', pieces: '1' },
    'Error. Pieces: An elbow takes',
  ],
  [
    'elbow',
    { width: '12', throatRadius: '0' },
    'Error. Throat radius: With no radius',
  ],
  [
    'ductSize',
    { cfm: '5', diameter: '24' },
    'Error. Airflow: The air is too slow',
  ],
  [
    'ductSize',
    { friction: '1 ee 9 neg', diameter: '4' },
    'Error. Friction: The air is too slow',
  ],
])('%s with %j names the field and the cause', (id, inputs, wanted) => {
  const { headline, advice } = failureMessage(
    formById(id),
    sheetFor(id, inputs),
    outcomeFor(id, inputs),
    DEFAULT_SETTINGS,
    en,
  );
  expect(`${headline}. ${advice}`).toContain(wanted);
});

test.each([
  ['column', { diameter: '12' }, 'height'],
  ['rafter', { roof: 'irregular', pitch: '7', run: '4 ft' }, 'pitch2'],
  ['traverse', { readings: ['.2'] }, 'width'],
  ['traverse', { width: '24', height: '12' }, 'readings'],
])('%s with %j still needs %s', (id, inputs, wanted) => {
  expect(outcomeFor(id, inputs).wanted).toBe(wanted);
});

test.each([
  [
    'squareUp',
    { length: '3', width: '4' },
    { dimensionFormat: 'metric' },
    { diagonal: '5 MM' },
  ],
  ['squareUp', { length: '6 ft / 2', width: '4 ft' }, {}, { diagonal: '5 FT' }],
  [
    'segment',
    { radius: '10', angle: '2' },
    { angleMode: 'rad' },
    { arc: '20 IN' },
  ],
  ['polar', { x: '3 neg', y: '4 neg' }, {}, { angle: '-126.8699°' }],
  ['polar', { x: '3 neg', y: '3 neg', angle: '225' }, {}, { angle: '-135°' }],
  ['ratios', { angle: '90' }, {}, { sin: '1', cos: '0' }],
  [
    'stair',
    { rise: '100', maxRiser: '7.5' },
    { fractionDenominator: 64 },
    { riser: '7-9/64 IN' },
  ],
  [
    'slope',
    { run: '50 m', slope: '12.5' },
    { dimensionFormat: 'metric' },
    { drop: '0.625 M' },
  ],
  [
    'slope',
    { run: '64 ft', drop: '3' },
    { fractionDenominator: 2 },
    { slope: '3/64 IN' },
  ],
  ['slope', { run: '100 ft', slope: '1.5 / 100' }, {}, { drop: '1 FT 6 IN' }],
  ...['14 / 12', '14 in / 12', '14 / 12 in', '14'].map(pitch => [
    'rafter',
    { pitch, run: '12 ft' },
    {},
    { rise: '14 FT' },
  ]),
  [
    'rafter',
    { roof: 'irregular', pitch: '9', pitch2: '12', run: '4 ft' },
    {},
    { run2: '3 FT', common2: '4 FT 2-15/16 IN' },
  ],
])('%s with %j under %j gives %j', (id, inputs, settings, results) => {
  expect(solved(id, inputs, settings).results).toMatchObject(results);
});

test('a kept value gives way, and a new one never does', () => {
  expect(
    solved(
      'triangle',
      { a: '7', b: '10', angleA: '30' },
      {},
      { a: '3', b: '4', c: '5' },
    ),
  ).toMatchObject({
    results: { c: '13-9/16 IN' },
    caveats: ['twoTriangles'],
  });
  expect(
    solved('rightTriangle', { diagonal: '5' }, {}, { run: '9', rise: '3' }),
  ).toEqual({ asks: ['run', 'rise'] });
  expect(
    solved('circle', { radius: '5.01' }, {}, { diameter: '10' }).results.area,
  ).toBe('78.8543 SQ IN');
});

test('the working keeps to the units of the answer', () => {
  const lines = workingOf(
    answersOf(
      outcomeFor('stair', {
        rise: '2700 mm',
        maxRiser: '190 mm',
        tread: '250 mm',
      }),
    ),
    en,
  );
  expect(lines.flat().join()).not.toMatch(' IN');
});

test('the answers say what they used that is out of sight, defaults included', () => {
  const inputs = {
    cfm1: '2000',
    cfm2: '2200',
    drive: 'vfd',
    hz1: '50',
    motorHp: '5',
    bhp1: '2',
  };
  expect(
    inOneLine(usedOutOfSight(answersOf(outcomeFor('fanLaws', inputs)), [], en)),
  ).toBe(
    'Drive VFD · Motor power 5 HP · Frequency (Now) 50 HZ · Rated frequency 60 HZ',
  );
});
