/** Random use of the database over storage that rejects, stalls, reorders and restarts. */
import fc from 'fast-check';
import { ONE } from '../math/real';
import { quantity } from '../math/quantity';
import { createDatabase } from './database';
import { pack } from './storedQuantity';

jest.useFakeTimers();

const result = pack(quantity(ONE));
const KEYS = ['history', 'saved', 'settings', 'memory'];

/** Every call waits until the test answers it, in any order. */
function stalledStorage(disk) {
  const calls = [];
  const wait = (kind, key, land) =>
    new Promise((resolve, reject) =>
      calls.push({ kind, key, land, resolve, reject }),
    );
  return {
    calls,
    getItem: key => wait('read', key, () => disk.get(key) ?? null),
    setItem: (key, text) => wait('write', key, () => disk.set(key, text)),
  };
}

/** What a text on disk holds, as the facts that the user put there. */
function factsOn(disk) {
  const [history, saved, settings, memory] = KEYS.map(
    key => JSON.parse(disk.get(key) ?? '{}').data,
  );
  return {
    history: (history ?? []).map(row => row.expression),
    saved: (saved ?? []).map(item => item.name),
    decimals: settings?.decimals ?? 4,
    angleMode: settings?.angleMode ?? 'deg',
    memory: memory?.exact ?? null,
  };
}

const step = fc.tuple(
  fc.constantFrom(
    ...[
      'calculate',
      'save',
      'save',
      'delete',
      'decimals',
      'angleMode',
      'store',
      'wait',
      'leave',
      'restart',
    ],
    ...[
      'answer',
      'answer',
      'answer',
      'answer',
      'answer',
      'answer',
      'reject',
      'reject',
      'landAndReject',
    ],
  ),
  fc.nat(1000),
);

async function run(steps) {
  const disk = new Map();
  let storage;
  let database;
  let wanted;
  const deleted = new Set();

  function restart() {
    jest.clearAllTimers();
    storage = stalledStorage(disk);
    database = createDatabase(storage, () => {});
    database.load();
    // Only what had not reached the disk may go with a killed app.
    wanted = factsOn(disk);
  }

  function finish(pick, { lands, rejects }) {
    const [call] = storage.calls.splice(pick % (storage.calls.length || 1), 1);
    const before = factsOn(disk);
    const value = lands && call?.land();
    const after = factsOn(disk);
    const kept = [...after.history, ...after.saved, ...deleted];
    expect(
      [...before.history, ...before.saved].filter(fact => !kept.includes(fact)),
    ).toEqual([]);
    call?.[rejects ? 'reject' : 'resolve'](value);
  }

  const actions = {
    calculate(name) {
      database.addHistory({
        expression: name,
        displayText: '1',
        result,
        solve: null,
      });
      wanted.history.unshift(name);
    },
    save(name) {
      database.addSaved(
        { kind: 'result', result, displayText: '1' },
        { name, note: '' },
      );
      wanted.saved.unshift(name);
    },
    delete(_, pick) {
      const items = database.saved.getState();
      const item = items[pick % items.length];
      if (item) {
        database.deleteSaved(item.id);
        deleted.add(item.name);
        wanted.saved = wanted.saved.filter(name => name !== item.name);
      }
    },
    decimals: (_, pick) =>
      database.setSettings({ decimals: (wanted.decimals = pick % 7) }),
    angleMode: (_, pick) =>
      database.setSettings({
        angleMode: (wanted.angleMode = pick % 2 ? 'rad' : 'deg'),
      }),
    store: (_, pick) =>
      database.setMemory({ ...result, exact: (wanted.memory = `${pick}/1`) }),
    wait: (_, pick) => jest.advanceTimersByTime(pick),
    leave: () => database.flush(),
    restart,
    answer: (_, pick) => finish(pick, { lands: true }),
    reject: (_, pick) => finish(pick, { rejects: true }),
    landAndReject: (_, pick) => finish(pick, { lands: true, rejects: true }),
  };
  const drainPromises = async () => {
    for (let turn = 0; turn < 20; turn++) {
      await null;
    }
  };

  restart();
  for (const [index, [action, pick]] of steps.entries()) {
    await drainPromises();
    actions[action](`n${index}`, pick);
    const writing = storage.calls
      .filter(call => call.kind === 'write')
      .map(call => call.key);
    expect(new Set(writing).size).toBe(writing.length);
  }

  // Storage recovers, and the app comes back to the foreground.
  database.load();
  await drainPromises();
  while (storage.calls.length > 0) {
    finish(0, { lands: true });
    await drainPromises();
  }
  expect(factsOn(disk)).toEqual(wanted);
  expect(database.saved.getState().map(item => item.name)).toEqual(
    wanted.saved,
  );
}

test('nothing that was written is lost, and a failed read never leads to an overwrite', async () => {
  await fc.assert(
    fc.asyncProperty(fc.array(step, { maxLength: 80, size: 'max' }), run),
    { numRuns: 1000 },
  );
}, 60_000);
