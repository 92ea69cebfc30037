import fc from 'fast-check';
import { figure } from '../../../tests/helpers';
import { startApp } from '../../../tests/user';
import { parseKeys } from '../calculator/keys';

jest.useFakeTimers();
afterEach(() => jest.clearAllTimers());

const feet = fc.integer({ min: 1, max: 30 });
const edit = fc.record({
  does: fc.constantFrom('choose', 'keys', 'remove', 'undo', 'done'),
  line: fc.nat(),
  keys: fc
    .tuple(fc.constantFrom('', '+', '-', 'neg', 'back'), feet)
    .map(([sign, length]) => `${sign} ${length} ft`),
});

test('after any edits and Undos, the lines add up to the total', async () => {
  const { app } = await startApp();
  const { linesOf } = require('../calculator/tape');
  const { mainLine } = require('../calculator/readout');
  const state = () => app.useCalculator.getState();
  const lines = () => linesOf(app.tapeIn(state()).tape, app.currentSettings());
  let checked = 0;
  fc.assert(
    fc.property(
      fc.array(fc.tuple(fc.constantFrom('+', '-', '= +'), feet), {
        minLength: 2,
        maxLength: 6,
      }),
      fc.array(edit, { minLength: 3, maxLength: 10 }),
      (cuts, edits) => {
        app.resetCalculator();
        parseKeys(
          `9 ft ${cuts.map(([sign, length]) => `${sign} ${length} ft`).join(' ')} =`,
        ).forEach(key => app.pressKey(key));
        for (const { does, line, keys } of edits) {
          const values = lines().flatMap(({ isSubtotal }, index) =>
            isSubtotal ? [] : index,
          );
          const index = values[line % values.length];
          if (does === 'choose') {
            app.chooseLine(index);
          } else if (does === 'keys' && state().retyping) {
            parseKeys(keys).forEach(key => app.pressKey(key, 'tape'));
          } else if (does === 'remove' && values.length > 1) {
            app.removeLine(index);
          } else if (does === 'undo') {
            app.useNotice.getState().notice?.undo?.();
          } else {
            app.confirmLine();
          }
          const texts = lines()
            .filter(({ isSubtotal }) => !isSubtotal)
            .map(({ text }) => text);
          if (texts.every(text => /^([+−] )?-?\d+ FT$/.test(text))) {
            checked++;
            const sum = texts.reduce(
              (total, text) =>
                total +
                (text[0] === '−' ? -12 : 12) *
                  parseInt(text.replace(/^[+−] /, ''), 10),
              0,
            );
            expect(
              figure(mainLine(state().calculation, app.currentSettings())) + 0,
            ).toBe(sum + 0);
          }
        }
      },
    ),
    { numRuns: 300 },
  );
  expect(checked).toBeGreaterThan(1000);
});

test('a line that was in hand at a restart offers no Undo that would blank the list', async () => {
  const user = await startApp();
  parseKeys('4 ft + 2 ft + 1 ft').forEach(key => user.app.pressKey(key));
  user.app.chooseLine(1);
  parseKeys('6 ft').forEach(key => user.app.pressKey(key, 'tape'));
  const { app } = await user.restart();
  app.confirmLine();
  expect(app.useNotice.getState().notice).toEqual({ id: 'lineRetyped' });
});

test('a list that ends in an error is offered back when a new value takes its place', async () => {
  const user = await startApp();
  const calculation = () => user.app.useCalculator.getState().calculation;
  parseKeys('4 ft + 2 ft + 3 =').forEach(key => user.app.pressKey(key));
  const failed = calculation();
  user.app.pressKey('7');
  expect([failed.phase, user.notice()]).toEqual(['error', 'cleared']);
  user.undo();
  expect(calculation()).toBe(failed);
});
