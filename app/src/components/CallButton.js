import {useTranslation} from '../hook/useTranslation';
import Button from './Button';
import IconButton from './IconButton';
import useCallPatient from './useCallPatient';

export default function CallButton({patient, iconOnly, onCall, ...button}) {
  const {t} = useTranslation();
  const onPress = useCallPatient(patient, onCall);
  if (!onPress) return null;
  const call = {
    icon: 'phone-outline',
    label: t('dial.label', {name: patient.name}),
    onPress,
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
