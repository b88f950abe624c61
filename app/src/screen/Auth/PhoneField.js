import {TextField} from '../../components';
import {useTranslation} from '../../hook/useTranslation';

export default function PhoneField(props) {
  const {t} = useTranslation('account');
  return (
    <TextField
      name="phone"
      label={t('phone.label')}
      inputMode="tel"
      autoComplete="tel"
      {...props}
    />
  );
}
