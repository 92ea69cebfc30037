import assert from 'node:assert/strict';
import { auditor } from './audit.mjs';
import { browserSuite } from './suite.mjs';
import { tour } from './tour.mjs';

const check = browserSuite();
const SMALL = { width: 320, height: 568 };

for (const [name, options] of Object.entries({
  'light at 360 × 640': {},
  'dark and Spanish at 320 × 568': {
    colorScheme: 'dark',
    locale: 'es-MX',
    viewport: SMALL,
  },
})) {
  check(
    `every screen passes axe, with room for gloves and nothing clipped: ${name}`,
    async user => {
      const { stop, verdict } = await auditor(user.page, { withAxe: true });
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
