import assert from 'node:assert/strict';
import {test} from 'node:test';
import {whatWaits} from './waiting.js';

const account = {
  notifications: {alerts: true, consultations: true, activities: true},
};
const NOTHING = {
  account,
  alert: [],
  comment: [],
  conversation: [],
  activityNotice: [],
  newActivity: [],
};
const pain = {id: 'a', kind: 'pain', painAfter: 7, raisedAt: '2027-01-04'};
const chat = {id: 'p', unread: 1, lastMessage: {id: 'm1'}};

const NOW = '2027-01-06T09:00:00.000Z';

function newsBetween(before, after, later = NOW) {
  const told = whatWaits({...NOTHING, ...before}, {}, NOW).map((news) => [
    news.name,
    news.told,
  ]);
  return whatWaits({...NOTHING, ...after}, Object.fromEntries(told), later)
    .filter(({isNew}) => isNew)
    .map(({name}) => name);
}

test('what was told is news again only when there is more to it', () => {
  const told = {alert: [pain], conversation: [chat]};
  assert.deepEqual(newsBetween(told, told), []);
  assert.deepEqual(newsBetween(told, {alert: [pain]}), []);
  for (const change of [{painAfter: 9}, {raisedAt: '2027-01-05'}]) {
    const alert = [{...pain, ...change}];
    assert.deepEqual(newsBetween(told, {alert}), ['alerts']);
  }
  const comment = [{id: 's', unreadAt: '2027-01-05'}];
  assert.deepEqual(newsBetween(told, {comment}), ['comments']);
  const conversation = [{...chat, lastMessage: {id: 'm2'}}];
  assert.deepEqual(newsBetween(told, {conversation}), ['messages']);
});

test('each topic has its own switch', () => {
  const waiting = {alert: [pain], activityNotice: [{id: 'n'}]};
  const notifications = {...account.notifications, alerts: false};
  assert.deepEqual(newsBetween({}, {...waiting, account: {notifications}}), [
    'activities',
  ]);
});

test('new activities ring once a day at most, and a later one is not forgotten', () => {
  const first = {
    id: 'one',
    startsAt: '2027-03-01T09:00:00.000Z',
    endsAt: '2027-03-01T12:00:00.000Z',
  };
  const before = {newActivity: [first]};
  const after = {newActivity: [first, {...first, id: 'two'}]};
  assert.deepEqual(newsBetween({}, before), ['newActivities']);
  assert.deepEqual(newsBetween(before, after, '2027-01-07T08:59:00.000Z'), []);
  assert.deepEqual(newsBetween(before, after, '2027-01-07T09:00:00.000Z'), [
    'newActivities',
  ]);
});
