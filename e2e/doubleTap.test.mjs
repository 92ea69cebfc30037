import assert from 'node:assert/strict';
import { browserSuite, eventually } from './suite.mjs';
import { tour } from './tour.mjs';

const check = browserSuite();

/** What the screen in front starts by saying, apart from the time and a passing notice. */
const textOn = async page =>
  (
    await page.evaluate(() => {
      const notice = document.querySelector('[data-testid=notice]');
      return document
        .querySelector('#root')
        .innerText.replace(notice?.innerText ?? '', '');
    })
  )
    .replace(/\d+:\d\d\s?[AP]M/g, '')
    .replace(/\s+/g, ' ')
    .slice(0, 1500);

check(
  'a double tap on every control of the tour gets what one tap gets',
  async user => {
    const single = new Map();
    await tour(user, async stop => {
      await user.page.waitForTimeout(300);
      single.set(stop, await textOn(user.page));
    });
    const bouncing = await user.another({ bounces: true });
    await tour(bouncing, stop =>
      eventually(() => textOn(bouncing.page), single.get(stop)),
    );
    assert.deepEqual(bouncing.problems, []);
  },
);

check(
  'a double tap that leads to a keypad presses no key, and 77 is still typed fast',
  async ({ keys, pad, tap, shows }) => {
    await keys('10 ft * 12 ft = 77 + 1 =');
    await shows({ display: '78' });
    await tap('open-history', 'history-delete', 'history-row');
    await shows({ display: '120 SQ FT' });
    await tap('open-offset');
    await pad('12 next 30');
    await tap('solve', 'field-run', 'result-send');
    await shows({ display: '20-13/16 IN' });
  },
  { bounces: true },
);

check(
  'a double tap on sin is one sine',
  async ({ keys, centre, touch, shows, page }) => {
    await keys('30 fn');
    await page.waitForTimeout(400);
    const [point, start] = [await centre('key-sin'), Date.now()];
    await touch(
      [0, 150].flatMap(after => [
        ['touchStart', [point], 0, start + after],
        ['touchEnd', [], 0, start + after + 20],
      ]),
    );
    await shows({ display: '0.5' });
  },
);
