import {useTranslation} from 'react-i18next';
import {TextField} from '../../../components';

export default function EmailField(props) {
  const {t} = useTranslation('account');
  return (
    <TextField
      name="email"
      label={t('email')}
      inputMode="email"
      autoComplete="email"
      autoCapitalize="none"
      autoCorrect={false}
      {...props}
    />
  );
}
