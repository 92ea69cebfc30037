/** Drives the built app in Chromium, for the browser tests, benchmarks and screenshots. */
import { existsSync } from 'node:fs';
import { delimiter, join } from 'node:path';
import { chromium } from 'playwright-core';
import { preview } from 'vite';

export function launch(args = []) {
  const onPath = process.env.PATH.split(delimiter).flatMap(folder =>
    ['chromium', 'chromium-browser', 'google-chrome'].map(name =>
      join(folder, name),
    ),
  );
  const executablePath = process.env.CHROMIUM ?? onPath.find(existsSync);
  if (!executablePath) {
    throw new Error('Put chromium on PATH, or set CHROMIUM to its full path');
  }
  return chromium.launch({ executablePath, args: ['--disable-quic', ...args] });
}

export async function serve(config = {}) {
  const server = await preview({
    logLevel: 'silent',
    preview: { host: '127.0.0.1', port: 0 },
    ...config,
  });
  return { url: server.resolvedUrls.local[0], close: () => server.close() };
}

export const PHONE = {
  viewport: { width: 360, height: 640 },
  hasTouch: true,
  isMobile: true,
  locale: 'en-US',
  serviceWorkers: 'block',
};

const splitKeys = text => text.match(/[\d.]|[^\s\d.]+/g) ?? [];
const SHIFTED = /^(cube|cbrt|pi|arck|a?(sin|cos|tan)|ee|dms|pct)$/;
const DOUBLE_TAP_MS = 370;

/** A user's hands and eyes. One who `bounces` taps every control twice, except a key that types. */
export function userOf(page, bounces = false) {
  const taps = [];
  const find = id => page.getByTestId(id).filter({ visible: true });
  let last = { time: 0 };
  /** A person who means a second tap on one spot takes longer over it than a double tap does. */
  const tap = async (...ids) => {
    for (const id of ids) {
      const typing = /^(key|pad)-(?!done)/.test(id);
      const wait = last.time + DOUBLE_TAP_MS - Date.now();
      const control = find(id).first();
      if (wait > 0 && !(typing && last.typing)) {
        await page.waitForTimeout(wait);
      }
      await (bounces && !typing ? tapTwice(control) : control.tap());
      last = { time: Date.now(), typing: typing && !SHIFTED.test(id.slice(4)) };
      taps.push(id);
    }
  };
  // The touches carry their own times, so that a busy machine can't stretch the gap.
  const tapTwice = async control => {
    await control.tap({ trial: true });
    const { x, y, width, height } = await control.boundingBox();
    const point = { x: x + width / 2, y: y + height / 2 };
    const gap = 120 + ((taps.length * 37) % 131);
    const start = Date.now();
    await touch([
      ['touchStart', [point], 0, start],
      ['touchEnd', [], gap, start + 20],
      ['touchStart', [point], 0, start + gap],
      ['touchEnd', [], 0, start + gap + 20],
    ]);
  };
  const pad = text => tap(...splitKeys(text).map(key => `pad-${key}`));
  const touch = async steps => {
    const session = await page.context().newCDPSession(page);
    for (const [type, touchPoints, pause = 0, time] of steps) {
      await session.send('Input.dispatchTouchEvent', {
        type,
        touchPoints,
        timestamp: time && time / 1000,
      });
      await page.waitForTimeout(pause);
    }
    await session.detach();
  };
  const centre = async id => {
    const { x, y, width, height } = await find(id).first().boundingBox();
    return { x: x + width / 2, y: y + height / 2 };
  };
  return {
    page,
    find,
    taps,
    tap,
    pad,
    touch,
    centre,
    read: id => find(id).first().textContent(),
    keys: text =>
      tap(
        ...splitKeys(text).flatMap(key =>
          SHIFTED.test(key) ? ['key-fn', `key-${key}`] : `key-${key}`,
        ),
      ),
    async fill(values) {
      for (const [id, keys] of Object.entries(values)) {
        await tap(`field-${id}`);
        await pad(keys);
      }
    },
    async hold(id) {
      await touch([
        ['touchStart', [await centre(id)], 800],
        ['touchEnd', []],
      ]);
    },
    async swipe(id, distance, from) {
      const { x, y } = { ...(await centre(id)), ...from };
      const moves = [1, 2, 3, 4, 5, 6].map(step => [
        'touchMove',
        [{ x: x + (distance * step) / 6, y }],
        // The finger rests before it lifts, or Chromium spends the next tap on stopping a fling.
        step === 6 ? 200 : 20,
      ]);
      await touch([
        ['touchStart', [{ x, y }]],
        ...moves,
        ['touchEnd', [], 250],
      ]);
    },
    /** Writes any keys given, and gives all that is stored. */
    stored: (texts = {}) =>
      page.evaluate(
        written =>
          new Promise((resolve, reject) => {
            const opening = indexedDB.open('trade-math');
            opening.onerror = reject;
            opening.onsuccess = () => {
              const work = opening.result.transaction('entries', 'readwrite');
              const entries = work.objectStore('entries');
              Object.entries(written).forEach(([key, text]) =>
                entries.put(text, key),
              );
              const [keys, values] = [entries.getAllKeys(), entries.getAll()];
              work.oncomplete = () =>
                resolve(
                  Object.fromEntries(
                    keys.result.map((key, at) => [key, values.result[at]]),
                  ),
                );
            };
          }),
        texts,
      ),
  };
}

export async function openApp(
  browser,
  url,
  { bounces, insets, ...options } = {},
) {
  const context = await browser.newContext({ ...PHONE, ...options });
  const page = await context.newPage();
  page.setDefaultTimeout(15_000);
  const problems = [];
  page.on('pageerror', error => problems.push(String(error)));
  if (insets) {
    const session = await context.newCDPSession(page);
    await session.send('Emulation.setSafeAreaInsetsOverride', { insets });
  }
  await page.goto(url);
  await page.getByTestId('display').waitFor();
  return { ...userOf(page, bounces), context, problems };
}
