// The only file that imports notifee. A trigger is {id, at, title, body, route}.
import notifee, {
  AndroidImportance,
  AuthorizationStatus,
  EventType,
  TriggerType,
} from '@notifee/react-native';

const CHANNEL_ID = 'reminders';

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

async function addTrigger(trigger) {
  const {id, at, title, body} = trigger;
  const timestamp = Date.parse(at);
  // Notifee throws on a time that passed while earlier triggers were being added.
  if (timestamp <= Date.now()) return;
  await notifee.createTriggerNotification(
    {
      id,
      title,
      body,
      data: {trigger: JSON.stringify(trigger)},
      android: {
        channelId: CHANNEL_ID,
        smallIcon: 'app_mark',
        pressAction: {id: 'default'},
      },
      ios: {sound: 'default'},
    },
    // No exact alarm is asked for: Android 14 denies those by default.
    {type: TriggerType.TIMESTAMP, timestamp},
  );
}

/** Makes the pending triggers equal `triggers`, touching only what differs. */
export const setTriggers = (triggers, channelName) =>
  inTurn(async () => {
    const missing = new Map(
      triggers.map((trigger) => [JSON.stringify(trigger), trigger]),
    );
    const outdated = [];
    for (const {notification} of await notifee.getTriggerNotifications()) {
      const isWanted = missing.delete(notification.data?.trigger);
      if (!isWanted) outdated.push(notification.id);
    }
    if (outdated.length > 0) await notifee.cancelTriggerNotifications(outdated);
    if (missing.size === 0) return;
    await notifee.createChannel({
      id: CHANNEL_ID,
      name: channelName,
      importance: AndroidImportance.HIGH,
    });
    for (const trigger of missing.values()) await addTrigger(trigger);
  });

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
export function listenForNotificationPresses() {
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
