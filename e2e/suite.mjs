import assert from 'node:assert/strict';
import { after, before, test } from 'node:test';
import { launch, openApp, serve } from './browser.mjs';

/** Starts one browser for the file, and gives a way to declare tests that each get a fresh install. */
export function browserSuite(launchArgs) {
  let server;
  let browser;
  before(async () => {
    [server, browser] = [await serve(), await launch(launchArgs)];
  });
  after(() => Promise.all([browser.close(), server.close()]));

  return (name, body, options) =>
    test(name, async context => {
      const another = more => openApp(browser, server.url, more);
      const user = await another(options);
      try {
        await body({ ...user, ...checks(user), another }, context);
        assert.deepEqual(user.problems, []);
      } finally {
        await user.context.close();
      }
    });
}

/** Passes as soon as the reading is right. */
export async function eventually(read, wanted) {
  const deadline = Date.now() + 8000;
  let actual = await read();
  while (actual !== wanted && Date.now() < deadline) {
    await new Promise(done => setTimeout(done, 30));
    actual = await read();
  }
  assert.equal(actual, wanted);
}

export function checks({ page, read, find }) {
  return {
    /** Takes test IDs and their exact texts. */
    async shows(texts) {
      for (const [id, text] of Object.entries(texts)) {
        await eventually(() => read(id), text);
      }
    },
    sees: text =>
      page.getByText(text).filter({ visible: true }).first().waitFor(),
    /** Wholly on the screen, with nothing over its top or bottom. */
    inView: id =>
      eventually(
        () =>
          find(id)
            .first()
            .evaluate(node => {
              const { left, right, top, bottom } = node.getBoundingClientRect();
              const middle = (left + right) / 2;
              // A figure's line has some slack above and below it.
              const isClear = [top + 7, bottom - 7].every(y => {
                const over = document.elementFromPoint(middle, y);
                return over && (node.contains(over) || over.contains(node));
              });
              return isClear || `${node.dataset.testid} is out of view`;
            }),
        true,
      ),
    counts: (id, wanted) => eventually(() => find(id).count(), wanted),
    async reload() {
      await page.reload();
      await find('display').waitFor();
    },
  };
}
