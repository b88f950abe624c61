import {Banner} from '../../components';
import {openSettings} from '../../device/permissions';
import useNotificationPermission, {
  askToNotify,
} from '../../hook/useNotificationPermission';
import {useTranslation} from '../../hook/useTranslation';

async function turnOn() {
  // Once it has been refused, only the system's settings can allow it.
  if ((await askToNotify()) !== 'allowed') await openSettings();
}

export default function PermissionNotice() {
  const {t} = useTranslation('reminders');
  const permission = useNotificationPermission();
  if (permission === 'unavailable') {
    return <Banner flush tone="muted" message={t('permission.unavailable')} />;
  }
  if (permission !== 'off') return null;
  return (
    <Banner
      flush
      tone="warning"
      icon="bell-off-outline"
      title={t('permission.off')}
      message={t('permission.offMessage')}
      action={{title: t('permission.turnOn'), onPress: turnOn}}
    />
  );
}
