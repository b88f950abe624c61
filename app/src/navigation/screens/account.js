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
  {
    name: 'Security',
    getComponent: () => require('../../screen/Me/Security').default,
  },
  {
    name: 'ChangeEmail',
    getComponent: () => require('../../screen/Me/ChangeEmail').default,
  },
  {
    name: 'ChangePhone',
    getComponent: () => require('../../screen/Me/ChangePhone').default,
  },
  {
    name: 'DeleteAccount',
    getComponent: () => require('../../screen/Me/DeleteAccount').default,
  },
  {
    name: 'PrivacyNotice',
    getComponent: () => require('../../screen/Auth/PrivacyNotice').default,
  },
];
