import {useEffect, useState} from 'react';
import {Platform} from 'react-native';
import {Banner, Text} from '../../../components';
import {backgroundPermission} from '../../../device/backgroundFetch';
import {openSettings} from '../../../device/permissions';
import {useNow} from '../../../hook/data';
import {useTranslation} from '../../../hook/useTranslation';

/** Says how late an alert can be while the app is closed. */
export default function ClosedAppNotice() {
  const {t} = useTranslation('background');
  const [permission, setPermission] = useState(null);
  // It moves on every return to the foreground, as from the system's settings.
  const now = useNow();
  useEffect(() => {
    backgroundPermission().then(setPermission, console.warn);
  }, [now]);

  if (permission === 'off') {
    return (
      <Banner
        tone="warning"
        icon="sync-off"
        title={t('off.title')}
        message={t('off.message')}
        action={{title: t('off.turnOn'), onPress: () => openSettings()}}
      />
    );
  }
  if (permission !== 'allowed') return null;
  return (
    <Text variant="caption" tone="muted">
      {t(`delay.${Platform.OS}`)}
    </Text>
  );
}
