import {useSyncExternalStore} from 'react';
import {
  askNotificationPermission,
  notificationPermission,
} from '../device/notifications';

const listeners = new Set();
let permission = null;

function remember(latest) {
  permission = latest;
  listeners.forEach((listener) => listener());
  return latest;
}

function subscribe(listener) {
  listeners.add(listener);
  return () => listeners.delete(listener);
}

export const recheckPermission = async () =>
  remember(await notificationPermission());

export const askToNotify = async () =>
  remember(await askNotificationPermission());

/** 'allowed', 'off', 'unavailable' in a browser, or null until it is known. */
export default function useNotificationPermission() {
  return useSyncExternalStore(subscribe, () => permission);
}
