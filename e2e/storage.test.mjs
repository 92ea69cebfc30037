import assert from 'node:assert/strict';
import { browserSuite, eventually } from './suite.mjs';

const check = browserSuite();

const holds = ({ stored }, key, text) =>
  eventually(async () => (await stored(key))?.includes(text), true);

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
  await keys('recall');
  await shows({ display: '1 FT 5-9/64 IN' });
  await keys('clear');
  await tap('open-history', 'history-row');
  await keys('* 7 =');
  await shows({ display: '10 FT' });
  await tap('open-saved');
  await sees('<b>Ducto</b> 空调');
});

check(
  'History: a short drag does nothing, a swipe deletes, and Clear All asks',
  async user => {
    const { keys, tap, swipe, counts, sees } = user;
    await keys('1 + 1 = 2 + 2 = 3 + 3 =');
    await tap('open-history');
    await swipe('history-row', -40);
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
    for (const id of [
      'key-4',
      'key-2',
      'key-=',
      'key-clear',
      'key-7',
      'key-=',
    ]) {
      await find(id).click();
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
    await fill({ area: '2', 'readings-0': '0.16' });
    await pad('next 0.36');
    await tap('panel-save', 'save-confirm');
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

check('damaged text starts the app with what can be read', async user => {
  const { keys, tap, stored, reload, counts, sees } = user;
  await keys('1 + 1 = 2 + 2 =');
  await holds(user, 'history', '2 + 2');
  const cut = (await stored('history')).slice(0, -30);
  await stored('history', cut);
  await reload();
  await sees('A copy was kept');
  await tap('open-history');
  await counts('history-row', 1);
  assert.equal(await stored('history.unreadable'), cut);
});

check('a failed write says so, and the next change retries it', async user => {
  const { page, keys, tap, sees } = user;
  await page.evaluate(() => {
    window.put = IDBObjectStore.prototype.put;
    IDBObjectStore.prototype.put = () => {
      throw new DOMException('Full', 'QuotaExceededError');
    };
  });
  await keys('6 * 7 =');
  await sees('Could not save');
  await page.evaluate(() => {
    IDBObjectStore.prototype.put = window.put;
  });
  await tap('open-settings', 'setting-decimals-2');
  await holds(user, 'history', '6 × 7');
});
