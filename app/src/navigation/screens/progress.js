export default [
  {
    name: 'Progress',
    getComponent: () => require('../../screen/Progress').default,
  },
  {
    name: 'ProgressDay',
    getComponent: () => require('../../screen/Progress/Day').default,
  },
  {
    name: 'SessionDetail',
    getComponent: () => require('../../screen/Session').default,
  },
  {
    name: 'History',
    getComponent: () => require('../../screen/History').default,
  },
  {
    name: 'DoctorSummary',
    getComponent: () => require('../../screen/History/DoctorSummary').default,
  },
];
