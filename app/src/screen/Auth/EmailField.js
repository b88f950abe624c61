import {TextField} from '../../components';
import {useTranslation} from '../../hook/useTranslation';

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
