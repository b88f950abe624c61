import {useIsFresh, useLastUpdated} from './data';
import {useTranslation} from './useTranslation';
import {formatRecent} from '../utils/format';

/** What to say when nothing is listed. An old copy cannot know that all is well. */
export function useAllClear(words = 'attention.nobody') {
  const {t} = useTranslation('patients');
  const updatedAt = useLastUpdated();
  if (useIsFresh()) {
    const title = t(words);
    return {icon: 'check-circle-outline', tone: 'success', title};
  }
  const title = updatedAt
    ? t('attention.uncheckedSince', {time: formatRecent(updatedAt)})
    : t('attention.unchecked');
  return {icon: 'clock-outline', tone: 'muted', title};
}
