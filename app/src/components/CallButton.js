import {useTranslation} from '../hook/useTranslation';
import Button from './Button';
import IconButton from './IconButton';
import useDialler from './useDialler';

export default function CallButton({
  patient: {name, phone},
  iconOnly,
  onCall,
  ...button
}) {
  const {t} = useTranslation();
  const dial = useDialler();
  if (!phone) return null;
  const call = {
    icon: 'phone-outline',
    label: t('dial.label', {name}),
    onPress() {
      dial(phone);
      onCall?.();
    },
  };
  if (iconOnly) return <IconButton {...call} />;
  return (
    <Button
      compact
      variant="text"
      title={t('dial.title')}
      {...call}
      {...button}
    />
  );
}
