import {useTranslation} from 'react-i18next';
import {useToast} from '../../../components';
import {openLink} from '../../../device/links';

/** Opens an address in another app, and says so if none takes it. */
export default function useOpenLink() {
  const {t} = useTranslation('activities');
  const toast = useToast();
  return (address) =>
    openLink(address).catch(() => toast(t('openFailed'), {tone: 'danger'}));
}
