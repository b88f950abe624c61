import useNotificationPermission from '../useNotificationPermission';
import useRingingCount from '../useRingingCount';

/** Where the phone may not notify, the tab does. */
export default function usePatientsBadge() {
  const permission = useNotificationPermission();
  const count = useRingingCount();
  return count > 0 && permission !== null && permission !== 'allowed';
}
