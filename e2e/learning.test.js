import assert from 'node:assert/strict';
import {readFile} from 'node:fs/promises';
import {test} from 'node:test';
import {SAMPLE_LOGIN} from '../server/stand-in/sample/login.js';
import {startApp} from './support/index.js';
import {SAMPLE_TIME} from './support/sample-time.js';

const {server, openPhone} = await startApp({sample: true, ...SAMPLE_TIME});
const {token} = await server.guest.post('/auth/sign-in', SAMPLE_LOGIN);
const therapist = {...server.as(token), login: SAMPLE_LOGIN};

async function openAcademy(t) {
  const phone = await openPhone(t, therapist);
  await phone.tap(/^Academy/);
  return phone;
}

async function pageOpenedBy(phone, control) {
  const [page] = await Promise.all([
    phone.page.context().waitForEvent('page'),
    phone.tap(control),
  ]);
  await page.getByRole('heading', {level: 1}).waitFor();
  await page.waitForLoadState();
  return page;
}

test('with notices waiting, the first activity starts in the top third, and shows its cover', async (t) => {
  const phone = await openAcademy(t);
  await phone.see(/^\d notices$/);
  // Covers arrive in any order, so the card is found by its cover's frame.
  const card = phone.page
    .getByRole('button')
    .filter({has: phone.page.getByTestId('cover-frame')})
    .first();
  await card.getByTestId('cover').waitFor();
  const {y} = await card.boundingBox();
  await phone.shot('activities-sample');
  assert.ok(y < 844 / 3, `The first card starts at ${y}.`);
});

test('a year’s record prints in at most 4 taps from the Academy tab, with its evidence', async (t) => {
  const {date} = (await therapist.list('/learning?from=2000-01-01')).find(
    ({photos}) => photos.length > 0,
  );
  const year = date.slice(0, 4);
  const phone = await openAcademy(t);
  phone.taps = 0;
  await phone.tap('My record');
  await phone.tap(year);
  await phone.see('Own entry');
  await phone.shot('learning-record');
  await phone.tap('Print');
  await phone.shot('learning-print');
  const page = await pageOpenedBy(phone, 'Open to print');
  assert.ok(phone.taps <= 4);
  await page.getByText(`1 Jan ${year} to 31 Dec ${year}`).waitFor();
  assert.ok(
    await page.locator('img').evaluate((image) => image.naturalWidth > 0),
  );

  const [download] = await Promise.all([
    phone.page.waitForEvent('download'),
    phone.tap('Export as CSV'),
  ]);
  assert.match(
    await readFile(await download.path(), 'utf8'),
    /Motivational interviewing/,
  );
});

test('an attended activity gives its certificate, and an own entry is added offline', async (t) => {
  const phone = await openAcademy(t);
  await phone.tap('Past');
  const page = await pageOpenedBy(
    phone,
    'Certificate: Loading the Achilles tendon',
  );
  await page
    .getByText('Riverside Rehabilitation Centre', {exact: true})
    .waitFor();
  await page.close();

  await phone.tap('My record');
  await phone.setOffline(true);
  await phone.tap('Add learning');
  await phone.fill('Title', 'Vestibular study day');
  await phone.fill('Hours', '6');
  await phone.tap('Add a photo as evidence');
  await phone.pickPhoto();
  await phone.control('Open photo 1').waitFor();
  await phone.shot('learning-entry');
  await phone.tap('Save');
  await phone.see('Not sent yet');
  await phone.setOffline(false);
  await phone.seeNo('Not sent yet');
  const [entry] = await therapist.list('/learning');
  assert.deepEqual(
    [entry.title, entry.photos.length],
    ['Vestibular study day', 1],
  );
});
