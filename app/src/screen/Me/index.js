import {useTranslation} from 'react-i18next';
import {Screen} from '../../components';

export default function Me() {
  const {t} = useTranslation();
  return <Screen reviewBanner title={t('tabs.Me')} />;
}
