// The only file that imports notifee. A trigger is {id, at, title, body, route}.
import notifee, {
  AlarmType,
  AndroidImportance,
  AuthorizationStatus,
  EventType,
  TriggerType,
} from '@notifee/react-native';
import inRange from 'lodash/inRange';
import {onDeviceClock} from '../utils/clock';
import {isInBackground} from './backgroundFetch';

const REMINDERS = 'reminders';
const NOTICES = 'notices';
// Doze holds back the default for hours, and Android 14 denies exact alarms.
const ALARM = {type: AlarmType.SET_AND_ALLOW_WHILE_IDLE};
const CLOSE_ENOUGH_MS = 60_000;
const STILL_WORTH_RINGING_MS = 12 * 3_600_000;

const permissionIn = ({authorizationStatus}) =>
  authorizationStatus >= AuthorizationStatus.AUTHORIZED ? 'allowed' : 'off';

/** 'allowed' or 'off'. Android does not tell "refused" from "not asked yet". */
export const notificationPermission = async () =>
  permissionIn(await notifee.getNotificationSettings());

export const askNotificationPermission = async () =>
  permissionIn(await notifee.requestPermission());

// One change at a time, so that a slow one cannot undo a sign-out's clearing.
let lastChange = Promise.resolve();
function inTurn(change) {
  lastChange = lastChange.then(change, change);
  return lastChange;
}

const openChannel = (id, name) =>
  notifee.createChannel({id, name, importance: AndroidImportance.HIGH});

const notificationOf = (trigger, channelId) => ({
  id: trigger.id,
  title: trigger.title,
  body: trigger.body,
  data: {trigger: JSON.stringify(trigger)},
  android: {channelId, smallIcon: 'app_mark', pressAction: {id: 'default'}},
  ios: {sound: 'default'},
});

async function addTrigger(trigger) {
  const timestamp = onDeviceClock(trigger.at);
  // Notifee throws on a time that passed while earlier triggers were being added.
  if (timestamp <= Date.now()) return;
  await notifee.createTriggerNotification(notificationOf(trigger, REMINDERS), {
    type: TriggerType.TIMESTAMP,
    timestamp,
    alarmManager: ALARM,
  });
}

// An alarm may be late. Cancelled as past while nobody is looking, it would never be heard.
async function ringIfLate({notification, trigger}) {
  const lateness = Date.now() - Number(trigger.timestamp);
  if (!inRange(lateness, STILL_WORTH_RINGING_MS)) return;
  await notifee.displayNotification(
    notificationOf(JSON.parse(notification.data.trigger), REMINDERS),
  );
}

// The device's clock may have been set since.
const isOnTime = ({trigger}, {at}) =>
  Math.abs(Number(trigger.timestamp) - onDeviceClock(at)) < CLOSE_ENOUGH_MS;

// A force-stop clears Android's alarms and not notifee's list, so each start sets them anew.
let isListTrusted = false;

/** Makes the pending triggers equal `triggers`, touching only what differs. */
export const setTriggers = (triggers, channelName) =>
  inTurn(async () => {
    const missing = new Map(
      triggers.map((trigger) => [JSON.stringify(trigger), trigger]),
    );
    const outdated = [];
    for (const pending of await notifee.getTriggerNotifications()) {
      const {id, data} = pending.notification;
      const wanted = missing.get(data?.trigger);
      if (!wanted) {
        outdated.push(id);
        if (isInBackground()) await ringIfLate(pending);
      } else if (isListTrusted && isOnTime(pending, wanted)) {
        missing.delete(data.trigger);
      }
    }
    if (outdated.length > 0) await notifee.cancelTriggerNotifications(outdated);
    if (missing.size > 0) await openChannel(REMINDERS, channelName);
    for (const trigger of missing.values()) await addTrigger(trigger);
    isListTrusted = true;
  });

/** Shows `{id, title, body, route}` now, in place of an earlier one with that id. */
export const showNotice = (notice, channelName) =>
  inTurn(async () => {
    await openChannel(NOTICES, channelName);
    await notifee.displayNotification(notificationOf(notice, NOTICES));
  });

export const withdrawNotice = (id) =>
  inTurn(() => notifee.cancelDisplayedNotification(id));

export const clearNotifications = () =>
  inTurn(() => notifee.cancelAllNotifications());

let openRoute = null;
let waitingRoute = null;

function notePress(notification) {
  const trigger = notification?.data?.trigger;
  if (!trigger) return;
  const {route} = JSON.parse(trigger);
  if (openRoute) openRoute(route);
  else waitingRoute = route;
}

async function handleEvent({type, detail}) {
  if (type === EventType.PRESS) notePress(detail.notification);
}

/** Called once at start-up, since a press can arrive before any screen exists. */
export function startNotifications() {
  isListTrusted = false;
  notifee.onBackgroundEvent(handleEvent);
  notifee.onForegroundEvent(handleEvent);
}

/** Calls `open(route)` for each press, the one that started the app included. */
export function onNotificationPress(open) {
  openRoute = open;
  if (waitingRoute) open(waitingRoute);
  waitingRoute = null;
  notifee
    .getInitialNotification()
    .then((initial) => notePress(initial?.notification));
  return () => {
    openRoute = null;
  };
}
