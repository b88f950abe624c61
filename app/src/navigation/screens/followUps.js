export default [
  {
    name: 'DueFollowUps',
    getComponent: () => require('../../screen/FollowUps').default,
  },
  {
    name: 'FollowUpForm',
    // A note has one form, so that a detour through the profile cannot save it twice.
    getId: ({params}) => [params.patientId, params.followUpId].join(),
    getComponent: () => require('../../screen/FollowUps/Form').default,
  },
  {
    name: 'FollowUpDetail',
    getComponent: () =>
      require('../../screen/FollowUps/FollowUpDetail').default,
  },
  {
    name: 'FollowUpSettings',
    getComponent: () => require('../../screen/FollowUps/Settings').default,
  },
  {
    name: 'Outcomes',
    getComponent: () => require('../../screen/FollowUps/Outcomes').default,
  },
  {
    name: 'GoalForm',
    getComponent: () =>
      require('../../screen/FollowUps/Outcomes/GoalForm').default,
  },
  {
    name: 'Letter',
    getComponent: () => require('../../screen/History/Letter').default,
  },
  {
    name: 'Reminders',
    getComponent: () => require('../../screen/Reminders').default,
  },
  {
    name: 'SendReminder',
    getComponent: () => require('../../screen/Reminders/SendReminder').default,
  },
  {
    name: 'StockTexts',
    getComponent: () => require('../../screen/Reminders/StockTexts').default,
  },
];
