import {useNavigation} from '@react-navigation/native';
import {Button, EmptyState} from '../../../components/basics';
import useServerAccess from '../../../hook/useServerAccess';
import {useTranslation} from '../../../hook/useTranslation';

export default function NoPatients() {
  const {t} = useTranslation('patients');
  const navigation = useNavigation();
  const {isVerified} = useServerAccess();
  return (
    <EmptyState
      icon="account-multiple-outline"
      title={t('list.empty')}
      message={t('list.emptyHelp')}
      action={{
        title: t('invite.title'),
        disabledReason: isVerified ? undefined : t('needsVerification'),
        onPress: () => navigation.navigate('InvitePatient'),
      }}
    >
      <Button
        variant="text"
        icon="table-arrow-down"
        title={t('list.import')}
        onPress={() => navigation.navigate('ImportPatients')}
      />
    </EmptyState>
  );
}
