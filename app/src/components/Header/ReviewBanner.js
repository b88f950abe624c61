import {useNavigation} from '@react-navigation/native';
import {useAccount} from '../../hook/data';
import {useTranslation} from '../../hook/useTranslation';
import Banner from '../Banner';
import Text from '../Text';

/** Shown until a reviewer has verified the therapist. */
export default function ReviewBanner() {
  const {t} = useTranslation();
  const navigation = useNavigation();
  const {status, rejectReason, contactEnded} = useAccount();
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
      tone="warning"
      icon={stage === 'pending' ? 'clock-outline' : undefined}
      title={t(`review.${stage}.title`)}
      message={
        !isRejected &&
        t(contactEnded ? 'review.pending.noContact' : `review.${stage}.message`)
      }
      action={action}
    >
      {isRejected && rejectReason ? (
        <Text variant="caption" numberOfLines={2}>
          {rejectReason}
        </Text>
      ) : null}
    </Banner>
  );
}
