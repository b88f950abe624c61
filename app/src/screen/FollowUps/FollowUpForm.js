import {useRoute} from '@react-navigation/native';
import {useDeferredValue} from 'react';
import {Screen} from '../../components';
import {useRecord} from '../../hook/data';
import {useTranslation} from '../../hook/useTranslation';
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

function Form({followUps, followUp, resend, round, savedName, ...shared}) {
  // Saving changes this list, and the form need not draw again just to close.
  const settled = useDeferredValue(followUps);
  if (followUp) {
    return (
      <CorrectNote
        {...shared}
        followUps={settled}
        followUp={followUp}
        resend={resend}
      />
    );
  }
  return (
    <>
      <NewNote
        {...shared}
        followUps={settled}
        round={round}
        savedName={savedName}
      />
      <ReadAhead patientId={round?.[round.indexOf(shared.patient.id) + 1]} />
    </>
  );
}

function FollowUpForm({navigation, patient}) {
  const {t} = useTranslation('followUps');
  const {patientId, followUpId, ...params} = useRoute().params;
  const {isReady, waiting, ...notes} = useFollowUps(patientId, followUpId);
  if (!isReady) return <Screen title={t('title')} {...waiting} />;
  return (
    <Form navigation={navigation} patient={patient} {...params} {...notes} />
  );
}

export default withCase(FollowUpForm);
