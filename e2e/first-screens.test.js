import assert from 'node:assert/strict';
import {test} from 'node:test';
import {SAMPLE_LOGIN} from '../server/stand-in/sample/login.js';
import {startApp} from './support/index.js';
import {SAMPLE_TIME} from './support/sample-time.js';

const HEIGHT = 844;
const BLUE = 'rgb(0, 101, 191)';
const RED = 'rgb(196, 22, 15)';

const {openPhone} = await startApp({sample: true, ...SAMPLE_TIME});
const signedIn = (t) => openPhone(t, {login: SAMPLE_LOGIN}, {height: HEIGHT});
const topOf = async (locator) => (await locator.boundingBox()).y;

/** Each is whole, above the bar that holds `floor`, with no scrolling. */
async function assertInView(floor, locators) {
  const limit = await topOf(floor);
  for (const locator of locators) {
    const {y, height} = await locator.boundingBox();
    assert.ok(
      y >= 0 && y + height <= limit,
      `${locator} ends at ${y + height}`,
    );
  }
}

async function openProfile(phone, name) {
  await phone.fill('Search name or diagnosis', name);
  await phone.tap(phone.text(name));
  await phone.see('History');
  await phone.see(/^Pain in sessions/);
}

test('Patients opens on who needs me, today’s follow-ups and three patients', async (t) => {
  const phone = await signedIn(t);
  await assertInView(phone.control(/^Patients/), [
    phone.control(/^Łukasz Nowak\. Over-current/),
    phone.control(/^Amira Mansour\..* Pain/),
    phone.control(/^Follow-ups.*today/),
    phone.control(/^14:30 Daniel Ferreira/),
    phone.page.getByRole('button', {name: /% \d+ of \d+$/}).nth(2),
  ]);
  await phone.shot('first-patients');
});

test('a profile opens on what is wrong, adherence, outcomes and what is next', async (t) => {
  const phone = await signedIn(t);
  const wrongs = {
    'Daniel Ferreira': 'No open alerts',
    'Łukasz Nowak': 'Peak 62 mA against a cap of 40 mA',
  };
  for (const [name, wrong] of Object.entries(wrongs)) {
    await openProfile(phone, name);
    await assertInView(phone.control('Actions'), [
      phone.text(wrong).first(),
      phone.page.getByRole('img', {name: /^Adherence \d+%/}),
      phone.control(/Pain in sessions/),
      phone.control(/Last contact|No contact yet|No answer/),
      phone.text(/^(Phase \d.*starts|The plan ends) on /),
    ]);
    await phone.shot(`first-profile-${name.split(' ')[1]}`);
    await phone.tap('Back');
  }
});

test('the fullest profile is under four screens long, with its bars', async (t) => {
  const phone = await signedIn(t);
  await openProfile(phone, 'Daniel Ferreira');
  await phone.control(/Photo of/).waitFor();
  const length = await phone.text('History').evaluate((node) => {
    while (getComputedStyle(node).overflowY !== 'auto') node = node.parentNode;
    return node.scrollHeight + innerHeight - node.clientHeight;
  });
  t.diagnostic(`${length} points`);
  assert.ok(length < 4 * HEIGHT);
});

test('the actions are grouped, and the rare ones are a tap further', async (t) => {
  const phone = await signedIn(t);
  await openProfile(phone, 'Daniel Ferreira');
  await phone.tap('Actions');
  await phone.control(/^More actions/).click({trial: true});
  await phone.shot('first-actions');
  const tops = [];
  for (const words of [
    'Message',
    'Treatment',
    'New plan',
    'Course of therapy',
    'Discharge',
    'More actions',
  ]) {
    tops.push(await topOf(phone.text(words)));
  }
  assert.deepEqual(
    tops,
    tops.toSorted((a, b) => a - b),
  );
  assert.ok(tops.at(-1) < HEIGHT);
  assert.equal(await phone.text('Export record').count(), 0);
  await phone.tap(/^More actions/);
  await phone.control('Export record').click({trial: true});
  await phone.shot('first-actions-more');
});

test('news is blue, and what is clinical is red', async (t) => {
  const phone = await signedIn(t);
  const groundsIn = (name) =>
    phone
      .control(name)
      .evaluate((control) =>
        [...control.querySelectorAll('*')]
          .map((node) => getComputedStyle(node).backgroundColor)
          .filter((colour) => colour !== 'rgba(0, 0, 0, 0)'),
      );
  for (const news of [/^Consult, /, /^Academy, /, /^Reminders, /]) {
    assert.deepEqual(await groundsIn(news), [BLUE], String(news));
  }
  const inkOf = (words) =>
    phone.text(words).evaluate((node) => getComputedStyle(node).color);
  assert.equal(await inkOf(/^Over-current: /), RED);
  assert.equal(await inkOf(/^“A heavy/), BLUE);
});
