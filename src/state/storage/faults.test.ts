/** Two tabs in random use, over storage that rejects, stalls, reorders and is killed part way through a write. */
import fc from 'fast-check';
import released from '../../../tests/fixtures/storage-v1.json';
import { mockStorage, textsOf } from '../../../tests/mockStorage';
import { quantity } from '../math/quantity';
import { ONE } from '../math/real';
import { createDatabase } from './database';
import { pack } from './storedQuantity';

jest.useFakeTimers();

const result = pack(quantity(ONE));
const drainPromises = async () => {
  for (let turn = 0; turn < 25; turn++) {
    await null;
  }
};

/** Every call waits until the test answers it, in any order. */
function openTab(disk, number) {
  const calls = [];
  const waiting = name => given =>
    new Promise((resolve, reject) =>
      calls.push({ name, given, resolve, reject }),
    );
  const storage = Object.fromEntries(
    ['getAllKeys', 'getMany', 'setMany', 'removeMany'].map(name => [
      name,
      waiting(name),
    ]),
  );
  const database = createDatabase(storage, () => {});
  database.load();
  database.saved.sync('open');
  return {
    calls,
    database,
    disk: mockStorage(disk),
    number,
    promised: new Map(),
  };
}

const step = fc.tuple(
  fc.constantFrom(
    ...[
      'calculate',
      'save',
      'save',
      'delete',
      'setting',
      'type',
      'type',
      'wait',
      'leave',
      'kill',
      'killInWrite',
    ],
    ...Array(14).fill('answer'),
    ...['reject', 'reject', 'landAndReject'],
  ),
  fc.nat(1),
  fc.nat(5000),
);

async function run(fromFormat1, steps) {
  jest.clearAllTimers();
  const disk = new Map(fromFormat1 ? Object.entries(textsOf(released)) : []);
  const tabs = [openTab(disk, 0), openTab(disk, 1)];
  const reportedSaved = new Set(
    fromFormat1 ? released.saved.data.map(({ name }) => name) : [],
  );
  const deleted = new Set();
  const stored = key => JSON.parse(disk.get(key) ?? '{}').data;
  const under = prefix =>
    [...disk.keys()].filter(key => key.startsWith(prefix)).map(stored);
  const savedNames = () =>
    [...(stored('saved') ?? []), ...under('saved/')].map(({ name }) => name);

  async function finish(tab, pick, { lands, rejects }) {
    const [call] = tab.calls.splice(pick % (tab.calls.length || 1), 1);
    const value = lands && call && (await tab.disk[call.name](call.given));
    call?.[rejects ? 'reject' : 'resolve'](value);
  }
  const kill = tab => (tabs[tab.number] = openTab(disk, tab.number));

  // Each change leaves a promise that must hold in the end, unless its tab is killed first.
  const actions = {
    calculate(tab, name) {
      tab.database.addHistory({
        kind: 'calculation',
        expression: name,
        radians: false,
        text: '1',
        result,
      });
      tab.promised.set(name, () =>
        under('history/').some(({ expression }) => expression === name),
      );
    },
    save(tab, name) {
      tab.database
        .save({ kind: 'result', result, text: '1' }, { name, note: '' })
        .landed.then(() => reportedSaved.add(name));
      tab.promised.set(
        name,
        () => deleted.has(name) || savedNames().includes(name),
      );
    },
    delete(tab, _, pick) {
      const items = [...tab.database.saved.store.getState().values];
      const [id, item] = items[pick % items.length] ?? [];
      if (item) {
        tab.database.deleteSaved(id);
        deleted.add(item.name);
      }
    },
    setting(tab, _, pick) {
      if (tab.number === 0) {
        tab.database.setSettings({ decimals: pick % 7 });
        tab.promised.set(
          'decimals',
          () => stored('settings').decimals === pick % 7,
        );
      }
    },
    type(tab, name) {
      tab.database.keepWork(`form${tab.number}`, () => ({
        kind: 'tabs',
        tabs: { name },
      }));
      tab.promised.set(
        'work',
        () => stored(`memory/form${tab.number}`).tabs.name === name,
      );
    },
    wait: (_, __, pick) => jest.advanceTimersByTime(pick),
    leave(tab) {
      tab.database.flush();
    },
    kill,
    killInWrite(tab, _, pick) {
      const entries = Object.entries(
        tab.calls.find(({ name }) => name === 'setMany')?.given ?? {},
      );
      entries
        .slice(0, pick % (entries.length + 1))
        .forEach(([key, text]) => disk.set(key, text));
      kill(tab);
    },
    answer: (tab, _, pick) => finish(tab, pick, { lands: true }),
    reject: (tab, _, pick) => finish(tab, pick, { rejects: true }),
    landAndReject: (tab, _, pick) =>
      finish(tab, pick, { lands: true, rejects: true }),
  };

  for (const [index, [action, number, pick]] of steps.entries()) {
    await drainPromises();
    await actions[action](tabs[number], `n${index}`, pick);
    const names = savedNames();
    expect(
      [...reportedSaved].filter(
        name => !names.includes(name) && !deleted.has(name),
      ),
    ).toEqual([]);
  }

  // Storage recovers. Nobody touches the app.
  for (let round = 0; round < 3; round++) {
    await drainPromises();
    jest.advanceTimersByTime(5000);
    await drainPromises();
    for (const tab of tabs) {
      while (tab.calls.length > 0) {
        await finish(tab, 0, { lands: true });
        await drainPromises();
      }
    }
  }
  expect(
    tabs.flatMap(({ promised }) =>
      [...promised].filter(([, holds]) => !holds()).map(([name]) => name),
    ),
  ).toEqual([]);
  expect(new Set(savedNames()).size).toBe(savedNames().length);
  expect(stored('settings')?.language).toBe(
    fromFormat1 ? 'es' : stored('settings') && 'system',
  );
}

test('nothing reported as saved is lost, and every other change lands once storage recovers', async () => {
  await fc.assert(
    fc.asyncProperty(
      fc.boolean(),
      fc.array(step, { maxLength: 150, size: 'max' }),
      run,
    ),
    { numRuns: 400 },
  );
}, 120_000);
