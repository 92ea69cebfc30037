/** The PDF, read back by pdf.js. */
import assert from 'node:assert/strict';
import { readFileSync } from 'node:fs';
import { extractText, getDocumentProxy } from 'unpdf';
import { asStored, wholeFan } from './savedFans.mjs';
import { browserSuite } from './suite.mjs';

const check = browserSuite();

async function openSaved({ stored, reload, tap }, fans) {
  await stored(asStored(fans));
  await reload();
  await tap('open-saved');
}

async function pdfFrom({ page, tap }, ...taps) {
  const download = page.waitForEvent('download');
  await tap(...taps);
  const pdf = await getDocumentProxy(
    new Uint8Array(readFileSync(await (await download).path())),
  );
  const { text } = await extractText(pdf);
  const { view } = await pdf.getPage(1);
  return {
    pages: text.map(one => one.replace(/\s+/g, ' ')),
    size: view.slice(2).map(Math.round),
  };
}

for (const [locale, units, size] of [
  ['en-US', 'ip', [612, 792]],
  ['es-MX', 'si', [595, 842]],
]) {
  check(
    `the PDF has every row of the screen's report, in ${locale} and ${units}`,
    async user => {
      await openSaved(user, [wholeFan('AHU-1')]);
      await user.tap('saved-row', `air-units-${units}`, 'tab-report');
      const pdf = await pdfFrom(user, 'share-pdf');
      const rows = await user.page
        .getByRole('row')
        .evaluateAll(all =>
          all.map(row =>
            [...row.children].map(cell => cell.textContent).join(' '),
          ),
        );
      const bare = text => text.replace(/[\s,]+/g, ' ').trim();
      const text = bare(pdf.pages.join(' '));
      assert.ok(rows.length > 50);
      assert.deepEqual(
        [pdf.size, rows.filter(row => !text.includes(bare(row)))],
        [size, []],
      );
    },
    { locale },
  );
}

check(
  '200 outlets have their headings on each numbered page, and any text prints',
  async user => {
    const note = `${'x'.repeat(150)}END`;
    await openSaved(user, [
      wholeFan('Añejo 空 (A\\B) ñ', { outlets: 200, note }),
    ]);
    const { pages } = await pdfFrom(
      user,
      'saved-row',
      'tab-report',
      'share-pdf',
    );
    assert.ok(pages[0].includes('Añejo ? (A\\B) ñ'));
    assert.ok(pages[0].replace(/ /g, '').includes(note));
    assert.ok(
      pages.every((page, at) =>
        page.includes(`Page ${at + 1} of ${pages.length}`),
      ),
    );
    const listing = pages.filter(page =>
      / \d+ \d+0 \d+ [\d.]+% \d+ /.test(page),
    );
    assert.ok(listing.length >= 4);
    assert.ok(listing.every(page => page.includes('Outlets, CFM Design')));
    assert.match(pages.join(' '), / 200 250 \d+ /);
  },
);

check(
  'Saved shows five rows, and shares the fans that its search shows, with a summary first',
  async user => {
    const fans = Array.from({ length: 22 }, (_, at) =>
      wholeFan(`AHU-${at + 1}`, {
        details: { project: at < 20 ? 'Lincoln School' : 'Depot' },
      }),
    );
    await openSaved(user, fans);
    const { y, height } = await user.find('saved-row').nth(4).boundingBox();
    assert.ok(y + height <= 640);
    await user.find('saved-search').fill('ahu-1');
    assert.match(await user.read('saved-row'), /^AHU-199\.9%/);
    await user.find('saved-search').fill('lincoln');
    const { pages } = await pdfFrom(user, 'share-fans', 'share-pdf');
    const names = fans.slice(0, 20).map(({ name }) => name);
    const starts = names.map(
      name =>
        1 +
        pages.findIndex(page =>
          page.includes(`${name} Project Lincoln School`),
        ),
    );
    assert.deepEqual(pages[0].match(/AHU-\d+/g), names);
    // The page numbers are drawn last.
    assert.ok(pages[0].includes(starts.join(' ')));
  },
);

check('a long share shows its progress, and can be canceled', async user => {
  await openSaved(
    user,
    Array.from({ length: 400 }, (_, at) => wholeFan(`AHU-${at}`)),
  );
  let downloads = 0;
  user.page.on('download', () => downloads++);
  await user.tap('share-fans', 'share-pdf');
  assert.match(await user.read('share-progress'), /^\d+%$/);
  await user.tap('cancel');
  await user.find('saved-search').fill('AHU-399');
  assert.equal(
    (await pdfFrom(user, 'share-fans', 'share-pdf')).pages.length,
    3,
  );
  assert.equal(downloads, 1);
});
