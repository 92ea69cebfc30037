import assert from 'node:assert/strict';
import { browserSuite, eventually } from './suite.mjs';

const check = browserSuite();

const inView = ({ find }, id) =>
  eventually(async () => {
    const [box, tabs] = [
      await find(id).boundingBox(),
      await find('tab-fanLaws').boundingBox(),
    ];
    const floor = (await find('pad').count())
      ? (await find('pad').boundingBox()).y
      : 640;
    return box.y >= tabs.y + tabs.height && box.y + box.height <= floor;
  }, true);

// Roots of 0.3, 0.4 and 0.5 average 0.4: 1602 FPM, and 3204 CFM in 2 sq ft, or 82% of 3900.
const READINGS = [...Array(8).fill(['0.09', '0.16', '0.25']).flat(), '0.16'];

check(
  'a whole fan job, from 25 pitot readings to a motor check',
  async user => {
    const { tap, pad, fill, shows, sees, counts } = user;
    await tap('open-fan', 'tab-traverse');
    await fill({ width: '2 ft', height: '12', designCfm: '3900' });
    for (const [index, reading] of [
      '0.9',
      '7',
      ...READINGS.slice(1),
    ].entries()) {
      await pad(`next ${reading}`);
      await inView(user, `field-readings-${index}`);
    }
    await tap('field-readings-1', 'pad-clear');
    await fill({ 'readings-0': '0.09' });
    await tap('solve');
    await shows({
      'field-velocity': '1602 FPM',
      'field-cfm': '3204 CFM',
      'field-percentOfDesign': '82.2%',
    });
    await inView(user, 'note-offDesign');
    await inView(user, 'carry');

    await tap('carry');
    await pad('900 next 1.2');
    await tap('fold-motor');
    for (const [id, keys] of Object.entries({
      motorHp: '3',
      ratedAmps: '4.8',
      amps1: '3',
    })) {
      await inView(user, `field-${id}`);
      await pad(`${keys} next`);
    }
    await tap('fold-drive');
    await inView(user, 'field-sheave1');
    await pad('4 in 1 / 2');
    await tap('solve');
    // r = 3900 ÷ 3204, and the load is 3 ÷ 4.8 × r³.
    await shows({
      'field-rpm2': '1095.5 RPM',
      'field-bhp1': '1.875 BHP',
      'field-sheave2': '5.478 IN',
      'field-motorLoad': '112.7%',
      'field-maxRpm': '1052.6 RPM',
    });
    await sees('Estimated from amps');
    for (const id of ['field-rpm2', 'note-motorOverloaded', 'recap-sheave2']) {
      await inView(user, id);
    }
    assert.match(
      await user.find('chart').getAttribute('aria-label'),
      /Now: 3204 cubic feet/,
    );

    await tap('air-units');
    await shows({
      'field-sp1': '298.61 PA',
      'field-sheave1': '114.3 MM',
      'field-motorLoad': '112.7%',
    });
    await tap('air-units');
    await shows({ 'field-sp1': '1.2 IN WC', 'field-sheave1': '4-1/2 IN' });

    await fill({ rpm1: '0' });
    await counts('chart', 0);
    await counts('field-motorLoad', 0);
    await tap('solve');
    await sees('Fan speed (Now): Must be above zero');
    await inView(user, 'field-rpm1');
    await tap('tab-velocity');
    await shows({ 'field-width': '2 FT' });
  },
);

check(
  'a long traverse turns pages, and a cleared form comes back',
  async ({ page, tap, find, shows, counts }) => {
    await tap('open-fan', 'tab-traverse', 'field-readings-0');
    await page.keyboard.type('.25+'.repeat(60));
    await counts('field-readings-60', 1);
    await tap('readings-page-0', 'field-readings-2', 'pad-1', 'solve');
    await shows({ 'field-velocity': '2035.9 FPM' });
    await tap('clear-form');
    await counts('field-readings-1', 0);
    await tap('undo');
    await find('field-velocity').waitFor();
  },
);
