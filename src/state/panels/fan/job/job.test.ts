import { balanceWholeSystem, startApp } from '../../../../../tests/user';

jest.useFakeTimers();
afterEach(() => jest.clearAllTimers());

// 0.25 in. w.c. is 2002.5 FPM, and 4005 CFM in 2 sq ft.
const measured = async (more = {}) =>
  (await startApp())
    .open('traverse')
    .type({
      method: 'list',
      width: '24',
      height: '12',
      designCfm: '4500',
      readings: ['.25', '.25'],
      ...more,
    })
    .solve();

const planned = async () =>
  (await measured())
    .take('traverse')
    .type({
      rpm1: '900',
      sp1: '1.2 neg',
      motorHp: '5',
      ratedAmps: '7.6',
      amps1: '5.2',
      sheave1: '4.6',
    })
    .solve();

test('the measured airflow goes to Now and the design to New, and Next passes over what those give', async () => {
  const user = (await measured()).take('traverse');
  expect(user.typed()).toEqual({
    cfm1: '4005 CFM',
    cfm2: '4500 CFM',
    designCfm: '4500 CFM',
  });
  expect(user.tap('sheave1').pad('4.6 next 8.6 next').focus()).toEqual({
    id: 'centers',
  });
});

test('taking an airflow never replaces a typed New value', async () => {
  const user = (await measured())
    .open('fanLaws')
    .type({ cfm2: '4200' })
    .take('traverse');
  expect(user.typed()).toMatchObject({ cfm1: '4005 CFM', cfm2: '4200 CFM' });
});

test('the Now airflow follows its source, and is blank while that has an error', async () => {
  const user = await planned();
  const now = script =>
    user.open('traverse').type(script).solve().open('fanLaws');
  expect(now({ width: '12' }).results().rpm2).toBe('2022.5 RPM');
  expect(now({ readings: ['160'] }).typed().cfm1).toBeUndefined();
  expect(user.app.formInError(user.job(), user.app.currentSettings()).id).toBe(
    'traverse',
  );
});

test('the outlets are not checked against a traverse that was left half done', async () => {
  const user = (await startApp())
    .open('traverse')
    .type({ width: '24', height: '12', readings: ['.25', '.25'] })
    .open('outlets')
    .type({ designs: ['500'], readings: ['500'] })
    .solve();
  expect(user.notes()).not.toContain('traverseDiffers');
  user.open('traverse').solve().open('outlets').solve();
  expect(user.notes()).toContain('traverseDiffers');
});

test("the traverse's air is the job's, so that a cold start is seen", async () => {
  const user = (await measured({ temp: '400', designCfm: '5200' })).take(
    'traverse',
  );
  expect(user.type({ bhp1: '4', motorHp: '5' }).solve().notes()).toContain(
    'coldStart',
  );
});

test('a typed density, which Fan laws has no field for, asks for the temperature', async () => {
  const user = (await measured({ density: '.046' })).take('traverse');
  const trouble = () =>
    user.app.troubleWith(
      user.job(),
      user.app.SOURCES[0],
      user.app.currentSettings(),
    );
  expect(trouble()).toBe('densityNotCarried');
  user.type({ temp1: '400' });
  expect(trouble()).toBeUndefined();
});

test('a stock sheave is tried without losing the design airflow', async () => {
  expect(
    (await planned()).type({ sheave2: '5' }).solve().results(),
  ).toMatchObject({ cfm2: '4353.3 CFM', percentOfDesign: '96.7%' });
});

test('Measure again blanks every measurement, keeps the rest and the first Before, and proposes no change', async () => {
  const user = (await planned())
    .open('unit')
    .type({ inlet: '.2', fanOutlet: '.6', ratedStatic: '1' })
    .solve()
    .measureAgain();
  expect(
    ['fanLaws', 'traverse', 'unit'].map(id => user.open(id).typed()),
  ).toEqual([
    {
      designCfm: '4500 CFM',
      motorHp: '5 HP',
      ratedAmps: '7.6 A',
      sheave1: '5.169 IN',
    },
    { method: 'list', width: '24 IN', height: '12 IN', designCfm: '4500 CFM' },
    { ratedStatic: '1 IN WC' },
  ]);
  const { before } = user.job();
  user
    .open('traverse')
    .type({ readings: ['.3025', '.3025'] })
    .solve()
    .take('traverse')
    .type({ amps1: '7.3' })
    .solve();
  expect([
    user.question,
    user.results().motorLoad,
    user.notes(),
    user.view().answers.lead.id,
  ]).toEqual([undefined, '96.1%', ['motorCarries'], 'percentOfDesign']);
  expect(user.measureAgain().job().before).toBe(before);
});

test("typing over most of the readings asks, and another fan has nothing of the last one's", async () => {
  const user = balanceWholeSystem(await startApp());
  user
    .open('traverse')
    .type({ width: '12', height: '12', readings: Array(25).fill('.16') })
    .solve();
  expect(user.question.asks).toBe('stillUse');
  user.solve(user.app.solveAsAnother);
  expect([
    user.job().before,
    user.open('outlets').typed(),
    user.open('fanLaws').typed(),
  ]).toEqual([null, {}, { cfm1: '1602 CFM' }]);
  expect(user.reopen(user.history()[1]).report().ofDesign).toBe('97.9%');
});

test('Balance takes the key again, outlives a restart, and Read again keeps the first pass', async () => {
  let user = (await startApp())
    .open('outlets')
    .type({ designs: ['100', '200', '300'], readings: ['80', '240', '270'] })
    .solve();
  expect(user.results()).toMatchObject({
    key: '1',
    order: ['3', '2'],
    targets: ['240 CFM', '160 CFM'],
  });
  user.app.startBalancing();
  user.app.advanceBalance();
  user = await user.pad('85').restart();
  expect([user.focus(), user.app.tabOf(user.app.BALANCE)]).toEqual([
    { id: 'keyAgain' },
    '1',
  ]);
  user.app.stopBalancing();
  expect(user.results()).toMatchObject({
    key: '1',
    targets: ['255 CFM', '170 CFM'],
  });
  user.app.startReadingAgain();
  user.pad('99 next 201 next 290 solve');
  expect([
    user.question,
    user.notes(),
    user.report().outlets.rows[1].figures,
  ]).toEqual([undefined, ['balanced'], ['', '200', '240', '201', '100.5%']]);
});

const outletsRead = async (more = {}) =>
  (await startApp())
    .open('outlets')
    .type({
      designs: ['100', '200', '300'],
      ...more,
      readings: ['60', '220', '290'],
    })
    .solve();

test("another fan's velocities wait for their own Ak, and are never taken for airflows", async () => {
  const user = await outletsRead({ factors: ['.5', '.5', '.5'] });
  user
    .type({ designs: ['300', '300', '300'], readings: ['500', '520', '510'] })
    .solve()
    .solve(user.app.solveAsAnotherFan);
  expect(user.messages()[0].advice).toMatch(
    'Outlet 1, Ak: Type its area factor',
  );
  expect(user.pad('.4 next .4 next .4 solve').results().total).toBe('612 CFM');
});

test('an Ak beside a reading says that the unit has changed', async () => {
  expect((await outletsRead()).tap('factors', 0).pad('.5').notice()).toBe(
    'rowRelabelled',
  );
});

test('the first pass is kept once Balance starts, and a later pass opens the key as far as the next lowest', async () => {
  const user = await outletsRead();
  const steps = () =>
    require('../outlets/walk')
      .stepsOf(user.view().answers.solution)
      .map(({ does }) => does);
  user.app.startBalancing();
  user.app.stopBalancing();
  expect(steps()).toEqual(['set', 'set', 'finish']);
  user.type({ readings: ['95', '150', '270'] }).solve();
  expect([
    user.report().outlets.rows[0].figures[2],
    steps()[0],
    user.view().answers.textOf('keyTarget'),
  ]).toEqual(['60', 'openKey', '180 CFM']);
  user.app.startBalancing();
  user.app.advanceBalance();
  expect([user.notice(), user.app.tabOf(user.app.BALANCE)]).toEqual([
    'readKeyFirst',
    '0',
  ]);
  user.pad('1800').app.stopBalancing();
  expect(user.notes()).toContain('oddKey');
});

test('readings that may be another fan’s give nothing to the other tabs until Solve has asked', async () => {
  const user = (await planned()).open('traverse');
  expect(
    user
      .type({ readings: ['.36'] })
      .pad('next')
      .open('fanLaws')
      .typed().cfm1,
  ).toBe('4405.5 CFM');
  user
    .open('traverse')
    .solve()
    .type({ width: '20', readings: ['.09', '.09', '.09'] });
  expect([
    user.open('fanLaws').typed().cfm1,
    user.app.formInDoubt(user.job(), user.app.currentSettings()).id,
  ]).toEqual([undefined, 'traverse']);
});

test('another fan leaves the last one whole, with what was added since its table was solved', async () => {
  const user = await outletsRead();
  user.app.nameRow(user.view().form, 'tags', 0, 'S-1');
  await user.open('traverse').type({ tolerance: '5' }).save('AHU-1');
  user
    .open('outlets')
    .type({ designs: ['90', '90', '90'], readings: ['80', '80', '80'] })
    .app.nameRow(user.view().form, 'tags', 1, 'R-2');
  expect(user.app.itemOf({ form: user.view().form })).toBeNull();
  const { ended } = user.app.solveForm(
    'fan',
    user.view().form,
    user.app.solveAsAnotherFan,
  );
  expect([user.app.isEdited(ended), user.view().editor.sheet.texts]).toEqual([
    false,
    { tags: ['', 'R-2'] },
  ]);
});

test("a return's first pass has no sign, and Balance starts over when a design changes", async () => {
  const user = (await outletsRead()).type({ readings: ['60 neg'] }).solve();
  user.app.startBalancing();
  user.app.advanceBalance();
  expect([
    user.report().outlets.rows[0].figures[2],
    user.app.tabOf(user.app.BALANCE),
  ]).toEqual(['60', '1']);
  user
    .type({ designs: ['110'] })
    .solve()
    .app.startBalancing();
  expect(user.app.tabOf(user.app.BALANCE)).toBe('0');
});

test("a Now static that the unit's replaces comes back with Undo, and a duct's static is read again", async () => {
  const user = (await measured({ ductStatic: '2' }))
    .open('fanLaws')
    .type({ sp1: '1.1' });
  user
    .open('unit')
    .type({ fanInlet: '.9', fanOutlet: '.6' })
    .solve()
    .take('unit');
  expect([user.typed().sp1, user.undo().typed().sp1]).toEqual([
    '1.5 IN WC',
    '1.1 IN WC',
  ]);
  expect(
    user.measureAgain().open('traverse').typed().ductStatic,
  ).toBeUndefined();
});

test.each([
  ['added at the end', () => {}, ['60', '220', '290', '']],
  ['inserted', move => move(1, 'insert'), ['', '', '', '']],
  ['removed', move => move(0, 'remove'), ['', '', '']],
])(
  'no first pass goes to a neighbour when an outlet is %s',
  async (_, change, firsts) => {
    const user = await outletsRead();
    const { OUTLETS } = require('../outlets/form');
    change((row, how) => user.app.moveRow(user.view().form, OUTLETS, row, how));
    const designs = user.app.cellsOf(user.view().editor.sheet, 'designs');
    user
      .tap('designs', designs.includes(null) ? 1 : designs.length)
      .pad('150')
      .type({ readings: firsts.map(() => '160') })
      .solve(user.app.solveAsSameFan);
    expect(
      user
        .report()
        .outlets.rows.slice(0, -1)
        .map(({ figures }) => figures[2]),
    ).toEqual(firsts);
  },
);

test.each([
  ['260', false],
  ['26', true],
  ['2800', true],
])(
  'a key that read 250 beside 900, and now reads %s, is doubted: %s',
  async (keyAgain, isDoubted) => {
    const user = (await startApp())
      .open('outlets')
      .type({ designs: ['1000', '1000'], readings: ['250', '900'] })
      .solve();
    user.app.startBalancing();
    user.pad(keyAgain).app.stopBalancing();
    expect(user.notes().includes('oddKey')).toBe(isDoubted);
  },
);

test('outlets with no damper worth moving are in proportion, whatever the tolerance', async () => {
  const user = (await startApp())
    .open('outlets')
    .type({ tolerance: '3', designs: ['100', '100'], readings: ['100', '104'] })
    .solve();
  expect(user.notes()).toEqual(['inProportion']);
});
