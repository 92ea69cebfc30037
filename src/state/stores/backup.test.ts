import fc from 'fast-check';
import { readFileSync } from 'node:fs';
import { mockStorage, textsOf } from '../../../tests/mockStorage';
import { balanceWholeSystem, startApp } from '../../../tests/user';
import format1 from '../../../tests/fixtures/storage-v1.json';
import format2 from '../../../tests/fixtures/storage-v2.json';
import { FORMS } from '../panels';

jest.useFakeTimers();
jest.setTimeout(120_000);
afterEach(() => jest.clearAllTimers());

const FIXTURE = readFileSync(
  `${__dirname}/../../../tests/fixtures/backup-v1.json`,
  'utf8',
);

const restore = (user, text, size = text.length) =>
  user.app.restore({ size, text: async () => text });
const backUp = async user =>
  (await user.app.makeBackup(async () => {})).join('');
const asJson = value => JSON.parse(JSON.stringify(value));
const contentsOf = user =>
  asJson({
    items: user.saved(),
    reports: user
      .saved()
      .filter(user.app.isFan)
      .map(item => user.report(item)),
    settings: user.app.currentSettings(),
  });

const anyInstall = fc.record({
  older: fc.constantFrom({}, format1, format2),
  jobs: fc.array(
    fc.tuple(
      fc.constantFrom(...FORMS),
      fc.string({ unit: 'grapheme', minLength: 1 }),
    ),
    { maxLength: 6 },
  ),
  airUnits: fc.constantFrom('ip', 'si'),
});

async function install({ older, jobs, airUnits }) {
  const user = await startApp(
    mockStorage(new Map(Object.entries(textsOf(older)))),
  );
  await balanceWholeSystem(user.newJob()).save('AHU-9');
  for (const [{ id, example }, name] of jobs) {
    await user.open(id).newJob().type(example.inputs).solve().save(name);
  }
  return user.set({ airUnits });
}

test('a backup restored into a fresh install gives equal items and reports, and again changes nothing', async () => {
  await fc.assert(
    fc.asyncProperty(anyInstall, async given => {
      const old = await install(given);
      const [text, wanted] = [await backUp(old), contentsOf(old)];
      const fresh = await startApp();
      expect(await restore(fresh, text)).toMatchObject({
        added: wanted.items.length,
        already: 0,
      });
      const later = await fresh.restart();
      const disk = new Map(later.disk.items);
      expect(contentsOf(later)).toEqual(wanted);
      expect(await restore(later, text)).toEqual({
        added: 0,
        differing: 0,
        already: wanted.items.length,
        settings: 0,
      });
      expect(later.disk.items).toEqual(disk);
    }),
    { numRuns: 6 },
  );
});

test('a kill part way loses nothing, and the next restore finishes it', async () => {
  const old = await install({ older: format2, jobs: [], airUnits: 'si' });
  const [text, wanted] = [await backUp(old), contentsOf(old)];
  for (let allowed = 0; allowed <= wanted.items.length + 1; allowed++) {
    const user = await startApp();
    await user.open('box').pad('1 next 2').save('Mine');
    const { setMany, items } = user.disk;
    let left = allowed;
    user.disk.setMany = async entries =>
      Object.entries(entries).forEach(([key, value]) => {
        if (left-- <= 0) {
          throw new Error('Killed');
        }
        items.set(key, value);
      });
    restore(user, text);
    await jest.advanceTimersByTimeAsync(100);
    const later = await startApp({ ...user.disk, setMany });
    await restore(later, text);
    const { items: restored, settings } = contentsOf(later);
    expect([
      restored.filter(({ name }) => name !== 'Mine'),
      restored.length,
      settings,
    ]).toEqual([wanted.items, wanted.items.length + 1, wanted.settings]);
  }
});

test('where an item differs, both are kept, once', async () => {
  const user = await startApp();
  await restore(user, FIXTURE);
  const [{ id, name }] = user.saved();
  user.app.rename(id, { name, note: 'Changed since' });
  expect(await restore(user, FIXTURE)).toMatchObject({
    added: 1,
    differing: 1,
  });
  expect(await restore(user, FIXTURE)).toMatchObject({ added: 0 });
  expect(user.saved().map(item => item.name)).toEqual(
    expect.arrayContaining([name, `${name} (2)`]),
  );
});

test.each([
  ['as written', text => text],
  [
    'with a byte order mark and CRLF',
    text => `\uFEFF${text.replace(/\n/g, '\r\n')}`,
  ],
  ['pretty-printed', text => JSON.stringify(JSON.parse(text), null, '\t')],
])('a backup of version 1 restores, %s', async (_, changed) => {
  const user = await startApp();
  await restore(user, changed(FIXTURE));
  const { name, ofDesign, details } = user.report(
    user.saved().find(user.app.isFan),
  );
  expect([user.saved().length, name, ofDesign, details.project]).toEqual([
    2,
    'AHU-2 supply, second floor',
    '99.9%',
    'Lincoln School',
  ]);
});

const file = JSON.parse(FIXTURE);
const copies = count =>
  Array.from({ length: count }, (_, at) => ({
    ...file.items[0],
    id: `copy-${at}`,
  }));

test.each([
  ['foreign', '{"name":"trade-math"}'],
  ['foreign', '%PDF-1.3'],
  ['foreign', ''],
  ['damaged', FIXTURE.slice(0, -40)],
  ['damaged', FIXTURE.replace('"name":', '"nome":')],
  ['newer', JSON.stringify({ ...file, version: 2 })],
  [
    'newer',
    JSON.stringify({ ...file, items: [{ ...file.items[0], version: 99 }] }),
  ],
  ['tooMany', JSON.stringify({ ...file, items: copies(1000) })],
  ['tooLarge', FIXTURE, 100_000_001],
])(
  'a file that is %s is refused, and changes nothing (%#)',
  async (cause, text, size = text.length) => {
    const user = await startApp();
    await user.open('box').pad('1 next 2').save('Mine');
    await user.app.database.flush();
    const disk = new Map(user.disk.items);
    expect(await restore(user, text, size)).toBe(cause);
    await user.app.database.flush();
    expect(user.disk.items).toEqual(disk);
  },
);
