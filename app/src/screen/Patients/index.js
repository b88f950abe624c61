import {useTranslation} from 'react-i18next';
import {Screen} from '../../components';

export default function Patients() {
  const {t} = useTranslation();
  return <Screen reviewBanner title={t('tabs.Patients')} />;
}
