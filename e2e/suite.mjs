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
    test(name, async () => {
      const user = await openApp(browser, server.url, options);
      try {
        await body({ ...user, ...checks(user) });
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

function checks({ page, read, find }) {
  return {
    /** Takes test IDs and their exact texts. */
    async shows(texts) {
      for (const [id, text] of Object.entries(texts)) {
        await eventually(() => read(id), text);
      }
    },
    sees: text =>
      page.getByText(text).filter({ visible: true }).first().waitFor(),
    counts: (id, wanted) => eventually(() => find(id).count(), wanted),
    async reload() {
      await page.reload();
      await find('display').waitFor();
    },
  };
}
