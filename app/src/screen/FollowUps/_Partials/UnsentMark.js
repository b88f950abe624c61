import {Badge} from '../../../components';
import {useTranslation} from '../../../hook/useTranslation';

const LOOKS = {
  waiting: {tone: 'muted', icon: 'cloud-upload-outline'},
  refused: {tone: 'danger', icon: 'alert-circle-outline'},
};

export default function UnsentMark({state}) {
  const {t} = useTranslation('followUps');
  return <Badge {...LOOKS[state]} label={t(`unsent.${state}`)} />;
}
