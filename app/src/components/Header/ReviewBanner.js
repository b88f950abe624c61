import {useNavigation} from '@react-navigation/native';
import {useAccount} from '../../hook/data';
import {useTranslation} from '../../hook/useTranslation';
import Banner from '../Banner';

/** Shown until a reviewer has verified the therapist. */
export default function ReviewBanner() {
  const {t} = useTranslation();
  const navigation = useNavigation();
  const {status, rejectReason} = useAccount();
  if (status === 'verified') return null;

  const stage = status ?? 'missing';
  const isRejected = stage === 'rejected';
  const action = stage !== 'pending' && {
    title: t(`review.${stage}.action`),
    onPress: () => navigation.navigate('Credentials'),
  };
  return (
    <Banner
      flush
      tone={isRejected ? 'danger' : 'warning'}
      icon={stage === 'pending' ? 'clock-outline' : undefined}
      title={t(`review.${stage}.title`)}
      message={isRejected ? rejectReason : t(`review.${stage}.message`)}
      action={action}
    />
  );
}
