import {Button} from '../../../components';
import useOpenDocument from '../../../hook/useOpenDocument';
import {useTranslation} from '../../../hook/useTranslation';

export default function CertificateButton({activity, isOnline, compact}) {
  const {t} = useTranslation('activities');
  const openDocument = useOpenDocument();
  const title = t('certificate');
  return (
    <Button
      compact={compact}
      variant={compact ? 'text' : 'solid'}
      icon="certificate-outline"
      title={title}
      label={t('action.label', {action: title, title: activity.title})}
      disabled={!isOnline}
      disabledReason={!isOnline && !compact && t('needsConnection')}
      onPress={() => openDocument(`/activities/${activity.id}/certificate`)}
    />
  );
}
