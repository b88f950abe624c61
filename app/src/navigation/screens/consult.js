export default [
  {
    name: 'Conversation',
    getComponent: () => require('../../screen/Consult/Conversation').default,
  },
  {
    name: 'Earnings',
    getComponent: () => require('../../screen/Earnings').default,
  },
];
