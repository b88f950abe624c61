import assert from 'node:assert/strict';
import {test} from 'node:test';
import fc from 'fast-check';
import {addMinutes} from '../calendar.js';
import {matcherFor} from './filter.js';
import {asHours, minutesOf} from './hours.js';
import {hasMoved, lastKnown, timeAndPlace} from './moves.js';
import {clashesWith, offerFor, standingOf} from './standing.js';
import {daysOf, phaseOf, remindersFor, waitingReminder} from './timing.js';

const at = (time) => new Date(`2027-${time}Z`).toISOString();
const NOW = at('03-01T12:00');
const CONFIRMED = {state: 'confirmed', position: null};
const WAITING = {state: 'waiting', position: 2};

const activity = (changes) => ({
  id: 'taping',
  title: 'Taping the ankle',
  description: '',
  field: 'sports',
  location: 'Łódź Sports Clinic',
  address: '',
  online: false,
  startsAt: at('03-10T09:00'),
  endsAt: at('03-10T11:30'),
  timeZone: 'Europe/Warsaw',
  seatsLeft: 3,
  signUp: null,
  ...changes,
});

test('each phase begins at its exact instant', () => {
  const withDeadline = activity({signUpClosesAt: at('03-08T00:00')});
  const phases = [
    '03-07T23:59:59.999',
    '03-08T00:00',
    '03-10T09:00',
    '03-10T11:30',
  ].map((time) => phaseOf(withDeadline, at(time)));
  assert.deepEqual(phases, ['open', 'closed', 'running', 'ended']);
  assert.equal(phaseOf(activity(), at('03-10T08:59:59.999')), 'open');
});

test('an evening that ends at midnight is one day', () => {
  const evening = {startsAt: at('03-10T19:00'), endsAt: at('03-10T23:00')};
  assert.equal(daysOf(evening, 'Europe/Warsaw').count, 1);
  assert.equal(daysOf(evening, 'Europe/Athens').count, 2);
});

test('only a seat holder is reminded, and only of what is ahead', () => {
  const mine = activity({signUp: CONFIRMED});
  assert.deepEqual(remindersFor(mine, NOW), [
    {lead: 'day', at: at('03-09T09:00')},
    {lead: 'hour', at: at('03-10T08:00')},
  ]);
  assert.equal(remindersFor(mine, at('03-09T09:00')).length, 1);
  assert.deepEqual(remindersFor({...mine, signUp: WAITING}, NOW), []);
  assert.deepEqual(remindersFor({...mine, cancelledAt: NOW}, NOW), []);
});

test('the standing follows the sign-up through to attendance', () => {
  const after = at('03-11T00:00');
  const cases = [
    [{}, NOW, null],
    [{signUp: CONFIRMED}, NOW, 'confirmed'],
    [{signUp: WAITING}, NOW, 'waiting'],
    [{signUp: WAITING}, at('03-10T09:00'), 'no-seat'],
    [{signUp: CONFIRMED}, after, 'unmarked'],
    [{signUp: CONFIRMED, attended: true}, after, 'attended'],
    [{signUp: CONFIRMED, attended: false}, after, 'absent'],
    [{signUp: CONFIRMED, cancelledAt: NOW}, NOW, 'cancelled'],
  ];
  for (const [changes, now, expected] of cases) {
    assert.equal(standingOf(activity(changes), now), expected);
  }
});

test('an offer names the obstacle that going online would not cure', () => {
  const offer = (changes, situation) =>
    Object.values(
      offerFor(activity(changes), {
        now: NOW,
        accountStatus: 'verified',
        isOnline: true,
        ...situation,
      }),
    );
  const stuck = {accountStatus: 'pending', isOnline: false};
  assert.deepEqual(offer(), ['sign-up', null]);
  assert.deepEqual(offer({seatsLeft: 0}), ['wait', null]);
  assert.deepEqual(offer({}, {isOnline: false}), ['sign-up', 'offline']);
  assert.deepEqual(offer({}, stuck), ['sign-up', 'under-review']);
  assert.deepEqual(offer({signUpClosesAt: NOW}, stuck), ['sign-up', 'closed']);
  assert.deepEqual(offer({cancelledAt: NOW}, stuck), ['sign-up', 'cancelled']);
  assert.deepEqual(
    offer({signUp: CONFIRMED, signUpClosesAt: NOW}, {accountStatus: 'pending'}),
    ['withdraw', null],
  );
});

test('activities clash when they overlap, not when they touch', () => {
  const mine = [
    activity({id: 'overlap', signUp: WAITING, startsAt: at('03-10T11:29')}),
    activity({id: 'cancelled', signUp: CONFIRMED, cancelledAt: NOW}),
    activity({
      id: 'next',
      signUp: CONFIRMED,
      startsAt: at('03-10T11:30'),
      endsAt: at('03-10T13:00'),
    }),
    activity({signUp: CONFIRMED}),
  ];
  const ids = clashesWith(activity(), mine, NOW).map(({id}) => id);
  assert.deepEqual(ids, ['overlap']);
});

const hoursOf = (changes) => asHours(minutesOf(activity(changes)));

test('hours leave out nights, and the reviewer has the last word', () => {
  assert.equal(hoursOf(), 2.5);
  assert.equal(hoursOf({endsAt: at('03-12T16:00')}), 24);
  assert.equal(hoursOf({endsAt: at('03-12T16:00'), hours: 18}), 18);
});

test('Friday 18:00 to Saturday 10:00 is 14 hours', () => {
  assert.equal(
    hoursOf({startsAt: at('03-12T17:00'), endsAt: at('03-13T09:00')}),
    14,
  );
});

test('a later end never counts for less, nor for more than the time added', () =>
  fc.assert(
    fc.property(
      fc.nat(5000),
      fc.integer({min: 1, max: 5000}),
      fc.nat(3000),
      (offset, length, added) => {
        const startsAt = addMinutes(at('03-26T00:00'), offset);
        const [short, long] = [length, length + added].map((minutes) =>
          minutesOf(
            activity({startsAt, endsAt: addMinutes(startsAt, minutes)}),
          ),
        );
        assert.ok(short > 0 && short <= length);
        assert.ok(long >= short && long <= short + added);
      },
    ),
    {seed: 18},
  ));

test('a reminder that has rung waits until it is seen or the activity ends', () => {
  const waitingAt = (time, changes) =>
    waitingReminder(activity({signUp: CONFIRMED, ...changes}), at(time))?.lead;
  assert.deepEqual(
    [
      '03-09T08:59',
      '03-09T09:00',
      '03-10T08:05',
      '03-10T11:29',
      '03-10T11:30',
    ].map((time) => waitingAt(time)),
    [undefined, 'day', 'hour', 'hour', undefined],
  );
  const seen = {reminderSeen: at('03-09T09:00')};
  assert.equal(waitingAt('03-10T07:00', seen), undefined);
  assert.equal(waitingAt('03-10T08:05', seen), 'hour');
  assert.equal(
    waitingAt('03-10T07:00', {...seen, startsAt: at('03-10T10:00')}),
    'day',
  );
});

test('online, another platform is a move, and a leftover address is not', () => {
  const online = activity({online: true, location: 'Jitsi'});
  assert.ok(hasMoved(online, {...online, location: 'BigBlueButton'}));
  assert.ok(!hasMoved(online, {...online, address: '1 Test Street'}));
});

test('a second move is told from what the therapist last knew', () => {
  const [first, second, third] = ['Hall A', 'Hall B', 'Hall C'].map(
    (location) => timeAndPlace(activity({location})),
  );
  assert.equal(lastKnown(first, second, third).location, 'Hall A');
  assert.equal(lastKnown(first, second, first), null);
  assert.equal(lastKnown(undefined, second, first).location, 'Hall B');
});

test('search ignores accents and finds the host', () => {
  const hosted = activity({host: {id: 'h', name: 'Søren Test'}});
  const matches = (q) => matcherFor({q}, {timeZone: 'UTC', now: NOW})(hosted);
  assert.deepEqual(['LODZ  ankle', 'soren', '%'].map(matches), [
    true,
    true,
    false,
  ]);
});
