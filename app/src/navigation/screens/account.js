export default [
  {
    name: 'Credentials',
    getComponent: () => require('../../screen/Credentials').default,
  },
  {
    name: 'NotificationSettings',
    getComponent: () => require('../../screen/Me/NotificationSettings').default,
  },
  {
    name: 'ChangePassword',
    getComponent: () => require('../../screen/Me/ChangePassword').default,
  },
  {
    name: 'Devices',
    getComponent: () => require('../../screen/Me/Devices').default,
  },
];
