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
    name: 'HoldTreatment',
    getComponent: () => require('../../screen/Holds/Hold').default,
  },
  {
    name: 'ReleaseHold',
    getComponent: () => require('../../screen/Holds/Release').default,
  },
  {
    name: 'PaperWeek',
    getComponent: () => require('../../screen/Paper').default,
  },
  {
    name: 'SessionDetail',
    getComponent: () => require('../../screen/Session').default,
  },
  {
    name: 'History',
    getComponent: () => require('../../screen/History').default,
  },
];
