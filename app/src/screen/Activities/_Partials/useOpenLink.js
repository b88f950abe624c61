import {useToast} from '../../../components';
import {openLink} from '../../../device/links';
import {useTranslation} from '../../../hook/useTranslation';

/** Opens an address in another app, and says so if none takes it. */
export default function useOpenLink() {
  const {t} = useTranslation('activities');
  const toast = useToast();
  return (address) =>
    openLink(address).catch(() => toast(t('openFailed'), {tone: 'danger'}));
}
