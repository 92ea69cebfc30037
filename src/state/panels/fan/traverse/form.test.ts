import {
  expectNear,
  figure,
  solved,
  valuesOf,
} from '../../../../../tests/helpers';

test('a reading of exactly a tenth of the highest is not good', () => {
  expect(
    solved('traverse', { readings: ['1', '1', '.1', '.101'] }).results
      .goodReadings,
  ).toBe('75%');
});

test('velocities are judged by their pressures, which go with the square', () => {
  expect(
    solved('traverse', {
      reading: 'velocity',
      readings: ['1000', '1000', '300', '320'],
    }).results.goodReadings,
  ).toBe('75%');
  expect(
    solved('traverse', {
      reading: 'velocity',
      readings: ['1000', '1000', '1000', '2300'],
    }).notes,
  ).toEqual(['oddReading']);
});

test('a reading is odd only above five times the median of four or more', () => {
  const isOdd = readings =>
    solved('traverse', { readings }).notes.includes('oddReading');
  expect(
    [
      ['.2', '.2', '.2', '1'],
      ['.2', '.2', '.2', '1.01'],
      ['.2', '.2', '1.5'],
    ].map(isOdd),
  ).toEqual([false, true, false]);
});

test('a figure just outside the tolerance reads as outside it', () => {
  const at = velocity =>
    solved('traverse', {
      reading: 'velocity',
      readings: [velocity],
      area: '1',
      designCfm: '1000',
    });
  expect(at('899.6')).toMatchObject({
    results: { percentOfDesign: '89.96%' },
    notes: ['offDesign'],
  });
  expect(at('900')).toMatchObject({
    results: { percentOfDesign: '90%' },
    notes: [],
  });
});

test('the number of points follows the size', () => {
  const counts = (method, sizes) =>
    sizes.map(
      width =>
        solved('traverse', { method, width, height: '10' }).results.holes
          .length,
    );
  expect(counts('logT', ['29.9', '30', '36', '36.1'])).toEqual([5, 6, 6, 7]);
  expect(counts('equalArea', ['10', '24', '24.1', '100'])).toEqual([
    4, 4, 5, 8,
  ]);
  expect(
    solved('traverse', { shape: 'oval', width: '24', height: '12' }).results
      .holes,
  ).toBeUndefined();
});

test('equal areas of a round duct', () => {
  const { depths } = solved(
    'traverse',
    { shape: 'round', method: 'equalArea', diameter: '1000' },
    { airUnits: 'si' },
  ).results;
  expect(depths.map(depth => Math.round(figure(depth)))).toEqual([
    26, 82, 146, 226, 342, 658, 774, 854, 918, 974,
  ]);
});

test("the US DOE's MEASUR test traverse, with its probe factor and suction", () => {
  const readings =
    `0.701 0.703 0.6675 0.815 0.979 1.09 1.155 1.320 1.578 2.130 0.690 0.648 0.555 0.760 0.988 1.060 1.100 1.110 1.458 1.865
    0.691 0.621 0.610 0.774 0.747 0.835 0.8825 1.23 1.210 1.569`.split(/\s+/);
  const air = {
    barometer: '26.57',
    temp: '123',
    ductStatic: '18.1 neg',
    pitot: '0.872926',
  };
  const values = valuesOf('traverse', {
    method: 'equalArea',
    width: '143.63',
    height: '32.63',
    holeCount: '10',
    depthCount: '3',
    readings,
    ...air,
  });
  // MEASUR's corrected velocity pressure, in the ideal gas's density at that pressure and temperature.
  const density =
    (70.7262 * (26.57 - 18.1 / 13.595)) / (53.35 * (459.67 + 123));
  expectNear(
    values.velocity / 0.00508,
    1096.2 * Math.sqrt(0.7508103 / density),
    0.001,
  );
});
