import assert from 'node:assert/strict';
import {test} from 'node:test';
import {whatWaits} from './waiting.js';

const account = {
  notifications: {alerts: true, consultations: true, activities: true},
};
const NOTHING = {account, alert: [], conversation: [], activityNotice: []};
const pain = {id: 'a', kind: 'pain', painAfter: 7, raisedAt: '2027-01-04'};
const chat = {id: 'p', unread: 1, lastMessage: {id: 'm1'}};

function newsBetween(before, after) {
  const told = whatWaits({...NOTHING, ...before}, []).flatMap(
    ({marks}) => marks,
  );
  return whatWaits({...NOTHING, ...after}, told)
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
