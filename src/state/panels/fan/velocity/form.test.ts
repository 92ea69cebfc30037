import fc from 'fast-check';
import psychrolib from 'psychrolib';
import {
  between,
  expectNear,
  keysFor,
  outcomeFor,
  solved,
  valuesOf,
} from '../../../../../tests/helpers';
import { answersOf } from '../../../forms/present/answers';
import { workingOf } from '../../../forms/present/working';
import { CATALOGUE } from '../../../strings/catalogue';

const density = (feet, degrees) =>
  (0.075 * (1 - 6.8754e-6 * feet) ** 5.2559 * 529.67) / (459.67 + degrees);
const typed = values =>
  Object.fromEntries(Object.entries(values).map(([id, n]) => [id, keysFor(n)]));

test("density is within 0.2% of PsychroLib's moist air, and air that can't exist is refused", () => {
  psychrolib.SetUnitSystem(psychrolib.IP);
  let refused = 0;
  for (let feet = 0; feet <= 10000; feet += 2000) {
    for (let degrees = 0; degrees <= 200; degrees += 10) {
      for (const percent of [0, 30, 70, 100]) {
        const pressure = psychrolib.GetStandardAtmPressure(feet);
        const inputs = {
          vp: '1',
          altitude: `${feet}`,
          temp: `${degrees}`,
          humidity: `${percent}`,
        };
        if (
          psychrolib.GetVapPresFromRelHum(degrees, percent / 100) >= pressure
        ) {
          expect(solved('velocity', inputs)).toEqual({ error: 'Error' });
          refused++;
          continue;
        }
        const ratio = psychrolib.GetHumRatioFromRelHum(
          degrees,
          percent / 100,
          pressure,
        );
        expectNear(
          valuesOf('velocity', inputs).density / 16.01846337,
          psychrolib.GetMoistAirDensity(degrees, ratio, pressure),
          0.002,
        );
      }
    }
  }
  expect(refused).toBeGreaterThan(0);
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
        expectNear(from({ [size]: width, vp }).cfm, (cfm * 0.3048 ** 3) / 60);
        expectNear(from({ [size]: width, cfm }).vp, vp * 248.84);
        expectNear(from({ velocity, cfm })[size], width * 0.0254);
      },
    ),
  );
});

test('a duct size gives way only to another size, or once the user says so', () => {
  const earlier = { width: '24', height: '12', vp: '0.25' };
  expect(
    solved('velocity', { velocity: '500', cfm: '2000' }, {}, earlier),
  ).toEqual({ asks: ['width', 'height'] });
  expect(solved('velocity', { area: '4' }, {}, earlier)).toEqual({
    asks: ['width', 'height'],
  });
});

test('a density or barometer left from the last job gives way to new air, and says so', () => {
  for (const left of [{ density: '0.06' }, { barometer: '24.9' }]) {
    expect(
      solved('velocity', { altitude: '0' }, {}, { vp: '0.25', ...left }),
    ).toMatchObject({
      results: { velocity: '2002.5 FPM' },
      caveats: ['replaced'],
    });
  }
});

// 4005 FPM is 20.3454 m/s.
test('the working in SI has its constants in SI', () => {
  const answers = answersOf(
    outcomeFor('velocity', { vp: '62.21' }, { airUnits: 'si' }),
  );
  expect(workingOf(answers, CATALOGUE.en).map(([, line]) => line)).toContain(
    '20.3454 M/S × √(62.21 PA ÷ 248.84 PA) = 10.17 M/S',
  );
});
