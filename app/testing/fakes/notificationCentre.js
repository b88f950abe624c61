// The phone's notification centre: notifee's mock, given a memory and notifee's own checks.
import notifee, {
  AlarmType,
  AuthorizationStatus,
  EventType,
} from '@notifee/react-native';
import validateNotification from '@notifee/react-native/dist/validators/validateNotification';
import validateTrigger from '@notifee/react-native/dist/validators/validateTrigger';
import {Platform} from 'react-native';
import {startNotifications} from '../../src/device/notifications';
import {fromDeviceClock} from '../../src/utils/clock';

const {AUTHORIZED, DENIED} = AuthorizationStatus;

const toTheMinute = (time) =>
  new Date(Math.round(new Date(time) / 60_000) * 60_000).toISOString();

const without = (list, ids) =>
  list.filter(({notification}) => !ids.includes(notification.id));

// Doze holds back WorkManager, which is the default, and exact alarms need a permission that we lack.
const ringsWhileIdle = ({alarmManager}) =>
  Platform.OS === 'ios' ||
  alarmManager?.type === AlarmType.SET_AND_ALLOW_WHILE_IDLE;

export function notificationCentre({isAllowed = true, willAllow = true} = {}) {
  const centre = {isAllowed, pending: [], shown: [], rings: 0, mostPending: 0};
  const armed = new WeakSet();
  const settings = async () => ({
    authorizationStatus: centre.isAllowed ? AUTHORIZED : DENIED,
  });

  function show(notification) {
    centre.shown = [
      ...without(centre.shown, [notification.id]),
      {notification},
    ];
    centre.rings += 1;
  }

  function cancel(ids) {
    centre.pending = without(centre.pending, ids);
  }

  const behaviour = {
    getNotificationSettings: settings,
    requestPermission() {
      centre.isAllowed = willAllow;
      return settings();
    },
    getTriggerNotifications: () => [...centre.pending],
    createTriggerNotification(notification, trigger) {
      const entry = {
        notification: validateNotification(notification),
        trigger: validateTrigger(trigger),
      };
      cancel([notification.id]);
      centre.pending.push(entry);
      armed.add(entry);
      centre.mostPending = Math.max(centre.mostPending, centre.pending.length);
    },
    displayNotification: (notification) =>
      show(validateNotification(notification)),
    cancelDisplayedNotification(id) {
      centre.shown = without(centre.shown, [id]);
    },
    cancelTriggerNotifications: cancel,
    cancelAllNotifications() {
      Object.assign(centre, {pending: [], shown: []});
    },
  };
  for (const [name, act] of Object.entries(behaviour)) {
    notifee[name]
      .mockReset()
      .mockImplementation(async (...inputs) => act(...inputs));
  }
  startNotifications();

  return Object.assign(centre, {
    times: () =>
      centre.pending
        .map(({trigger}) => toTheMinute(fromDeviceClock(trigger.timestamp)))
        .sort(),
    titles: () => centre.shown.map(({notification}) => notification.title),
    press: ({notification}) =>
      notifee.onBackgroundEvent.mock.lastCall[0]({
        type: EventType.PRESS,
        detail: {notification},
      }),
    /** The phone lies idle until then, with no app running. */
    idleUntil(instant) {
      for (const entry of centre.pending) {
        const {notification, trigger} = entry;
        const isDue = trigger.timestamp <= Date.parse(instant);
        if (!isDue || !armed.has(entry) || !ringsWhileIdle(trigger)) continue;
        cancel([notification.id]);
        show(notification);
      }
    },
    /** Android drops the app's alarms, and notifee goes on listing them. */
    forceStop() {
      centre.pending.forEach((entry) => armed.delete(entry));
    },
  });
}
