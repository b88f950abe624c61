export default [
  {
    name: 'ActivityDetail',
    getComponent: () =>
      require('../../screen/Activities/ActivityDetail').default,
  },
  {
    name: 'CalendarFeed',
    getComponent: () => require('../../screen/Activities/CalendarFeed').default,
  },
  {
    name: 'LearningRecord',
    getComponent: () => require('../../screen/Learning').default,
  },
  {
    name: 'LearningEntry',
    getComponent: () => require('../../screen/Learning/Entry').default,
  },
  {
    name: 'LearningPrint',
    getComponent: () => require('../../screen/Learning/Print').default,
  },
  {
    name: 'Reflection',
    getComponent: () => require('../../screen/Learning/Reflection').default,
  },
];
