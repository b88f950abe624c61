import InvitePatient from '../../screen/Invite';
import PatientProfile from '../../screen/PatientProfile';
import DischargePatient from '../../screen/PatientProfile/Discharge';
import PatientEdit from '../../screen/PatientProfile/Edit';
import PausePatient from '../../screen/PatientProfile/Pause';
import NeedsAttention from '../../screen/Patients/NeedsAttention';

export default [
  {name: 'NeedsAttention', component: NeedsAttention},
  {name: 'InvitePatient', component: InvitePatient},
  {name: 'PatientProfile', component: PatientProfile},
  {name: 'PatientEdit', component: PatientEdit},
  {name: 'PausePatient', component: PausePatient},
  {name: 'DischargePatient', component: DischargePatient},
];
