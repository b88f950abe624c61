import assert from 'node:assert/strict';
import {existsSync} from 'node:fs';
import {after} from 'node:test';
import {startServerProcess} from '../../server/testing/process.js';
import {launchBrowser} from './browser.js';
import {phoneOf} from './phone.js';
import {setTextSize} from './text-size.js';

const PATIENCE_MS = 30_000;

// A refused or cut request is the app's to handle. The browser only notes it.
const NETWORK_NOTE = /^Failed to load resource|^WebSocket connection to/;

function collectErrors(page) {
  const errors = [];
  page.on('pageerror', (error) => errors.push(error.stack));
  page.on('console', (message) => {
    if (message.type() === 'error' && !NETWORK_NOTE.test(message.text())) {
      errors.push(message.text());
    }
  });
  return errors;
}

/** A stand-in server and a browser for one test file. `sample` loads the sample caseload. */
export async function startApp({
  sample,
  start = startServerProcess,
  ...settings
} = {}) {
  assert(
    existsSync(new URL('../../app/dist/index.html', import.meta.url)),
    'Build the browser app first: npm run build -w app',
  );
  const command = sample ? ['stand-in'] : undefined;
  const server = await start({command, ...settings});
  const browser = await launchBrowser();
  after(() => Promise.all([browser.close(), server.stop()]));

  /** A fresh install for test `t`, signed in if `account` is given. A page error fails the test. */
  async function openPhone(t, account, options = {}) {
    const {
      timeZone = 'UTC',
      now = settings.now,
      width = 390,
      height = 844,
      textSize,
    } = options;
    const context = await (options.browser ?? browser).newContext({
      viewport: {width, height},
      timezoneId: timeZone,
      locale: 'en-GB',
      permissions: [
        'clipboard-read',
        'clipboard-write',
        'camera',
        'microphone',
      ],
    });
    context.setDefaultTimeout(PATIENCE_MS);
    if (now) await context.clock.setSystemTime(now);
    if (textSize) await setTextSize(context, textSize);
    const page = await context.newPage();
    const errors = collectErrors(page);
    t.after(async () => {
      await context.close();
      assert.deepEqual(errors, []);
    });
    await page.goto(server.origin);
    const phone = phoneOf(page);
    if (account) await phone.signIn(account.login);
    return phone;
  }

  return {server, browser, openPhone};
}
