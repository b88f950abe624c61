import {dialNumber} from '../device/links';
import {loadPhoneSpacing, spacedPhone} from '../device/phoneSpacing';
import {useTranslation} from '../hook/useTranslation';
import {useActionSheet, useToast} from './Overlay';

/**
 * What a Call button does, or null if there is nobody to call. With a second contact it
 * asks whom first. A device that cannot dial shows the number.
 */
export default function useCallPatient(patient, onCall) {
  const {t} = useTranslation('patients');
  const toast = useToast();
  const showActions = useActionSheet();
  const {name, phone, contactName, contactPhone, deceased} = patient;
  if (deceased || !(phone || contactPhone)) return null;

  const dialling = (number) => () => {
    dialNumber(number).catch(async () => {
      await loadPhoneSpacing();
      toast(t('dial.failed', {phone: spacedPhone(number)}), {tone: 'danger'});
    });
    onCall?.();
  };
  if (!contactPhone) return dialling(phone);

  const choice = (who, number, icon) =>
    number && {
      title: t('dial.label', {name: who}),
      icon,
      onPress: dialling(number),
    };
  return () =>
    showActions({
      title: t('call.whom'),
      actions: [
        choice(name, phone, 'phone-outline'),
        choice(
          contactName || t('call.secondContact'),
          contactPhone,
          'account-heart-outline',
        ),
      ],
    });
}
