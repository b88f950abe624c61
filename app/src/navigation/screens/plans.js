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
    getComponent: () => require('../../screen/Plans/Templates').default,
  },
  {
    name: 'TemplateEditor',
    getComponent: () => require('../../screen/Plans/Templates/Editor').default,
  },
  {
    name: 'PhaseReview',
    getComponent: () =>
      require('../../screen/Plans/Review/PhaseReview').default,
  },
];
