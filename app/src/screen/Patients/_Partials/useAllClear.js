import {useIsFresh, useLastUpdated} from '../../../hook/data';
import {useTranslation} from '../../../hook/useTranslation';
import {formatRecent} from '../../../utils/format';

/** What to say when nobody is listed. An old copy cannot know that all is well. */
export function useAllClear() {
  const {t} = useTranslation('patients');
  const updatedAt = useLastUpdated();
  if (useIsFresh()) {
    const title = t('attention.nobody');
    return {icon: 'check-circle-outline', tone: 'success', title};
  }
  const title = updatedAt
    ? t('attention.uncheckedSince', {time: formatRecent(updatedAt)})
    : t('attention.unchecked');
  return {icon: 'clock-outline', tone: 'muted', title};
}
