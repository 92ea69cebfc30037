/** The twelve acceptance checks, by touch. */
import { browserSuite } from './suite.mjs';

const check = browserSuite();

check('1. History starts empty', async ({ tap, sees }) => {
  await tap('open-history');
  await sees('No calculations yet.');
});

for (const [name, pressed, display] of [
  [
    '2. feet, inches and fractions add',
    '5 ft 3 in 1 / 2 + 2 ft 9 in 3 / 4 =',
    '8 FT 1-1/4 IN',
  ],
  ['3. feet convert to metres', '10 ft conv m', '3.048 M'],
  ['6. order of operations', '( 3 + 4 ) * 2 sq =', '28'],
  ['7. Backspace', '123 back', '12'],
]) {
  check(name, async ({ keys, shows }) => {
    await keys(pressed);
    await shows({ display });
  });
}

check('4. the fan laws', async ({ tap, fill, shows }) => {
  await tap('open-fan');
  await fill({
    cfm1: '2000',
    rpm1: '1000',
    sp1: '0.5',
    bhp1: '1',
    rpm2: '1200',
  });
  await tap('solve');
  await shows({
    'field-cfm2': '2400 CFM',
    'field-sp2': '0.72 IN WC',
    'field-bhp2': '1.728 BHP',
  });
});

check(
  '5. velocity pressure, sent on to the calculator',
  async ({ tap, fill, shows }) => {
    await tap('open-fan', 'tab-velocity');
    await fill({ vp: '0.25' });
    await tap('solve');
    await shows({ 'field-velocity': '2002.5 FPM' });
    await tap(
      'field-velocity',
      'result-send',
      'key-*',
      'key-2',
      'key-ft',
      'key-ft',
      'key-=',
    );
    await shows({ display: '4005 CFM' });
  },
);

check('8. an error gives way to the next digit', async ({ keys, shows }) => {
  await keys('2 asin');
  await shows({ display: 'Error' });
  await keys('5');
  await shows({ display: '5' });
});

check(
  '9. segment radius, with a value recalled',
  async ({ keys, tap, fill, shows }) => {
    await keys('12 * 2 =');
    await tap('open-sheet-metal', 'tab-segment');
    await fill({ chord: 'recall', rise: '4' });
    await tap('solve');
    await shows({ 'field-radius': '20 IN' });
  },
);

check('10. a stair', async ({ tap, fill, shows }) => {
  await tap('open-rafter-stair', 'tab-stair');
  await fill({ rise: '108 in', maxRiser: '7.75 in', tread: '10 in' });
  await tap('solve');
  await shows({
    'field-risers': '14',
    'field-riser': '7-23/32 IN',
    'field-treads': '13',
    'field-run': '130 IN',
  });
});

check(
  '11. long-press, name, and delete',
  async ({ keys, hold, find, tap, sees }) => {
    await keys('2 ft * 18 in =');
    await hold('display');
    await find('save-name').fill('Plenum A');
    await tap('save-confirm', 'open-saved');
    await sees('Plenum A');
    await tap('saved-delete', 'confirm');
    await sees('Save a result with long-press.');
  },
);

check(
  "12. a panel's Help, which disturbs nothing",
  async ({ tap, pad, sees, shows }) => {
    await tap('open-offset');
    await pad('12');
    await tap('panel-help');
    await sees('travel = offset ÷ sin θ');
    await tap('close');
    await shows({ 'field-offset': '12 IN' });
  },
);
