export default [
  {name: 'SignIn', getComponent: () => require('../screen/Auth').default},
  {
    name: 'Register',
    getComponent: () => require('../screen/Auth/Register').default,
  },
  {
    name: 'EnterCode',
    getComponent: () => require('../screen/Auth/EnterCode').default,
  },
  {
    name: 'ResetPassword',
    getComponent: () => require('../screen/Auth/ResetPassword').default,
  },
  {
    name: 'NewPassword',
    getComponent: () => require('../screen/Auth/NewPassword').default,
  },
  {
    name: 'PrivacyNotice',
    getComponent: () => require('../screen/Auth/PrivacyNotice').default,
  },
];
