import assert from 'node:assert/strict';
import { readFileSync } from 'node:fs';
import { userOf } from './browser.mjs';
import { browserSuite, checks, eventually } from './suite.mjs';

const check = browserSuite();

const holds = ({ stored }, prefix, text) =>
  eventually(
    async () =>
      Object.entries(await stored()).some(
        ([key, value]) => key.startsWith(prefix) && value.includes(text),
      ),
    true,
  );

/** Until the function that it gives is called, the method throws. */
async function breaking(page, type, method) {
  await page.evaluate(
    ([name, key]) => {
      const { prototype } = window[name];
      const working = prototype[key];
      window.mend = () => (prototype[key] = working);
      prototype[key] = () => {
        throw new DOMException('Full', 'QuotaExceededError');
      };
    },
    [type, method],
  );
  return () => page.evaluate(() => Boolean(window.mend()));
}

check('all four stores survive a reload', async user => {
  const { keys, tap, find, reload, shows, sees } = user;
  await keys('10 ft div 7 = store');
  await tap('save-result');
  await find('save-name').fill('<b>Ducto</b> 空调');
  await tap(
    'save-confirm',
    'open-settings',
    'setting-fractionDenominator-64',
    'setting-language-es',
  );
  await sees('Ajustes');
  await holds(user, 'settings', '"es"');
  await reload();
  await shows({ status: 'DEG · 1/64 · MEM' });
  await keys('clear recall');
  await shows({ display: '1 FT 5-9/64 IN' });
  await keys('clear');
  await tap('open-history', 'history-row');
  await keys('* 7 =');
  await shows({ display: '10 FT' });
  await tap('open-saved');
  await sees('<b>Ducto</b> 空调');
});

check(
  'History: a short drag or one from the edge does nothing, a swipe deletes, Undo takes back two, and Clear All asks',
  async user => {
    const { keys, tap, swipe, counts, sees } = user;
    await keys('1 + 1 = 2 + 2 = 3 + 3 =');
    await tap('open-history');
    await swipe('history-row', -40);
    await counts('history-row', 3);
    await swipe('history-row', 200, { x: 8 });
    await counts('history-row', 3);
    await swipe('history-row', -150);
    await counts('history-row', 2);
    await tap('history-delete');
    await counts('history-row', 1);
    await tap('undo');
    await counts('history-row', 3);
    await swipe('history-row', -150);
    await counts('history-row', 2);
    await tap('undo');
    await counts('history-row', 3);
    assert.match(await user.read('history-row'), /3 \+ 3 =6/);
    await tap('history-delete', 'history-clear', 'cancel');
    await counts('history-row', 2);
    await tap('history-clear', 'confirm');
    await sees('No calculations yet.');
  },
);

check(
  'a mouse can long-press, drag and click',
  async ({ page, find, centre, counts, shows }) => {
    for (const key of '6*7=3+4=') {
      await find(`key-${key}`).click();
    }
    await find('display').click({ delay: 900 });
    await find('cancel').click();
    await find('open-history').click();
    for (const [distance, rows] of [
      [-30, 2],
      [-160, 1],
    ]) {
      const { x, y } = await centre('history-row');
      await page.mouse.move(x, y);
      await page.mouse.down();
      await page.mouse.move(x + distance, y, { steps: 6 });
      await page.mouse.up();
      await page.waitForTimeout(400);
      await counts('history-row', rows);
    }
    await find('history-row').click();
    await shows({ display: '42' });
  },
  { hasTouch: false, isMobile: false },
);

check(
  'a saved traverse is renamed, and opens with its readings',
  async user => {
    const { tap, fill, pad, find, reload, shows, sees } = user;
    await tap('open-fan', 'tab-traverse');
    await fill({ width: '24', height: '12', 'readings-0': '0.16' });
    await pad('next 0.36');
    await tap('panel-save');
    await find('save-name').fill('\u200b ');
    await tap('save-confirm');
    await sees('Type a name');
    await find('save-name').fill('x'.repeat(41));
    await tap('save-confirm');
    await sees('Up to 40 characters. This has 41');
    await find('save-name').fill('AHU');
    await tap('save-confirm', 'back', 'open-saved', 'saved-edit');
    await find('save-name').fill('AHU-2');
    await find('save-note').fill('Roof');
    await tap('save-confirm');
    await holds(user, 'saved', 'Roof');
    await reload();
    await tap('open-saved');
    await sees('AHU-2');
    await tap('saved-row');
    await shows({ 'field-readings-1': '0.36', 'field-cfm': '4005 CFM' });
  },
);

check(
  'what release 1.0 stored opens whole, twice running',
  async ({ tap, stored, reload, counts }) => {
    const released = JSON.parse(
      readFileSync('tests/fixtures/storage-v1.json', 'utf8'),
    );
    await stored(
      Object.fromEntries(
        Object.entries(released).map(([key, value]) => [
          key,
          JSON.stringify(value),
        ]),
      ),
    );
    for (let start = 0; start < 2; start++) {
      await reload();
      await tap('open-history');
      await counts('history-row', released.history.data.length);
      await tap('back', 'open-saved');
      await counts('saved-row', released.saved.data.length);
    }
  },
);

check('a damaged row costs that row alone, and a copy is kept', async user => {
  const { keys, tap, stored, reload, counts, sees } = user;
  await keys('1 + 1 = 2 + 2 =');
  await holds(user, 'history/', '2 + 2');
  const [key, text] = Object.entries(await stored()).find(([name]) =>
    name.startsWith('history/'),
  );
  await stored({ [key]: text.slice(0, 30) });
  await reload();
  await tap('open-history');
  await sees('A copy was kept');
  await counts('history-row', 1);
  assert.equal((await stored())[`${key}.unreadable`], text.slice(0, 30));
});

check(
  'a save that fails is marked until it lands, with no further tap',
  async user => {
    const { page, keys, tap, find, sees } = user;
    await keys('6 * 7 =');
    await holds(user, 'history/', '6 × 7');
    const mend = await breaking(page, 'IDBObjectStore', 'put');
    await tap('save-result');
    await find('save-name').fill('Riser');
    await tap('save-confirm');
    await sees('Could not save');
    await tap('open-saved');
    const isMarked = async () =>
      (await user.read('saved-row')).includes('Not saved');
    await eventually(isMarked, true);
    await mend();
    await eventually(isMarked, false);
    await holds(user, 'saved/', 'Riser');
  },
);

check('it goes on saving after the browser closes its database', async user => {
  const { page, context, keys } = user;
  await keys('1 + 1 =');
  await holds(user, 'history/', '1 + 1');
  const session = await context.newCDPSession(page);
  await session.send('Storage.clearDataForOrigin', {
    origin: new URL(page.url()).origin,
    storageTypes: 'indexeddb',
  });
  await keys('6 * 7 =');
  await page.waitForFunction(
    async () => (await indexedDB.databases()).length > 0,
  );
  await page.waitForTimeout(500);
  await holds(user, 'history/', '6 × 7');
});

check('a pending sum and a half-typed form come back', async user => {
  const { keys, tap, pad, reload, shows } = user;
  await keys('5 ft + 3 in 1 /');
  await tap('open-offset');
  await pad('12 next 3');
  await holds(user, 'memory/offset', '"3"');
  await reload();
  await keys('2 =');
  await shows({ display: '5 FT 3-1/2 IN' });
  await tap('open-offset');
  await shows({ 'field-offset': '12 IN', 'field-angle': '3°' });
});

check("a second tab's work takes nothing from the first's", async user => {
  const page = await user.context.newPage();
  await page.goto(user.page.url());
  const other = userOf(page);
  await other.tap('open-fan');
  await user.page.bringToFront();
  await user.tap('open-fan', 'tab-traverse');
  await user.pad('24 next 12 next next .16 next .36');
  await holds(user, 'memory/fan', '.36');
  await page.bringToFront();
  await other.pad('5');
  await checks(other).sees('now in History');
  await other.tap('back', 'open-history', 'history-row');
  await checks(other).shows({
    'field-readings-1': '0.36',
    'field-width': '24 IN',
  });
});

check(
  'opening a saved fan keeps the unfinished one in History',
  async ({ tap, pad, find, shows }) => {
    await tap('open-fan');
    await pad('1000');
    await tap('panel-save');
    await find('save-name').fill('EF-1');
    await tap('save-confirm', 'new-fan', 'tab-traverse');
    await pad('24 next 12 next next .16 next .36');
    await tap('back', 'open-saved', 'saved-row');
    await shows({ 'field-cfm1': '1000 CFM' });
    await tap('back', 'open-history', 'history-row');
    await shows({ 'field-readings-1': '0.36' });
  },
);

check(
  'what release 1.1 stored opens whole, and its fan is not changed by opening it',
  async ({ tap, stored, reload, shows, read, counts }) => {
    const released = JSON.parse(
      readFileSync('tests/fixtures/storage-v2.json', 'utf8'),
    );
    await stored(
      Object.fromEntries(
        Object.entries(released).map(([key, value]) => [
          key,
          JSON.stringify(value),
        ]),
      ),
    );
    await reload();
    await shows({ display: '3 FT' });
    await tap('open-offset');
    await shows({ 'field-travel': '28-9/32 IN' });
    await tap('back', 'open-saved', 'saved-row', 'tab-report');
    assert.match(await read('report'), /Airflow CFM460042724594/);
    await counts('status', 0);
  },
);

check('a named job asks before it is replaced, or saved over', async user => {
  const { tap, pad, fill, find, counts, shows, sees } = user;
  const saveAs = async name => {
    await tap('panel-save');
    await find('save-name').fill(name);
    await tap('save-confirm');
  };
  await tap('open-offset');
  await pad('12 next 30');
  await tap('solve');
  await saveAs('Brace A');
  await fill({ offset: '14' });
  await tap('solve');
  await shows({ status: 'edited' });
  await fill({ offset: '10', angle: '45' });
  await tap('solve', 'update-saved');
  await shows({ 'field-travel': '14-1/8 IN' });
  await saveAs('brace a');
  await tap('keep-both', 'back', 'open-saved');
  await counts('saved-row', 2);
  await sees('28');
  await sees('brace a (2)');
});

check('Saved moves to a new phone by Back up and Restore', async user => {
  await user.keys('6 * 7 =');
  await user.tap('save-result');
  await user.sees('Back up');
  await user.find('save-name').fill('Añejo');
  await user.tap('save-confirm', 'open-settings');
  const download = user.page.waitForEvent('download');
  await user.tap('back-up');
  const backup = await (await download).path();

  const other = await user.another();
  await other.tap('open-settings');
  for (const [file, outcome] of [
    ['package.json', /not a .* backup/i],
    [backup, /added: 1/],
    [backup, /added: 0. Already here: 1/],
  ]) {
    const chooser = other.page.waitForEvent('filechooser');
    await other.tap('restore');
    await (await chooser).setFiles(file);
    assert.match(await other.read('restore-outcome'), outcome);
    await other.tap('cancel');
  }
  await other.tap('back', 'open-saved');
  assert.match(await other.read('saved-row'), /Añejo42/);
  await other.context.close();
});
