import format1 from '../../../tests/fixtures/storage-v1.json';
import format2 from '../../../tests/fixtures/storage-v2.json';
import current from '../../../tests/fixtures/storage-v3.json';
import { mockStorage, textsOf } from '../../../tests/mockStorage';
import { shownValue } from '../calculator/draft';
import { parseKeys } from '../calculator/keys';
import { mainLine } from '../calculator/readout';
import { NEW_CALCULATOR, pressAll } from '../calculator/reducer';
import { answersOf } from '../forms/present/answers';
import { solutionOf } from '../forms/solve/solve';
import { formById } from '../panels';
import { DEFAULT_SETTINGS } from '../settings';
import { createDatabase, ONLY } from './database';
import { newestFirst } from './rows';
import { pack, unpack } from './storedQuantity';
import { unpackSheet } from './storedSheet';
import { unpackCalculator } from './storedCalculator';

jest.useFakeTimers();
afterEach(() => jest.clearAllTimers());

const settle = () => jest.advanceTimersByTimeAsync(9000);
const answer = keys =>
  shownValue(pressAll(parseKeys(keys), DEFAULT_SETTINGS).calculation);
const result = pack(answer('1 ='));
const content = { kind: 'result', result, text: '1' };
const row = expression => ({
  kind: 'calculation',
  expression,
  radians: false,
  text: '1',
  result,
});
const named = name => ({ name, note: '' });
const texts = textsOf(format1);

async function start(
  stored = {},
  storage = mockStorage(new Map(Object.entries(stored))),
) {
  const troubles = [];
  const database = createDatabase(storage, trouble => troubles.push(trouble));
  await database.load();
  await Promise.all([
    database.saved.sync('open'),
    database.history.sync('open'),
  ]);
  const valuesOn = shelf => database[shelf].store.getState().values;
  const rows = shelf =>
    newestFirst(valuesOn(shelf).keys()).map(id => valuesOn(shelf).get(id));
  return {
    database,
    storage,
    troubles,
    rows,
    valuesOn,
    only: shelf => valuesOn(shelf).get(ONLY),
    names: () => rows('saved').map(({ name }) => name),
  };
}

const recalled = (stored, keys) =>
  mainLine(
    pressAll(parseKeys(`recall ${keys}`), DEFAULT_SETTINGS, {
      ...NEW_CALCULATOR,
      memory: unpack(stored),
    }).calculation,
    DEFAULT_SETTINGS,
  );

const solve = sheet =>
  answersOf(
    solutionOf(formById(sheet.form), unpackSheet(sheet), DEFAULT_SETTINGS),
  );

function expectFormat1Whole({ rows, only, troubles }) {
  expect(troubles).toEqual([]);
  expect(
    rows('saved').map(({ name, note, createdAt }) => [name, note, createdAt]),
  ).toEqual(
    format1.saved.data.map(({ name, note, createdAt }) => [
      name,
      note,
      createdAt,
    ]),
  );
  const joined = figures =>
    figures.map(({ field, text }) => `${field}=${text}`).join('; ');
  expect(
    rows('history').map(made =>
      made.kind === 'solve'
        ? [joined(made.typed), joined(made.results)]
        : [made.expression, made.text],
    ),
  ).toEqual(
    format1.history.data.map(({ expression, displayText }) => [
      expression,
      displayText,
    ]),
  );
  expect(only('settings')).toEqual(format1.settings.data);
  expect(recalled(only('memory'), '* 7 - 10 ft = conv mm')).toBe('0 MM');
}

test('format 1 opens whole, twice running, and its inputs give the answers that they gave', async () => {
  const first = await start(texts);
  expectFormat1Whole(first);
  const second = await start({}, first.storage);
  expectFormat1Whole(second);
  const [fan, traverse] = second
    .rows('saved')
    .slice(0, 2)
    .map(({ sheets }) => solve(sheets[0]));
  expect([
    fan.textOf('motorLoad'),
    traverse.textOf('cfm'),
    traverse.textOf('readings'),
  ]).toEqual(['108.7%', '3281 CFM', '16']);
  expect(traverse.solution.notes.map(({ id }) => id)).toEqual(['offDesign']);
});

test('a migration that is cut off at any write loses nothing', async () => {
  const writes = format1.history.data.length + format1.saved.data.length + 2;
  for (let allowed = 0; allowed <= writes; allowed++) {
    const storage = mockStorage(new Map(Object.entries(texts)));
    let left = allowed;
    const dying = {
      ...storage,
      async setMany(entries) {
        for (const [key, text] of Object.entries(entries)) {
          if (left-- <= 0) {
            throw new Error('Killed');
          }
          storage.items.set(key, text);
        }
      },
    };
    expect((await start({}, dying)).names()).toHaveLength(3);
    jest.clearAllTimers();
    expectFormat1Whole(await start({}, storage));
  }
});

const withData = (key, data) => JSON.stringify({ ...format1[key], data });
const [one, two, three] = format1.saved.data;

test('what format 1 misread opens as typed, and what only its text told is kept', async () => {
  const typed = {
    pitch: { keys: '4.5 / 12', per: 16, si: false },
    run: { keys: '12 ft', per: 16, si: false },
  };
  const { rows } = await start({
    saved: withData('saved', [
      {
        ...one,
        functionKey: 'rafter',
        values: { typed, choices: {}, readings: [] },
      },
      {
        ...three,
        id: 'a',
        result: pack(answer('1200 =')),
        displayText: '1200 RPM',
      },
      {
        ...three,
        id: 'b',
        result: pack(answer('108 in div 14 =')),
        displayText: '7-23/32 IN',
      },
    ]),
  });
  const [rafter, ...results] = rows('saved');
  expect(solve(rafter.sheets[0]).textOf('rise')).toBe('4 FT 6 IN');
  expect(results.map(item => recalled(item.result, ''))).toEqual([
    '1200 RPM',
    '7-23/32 IN',
  ]);
});

test('a migration that is resumed leaves alone a row that was changed since', async () => {
  const first = await start(texts);
  const [id] = newestFirst(first.valuesOn('saved').keys());
  first.database.editSaved(id, named('Renamed'));
  await settle();
  first.storage.items.set('saved', texts.saved);
  expect((await start({}, first.storage)).names()).toEqual([
    'Renamed',
    two.name,
    three.name,
  ]);
});

test("format 1's warnings open under names that have words today", async () => {
  const solved = format1.history.data.find(
    made => made.solve?.functionKey === 'fanLaws',
  );
  const notes = ['overAmps', 'ampsOnVfd', 'noFrequency', 'motorOverloaded'];
  const { rows } = await start({
    history: withData('history', [
      { ...solved, solve: { ...solved.solve, notes } },
    ]),
  });
  expect(
    rows('history')[0].notes.map(({ note, tone }) => [
      formById('fanLaws').words.en.notes[note][0],
      tone,
    ]),
  ).toEqual([
    ['Motor overloaded as it stands', 'red'],
    [expect.stringMatching(/amps not checked/i), 'amber'],
    ['Motor not checked', 'amber'],
    ['Motor overloaded', 'red'],
  ]);
});

function expectFanAndCalculator(rows, valuesOn, shown) {
  const fan = rows('saved').find(({ before }) => before?.length);
  expect(
    [...fan.before, ...fan.sheets]
      .filter(({ form }) => form === 'traverse')
      .map(sheet => solve(sheet).textOf('cfm')),
  ).toEqual(['4272 CFM', '4593.6 CFM']);
  expect(
    mainLine(
      unpackCalculator(valuesOn('work').get('calculator')).calculation,
      DEFAULT_SETTINGS,
    ),
  ).toBe(shown);
}

const sortedKeys = (_, value) =>
  value && typeof value === 'object' && !Array.isArray(value)
    ? Object.fromEntries(
        Object.entries(value).sort(([a], [b]) => (a < b ? -1 : 1)),
      )
    : value;

test.each([
  ['as written', undefined],
  ['with the keys of its JSON sorted', sortedKeys],
])('format 3 opens whole, %s', async (_, replacer) => {
  const stored = Object.fromEntries(
    Object.entries(current).map(([key, value]) => [
      key,
      JSON.stringify(value, replacer),
    ]),
  );
  const { rows, valuesOn, troubles, storage } = await start(stored);
  expect([troubles, Object.fromEntries(storage.items)]).toEqual([[], stored]);
  const under = prefix =>
    Object.keys(current)
      .filter(key => key.startsWith(prefix))
      .sort()
      .reverse()
      .map(key => current[key].data);
  expect([rows('saved'), rows('history'), rows('work')]).toEqual([
    under('saved/'),
    under('history/'),
    under('memory/'),
  ]);
  expectFanAndCalculator(rows, valuesOn, '3 FT');
});

test('format 2 opens whole, and its jobs give the answers that they gave', async () => {
  const stored = textsOf(format2);
  const { rows, valuesOn, troubles, storage } = await start(stored);
  expect([troubles, Object.fromEntries(storage.items)]).toEqual([[], stored]);
  for (const shelf of ['history', 'saved']) {
    const old = Object.keys(format2)
      .filter(key => key.startsWith(`${shelf}/`))
      .sort()
      .reverse()
      .map(key => format2[key].data);
    expect(rows(shelf)).toMatchObject(
      old.map(({ sheets, before, ...rest }) => {
        const upgraded = all =>
          all.map(({ form, choices, typed, items }) => ({
            form,
            choices,
            values: typed.map(({ field, input }) => ({ field, input })),
            columns:
              items.length > 0 ? [{ field: 'readings', cells: items }] : [],
          }));
        return sheets
          ? { ...rest, sheets: upgraded(sheets), before: upgraded(before) }
          : rest;
      }),
    );
  }
  for (const { sheets, form, results } of rows('history').filter(
    ({ form: id }) => id && id !== 'velocity',
  )) {
    const { textOf } = solve(sheets.find(sheet => sheet.form === form));
    expect(textOf(results[0].field)).toBe(results[0].text);
  }
  expect(
    valuesOn('work').get('fan').forms[0].sheet.columns[0].newRows,
  ).toHaveLength(10);
  expectFanAndCalculator(rows, valuesOn, '3 FT');
});

test.each([
  ['1 div 3 =', '* 3 - 1 =', '0'],
  ['2 sqrt =', 'sq - 2 =', '0'],
  ['3 / 32 * 2 sqrt =', 'div 2 sqrt =', '1/8 IN'],
  ['30 dms 15 =', '+ 1 =', '31°15\'0"'],
  ['arck =', '* 30 dms =', '0.5236'],
  ['1 ee 300 neg * pi =', 'div pi * 1 ee 300 =', '1'],
])('%s is as accurate after a restart', async (before, then, wanted) => {
  const first = await start();
  first.database.setMemory(pack(answer(before)));
  await settle();
  expect(recalled((await start({}, first.storage)).only('memory'), then)).toBe(
    wanted,
  );
});

test.each([
  ['truncated JSON', texts.saved.slice(0, -40), [one, two]],
  [
    'one bad row',
    withData('saved', [one, { ...two, name: 7 }, three]),
    [one, three],
  ],
  [
    'a zero denominator',
    withData('saved', [one, { ...three, result: { ...result, exact: '1/0' } }]),
    [one],
  ],
  [
    'a key that no field takes',
    withData('saved', [
      three,
      {
        ...two,
        values: {
          ...two.values,
          readings: [{ keys: '2 sqrt', per: 16, si: false }],
        },
      },
    ]),
    [three],
  ],
  ['a wrong shape', withData('saved', { name: 'x' }), []],
  ['no envelope', JSON.stringify([one]), [one]],
  ['no JSON at all', 'not json', []],
  ['an empty text', '', []],
])(
  '%s costs only what is damaged, and a copy is kept',
  async (_, text, readable) => {
    const { database, storage, troubles } = await start({ saved: text });
    expect(troubles).toEqual(['unreadable']);
    database.save(content, named('New'));
    await settle();
    expect(storage.items.get('saved.unreadable')).toBe(text);
    expect((await start({}, storage)).names()).toEqual([
      'New',
      ...readable.map(item => item.name),
    ]);
  },
);

test('a damaged row costs that row alone', async () => {
  const stored = textsOf(current);
  const key = Object.keys(stored).find(name => name.startsWith('saved/'));
  const { names, storage } = await start({
    ...stored,
    [key]: stored[key].slice(0, -9),
  });
  expect(names()).toHaveLength(1);
  expect(storage.items.get(`${key}.unreadable`)).toBe(stored[key].slice(0, -9));
});

test('an unknown setting costs that setting alone, and a second damaged text gets a second copy', async () => {
  const text = withData('settings', {
    decimals: 2,
    angleMode: 'grad',
    colour: 'red',
  });
  const { only, storage } = await start({
    settings: text,
    'settings.unreadable': 'first',
  });
  expect(only('settings')).toEqual({ ...DEFAULT_SETTINGS, decimals: 2 });
  expect(
    ['', '.2'].map(end => storage.items.get(`settings.unreadable${end}`)),
  ).toEqual(['first', text]);
});

test('what a newer release wrote is left as it is, and is not called damaged', async () => {
  const newer = Object.fromEntries(
    [
      'history',
      'saved',
      'settings',
      'memory',
      'memory/calculator',
      'history/000000001-a',
    ].map(key => [key, '{"version":99,"data":[1]}']),
  );
  const { database, storage, troubles, only } = await start(newer);
  database.setSettings({ decimals: 2 });
  database.setMemory(result);
  database.keepWork('calculator', () => ({ kind: 'told' }));
  for (let count = 0; count < 201; count++) {
    database.addHistory(row('x'));
  }
  await settle();
  expect(Object.fromEntries(storage.items)).toMatchObject(newer);
  expect([new Set(troubles), only('settings').decimals]).toEqual([
    new Set(['newerData']),
    2,
  ]);
});

test('a save is unsaved until it lands, and is retried with no other change', async () => {
  const { database, storage, troubles } = await start();
  const landed = jest.fn();
  storage.rejects.writes = true;
  const { id, landed: landing } = database.save(content, named('Kept'));
  landing.then(landed);
  await settle();
  expect([
    troubles,
    [...database.saved.store.getState().unsaved],
    landed.mock.calls,
  ]).toEqual([['couldNotSave'], [id], []]);
  storage.rejects.writes = false;
  await settle();
  expect(landed).toHaveBeenCalled();
  expect((await start({}, storage)).names()).toEqual(['Kept']);
});

test('a rejected read is not an empty store, and what was done meanwhile is merged in', async () => {
  const storage = mockStorage(new Map(Object.entries(texts)));
  storage.rejects.reads = true;
  const { database } = await start({}, storage);
  database.addHistory(row('meanwhile'));
  database.setSettings({ decimals: 2 });
  await settle();
  expect(Object.fromEntries(storage.items)).toEqual(texts);
  expect(database.history.store.getState()).toMatchObject({
    isOpen: false,
    isFailing: true,
  });
  storage.rejects.reads = false;
  await settle();
  const later = await start({}, storage);
  expect(later.rows('history')).toHaveLength(format1.history.data.length + 1);
  expect(later.only('settings')).toMatchObject({ decimals: 2, language: 'es' });
});

test("a tab that leaves after a failed save takes nothing from another tab's", async () => {
  const first = await start();
  const second = await start({}, mockStorage(first.storage.items));
  first.storage.rejects.writes = true;
  first.database.save(content, named('Late'));
  first.database.setSettings({ decimals: 2 });
  await settle();
  ['A', 'B', 'C'].forEach(name => second.database.save(content, named(name)));
  second.database.setSettings({ language: 'es' });
  await settle();
  first.storage.rejects.writes = false;
  await first.database.flush();
  const later = await start({}, first.storage);
  expect(later.names()).toEqual(['C', 'B', 'A', 'Late']);
  expect(later.only('settings')).toMatchObject({ decimals: 2, language: 'es' });
});

test('an item is renamed or updated in place, and deleted History rows come back in theirs', async () => {
  const { database, storage, valuesOn } = await start(texts);
  const [newest, , oldest] = newestFirst(valuesOn('saved').keys());
  database.editSaved(oldest, { name: 'Plenum B', note: 'Roof' });
  database.save(content, named('Updated'), newest);
  const deleted = new Map([...valuesOn('history')].slice(2, 4));
  database.deleteHistory([...deleted.keys()]);
  await settle();
  expect((await start({}, storage)).rows('history')).toHaveLength(8);
  database.restoreHistory(deleted);
  await settle();
  const later = await start({}, storage);
  expect(later.names()).toEqual(['Updated', two.name, 'Plenum B']);
  expect(later.rows('history').map(({ createdAt }) => createdAt)).toEqual(
    format1.history.data.map(({ createdAt }) => createdAt),
  );
});

test('History keeps the newest 200, even if the clock is set back', async () => {
  const { database, storage } = await start();
  for (let count = 1; count <= 205; count++) {
    jest.setSystemTime(Date.now() - 60_000);
    database.addHistory(row(String(count)));
  }
  await settle();
  const rows = (await start({}, storage)).rows('history');
  expect([
    storage.items.size,
    rows[0].expression,
    rows[199].expression,
  ]).toEqual([200, '205', '6']);
});

test('1,000 traverses of 200 readings fit, a save writes only itself, and one more is refused', async () => {
  const { database, storage } = await start();
  const sheet = {
    form: 'traverse',
    values: [],
    choices: {},
    columns: [
      {
        field: 'readings',
        cells: Array(200).fill({ keys: '0.125', per: 32, si: true }),
        newRows: [],
      },
    ],
    texts: {},
    measuredAt: null,
    defaultsFor: null,
  };
  const job = {
    kind: 'inputs',
    panel: 'fan',
    form: 'traverse',
    sheets: [sheet],
    before: [sheet],
    details: {},
  };
  for (let count = 1; count < 1000; count++) {
    database.save(job, named(`AHU-${count}`));
  }
  await settle();
  const later = createDatabase(storage, () => {});
  await later.load();
  const [reads, writes] = ['getMany', 'setMany'].map(name =>
    jest.spyOn(storage, name),
  );
  await later.save(job, named('Last')).landed;
  expect([
    reads.mock.calls.flat(2).length,
    writes.mock.calls.flat().flatMap(Object.keys).length,
  ]).toEqual([1, 1]);
  expect(later.save(job, named('One more'))).toBeNull();
  expect(storage.items.size).toBe(1000);
  expect(
    Math.max(...[...storage.items.values()].map(text => text.length)),
  ).toBeLessThan(1e6);
}, 60_000);
