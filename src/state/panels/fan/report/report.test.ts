import Papa from 'papaparse';
import { balanceWholeSystem, startApp } from '../../../../../tests/user';
import { CATALOGUE } from '../../../strings/catalogue';
import { fanRows, outletRows, startCsv } from './csv';
import { dayOf } from './report';
import { sectionsOf } from './layout';
import { reportText } from './text';

jest.useFakeTimers({ now: new Date('2027-01-06T12:00') });
afterEach(() => jest.clearAllTimers());

const { en } = CATALOGUE;
const rowsOf = (report, title) =>
  Object.fromEntries(
    sectionsOf(report)
      .find(section => section.title.startsWith(title))
      .rows.map(({ name, figures }) => [name, figures]),
  );
const findingsOf = user =>
  user
    .report()
    .findings.map(({ text }) => text)
    .join(' ');

test('the report has what was measured, in each round', async () => {
  const report = balanceWholeSystem(await startApp()).report();
  expect(rowsOf(report, 'Fan')).toMatchObject({
    Airflow: ['4500', '4005', '4406'],
    'Of design': [null, '89', '97.9'],
    'Fan speed': [null, '900', '990'],
    Static: [null, '1.2', ''],
    'Motor load': [null, '69.7', '90.8'],
  });
  expect(rowsOf(report, 'Drive')).toMatchObject({
    'Motor sheave': ['4.6', '5.169'],
    'Belt, by its centers': ['B63', 'B64'],
  });
  expect(rowsOf(report, 'Outlets')).toMatchObject({
    1: ['1500', '1050', '1470', '98%'],
    Total: ['4500', '4005', '4410', '98%'],
  });
  expect([report.findings, report.foundBefore[0].text]).toEqual([
    [],
    expect.stringMatching('89% of design'),
  ]);
  expect(reportText(report, en)).toMatch(
    'Airflow: Design 4500 CFM, Before 4005 CFM, After 4406 CFM',
  );
  expect(reportText(report, en)).not.toMatch(/Humidity|Altitude/);
});

test('it leads with a measured overload, and a planned one is no part of it', async () => {
  const user = (await startApp())
    .type({ rpm1: '900', rpm2: '1200', ratedAmps: '21', amps1: '20' })
    .solve();
  expect([user.notes(), findingsOf(user)]).toEqual([['motorOverloaded'], '']);
  expect(user.type({ amps1: '22.5' }).report().findings[0]).toEqual({
    tone: 'red',
    text: expect.stringMatching('107.1%'),
  });
});

test('the nameplate is that of the last round', async () => {
  const user = balanceWholeSystem(await startApp()).type({ motorHp: '7.5' });
  expect(rowsOf(user.report(), 'Nameplate')['Motor power']).toEqual(['7.5']);
});

test('an airflow over 1% from the traverse, or a duct of another size, may be another fan', async () => {
  const user = balanceWholeSystem(await startApp());
  expect(findingsOf(user.type({ cfm1: '4440' }))).toBe('');
  expect(findingsOf(user.type({ cfm1: '4460' }))).toMatch(/traverse/);
  expect(findingsOf(user.open('traverse').type({ width: '24.5' }))).toMatch(
    'same fan',
  );
});

test('its date is the day of the last measurement, which nothing else moves', async () => {
  const user = balanceWholeSystem(await startApp());
  await user.save('AHU-1');
  jest.setSystemTime(new Date('2027-01-13T12:00'));
  user.app.rename(user.saved()[0].id, { name: 'AHU-2', note: 'Roof' });
  user.type({ motorHp: '7.5' }).solve();
  expect([user.report().date, user.report(user.saved()[0]).date]).toEqual([
    '2027-01-06',
    '2027-01-06',
  ]);
  expect(user.type({ rpm1: '991' }).report().date).toBe('2027-01-13');
});

test.each([
  [480, '2027-01-07T03:00Z', '2027-01-06'],
  [-540, '2027-01-06T20:00Z', '2027-01-07'],
])('%i minutes behind Greenwich, %s is on %s', (minutes, time, day) => {
  const zone = jest
    .spyOn(Date.prototype, 'getTimezoneOffset')
    .mockReturnValue(minutes);
  expect(dayOf(time)).toBe(day);
  zone.mockRestore();
});

test('each fan keeps the firm that it was measured under', async () => {
  const user = await startApp();
  const measureAs = async technician => {
    user.newJob().app.setDetails({
      project: '',
      equipment: '',
      company: 'Air Co',
      technician,
      instruments: '',
    });
    await user.type({ rpm1: '900' }).save(technician);
  };
  await measureAs('A');
  await measureAs('B');
  expect(
    [
      ...user.saved().map(item => user.report(item)),
      user.newJob().report(),
    ].map(({ details }) => details.technician),
  ).toEqual(['B', 'A', 'B']);
});

function csvOf(reports, rows, decimalMark) {
  const csv = startCsv(rows, en, decimalMark);
  reports.forEach(csv.add);
  const text = csv.finish().join('');
  const { data, errors, meta } = Papa.parse(text, {
    header: true,
    skipEmptyLines: true,
  });
  expect([text[0], errors]).toEqual(['\uFEFF', []]);
  return { data, ...meta };
}

test('a spreadsheet has the same columns for any fans, figures as numbers, and names as text', async () => {
  const user = await startApp();
  const bare = user.type({ rpm1: '900', sp1: '1.25 neg' }).report();
  const whole = balanceWholeSystem(user.newJob()).report();
  const names = [
    '=2+2',
    '-1+1\n@x',
    'Azotea, "Niño" 空调',
    '1-2',
    '007',
    'Mar-1',
    'E-3',
    'AHU-1',
  ];
  const { data, fields } = csvOf(
    names.map((name, at) => ({ ...(at ? whole : bare), name })),
    fanRows,
    '.',
  );
  expect(data.map(row => row.Name)).toEqual([
    "'=2+2",
    "'-1+1\n@x",
    'Azotea, "Niño" 空调',
    "'1-2",
    "'007",
    "'Mar-1",
    'E-3',
    'AHU-1',
  ]);
  expect(csvOf([whole, bare], fanRows, '.').fields).toEqual(fields);
  expect([
    data[0]['Before: Static (IN WC)'],
    data[1]['After: Airflow (CFM)'],
  ]).toEqual(['-1.25', '4406']);

  const withCommas = csvOf([bare], fanRows, ',');
  expect([
    withCommas.delimiter,
    withCommas.data[0]['Before: Static (IN WC)'],
  ]).toEqual([';', '-1,25']);
  expect(
    csvOf([bare, whole], outletRows, '.').data.map(row => [
      row.Outlet,
      row['First (CFM)'],
    ]),
  ).toEqual([
    ['1', '1050'],
    ['2', '1335'],
    ['3', '1620'],
  ]);
});

test('an altitude that is typed in the second round holds for the first too', async () => {
  const user = balanceWholeSystem(await startApp())
    .open('traverse')
    .type({ altitude: '5000' })
    .solve();
  // The air there is 0.832 as dense.
  expect(rowsOf(user.report(), 'Fan').Airflow).toEqual([
    '4500',
    '4391',
    '4830',
  ]);
  expect(JSON.stringify(user.report().foundBefore)).not.toMatch('same fan');
});

test('a wheel that is over its rated speed is a finding, with no motor typed', async () => {
  const user = (await startApp()).type({ rpm1: '1500', ratedRpm: '1200' });
  expect(user.report().findings).toEqual([
    {
      tone: 'red',
      text: expect.stringMatching('1500 RPM is more than 1200 RPM'),
    },
  ]);
});

test('outlets that were blanked for the next pass still give the Before airflow, and a motor that was not read again is a finding', async () => {
  const user = (await startApp())
    .open('outlets')
    .type({ designs: ['500', '600'], readings: ['400', '480'] })
    .solve();
  user
    .take('outlets')
    .type({ rpm1: '900', ratedAmps: '6', amps1: '5' })
    .solve()
    .app.startReadingAgain();
  user
    .measureAgain()
    .open('outlets')
    .type({ readings: ['490', '590'] })
    .solve();
  expect(rowsOf(user.report(), 'Fan')).toMatchObject({
    Airflow: ['1100', '880', '1080'],
    'Airflow from': [null, 'Outlets', 'Outlets'],
  });
  expect(findingsOf(user)).toBe('Motor not checked since the change.');
});

test("an airflow typed in Unit that is not the traverse's is a finding", async () => {
  const user = balanceWholeSystem(await startApp())
    .open('unit')
    .type({ cfm: '3000' });
  expect(findingsOf(user)).toMatch(/not this traverse's/);
});

test('a fan with only its project is kept, and correcting an old fan does not change who measured it', async () => {
  const user = await startApp();
  const details = {
    project: 'Depot',
    equipment: '',
    company: '',
    technician: 'A',
    instruments: '',
  };
  user.app.setDetails(details);
  user.newJob().app.setDetails({ ...details, project: '', technician: 'B' });
  user.reopen(user.history()[0]).type({ rpm1: '900' });
  expect(user.report().details).toEqual(details);
});
