import assert from 'node:assert/strict';
import {test} from 'node:test';
import {startApp} from './support/index.js';

const {server, openPhone} = await startApp();

test('check 1: a new therapist is under review and cannot invite', async (t) => {
  const phone = await openPhone(t);
  await phone.see('With phone');
  await phone.shot('sign-in');
  await phone.tap('Create an account');
  await phone.fill('E-mail', ' New.Therapist@Example.org ');
  await phone.fill('Password', 'correct horse battery');
  await phone.shot('register');
  await phone.tap('Continue');

  await phone.tap('Submit for review');
  await phone.see('Check the marked fields.');
  await phone.shot('credentials-errors');
  await phone.fill('Real name', 'Zoë Łukasiewicz');
  await phone.fill('Title', 'Physiotherapist');
  await phone.tap('Sports');
  await phone.fill('Site 1', 'North Clinic');
  await phone.fill('Licence number', 'PT-4471');
  await phone.tap('Add photo');
  await phone.control('Take a photo').click({trial: true});
  await phone.shot('photo-sheet');
  await phone.pickPhoto();
  await phone.tap('Open Licence photo');
  await phone.shot('photo-full');
  await phone.tap('Close');
  await phone.shot('credentials');
  await phone.tap('Submit for review');

  await phone.see('Your credentials are under review');
  await phone.see('Available once your credentials are verified.');
  assert(await phone.control('Invite a patient').isDisabled());
  await phone.shot('under-review');
  await phone.tap('Me');
  await phone.see('Under review');
  await phone.shot('me-under-review');
});

test('a phone number and its code make an account', async (t) => {
  const phone = await openPhone(t);
  await phone.tap('With phone');
  await phone.fill('Phone number', '+49 151 2345 6789');
  await phone.shot('sign-in-phone');
  await phone.tap('Send code');
  await phone.fill('Six-digit code', '000');
  await phone.shot('code');
  await phone.fill('Six-digit code', '000000');
  await phone.see('About you');
});

test('Me: settings, devices and signing out', async (t) => {
  const therapist = await server.therapist({
    name: 'Maximiliane von Hohenberg-Θεοδωρίδου',
    sites: ['Riverside Clinic', '北京康复医院'],
  });
  const phone = await openPhone(t, therapist);
  await phone.tap('Me');
  await phone.tap(/Consultation fee/);
  await phone.see('Cancel');
  await phone.control('Cancel').hover();
  await phone.page.mouse.click(5, 5);
  await phone.seeNo('Cancel');
  await phone.tap(/Consultation fee/);
  await phone.fill('Fee', '45,5');
  await phone.shot('fee');
  await phone.tap('Save');
  await phone.see(/45\.50/);
  await phone.shot('me');

  await phone.tap('Notifications');
  await phone.setOffline(true);
  await phone.tap('Activities');
  await phone.fill('Reminder time', '07:30');
  await phone.see(/2 edits waiting/);
  await phone.shot('notifications-offline');
  await phone.setOffline(false);
  await phone.seeNo(/edits? waiting/);
  await phone.tap('Back');

  await phone.tap(/Signed-in devices/);
  await phone.see('This device');
  await phone.shot('devices');
  await phone.tap('Back');
  await phone.see('None');
  assert.equal((await therapist.get('/me')).reminderTime, '07:30');

  await phone.tap('Sign out');
  await phone.shot('sign-out');
  await phone.tap('Sign out');
  await phone.control('Sign in').waitFor();
});
