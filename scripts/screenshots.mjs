/** Takes the README's pictures from the built app. */
import { execFileSync } from 'node:child_process';
import { launch, openApp, serve } from '../e2e/browser.mjs';
import { tour } from '../e2e/tour.mjs';

const PICTURES = {
  calculator: 'light',
  fan: 'dark',
  outlets: 'light',
  'lit-row': 'light',
};

const [server, browser] = [await serve(), await launch()];
const user = await openApp(browser, server.url, { deviceScaleFactor: 2 });
await tour(user, async name => {
  if (name === 'report') {
    const download = user.page.waitForEvent('download');
    await user.tap('share-pdf');
    execFileSync('pdftoppm', [
      '-png',
      '-singlefile',
      '-r',
      '90',
      await (await download).path(),
      'docs/images/report',
    ]);
  }
  if (PICTURES[name]) {
    await user.page.emulateMedia({ colorScheme: PICTURES[name] });
    await user.page.evaluate(() => document.activeElement.blur());
    await user.page.waitForTimeout(300);
    await user.page.screenshot({ path: `docs/images/${name}.png` });
  }
});
await browser.close();
await server.close();
