import {useTranslation} from 'react-i18next';
import {Badge} from '../../../components';

const LOOKS = {
  waiting: {tone: 'muted', icon: 'cloud-upload-outline'},
  refused: {tone: 'danger', icon: 'alert-circle-outline'},
};

export default function UnsentMark({state}) {
  const {t} = useTranslation('followUps');
  return <Badge {...LOOKS[state]} label={t(`unsent.${state}`)} />;
}
