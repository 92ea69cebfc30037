import { startApp } from '../../../tests/user';

jest.useFakeTimers();
afterEach(() => jest.clearAllTimers());

const offset = async () =>
  (await startApp()).open('offset').type({ offset: '12', angle: '30' }).solve();

test('Undo after Update and New brings back the job, with its changes', async () => {
  const user = await offset();
  await user.save('Riser');
  const updating = user
    .type({ offset: '14' })
    .save('Riser', user.saved()[0].id);
  user.newJob();
  await updating;
  expect(user.undo().typed().offset).toBe('14 IN');
});

test("an item that is given another's name gets a number", async () => {
  const user = await offset();
  await user.save('Riser');
  await user.newJob().type({ offset: '9' }).save('Drop');
  const [{ id }] = user.saved();
  user.app.rename(id, { name: 'riser', note: '' });
  user.app.rename(id, { name: 'riser (2)', note: 'East' });
  expect(user.saved().map(({ name }) => name)).toEqual(['riser (2)', 'Riser']);
});

test.each([
  [['12', '8', '20'], '12 × 8 × 20 IN'],
  [['12', '8', '2 ft'], '12 IN × 8 IN × 2 FT'],
  [['300 mm', '200 mm', '1 m'], '300 MM × 200 MM × 1 M'],
])("a fitting's sizes of %j are listed as %s", async (sizes, phrase) => {
  const user = (await startApp()).open('reducer');
  sizes.forEach(keys => user.pad(`${keys} next`));
  const [row] = user.solve().history();
  expect(
    require('./summaries').historySummary(row, user.app.currentStrings())
      .phrases,
  ).toContain(phrase);
});
