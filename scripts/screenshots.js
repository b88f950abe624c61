// Draws docs/screenshots/ from the sample, through the built browser app.
import {mkdir} from 'node:fs/promises';
import {fileURLToPath} from 'node:url';
import sharp from 'sharp';
import {launchBrowser} from '../e2e/support/browser.js';
import {phoneOf} from '../e2e/support/phone.js';
import {SAMPLE_TIME} from '../e2e/support/sample-time.js';
import {SAMPLE_LOGIN} from '../server/stand-in/sample/login.js';
import {startServerProcess} from '../server/testing/process.js';

const FOLDER = fileURLToPath(new URL('../docs/screenshots/', import.meta.url));
const VIEWPORT = {width: 390, height: 844};
const SCALE = 2;
const [WIDTH, HEIGHT] = [VIEWPORT.width * SCALE, VIEWPORT.height * SCALE];
const GAP = 48;
const CORNERS = Buffer.from(
  `<svg width="${WIDTH}" height="${HEIGHT}"><rect width="100%" height="100%" rx="40"/></svg>`,
);

const PICTURES = {
  overview: ['patients', 'profile', 'followUp', 'activities'],
  plans: ['editor', 'picker', 'review', 'progress'],
  'follow-ups': ['due', 'followUp', 'outcomes', 'history'],
  activities: ['notices', 'activities', 'activity'],
};

/** Goes through the app, and calls `keep` with each view's name and a text that it must show. */
async function walk({tap, fill, text}, keep) {
  await keep('patients', 'Needs attention');
  await tap(/Follow-ups.*overdue/);
  await keep('due', 'Any time today');
  await tap('Back');

  await fill('Search name or diagnosis', 'ACL');
  await tap(text('Daniel Ferreira'));
  await keep('profile', 'Knee flexion, left');
  await tap('See progress');
  await keep('progress', 'By item, most skipped first');
  await tap('Back');
  await tap(/Knee flexion, left.*75° →/);
  await keep('outcomes', 'Goals and measures');
  await tap('Back');
  await tap('See all history');
  await keep('history', 'Yesterday');
  await tap('Back');

  await tap('Change plan');
  await keep('editor', 'Items in phase 2');
  await tap('Add exercise');
  await tap('Knee');
  await keep('picker', 'Heel slides');
  await tap('Back');
  await tap(/^Quadriceps stimulation/);
  await fill('Intensity cap', '45');
  await tap('Review');
  await keep('review', 'Dose up');
  await tap('Back');
  await tap('Back');

  await tap('Add follow-up');
  await fill('Findings', 'No swelling. Cycles 20 minutes without pain.');
  await tap('2 weeks');
  await keep('followUp', /^Last contact/);
  await tap('Save');
  await text(/^Saved/).waitFor();
  await text(/^Saved/).waitFor({state: 'detached'});
  await tap('Back');

  await tap(/^Academy/);
  await tap(/^\d notices/);
  await keep('notices', 'Was');
  for (const answer of [/^Keep: /, /^Got it: /, /^Got it: /]) await tap(answer);
  await text('Was').waitFor({state: 'detached'});
  await keep('activities', 'Confirmed');
  await tap(text('Return-to-sport testing lab'));
  await keep('activity', 'About');
}

async function photographViews(origin, browser) {
  const page = await browser.newPage({
    viewport: VIEWPORT,
    deviceScaleFactor: SCALE,
    timezoneId: SAMPLE_TIME.env.TZ,
    locale: 'en-GB',
  });
  await page.clock.setSystemTime(SAMPLE_TIME.now);
  await page.goto(origin);
  const phone = phoneOf(page);
  await phone.signIn(SAMPLE_LOGIN);
  const views = {};
  await walk(phone, async (name, words) => {
    await phone.see(words);
    // Time for pictures, and for the parts that are drawn after the first frame.
    await page.waitForTimeout(700);
    views[name] = await page.screenshot({animations: 'disabled'});
  });
  return views;
}

const rounded = (view) =>
  sharp(view)
    .ensureAlpha()
    .composite([{input: CORNERS, blend: 'dest-in'}])
    .toBuffer();

async function sideBySide(views, path) {
  const inputs = await Promise.all(views.map(rounded));
  const leftOf = (index) => GAP + index * (WIDTH + GAP);
  await sharp({
    create: {
      width: leftOf(views.length),
      height: HEIGHT + 2 * GAP,
      channels: 3,
      background: '#DDE3EE',
    },
  })
    .composite(
      inputs.map((input, index) => ({input, left: leftOf(index), top: GAP})),
    )
    .png({palette: true, dither: 0})
    .toFile(path);
}

const server = await startServerProcess({
  command: ['stand-in'],
  ...SAMPLE_TIME,
});
const browser = await launchBrowser();
try {
  const views = await photographViews(server.origin, browser);
  await mkdir(FOLDER, {recursive: true});
  for (const [name, shown] of Object.entries(PICTURES)) {
    const path = `${FOLDER}${name}.png`;
    await sideBySide(
      shown.map((view) => views[view]),
      path,
    );
    console.log(path);
  }
} finally {
  await Promise.all([browser.close(), server.stop()]);
}
