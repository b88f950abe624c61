import {Banner, Text} from '../../../components';
import {useTranslation} from '../../../hook/useTranslation';

/** Says so when a chart lacks days that are not on the phone, lest they read as gaps. */
export default function MissingDays({isWhole, error, retry}) {
  const {t} = useTranslation('progress');
  if (isWhole) return null;
  if (!error) {
    return (
      <Text variant="caption" tone="muted">
        {t('partial.loading')}
      </Text>
    );
  }
  return (
    <Banner
      tone="warning"
      title={t('partial.title')}
      message={error.code === 'offline' ? t('partial.offline') : error.message}
      action={{title: t('retry'), onPress: retry}}
    />
  );
}
