import assert from 'node:assert/strict';
import { browserSuite } from './suite.mjs';

const check = browserSuite();

for (const [form, keys, row] of [
  ['elbow', '12 next 10 next 45 next 10', 'edges-0'],
  [
    'transition',
    '24 next 12 next 16 next 10 next 18 next 10 next 10',
    'blanks-0',
  ],
  ['reducer', '14 next 10 next 12 next 10', 'lines-0'],
  ['squareToRound', '24 next 18 next 14 next 12 next 10 next 10', 'lines-0'],
  ['goredElbow', '12 next 18 next 60 next 10', 'stations-0'],
  ['tee', '10 next 14 next 45', 'branch-0'],
]) {
  check(
    `${form}, from the calculator to its table, takes at most 25 taps`,
    async ({ tap, pad, taps, inView }, context) => {
      await tap('all-panels', `pick-fittings-${form}`);
      await pad(keys);
      await tap('solve');
      await inView('sketch');
      await inView(`row-${row}`);
      context.diagnostic(`${taps.length} taps`);
      assert.ok(taps.length <= 25);
    },
  );
}

check(
  'a tap on a row lights its line, with the pattern still in view, and the table is shared as text',
  async ({ page, tap, pad, find, inView }) => {
    await page.evaluate(() => {
      navigator.share = async ({ text }) => (window.shared = text);
    });
    await tap('open-fittings', 'tab-squareToRound');
    await pad('18 next 18 next 14 next 12');
    await tap('solve', 'row-lines-15');
    await inView('sketch');
    const lit = await find('sketch')
      .locator('text[fill="#0B57B8"]')
      .allTextContents();
    assert.deepEqual(lit.sort(), ['13', 'A']);
    await tap('share-lines');
    assert.match(
      await page.evaluate(() => window.shared),
      /A–11\. True length 13-1\/2 IN, Point x [^]*No seam or metal allowance/,
    );
  },
);
