/** Saved fans as they are stored, for the tests and benchmarks that need many. */
import { readFileSync } from 'node:fs';

const { items } = JSON.parse(
  readFileSync('tests/fixtures/backup-v1.json', 'utf8'),
);
const { version, data: whole } = items.find(({ data }) => data.sheets);

const column = (field, length, figure) => ({
  field,
  cells: Array.from({ length }, (_, row) => figure(row)),
  newRows: [],
});

/** A fan with every tab filled and two rounds, with as many outlets and readings as are asked for. */
export function wholeFan(name, { outlets, readings, ...more } = {}) {
  const columns = {
    outlets: outlets && [
      column('designs', outlets, row => String(100 + 50 * (row % 7))),
      column('readings', outlets, row =>
        String(Math.round((100 + 50 * (row % 7)) * (0.88 + (row % 11) / 45))),
      ),
    ],
    traverse: readings && [
      column('readings', readings, () => (0.1 + Math.random() / 5).toFixed(3)),
    ],
  };
  const resized = sheets =>
    sheets.map(sheet => ({
      ...sheet,
      columns: columns[sheet.form] ?? sheet.columns,
    }));
  return {
    ...whole,
    sheets: resized(whole.sheets),
    before: resized(whole.before),
    name,
    ...more,
  };
}

/** By key. */
export const asStored = (rows, shelf = 'saved') =>
  Object.fromEntries(
    rows.map((data, index) => [
      `${shelf}/${String(index).padStart(9, '0')}-made`,
      JSON.stringify({ version, data }),
    ]),
  );
