import Papa from 'papaparse';
import { typeAndSolve } from '../../../../../scripts/replayCase';
import { BLANK_JOB, editorIn, withEditor } from '../../../forms/job';
import { answersOf } from '../../../forms/present/answers';
import { typedFigures } from '../../../forms/present/names';
import { solutionOf } from '../../../forms/solve/solve';
import { DEFAULT_SETTINGS as settings } from '../../../settings';
import { CATALOGUE } from '../../../strings/catalogue';
import { fanLaws } from '../fanLaws/form';
import { traverse } from '../traverse/form';
import { reportsCsv, reportText } from './export';
import {
  carry,
  carryTrouble,
  formInError,
  measureAgain,
  ownValues,
  settingOf,
} from './job';
import { reportOf } from './report';

const { en } = CATALOGUE;
const type = (job, form, script) =>
  withEditor(
    job,
    form,
    typeAndSolve(form, editorIn(job, form), script, settings),
  );
const held = (job, form) =>
  Object.fromEntries(
    typedFigures(form, editorIn(job, form).sheet, settings).map(
      ({ id, text }) => [id, text],
    ),
  );
const sheetsOf = job =>
  Object.fromEntries(
    Object.entries(job.editors).map(([id, { sheet }]) => [id, sheet]),
  );
const report = job => reportOf(sheetsOf(job), job.before, settings, en);

// 0.25 in. w.c. is 2002.5 FPM, and 4005 CFM in 2 sq ft.
const measured = type(BLANK_JOB, traverse, {
  method: 'list',
  width: '24',
  height: '12',
  designCfm: '4500',
  readings: ['.25', '.25'],
});
const solvedJob = type(carry(measured, true, settings), fanLaws, {
  rpm1: '900',
  sp1: '1.2 neg',
  motorHp: '5',
  ratedAmps: '7.6',
  amps1: '5.2',
  sheave1: '4.6',
});

test('the measured airflow goes to Now, and the design to New', () => {
  const job = carry(measured, true, settings);
  expect(held(job, fanLaws)).toEqual({
    cfm1: '4005 CFM',
    cfm2: '4500 CFM',
    designCfm: '4500 CFM',
  });
  expect(ownValues(job, settings)).toEqual([]);
});

test("the traverse's air goes with it, so that a cold start is seen", () => {
  const hot = type(
    carry(
      type(measured, traverse, { temp: '400', designCfm: '5200' }),
      true,
      settings,
    ),
    fanLaws,
    { bhp1: '4', motorHp: '5' },
  );
  expect(
    solutionOf(fanLaws, editorIn(hot, fanLaws).sheet, settings).notes.map(
      ({ id }) => id,
    ),
  ).toContain('coldStart');
});

test("for another fan nothing of the last one's stays, and for the same fan all of it does", () => {
  const next = type(solvedJob, traverse, {
    readings: ['1'],
    designCfm: 'back',
  });
  expect(ownValues(next, settings).map(({ id }) => id)).toEqual([
    'rpm1',
    'sp1',
    'motorHp',
    'ratedAmps',
    'amps1',
    'sheave1',
  ]);
  expect(held(carry(next, false, settings), fanLaws)).toEqual({
    cfm1: '8010 CFM',
  });
  expect(held(carry(next, true, settings), fanLaws)).toMatchObject({
    cfm1: '8010 CFM',
    motorHp: '5 HP',
  });
  expect(report(next).rounds[0].warnings[0]).toMatch("not this traverse's");
});

test('a stock sheave is tried without losing the design airflow', () => {
  const tried = type(solvedJob, fanLaws, { sheave2: '5' });
  const { textOf } = answersOf(
    solutionOf(fanLaws, editorIn(tried, fanLaws).sheet, settings),
  );
  expect(['cfm2', 'percentOfDesign'].map(textOf)).toEqual([
    '4353.3 CFM',
    '96.7%',
  ]);
});

function again(job) {
  const { id, options } = settingOf(job, settings);
  return measureAgain(job, id, options[0].input);
}
const after = type(
  carry(
    type(again(solvedJob), traverse, { readings: ['.3025', '.3025'] }),
    true,
    settings,
  ),
  fanLaws,
  { rpm1: '990' },
);

test('Measure again blanks what was measured, keeps the rest, and keeps the first Before', () => {
  expect(held(again(solvedJob), fanLaws)).toEqual({
    designCfm: '4500 CFM',
    motorHp: '5 HP',
    ratedAmps: '7.6 A',
    sheave1: '5.169 IN',
  });
  expect(held(again(solvedJob), traverse)).toEqual({
    method: 'list',
    width: '24 IN',
    height: '12 IN',
    designCfm: '4500 CFM',
  });
  expect(again(after).before).toBe(after.before);
});

test('the report has measured values only', () => {
  expect(
    report(after).rows.map(({ name, figures }) => [name, ...figures]),
  ).toEqual([
    ['Airflow', '4500', '4005', '4405.5'],
    ['Of design', '', '89', '97.9'],
    ['Fan speed', '', '900', '990'],
    ['Static', '', '-1.2', ''],
    ['Amps', '', '5.2', ''],
    ['Motor sheave', '', '4.6', '5.169'],
  ]);
  const text = reportText(
    {
      name: 'AHU-1',
      note: '',
      time: '2027-01-06T12:00:00',
      report: report(after),
    },
    en,
  );
  expect(text).toMatch(
    'AHU-1\n2027-01-06\n\nAirflow: Design 4500 CFM, Before 4005 CFM, After 4405.5 CFM',
  );
  expect(text).toMatch('! Airflow is 89% of design');
});

test('a spreadsheet has a row for each job, figures as numbers, and names as text', () => {
  const names = ['=2+2', '-1+1\n@x', 'Azotea, "Niño" 空调', '1-2', '007'];
  const csv = reportsCsv(
    names.map((name, index) => ({
      name,
      note: name,
      time: '2027-01-06T12:00:00',
      report: report(index ? after : measured),
    })),
    en,
  );
  expect(csv[0]).toBe('\uFEFF');
  const { data, errors } = Papa.parse(csv, {
    header: true,
    skipEmptyLines: true,
  });
  expect(errors).toEqual([]);
  expect(data.map(row => row.Name)).toEqual([
    "'=2+2",
    "'-1+1\n@x",
    'Azotea, "Niño" 空调',
    "'1-2",
    "'007",
  ]);
  expect(data[0]).toMatchObject({
    Date: '2027-01-06',
    'Before: Airflow (CFM)': '4005',
    'After: Airflow (CFM)': '',
  });
  expect(data[1]).toMatchObject({
    Note: "'-1+1\n@x",
    'Before: Static (IN WC)': '-1.2',
    'After: Reading 2 (IN WC)': '0.3025',
  });
});

test.each([
  [{}, null],
  [{ designCfm: '5000' }, 'traverseChanged'],
  [{ readings: ['.25', '.3'] }, 'traverseChanged'],
  [{ temp: '70.5' }, 'traverseChanged'],
])('after a traverse is given %j, the fan laws say %s', (change, wanted) => {
  const job = type(solvedJob, traverse, change);
  expect(carryTrouble(job, settings)).toBe(wanted);
  expect(carryTrouble(carry(job, true, settings), settings)).toBeNull();
});

test('a typed density, which cannot be carried, asks for the temperature', () => {
  const job = carry(
    type(measured, traverse, { density: '.046' }),
    true,
    settings,
  );
  expect(carryTrouble(job, settings)).toBe('densityNotCarried');
  expect(
    carryTrouble(type(job, fanLaws, { temp1: '400' }), settings),
  ).toBeNull();
});

test('a change that was only planned is called so, and is no part of Before', () => {
  const tried = type(solvedJob, fanLaws, { sheave2: '5.4' });
  const warnings = job => report(job).rounds[0].warnings.join(' ');
  expect(warnings(tried)).toContain(
    'planned change, not measured: Motor overloaded',
  );
  expect(warnings(measureAgain(tried, 'sheave1', null))).not.toContain(
    'overloaded',
  );
});

test('a report of two sizes of duct warns that it may be of two fans', () => {
  const second = measureAgain(solvedJob, 'sheave1', null);
  const warnings = script =>
    report(
      type(second, traverse, { ...script, readings: ['.3'] }),
    ).rounds[1].warnings.join(' ');
  expect(warnings({ width: '12' })).toContain('same fan');
  expect(warnings({})).not.toContain('same fan');
});

test('a traverse with an error is not ready to be kept as Before', () => {
  expect(formInError(solvedJob, settings)).toBeUndefined();
  expect(
    formInError(type(solvedJob, traverse, { readings: ['160'] }), settings),
  ).toBe(traverse);
});
