export default [
  {
    name: 'UnsentEdits',
    getComponent: () => require('../../screen/UnsentEdits').default,
  },
  {
    name: 'EditConflict',
    getComponent: () =>
      require('../../screen/UnsentEdits/EditConflict').default,
  },
  {
    name: 'ServerLosses',
    getComponent: () => require('../../screen/ServerLosses').default,
  },
];
