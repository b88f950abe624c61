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
];
