import {useTranslation} from 'react-i18next';
import {EmptyState, Screen} from '../../../components';
import {useHasSynced, useRecord} from '../../../hook/data';

/** Gives a screen the `patient` of its route, and starts it afresh for another. */
export default function withPatient(PatientScreen) {
  return function ForPatient(props) {
    const {t} = useTranslation('followUps');
    const patient = useRecord('patient', props.route.params.patientId);
    const hasSynced = useHasSynced();
    if (patient)
      return <PatientScreen key={patient.id} patient={patient} {...props} />;
    return (
      <Screen title={t('title')} loading={!hasSynced}>
        <EmptyState
          icon="account-off-outline"
          title={t('gone.title')}
          message={t('gone.message')}
        />
      </Screen>
    );
  };
}
