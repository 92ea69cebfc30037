/** A job's life, through the stores: one after another, half filled, with slips, settings and restarts. */
import fc from 'fast-check';
import { FIGURES } from '../../../tests/figures';
import { between, keysFor, solved } from '../../../tests/helpers';
import { balanceWholeSystem, startApp } from '../../../tests/user';
import { FORMS } from '../panels';
import { DEFAULT_SETTINGS, SETTING_OPTIONS } from '../settings';

jest.useFakeTimers();
jest.setTimeout(120_000);
afterEach(() => jest.clearAllTimers());

const problemOf = id => {
  const [figureOf, sets] = FIGURES[id];
  return fc
    .tuple(
      between(5, 200),
      between(5, 200),
      between(5, 85),
      fc.constantFrom(...sets),
    )
    .map(([first, second, angle, set]) => {
      const shape = figureOf(first, second, angle);
      return Object.fromEntries(set.map(name => [name, keysFor(shape[name])]));
    });
};

const JOBS = [
  ...FORMS.map(({ id, example }) => [id, example.inputs]),
  ['stair', { top: 'flush', rise: '2100 mm', maxRiser: '190', tread: '250' }],
  ['offset', { offset: '3 /', angle: '30', roll: '9' }],
  [
    'fanLaws',
    {
      drive: 'vfd',
      hz1: '50',
      hz2: '60',
      ratedAmps: '10',
      amps1: '8',
      rpm1: '900',
    },
  ],
  [
    'fanLaws',
    {
      cfm1: '2000',
      cfm2: '2400',
      bhp1: '4',
      motorHp: '5',
      serviceFactor: '1.15',
    },
  ],
  [
    'outlets',
    {
      designs: ['200', '400'],
      factors: ['', '0.46'],
      readings: ['160', '1000'],
    },
  ],
  [
    'transition',
    {
      upright: 'flatBottom',
      width1: '24',
      height1: '12',
      width2: '16',
      height2: '8',
      length: '18',
    },
  ],
];
const anyJob = fc.constantFrom(...JOBS);

test('after New, a job gives what a fresh install gives', async () => {
  const user = await startApp();
  fc.assert(
    fc.property(
      anyJob,
      fc.nat(),
      fc.boolean(),
      ([id, inputs], pick, isSolved) => {
        const others = JOBS.filter(([other]) => other === id);
        user
          .open(id)
          .type(others[pick % others.length][1])
          .pad(isSolved ? 'solve' : '');
        user.newJob();
        expect([user.typed(), user.job().name, user.focus().id]).toEqual([
          {},
          '',
          user.view().variant.inputs[0].id,
        ]);
        user.type(inputs).solve();
        expect([user.question, user.results()]).toEqual([
          undefined,
          solved(id, inputs).results,
        ]);
        user.newJob();
      },
    ),
    { numRuns: 200 },
  );
});

test.each(Object.keys(FIGURES))(
  'in %s, any problem can be typed over any other with Next alone',
  async id => {
    const user = (await startApp()).open(id);
    fc.assert(
      fc.property(problemOf(id), problemOf(id), (earlier, inputs) => {
        user.newJob().type(earlier).solve();
        const order = user.view().variant.inputs.map(field => field.id);
        user.tap(order[0]);
        for (const field of order.filter(one => one in inputs)) {
          for (let taps = 0; user.focus()?.id !== field; taps++) {
            expect(taps).toBeLessThan(order.length);
            user.pad('next');
          }
          user.pad(inputs[field]);
        }
        if (user.solve().question) {
          user.drop();
        }
        expect(user.results()).toEqual(solved(id, inputs).results);
      }),
      { numRuns: 40 },
    );
  },
);

test('no sequence of New, opening, Try it and restarts loses a typed value', async () => {
  const forms = {
    offset: ['offset', 'angle'],
    stair: ['rise', 'maxRiser'],
    fanLaws: ['cfm1', 'cfm2'],
    unit: ['inlet', 'fanOutlet'],
  };
  const step = fc.record({
    id: fc.constantFrom(...Object.keys(forms)),
    count: fc.constantFrom(1, 2),
    solves: fc.boolean(),
    then: fc.constantFrom('new', 'open', 'try', 'restart', 'save'),
    pick: fc.nat(),
  });
  await fc.assert(
    fc.asyncProperty(
      fc.array(step, { minLength: 8, maxLength: 12 }),
      async steps => {
        let user = await startApp();
        const marks = [];
        for (const [
          index,
          { id, count, solves, then, pick },
        ] of steps.entries()) {
          user.open(id).newJob();
          forms[id].slice(0, count).forEach((field, at) => {
            marks.push(`${10 + index}.${at}7`);
            user.type({ [field]: marks.at(-1) });
          });
          user.pad(solves ? 'solve' : '');
          const rows = [...user.history(), ...user.saved()];
          if (then === 'open' && rows.length > 0) {
            user.reopen(rows[pick % rows.length]);
          } else if (then === 'try') {
            user.app.loadExample(user.view().form);
          } else if (then === 'restart') {
            user = await user.restart();
          } else if (then === 'save') {
            await user.save(`Job ${index}`);
          } else {
            user.newJob();
          }
        }
        const stored = [...(await user.restart()).disk.items.values()].join();
        expect(marks.filter(mark => !stored.includes(`"${mark}"`))).toEqual([]);
      },
    ),
    { numRuns: 10 },
  );
});

const anySettings = fc.record(
  Object.fromEntries(
    Object.entries(SETTING_OPTIONS).map(([name, options]) => [
      name,
      fc.constantFrom(...options),
    ]),
  ),
);

/** What a job means, whatever it is shown in. */
function meaningOf(user) {
  const { values, columns, notes } = user.view().answers.solution;
  const figures = [...values, ...columns]
    // Stock sizes are those of the system of units that is showing.
    .filter(([id]) => !/^(stock|widths|heights|IS_METRIC)/.test(id))
    .map(([id, value]) => [
      id,
      [value].flat().map(one => one?.toNumber().toPrecision(11)),
    ]);
  return { figures, notes: notes.map(({ id, tone }) => [id, tone]) };
}

test("no setting changes a job's answers or warnings, on screen or reopened", async () => {
  const user = await startApp();
  fc.assert(
    fc.property(anyJob, anySettings, ([id, inputs], settings) => {
      const meant = meaningOf(
        user.set(DEFAULT_SETTINGS).open(id).newJob().type(inputs).solve(),
      );
      expect(meaningOf(user.set(settings))).toEqual(meant);
      expect(meaningOf(user.newJob().reopen(user.history()[0]))).toEqual(meant);
    }),
    { numRuns: 200 },
  );
});

test('a stored job comes back equal, whatever it was typed under', async () => {
  await fc.assert(
    fc.asyncProperty(
      fc.array(fc.tuple(anyJob, anySettings), { minLength: 30, maxLength: 30 }),
      async jobs => {
        const user = await startApp();
        const sheets = [];
        for (const [[id, inputs], settings] of jobs) {
          user.set(settings).open(id).newJob().type(inputs).solve();
          await user.save(`Job ${sheets.length}`);
          sheets.unshift(user.app.allKept(user.view().editor.sheet));
        }
        const later = await user.restart();
        expect(later.view().editor.sheet).toEqual(user.view().editor.sheet);
        expect(
          later
            .saved()
            .map(({ sheets: all, form }) =>
              later.app.unpackSheet(all.find(one => one.form === form)),
            ),
        ).toEqual(sheets);
      },
    ),
    { numRuns: 3 },
  );
});

test('600 mm and a bare 3 / mean the same after a restart under other settings', async () => {
  const user = (await startApp()).set({
    dimensionFormat: 'metric',
    fractionDenominator: 4,
  });
  user.open('box').pad('600 next 1 in 3 /').set(DEFAULT_SETTINGS);
  expect((await user.restart()).typed()).toEqual({
    length: '600 MM',
    width: '1-3/4 IN',
  });
});

test('on a form, any keys taken back leave the same values, across a restart too', async () => {
  const KEYS = [
    ...'0123456789./',
    'ft',
    'in',
    'mm',
    'm',
    'dms',
    'neg',
    'recall',
  ];
  const slip = fc.record({
    at: fc.nat(),
    keys: fc.array(fc.constantFrom(...KEYS), { minLength: 1, maxLength: 3 }),
    restarts: fc.integer({ min: 0, max: 24 }).map(lot => lot === 7),
  });
  const TYPED = [
    ['offset', '1 ft 3 in 1 / 2 next 3 0 next 1 8'],
    ['outlets', '2 0 0 next next 1 5 0'],
    ['fanLaws', '2 0 0 0 next next 1 . 5 neg'],
  ];
  let user = await startApp();
  user.app.pressKey('7');
  await fc.assert(
    fc.asyncProperty(
      fc.constantFrom(...TYPED),
      slip,
      fc.boolean(),
      async ([id, text], { at, keys, restarts }, isOver) => {
        const all = text.split(' ');
        const start = () =>
          user
            .open(id)
            .newJob()
            .pad(isOver ? `${text} solve` : '')
            .tap(
              user.view().variant.inputs[0].id,
              id === 'outlets' ? 0 : undefined,
            );
        const seen = () => ({
          ...user.view().editor.sheet,
          measuredAt: null,
          focus: user.focus(),
        });
        start().pad(text);
        const wanted = seen();
        const cut = at % (all.length + 1);
        start().pad([...all.slice(0, cut), ...keys].join(' '));
        user = restarts ? await user.restart() : user;
        user.pad([...keys.map(() => 'back'), ...all.slice(cut)].join(' '));
        expect(seen()).toEqual(wanted);
      },
    ),
    { numRuns: 400 },
  );
});

test('a problem typed over another asks about what is left, and the first goes to History whole', async () => {
  const user = (await startApp())
    .open('offset')
    .type({ offset: '12', angle: '45', roll: '9' })
    .solve();
  await user.save('Riser');
  user.type({ offset: '10', angle: '30' }).solve();
  expect(user.question).toEqual({ asks: 'stillUse', ids: ['roll'] });
  expect([user.drop().results().travel, user.job().name]).toEqual([
    '20 IN',
    '',
  ]);
  expect(user.reopen(user.saved()[0]).typed()).toEqual({
    offset: '12 IN',
    angle: '45°',
    roll: '9 IN',
  });
});

test('opening a job without changing it adds no row, and an unfinished one is marked', async () => {
  const user = (await startApp())
    .open('stair')
    .pad('100')
    .newJob()
    .open('fanLaws')
    .newJob();
  expect(user.history()).toMatchObject([{ form: 'stair', unfinished: true }]);
  user.reopen(user.history()[0]).newJob().reopen(user.history()[0]);
  expect([user.history().length, user.typed()]).toEqual([
    1,
    { rise: '100 IN' },
  ]);
});

test('a named job knows when it has changes, Update has Undo, and a change made elsewhere is seen', async () => {
  const user = balanceWholeSystem(await startApp());
  await user.save('AHU-1');
  const [item] = user.saved();
  expect(user.app.isEdited(user.solve().job())).toBe(false);
  expect(user.app.isEdited(user.type({ rpm1: '991' }).job())).toBe(true);
  jest.advanceTimersByTime(5);
  await user.save('AHU-1', item.id);
  expect(user.undo().saved()).toEqual([item]);

  await user.app.database.flush();
  expect(await user.app.hasChangedElsewhere(user.job().saved)).toBe(false);
  const key = `saved/${item.id}`;
  user.disk.items.set(
    key,
    user.disk.items.get(key).replace(/"updatedAt":"\d+/, '"updatedAt":"2099'),
  );
  expect(await user.app.hasChangedElsewhere(user.job().saved)).toBe(true);
  user.app.deleteItem(item.id);
  expect(user.job().name).toBe('');
});

test('a warning of readings left from the last Solve outlives a restart', async () => {
  const user = (await startApp())
    .open('traverse')
    .type({ width: '24', height: '16', readings: Array(25).fill('.16') })
    .solve();
  user.type({ readings: Array(12).fill('.2') }).solve();
  expect((await user.restart()).messages()[0].headline).toBe(
    '13 of the 25 are from the last Solve',
  );
});

test('a row is inserted, named and removed with Undo, and row 201 is refused', async () => {
  const user = (await startApp()).open('outlets').pad('100 next 200');
  const { form, variant } = user.view();
  const { table } = variant.fields.get('designs');
  const designs = () =>
    user.view().editor.sheet.columns.designs.map(cell => cell?.input.keys);
  user.app.nameRow(form, 'tags', 1, 'S-2');
  user.app.moveRow(form, table, 1, 'insert');
  user.pad('150');
  expect([designs(), user.view().editor.sheet.texts.tags]).toEqual([
    ['100', '150', '200'],
    ['', '', 'S-2'],
  ]);
  user.app.moveRow(form, table, 0, 'remove');
  expect(designs()).toEqual(['150', '200']);
  user.undo().tap('designs', 3).pad('next '.repeat(197));
  expect([designs().length, user.pad('5').notice(), designs().length]).toEqual([
    200,
    'tableFull',
    200,
  ]);
});

test('a pill stays true when a size changes, and a typed offset takes its place', async () => {
  const user = (await startApp())
    .open('transition')
    .type(JOBS.at(-1)[1])
    .solve();
  expect(user.type({ height2: '6' }).solve().results()).toMatchObject({
    top: '6 IN',
    bottomLength: '18 IN',
  });
  expect(user.type({ top: '0' }).solve().typed().upright).toBeUndefined();
  expect(user.type({ upright: 'centered' }).results().top).toBe('3 IN');
});

test('a grade that is sent to the calculator is a hundredth', async () => {
  const user = (await startApp())
    .open('slope')
    .type({ run: '10 ft', slope: '1 / 4' })
    .solve();
  user.app.sendToCalculator(
    user.view().answers.results.get('percent').quantity,
  );
  ['*', '3', '7', 'ft', '='].forEach(key => user.app.pressKey(key));
  expect(user.history()[0].text).toBe('9-1/4 IN');
});

test('a pill left from the last fitting is asked about, and one that a value replaced never comes back', async () => {
  const sizes = {
    width1: '30',
    height1: '20',
    width2: '10',
    height2: '10',
    length: '24',
  };
  const user = (await startApp())
    .open('transition')
    .type(JOBS.at(-1)[1])
    .solve()
    .type(sizes)
    .solve();
  expect(user.question.ids).toEqual(['upright']);
  expect(user.drop().results().top).toBe('5 IN');
  user
    .type({ sideways: 'flatRight', left: '3' })
    .solve()
    .type({ left: '' })
    .solve();
  expect(user.results().left).toBe('10 IN');
  expect(
    user.type({ left: '3', sideways: 'flatLeft' }).undo().typed().left,
  ).toBe('3 IN');
});

test("a roof typed over another asks about the last one's second pitch", async () => {
  const user = (await startApp())
    .open('rafter')
    .type({ roof: 'irregular', pitch: '6', pitch2: '8', run: '14 ft' })
    .solve();
  expect(user.type({ pitch: '4', run: '10 ft' }).solve().question.ids).toEqual([
    'pitch2',
  ]);
});

test("another shape of duct is typed at its size, and a bare side follows the other's metric unit", async () => {
  const user = (await startApp())
    .open('ductSize')
    .pad('500 next next 14')
    .type({ shape: 'rectangle' })
    .pad('300 mm next 200');
  expect(user.typed()).toMatchObject({
    cfm: '500 CFM',
    width: '300 MM',
    height: '200 MM',
  });
});
