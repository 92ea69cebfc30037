/** The app on a job site: fast thumbs, no signal, and a computer's keyboard. */
import assert from 'node:assert/strict';
import { readdirSync, readFileSync, statSync } from 'node:fs';
import { test } from 'node:test';
import { gzipSync } from 'node:zlib';
import { browserSuite, eventually } from './suite.mjs';

const check = browserSuite();

check(
  'fast, overlapping and sliding taps all count, once each',
  async ({ centre, touch, shows }) => {
    const [one, two, three] = [
      { ...(await centre('key-1')), id: 1 },
      { ...(await centre('key-2')), id: 2 },
      { ...(await centre('key-3')), id: 3 },
    ];
    const tapOf = point => [
      ['touchStart', [point]],
      ['touchEnd', []],
    ];
    await touch([
      ...tapOf(one),
      ...tapOf(one),
      ...tapOf(one),
      ['touchStart', [one]],
      ['touchStart', [one, two]],
      ['touchEnd', [one]],
      ['touchEnd', []],
      ['touchStart', [three]],
      ['touchMove', [{ ...three, x: three.x + 22 }]],
      ['touchEnd', []],
      ['touchStart', [two], 900],
      ['touchEnd', [], 600],
    ]);
    await shows({ display: '1111232' });
  },
);

check(
  'the display holds still as units come and go',
  async ({ keys, find, shows }) => {
    await keys('5');
    const box = await find('display').boundingBox();
    await keys('ft');
    await shows({ display: '5 FT' });
    assert.deepEqual(await find('display').boundingBox(), box);
  },
);

check(
  'the keyboard works, and Enter is = even after a click',
  async ({ page, find, shows }) => {
    await page.keyboard.type("5'3 1/2 + 1 3/16");
    await page.keyboard.press('Enter');
    await shows({ display: '5 FT 4-11/16 IN' });
    await eventually(
      () => page.getByRole('status').textContent(),
      '5 feet 4 and 11/16 inches',
    );
    await find('key-7').click();
    await page.keyboard.type('x6');
    await page.keyboard.press('Enter');
    await shows({ display: '42' });
    await page.keyboard.type('12');
    await page.keyboard.press('Backspace');
    await page.keyboard.type(' 3/16=');
    await shows({ display: '1-3/16 IN' });
  },
  { hasTouch: false, isMobile: false },
);

check(
  'a unit that is spelt out on the keyboard is that unit',
  async ({ page, tap, shows }) => {
    for (const [typed, display] of [
      ['5ft 3in + 2 Inches=', '5 FT 5 IN'],
      ['2 feet + 1 3/16in=', '2 FT 1-3/16 IN'],
      ['300mm + 20MM=', '320 MM'],
      ['2 meters + 30cm=', '2.3 M'],
      ['10in=vmm', '254 MM'],
      ['3m m=', '3 SQ M'],
      ['7i n=', '-7 IN'],
    ]) {
      await page.keyboard.type(typed);
      await shows({ display });
    }
    await tap('open-offset', 'field-offset');
    await page.keyboard.type('300mm+30=');
    await shows({ 'field-travel': '600 MM' });
  },
);

check(
  'Back and Esc ask before they drop what was typed in a dialog',
  async ({ page, tap, pad, find, counts, shows }) => {
    await tap('open-fan', 'tab-outlets');
    await pad('250');
    await tap('field-tags-0');
    const text = page.getByRole('textbox').first();
    await text.fill('Lobby');
    await page.keyboard.press('Escape');
    await shows({ 'save-typed': 'Save what you typed?', cancel: 'Discard' });
    await tap('cancel');
    await shows({ 'field-tags-0': '1' });

    await tap('panel-save');
    await text.fill('AHU-2');
    await page.goBack();
    await find('save-typed').waitFor();
    await tap('save-confirm');
    await page.getByRole('heading', { name: 'AHU-2' }).waitFor();
    await counts('save-name', 0);
    await tap('tab-unit');
    await page.goBack();
    await shows({ display: '0' });
  },
);

check(
  'Help explains a key without pressing it, and Back leaves each screen',
  async ({ page, keys, tap, find, shows }) => {
    await keys('12 + 3 help sin');
    await find('help-trig').waitFor();
    await page.goBack();
    await keys('help help');
    await tap('topic-ogee', 'close', 'open-fan', 'panel-help');
    await page.goBack();
    await find('tab-fanLaws').waitFor();
    await page.goBack();
    await keys('=');
    await shows({ display: '15' });
  },
);

check(
  'a key clicks unless Settings says not to',
  async ({ page, keys, tap }) => {
    await page.evaluate(() => {
      const { start } = OscillatorNode.prototype;
      window.clicks = 0;
      OscillatorNode.prototype.start = function () {
        window.clicks++;
        start.call(this);
      };
    });
    await keys('12');
    await eventually(() => page.evaluate(() => window.clicks), 2);
    await tap('open-settings', 'setting-keyClick-false', 'back', 'key-3');
    await page.waitForTimeout(300);
    assert.equal(await page.evaluate(() => window.clicks), 2);
  },
);

check(
  'it can be installed, starts offline, and asks no other host',
  async user => {
    const { page, context, keys, tap, reload, shows, sees } = user;
    const hosts = new Set();
    context.on('request', request => hosts.add(new URL(request.url()).host));
    await page.evaluate(() => navigator.serviceWorker.ready);
    await reload();
    const session = await context.newCDPSession(page);
    const { installabilityErrors } = await session.send(
      'Page.getInstallabilityErrors',
    );
    assert.deepEqual(
      installabilityErrors.filter(({ errorId }) => errorId !== 'in-incognito'),
      [],
    );
    await context.setOffline(true);
    await reload();
    await keys('10 ft conv m');
    await shows({ display: '3.048 M' });
    await tap('open-fan', 'panel-help');
    await sees('Worked example');
    const download = page.waitForEvent('download');
    await tap('try-it', 'tab-report', 'share-pdf');
    assert.equal((await download).suggestedFilename(), 'Fan report.pdf');
    const fonts = await page.evaluate(() =>
      [...document.fonts].map(font => font.status),
    );
    assert.deepEqual(fonts, ['loaded', 'loaded', 'loaded']);
    assert.deepEqual([...hosts], [new URL(page.url()).host]);
  },
  { serviceWorkers: 'allow' },
);

check(
  'a screen that fails to load offers a way back',
  async ({ page, reload, keys, tap, shows, sees }) => {
    await page.route('**/later-*.js', route => route.abort());
    await reload();
    await keys('42');
    await tap('open-fan');
    await sees('This screen ran into a problem');
    await tap('recover');
    await shows({ display: '42' });
  },
);

test('the whole build weighs at most 700 kB gzipped', context => {
  const bytes = readdirSync('dist', { recursive: true })
    .map(name => `dist/${name}`)
    .filter(path => statSync(path).isFile())
    .reduce((sum, path) => sum + gzipSync(readFileSync(path)).length, 0);
  context.diagnostic(`${Math.round(bytes / 1000)} kB`);
  assert.ok(bytes <= 700_000, `${bytes} bytes`);
});

check(
  'Tab after a value moves to the next field',
  async ({ page, tap, shows }) => {
    await tap('open-offset', 'field-offset');
    await page.keyboard.type('12');
    await page.keyboard.press('Tab');
    await page.keyboard.type('30');
    await page.keyboard.press('Enter');
    await shows({ 'field-travel': '24 IN' });
  },
);

check(
  "Back closes a dialog and no more, and Help then a panel's button explains the panel",
  async ({ page, tap, pad, keys, find, counts, shows }) => {
    await keys('42 =');
    await tap('save-result');
    await find('save-name').waitFor();
    await page.goBack();
    await counts('save-name', 0);
    await shows({ display: '42' });
    await tap('open-offset');
    await pad('12');
    await tap('panel-save');
    await page.goBack();
    await counts('save-name', 0);
    await tap('back', 'key-help', 'open-fan');
    await find('help-fanLaws').waitFor();
  },
);

check(
  'the tape of 40 terms is mended and shortened by taps',
  async ({ keys, pad, tap, shows, inView }) => {
    // 1 + 2 + … + 40 is 820.
    for (let inches = 1; inches <= 40; inches++) {
      await keys(`${inches} in +`);
    }
    await shows({ display: '820 IN' });
    await keys('=');
    await tap('open-tape');
    await inView('tape-line-0');
    await tap('tape-line-1');
    await pad('20 in');
    await shows({ 'tape-total': '838 IN' });
    await tap('pad-done', 'tape-line-39', 'tape-remove');
    await shows({ 'tape-total': '798 IN' });
    await tap('undo', 'back');
    await shows({ display: '838 IN' });
  },
);

check(
  'an Undo stays on its own screen, and brings back what was replaced',
  async ({ keys, tap, shows, counts }) => {
    await keys('10 ft + 1 ft = 5 ft + 3 ft + 2 ft');
    await tap('open-history', 'history-row');
    await shows({ display: '11 FT' });
    await tap('undo', 'key-help', 'key-sqrt', 'try-it', 'undo');
    await keys('+');
    await shows({ display: '10 FT' });
    await keys('clear');
    await counts('undo', 1);
    await tap('open-settings');
    await counts('undo', 0);
    await tap('back');
    await counts('undo', 0);
  },
);

check("Help's list keeps its place", async ({ keys, tap, inView }) => {
  await keys('help help');
  await tap('topic-squareUp', 'all-topics');
  await inView('topic-squareUp');
});

check(
  'a wide glove between two keys enters exactly one of them',
  async ({ find, touch, read }) => {
    const { x, y, width, height } = await find('key-1').boundingBox();
    const nudges = [-3, -2, -1, 0, 1, 2, 3];
    for (const nudge of nudges) {
      const corner = {
        x: x + width + nudge,
        y: y + nudge,
        radiusX: 30,
        radiusY: 22,
      };
      const edge = { ...corner, y: y + height / 2 };
      for (const point of [corner, edge]) {
        await touch([
          ['touchStart', [point], 30],
          ['touchEnd', [], 60],
        ]);
      }
    }
    assert.equal((await read('display')).length, 2 * nudges.length);
  },
);
