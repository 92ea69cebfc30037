import fixture from '../../../tests/fixtures/storage-v1.json';
import { mainLine } from '../calculator/readout';
import { NEW_CALCULATOR } from '../calculator/reducer';
import { shownValue } from '../calculator/shownValue';
import { FORMS } from '../panels/catalogue';
import { present } from '../panels/present';
import { parseKeys, pressAll } from '../panels/script';
import { solve } from '../panels/solve';
import { DEFAULT_SETTINGS } from '../settings';
import { createDatabase } from './database';
import { createMemoryStorage } from './memoryStorage';
import { pack, unpack } from './storedQuantity';

jest.useFakeTimers();
afterEach(() => jest.clearAllTimers());

const settle = () => jest.advanceTimersByTimeAsync(5000);
const answer = keys =>
  shownValue(pressAll(parseKeys(keys), DEFAULT_SETTINGS).draft);
const result = pack(answer('1 ='));
const content = { kind: 'result', result, displayText: '1' };
const row = expression => ({
  expression,
  displayText: '1',
  result,
  solve: null,
});
const texts = Object.fromEntries(
  Object.entries(fixture).map(([key, value]) => [key, JSON.stringify(value)]),
);

async function start(
  stored = {},
  storage = createMemoryStorage(new Map(Object.entries(stored))),
) {
  const troubles = [];
  const database = createDatabase(storage, trouble => troubles.push(trouble));
  await database.load();
  const names = () => database.saved.getState().map(item => item.name);
  return { database, storage, troubles, names };
}

const recalled = (stored, keys) =>
  mainLine(
    pressAll(parseKeys(`recall ${keys}`), DEFAULT_SETTINGS, {
      ...NEW_CALCULATOR,
      memory: unpack(stored),
    }).draft,
    DEFAULT_SETTINGS,
  );

test('format 1 opens whole, and its values still work', async () => {
  const { database, troubles, names, storage } = await start(texts);
  expect(troubles).toEqual([]);
  expect(Object.fromEntries(storage.items)).toEqual(texts);
  expect(database.history.getState()).toEqual(fixture.history.data);
  expect(names()).toEqual(['AHU-2 supply', 'Ducto 空调 "A"', 'Plenum A']);
  expect(database.settings.getState()).toMatchObject({
    fractionDenominator: 32,
    keyClick: false,
    language: 'es',
  });
  expect(recalled(database.memory.getState(), '* 7 - 10 ft = conv mm')).toBe(
    '0 MM',
  );
  const { functionKey, values } = database.saved.getState()[1];
  const form = FORMS[functionKey];
  expect(
    present(form, solve(form, values), DEFAULT_SETTINGS).textOf(
      'percentOfDesign',
    ),
  ).toBe('82%');
});

test.each([
  ['1 div 3 =', '* 3 - 1 =', '0'],
  ['2 sqrt =', 'sq - 2 =', '0'],
  ['3 / 32 * 2 sqrt =', 'div 2 sqrt =', '1/8 IN'],
  ['30 dms 15 =', '+ 1 =', '31°15\'0"'],
  ['1 ee 300 neg * pi =', 'div pi * 1 ee 300 =', '1'],
])('%s is as accurate after a restart', async (before, then, wanted) => {
  const first = await start();
  first.database.setMemory(pack(answer(before)));
  await settle();
  const { database } = await start({}, first.storage);
  expect(recalled(database.memory.getState(), then)).toBe(wanted);
});

const withData = (key, data) => JSON.stringify({ ...fixture[key], data });
const [one, two, three] = fixture.saved.data;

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
  ['a later version', JSON.stringify({ version: 2, data: [one] }), [one]],
  ['no JSON at all', 'not json', []],
  ['an empty text', '', []],
])(
  '%s costs only what is damaged, and a copy is kept',
  async (_, text, readable) => {
    const { database, storage, troubles } = await start({ saved: text });
    expect(database.saved.getState()).toEqual(readable);
    expect(troubles).toEqual(['unreadable']);
    database.addSaved(content, { name: 'New', note: '' });
    await settle();
    expect(storage.items.get('saved.unreadable')).toBe(text);
    expect((await start({}, storage)).names()).toEqual([
      'New',
      ...readable.map(item => item.name),
    ]);
  },
);

test('text cut at any point gives whole rows, and never part of one', async () => {
  for (let length = 0; length < texts.saved.length; length += 7) {
    const rows = (
      await start({ saved: texts.saved.slice(0, length) })
    ).database.saved.getState();
    expect(rows).toEqual(fixture.saved.data.slice(0, rows.length));
  }
});

test('an unknown setting costs that setting alone', async () => {
  const text = withData('settings', {
    decimals: 2,
    angleMode: 'grad',
    colour: 'red',
  });
  const { database, storage } = await start({ settings: text });
  expect(database.settings.getState()).toEqual({
    ...DEFAULT_SETTINGS,
    decimals: 2,
  });
  expect(storage.items.get('settings.unreadable')).toBe(text);
});

test('a second damaged text does not replace the first copy', async () => {
  const { storage } = await start({
    memory: 'second',
    'memory.unreadable': 'first',
  });
  expect(storage.items.get('memory.unreadable')).toBe('first');
  expect(storage.items.get('memory.unreadable.2')).toBe('second');
});

test('a failed write keeps the state, says so, and is retried on the next change', async () => {
  const { database, storage, troubles, names } = await start();
  storage.rejects.writes = true;
  database.addSaved(content, { name: 'Kept', note: '' });
  await settle();
  expect([troubles, names()]).toEqual([['couldNotSave'], ['Kept']]);
  storage.rejects.writes = false;
  database.setSettings({ decimals: 2 });
  await settle();
  expect((await start({}, storage)).names()).toEqual(['Kept']);
});

test('a rejected read is retried, and what was done meanwhile is merged in', async () => {
  const storage = createMemoryStorage(new Map(Object.entries(texts)));
  storage.rejects.reads = true;
  const { database } = await start({}, storage);
  database.addHistory(row('unseen'));
  database.deleteHistory(database.history.getState());
  database.addHistory(row('meanwhile'));
  database.setSettings({ decimals: 2 });
  await settle();
  expect(Object.fromEntries(storage.items)).toEqual(texts);
  storage.rejects.reads = false;
  await settle();
  const later = (await start({}, storage)).database;
  expect(later.history.getState().slice(1)).toEqual(fixture.history.data);
  expect(later.settings.getState()).toMatchObject({
    decimals: 2,
    language: 'es',
  });
});

test('two browser tabs keep what each other saved', async () => {
  const first = await start();
  const second = await start({}, first.storage);
  first.database.addSaved(content, { name: 'First', note: '' });
  await settle();
  second.database.addSaved(content, { name: 'Second', note: '' });
  await settle();
  expect((await start({}, first.storage)).names()).toEqual(['Second', 'First']);
});

test('quick changes share a write, and leaving the foreground flushes them', async () => {
  const { database, storage } = await start();
  const writes = jest.spyOn(storage, 'setItem');
  for (let count = 1; count <= 205; count++) {
    database.addHistory(row(String(count)));
    await jest.advanceTimersByTimeAsync(1);
  }
  await database.flush();
  expect(writes).toHaveBeenCalledTimes(2);
  const rows = (await start({}, storage)).database.history.getState();
  expect([rows.length, rows[0].expression, rows[199].expression]).toEqual([
    200,
    '205',
    '6',
  ]);
});

test('the 1,001st saved item is refused', async () => {
  const full = Array.from({ length: 1000 }, (_, id) => ({
    ...three,
    id: String(id),
  }));
  const { database, names } = await start({ saved: withData('saved', full) });
  expect(database.addSaved(content, { name: 'One more', note: '' })).toBe(
    false,
  );
  expect(names()).toHaveLength(1000);
});
