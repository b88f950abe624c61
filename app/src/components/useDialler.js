import {dialNumber} from '../device/links';
import {useTranslation} from '../hook/useTranslation';
import {useToast} from './Overlay';

/** Dials a number, or shows it on a device that cannot. */
export default function useDialler() {
  const {t} = useTranslation();
  const toast = useToast();
  return (phone) =>
    dialNumber(phone).catch(() =>
      toast(t('dial.failed', {phone}), {tone: 'danger'}),
    );
}
