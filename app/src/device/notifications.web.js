// A page cannot ring once it is closed, so in a browser the in-app list reminds.
const nothing = () => {};

export const notificationPermission = async () => 'unavailable';
export const askNotificationPermission = notificationPermission;
export const setTriggers = async () => {};
export const clearNotifications = async () => {};
export const onNotificationPress = () => nothing;
