import assert from 'node:assert/strict';
import { auditor } from './audit.mjs';
import { browserSuite } from './suite.mjs';
import { tour } from './tour.mjs';

const check = browserSuite(['--blink-settings=defaultFontSize=24']);

check(
  'nothing is clipped with text at 150%, in Spanish at 320 × 568',
  async user => {
    const size = await user.page
      .getByText('Ventilador')
      .evaluate(node => getComputedStyle(node).fontSize);
    assert.equal(size, '21px');
    const { stop, verdict } = await auditor(user.page, { withAxe: false });
    await tour(user, stop);
    verdict();
  },
  { locale: 'es-MX', viewport: { width: 320, height: 568 } },
);
