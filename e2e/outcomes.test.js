import assert from 'node:assert/strict';
import {test} from 'node:test';
import {SAMPLE_LOGIN} from '../server/stand-in/sample/login.js';
import {until} from '../server/testing/until.js';
import {startApp} from './support/index.js';
import {SAMPLE_TIME} from './support/sample-time.js';

const {server, openPhone} = await startApp({sample: true, ...SAMPLE_TIME});
const therapist = server.as(
  (await server.guest.post('/auth/sign-in', SAMPLE_LOGIN)).token,
);
const patients = await therapist.list('/patients');
const pathOf = (name) =>
  `/patients/${patients.find((patient) => patient.name === name).id}`;

async function signedIn(t) {
  const phone = await openPhone(t);
  await phone.signIn(SAMPLE_LOGIN);
  return phone;
}

const bottomOf = async (locator) => {
  const {y, height} = await locator.boundingBox();
  return y + height;
};

const pageCountOf = (pdf) =>
  pdf.toString('latin1').match(/\/Type \/Page\b/g).length;

test('a review with four known measures and a next date takes at most 5 taps', async (t) => {
  const phone = await signedIn(t);
  await phone.tap(/Follow-ups.*overdue/);
  await phone.see('Nine-week review · ACL repair, left knee');
  await phone.shot('outcomes-agenda');
  const sixth = phone.page.getByRole('button', {name: /^More for/}).nth(5);
  assert.ok((await bottomOf(sixth)) <= 844, 'six bookings are in view');

  phone.taps = 0;
  await phone.tap(phone.text('Daniel Ferreira'));
  const first = phone.field('Knee flexion, left');
  await first.waitFor();
  await phone.shot('outcomes-form');
  const {y: footerTop} = await phone
    .control('Choose a date and time')
    .boundingBox();
  assert.ok(
    (await bottomOf(first)) <= footerTop,
    'the first measure is in view',
  );

  await phone.page.keyboard.type('Jogging on the spot');
  await phone.tap(first);
  await phone.page.keyboard.type('130\n0\n5\n60\n');
  await phone.tap('2 weeks');
  await phone.tap('Save');
  assert.equal(phone.taps, 4);
  await until(async () => {
    const [{measurements}] = await therapist.list(
      `${pathOf('Daniel Ferreira')}/follow-ups`,
    );
    return measurements.map(({value}) => value).join() === '130,0,5,60';
  });
});

test('a measure that is added takes what is typed next', async (t) => {
  const phone = await signedIn(t);
  await phone.tap(/Follow-ups.*overdue/);
  await phone.tap(phone.text('Margaret Whitlock'));
  await phone.tap('Add a measure');
  await phone.tap('Mobility');
  await phone.tap(/^6-minute walk, Metres/);
  await phone.page.keyboard.type('240');
  assert.equal(await phone.field('6-minute walk').inputValue(), '240');
});

test('a discharge letter takes at most 5 taps, and fits one page', async (t) => {
  const phone = await signedIn(t);
  await phone.fill(/^Search/, 'ACL');
  await phone.tap(phone.text('Daniel Ferreira'));
  await phone.tap(/Knee flexion, left.*75° →/);
  await phone.see('Kneel on the floor to play with my niece');
  await phone.shot('outcomes-charts');
  await phone.tap('Back');

  phone.taps = 0;
  await phone.tap('Actions');
  await phone.tap('Discharge');
  await phone.tap('Discharge and write the letter');
  await phone.field('Your opinion').waitFor();
  if (!(await phone.field('To').inputValue()))
    await phone.page.keyboard.type('The knee clinic\n');
  await phone.page.keyboard.type(
    'He has regained the movement and strength that he needs for work.',
  );
  await phone.tap(phone.field('Recommendation'));
  await phone.page.keyboard.type(
    'Please review before he returns to football.',
  );
  await phone.shot('outcomes-letter-form');
  const [letter] = await Promise.all([
    phone.page.context().waitForEvent('page'),
    phone.tap('Issue and print'),
  ]);
  assert.equal(phone.taps, 5);

  await letter
    .getByText('Please review before he returns to football.')
    .waitFor();
  await letter.getByText(/^Discharge letter/).waitFor();
  assert.equal(pageCountOf(await letter.pdf({format: 'A4'})), 1);
  assert.equal(pageCountOf(await letter.pdf({format: 'Letter'})), 1);
});
