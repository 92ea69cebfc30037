import assert from 'node:assert/strict';
import { readFileSync } from 'node:fs';
import Papa from 'papaparse';
import { browserSuite, eventually } from './suite.mjs';
import { READINGS } from './tour.mjs';

const check = browserSuite();

/** 1602 FPM in a 24 × 16 in duct is 4272 CFM, so the speed ratio is 4600 ÷ 4272. */
async function firstFan({ tap, pad, inView }) {
  await tap('open-fan', 'tab-traverse');
  await pad('24 next 16 next 4600');
  for (const [index, reading] of READINGS.entries()) {
    await pad(`next ${reading}`);
    await inView(`field-readings-${index}`);
  }
  await tap('solve', 'carry');
  await pad('900 next 1.2');
  await tap('fold-motor');
  await pad('5 next 7.6 next 5.2');
  await tap('fold-drive');
  await pad('4.6 next 8.6 next 22');
  await tap('choice-section-B', 'solve');
}

const catchShares = page =>
  page.evaluate(() => {
    navigator.share = async ({ text }) => (window.shared = text);
  });

check(
  'from the calculator to a shared report in at most 160 taps, with what to do in view at 320 × 568',
  async (user, context) => {
    const { page, tap, taps, shows, inView } = user;
    await catchShares(page);
    await firstFan(user);
    const whatToDo = {
      'field-rpm2': '969.1 RPM',
      'field-sheave2': '4.953 IN',
      'field-motorLoad': '85.4%',
    };
    await shows(whatToDo);
    for (const id of [...Object.keys(whatToDo), 'note-motorCarries']) {
      await inView(id);
    }
    await tap('tab-report', 'share-report');
    const shared = () => page.evaluate(() => window.shared ?? '');
    await eventually(async () => (await shared()).includes('4272'), true);
    assert.doesNotMatch(await shared(), /969/);
    context.diagnostic(`${taps.length} taps`);
    assert.ok(taps.length <= 160);
  },
  { viewport: { width: 320, height: 568 } },
);

check(
  'two fans, with a restart half way through a traverse, share nothing',
  async user => {
    const { page, tap, pad, find, read, shows, reload, stored } = user;
    await firstFan(user);
    await tap('panel-save');
    await find('save-name').fill('=2+2, "Añejo"');
    await tap('save-confirm', 'tab-report', 'new-fan');

    // 0.25 in. w.c. is 2002.5 FPM, in 1 sq ft.
    await pad(`12 next 12 next 1800 ${'next .25 '.repeat(12)} next`);
    await eventually(
      async () => (await stored())['memory/fan'].includes('"row":12'),
      true,
    );
    await reload();
    await tap('open-fan');
    assert.match(await read('place'), /Hole 3/);
    await pad('.25 next '.repeat(13));
    await tap('solve');
    await shows({ 'field-cfm': '2002.5 CFM' });
    await tap('carry');
    await pad('1000');
    await tap('solve');
    await shows({ 'field-rpm2': '898.9 RPM' });
    const ofTheFirst = /Añejo|4272|4600|900|7\.6|5\.2|8\.6|B6\d/;
    assert.doesNotMatch(await page.locator('#root').innerText(), ofTheFirst);
    await tap('tab-report');
    assert.doesNotMatch(await read('report'), ofTheFirst);

    await tap('panel-save');
    await find('save-name').fill('EF-1');
    await tap('save-confirm', 'back', 'open-saved');
    const download = page.waitForEvent('download');
    await tap('share-fans', 'share-csv');
    const { data } = Papa.parse(
      readFileSync(await (await download).path(), 'utf8'),
      { header: true, skipEmptyLines: true },
    );
    const airflow = Object.keys(data[0]).find(head =>
      /Airflow.*Before|Before.*Airflow/.test(head),
    );
    assert.deepEqual(
      data.map(row => [row.Name, row[airflow]]),
      [
        ['\'=2+2, "Añejo"', '4272'],
        ['EF-1', '2003'],
      ],
    );
  },
);

check(
  'Fan laws follows a traverse that is changed after it was taken',
  async user => {
    const { tap, fill, shows, counts, inView } = user;
    await firstFan(user);
    await tap('tab-traverse', 'field-designCfm');
    await user.pad('5000');
    await tap('tab-fanLaws');
    await shows({ 'field-rpm2': '1053.4 RPM', 'field-motorLoad': '109.7%' });

    await tap('air-units-si', 'air-units-si');
    await shows({ 'field-sp1': '298.61 PA', 'field-motorLoad': '109.7%' });
    await fill({ rpm1: '0' });
    await counts('chart', 0);
    await tap('tab-report', 'measure-again');
    await user.sees('Fan speed (Now): Must be above zero');
    await inView('field-rpm1');
  },
);

check(
  'a cleared traverse of 60 readings comes back',
  async ({ page, tap, shows }) => {
    await tap('open-fan', 'tab-traverse', 'field-readings-0');
    await page.keyboard.type('.25+'.repeat(60));
    await tap('solve', 'clear-readings', 'undo');
    await shows({ 'field-velocity': '2002.5 FPM' });
  },
);

check(
  'a whole system by touch, across a restart, in at most 45 taps a pass',
  async (user, context) => {
    const { tap, taps, pad, shows, sees, read, reload, stored, inView } = user;
    async function pass(readings, verdict) {
      const start = taps.length;
      await pad(readings.join(' next '));
      await tap('solve');
      await inView(`note-${verdict}`);
      context.diagnostic(`${taps.length - start} taps for ten readings`);
      assert.ok(taps.length - start <= 44);
    }
    await firstFan(user);
    await tap('tab-outlets');
    await pad(`460 ${'next '.repeat(10)}`);
    await tap('field-readings-0');
    await pass(
      [520, 500, 470, 450, 430, 410, 390, 380, 372, 350],
      'outOfProportion',
    );
    await shows({ 'field-total': '4272 CFM' });

    await tap('balance');
    await shows({
      'balance-step': 'Throttle outlet 9 to',
      'balance-target': '350 CFM',
    });
    await tap('pad-done');
    await pad('360');
    await tap('pad-done');
    await shows({
      'balance-step': 'Throttle outlet 8 to',
      'balance-target': '360 CFM',
    });
    await eventually(
      async () => (await stored())['memory/fan'].includes('"360"'),
      true,
    );
    await reload();
    await tap('open-fan');
    await shows({
      'balance-step': 'Throttle outlet 8 to',
      'balance-target': '360 CFM',
    });
    await tap(...Array(8).fill('pad-done'), 'read-again', 'change-not-made');
    await pass(
      [410, 412, 405, 408, 411, 409, 407, 410, 406, 412],
      'inProportion',
    );

    // 4090 CFM of 4600 takes 900 RPM to 1012.2.
    await tap('carry', 'solve');
    await shows({ 'field-rpm2': '1012.2 RPM' });
    await tap('measure-again', 'set-planned');
    await pass([461, 463, 455, 459, 462, 460, 458, 461, 457, 463], 'balanced');
    await tap('tab-fanLaws');
    await user.fill({ rpm1: '1012', amps1: '7.2' });
    await tap('solve', 'tab-report');
    await sees('All 10 outlets are within 10%');
    assert.match(
      await read('report'),
      /Airflow CFM460040904599.*Total460042724599100%/,
    );
  },
);
