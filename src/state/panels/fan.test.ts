import fc from 'fast-check';
import psychrolib from 'psychrolib';
import {
  between,
  expectNear,
  keysFor,
  solved,
  valuesOf,
} from '../../../tests/helpers';

const SI_SIZE = {
  cfm: 0.3048 ** 3 / 60,
  rpm: 1,
  sp: 248.84,
  bhp: 745.7,
  sheave: 0.0254,
  hz: 1,
  amps: 1,
};
const LAW = { cfm: 1, rpm: 1, sp: 2, bhp: 3, sheave: 1, hz: 1, amps: 3 };

const density = (feet, degrees) =>
  (0.075 * (1 - 6.8754e-6 * feet) ** 5.2559 * 529.67) / (459.67 + degrees);

const job = fc.record({
  drive: fc.constantFrom('sheave', 'vfd'),
  now: fc.record({
    cfm: between(200, 40000),
    rpm: between(300, 3000),
    sp: between(0.1, 8),
    bhp: between(0.2, 60),
    sheave: between(2, 12),
    hz: between(20, 80),
    amps: between(1, 80),
  }),
  ratio: between(0.4, 1.8),
  air: fc.record({
    altitude1: between(-1500, 20000),
    temp1: between(-60, 1000),
    altitude2: between(0, 9000),
    temp2: between(0, 400),
  }),
  motorHp: between(0.5, 75),
  ratedAmps: between(1, 90),
});

const rowsOf = ({ drive }) => [
  'cfm',
  'rpm',
  'sp',
  'bhp',
  ...(drive === 'vfd' ? ['hz'] : ['sheave', 'amps']),
];
const typed = values =>
  Object.fromEntries(Object.entries(values).map(([id, n]) => [id, keysFor(n)]));
const column = (given, suffix, value) =>
  Object.fromEntries(rowsOf(given).map(row => [row + suffix, value(row)]));

function operatingPoints(given) {
  const { now, ratio, air } = given;
  const thinning =
    density(air.altitude2, air.temp2) / density(air.altitude1, air.temp1);
  return {
    ...column(given, 1, row => now[row]),
    ...column(
      given,
      2,
      row => now[row] * ratio ** LAW[row] * (LAW[row] > 1 ? thinning : 1),
    ),
  };
}

test('every direction of solving gives the same operating point', () => {
  fc.assert(
    fc.property(
      job,
      fc.nat(),
      fc.array(fc.boolean(), { minLength: 6, maxLength: 6 }),
      (given, pick, backward) => {
        const point = operatingPoints(given);
        const rows = rowsOf(given);
        const full = rows[pick % rows.length];
        const ids = rows.flatMap((row, index) =>
          row === full
            ? [`${row}1`, `${row}2`]
            : `${row}${backward[index] ? 2 : 1}`,
        );
        const values = valuesOf('fanLaws', {
          drive: given.drive,
          ...typed({
            ...given.air,
            ...Object.fromEntries(ids.map(id => [id, point[id]])),
          }),
        });
        for (const [id, wanted] of Object.entries(point)) {
          expectNear(values[id], wanted * SI_SIZE[id.slice(0, -1)]);
        }
      },
    ),
    { numRuns: 200 },
  );
});

const motorJob = given => ({
  drive: given.drive,
  ...typed({
    ...column(given, 1, row => given.now[row]),
    ...given.air,
    motorHp: given.motorHp,
    ratedAmps: given.ratedAmps,
    rpm2: given.now.rpm * given.ratio,
  }),
});

test('the limit speed loads the motor to 100%', () => {
  fc.assert(
    fc.property(job, given => {
      const limit = valuesOf('fanLaws', motorJob(given));
      const atLimit = valuesOf('fanLaws', {
        ...motorJob(given),
        rpm2: keysFor(limit.maxRpm),
      });
      expectNear(atLimit.motorLoad, 100);
      expectNear(atLimit.cfm2, limit.maxCfm);
      expectNear(atLimit.sp2, limit.maxSp);
      expectNear(
        atLimit.hz2 ?? atLimit.sheave2,
        limit.maxHz ?? limit.maxSheave,
      );
    }),
    { numRuns: 150 },
  );
});

test('SI and IP agree', () => {
  fc.assert(
    fc.property(job, given => {
      const { now, air, motorHp } = given;
      const ip = valuesOf('fanLaws', motorJob(given));
      const inSi = typed({
        cfm1: now.cfm * SI_SIZE.cfm * 1000,
        sp1: now.sp * 248.84,
        bhp1: now.bhp * 0.7457,
        sheave1: now.sheave * 25.4,
        motorHp: motorHp * 0.7457,
        altitude1: air.altitude1 * 0.3048,
        altitude2: air.altitude2 * 0.3048,
        temp1: (air.temp1 - 32) / 1.8,
        temp2: (air.temp2 - 32) / 1.8,
      });
      fc.pre(air.temp1 > -60 && air.temp1 < 1000);
      const si = valuesOf(
        'fanLaws',
        { ...motorJob(given), ...inSi },
        { airUnits: 'si' },
      );
      Object.keys(ip).forEach(id => expectNear(si[id], ip[id]));
    }),
  );
});

test("density is within 0.2% of psychrolib's dry air", () => {
  psychrolib.SetUnitSystem(psychrolib.IP);
  for (let feet = 0; feet <= 10000; feet += 1000) {
    for (let degrees = 0; degrees <= 200; degrees += 25) {
      const theirs = psychrolib.GetDryAirDensity(
        degrees,
        psychrolib.GetStandardAtmPressure(feet),
      );
      const ours = valuesOf('velocity', {
        altitude: `${feet}`,
        temp: `${degrees}`,
      }).density;
      expectNear(ours / 16.01846337, theirs, 0.002);
    }
  }
});

test('velocity, airflow and duct size come back from every direction', () => {
  const duct = fc.constantFrom('rectangle', 'oval', 'round');
  fc.assert(
    fc.property(
      duct,
      between(4, 90),
      between(4, 90),
      between(0.01, 4),
      between(0, 9000),
      (shape, width, height, vp, altitude) => {
        const minor = Math.min(width, height);
        const squareInches = {
          rectangle: width * height,
          round: (Math.PI * width ** 2) / 4,
          oval: (Math.PI * minor ** 2) / 4 + minor * Math.abs(width - height),
        }[shape];
        const velocity = 4005 * Math.sqrt((vp * 0.075) / density(altitude, 70));
        const cfm = (velocity * squareInches) / 144;
        const [size, others] =
          shape === 'round' ? ['diameter', {}] : ['width', { height }];
        const from = known =>
          valuesOf('velocity', {
            shape,
            ...typed({ altitude, ...others, ...known }),
          });
        expectNear(from({ [size]: width, vp }).cfm, cfm * SI_SIZE.cfm);
        expectNear(from({ [size]: width, cfm }).vp, vp * 248.84);
        expectNear(from({ velocity, cfm })[size], width * 0.0254);
      },
    ),
  );
});

test.each([
  [
    'a third of a horsepower',
    { bhp1: '0.25', motorHp: '1 / 3' },
    { motorLoad: '75%' },
    [],
  ],
  [
    'amps alone',
    { rpm1: '1000', amps1: '8', ratedAmps: '10', rpm2: '1100' },
    { motorLoad: '106.5%' },
    ['motorOverloaded'],
  ],
  [
    'a target in amps',
    { rpm1: '1000', amps1: '8', amps2: '27' },
    { rpm2: '1500 RPM' },
    [],
  ],
  [
    'an estimate with volts',
    {
      motorHp: '5',
      ratedAmps: '10',
      amps1: '8',
      volts: '207',
      ratedVolts: '230',
    },
    { bhp1: '3.6 BHP' },
    [],
  ],
  [
    'an estimate from New amps',
    {
      motorHp: '5',
      ratedAmps: '10',
      volts: '253',
      ratedVolts: '230',
      rpm1: '1000',
      rpm2: '1100',
      amps2: '9.8',
    },
    { bhp2: '5.39 BHP', motorLoad: '107.8%' },
    ['motorOverloaded'],
  ],
  [
    'an estimate on a VFD',
    { drive: 'vfd', hz1: '30', motorHp: '10', ratedAmps: '14', amps1: '7' },
    { bhp1: '2.5 BHP', motorLoad: '50%', maxHz: '42.4 HZ' },
    [],
    ['ampsOnVfd'],
  ],
  [
    'high amps on a VFD, whatever the power says',
    {
      drive: 'vfd',
      hz1: '60',
      bhp1: '5',
      motorHp: '10',
      ratedAmps: '14',
      amps1: '15',
    },
    { motorLoad: '50%' },
    [],
    ['overAmps'],
  ],
  [
    'a VFD with no frequency',
    { drive: 'vfd', bhp1: '5', motorHp: '10' },
    { motorLoad: '50%' },
    [],
    ['noFrequency'],
  ],
])('fan laws with %s', (_, inputs, results, notes, ...[caveats]) => {
  expect(solved('fanLaws', inputs)).toMatchObject({
    results,
    notes,
    ...(caveats && { caveats }),
  });
});

test('only another size displaces a typed duct size', () => {
  const sizes = { width: '24', height: '12' };
  expect(
    solved('velocity', { ...sizes, velocity: '500', cfm: '2000' }).results
      .velocity,
  ).toBe('1000 FPM');
  expect(solved('velocity', { ...sizes, area: '4' }).results.width).toBe(
    '48 IN',
  );
});
