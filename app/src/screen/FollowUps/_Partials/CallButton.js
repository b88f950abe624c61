import {useTranslation} from 'react-i18next';
import {Button, useToast} from '../../../components';
import {dialNumber} from '../../../device/links';

export default function CallButton({
  patient: {name, phone},
  variant = 'text',
  style,
}) {
  const {t} = useTranslation('followUps');
  const toast = useToast();
  if (!phone) return null;
  return (
    <Button
      compact
      variant={variant}
      icon="phone-outline"
      title={t('call.title')}
      label={t('call.label', {name})}
      style={style}
      onPress={() =>
        dialNumber(phone).catch(() =>
          toast(t('call.failed', {phone}), {tone: 'danger'}),
        )
      }
    />
  );
}
