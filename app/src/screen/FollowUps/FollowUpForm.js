import {useRoute} from '@react-navigation/native';
import {useTranslation} from 'react-i18next';
import {Screen} from '../../components';
import {useRecord} from '../../hook/data';
import withCase from '../PatientProfile/withCase';
import CorrectNote from './_Partials/CorrectNote';
import NewNote from './_Partials/NewNote';
import useFollowUps from './_Partials/useFollowUps';

/** Reads the next patient's notes from disk meanwhile, so that their form opens whole. */
function ReadAhead({patientId}) {
  useRecord('patientFollowUps', patientId);
  useRecord('patientSessions', patientId);
  return null;
}

function FollowUpForm({navigation, patient}) {
  const {t} = useTranslation('followUps');
  const {followUpId, resend, round, savedName} = useRoute().params;
  const {followUps, followUp, isReady, waiting} = useFollowUps(
    patient.id,
    followUpId,
  );
  if (!isReady) return <Screen title={t('title')} {...waiting} />;
  const shared = {navigation, patient, followUps};
  if (followUp)
    return <CorrectNote {...shared} followUp={followUp} resend={resend} />;
  return (
    <>
      <NewNote {...shared} round={round} savedName={savedName} />
      <ReadAhead patientId={round?.[round.indexOf(patient.id) + 1]} />
    </>
  );
}

export default withCase(FollowUpForm);
