import {useTranslation} from 'react-i18next';
import {Screen} from '../../components';

export default function SignIn() {
  const {t} = useTranslation();
  return <Screen blue title={t('appName')} />;
}
