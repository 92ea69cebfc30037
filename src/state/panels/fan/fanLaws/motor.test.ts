import fc from 'fast-check';
import {
  between,
  expectNear,
  figure,
  keysFor,
  outcomeFor,
  solved,
  valuesOf,
} from '../../../../../tests/helpers';
import { DEFAULT_SETTINGS } from '../../../settings';
import { chart } from './chart';

const motor = fc.record({
  drive: fc.constantFrom('sheave', 'vfd'),
  airUnits: fc.constantFrom('ip', 'si'),
  ratio: between(0.7, 1.5),
  load: between(0.4, 1.2),
  hz: between(25, 75),
  motorHp: between(1, 50),
  ratedAmps: between(2, 60),
});

function jobOf({ drive, airUnits, ratio, load, hz, motorHp, ratedAmps }) {
  const ratedHz = airUnits === 'ip' ? 60 : 50;
  const share = frequency =>
    drive === 'vfd' ? Math.min(1, frequency / ratedHz) : 1;
  const values = {
    motorHp,
    ratedAmps,
    amps1: load * ratedAmps,
    bhp1: load * motorHp * share(hz),
    ...(drive === 'vfd' && { hz1: hz, ratedHz }),
  };
  return {
    always: {
      drive,
      cfm1: '4000',
      cfm2: keysFor(4000 * ratio),
      rpm1: '900',
      sp1: '1.5 neg',
    },
    optional: Object.entries(values).map(([id, value]) => [id, keysFor(value)]),
    newLoad: (100 * load * ratio ** 3 * share(hz)) / share(hz * ratio),
  };
}

test('an overloaded motor, with any subset of its values, is never passed in silence', () => {
  let loads = 0;
  fc.assert(
    fc.property(
      motor,
      fc.array(fc.boolean(), { minLength: 6, maxLength: 6 }),
      (given, kept) => {
        const { always, optional, newLoad } = jobOf(given);
        const typed = optional.filter((_, index) => kept[index]);
        fc.pre(
          newLoad > 100.01 &&
            (given.ratio > 1 || typed.some(([id]) => /motorHp|mps/.test(id))),
        );
        const { results, notes, caveats } = solved(
          'fanLaws',
          { ...always, ...Object.fromEntries(typed) },
          { airUnits: given.airUnits },
        );
        if (results.motorLoad) {
          loads++;
          expect(notes).toContain('motorOverloaded');
          expect(figure(results.motorLoad)).toBeGreaterThan(newLoad - 0.051);
        } else {
          expect(caveats).toContain('motorNotChecked');
        }
      },
    ),
    { numRuns: 600 },
  );
  expect(loads).toBeGreaterThan(100);
});

test('a motor whose New amps would pass its rating, with any no-load amps up to half of that, is never passed with them blank', () => {
  let over = 0;
  fc.assert(
    fc.property(
      between(2, 60),
      between(0, 0.5),
      between(0.05, 1.3),
      between(0.7, 1.6),
      (rated, idle, working, ratio) => {
        const ampsAt = load =>
          rated * Math.hypot(idle, load * Math.sqrt(1 - idle ** 2));
        const wanted = ampsAt(working * ratio ** 3);
        const { results, notes } = solved('fanLaws', {
          rpm1: '1000',
          rpm2: keysFor(1000 * ratio),
          ratedAmps: keysFor(rated),
          amps1: keysFor(ampsAt(working)),
        });
        expect(parseFloat(results.amps2)).toBeGreaterThan(wanted - 0.051);
        if (wanted > rated * 1.00001) {
          over++;
          expect(notes).toContain('motorOverloaded');
        }
      },
    ),
    { numRuns: 600 },
  );
  expect(over).toBeGreaterThan(100);
});

test('a cold start is judged from the New temperature, where there is one', () => {
  const notesAt = temps =>
    solved('fanLaws', {
      rpm1: '1000',
      rpm2: '1000',
      bhp1: '4',
      motorHp: '5',
      ...temps,
    }).notes;
  // At 70 °F the first draws 4 BHP again, and the second 4 × 859.67 ÷ 529.67.
  expect(notesAt({ temp1: '70', temp2: '400' })).toEqual([]);
  expect(notesAt({ temp1: '400', temp2: '300' })).toEqual(['coldStart']);
});

test('a motor that is not checked says so when only denser air raises its power', () => {
  const caveatsAt = temp2 =>
    solved('fanLaws', { rpm1: '1000', rpm2: '950', temp1: '300', temp2 })
      .caveats;
  expect([caveatsAt('70'), caveatsAt('300')]).toEqual([
    ['motorNotChecked'],
    undefined,
  ]);
});

test('a limit that is typed back in never trips its warning', () => {
  fc.assert(
    fc.property(
      motor,
      fc.constantFrom('motor', 'fan'),
      fc.option(between(0, 0.39)),
      (given, change, idle) => {
        const { always, optional } = jobOf(given);
        const { cfm2, ...now } = {
          ...always,
          ...Object.fromEntries(optional),
          ...(idle !== null && { noLoadAmps: keysFor(idle * given.ratedAmps) }),
          change,
          sheave1: '5',
          fanSheave1: '9',
        };
        const settings = { airUnits: given.airUnits };
        const { results } = solved('fanLaws', { ...now, cfm2 }, settings);
        const limits = Object.entries({
          maxRpm: 'rpm2',
          maxCfm: 'cfm2',
          maxSp: 'sp2',
          maxHz: 'hz2',
          maxSheave: 'sheave2',
          minFanSheave: 'fanSheave2',
        }).filter(([id]) => results[id]);
        expect(limits).toHaveLength(4);
        for (const [id, field] of limits) {
          expect(
            solved(
              'fanLaws',
              { ...now, [field]: keysFor(parseFloat(results[id])) },
              settings,
            ).notes,
          ).not.toContain('motorOverloaded');
        }
      },
    ),
    { numRuns: 60 },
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
    { bhp2: '5.39 BHP', motorLoad: '98%' },
    [],
  ],
  [
    'the line’s volts on a VFD',
    {
      drive: 'vfd',
      hz1: '30',
      motorHp: '10',
      ratedAmps: '14',
      amps1: '7',
      volts: '460',
      ratedVolts: '460',
    },
    { bhp1: '2.5 BHP', motorLoad: '50%', maxHz: '42.4 HZ' },
    [],
  ],
  [
    'a hair over',
    { bhp1: '5.001', motorHp: '5' },
    { motorLoad: '100.02%' },
    ['motorOverloaded'],
  ],
  [
    'a hair over the rated speed',
    { cfm1: '10000', cfm2: '10000.1', rpm1: '1500', ratedRpm: '1500' },
    { rpm2: '1500.02 RPM' },
    ['overSpeed'],
  ],
])('fan laws with %s', (_, inputs, results, notes) => {
  expect(solved('fanLaws', inputs)).toMatchObject({ results, notes });
});

test.each([
  [{ motorHp: '5', amps1: '7' }, 'ip', ['ratedAmps']],
  [{ bhp1: '2' }, 'ip', ['motorHp']],
  [{ drive: 'vfd', ratedAmps: '8', amps1: '6' }, 'ip', ['hz1']],
  [{ drive: 'vfd', ratedAmps: '8', amps1: '6', hz1: '50' }, 'si', ['ratedHz']],
])(
  'with %j in %s, the check names what is missing',
  (inputs, airUnits, names) => {
    const { notes } = outcomeFor(
      'fanLaws',
      { cfm1: '2000', cfm2: '2400', ...inputs },
      { airUnits },
    );
    expect(notes).toContainEqual({
      id: 'motorNotChecked',
      tone: 'amber',
      names,
    });
  },
);

test("the belt's length and its centre distance invert each other", () => {
  fc.assert(
    fc.property(
      between(2, 9),
      between(4, 24),
      between(22, 60),
      between(0.8, 1.2),
      (sheave1, fanSheave1, centers, ratio) => {
        const inputs = {
          sheave1: `${sheave1}`,
          fanSheave1: `${fanSheave1}`,
          centers: `${centers}`,
          section: 'B',
          rpm1: '100',
          rpm2: keysFor(100 * ratio),
        };
        const values = valuesOf('fanLaws', inputs);
        const lengthAt = (metres, d) =>
          2 * (metres / 0.0254) +
          (Math.PI * (fanSheave1 + d)) / 2 +
          (fanSheave1 - d) ** 2 / ((4 * metres) / 0.0254);
        expectNear(
          lengthAt(values.centersOldBelt, sheave1 * ratio),
          lengthAt(centers * 0.0254, sheave1),
        );
        expectNear(
          lengthAt(values.centers2, sheave1 * ratio),
          Math.round(lengthAt(centers * 0.0254, sheave1 * ratio) - 1.8) + 1.8,
        );
      },
    ),
  );
});

test('a speed typed over a job whose speed was estimated takes the place of its target', () => {
  const earlier = {
    cfm1: '4000',
    cfm2: '4400',
    motorRpm: '1750',
    sheave1: '4',
    fanSheave1: '10',
  };
  expect(solved('fanLaws', { rpm2: '875' }, {}, earlier).results).toMatchObject(
    { rpm1: '700 RPM', cfm2: '5000 CFM' },
  );
});

test('the chart follows the cube law through Now and New, under the motor’s power', () => {
  const { known: job } = outcomeFor('fanLaws', {
    cfm1: '2000',
    cfm2: '2400',
    bhp1: '1',
    motorHp: '2',
  });
  const { curve, ceiling, now, next } = chart(job, DEFAULT_SETTINGS);
  [...curve, now, next].forEach(([cfm, bhp]) =>
    expectNear(bhp, (cfm / 2000) ** 3),
  );
  ceiling.forEach(([, bhp]) => expectNear(bhp, 2));
});
