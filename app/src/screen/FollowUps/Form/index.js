import {memo, useDeferredValue} from 'react';
import {Screen} from '../../../components';
import {useRecord} from '../../../hook/data';
import {useTranslation} from '../../../hook/useTranslation';
import withCase from '../../PatientProfile/withCase';
import useFollowUps from '../useFollowUps';
import CorrectNote from './CorrectNote';
import NewNote from './NewNote';
import useRound, {RoundContext} from './useRound';

/** Reads the next patient's notes from disk meanwhile, so that their form opens whole. */
function ReadAhead({patientId}) {
  useRecord('patientFollowUps', patientId);
  useRecord('patientSessions', patientId);
  return null;
}

function Form({followUps, measured, followUp, resend, ...shared}) {
  // Saving changes these lists, and the form need not draw again just to close.
  const settled = {
    followUps: useDeferredValue(followUps),
    measured: useDeferredValue(measured),
  };
  return followUp ? (
    <CorrectNote {...shared} {...settled} {...{followUp, resend}} />
  ) : (
    <NewNote {...shared} {...settled} />
  );
}

function PatientForm({navigation, route, patient}) {
  const {t} = useTranslation('followUps');
  const {patientId, followUpId, resend, channel, notice} = route.params;
  const {isReady, waiting, followUps, measured, goals, followUp} = useFollowUps(
    patientId,
    followUpId,
  );
  if (!isReady) return <Screen title={t('title')} {...waiting} />;
  return (
    <Form
      {...{navigation, patient, resend, channel, notice}}
      {...{followUps, measured, goals, followUp}}
    />
  );
}

const FormOfCase = memo(withCase(PatientForm));

export default function FollowUpForm({navigation, route}) {
  const round = useRound(navigation, route.params);
  return (
    <RoundContext.Provider value={round}>
      <FormOfCase navigation={navigation} route={route} />
      <ReadAhead patientId={round.nextId} />
    </RoundContext.Provider>
  );
}
