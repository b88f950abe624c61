import {EmptyState, Screen} from '../../components';
import {useHasSynced} from '../../hook/data';
import {useCase} from '../../hook/useCaseload';
import {useTranslation} from '../../hook/useTranslation';

/** Gives a screen the case of its route's `patientId`, or says that the record is gone. */
export default function withCase(PatientScreen) {
  return function ScreenOfCase({navigation, route}) {
    const {t} = useTranslation('patients');
    const hasSynced = useHasSynced();
    const thisCase = useCase(route.params.patientId);
    if (thisCase) {
      return (
        <PatientScreen
          key={thisCase.patient.id}
          {...thisCase}
          {...{navigation, route}}
        />
      );
    }
    return (
      <Screen title={t('profile.title')} loading={!hasSynced}>
        <EmptyState
          icon="account-off-outline"
          title={t('profile.gone')}
          action={{
            title: t('profile.toList'),
            variant: 'outline',
            onPress: () => navigation.popToTop(),
          }}
        />
      </Screen>
    );
  };
}
