export default [
  {
    name: 'NeedsAttention',
    getComponent: () => require('../../screen/Patients/NeedsAttention').default,
  },
  {
    name: 'InvitePatient',
    getComponent: () => require('../../screen/Invite').default,
  },
  {
    name: 'PatientProfile',
    getComponent: () => require('../../screen/PatientProfile').default,
  },
  {
    name: 'PatientEdit',
    getComponent: () => require('../../screen/PatientProfile/Edit').default,
  },
  {
    name: 'ImportPatients',
    getComponent: () => require('../../screen/Import').default,
  },
  {
    name: 'PausePatient',
    getComponent: () => require('../../screen/PatientProfile/Pause').default,
  },
  {
    name: 'DischargePatient',
    getComponent: () =>
      require('../../screen/PatientProfile/Discharge').default,
  },
];
