import {dialNumber} from '../device/links';
import {loadPhoneSpacing, spacedPhone} from '../device/phoneSpacing';
import {useTranslation} from '../hook/useTranslation';
import {useToast} from './Overlay';

/** Dials a number, or shows it on a device that cannot. */
export default function useDialler() {
  const {t} = useTranslation();
  const toast = useToast();
  return (phone) =>
    dialNumber(phone).catch(async () => {
      await loadPhoneSpacing();
      toast(t('dial.failed', {phone: spacedPhone(phone)}), {tone: 'danger'});
    });
}
