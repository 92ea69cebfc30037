import assert from 'node:assert/strict';
import { auditor } from './audit.mjs';
import { browserSuite, eventually } from './suite.mjs';
import { tour } from './tour.mjs';

const check = browserSuite();
const SMALL = { width: 320, height: 568 };
const BETWEEN_BARS = {
  viewport: { width: 320, height: 569 },
  insets: { top: 24, bottom: 48 },
};

for (const [name, options] of Object.entries({
  'light at 360 × 640': {},
  'dark and Spanish at 320 × 568': {
    colorScheme: 'dark',
    locale: 'es-MX',
    viewport: SMALL,
  },
  'between system bars at 320 × 569': BETWEEN_BARS,
})) {
  check(
    `every screen passes axe, with room for gloves and nothing clipped: ${name}`,
    async user => {
      const { stop, verdict } = await auditor(user.page, {
        withAxe: !options.insets,
        ...options,
      });
      await tour(user, stop);
      verdict();
    },
    options,
  );
}

check(
  'the longest values fit the display',
  async ({ page, read }) => {
    const { stop, verdict } = await auditor(page, { withAxe: false });
    const digits = '8'.repeat(15);
    for (const typed of [
      `${digits}f${digits}i1/${digits}`,
      '=n',
      '8888888888.888888lll=',
      `${digits}+`.repeat(12),
      '2:3i=',
    ]) {
      await page.keyboard.type(typed);
      await stop(await read('display'));
    }
    verdict();
  },
  { viewport: SMALL },
);

check(
  'a wide screen gets one centred column',
  async ({ find }) => {
    const [left, right] = [
      await find('key-help').boundingBox(),
      await find('key-back').boundingBox(),
    ];
    assert.ok(right.x + right.width - left.x <= 480);
    assert.ok(Math.abs(left.x + right.x + right.width - 1280) <= 2);
  },
  { viewport: { width: 1280, height: 800 }, isMobile: false },
);

for (const options of [
  BETWEEN_BARS,
  { viewport: { width: 360, height: 520 } },
]) {
  check(
    `nothing covers an answer or an error's cause at ${options.viewport.width} × ${options.viewport.height}`,
    async ({ keys, find, inView }) => {
      assert.ok(
        (await find('open-history').boundingBox()).y >=
          (options.insets?.top ?? 0),
      );
      for (const pressed of ['5 ft + 3 in 1 / 3 =', 'store', '5 ft + 2 =']) {
        await keys(pressed);
        const [line, key] = [
          await find('detail').boundingBox(),
          await find('key-help').boundingBox(),
        ];
        assert.ok(line.y + line.height <= key.y);
        await inView('display');
        await inView('detail');
      }
    },
    options,
  );
}

check(
  'an overload is announced, and so is an answer that repeats',
  async ({ page, keys, tap, fill }) => {
    await page.evaluate(() => {
      window.said = [];
      new MutationObserver(changes =>
        changes.forEach(({ target, addedNodes }) => {
          if (target.closest?.('[role=status], [role=alert], [aria-live]')) {
            addedNodes.forEach(node => window.said.push(node.textContent));
          }
        }),
      ).observe(document.body, { childList: true, subtree: true });
    });
    const times = pattern =>
      page.evaluate(
        source =>
          window.said.filter(text => new RegExp(source).test(text)).length,
        pattern.source,
      );
    await keys('2 + 2 =');
    await eventually(() => times(/^4/), 1);
    await keys('1 + 3 =');
    await eventually(() => times(/^4/), 2);
    await tap('open-fan');
    await fill({ rpm1: '1000', bhp1: '1', rpm2: '1200' });
    await tap('fold-motor', 'pad-1', 'solve');
    await eventually(() => times(/Would overload\. 172\.8/), 1);
  },
);
