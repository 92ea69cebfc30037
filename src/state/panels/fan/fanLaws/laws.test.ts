import fc from 'fast-check';
import {
  between,
  expectNear,
  keysFor,
  valuesOf,
} from '../../../../../tests/helpers';

const SI_SIZE = {
  cfm: 0.3048 ** 3 / 60,
  rpm: 1,
  sp: 248.84,
  bhp: 745.7,
  sheave: 0.0254,
  hz: 1,
};
const LAW = { cfm: 1, rpm: 1, sp: 2, bhp: 3, sheave: 1, hz: 1 };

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
  ...(drive === 'vfd' ? ['hz'] : ['sheave']),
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
    amps1: given.now.amps,
    ratedHz: 60,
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
      expectNear(atLimit.motorLoad, 1);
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
