export default [
  {
    name: 'PatientPlans',
    getComponent: () => require('../../screen/Plans').default,
  },
  {
    name: 'PlanDetail',
    getComponent: () => require('../../screen/Plans/PlanDetail').default,
  },
  {
    name: 'PlanEditor',
    getComponent: () => require('../../screen/Plans/Editor').default,
  },
  {
    name: 'PlanReview',
    getComponent: () => require('../../screen/Plans/Review').default,
  },
  {
    name: 'PlanTemplates',
    getComponent: () => require('../../screen/Plans/PlanTemplates').default,
  },
];
