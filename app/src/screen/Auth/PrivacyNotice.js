import {Screen, Text} from '../../components';
import {useTranslation} from '../../hook/useTranslation';
import {usePrivacyNoticeQuery} from '../../services/account';

export default function PrivacyNotice() {
  const {t} = useTranslation('account');
  const {data, isLoading, error, refetch} = usePrivacyNoticeQuery();
  return (
    <Screen
      padded
      title={t('privacy')}
      loading={isLoading}
      error={!data && error}
      onRetry={refetch}
    >
      {data?.blocks.map(({isHeading, text}, index) => (
        <Text
          key={index}
          selectable
          {...(isHeading && {variant: 'subheading', heading: 2})}
        >
          {text}
        </Text>
      ))}
    </Screen>
  );
}
