import withCase from '../PatientProfile/withCase';
import InviteCode from './_Partials/InviteCode';
import NewInvite from './_Partials/NewInvite';

const InviteOfRecord = withCase(InviteCode);

export default function InvitePatient(props) {
  return props.route.params?.patientId ? (
    <InviteOfRecord {...props} />
  ) : (
    <NewInvite {...props} />
  );
}
