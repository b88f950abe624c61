// The phone's notification centre: notifee's mock, given a memory and notifee's own checks.
import notifee, {AuthorizationStatus, EventType} from '@notifee/react-native';
import validateNotification from '@notifee/react-native/dist/validators/validateNotification';
import validateTrigger from '@notifee/react-native/dist/validators/validateTrigger';
import {listenForNotificationPresses} from '../../../device/notifications';

const {AUTHORIZED, DENIED} = AuthorizationStatus;

export function notificationCentre({isAllowed = true, willAllow = true} = {}) {
  const centre = {isAllowed, pending: [], mostPending: 0};
  const settings = async () => ({
    authorizationStatus: centre.isAllowed ? AUTHORIZED : DENIED,
  });

  notifee.getNotificationSettings.mockImplementation(settings);
  notifee.requestPermission.mockReset().mockImplementation(() => {
    centre.isAllowed = willAllow;
    return settings();
  });
  notifee.getTriggerNotifications.mockImplementation(async () => [
    ...centre.pending,
  ]);
  notifee.createTriggerNotification
    .mockReset()
    .mockImplementation(async (notification, trigger) => {
      centre.pending.push({
        notification: validateNotification(notification),
        trigger: validateTrigger(trigger),
      });
      centre.mostPending = Math.max(centre.mostPending, centre.pending.length);
    });
  notifee.cancelTriggerNotifications.mockImplementation(async (ids) => {
    centre.pending = centre.pending.filter(
      ({notification}) => !ids.includes(notification.id),
    );
  });
  notifee.cancelAllNotifications.mockImplementation(async () => {
    centre.pending = [];
  });
  listenForNotificationPresses();

  centre.times = () =>
    centre.pending
      .map(({trigger}) => new Date(trigger.timestamp).toISOString())
      .sort();
  centre.press = ({notification}) =>
    notifee.onBackgroundEvent.mock.lastCall[0]({
      type: EventType.PRESS,
      detail: {notification},
    });
  return centre;
}
