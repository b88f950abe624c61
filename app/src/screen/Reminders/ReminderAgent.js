import {useEffect, useRef} from 'react';
import {triggerPlan} from '#domain/reminders/triggers.js';
import {
  clearNotifications,
  onNotificationPress,
  setTriggers,
} from '../../device/notifications';
import {
  useHasSynced,
  useLastUpdated,
  useNow,
  useSignOutWork,
} from '../../hook/data';
import useNotificationPermission, {
  askToNotify,
  recheckPermission,
} from '../../hook/useNotificationPermission';
import {useTranslation} from '../../hook/useTranslation';
import {nowInstant} from '../../utils/clock';
import {openScreen} from '../../utils/navigationRef';
import useTriggers from './_Partials/useTriggers';

/** Keeps the phone's pending notifications in step with the records. It draws nothing. */
export default function ReminderAgent() {
  const {t} = useTranslation('reminders');
  const triggers = useTriggers();
  const hasSynced = useHasSynced();
  const syncedAt = useLastUpdated();
  // It moves each minute, and on every return to the foreground.
  const now = useNow();
  const permission = useNotificationPermission();
  const hasAsked = useRef(false);
  const isSignedOut = useRef(false);

  // A failure is only logged: the in-app list still reminds, and the next minute tries again.
  useEffect(() => {
    recheckPermission().catch(console.warn);
  }, [now]);

  useEffect(() => {
    if (!hasSynced || !permission || isSignedOut.current) return;
    const plan = triggerPlan(triggers, nowInstant());
    setTriggers(permission === 'allowed' ? plan : [], t('title')).catch(
      console.warn,
    );
    if (permission === 'off' && plan.length > 0 && !hasAsked.current) {
      hasAsked.current = true;
      askToNotify().catch(console.warn);
    }
  }, [triggers, permission, hasSynced, syncedAt, now, t]);

  useEffect(
    () => onNotificationPress(({name, params}) => openScreen(name, params)),
    [],
  );

  useSignOutWork(() => {
    isSignedOut.current = true;
    return clearNotifications();
  });

  return null;
}
